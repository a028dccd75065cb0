import { convertUnscaledCount } from './cellCount';

test.each([
  ['45000', '×10³/µL', '150–400', 45],
  ['45.000', '×10³/µL', '150–400', 45],
  ['1200', '×10³/µL', '150–400', 1.2],
  ['<5000', '×10³/µL', '150–400', 5],
  ['2800', '10^3/uL', '4.0–10.0', 2.8],
  ['800', '10^3/uL', '4.0–10.0', 0.8],
  ['7853', '10^3/uL', '4.0–10.0', 7.85],
  ['4.500.000', 'juta/µL', '4,0-5,5', 4.5],
])('converts %s to %s with the range %s', (value, unit, range, expected) => {
  expect(convertUnscaledCount({ value, unit, range }).scaledCount).toBe(expected);
});

test.each([
  ['45', '×10³/µL', '150–400'],
  ['950', '×10³/µL', '150–400'],
  ['1200,0', '×10³/µL', '150–400'],
  ['60', '×10³/µL', '4.0–10.0'],
  ['180.0', '×10³/µL', '4.0–10.0'],
  ['45000', '/µL', '150.000–400.000'],
  ['5000', 'U/L', '10–40'],
])('accepts %s in %s with the range %s', (value, unit, range) => {
  expect(convertUnscaledCount({ value, unit, range })).toBeUndefined();
});
