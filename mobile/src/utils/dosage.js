import { formatDecimal } from './format';
import { parseDecimal } from './parse';

const FRACTIONS = { '¼': '1/4', '½': '1/2', '¾': '3/4' };
const COUNT_WORDS = { once: 1, twice: 2, sekali: 1, satu: 1, dua: 2, tiga: 3, empat: 4, three: 3, four: 4 };
const MEASURED_UNITS = ['ml', 'mg', 'g', 'gram', 'iu', 'unit'];
const COUNTED_DOSES = ['½', '1', '2'];
const LIQUID_DOSES_ML = [2.5, 5, 10];
/** Stock units that hold many doses. */
const CONTAINER_UNIT_PATTERN = /^(bottle|botol|btl|fl|tube|pot|jar|bag|kantong|inhaler|pen|strip|box|kotak|dus)/i;
const ORAL_LIQUID_FORM_PATTERN = /s[iy]rup|suspensi|elixir|eliksir/i;

/** Maps the English and Indonesian spellings of a unit to one stem: `Capsules`, `kapsul` and `cap` give `kap`. */
function getUnitStem(unit) {
  return unit.toLowerCase().replace(/^c/, 'k').slice(0, 3);
}

/** Returns how many of `unit` one dose takes (`2`, `1,5 tablet`, `1½`, `1/2 tab`), or NaN if `dose` is in another unit. */
function parseDoseCount(dose, unit) {
  const text = dose.replace(/[¼½¾]/, (character) => ` ${FRACTIONS[character]}`).trim();
  const match = text.match(/^(?:(?:(\d+)\s+)?(\d)\/([1-9])|([\d.,]+))\s*([a-z]*)\.?$/i);
  if (!match) return NaN;
  const [, whole = 0, numerator, denominator, decimal, doseUnit] = match;
  const isCounted = unit
    ? getUnitStem(doseUnit) === getUnitStem(unit)
    : !MEASURED_UNITS.includes(doseUnit.toLowerCase());
  // `1.000` is a thousand in Indonesian and one in English.
  if ((doseUnit && !isCounted) || /[.,]\d{3}/.test(decimal ?? '')) return NaN;
  return decimal ? parseDecimal(decimal) : Number(whole) + numerator / denominator;
}

/** Returns the doses a day in `3 times a day`, `twice daily`, `2 kali sehari`, `3x1`, `3 dd 1` or `tiap 8 jam`, or NaN. */
function parseDailyCount(frequency) {
  const text = frequency
    .trim()
    .toLowerCase()
    .replace(/^[a-z]+/, (word) => COUNT_WORDS[word] ?? word);
  const interval = text.match(/^(?:every|tiap|setiap)\s*([1-9]\d?)\s*(?:h|hours?|jam)$/);
  if (interval) return 24 / interval[1];
  return Number(
    text.match(
      /^(\d+)\s*(?:(?:[x×]|dd)\s*1|(?:[x×]|dd|times|kali)?\s*(?:a day|daily|per day|sehari|per hari|\/hari)?)$/,
    )?.[1],
  );
}

/** Returns the usual doses of an item. One that is stocked in containers has none, unless it is an oral liquid. */
export function suggestDoses({ name, form = '', unit }) {
  if (!unit) return [];
  if (!CONTAINER_UNIT_PATTERN.test(unit)) return COUNTED_DOSES.map((count) => `${count} ${unit}`);
  const isOralLiquid = ORAL_LIQUID_FORM_PATTERN.test(`${name} ${form}`);
  return isOralLiquid ? LIQUID_DOSES_ML.map((volume) => `${formatDecimal(volume)} ml`) : [];
}

/** Returns the whole units that a course takes, or null if the texts do not determine it. */
export function suggestQuantity({ dose, frequency, days, unit }) {
  // A bare `1` of a syrup is a spoon, not a bottle.
  if (CONTAINER_UNIT_PATTERN.test(unit ?? '') && !/[a-z]/i.test(dose)) return null;
  // toFixed removes floating-point error, which would round 0.1 × 3 × 10 up to 4.
  const quantity = Math.ceil((parseDoseCount(dose, unit) * parseDailyCount(frequency) * days).toFixed(6));
  return quantity > 0 ? quantity : null;
}
