import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestAdapters } from '../../../test/adapters';
import { buildChart, buildNote, buildRecord, buildSession, buildVisit, getMinutesAgo } from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const EDITOR_PATH = 'patients/patient-1/visits/visit-1/editor';
const DRAFT_URL = /^\/encounters\/[^/]+$/;
const SIGN_URL = /\/sign$/;

const draftNote = buildNote({ status: 'draft', signedAt: undefined, version: 3 });

function openEditor({ chart = buildChart(), query = '', roles = ['doctor'], adapters } = {}) {
  mockServer.onGet('/patients/patient-1/history').reply(200, chart);
  mockServer
    .onPut(DRAFT_URL)
    .reply(({ url, data }) => [200, { ...draftNote, ...JSON.parse(data), id: url.split('/').at(-1) }]);
  return renderApp({ path: EDITOR_PATH + query, roles, adapters });
}

function openDraft(options) {
  return openEditor({
    chart: buildChart({ items: [buildRecord({ encounters: [draftNote] })] }),
    query: '?encounterId=note-1',
    ...options,
  });
}

/** Types a complaint while offline, changes the tab and terminates the app. */
async function leaveDraftOnPhone() {
  const otherRecord = buildRecord({ visit: buildVisit({ id: 'visit-2' }) });
  const adapters = await openEditor({ chart: buildChart({ items: [buildRecord(), otherRecord] }) });
  await screen.findByText('Main complaint');
  act(() => adapters.setConnected(false));
  await fill({ 'Main complaint': 'Demam 3 hari' });
  await press('Diagnosis', 'tab');
  await screen.findByText('On this phone, not sent yet');
  screen.unmount();
  return adapters;
}

test('saves typed text by itself', async () => {
  await openEditor();
  await fill({ 'Main complaint': 'Demam 3 hari' });
  await screen.findByText(/^Draft saved/);
  expect(listRequestBodies('put', DRAFT_URL)).toMatchObject([
    { complaint: 'Demam 3 hari', baseVersion: 0, version: 1 },
  ]);
});

test('restores a draft after the app is terminated', async () => {
  await renderApp({ adapters: await leaveDraftOnPhone(), session: null, path: 'patients/patient-1?visitId=visit-1' });
  await press('Your draft');
  expect(await screen.findByDisplayValue('Demam 3 hari')).toBeOnTheScreen();
});

test('does not offer the draft in another visit', async () => {
  await renderApp({ adapters: await leaveDraftOnPhone(), session: null, path: 'patients/patient-1?visitId=visit-2' });
  expect(await screen.findByRole('button', { name: 'Write note' })).toBeOnTheScreen();
});

test('does not offer the draft to another author', async () => {
  const adapters = await leaveDraftOnPhone();
  adapters.setConnected(true);
  await renderApp({
    adapters,
    session: buildSession({ roles: ['doctor'], userId: 'user-2' }),
    path: 'patients/patient-1?visitId=visit-1',
  });
  expect(await screen.findByRole('button', { name: 'Write note' })).toBeOnTheScreen();
});

test('gives a nurse the progress note only', async () => {
  await openEditor({ roles: ['nurse'] });
  await screen.findByText('Subjective');
  expect(screen.queryByRole('tab', { name: 'Diagnosis' })).toBeNull();
});

test('carries an earlier diagnosis forward as the primary one', async () => {
  await openEditor({
    chart: buildChart({
      pastDiagnoses: [
        { icd10: 'E11.9', text: 'Type 2 diabetes', lastRecordedAt: getMinutesAgo(9000), visitId: 'earlier' },
      ],
    }),
  });
  await press('Diagnosis', 'tab');
  await press(/Type 2 diabetes/);
  await waitFor(() =>
    expect(listRequestBodies('put', DRAFT_URL)).toMatchObject([{ diagnoses: [{ icd10: 'E11.9', primary: true }] }]),
  );
});

test('uploads the latest text before signing its version', async () => {
  mockServer.onPost(SIGN_URL).reply(200, buildNote());
  await openDraft();
  await press('Plan', 'tab');
  await fill({ 'Care plan': 'Review in a week' });
  await press('Review and sign');
  await press('Sign note');
  await waitFor(() => expect(listRequestBodies('post', SIGN_URL)).toEqual([{ version: 4 }]));
  expect(listRequestBodies('put', DRAFT_URL)).toMatchObject([
    { carePlan: 'Review in a week', baseVersion: 3, version: 4 },
  ]);
});

test('does not sign offline, or later by itself', async () => {
  const adapters = await openDraft();
  await press('Review and sign');
  act(() => adapters.setConnected(false));
  await press('Sign note');
  await screen.findByText(/You are offline/);

  const requestCount = mockServer.history.get.length;
  act(() => adapters.setConnected(true));
  await waitFor(() => expect(mockServer.history.get.length).toBeGreaterThan(requestCount));
  expect(listRequestBodies('post', SIGN_URL)).toEqual([]);
});

test("does not sign unless the phone's owner confirms", async () => {
  const adapters = await openDraft({ adapters: createTestAdapters({ hasScreenLock: async () => true }) });
  await press('Review and sign');
  adapters.authenticateOwner.mockResolvedValue(false);
  await press('Sign note');
  await screen.findByText(/nothing was signed/);
  expect(listRequestBodies('post', SIGN_URL)).toEqual([]);
});

test('does not sign an empty note', async () => {
  await openEditor();
  await press('Review and sign');
  expect(await screen.findByRole('button', { name: 'Sign note' })).toBeDisabled();
});

test('keeps text as an addendum when the note was signed elsewhere', async () => {
  await openDraft();
  mockServer.resetHandlers();
  mockServer.onPut('/encounters/note-1').reply(409, { code: 'encounterSigned' });
  mockServer.onPut(DRAFT_URL).networkError();
  mockServer
    .onGet('/patients/patient-1/history')
    .reply(200, buildChart({ items: [buildRecord({ encounters: [draftNote] })] }));
  await fill({ 'Main complaint': 'Late text' });
  await press(/Keep as addendum/);
  await waitFor(() =>
    expect(listRequestBodies('put', DRAFT_URL).at(-1)).toMatchObject({
      complaint: 'Late text',
      addendumToId: 'note-1',
    }),
  );
});

describe('a signed diagnosis', () => {
  async function withdrawDiagnosis() {
    const signedNote = buildNote({ diagnoses: [{ icd10: 'J18.9', text: 'Pneumonia', primary: true }] });
    await openEditor({ chart: buildChart({ items: [buildRecord({ encounters: [signedNote] })] }) });
    await press('Diagnosis', 'tab');
    await press('Withdraw');
    await waitFor(() => expect(listRequestBodies('put', DRAFT_URL)).toHaveLength(1));
  }

  test('is withdrawn by the draft', async () => {
    await withdrawDiagnosis();
    expect(listRequestBodies('put', DRAFT_URL)).toMatchObject([{ withdrawnIcd10Codes: ['J18.9'], diagnoses: [] }]);
  });

  test('stands again after Keep', async () => {
    await withdrawDiagnosis();
    await press('Keep');
    await waitFor(() => expect(listRequestBodies('put', DRAFT_URL).at(-1).withdrawnIcd10Codes).toEqual([]));
  });
});
