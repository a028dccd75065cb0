export const MERGE_MODES = ['append', 'replace', 'keep'];

/** Replacing is the default only if it loses nothing, because the draft repeats the typed text. */
export function getDefaultMergeMode(typedText, draftText) {
  const padWords = (text) =>
    ` ${text
      .toLowerCase()
      .replace(/[.,]?(\s+|$)/g, ' ')
      .trim()} `;
  return padWords(draftText).includes(padWords(typedText)) ? 'replace' : 'append';
}

/** Returns a field's text once the draft is accepted. A blank draft never erases typed text. */
export function mergeText(typedText, draftText, mode) {
  if (draftText.trim() === '' || mode === 'keep') return typedText;
  if (typedText.trim() === '' || mode === 'replace') return draftText.trim();
  return `${typedText.trimEnd()}\n${draftText.trim()}`;
}
