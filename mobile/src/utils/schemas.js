import { z } from 'zod';

import { i18n } from '../lib/i18n';
import { parseDate, stripSeparators } from './parse';

/** Returns Zod's `error` option for the locale's `fieldErrors.<code>`, translated when the error occurs. */
export function buildFieldError(code, values) {
  return { error: () => i18n.t(`fieldErrors.${code}`, values) };
}

/** Blank text becomes undefined, which is left out of a request. */
export function buildOptionalText(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, buildFieldError('maxLength', { maxLength }))
    .transform((text) => text || undefined);
}

export function buildRequiredText(maxLength) {
  return z
    .string()
    .trim()
    .min(1, buildFieldError('required'))
    .max(maxLength, buildFieldError('maxLength', { maxLength }));
}

/** A value from a ChoiceField or SelectField, which hold null until something is chosen. */
export const requiredChoice = z
  .any()
  .refine((value) => value !== null && value !== undefined, buildFieldError('choose'));

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(buildFieldError('invalidEmail')));

/** Text from a DateField, as a calendar date. */
export const calendarDate = z
  .string()
  .transform(parseDate)
  .refine((date) => date !== null, buildFieldError('invalidDate'));

export function buildOptionalDigits(digitCount) {
  return z
    .string()
    .transform((text) => stripSeparators(text) || undefined)
    .refine(
      (digits) => !digits || new RegExp(`^\\d{${digitCount}}$`).test(digits),
      buildFieldError(`digits${digitCount}`),
    );
}
