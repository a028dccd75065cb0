import { i18n } from '../lib/i18n';

/** A refusal by the server, or the code `offline` or `unreachable` (without a status) if no response arrived. */
export class ApiError extends Error {
  /** @param {Partial<import('./schema').components['schemas']['Error']> & { status?: number }} error */
  constructor({ code, message, status, fields = [], details = {} }) {
    super(message ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.details = details;
  }
}

/** Returns true if no response arrived. */
export function isConnectionError(error) {
  return ['offline', 'unreachable'].includes(error?.code);
}

/** Returns the text of a field error, by the locale's `fieldErrors.<code>`. */
export function describeFieldError({ code }) {
  return i18n.t(i18n.exists(`fieldErrors.${code}`) ? `fieldErrors.${code}` : 'fieldErrors.invalid');
}

/** Returns the text of any error, by the locale's `errors.<code>`, which may interpolate the error's `details`. */
export function describeError(error) {
  if (error.fields?.length > 0) return i18n.t('errors.invalidField', { cause: describeFieldError(error.fields[0]) });
  if (i18n.exists(`errors.${error.code}`)) return i18n.t(`errors.${error.code}`, { replace: error.details });
  return error.status < 500 ? error.message : i18n.t('errors.internal');
}
