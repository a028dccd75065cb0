import { markNumbers, markWords } from './highlight';

const formatParts = (parts) => parts.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join('');

test.each([
  ['Ronki basal kanan', 'KANAN, ronki', '[Ronki] basal [kanan]'],
  ['Suhu 38,5 nadi 385', '38.5', 'Suhu [38,5] nadi 385'],
  ['BTA (+) dua kali', '(+)', 'BTA [(+)] dua kali'],
  ['Demam', '...', 'Demam'],
])('markWords("%s", "%s")', (text, searchText, expected) => {
  expect(formatParts(markWords(text, searchText))).toBe(expected);
});

test('markNumbers marks whole numbers only', () => {
  expect(formatParts(markNumbers('650 mg, not 1650 or 650.5; 650.', ['650']))).toBe(
    '[650] mg, not 1650 or 650.5; [650].',
  );
});
