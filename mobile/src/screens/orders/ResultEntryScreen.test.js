import { screen, waitFor } from '@testing-library/react-native';

import { createTestAdapters } from '../../../test/adapters';
import { buildPatient } from '../../../test/fixtures';
import { buildLowValue, buildOrderRecord, buildResultedOrder, buildValue } from '../../../test/orderFixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const RESULTS_PATH = '/orders/order-1/results';

function renderEntry({ record = buildOrderRecord(), adapters } = {}) {
  mockServer.onGet('/orders/order-1').reply(200, record);
  return renderApp({ path: 'orders/order-1/result', roles: ['labStaff'], adapters });
}

function acceptResult(values = [buildValue()]) {
  mockServer.onPost(RESULTS_PATH).reply(201, buildResultedOrder(values));
}

async function releaseResult(buttonName = 'Release result') {
  await press(buttonName);
  await press('Release');
}

test('flags 11,9 but not 12,0 in the range 12,0-16,0 while typing', async () => {
  await renderEntry();

  await fill({ Haemoglobin: '11,9' });
  expect(await screen.findByText('↓ Low')).toBeOnTheScreen();

  await fill({ Haemoglobin: '12,0' });
  await waitFor(() => expect(screen.queryByText('↓ Low')).toBeNull());
});

test('sends values as typed with the catalogue’s unit and range, and names the blank rows first', async () => {
  acceptResult();
  await renderEntry();
  await fill({ Haemoglobin: ' <10 ' });

  await press('Release result');
  expect(await screen.findByText(/Left blank: Platelets/)).toBeOnTheScreen();
  await press('Release');

  await screen.findByText('Result released');
  expect(listRequestBodies('post', RESULTS_PATH)[0].values).toEqual([
    { name: 'Haemoglobin', value: '<10', unit: 'g/dL', range: '12,0-16,0', critical: false },
  ]);
});

test('refuses platelets typed per µL in a row of thousands, and does not flag them high', async () => {
  await renderEntry();
  await fill({ Platelets: '45000' });

  await press('Release result');

  expect(
    await screen.findByText(
      'The unit is ×10³/µL. For 45000 per µL, enter 45. Only if it is 45000 ×10³/µL, enter 45000.0',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByText('↑ High')).toBeNull();
  expect(screen.queryByText('Release')).toBeNull();
});

test('the confirmation repeats a critical value', async () => {
  await renderEntry();
  await fill({ Haemoglobin: '5,2' });
  await press('Mark critical: Haemoglobin', 'checkbox');

  await press('Release result');

  expect(await screen.findByText(/Haemoglobin: 5,2 g\/dL.*Critical/i)).toBeOnTheScreen();
});

test.each([
  [{}, 'Enter a value, write a report or attach an image'],
  [{ Platelets: '1.250' }, /enter 1.25. Only if it is 1250 ×10³\/µL, enter 1250.0/],
  [{ Platelets: '>1.250' }, 'Thousands or decimals? Write it like 1250 or 1,25'],
  [{ Haemoglobin: '12 g/dL' }, 'Enter only the value, like 12,5 or <10, without its unit'],
])('refuses %j', async (values, expectedMessage) => {
  await renderEntry();
  await fill(values);

  await press('Release result');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(mockServer.history.post).toEqual([]);
});

test('tells lab staff whom to call after a critical value', async () => {
  acceptResult([buildLowValue({ critical: true })]);
  await renderEntry();
  await fill({ Haemoglobin: '5,1' });
  await press('Mark critical: Haemoglobin', 'checkbox');

  await releaseResult();

  expect(await screen.findByText('Call dr. Arif Hidayat now')).toBeOnTheScreen();
  expect(listRequestBodies('post', RESULTS_PATH)[0].values[0].critical).toBe(true);
});

test('sends a correction with its reason and the version that it replaces', async () => {
  acceptResult();
  await renderEntry({ record: buildOrderRecord({ order: buildResultedOrder([buildLowValue()]) }) });
  await fill({ Haemoglobin: '12,9', 'Reason for the correction': 'Typing error' });

  await releaseResult('Release correction');

  await screen.findByText('Result released');
  expect(listRequestBodies('post', RESULTS_PATH)).toMatchObject([{ baseVersion: 1, correctionReason: 'Typing error' }]);
});

test('repeats the same result and image IDs after a lost response', async () => {
  mockServer.onPost('/orders/order-1/images').reply(201, {});
  mockServer.onPost(RESULTS_PATH).networkErrorOnce();
  acceptResult();
  await renderEntry();
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Open image 1' });
  await releaseResult();
  await screen.findByText("Can't reach the server");

  await releaseResult();

  await screen.findByText('Result released');
  const [firstBody, secondBody] = listRequestBodies('post', RESULTS_PATH);
  expect(firstBody.imageIds).toHaveLength(1);
  expect(secondBody).toEqual(firstBody);
});

test('asks for the camera only on "Take photo"', async () => {
  const adapters = await renderEntry();
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Open image 1' });
  expect(adapters.requestCameraPermission).not.toHaveBeenCalled();

  await press('Take photo');

  await screen.findByRole('button', { name: 'Open image 2' });
  expect(adapters.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test('explains a refused camera, and still releases the result', async () => {
  acceptResult();
  await renderEntry({ adapters: createTestAdapters({ requestCameraPermission: async () => false }) });

  await press('Take photo');
  expect(await screen.findByText(/may not use the camera/)).toBeOnTheScreen();
  await fill({ Haemoglobin: '13' });
  await releaseResult();

  expect(await screen.findByText('Result released')).toBeOnTheScreen();
});

test('deletes the original and the converted photo on leaving', async () => {
  const adapters = await renderEntry();
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Open image 1' });

  await press('Close');
  await press('Discard');

  await waitFor(() =>
    expect(adapters.deleteLocalFile.mock.calls).toEqual([
      ['file:///cache/original.heic'],
      ['file:///cache/converted.jpg'],
    ]),
  );
});

test('warns that the ranges may not suit a child', async () => {
  await renderEntry({
    record: buildOrderRecord({ patient: buildPatient({ birthDate: `${new Date().getFullYear() - 7}-01-01` }) }),
  });

  expect(await screen.findByText(/This patient is a child/)).toBeOnTheScreen();
});
