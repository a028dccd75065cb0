import { screen, waitFor } from '@testing-library/react-native';

import { buildTest } from '../../../test/orderFixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const ENTRY_PATTERN = /^\/price-list\/.+/;

function renderPriceList({ items = [], path = 'price-list', modules } = {}) {
  mockServer.onGet('/price-list').reply(200, { items });
  return renderApp({ path, roles: ['admin'], modules });
}

async function saveAndGetBody() {
  mockServer.onPut(ENTRY_PATTERN).reply(200, {});
  await press('Save');
  await screen.findByText('Saved');
  return listRequestBodies('put', ENTRY_PATTERN)[0];
}

test('offers the starter tests while the catalogue is empty', async () => {
  mockServer.onPost('/starter-tests').reply(200, { items: [] });
  await renderPriceList();

  await press('Load common tests');
  await press('Load');

  await screen.findByText('Common tests loaded');
  expect(listRequestBodies('post', '/starter-tests')).toEqual([{ language: 'en' }]);
});

test('tells a missing price from a price of 0', async () => {
  await renderPriceList({ items: [buildTest(), buildTest({ id: 'free', name: 'HBsAg', price: 0 })] });

  expect(await screen.findByText(/^1 entry has no price/)).toBeOnTheScreen();
  expect(screen.getByText('Rp 0')).toBeOnTheScreen();
});

test('hides the kinds whose module is off', async () => {
  await renderPriceList({ modules: ['outpatient'] });

  await screen.findByText('No consultation fees yet');
  expect(screen.queryByRole('radio', { name: /Tests|Bed days/ })).toBeNull();
});

test('saves a grouped price and keeps the test’s analytes', async () => {
  const { id, ...fields } = buildTest();
  await renderPriceList({ items: [buildTest()], path: `price-list/test/${id}` });

  await fill({ Price: '85.000' });

  expect(await saveAndGetBody()).toEqual({ ...fields, price: 85000 });
});

test.each([
  ['', 'Consultation, Poli Umum'],
  ['Periksa dokter', 'Periksa dokter'],
])('names a fee with the typed name "%s" as "%s" once its unit is chosen', async (typedName, expected) => {
  await renderPriceList({ path: 'price-list/consultation' });
  await fill({ 'Name on the bill': typedName });

  await press('Unit');
  await press('Poli Umum', 'radio');

  expect(screen.getByLabelText('Name on the bill')).toHaveDisplayValue(expected);
});

test('saves a consultation fee with only the fields of its kind', async () => {
  await renderPriceList({ path: 'price-list/consultation' });

  await press('Unit');
  await press('Poli Umum', 'radio');
  await fill({ 'Name on the bill': 'Konsultasi', Price: '50000' });

  expect(await saveAndGetBody()).toEqual({ kind: 'consultation', unitId: 'clinic', name: 'Konsultasi', price: 50000 });
});

test.each([
  [{ Price: '85,5' }, /^Enter whole rupiah/],
  [{ 'Reference range': '400-150' }, /^Write it like 12,0-16,0/],
  [{ Analyte: 'haemoglobin' }, /^Another row has this name/],
])('refuses %j', async (values, expectedMessage) => {
  await renderPriceList({ items: [buildTest()], path: 'price-list/test/blood-count' });
  await fill(values);

  await press('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(mockServer.history.put).toEqual([]);
});

test('removes an entry after a confirmation', async () => {
  mockServer.onDelete('/price-list/blood-count').reply(204);
  await renderPriceList({ items: [buildTest()], path: 'price-list/test/blood-count' });

  await press('Remove');
  await screen.findByText('Remove Blood count?');
  expect(mockServer.history.delete).toEqual([]);
  await press('Remove');

  await waitFor(() => expect(mockServer.history.delete).toHaveLength(1));
});
