import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildChart, buildRecord } from '../../../test/fixtures';
import {
  buildChartWithOrders,
  buildLowValue,
  buildOrder,
  buildResult,
  buildResultedOrder,
  buildReviewedOrder,
  buildValue,
} from '../../../test/orderFixtures';
import { listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const platelets = buildValue({ name: 'Platelets', value: '284', unit: '×10³/µL', range: '150-400', number: 284 });
const newOrder = buildResultedOrder([buildLowValue(), platelets]);
const earlierOrder = buildReviewedOrder([buildValue({ value: '12,0', number: 12 }), platelets], '2025-12-10T03:00:00Z');

async function renderChart(chart, roles = ['doctor']) {
  mockServer.onGet('/patients/patient-1/history').reply(200, chart);
  return renderApp({ path: 'patients/patient-1', roles });
}

async function renderResultsTab(chart, roles) {
  await renderChart(chart, roles);
  await press('Results', 'tab');
}

test('shows a value beside an earlier visit’s, from the chart’s own request', async () => {
  await renderResultsTab(buildChartWithOrders([newOrder], [earlierOrder]));

  expect(
    await screen.findByRole('button', { name: /^Haemoglobin\. .*11,9 g\/dL, Low\. 10 Dec 2025: 12,0 g\/dL$/ }),
  ).toBeOnTheScreen();
  expect(mockServer.history.get.filter(({ url }) => url.includes('orders'))).toEqual([]);
});

test('lists only the flagged values of a new result on Summary', async () => {
  await renderChart(buildChartWithOrders([newOrder]));

  expect(await screen.findByText('New results')).toBeOnTheScreen();
  expect(screen.getByText('↓ Low')).toBeOnTheScreen();
  expect(screen.queryByText('Platelets')).toBeNull();
});

test('omits a flagged value from Summary once a later one is in range', async () => {
  await renderChart(
    buildChartWithOrders([], [earlierOrder, buildReviewedOrder([buildLowValue()], '2025-11-10T03:00:00Z')]),
  );

  await screen.findByText('Record vitals');
  expect(screen.queryByText('↓ Low')).toBeNull();
});

test('marks the version on the screen as reviewed', async () => {
  mockServer.onPost('/result-reviews').reply(204);
  const correctedOrder = { ...newOrder, result: { ...newOrder.result, version: 2, correctionReason: 'Typing error' } };
  await renderResultsTab(buildChartWithOrders([correctedOrder], [earlierOrder]));

  await press('Mark reviewed: Blood count');

  await screen.findByText('Marked as reviewed');
  expect(listRequestBodies('post', '/result-reviews')).toEqual([{ items: [{ orderId: 'order-1', version: 2 }] }]);
});

test('offers a nurse neither review nor ordering', async () => {
  await renderResultsTab(buildChartWithOrders([newOrder]), ['nurse']);

  await screen.findByText('New');
  expect(screen.queryByRole('button', { name: /Mark reviewed|Order tests/ })).toBeNull();
});

test('hides analytes that are in range under "Out of range"', async () => {
  await renderResultsTab(buildChartWithOrders([newOrder]));
  await screen.findByText('Platelets');

  await press('Out of range', 'radio');

  await waitFor(() => expect(screen.queryByText('Platelets')).toBeNull());
  expect(screen.getByText('11,9 ↓')).toBeOnTheScreen();
});

test('shows open orders and the reason of a rejection', async () => {
  await renderResultsTab(
    buildChartWithOrders([
      buildOrder({ test: 'Blood culture', status: 'inProgress' }),
      buildOrder({ id: 'order-2', test: 'Electrolytes', status: 'rejected', stopReason: 'Sample clotted' }),
    ]),
  );

  expect(await screen.findByText(/^Blood culture in progress/)).toBeOnTheScreen();
  expect(screen.getByText('Electrolytes rejected · Sample clotted')).toBeOnTheScreen();
});

test('loads the results of unloaded visits on request', async () => {
  mockServer.onGet('/patients/patient-1/orders').reply(200, { items: [newOrder, earlierOrder], nextCursor: null });
  await renderResultsTab(buildChart({ items: [buildRecord({ orders: [newOrder] })], nextCursor: 'page-2' }));

  await press('Show earlier results');

  expect(await screen.findByText('12,0')).toBeOnTheScreen();
  expect(screen.queryByText('Show earlier results')).toBeNull();
});

test('opens a report from the cached chart while offline', async () => {
  const result = buildResult({ report: 'Consolidation.\nNo effusion.' });
  const adapters = await renderChart(
    buildChartWithOrders([buildResultedOrder([], { kind: 'radiology', test: 'Chest X-ray', result })]),
  );
  const row = await screen.findByText('Chest X-ray');
  act(() => adapters.setConnected(false));

  fireEvent.press(row);

  expect(await screen.findByText(/No effusion/)).toBeOnTheScreen();
});

test('shows "<10" as typed and graphs neither it nor a value in another unit', async () => {
  const buildTroponin = (value, number, unit = 'ng/L') => [
    { name: 'Troponin T', value, number, unit, range: '<14', rangeHigh: 14, critical: false },
  ];
  const items = [
    buildReviewedOrder(buildTroponin('12', 12), '2025-04-01T03:00:00Z'),
    buildReviewedOrder(buildTroponin('<10'), '2025-03-01T03:00:00Z'),
    buildReviewedOrder(buildTroponin('0,011', 0.011, 'ng/mL'), '2025-02-01T03:00:00Z'),
    buildReviewedOrder(buildTroponin('13', 13), '2025-01-01T03:00:00Z'),
  ];
  mockServer.onGet('/patients/patient-1/history').reply(200, buildChart());
  mockServer.onGet('/patients/patient-1/orders').reply(200, { items, nextCursor: null });

  await renderApp({ path: 'patients/patient-1/analytes/Troponin%20T', roles: ['doctor'] });

  expect(await screen.findByText('<10')).toBeOnTheScreen();
  const pointLabels = screen.getAllByLabelText(/10:00: /).map((point) => point.props.accessibilityLabel);
  expect(pointLabels).toEqual(['1 Jan 2025, 10:00: 13 ng/L', '1 Apr 2025, 10:00: 12 ng/L']);
});

test('puts escaped values and open orders in the visit summary', async () => {
  const chart = buildChartWithOrders([
    buildResultedOrder([buildLowValue({ value: '<10' })]),
    buildOrder({ id: 'order-2', test: 'Blood culture', status: 'inProgress' }),
    buildOrder({ id: 'order-3', test: 'Urinalysis', status: 'cancelled' }),
  ]);
  mockServer.onGet('/patients/patient-1/history').reply(200, chart);
  mockServer.onGet('/visits/visit-1/record').reply(200, chart);
  const adapters = await renderApp({ path: 'patients/patient-1/visits/visit-1', roles: ['doctor'] });

  await press('Print');

  await waitFor(() => expect(adapters.printPdf).toHaveBeenCalled());
  const [{ html }] = adapters.printPdf.mock.calls[0];
  expect(html).toContain('&#60;10 g/dL, Low');
  expect(html).toMatch(/Blood culture.*In progress/);
  expect(html).not.toContain('Urinalysis');
});
