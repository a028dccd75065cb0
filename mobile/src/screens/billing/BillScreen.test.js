import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { buildBill, buildBillLine, buildPaidBill, mockBill } from '../../../test/billingFixtures';
import { buildPatient, buildVisit, getMinutesAgo } from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const TAKE_LABEL = 'Take Rp 87.500 and close visit';
const PAY_PATH = '/bills/bill-1/pay';

function openBill(bill = buildBill()) {
  mockBill(bill);
  return renderApp({ roles: ['cashier'], path: 'bills/bill-1' });
}

function buildPendingBill(minutesUntilExpiry = 600) {
  return buildBill({
    status: 'pending',
    number: 'B-000007',
    invoice: { path: '/invoices/TOKEN', expiresAt: getMinutesAgo(-minutesUntilExpiry) },
  });
}

test('adds a line to an invoiced bill', async () => {
  mockServer.onPost('/bills/bill-1/lines').reply(201, buildPendingBill());
  await openBill(buildPendingBill());
  await press('Add a line');
  await fill({ Description: 'Jahit luka', 'Unit price': '75.000', Reason: 'Corrected price' });
  await press('Add to bill');
  expect(listRequestBodies('post', '/bills/bill-1/lines')).toMatchObject([{ desc: 'Jahit luka', unitPrice: 75000 }]);
});

test('asks before a typed transfer reference is discarded', async () => {
  await openBill(buildPendingBill());
  await fill({ 'Transfer reference': 'TRF-0091' });
  await press('Back');
  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('shows the change for cash typed with grouping dots', async () => {
  await openBill();
  await fill({ 'Amount received': '100.000' });
  expect(screen.getByText('Rp 12.500')).toBeOnTheScreen();
});

test('sends the total that the cashier saw with the cash', async () => {
  mockServer.onPost(PAY_PATH).reply(() => [200, mockBill(buildPaidBill())]);
  await openBill();
  await press('100.000');
  await press(TAKE_LABEL);

  expect(await screen.findByText('Paid in cash · visit closed')).toBeOnTheScreen();
  expect(listRequestBodies('post', PAY_PATH)).toEqual([
    { id: expect.any(String), method: 'cash', expectedTotal: 87500, received: 100000 },
  ]);
});

test.each([
  ['50.000', 'Must be at least Rp 87.500'],
  ['100,5', 'Enter whole rupiah, such as 50.000'],
  ['', 'Enter whole rupiah, such as 50.000'],
])('refuses the cash amount "%s"', async (amount, message) => {
  await openBill();
  await fill({ 'Amount received': amount });
  await press(TAKE_LABEL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listRequestBodies('post', PAY_PATH)).toEqual([]);
});

test('fails with a message while offline', async () => {
  const adapters = await openBill();
  await press('Exact');
  act(() => adapters.setConnected(false));
  await press(TAKE_LABEL);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(listRequestBodies('post', PAY_PATH)).toEqual([]);
});

test('retries a lost payment with the same ID', async () => {
  mockServer.onPost(PAY_PATH).networkError();
  await openBill();
  await press('Exact');
  await press(TAKE_LABEL);
  await screen.findByText("Can't reach the server");
  await press(TAKE_LABEL);

  const [first, second] = listRequestBodies('post', PAY_PATH);
  expect(second).toEqual(first);
});

test('shows the new total after the server refuses a stale one', async () => {
  mockServer.onPost(PAY_PATH).reply(() => {
    mockBill(buildBill({ total: 97500 }));
    return [409, { code: 'billTotalChanged', message: '' }];
  });
  await openBill();
  await press('Exact');
  await press(TAKE_LABEL);

  expect(await screen.findByText('Rp 97.500')).toBeOnTheScreen();
  expect(screen.getByText(/The total has just changed/)).toBeOnTheScreen();
});

test('warns when another cashier has settled the bill first', async () => {
  mockServer.onPost(PAY_PATH).reply(() => {
    mockBill(buildPaidBill());
    return [409, { code: 'billSettled', message: '' }];
  });
  await openBill();
  await press('Exact');
  await press(TAKE_LABEL);

  expect(await screen.findByText(/Your entry was not recorded/)).toBeOnTheScreen();
});

test('says why a bill with an unpriced line cannot be paid', async () => {
  await openBill(
    buildBill({ blockers: ['unpricedLines'], lines: [buildBillLine({ unitPrice: undefined, amount: undefined })] }),
  );
  expect(await screen.findByText('Price or void every unpriced line first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: TAKE_LABEL })).toBeDisabled();
});

test('disables the claim while eligibility needs a recheck', async () => {
  await openBill(buildBill({ visit: buildVisit({ payer: 'insurance', eligibility: 'recheck' }) }));
  expect(await screen.findByRole('radio', { name: /Insurance claim/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Recheck' })).toBeEnabled();
});

test('opens the invoice page on the server', async () => {
  await openBill(buildPendingBill());
  await press('Open page');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://selasar.test/invoices/TOKEN?lang=en');
});

test('shares the link without the patient', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openBill(buildPendingBill());
  await press('Share link');
  expect(share).toHaveBeenCalledWith({
    message: 'RS Uji, invoice B-000007: Rp 87.500. How to pay: https://selasar.test/invoices/TOKEN?lang=en',
  });
});

test('offers a renewal in place of an expired link', async () => {
  await openBill(buildPendingBill(-1));
  expect(await screen.findByText('The link has expired.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share link' })).toBeNull();
});

test('makes a receipt with escaped text and without voided lines', async () => {
  const lines = [buildBillLine(), buildBillLine({ id: 'line-2', desc: 'Duplicate fee', voided: true })];
  const adapters = await openBill(buildPaidBill({ lines, patient: buildPatient({ name: '<b>Budi</b>' }) }));
  await press('Receipt PDF');

  const [{ name, html }] = adapters.sharePdf.mock.calls[0];
  expect(name).toBe('Receipt B-000007');
  expect(html).toContain('Rp 12.500');
  expect(html).not.toMatch(/<b>|Duplicate fee/);
});
