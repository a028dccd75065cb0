import { getDefaultMergeMode, mergeText } from './aiDraft';

test.each([
  ['cough', 'Cough. More breathless.', 'replace'],
  ['Cough\nand fever.', 'Cough and fever, since Monday.', 'replace'],
  ['No chest pain', 'Cough.', 'append'],
  ['5 mg', 'Give 25 mg.', 'append'],
  ['Temp 38', 'Temp 38.5', 'append'],
])('typed "%s" and draft "%s" default to %s', (typedText, draftText, expected) => {
  expect(getDefaultMergeMode(typedText, draftText)).toBe(expected);
});

test.each([
  ['', 'Draft', 'append', 'Draft'],
  ['Typed ', 'Draft', 'append', 'Typed\nDraft'],
  ['Typed', 'Draft', 'replace', 'Draft'],
  ['Typed', 'Draft', 'keep', 'Typed'],
  ['Typed', ' ', 'replace', 'Typed'],
])('mergeText("%s", "%s", %s)', (typedText, draftText, mode, expected) => {
  expect(mergeText(typedText, draftText, mode)).toBe(expected);
});
