import { getAge, HOUR_MS } from './time';

// NEWS2. The server implements the same rules, and testdata/warning-score-cases.json tests both.

/** Each step is `[upperBound, points]`, and covers the values up to its bound that no earlier step covers. */
// prettier-ignore
const STEPS = {
  rr: [[8, 3], [11, 1], [20, 0], [24, 2], [Infinity, 3]],
  spo2: [[91, 3], [93, 2], [95, 1], [Infinity, 0]],
  spo2Scale2OnAir: [[83, 3], [85, 2], [87, 1], [Infinity, 0]],
  spo2Scale2OnOxygen: [[83, 3], [85, 2], [87, 1], [92, 0], [94, 1], [96, 2], [Infinity, 3]],
  sbp: [[90, 3], [100, 2], [110, 1], [219, 0], [Infinity, 3]],
  hr: [[40, 3], [50, 1], [90, 0], [110, 1], [130, 2], [Infinity, 3]],
  tempC: [[35, 3], [36, 1], [38, 0], [39, 1], [Infinity, 2]],
};

export const NUMERIC_PARAMETERS = ['rr', 'spo2', 'sbp', 'hr', 'tempC'];
export const SCORED_PARAMETERS = [...NUMERIC_PARAMETERS, 'consciousness'];

const OXYGEN_POINTS = 2;
const MAX_POINTS = 3;
const MEDIUM_BAND_SCORE = 5;
const HIGH_BAND_SCORE = 7;
const DANGER_SPO2 = 91;
const ADULT_AGE_YEARS = 16;

/** Returns why NEWS2 does not apply to a patient on `date`, or undefined if it does. */
export function getUnscoredReason(birthDate, date, isPregnant) {
  if (getAge(birthDate, date).years < ADULT_AGE_YEARS) return 'child';
  return isPregnant ? 'pregnancy' : undefined;
}

export function getSteps(parameter, { spo2Scale, onO2 }) {
  if (parameter !== 'spo2' || spo2Scale !== 2) return STEPS[parameter];
  return onO2 ? STEPS.spo2Scale2OnOxygen : STEPS.spo2Scale2OnAir;
}

/** Returns the points of one parameter of `reading`, or undefined if it has no value. */
export function getPoints(parameter, reading) {
  const value = reading[parameter];
  if (value === undefined) return undefined;
  if (parameter === 'onO2') return value ? OXYGEN_POINTS : 0;
  if (parameter === 'consciousness') return value === 'alert' ? 0 : MAX_POINTS;
  return getSteps(parameter, reading).find(([upperBound]) => value <= upperBound)[1];
}

function assessDangerSigns(reading) {
  const hasDangerSign = getPoints('consciousness', reading) > 0 || reading.spo2 <= DANGER_SPO2;
  return hasDangerSign
    ? { alertReason: 'dangerSign', response: 'urgentReview', dueAfterMs: 4 * HOUR_MS }
    : { response: 'nurseAssessment', dueAfterMs: 4 * HOUR_MS };
}

function assessScore(reading, isIncomplete) {
  const points = [...SCORED_PARAMETERS, 'onO2'].map((parameter) => getPoints(parameter, reading) ?? 0);
  const ews = points.reduce((sum, value) => sum + value);
  if (ews >= HIGH_BAND_SCORE) {
    return { ews, ewsBand: 'high', response: 'emergencyReview', dueAfterMs: HOUR_MS / 2, alertReason: 'highScore' };
  }
  if (ews >= MEDIUM_BAND_SCORE) return { ews, ewsBand: 'medium', response: 'urgentReview', dueAfterMs: HOUR_MS };
  if (points.includes(MAX_POINTS)) return { ews, ewsBand: 'medium', response: 'tellDoctor', dueAfterMs: HOUR_MS };
  if (isIncomplete) return { ews, response: 'nurseAssessment', dueAfterMs: 4 * HOUR_MS };
  if (ews > 0) return { ews, ewsBand: 'low', response: 'nurseAssessment', dueAfterMs: 4 * HOUR_MS };
  return { ews, ewsBand: 'low', response: 'routine', dueAfterMs: 12 * HOUR_MS };
}

/** Returns the fields that the server adds to a VitalSign, with `dueAfterMs` in place of `dueAt`. */
export function assessReading(reading, { spo2Scale, unscoredReason }) {
  const incomplete = SCORED_PARAMETERS.some((parameter) => reading[parameter] === undefined);
  const assessment = unscoredReason ? assessDangerSigns(reading) : assessScore({ ...reading, spo2Scale }, incomplete);
  const concern = reading.concerned && !assessment.alertReason && { alertReason: 'concern', response: 'urgentReview' };
  return { ...assessment, ...concern, incomplete };
}
