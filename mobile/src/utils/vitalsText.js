import { POINT_COLORS } from '../constants/vitals';
import { i18n } from '../lib/i18n';
import { formatDecimal, formatDuration, formatRecentTime } from './format';
import { MINUTE_MS } from './time';
import { getPoints, NUMERIC_PARAMETERS, SCORED_PARAMETERS } from './warningScore';

/** Returns a parameter's value without its unit, or a dash if it was not measured. */
export function formatVital(parameter, reading) {
  const value = reading[parameter];
  if (value === undefined) return '–';
  if (parameter === 'consciousness') return i18n.t(`vitals.levels.${value}`);
  return formatDecimal(value, parameter === 'tempC' ? 1 : undefined);
}

/** Adult bands do not colour an unscored reading. */
export function getVitalColor(parameter, reading) {
  return POINT_COLORS[reading.unscoredReason ? 0 : (getPoints(parameter, reading) ?? 0)];
}

/** `8`, `≥3` for an incomplete reading, or a dash without a score. */
export function formatScore(reading) {
  if (reading?.ews === undefined) return '–';
  return reading.incomplete ? `≥${reading.ews}` : String(reading.ews);
}

/** Returns the score in words: `Warning score 8, High`, `At least 3, incomplete` or why there is none. */
export function describeScore(reading) {
  if (!reading) return i18n.t('vitals.none');
  if (reading.unscoredReason) return i18n.t(`vitals.unscored.${reading.unscoredReason}`);
  if (reading.incomplete) return i18n.t('vitals.incompleteScore', { score: reading.ews });
  return i18n.t('vitals.scoreWithBand', { score: reading.ews, band: i18n.t(`vitals.bands.${reading.ewsBand}`) });
}

/** `↑ from 5`, or null if the scores are equal or cannot be compared. */
export function describeTrend(reading, previousEws) {
  if (reading?.ews === undefined || reading.incomplete || previousEws === undefined || reading.ews === previousEws)
    return null;
  return i18n.t(reading.ews > previousEws ? 'vitals.trendUp' : 'vitals.trendDown', { score: previousEws });
}

/** `RR 26, pulse 115`: the two parameters with the most points, of those with two or more. */
export function describeWorstParameters(reading) {
  const candidates = reading.unscoredReason ? ['spo2', 'consciousness'] : SCORED_PARAMETERS;
  return candidates
    .filter((parameter) => getPoints(parameter, reading) >= 2)
    .sort((a, b) => getPoints(b, reading) - getPoints(a, reading))
    .slice(0, 2)
    .map((parameter) => i18n.t(`vitals.inline.${parameter}`, { value: formatVital(parameter, reading) }))
    .join(', ');
}

/** `due 19:40`, `due now` or `overdue by 20 min`. */
export function describeDueTime(dueTime, now) {
  if (dueTime > now) return i18n.t('vitals.dueAt', { time: formatRecentTime(dueTime) });
  return now - dueTime < MINUTE_MS
    ? i18n.t('vitals.dueNow')
    : i18n.t('vitals.overdue', { duration: formatDuration(now - dueTime) });
}

/** `RR 26, SpO₂ 95, systolic 105, pulse 115, temp. 38.5` */
export function describeValues(reading) {
  return NUMERIC_PARAMETERS.map((parameter) =>
    i18n.t(`vitals.inline.${parameter}`, { value: formatVital(parameter, reading) }),
  ).join(', ');
}
