import { MAX_BED_COUNT, parseBedNames } from './bedNames';

test.each([
  ['1-3', ['1', '2', '3']],
  ['08 – 10', ['08', '09', '10']],
  ['1A-1C, 2a-b', ['1A', '1B', '1C', '2A', '2B']],
  ['VIP 1-2', ['VIP 1', 'VIP 2']],
  ['B1-B2', ['B1', 'B2']],
  [' Isolasi ,, 1; 1\n2', ['Isolasi', '1', '2']],
  ['ICU-1, ICU-X, 201-1', ['ICU-1', 'ICU-X', '201-1']],
  [' ', []],
])('parses %j', (text, expected) => {
  expect(parseBedNames(text)).toEqual(expected);
});

test('stops expanding a range one past the limit', () => {
  expect(parseBedNames('1-999999999')).toHaveLength(MAX_BED_COUNT + 1);
});
