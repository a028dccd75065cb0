// The twin of server/internal/labvalue, for live flags while a result is typed. Both are tested with that package's
// testdata/cases.json. The server's flag is the stored one.

const NUMBER = String.raw`(1[/:]\d+|[+-]?\d+(?:[.,]\d+)*)`;
const SINGLE_PATTERN = new RegExp(`^(<=|>=|<|>)?${NUMBER}$`);
const INTERVAL_PATTERN = new RegExp(`^${NUMBER}(?:-|s/d|to)${NUMBER}$`);
// 12.500 is twelve thousand five hundred in Indonesian, and 12.5 in English.
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(?:(?:\.\d{3}){2,}|(?:,\d{3}){2,})$/;
const NEGATIVE_SPELLINGS = [
  'negative',
  'negatif',
  'neg',
  '-',
  '(-)',
  'nonreactive',
  'non-reactive',
  'nonreaktif',
  'non-reaktif',
];

const containsDigit = (text) => /\d/.test(text);
const isTitre = (number) => /[/:]/.test(number);
const isAmbiguous = (number) => AMBIGUOUS_PATTERN.test(number);
const isDecimal = (number) => /[.,]/.test(number) && !GROUPED_PATTERN.test(number);

function compactText(text) {
  return text.toLowerCase().replace(/\s/g, '').replace(/[–—−]/g, '-').replace(/≤/g, '<=').replace(/≥/g, '>=');
}

/** Splits a number, a limit or an interval. `numbers` is empty for any other text. */
function parseExpression(text) {
  if (/\d\s+\d/.test(text)) return { numbers: [] };
  const single = compactText(text).match(SINGLE_PATTERN);
  if (single) return { comparator: single[1], numbers: [single[2]] };
  return { numbers: compactText(text).match(INTERVAL_PATTERN)?.slice(1) ?? [] };
}

function parseNumber(number, ambiguousIsThousands) {
  if (isTitre(number)) return Number(number.slice(2));
  const isGrouped = GROUPED_PATTERN.test(number) || (ambiguousIsThousands && isAmbiguous(number));
  return Number(number.replace(/[.,]/g, isGrouped ? '' : '.'));
}

function toInterval({ comparator = '', numbers }, ambiguousIsThousands) {
  const parsedNumbers = numbers.map((number) => parseNumber(number, ambiguousIsThousands));
  const [first, last] = [parsedNumbers[0], parsedNumbers.at(-1)];
  if (!(first <= last)) return null;
  return {
    low: comparator.startsWith('<') ? -Infinity : first,
    high: comparator.startsWith('>') ? Infinity : last,
    excludesLow: comparator === '>',
    excludesHigh: comparator === '<',
  };
}

function isBelow(interval, other) {
  return interval.high < other.low || (interval.high === other.low && (interval.excludesHigh || other.excludesLow));
}

/** Tells the range 4.000-10.500 from 1.000-1.030: every limit with a separator is a round hundred. */
function hasThousandsSeparators({ numbers }) {
  return (
    numbers.some(isAmbiguous) &&
    numbers.filter(isDecimal).every((number) => isAmbiguous(number) && number.endsWith('00'))
  );
}

function compareWithText(valueText, rangeText) {
  const [actual, expected] = [compactText(valueText), compactText(rangeText)];
  const areBothNegative = [...NEGATIVE_SPELLINGS, '0'].includes(actual) && NEGATIVE_SPELLINGS.includes(expected);
  return ['', '-', actual].includes(expected) || areBothNegative ? {} : { flag: 'abnormal' };
}

/**
 * Compares a value with its range, both as typed.
 * @returns {{ flag?: 'low' | 'high' | 'abnormal', error?: 'invalidRange' | 'invalidNumber' | 'ambiguousNumber' }}
 */
export function interpretLabValue(valueText, rangeText) {
  if (!containsDigit(rangeText)) return valueText.trim() ? compareWithText(valueText, rangeText) : {};

  const reference = parseExpression(rangeText);
  const hasThousands = hasThousandsSeparators(reference);
  const referenceInterval = toInterval(reference, hasThousands);
  if (!referenceInterval) return { error: 'invalidRange' };
  if (!containsDigit(valueText)) return {};

  // The range tells how to read an ambiguous value: as a decimal beside decimals, as thousands beside thousands.
  const value = parseExpression(valueText);
  const hasDecimals = !hasThousands && reference.numbers.some(isDecimal);
  const isLarge = [referenceInterval.low, referenceInterval.high].some(
    (limit) => Number.isFinite(limit) && limit >= 1000,
  );
  if (value.numbers.some(isAmbiguous) && !hasDecimals && !isLarge) return { error: 'ambiguousNumber' };

  const valueInterval = toInterval(value, !hasDecimals);
  if (!valueInterval) return { error: 'invalidNumber' };
  if (isBelow(valueInterval, referenceInterval)) return { flag: 'low' };
  return isBelow(referenceInterval, valueInterval) ? { flag: 'high' } : {};
}
