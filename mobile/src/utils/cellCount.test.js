import { convertUnscaledCount } from './cellCount';

test.each([
  ['45000', '×10³/µL', '150–400', 45],
  ['45.000', '×10³/µL', '150–400', 45],
  ['2800', '10^3/uL', '4.0–10.0', 2.8],
  ['4.500.000', 'juta/µL', '4,0-5,5', 4.5],
])('converts %s to %s with the range %s', (value, unit, range, expected) => {
  expect(convertUnscaledCount({ value, unit, range })).toBe(expected);
});

test.each([
  ['45', '×10³/µL', '150–400'],
  ['1200', '×10³/µL', '150–400'],
  ['180', '×10³/µL', '4.0–10.0'],
  ['45000', '/µL', '150.000–400.000'],
  ['5000', 'U/L', '10–40'],
])('accepts %s in %s with the range %s', (value, unit, range) => {
  expect(convertUnscaledCount({ value, unit, range })).toBeUndefined();
});
