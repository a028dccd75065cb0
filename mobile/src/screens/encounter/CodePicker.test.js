import { act, screen } from '@testing-library/react-native';

import { buildChart, buildNote, buildRecord } from '../../../test/fixtures';
import { fill, mockServer, press, renderApp } from '../../../test/renderApp';

const SEARCH_LABEL = 'Code, name or abbreviation';

const matchesBySearch = {
  '': [{ code: 'I10', text: 'Hypertension', recent: true }],
  DBD: [{ code: 'A91', text: 'Dengue with bleeding', recent: false }],
};

async function openDiagnosisTab({ listImported = true, diagnoses = [] } = {}) {
  const note = buildNote({ status: 'draft', signedAt: undefined, diagnoses });
  mockServer
    .onGet('/patients/patient-1/history')
    .reply(200, buildChart({ items: [buildRecord({ encounters: [note] })] }));
  mockServer.onPut('/encounters/note-1').reply(({ data }) => [200, { ...note, ...JSON.parse(data) }]);
  mockServer
    .onGet('/codes')
    .reply(({ params }) => [200, { items: matchesBySearch[params.search ?? ''] ?? [], listImported }]);
  const adapters = await renderApp({
    path: 'patients/patient-1/visits/visit-1/editor?encounterId=note-1',
    roles: ['doctor'],
  });
  await press('Diagnosis', 'tab');
  return adapters;
}

async function openPicker(options) {
  await openDiagnosisTab(options);
  await press('Add diagnosis');
  await screen.findByText('Your recent codes');
}

async function typeCode(code) {
  await press('Type a code');
  await fill({ 'ICD-10 code': code, Description: 'Gout' });
  await press('Add code');
}

test('adds a searched code to the note', async () => {
  await openPicker();
  await fill({ [SEARCH_LABEL]: 'DBD' });
  await press(/Dengue with bleeding/);
  expect(await screen.findByRole('button', { name: 'Remove A91' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
});

test('marks a code that the note already has', async () => {
  await openPicker({ diagnoses: [{ icd10: 'I10', text: 'High blood pressure', primary: true }] });
  expect(await screen.findByRole('button', { name: /Added/ })).toBeDisabled();
});

test('says when no list is imported', async () => {
  await openPicker({ listImported: false });
  expect(screen.getByText(/The full ICD-10 list is not on this server yet/)).toBeOnTheScreen();
});

test('offers a searched code without a match for typing', async () => {
  await openPicker();
  await fill({ [SEARCH_LABEL]: 'q999' });
  await screen.findByText('No code matches');
  await press('Type a code');
  expect(screen.getByLabelText('ICD-10 code')).toHaveDisplayValue('Q99.9');
});

test('takes a typed code while offline', async () => {
  const adapters = await openDiagnosisTab();
  act(() => adapters.setConnected(false));
  await press('Add diagnosis');
  await screen.findByText('Search needs a connection');
  await typeCode('m10,9');
  expect(await screen.findByRole('button', { name: 'Remove M10.9' })).toBeOnTheScreen();
});

test.each([
  ['M1', /^A letter and two digits/],
  ['i10', 'Already in the list'],
])('refuses the typed code %s at its field', async (code, expectedMessage) => {
  await openPicker({ diagnoses: [{ icd10: 'I10', text: 'Hypertension', primary: true }] });
  await typeCode(code);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
