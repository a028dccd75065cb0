import { screen, waitFor } from '@testing-library/react-native';

import { getMinutesAgo } from '../../../test/fixtures';
import { buildPage, buildStockLevel, paracetamol } from '../../../test/pharmacyFixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

function openScreen(path, { levels = [buildStockLevel()], ...options } = {}) {
  mockServer.onGet('/stock').reply(200, buildPage(levels));
  mockServer.onGet('/items').reply(200, buildPage([paracetamol]));
  mockServer.onGet('/items/item-1/stock').reply(200, { item: paracetamol, levels });
  mockServer.onGet(/\/moves$|^\/goods-receipts$/).reply(200, buildPage([]));
  return renderApp({ path, roles: ['pharmacist'], ...options });
}

async function addReceiptLine(values) {
  await fill({ Supplier: 'PT Sehat', 'Invoice number': 'INV/1' });
  await press('Add item');
  await press(/^Paracetamol/);
  await fill({ 'Batch number': 'pc-1', Expiry: '02/2040', Quantity: '1.000', 'Unit cost': '12.500', ...values });
  await press('Add to receipt');
}

test('offers a goods receipt when the location has no stock', async () => {
  await openScreen('stock', { levels: [] });
  expect(await screen.findByRole('button', { name: 'Record a goods receipt' })).toBeOnTheScreen();
});

test('says what to do when the facility has no pharmacy unit', async () => {
  await openScreen('stock', { home: { units: [] } });
  expect(await screen.findByText(/add a pharmacy unit/)).toBeOnTheScreen();
});

test('names each flag of an item in words', async () => {
  const batches = [{ id: 'batch-1', batch: 'PC-1', expiry: '2099-03-31', qty: 20, state: 'expiring' }];
  await openScreen('stock', {
    levels: [buildStockLevel({ belowMinimum: true, expiredQty: 4, incomingQty: 10, batches })],
  });
  for (const flag of ['Below minimum of 50', '4 expired', '20 expiring Mar 2099', '10 in transit, arriving']) {
    expect(await screen.findByText(flag)).toBeOnTheScreen();
  }
});

test('sends a receipt line as typed in Indonesia', async () => {
  await openScreen('goods-receipts/new');
  await addReceiptLine();
  await press('Save goods receipt');
  await waitFor(() => expect(listRequestBodies('post', '/goods-receipts')).toHaveLength(1));
  expect(listRequestBodies('post', '/goods-receipts')[0].lines).toEqual([
    { itemId: 'item-1', batch: 'PC-1', expiry: '2040-02-29', qty: 1000, unitCost: 12_500 },
  ]);
});

test('rejects an expired batch in a receipt', async () => {
  await openScreen('goods-receipts/new');
  await addReceiptLine({ Expiry: '03/2020' });
  expect(await screen.findByText('This batch has expired and cannot be received')).toBeOnTheScreen();
});

test('rejects an expiry beyond the server limit on its own field', async () => {
  await openScreen('goods-receipts/new');
  await addReceiptLine({ Expiry: '03/92' });
  expect(await screen.findByText(/Check the year/)).toBeOnTheScreen();
});

test('records a repeated invoice only after confirmation', async () => {
  const details = { receivedAt: getMinutesAgo(60), receivedByName: 'apt. Wayan' };
  mockServer.onPost('/goods-receipts').replyOnce(409, { code: 'invoiceRepeated', message: 'repeated', details });
  await openScreen('goods-receipts/new');
  await addReceiptLine();
  await press('Save goods receipt');
  await press('Record it again');
  await waitFor(() =>
    expect(listRequestBodies('post', '/goods-receipts').map((body) => body.allowRepeatedInvoice)).toEqual([
      undefined,
      true,
    ]),
  );
});

test('shows the shortfall of a refused transfer on its line', async () => {
  const details = { shortfalls: [{ lineIndex: 0, itemId: 'item-1', availableQty: 20, missingQty: 5 }] };
  mockServer.onPost('/transfers').reply(409, { code: 'stockShortfall', message: 'short', details });
  await openScreen('transfers/new?toUnitId=ward&itemId=item-1&qty=25');
  await press('Send transfer');
  expect(await screen.findByText('Short by 5. Available: 20.')).toBeOnTheScreen();
});

test('sends an adjustment with the quantity that was on screen', async () => {
  await openScreen('items/item-1');
  await press(/^PC-2403/);
  await fill({ 'Counted quantity': '17' });
  await press('Damaged');
  await press('Save adjustment');
  await waitFor(() =>
    expect(listRequestBodies('post', '/stock-adjustments')).toMatchObject([
      { batchId: 'batch-1', expectedQty: 20, countedQty: 17, reason: 'Damaged' },
    ]),
  );
});
