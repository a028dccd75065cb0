import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../lib/i18n';
import { getMembership } from '../store/session';
import { getAge, MINUTE_MS, toWallClock } from './time';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the current facility's time zone, or WIB for a user without one. */
export function getTimeZone() {
  return getMembership()?.facility.timeZone ?? 'WIB';
}

/** Returns the facility's calendar date at an instant. A calendar date is returned unchanged. */
export function getLocalDate(value = Date.now(), timeZone = getTimeZone()) {
  return CALENDAR_DATE_PATTERN.test(value) ? value : toWallClock(value, timeZone).slice(0, 10);
}

/** Formats a calendar date, or the facility's date at an instant: `8 Jan 2027`. `pattern` is a date-fns pattern. */
export function formatDate(value, pattern = 'd MMM yyyy', timeZone = getTimeZone()) {
  return format(parseISO(getLocalDate(value, timeZone)), pattern, { locale: i18n.language === 'id' ? id : enUS });
}

/** `18:56` */
export function formatTime(instant, timeZone = getTimeZone()) {
  return toWallClock(instant, timeZone).slice(11);
}

/** `8 Jan 2027, 18:56` */
export function formatDateTime(instant, timeZone) {
  return `${formatDate(instant, undefined, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** `18:56` today, `8 Jan, 18:56` in this year, and the full date and time otherwise. */
export function formatRecentTime(instant) {
  const [date, today] = [getLocalDate(instant), getLocalDate()];
  if (date === today) return formatTime(instant);
  return date.slice(0, 4) === today.slice(0, 4)
    ? `${formatDate(instant, 'd MMM')}, ${formatTime(instant)}`
    : formatDateTime(instant);
}

/** `20 min`, `3 h` or `2 days`, rounded down. */
export function formatDuration(milliseconds) {
  const minutes = Math.max(0, Math.floor(milliseconds / MINUTE_MS));
  if (minutes < 120) return i18n.t('time.minutes', { count: minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? i18n.t('time.hours', { count: hours }) : i18n.t('time.days', { count: Math.floor(hours / 24) });
}

/** `just now` or `4 min ago`. Pass `now` from `useNow`, so that the text stays current. */
export function formatElapsed(instant, now) {
  const elapsedMs = now - new Date(instant).getTime();
  return elapsedMs < MINUTE_MS ? i18n.t('time.justNow') : i18n.t('time.ago', { duration: formatDuration(elapsedMs) });
}

/** `58 y`; months under two years, and days under one month. */
export function formatAge(birthDate) {
  const { days, months, years } = getAge(birthDate, getLocalDate());
  if (years >= 2) return i18n.t('time.ageYears', { count: years });
  return months >= 1 ? i18n.t('time.ageMonths', { count: months }) : i18n.t('time.days', { count: days });
}

/** `58 y`, or `±60 y` if the birth date is an estimate. */
export function formatPatientAge({ birthDate, birthDateEstimated }) {
  return `${birthDateEstimated ? '±' : ''}${formatAge(birthDate)}`;
}

/** `born 8 Jan 1968`, or null if the birth date is only an estimate. */
export function formatBirthDate({ birthDate, birthDateEstimated }) {
  return birthDateEstimated ? null : i18n.t('patient.born', { date: formatDate(birthDate) });
}

/** `286.500` */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** `Rp 286.500` */
export function formatMoney(rupiah) {
  return `${rupiah < 0 ? '-' : ''}Rp ${formatInteger(Math.abs(rupiah))}`;
}

/** `38.5` in English and `38,5` in Indonesian. */
export function formatDecimal(value, decimalCount) {
  const text = decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
  return i18n.language === 'id' ? text.replace('.', ',') : text;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** `F · 58 y · MRN 004217` */
export function formatIdentity(patient) {
  return joinDetails(
    i18n.t(`sexShort.${patient.sex}`),
    formatPatientAge(patient),
    i18n.t('patient.mrn', { mrn: patient.mrn }),
  );
}

/** `Melati 3B`, from a visit or an alert. */
export function formatLocation({ unitName, bed }) {
  return bed ? `${unitName} ${bed}` : unitName;
}
