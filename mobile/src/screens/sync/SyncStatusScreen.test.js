import { screen, waitFor } from '@testing-library/react-native';

import { buildPatient } from '../../../test/fixtures';
import { listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

function buildJob(fields) {
  return {
    id: 'job-1',
    visitId: 'visit-1',
    target: 'national',
    resourceType: 'encounter',
    resourceId: 'visit-1',
    status: 'failed',
    attempts: 4,
    lastError: 'patientNationalIdMissing',
    lastAttemptAt: '2026-03-02T01:15:00Z',
    ...fields,
  };
}

function openScreen({ roles = ['clerk'], modules, problems = [buildJob()] } = {}) {
  const visit = {
    visitId: 'visit-1',
    patient: buildPatient(),
    unitName: 'Melati',
    openedAt: '2026-03-01T01:00:00Z',
    targets: ['national'],
    failedCount: 1,
    queuedCount: 6,
    sentCount: 0,
    problems,
  };
  mockServer.onGet('/sync-visits').reply(({ params }) => [
    200,
    {
      items: params.status === 'failed' ? [visit] : [],
      nextCursor: null,
      counts: { failed: 1, queued: 6, sentToday: 1250 },
    },
  ]);
  return renderApp({ path: 'sync', roles, modules });
}

test('shows the reason in plain words, with the attempts', async () => {
  await openScreen();
  expect(await screen.findByText('This patient has no national ID')).toBeOnTheScreen();
  expect(screen.getByText('4 attempts · stopped 2 Mar 2026, 08:15')).toBeOnTheScreen();
});

test("shows the next attempt in the facility's time zone", async () => {
  const job = buildJob({
    status: 'queued',
    attempts: 1,
    lastError: 'unreachable',
    nextAttemptAt: '2026-03-02T01:16:00Z',
  });
  await openScreen({ problems: [job] });
  expect(await screen.findByText('1 attempt · next at 2 Mar 2026, 08:16')).toBeOnTheScreen();
});

test("takes an admin to the clinician's national ID", async () => {
  const clinician = { userId: 'doctor-1', displayName: 'dr. Lina Marpaung', roles: ['doctor'], active: true };
  mockServer
    .onGet('/national/settings')
    .reply(200, { serverConfigured: true, hasCredentials: false, clinicians: [clinician] });
  const job = buildJob({
    lastError: 'practitionerNationalIdMissing',
    errorMemberId: 'doctor-1',
    errorMemberName: clinician.displayName,
  });
  await openScreen({ roles: ['admin'], problems: [job] });
  await press(/dr. Lina Marpaung has no national ID/);
  expect(await screen.findByLabelText('National ID')).toBeOnTheScreen();
});

test('names who can fix a reason that the role cannot', async () => {
  await openScreen({ roles: ['admin'] });
  expect(await screen.findByText(/Ask a registration clerk/)).toBeOnTheScreen();
  expect(screen.queryByText('Fix')).toBeNull();
});

test('Retry sends only that visit again', async () => {
  mockServer.onPost('/sync-jobs/retry-all').reply(200, { retriedCount: 1 });
  await openScreen();
  await press('Retry');
  expect(await screen.findByText('Sending 1 submission again')).toBeOnTheScreen();
  expect(listRequestBodies('post', '/sync-jobs/retry-all')).toEqual([{ visitId: 'visit-1' }]);
});

test('Retry all keeps to the chosen destination', async () => {
  mockServer.onPost('/sync-jobs/retry-all').reply(200, { retriedCount: 3 });
  await openScreen();
  await press('Destination: All');
  await press(/BPJS/, 'radio');
  await press('Retry all');
  await waitFor(() => expect(listRequestBodies('post', '/sync-jobs/retry-all')).toEqual([{ target: 'insurance' }]));
});

test('shows the failure of a retry', async () => {
  mockServer.onPost('/sync-jobs/retry-all').networkError();
  await openScreen();
  await press('Retry');
  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});

test("lists a visit's jobs, including those that wait for another", async () => {
  const blockedJob = buildJob({
    id: 'job-2',
    resourceType: 'condition',
    status: 'queued',
    attempts: 0,
    lastError: undefined,
  });
  mockServer.onGet('/sync-jobs').reply(200, { items: [buildJob(), blockedJob], nextCursor: null });
  await openScreen();
  await press(/Siti Rahmawati/);
  expect(await screen.findByText('waits for an earlier step')).toBeOnTheScreen();
});

test('an empty filter says what belongs there and offers no retry', async () => {
  await openScreen();
  await press('Sent', 'radio');
  expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
  expect(screen.queryByText('Retry all')).toBeNull();
});

test('is not available without either module', async () => {
  await openScreen({ modules: ['outpatient'] });
  expect(await screen.findByText('Not available at this facility')).toBeOnTheScreen();
});

test('points to the waiting submissions while none has failed', async () => {
  const counts = { failed: 0, queued: 7, sentToday: 0 };
  mockServer.onGet('/sync-visits').reply(200, { items: [], nextCursor: null, counts });
  await renderApp({ path: 'sync', roles: ['admin'] });
  await press(/have not been sent yet/);
  expect(screen.getByRole('radio', { name: 'Waiting' })).toBeChecked();
});
