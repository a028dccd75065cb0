import { parseDate, parseDecimal, parseInteger, parseTime } from './parse';

test.each([
  ['38,5', 38.5],
  [' 38.5 ', 38.5],
  ['0', 0],
  ['', NaN],
  ['3,8,5', NaN],
  ['-1', NaN],
  ['1e3', NaN],
])('parseDecimal(%j) is %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['12.500', 12500],
  ['Rp 12.500,-', 12500],
  ['1 000 000', 1000000],
  ['12,5', NaN],
  ['12.5', NaN],
  ['0.500', NaN],
  ['', NaN],
])('parseInteger(%j) is %d', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each([
  ['01/07/1990', '1990-07-01'],
  ['1-7-1990', '1990-07-01'],
  ['01071990', '1990-07-01'],
  ['1990-07-01', '1990-07-01'],
  ['30/02/2020', null],
  ['01/07/90', null],
])('parseDate(%j) is %j', (text, expected) => {
  expect(parseDate(text)).toBe(expected);
});

test.each([
  ['18.05', '18:05'],
  ['1805', '18:05'],
  ['905', '09:05'],
  ['24:00', null],
])('parseTime(%j) is %j', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});
