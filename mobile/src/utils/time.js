export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Indonesia has no daylight saving time, and Hermes' time zone support varies by operating system.
const UTC_OFFSET_HOURS = { WIB: 7, WITA: 8, WIT: 9 };

/** Returns the wall clock of `timeZone` at `instant` (an ISO string or milliseconds), as `2027-01-10T18:56`. */
export function toWallClock(instant, timeZone) {
  return new Date(new Date(instant).getTime() + UTC_OFFSET_HOURS[timeZone] * HOUR_MS).toISOString().slice(0, 16);
}

/** Returns the instant, as an ISO string, at which the clocks of `timeZone` show `date` and `time` (`18:56`). */
export function toInstant(date, time, timeZone) {
  return new Date(Date.parse(`${date}T${time}:00Z`) - UTC_OFFSET_HOURS[timeZone] * HOUR_MS).toISOString();
}

/** Returns the calendar date `dayCount` days after `date`. Both have the form `2027-01-10`. */
export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(earlierDate, laterDate) {
  return Math.round((Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS);
}

/** Returns the completed days, months and years from `birthDate` to `date`. */
export function getAge(birthDate, date) {
  const [birthYear, birthMonth, birthDay] = birthDate.split('-').map(Number);
  const [year, month, day] = date.split('-').map(Number);
  const months = (year - birthYear) * 12 + month - birthMonth - (day < birthDay ? 1 : 0);
  return { days: countDaysBetween(birthDate, date), months, years: Math.floor(months / 12) };
}
