import { i18n } from '../lib/i18n';
import { formatDate } from './format';
import { parseDate } from './parse';
import { addDays } from './time';

/**
 * Returns the calendar date in a typed expiry, or null. A month (`03/2027`, `3-27`, `032027`, `2027-03`) gives its last
 * day. A full date is read day first.
 */
export function parseExpiry(text) {
  const monthFirstText = text.trim().replace(/^(\d{4})[/.\- ](\d{1,2})$/, '$2/$1');
  const match =
    monthFirstText.match(/^(0?[1-9]|1[0-2])[/.\-, ](?:20)?(\d{2})$/) ??
    monthFirstText.match(/^(0[1-9]|1[0-2])(?:20)?(\d{2})$/);
  if (!match)
    return parseDate(
      text.trim().replace(/^(\d{1,2}[/.-]\d{1,2}[/.-])(\d{2})$/, (_, dayAndMonth, year) => `${dayAndMonth}20${year}`),
    );
  return new Date(Date.UTC(2000 + Number(match[2]), Number(match[1]), 0)).toISOString().slice(0, 10);
}

/** Adds the slashes that a number pad lacks: `03/2027`, and from the seventh digit `15/03/2027`. */
export function insertExpirySlashes(text) {
  return text.replace(/^(\d{2})(\d)$/, '$1/$2').replace(/^(\d{2}\/\d{2})(\d{3})$/, '$1/$2');
}

/** `Mar 2027` for the last day of a month, as packs print it, and `15 Mar 2027` otherwise. */
export function formatExpiry(date) {
  return addDays(date, 1).endsWith('-01') ? formatDate(date, 'MMM yyyy') : formatDate(date);
}

/** `Batch PC-2403 · expires Mar 2027` */
export function describeBatch({ batch, expiry }) {
  return i18n.t('stock.batchAndExpiry', { batch, expiry: formatExpiry(expiry) });
}
