import { z } from 'zod';

import { describeFieldError } from '../../api/ApiError';
import { i18n } from '../../lib/i18n';
import { interpretLabValue } from '../../lib/labValue';
import { convertUnscaledCount } from '../../utils/cellCount';
import { formatDecimal } from '../../utils/format';
import { buildOptionalText, buildRequiredText } from '../../utils/schemas';

export const MAX_ROW_COUNT = 60;
export const MAX_IMAGE_COUNT = 12;

/** The fields that a result's row and a catalogue's analyte have in common, besides the name. */
export const unitText = buildOptionalText(30);
export const rangeText = buildOptionalText(60).refine((range) => !interpretLabValue('', range ?? '').error, {
  error: () => describeFieldError({ code: 'invalidRange' }),
});

function addIssue(context, path, code) {
  context.addIssue({ code: 'custom', path, message: describeFieldError({ code }) });
}

/** A Zod refinement of an array of `{ name }`. */
export function refineUniqueNames(rows, context) {
  const names = rows.map((row) => row.name?.toLowerCase().replace(/\s+/g, ' '));
  names.forEach(
    (name, index) => name && names.indexOf(name) < index && addIssue(context, [index, 'name'], 'duplicateAnalyte'),
  );
}

/** Returns the error of a count that is not in its row's unit, and undefined otherwise. */
export function describeUnitError(row) {
  const count = convertUnscaledCount(row);
  if (!count) return undefined;
  return i18n.t('results.wrongUnit', {
    unit: row.unit,
    value: row.value.trim(),
    scaledValue: count.comparator + formatDecimal(count.scaledCount),
    wholeValue: count.comparator + count.typedCount,
  });
}

const rowSchema = z
  .object({
    name: buildOptionalText(80),
    value: buildOptionalText(80),
    unit: unitText,
    range: rangeText,
    critical: z.boolean(),
  })
  .superRefine(({ name, value, unit, range }, context) => {
    if (!value) return;
    const { error } = interpretLabValue(value, range ?? '');
    if (!name) addIssue(context, ['name'], 'required');
    const unitError = describeUnitError({ value, unit, range });
    if (unitError) context.addIssue({ code: 'custom', path: ['value'], message: unitError });
    else if (error && error !== 'invalidRange') addIssue(context, ['value'], error);
  });

/** Rows without a value are left out of the parsed `values`. */
export function buildResultSchema(isCorrection) {
  return z
    .object({
      values: z.array(rowSchema).superRefine(refineUniqueNames),
      report: buildOptionalText(10000),
      images: z.array(z.any()),
      correctionReason: isCorrection ? buildRequiredText(500) : buildOptionalText(500),
    })
    .superRefine(({ values, report, images }, context) => {
      if (!values.some((row) => row.value) && !report && images.length === 0)
        addIssue(context, ['report'], 'emptyResult');
    })
    .transform((result) => ({ ...result, values: result.values.filter((row) => row.value) }));
}

export function buildResultRow({ name = '', value = '', unit = '', range = '', critical = false } = {}) {
  return { name, value, unit, range, critical };
}

/** Returns the rows of the current result, if there is one, and then the catalogue's other analytes without a value. */
export function buildInitialRows({ order, analytes }) {
  const values = order.result?.values ?? [];
  const otherAnalytes = analytes.filter(
    ({ name }) => !values.some((value) => value.name.toLowerCase() === name.toLowerCase()),
  );
  return [...values, ...otherAnalytes].map(buildResultRow);
}
