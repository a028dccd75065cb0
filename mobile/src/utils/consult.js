import { i18n } from '../lib/i18n';
import { formatDate, formatTime, getLocalDate } from './format';
import { countDaysBetween, HOUR_MS, MINUTE_MS, toInstant } from './time';

const SLOT_INTERVAL_MINUTES = 15;
const DAY_PART_HOURS = 6;
/** The server's limit. */
const EARLY_START_MS = HOUR_MS;

/** The parts of a day, from midnight. */
const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'];

export function isConsultOpen({ status }) {
  return status === 'booked' || status === 'live';
}

export function isImageType(mimeType) {
  return mimeType.startsWith('image/');
}

export function getSlotEnd({ slotAt, durationMinutes }) {
  return Date.parse(slotAt) + durationMinutes * MINUTE_MS;
}

export function getEarliestStart({ slotAt }) {
  return Date.parse(slotAt) - EARLY_START_MS;
}

export function getDayPart(instant, timeZone) {
  return DAY_PARTS[Math.floor(Number(formatTime(instant, timeZone).slice(0, 2)) / DAY_PART_HOURS)];
}

/** Returns `{ slotAt, isTaken }` for each quarter of an hour of `dayPart` on `date` that has not passed at `now`. */
export function listSlots({ date, dayPart, durationMinutes, bookedSlots, now, timeZone }) {
  const partStart =
    Date.parse(toInstant(date, '00:00', timeZone)) + DAY_PARTS.indexOf(dayPart) * DAY_PART_HOURS * HOUR_MS;
  const intervalMs = SLOT_INTERVAL_MINUTES * MINUTE_MS;
  return Array.from({ length: (DAY_PART_HOURS * HOUR_MS) / intervalMs }, (_, index) => partStart + index * intervalMs)
    .filter((start) => start + intervalMs > now)
    .map((start) => ({
      slotAt: new Date(start).toISOString(),
      isTaken: bookedSlots.some(
        ({ slotAt, endsAt }) => Date.parse(slotAt) < start + durationMinutes * MINUTE_MS && Date.parse(endsAt) > start,
      ),
    }));
}

/** `Today`, `Tomorrow` or `Mon 18 Jan`, with the year unless it is the current one. */
export function formatConsultDay(instant, timeZone) {
  const [today, date] = [getLocalDate(Date.now(), timeZone), getLocalDate(instant, timeZone)];
  const relativeKey = ['time.today', 'consults.tomorrow'][countDaysBetween(today, date)];
  if (relativeKey) return i18n.t(relativeKey);
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** `19:00–19:15 WIB` */
export function formatSlotTimes(consult) {
  const { slotAt, timeZone } = consult;
  return `${formatTime(slotAt, timeZone)}–${formatTime(getSlotEnd(consult), timeZone)} ${timeZone}`;
}

/** `Today, 19:00–19:15 WIB` */
export function formatSlot(consult) {
  return `${formatConsultDay(consult.slotAt, consult.timeZone)}, ${formatSlotTimes(consult)}`;
}

/** True for a session whose email is linked to a patient and to no membership. */
export function isPatientOnly(session) {
  return session.isPatient && session.memberships.length === 0;
}
