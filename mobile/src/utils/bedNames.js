export const MAX_BED_COUNT = 100;

const NUMBER_RANGE_PATTERN = /^(\D*?)(\d+) ?[-–] ?\1?(\d+)$/;
const LETTER_RANGE_PATTERN = /^(.*?)([A-Z]) ?[-–] ?\1?([A-Z])$/i;

/** A range is cut one past MAX_BED_COUNT, so that `1-999999` is refused without being built. */
function listRange(first, last, formatName) {
  return Array.from({ length: Math.min(last - first, MAX_BED_COUNT) + 1 }, (_, offset) => formatName(first + offset));
}

function expandRange(text) {
  const [, numberPrefix, firstNumber, lastNumber] = text.match(NUMBER_RANGE_PATTERN) ?? [];
  if (Number(firstNumber) < Number(lastNumber)) {
    return listRange(
      Number(firstNumber),
      Number(lastNumber),
      (number) => numberPrefix + String(number).padStart(firstNumber.length, '0'),
    );
  }
  const [, letterPrefix, ...letters] = text.match(LETTER_RANGE_PATTERN) ?? [];
  const [firstCode, lastCode] = letters.map((letter) => letter.toUpperCase().charCodeAt(0));
  // A prefix that ends in a letter makes the text a name, such as `ICU-X`.
  if (firstCode < lastCode && !/[A-Z]$/i.test(letterPrefix)) {
    return listRange(firstCode, lastCode, (code) => letterPrefix + String.fromCharCode(code));
  }
  return [text];
}

/** Returns the distinct names in a comma-separated list that may have ranges: `1-3, 4A-4D, VIP 1-2`. */
export function parseBedNames(text) {
  const parts = text.split(/[,;\n]/).map((part) => part.trim().replace(/\s+/g, ' '));
  return [...new Set(parts.filter(Boolean).flatMap(expandRange))];
}
