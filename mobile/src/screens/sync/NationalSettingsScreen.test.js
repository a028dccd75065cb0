import { screen, waitFor } from '@testing-library/react-native';

import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const CREDENTIALS = { 'Organization ID': ' 100099001', 'Client ID': 'client ', 'Client secret': 'secret' };

function openScreen(settings) {
  const clinicians = [{ userId: 'doctor-1', displayName: 'dr. Lina Marpaung', roles: ['doctor'], active: true }];
  mockServer
    .onGet('/national/settings')
    .reply(200, { serverConfigured: true, hasCredentials: false, clinicians, ...settings });
  return renderApp({ path: 'setup/national', roles: ['admin'] });
}

test('saves trimmed credentials and tests them', async () => {
  mockServer.onPut('/national/credentials').reply(204);
  mockServer.onPost('/national/connection-test').reply(200, { connected: true });
  await openScreen({ hasCredentials: true });
  await press('Replace credentials');
  await fill(CREDENTIALS);
  await press('Save and test');
  expect(await screen.findByText(/SATUSEHAT accepted the credentials/)).toBeOnTheScreen();
  expect(listRequestBodies('put', '/national/credentials')).toEqual([
    { organizationId: '100099001', clientId: 'client', clientSecret: 'secret' },
  ]);
});

test('keeps typed credentials after a failed save', async () => {
  mockServer.onPut('/national/credentials').networkError();
  await openScreen();
  await press('Enter credentials');
  await fill(CREDENTIALS);
  await press('Save and test');
  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Client secret')).toHaveDisplayValue('secret');
});

test('says why a connection test failed', async () => {
  mockServer.onPost('/national/connection-test').reply(200, { connected: false, reason: 'credentialsRejected' });
  await openScreen({ hasCredentials: true, organizationId: '100099001' });
  await press('Test connection');
  expect(await screen.findByText(/SATUSEHAT refused the credentials/)).toBeOnTheScreen();
});

test('reads "Not connected" while the server has no address, even with credentials', async () => {
  await openScreen({ serverConfigured: false, hasCredentials: true, organizationId: '100099001' });
  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
});

test('refuses a national ID of 15 digits', async () => {
  await openScreen();
  await press(/dr. Lina Marpaung/);
  await fill({ 'National ID': '990102150380001' });
  await press('Save');
  expect(await screen.findByText(/must be 16 digits/)).toBeOnTheScreen();
});

test('saves a national ID typed in groups', async () => {
  mockServer.onPut('/national/clinicians/doctor-1').reply(204);
  await openScreen();
  await press(/dr. Lina Marpaung/);
  await fill({ 'National ID': '9901 0215 0380 0001' });
  await press('Save');
  await waitFor(() =>
    expect(listRequestBodies('put', '/national/clinicians/doctor-1')).toEqual([{ nationalId: '9901021503800001' }]),
  );
});
