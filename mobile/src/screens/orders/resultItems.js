import { groupByTest, isFlaggedValue, isNewOrder, isOpenOrder } from '../../utils/results';
import { COLUMN_COUNT } from './TestPanel';

export const RESULT_FILTERS = ['all', 'outOfRange', 'lab', 'radiology'];

const hasFlaggedValue = (order) => order.result.values.some(isFlaggedValue);

function buildReportItems(kind, orders) {
  const reportOrders = orders.filter(
    (order) =>
      order.kind === kind && order.result && (order.result.values.length === 0 || order.result.imageIds.length > 0),
  );
  if (reportOrders.length === 0) return [];
  return [{ type: 'heading', id: kind }, ...reportOrders.map((order) => ({ type: 'report', id: order.id, order }))];
}

/** Returns the rows of the Results tab: open orders and new rejections, a panel per test, then reports and imaging. */
export function buildResultItems(allOrders, filter) {
  const orders = allOrders.filter((order) => ['all', 'outOfRange', order.kind].includes(filter));
  const panels = groupByTest(orders).map((testOrders) => ({
    type: 'panel',
    id: testOrders[0].testId,
    orders: testOrders,
  }));
  if (filter === 'outOfRange')
    return panels.filter((panel) => panel.orders.slice(0, COLUMN_COUNT).some(hasFlaggedValue));

  const notices = orders
    .filter((order) => isOpenOrder(order) || (order.status === 'rejected' && isNewOrder(order)))
    .map((order) => ({ type: 'notice', id: order.id, order }));
  return [...notices, ...panels, ...buildReportItems('lab', orders), ...buildReportItems('radiology', orders)];
}
