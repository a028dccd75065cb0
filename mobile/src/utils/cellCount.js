import { interpretLabValue } from '../lib/labValue';

const UNIT_MULTIPLIERS = [
  { pattern: /10(?:³|⁹|[\^*][39])|ribu/i, multiplier: 1000 },
  { pattern: /10(?:⁶|¹²|[\^*](?:6|12))|juta/i, multiplier: 1_000_000 },
];
const WHOLE_NUMBER_PATTERN = /^(<=?|≤)?\s*(\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)$/;

/**
 * Detects a whole number that may be a count per µL, such as platelets 45.000, in a row whose unit is thousands or
 * millions per µL. It would be flagged high although it may be low. Returns its comparator, the count as typed and the
 * count converted to `unit`, or undefined for any other value.
 */
export function convertUnscaledCount({ value = '', unit = '', range = '' }) {
  const multiplier = UNIT_MULTIPLIERS.find(({ pattern }) => pattern.test(unit))?.multiplier;
  const match = WHOLE_NUMBER_PATTERN.exec(value.trim());
  if (!multiplier || !match) return undefined;

  const [, comparator = '', digits] = match;
  const typedCount = Number(digits.replace(/\D/g, ''));
  const isHigh = (count) => interpretLabValue(String(count), range).flag === 'high';
  const isAmbiguous = (typedCount >= 1000 && isHigh(typedCount)) || (typedCount >= 100 && isHigh(typedCount / 10));
  if (!isAmbiguous) return undefined;

  // With three decimals, 7,853 would read as a thousands group again.
  const scaledCount = typedCount / multiplier;
  return { comparator, typedCount, scaledCount: scaledCount < 1 ? scaledCount : Number(scaledCount.toFixed(2)) };
}
