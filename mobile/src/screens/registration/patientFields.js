import { z } from 'zod';

import { i18n } from '../../lib/i18n';
import { formatDate, getLocalDate } from '../../utils/format';
import { formatNationalId } from '../../utils/nationalId';
import { toDateInput } from '../../utils/parse';
import {
  buildFieldError,
  buildOptionalDigits,
  buildOptionalText,
  buildRequiredText,
  calendarDate,
  requiredChoice,
} from '../../utils/schemas';

/** The optional fields that take one of a fixed set of values. The locale has `registration.<field>Options.<value>`. */
export const CHOICE_FIELDS = {
  religion: ['islam', 'protestant', 'catholic', 'hindu', 'buddhist', 'confucian', 'belief', 'other'],
  education: ['none', 'primary', 'juniorSecondary', 'seniorSecondary', 'diploma', 'bachelor', 'postgraduate'],
  maritalStatus: ['single', 'married', 'divorced', 'widowed'],
};

export const BACKGROUND_FIELDS = [...Object.keys(CHOICE_FIELDS), 'occupation'];

const optionalChoice = z.string().transform((value) => value || undefined);

export const patientSchema = z.object({
  name: buildRequiredText(120),
  birthDate: calendarDate.refine((date) => !date || date <= getLocalDate(), buildFieldError('inFuture')),
  birthDateEstimated: z.boolean(),
  sex: requiredChoice,
  nationalId: buildOptionalDigits(16),
  insuranceNo: buildOptionalDigits(13),
  phone: buildOptionalText(30),
  address: buildOptionalText(300),
  religion: optionalChoice,
  education: optionalChoice,
  maritalStatus: optionalChoice,
  occupation: buildOptionalText(120),
});

/** Returns the form's values for a patient, any of whose fields may be missing. */
export function toFormValues(patient) {
  return {
    ...Object.fromEntries(Object.keys(patientSchema.shape).map((field) => [field, patient[field] ?? ''])),
    birthDate: patient.birthDate ? toDateInput(patient.birthDate) : '',
    birthDateEstimated: patient.birthDateEstimated ?? false,
    sex: patient.sex ?? null,
  };
}

/** Returns the starting values of a baby born today. "By. Ny." is how Indonesian records name an unnamed baby. */
export function buildNewborn(mother) {
  return {
    name: `By. Ny. ${mother.name}`,
    birthDate: getLocalDate(),
    phone: mother.phone,
    address: mother.address,
    motherId: mother.id,
  };
}

export function getFieldLabel(field) {
  return i18n.t(field === 'mrn' || BACKGROUND_FIELDS.includes(field) ? `registration.${field}` : `patient.${field}`);
}

/** Returns a patient's field as it is shown, or undefined if it is not set. */
export function describeField(patient, field) {
  const value = patient[field];
  if (value === undefined) return undefined;
  if (field === 'sex') return i18n.t(`sex.${value}`);
  if (field === 'nationalId') return formatNationalId(value);
  if (field === 'birthDate') {
    return patient.birthDateEstimated
      ? i18n.t('registration.aboutYear', { year: value.slice(0, 4) })
      : formatDate(value);
  }
  return field in CHOICE_FIELDS ? i18n.t(`registration.${field}Options.${value}`) : value;
}
