/** Splits `text` into `{ text, isMarked }` parts, marking each match of the global `pattern` that `isMarked` accepts. */
function splitByPattern(text, pattern, isMarked = () => true) {
  const parts = [];
  let offset = 0;
  for (const { 0: match, index } of text.matchAll(pattern)) {
    if (!isMarked(match)) continue;
    parts.push({ text: text.slice(offset, index), isMarked: false }, { text: match, isMarked: true });
    offset = index + match.length;
  }
  return [...parts, { text: text.slice(offset), isMarked: false }].filter((part) => part.text !== '');
}

/** Marks the words of `searchText` as the record search matches them: in any letter case, a comma equal to a point. */
export function markWords(text, searchText) {
  const wordPatterns = searchText
    .split(/\s+/)
    .map((word) => word.replace(/[.,]+$/, ''))
    .filter(Boolean)
    .map((word) => word.replace(/[\\^$*+?()[\]{}|]/g, '\\$&').replace(/[.,]/g, '[.,]'));
  return splitByPattern(text, new RegExp(wordPatterns.join('|'), 'gi'));
}

/** Marks each whole number of `text` that is one of `numbers`: "650" does not mark 1650 or 650.5. */
export function markNumbers(text, numbers) {
  return splitByPattern(text, /\d+(?:[.,]\d+)*/g, (number) => numbers.includes(number));
}
