import { z } from 'zod';

import { VITAL_PARAMETERS } from '../../constants/vitals';
import { i18n } from '../../lib/i18n';
import { formatDecimal } from '../../utils/format';
import { parseDecimal } from '../../utils/parse';
import { SCORED_PARAMETERS } from '../../utils/warningScore';

const MAX_REASON_LENGTH = 200;

/** Returns the form's values: blank, or those of `input`, a rejected reading that is being corrected. */
export function buildFormValues(input) {
  return {
    ...Object.fromEntries(
      Object.keys(VITAL_PARAMETERS).map((name) => [name, input[name] === undefined ? '' : formatDecimal(input[name])]),
    ),
    onO2: input.onO2 ?? null,
    consciousness: input.consciousness ?? null,
    takenAt: input.takenAt ?? null,
    hasUnmeasured: Boolean(input.notMeasuredReason),
    notMeasuredReason: input.notMeasuredReason ?? '',
    concerned: Boolean(input.concerned),
    pregnant: Boolean(input.pregnant),
  };
}

/** Returns `{ value }` for valid text, `{ error }` for invalid text, and neither for blank text, which is never zero. */
export function parseVital(name, text) {
  if (text.trim() === '') return {};
  const { min, max, decimalCount = 0 } = VITAL_PARAMETERS[name];
  const value = parseDecimal(text);
  if (!(value >= min && value <= max)) return { error: i18n.t('fieldErrors.range', { min: formatDecimal(min), max }) };
  if (Number(value.toFixed(decimalCount)) !== value) {
    return {
      error: i18n.t(['fieldErrors.wholeNumber', 'fieldErrors.oneDecimal', 'fieldErrors.twoDecimals'][decimalCount]),
    };
  }
  return { value };
}

/** Returns the reading in the form's values, without the values that are blank or invalid. */
export function parseReading(values) {
  return {
    ...Object.fromEntries(Object.keys(VITAL_PARAMETERS).map((name) => [name, parseVital(name, values[name]).value])),
    onO2: values.onO2 ?? undefined,
    consciousness: values.consciousness ?? undefined,
    concerned: values.concerned,
  };
}

function listErrors(values) {
  const reading = parseReading(values);
  const missingNames = SCORED_PARAMETERS.filter((name) => reading[name] === undefined);
  const errors = {};
  for (const name of values.hasUnmeasured ? [] : missingNames) {
    errors[name] = i18n.t(name === 'consciousness' ? 'fieldErrors.choose' : 'fieldErrors.required');
  }
  for (const name of Object.keys(VITAL_PARAMETERS)) {
    errors[name] = parseVital(name, values[name]).error ?? errors[name];
  }
  if (reading.dbp >= reading.sbp) errors.dbp = i18n.t('fieldErrors.belowSystolic');
  if (values.onO2 === null) errors.onO2 = i18n.t('fieldErrors.choose');
  if (values.hasUnmeasured && missingNames.length > 0) {
    const reason = values.notMeasuredReason.trim();
    if (reason === '') errors.notMeasuredReason = i18n.t('fieldErrors.required');
    if (reason.length > MAX_REASON_LENGTH)
      errors.notMeasuredReason = i18n.t('fieldErrors.maxLength', { maxLength: MAX_REASON_LENGTH });
  }
  return Object.entries(errors).filter(([, message]) => message);
}

/** Converts the form's values to the measured part of a VitalSignInput. */
export const vitalsSchema = z
  .looseObject({})
  .superRefine((values, context) =>
    listErrors(values).forEach(([name, message]) => context.addIssue({ code: 'custom', path: [name], message })),
  )
  .transform((values) => {
    const reading = parseReading(values);
    const isIncomplete = SCORED_PARAMETERS.some((name) => reading[name] === undefined);
    return {
      ...reading,
      takenAt: values.takenAt ?? new Date().toISOString(),
      notMeasuredReason: isIncomplete ? values.notMeasuredReason.trim() : undefined,
      pregnant: values.pregnant,
    };
  });
