import { formatExpiry, insertExpirySlashes, parseExpiry } from './expiry';

test.each([
  ['03/2027', '2027-03-31'],
  [' 3-27 ', '2027-03-31'],
  ['022028', '2028-02-29'],
  ['1227', '2027-12-31'],
  ['2027-06', '2027-06-30'],
  ['15/03/2027', '2027-03-15'],
  ['15/03/29', '2029-03-15'],
  ['15032027', '2027-03-15'],
])('reads the expiry %s as %s', (text, expected) => {
  expect(parseExpiry(text)).toBe(expected);
});

test.each(['', '13/2027', '00/2027', '2027', '30/02/2027', '150327', 'soon'])('rejects the expiry "%s"', (text) => {
  expect(parseExpiry(text)).toBeNull();
});

test.each([
  ['032027', '03/2027'],
  ['15032027', '15/03/2027'],
])('shows the keystrokes %s as %s', (digits, expected) => {
  expect([...digits].reduce((text, digit) => insertExpirySlashes(text + digit), '')).toBe(expected);
});

test('shows the day of an expiry only if it is not the end of its month', () => {
  expect(['2027-03-31', '2027-03-15'].map(formatExpiry)).toEqual(['Mar 2027', '15 Mar 2027']);
});
