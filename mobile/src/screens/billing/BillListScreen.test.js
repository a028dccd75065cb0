import { screen } from '@testing-library/react-native';

import { buildBill } from '../../../test/billingFixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

function openClaims() {
  const items = [{ bill: buildBill({ status: 'claimed' }), missing: ['sepNo', 'primaryDiagnosis'] }];
  mockServer.onGet('/claims').reply(200, { items, nextCursor: null });
  return renderApp({ roles: ['cashier'], path: 'claims' });
}

test("leaves claims out of today's received total", async () => {
  const today = [
    { method: 'cash', billCount: 2, total: 100000 },
    { method: 'online', billCount: 1, total: 50000 },
    { method: 'claim', billCount: 1, total: 900000 },
  ];
  mockServer.onGet('/bills').reply(200, { items: [], nextCursor: null, today });
  await renderApp({ roles: ['cashier'], path: 'bills' });
  expect(await screen.findByText('Rp 150.000')).toBeOnTheScreen();
});

test('is not available without the billing module', async () => {
  await renderApp({ roles: ['cashier'], modules: ['outpatient'], path: 'bills' });
  expect(await screen.findByText('Not available at this facility')).toBeOnTheScreen();
});

test('shows what a claim still lacks', async () => {
  await openClaims();
  expect(await screen.findByText('No SEP number')).toBeOnTheScreen();
  expect(screen.getByText('No primary diagnosis')).toBeOnTheScreen();
});

test('shares the export of the typed period', async () => {
  mockServer.onPost('/claims/export').reply(200, { fileName: 'claims.csv', claimCount: 1, csv: 'content' });
  const adapters = await openClaims();
  await press('Export');
  await fill({ 'Prepared from': '1/3/2026', Until: '31032026' });
  await press('Export CSV');

  expect(listRequestBodies('post', '/claims/export')).toEqual([{ from: '2026-03-01', to: '2026-03-31' }]);
  expect(adapters.shareFile).toHaveBeenCalledWith({ name: 'claims.csv', mimeType: 'text/csv', content: 'content' });
});

test('shares no file for a period without claims', async () => {
  mockServer.onPost('/claims/export').reply(200, { fileName: 'claims.csv', claimCount: 0, csv: 'header' });
  const adapters = await openClaims();
  await press('Export');
  await press('Export CSV');

  expect(await screen.findByText('No claims were prepared in this period.')).toBeOnTheScreen();
  expect(adapters.shareFile).not.toHaveBeenCalled();
});
