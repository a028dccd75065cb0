import { buildPatient, buildVisit, getMinutesAgo } from './fixtures';
import { mockServer } from './renderApp';

export function buildBillLine(fields) {
  return {
    id: 'line-1',
    kind: 'medicine',
    desc: 'Perban',
    quantity: 3,
    unitPrice: 12500,
    amount: 37500,
    voided: false,
    ...fields,
  };
}

export function buildBill(fields) {
  return {
    id: 'bill-1',
    visitId: 'visit-1',
    patient: buildPatient(),
    visit: buildVisit({ status: 'awaitingPayment' }),
    supplementary: false,
    status: 'open',
    lines: [
      buildBillLine(),
      buildBillLine({
        id: 'line-0',
        kind: 'consultation',
        desc: 'Poli Umum',
        quantity: 1,
        unitPrice: 50000,
        amount: 50000,
      }),
    ],
    total: 87500,
    blockers: [],
    canInvoice: true,
    ...fields,
  };
}

export function buildPaidBill(fields) {
  const payment = {
    id: 'payment-1',
    method: 'cash',
    received: 100000,
    change: 12500,
    cashierName: 'Maya',
    at: getMinutesAgo(0),
  };
  return buildBill({
    status: 'paid',
    number: 'B-000007',
    method: 'cash',
    payment,
    visit: buildVisit({ status: 'closed' }),
    ...fields,
  });
}

/** Makes the server return `bill` from now on, and returns it. */
export function mockBill(bill) {
  mockServer.onGet(`/bills/${bill.id}`).reply(200, bill);
  return bill;
}
