import { screen } from '@testing-library/react-native';

import { buildPatient } from '../../../test/fixtures';
import { buildPage, paracetamol } from '../../../test/pharmacyFixtures';
import { fill, mockServer, press, renderApp } from '../../../test/renderApp';

test('states the price before the prescription is saved', async () => {
  mockServer.onGet('/pharmacy-patients').reply(200, { items: [buildPatient()] });
  mockServer.onGet('/items').reply(200, buildPage([{ ...paracetamol, price: 400 }]));
  await renderApp({ path: 'outside-prescription', roles: ['pharmacist'] });
  await fill({ 'Name, record no. or ID': 'siti' });
  await press(/Siti Rahmawati/);
  await press('Add item');
  await press(/^Paracetamol/);
  await fill({ Dose: '1 tablet', Frequency: '3x1', Days: '5' });
  await press('Add to prescription');
  expect(await screen.findByText('Total Rp 6.000')).toBeOnTheScreen();
});
