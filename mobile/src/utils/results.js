import { i18n } from '../lib/i18n';
import { joinDetails } from './format';

const FLAG_SYMBOLS = { low: '↓', high: '↑', abnormal: '!' };

export const isOpenOrder = (order) => ['ordered', 'inProgress'].includes(order.status);

/** A result or a rejection is new until a doctor has reviewed it. */
export const isNewOrder = (order) => ['resulted', 'rejected'].includes(order.status) && !order.reviewedAt;

export const isFlaggedValue = (value) => Boolean(value.flag) || value.critical;

/** The instant that an order's values describe, or the time of ordering before then. */
export const getOrderTime = (order) => order.startedAt ?? order.orderedAt;

/** Returns every order of `chart` and of `otherOrders` once, newest first. */
export function collectOrders(chart, otherOrders = []) {
  const orders = [...otherOrders, ...(chart.earlierOrders ?? []), ...chart.items.flatMap((record) => record.orders)];
  const uniqueOrders = [...new Map(orders.map((order) => [order.id, order])).values()];
  return uniqueOrders.sort((a, b) => Date.parse(getOrderTime(b)) - Date.parse(getOrderTime(a)));
}

/** Returns the value named `name` in the current result of `order`, if it has one. */
export function findValue(order, name) {
  return order?.result?.values.find((value) => value.name.toLowerCase() === name.toLowerCase());
}

/** Returns one `{ name, entries }` per analyte in `orders`. Each entry is `{ order, value }`, in the order of `orders`. */
export function groupByAnalyte(orders) {
  const analytes = new Map();
  for (const order of orders) {
    for (const value of order.result?.values ?? []) {
      const key = value.name.toLowerCase();
      if (!analytes.has(key)) analytes.set(key, { name: value.name, entries: [] });
      analytes.get(key).entries.push({ order, value });
    }
  }
  return [...analytes.values()];
}

/** Returns the orders that have values as one array per test, the most recently resulted test first. */
export function groupByTest(orders) {
  const tests = new Map();
  for (const order of orders.filter((candidate) => candidate.result?.values.length > 0)) {
    tests.set(order.testId, [...(tests.get(order.testId) ?? []), order]);
  }
  return [...tests.values()];
}

/** Of `entries` (newest first), returns the plain numbers that have the latest entry's unit, oldest first. */
export function selectGraphableEntries(entries) {
  return entries.filter(({ value }) => value.number !== undefined && value.unit === entries[0].value.unit).reverse();
}

/** Returns the key of `tones` for a flagged value. */
export function getValueTone(value) {
  if (value.critical) return 'critical';
  return value.flag === 'low' ? 'info' : 'danger';
}

export function getValueColor(value) {
  if (!isFlaggedValue(value)) return '$text';
  return getValueTone(value) === 'info' ? '$info' : '$danger';
}

/** `16.8 ↑`, with the value as it was typed. A critical value's symbol is doubled. */
export function formatValue(value) {
  const symbol = FLAG_SYMBOLS[value.flag ?? (value.critical && 'abnormal')];
  return symbol ? `${value.value}\u00a0${symbol.repeat(value.critical ? 2 : 1)}` : value.value;
}

/** `High`, `Critical`, or an empty string. */
function formatFlagName(value) {
  return isFlaggedValue(value) ? i18n.t(`results.flag.${value.critical ? 'critical' : value.flag}`) : '';
}

/** `↑ High` */
export function formatFlag(value) {
  return `${FLAG_SYMBOLS[value.flag ?? 'abnormal']} ${formatFlagName(value)}`;
}

/** `12.0–15.5 g/dL`, or `Normal: negative` for a range in words, which would otherwise read as the result. */
export function formatRange({ range, unit }) {
  if (/^[a-z\s-]{2,}$/i.test(range ?? '')) return joinDetails(i18n.t('results.normalValue', { range }), unit);
  const typesetRange = range
    ?.replace(/(\d)\s*-\s*/, '$1–')
    .replace('<=', '≤')
    .replace('>=', '≥');
  return [typesetRange, unit].filter(Boolean).join(' ');
}

/** `16.8 ×10³/µL, High` */
export function describeValue(value) {
  return [[value.value, value.unit].filter(Boolean).join(' '), formatFlagName(value)].filter(Boolean).join(', ');
}

/** Returns an order's state and content in two lines: `Blood count · 2 out of range` and `Leukocytes 16.8 ↑ · …`. */
export function summarizeOrder(order) {
  if (!order.result) {
    return {
      title: joinDetails(order.test, i18n.t(`orders.status.${order.status}`).toLowerCase()),
      content: order.stopReason,
    };
  }
  const { values, report, imageIds, version } = order.result;
  const flaggedValues = values.filter(isFlaggedValue).sort((a, b) => b.critical - a.critical);
  const shownValues = flaggedValues.length > 0 ? flaggedValues : values;
  return {
    title: joinDetails(
      order.test,
      flaggedValues[0]?.critical && formatFlagName(flaggedValues[0]).toLowerCase(),
      flaggedValues.length > 0 && i18n.t('results.outOfRangeCount', { count: flaggedValues.length }),
      imageIds.length > 0 && i18n.t('results.imageCount', { count: imageIds.length }),
      version > 1 && i18n.t('results.corrected').toLowerCase(),
    ),
    content: joinDetails(...shownValues.map((value) => `${value.name} ${formatValue(value)}`), report.split('\n')[0]),
  };
}
