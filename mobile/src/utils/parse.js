/** Returns the number in `38,5` or `38.5`, or NaN. */
export function parseDecimal(text) {
  return /^\d+([.,]\d*)?$|^[.,]\d+$/.test(text.trim()) ? Number(text.trim().replace(',', '.')) : NaN;
}

/** Returns the whole number in `12500`, `12.500`, `12 500` or `Rp 12.500,-`. A fraction such as `12,5` gives NaN. */
export function parseInteger(text) {
  const number = text
    .trim()
    .replace(/^rp\.?\s*/i, '')
    .replace(/,(-|00)$/, '');
  return /^\d+$|^[1-9]\d{0,2}([. ]\d{3})+$/.test(number) ? Number(number.replace(/\D/g, '')) : NaN;
}

/** Removes the spaces, dots, dashes and invisible characters of a pasted ID. */
export function stripSeparators(text) {
  return text.replace(/[\s.\u200b-\u2015\u202a-\u202e-]/g, '');
}

/** Returns the calendar date in `01/07/1990`, `1-7-1990`, `01071990` (day first) or `1990-07-01`, or null. */
export function parseDate(text) {
  const dayFirstText = text.trim().replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$3/$2/$1');
  const match =
    dayFirstText.match(/^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4})$/) ?? dayFirstText.match(/^(\d{2})(\d{2})(\d{4})$/);
  if (!match) return null;
  const [day, month, year] = match.slice(1);
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return new Date(Date.UTC(year, month - 1, day)).toISOString().startsWith(date) ? date : null;
}

/** Returns a calendar date as it is typed into a date field: `01/07/1990`. */
export function toDateInput(date) {
  return date.split('-').reverse().join('/');
}

/** Returns the time in `18:05`, `18.05`, `1805` or `905` as `18:05` or `09:05`, or null. */
export function parseTime(text) {
  const match = text.trim().match(/^([01]?\d|2[0-3])[:., ]?([0-5]\d)$/);
  return match && `${match[1].padStart(2, '0')}:${match[2]}`;
}
