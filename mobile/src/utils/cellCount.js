import { interpretLabValue } from '../lib/labValue';

const UNIT_MULTIPLIERS = [
  { pattern: /10(?:³|⁹|[\^*][39])|ribu/i, multiplier: 1000 },
  { pattern: /10(?:⁶|¹²|[\^*](?:6|12))|juta/i, multiplier: 1_000_000 },
];
const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)$/;
/** A count of up to this many times the range's upper limit is plausible in the row's own unit. */
const MAX_PLAUSIBLE_RATIO = 5;

/**
 * Detects a count per µL, such as platelets 45.000, in a row whose unit is thousands or millions per µL. It would be
 * flagged high although it may be low. Returns the count converted to `unit`, or undefined for any other value.
 */
export function convertUnscaledCount({ value = '', unit = '', range = '' }) {
  const multiplier = UNIT_MULTIPLIERS.find(({ pattern }) => pattern.test(unit))?.multiplier;
  if (!multiplier || !WHOLE_NUMBER_PATTERN.test(value.trim())) return undefined;

  const count = Number(value.replace(/\D/g, ''));
  const isImplausible = count >= 1000 && interpretLabValue(String(count / MAX_PLAUSIBLE_RATIO), range).flag === 'high';
  return isImplausible ? count / multiplier : undefined;
}
