import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPatient, buildVisit, getMinutesAgo } from '../../../test/fixtures';
import { fill, mockServer, renderApp } from '../../../test/renderApp';

const items = [
  { patient: buildPatient(), visit: buildVisit(), clinical: {} },
  {
    patient: buildPatient({ id: 'patient-2', mrn: '000052', name: 'Made Wirawan' }),
    visit: buildVisit({ id: 'visit-2', patientId: 'patient-2', bed: '1A' }),
    clinical: {},
  },
];

async function searchOffline(searchText) {
  mockServer.onGet('/patients').reply(200, { items, nextCursor: null, facilityHasPatients: true });
  const adapters = await renderApp({ path: 'patients' });
  await screen.findByText('Siti Rahmawati');
  await act(async () => adapters.setConnected(false));
  await fill({ 'Name, record no. or ID': searchText });
}

test('a finished visit does not show its freed bed', async () => {
  const visit = buildVisit({ status: 'awaitingPayment', finishedAt: getMinutesAgo(5) });
  mockServer
    .onGet('/patients')
    .reply(200, { items: [{ ...items[0], visit }], nextCursor: null, facilityHasPatients: true });
  await renderApp({ path: 'patients' });
  expect(await screen.findByText(/^Melati · F/)).toBeOnTheScreen();
});

test.each(['wira made', '000052', '1a'])('an offline search for "%s" filters the stored list', async (searchText) => {
  await searchOffline(searchText);
  await waitFor(() => expect(screen.queryByText('Siti Rahmawati')).toBeNull());
  expect(screen.getByText('Made Wirawan')).toBeOnTheScreen();
});

test('an offline search without a match says that only the stored list was searched', async () => {
  await searchOffline('Kartini');
  expect(await screen.findByText(/only this list is searched/)).toBeOnTheScreen();
});
