import { i18n } from '../lib/i18n';
import { formatInteger, getLocalDate, joinDetails } from './format';
import { addDays } from './time';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** True for a prescription that the patient is meant to take: submitted or dispensed. */
export function isInEffect({ status }) {
  return status === 'submitted' || status === 'dispensed';
}

/** Returns the status, or `issued` for a submitted prescription that no pharmacy of the facility will dispense. */
export function getDisplayStatus({ status, forPharmacy }) {
  return status === 'submitted' && !forPharmacy ? 'issued' : status;
}

/** `1 tablet · 3 times a day · 5 days` */
export function describeRegimen({ dose, frequency, days }) {
  return joinDetails(dose, frequency, i18n.t('time.days', { count: days }));
}

/** `1.500 tablet` */
export function formatQuantity(qty, unit) {
  return [formatInteger(qty), unit].filter(Boolean).join(' ');
}

export function joinMedicineNames({ items }) {
  return items.map(({ name }) => name).join(', ');
}

export function listOpenWarnings(lines) {
  return lines.flatMap(({ allergyWarnings }) => allergyWarnings).filter(({ acknowledgedAt }) => !acknowledgedAt);
}

/**
 * @param {Schemas['PrescriptionLine']} line
 * @returns {Schemas['PrescriptionLineInput']}
 */
export function toLineInput({ itemId, name, qty, dose, frequency, days, instructions, allergyWarnings = [] }) {
  const acknowledgedAllergyIds = allergyWarnings
    .filter((warning) => warning.acknowledgedAt)
    .map((warning) => warning.allergyId);
  return { itemId, name, qty, dose, frequency, days, instructions, acknowledgedAllergyIds };
}

/** Returns `lines` followed by the medicines of `prescription` that they lack. Each warning must be acknowledged again. */
export function appendRepeatedLines(lines, prescription) {
  const missingLines = prescription.items.filter(({ name }) => !lines.some((line) => line.name === name));
  return [...lines, ...missingLines.map((line) => toLineInput({ ...line, allergyWarnings: [] }))];
}

/** Returns every prescription of a chart's loaded visits, newest first. */
export function listChartPrescriptions(chart) {
  return chart.items
    .flatMap(({ prescriptions }) => prescriptions)
    .sort((a, b) => Date.parse(b.writtenAt) - Date.parse(a.writtenAt));
}

/** Returns the lines whose course, counted from dispensing or else from writing, includes `today`, each with `lastDate`. */
export function listRunningCourses(prescriptions, today) {
  return prescriptions
    .filter(isInEffect)
    .flatMap(({ items, writtenAt, resolvedAt }) =>
      items.map((line) => ({ ...line, lastDate: addDays(getLocalDate(resolvedAt ?? writtenAt), line.days - 1) })),
    )
    .filter(({ lastDate }) => lastDate >= today);
}
