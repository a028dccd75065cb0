import { markup } from '../../lib/documents';
import { i18n } from '../../lib/i18n';
import { formatDateTime, joinDetails } from '../../utils/format';
import { describeValue, formatRange, getOrderTime, isFlaggedValue, isNewOrder } from '../../utils/results';

function buildValueRow(value) {
  return markup`<tr>
    <td width="38%">${value.name}</td>
    <td width="38%" class="${isFlaggedValue(value) && 'danger'}">${describeValue(value)}</td>
    <td class="secondary">${formatRange({ range: value.range })}</td>
  </tr>`;
}

function buildOrder(order) {
  const { result } = order;
  const details = joinDetails(
    formatDateTime(getOrderTime(order)),
    result?.enteredByName ?? i18n.t(`orders.status.${order.status}`),
    order.stopReason,
    result?.correctionReason && i18n.t('results.correctedBecause', { reason: result.correctionReason }),
    result?.imageIds.length > 0 && i18n.t('results.imageCount', { count: result.imageIds.length }),
    result && isNewOrder(order) && i18n.t('results.notReviewed'),
  );
  return markup`<p><b>${order.test}</b> <span class="secondary">${details}</span></p>
    ${result?.values.length > 0 && markup`<table>${result.values.map(buildValueRow)}</table>`}
    ${result?.report && markup`<p>${result.report}</p>`}<br>`;
}

/** Returns the visit summary's markup for each order that was not cancelled, oldest first. */
export function buildOrderRows(record) {
  return record.orders
    .filter((order) => order.status !== 'cancelled')
    .reverse()
    .map(buildOrder);
}
