import { getAge, toInstant, toWallClock } from './time';

test.each([
  ['WIB', '2027-01-10T23:30'],
  ['WITA', '2027-01-11T00:30'],
  ['WIT', '2027-01-11T01:30'],
])('16:30 UTC in %s is %s', (timeZone, wallClock) => {
  expect(toWallClock('2027-01-10T16:30:00Z', timeZone)).toBe(wallClock);
  expect(toInstant(...wallClock.split('T'), timeZone)).toBe('2027-01-10T16:30:00.000Z');
});

test('a baby born today is 0 days old', () => {
  expect(getAge('2027-01-10', '2027-01-10')).toEqual({ days: 0, months: 0, years: 0 });
});
