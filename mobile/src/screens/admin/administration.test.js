import { screen, waitFor } from '@testing-library/react-native';

import { ALL_MODULES, buildSession, getMinutesAgo, units } from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const { facility } = buildSession().memberships[0];
const nurse = {
  id: 'user-2',
  email: 'sari@uji.example',
  displayName: 'Sari',
  roles: ['nurse'],
  unitIds: [],
  active: true,
  hasSignedIn: true,
};

function openAsAdmin(path, { modules, setup, unitList = units, members = [nurse] } = {}) {
  mockServer.onGet('/facility').reply(200, {
    facility,
    subscribedModules: ALL_MODULES,
    unitCount: 4,
    bedCount: 0,
    memberCount: 2,
    checklist: [],
    ...setup,
  });
  mockServer.onGet('/units').reply(200, { items: unitList });
  mockServer.onGet('/members').reply(200, { items: members });
  return renderApp({ path, roles: ['admin'], modules });
}

async function waitForBodies(method, url, count = 1) {
  await waitFor(() => expect(listRequestBodies(method, url)).toHaveLength(count));
  return listRequestBodies(method, url);
}

test('Home shows the progress of an unfinished set-up', async () => {
  const checklist = [
    { step: 'units', done: true },
    { step: 'members', done: false },
  ];
  await openAsAdmin('', { setup: { checklist } });
  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('the set-up screen hides the settings of disabled modules', async () => {
  await openAsAdmin('setup', { modules: ['outpatient', 'billing'] });
  expect(await screen.findByText('Price list')).toBeOnTheScreen();
  expect(screen.queryByText('SATUSEHAT')).toBeNull();
});

test('a link to set-up is closed to other roles', async () => {
  await renderApp({ path: 'users', roles: ['clerk'] });
  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('one tap adds the usual units of the enabled modules', async () => {
  mockServer.onPost('/units').reply(201, {});
  await openAsAdmin('setup/units', { modules: ['outpatient', 'pharmacy'], unitList: [] });
  await press('Add these 2 units');
  expect(await waitForBodies('post', '/units', 2)).toMatchObject([
    { name: 'Poli Umum', kind: 'outpatient' },
    { name: 'Farmasi', kind: 'pharmacy' },
  ]);
});

test('a unit that was used says why it cannot be deleted', async () => {
  mockServer.onDelete('/units/lab').reply(409, { code: 'unitUsed', message: '' });
  await openAsAdmin('setup/units');
  await press(/Laboratorium/);
  await press('Delete');
  await press('Delete');
  expect(await screen.findByText(/so it cannot be deleted/)).toBeOnTheScreen();
});

describe('adding beds', () => {
  async function submitBeds(text) {
    mockServer
      .onGet('/beds')
      .reply(200, { items: [{ id: 'bed-1', unitId: 'ward', name: '1A', active: true, occupied: false }] });
    mockServer.onPost('/beds').reply(201, { items: [] });
    await openAsAdmin('setup/units/ward/beds');
    await press('Add beds');
    await fill({ 'Bed names': text });
    await press('Save beds');
  }

  test('expands a range', async () => {
    await submitBeds('2A-2C');
    expect(await waitForBodies('post', '/beds')).toMatchObject([{ unitId: 'ward', names: ['2A', '2B', '2C'] }]);
  });

  test('names a bed that already exists', async () => {
    await submitBeds('1A-1C');
    expect(await screen.findByText('Already in this unit: 1A')).toBeOnTheScreen();
  });
});

test('a module outside the subscription cannot be switched on', async () => {
  await openAsAdmin('setup/modules', { modules: [], setup: { subscribedModules: ['outpatient'] } });
  expect(await screen.findByRole('switch', { name: 'Pharmacy' })).toBeDisabled();
});

test('switching a module off waits for confirmation', async () => {
  mockServer.onPut('/facility/modules/pharmacy').reply(200, facility);
  await openAsAdmin('setup/modules');
  await press('Pharmacy', 'switch');
  expect(listRequestBodies('put', '/facility/modules/pharmacy')).toEqual([]);
  await press('Switch off');
  expect(await waitForBodies('put', '/facility/modules/pharmacy')).toEqual([{ enabled: false }]);
});

describe('an invitation', () => {
  async function submitInvitation(...choices) {
    await openAsAdmin('users/invite');
    await fill({ Email: ' Bayu@Uji.example ', 'Display name': 'Bayu' });
    for (const choice of choices) await press(choice, 'checkbox');
    await press('Send invitation');
  }

  test('carries several roles, the units and the language', async () => {
    mockServer.onPost('/members').reply(201, nurse);
    await submitInvitation('Nurse', 'Registration clerk', 'Melati');
    expect(await waitForBodies('post', '/members')).toMatchObject([
      { email: 'bayu@uji.example', roles: ['nurse', 'clerk'], unitIds: ['ward'], language: 'en' },
    ]);
  });

  test('refuses admin with doctor', async () => {
    await submitInvitation('Administrator', 'Doctor');
    expect(await screen.findByText(/cannot also be a doctor or nurse/)).toBeOnTheScreen();
  });

  test('keeps its input when the email cannot be sent', async () => {
    mockServer.onPost('/members').reply(503, { code: 'mailUnavailable', message: '' });
    await submitInvitation('Nurse');
    expect(await screen.findByText(/The email could not be sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Bayu');
  });
});

test('the last admin is told why they cannot be deactivated', async () => {
  mockServer.onPut('/members/user-1').reply(409, { code: 'lastAdmin', message: '' });
  await openAsAdmin('users/user-1', { members: [{ ...nurse, id: 'user-1', roles: ['admin'] }] });
  await press('Has access', 'switch');
  await press('Save');
  await press('Give it up');
  expect(await screen.findByText(/needs at least one active administrator/)).toBeOnTheScreen();
});

test("deactivating a doctor first warns about the doctor's open work", async () => {
  await openAsAdmin('users/user-2', { members: [{ ...nurse, roles: ['doctor'] }] });
  await press('Has access', 'switch');
  await press('Save');
  expect(await screen.findByText(/patients given to another doctor/)).toBeOnTheScreen();
});

test("an audit entry filters the log by the entry's patient", async () => {
  const entry = {
    id: 1,
    userId: 'user-2',
    userName: 'Sari',
    action: 'chart.open',
    patientName: 'Kartini',
    patientMrn: '000012',
    at: getMinutesAgo(5),
  };
  mockServer.onGet('/audit-entries').reply(200, { items: [entry], nextCursor: null });
  await openAsAdmin('audit-log');
  await press(/Opened a chart/);
  await press('Show only this patient');
  await waitFor(() =>
    expect(mockServer.history.get.findLast(({ url }) => url === '/audit-entries').params).toMatchObject({
      mrn: '000012',
    }),
  );
});

test('the audit log omits automatic refreshes until they are selected', async () => {
  mockServer.onGet('/audit-entries').reply(200, { items: [], nextCursor: null });
  await openAsAdmin('audit-log');
  await press('Automatic refreshes', 'checkbox');
  await waitFor(() => {
    const requests = mockServer.history.get.filter(({ url }) => url === '/audit-entries');
    expect(requests.map(({ params }) => params.excludePrefetches)).toEqual([true, false]);
  });
});
