import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPatient } from '../../../test/fixtures';
import {
  buildChartWithOrders,
  buildLowValue,
  buildOrder,
  buildOrderRecord,
  buildResult,
  buildResultedOrder,
  buildTest,
  buildValue,
} from '../../../test/orderFixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

describe('Order tests', () => {
  const tests = [
    buildTest(),
    buildTest({ id: 'x-ray', name: 'Chest X-ray', orderKind: 'radiology', category: 'X-ray', analytes: [] }),
  ];

  function renderOrderTests({ items = tests, orders = [], modules } = {}) {
    mockServer.onGet('/patients/patient-1/history').reply(200, buildChartWithOrders(orders));
    mockServer.onGet('/tests').reply(200, { items });
    return renderApp({ path: 'patients/patient-1/visits/visit-1/orders/new', roles: ['doctor'], modules });
  }

  test('orders several tests at once, urgently and with a note', async () => {
    mockServer.onPost('/orders').reply(201, { items: [] });
    await renderOrderTests();
    await press(/Blood count/, 'checkbox');
    await press(/Chest X-ray/, 'checkbox');
    await press('Continue with 2 tests');
    await press('Urgent', 'switch');
    await fill({ 'Note for lab or imaging staff': 'Fever ' });

    await press('Order 2 tests');

    await screen.findByText('2 tests ordered');
    expect(listRequestBodies('post', '/orders')).toMatchObject([
      { visitId: 'visit-1', testIds: ['blood-count', 'x-ray'], urgent: true, note: 'Fever' },
    ]);
  });

  test.each([
    ['PLATELETS', 'Blood count', 'Chest X-ray'],
    ['xray chest', 'Chest X-ray', 'Blood count'],
  ])('finds "%s"', async (searchText, expectedName, otherName) => {
    await renderOrderTests();

    fireEvent.changeText(await screen.findByPlaceholderText('Search tests'), searchText);

    await waitFor(() => expect(screen.queryByText(otherName)).toBeNull());
    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  test('marks a test that is already open in the visit', async () => {
    await renderOrderTests({ orders: [buildOrder()] });

    expect(await screen.findByRole('checkbox', { name: /Already ordered/ })).toHaveTextContent(/^Blood count/);
  });

  test('points to the administrator if the catalogue is empty', async () => {
    await renderOrderTests({ items: [] });

    expect(await screen.findByText(/Ask your administrator to add tests/)).toBeOnTheScreen();
  });

  test('is not available without the laboratory and radiology modules', async () => {
    await renderOrderTests({ modules: ['inpatient'] });

    expect(await screen.findByText('Not available at this facility')).toBeOnTheScreen();
  });
});

test('Finish visit names the tests that are open or not reviewed', async () => {
  const orders = [
    buildOrder({ id: 'order-2', test: 'Blood culture' }),
    buildResultedOrder([buildValue()]),
    buildOrder({ id: 'order-3', test: 'Urinalysis', status: 'cancelled' }),
  ];
  mockServer.onGet('/patients/patient-1/history').reply(200, buildChartWithOrders(orders));

  await renderApp({ path: 'patients/patient-1/visits/visit-1/finish', roles: ['doctor'] });

  expect(await screen.findByText(/: Blood culture, Blood count\./)).toBeOnTheScreen();
});

describe('Order queue', () => {
  test('opens the unreviewed results from a doctor’s Home tile', async () => {
    const item = { order: buildResultedOrder([buildLowValue()]), patient: buildPatient(), unitName: 'Melati' };
    mockServer
      .onGet('/orders')
      .reply(({ params }) => [
        200,
        { items: params.status === 'unreviewed' ? [item] : [], nextCursor: null, kinds: ['lab'] },
      ]);
    await renderApp({ roles: ['doctor'], home: { counts: { unreviewedResults: 1 } } });

    await press(/1 to review/);

    expect(await screen.findByText('Blood count · 1 out of range')).toBeOnTheScreen();
  });

  test('explains an empty queue to lab staff without a laboratory unit', async () => {
    mockServer.onGet('/orders').reply(200, { items: [], nextCursor: null, kinds: [] });

    await renderApp({ path: 'orders', roles: ['labStaff'] });

    expect(await screen.findByText(/not assigned to a laboratory or radiology unit/)).toBeOnTheScreen();
  });
});

describe('Order', () => {
  function renderOrder(record, role) {
    mockServer.onGet('/orders/order-1').reply(200, record);
    return renderApp({ path: 'orders/order-1', roles: [role] });
  }

  test.each([
    ['labStaff', 'reject', 'Reject', 'Sample clotted', 'Reject and tell the doctor'],
    ['doctor', 'cancel', 'Cancel order', 'Ordered twice', 'Cancel the order'],
  ])('lets %s %s it with a reason', async (role, action, buttonName, reason, confirmName) => {
    const path = `/orders/order-1/${action}`;
    mockServer.onPost(path).reply(200, buildOrder());
    await renderOrder(buildOrderRecord(), role);

    await press(buttonName);
    await press(reason);
    await press(confirmName);

    await waitFor(() => expect(listRequestBodies('post', path)).toEqual([{ reason }]));
  });

  test('shows the corrected version under the current one', async () => {
    const result = buildResult({ version: 2, values: [buildValue()], correctionReason: 'Typing error' });
    await renderOrder(
      buildOrderRecord({
        order: buildResultedOrder([], { result }),
        earlierResults: [buildResult({ values: [buildLowValue()] })],
      }),
      'nurse',
    );

    expect(await screen.findByText('Corrected: Typing error')).toBeOnTheScreen();
    expect(screen.getByText('Version 1, no longer valid')).toBeOnTheScreen();
    expect(screen.getByText('11,9')).toBeOnTheScreen();
  });

  test('says so if the result changed before the review', async () => {
    mockServer.onPost('/result-reviews').reply(409, { code: 'resultChanged', message: 'changed' });
    await renderOrder(buildOrderRecord({ order: buildResultedOrder([buildValue()]) }), 'doctor');

    await press('Mark reviewed');

    expect(await screen.findByText(/This result changed since you opened it/)).toBeOnTheScreen();
  });

  test('pages through its images in the viewer', async () => {
    await renderOrder(
      buildOrderRecord({ order: buildResultedOrder([], { result: buildResult({ imageIds: ['front', 'side'] }) }) }),
      'doctor',
    );

    await press('Open image 2');
    await screen.findByText('Image 2 of 2');
    await press('Next image');

    expect(await screen.findByText('Image 1 of 2')).toBeOnTheScreen();
  });
});
