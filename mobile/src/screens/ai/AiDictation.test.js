import { screen, waitFor } from '@testing-library/react-native';

import { buildChart, buildNote, buildRecord } from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const DRAFT_URL = '/ai/soap-draft';
const NOTE_URL = '/encounters/note-1';
const DICTATION = 'breathless, crackles right base';

const aiDraft = {
  subjective: 'Breathless.',
  objective: 'Crackles at the right base.',
  assessment: '',
  plan: 'Paracetamol 650 mg.',
  numbersToCheck: ['650'],
};

/** A nurse's editor has no tabs, so it opens on the progress note. */
function openEditor(fields, options) {
  const note = buildNote({ status: 'draft', signedAt: undefined, subjective: '', assessment: '', ...fields });
  mockServer
    .onGet('/patients/patient-1/history')
    .reply(200, buildChart({ items: [buildRecord({ encounters: [note] })] }));
  mockServer.onPut(NOTE_URL).reply(({ data }) => [200, { ...note, ...JSON.parse(data) }]);
  return renderApp({ path: 'patients/patient-1/visits/visit-1/editor?encounterId=note-1', ...options });
}

async function openDraftSheet(fields) {
  mockServer.onPost(DRAFT_URL).reply(200, aiDraft);
  await openEditor({ dictation: DICTATION, ...fields });
  await press('AI draft');
  await screen.findByText('Not in the note yet');
}

async function acceptDraft() {
  await press('Accept into note');
  await waitFor(() => expect(listRequestBodies('put', NOTE_URL)).not.toHaveLength(0));
  return listRequestBodies('put', NOTE_URL).at(-1);
}

test('sends the dictation and the structured fields', async () => {
  const diagnoses = [{ icd10: 'J18.9', text: 'Pneumonia', primary: true }];
  await openDraftSheet({ complaint: 'Cough', diagnoses });
  expect(listRequestBodies('post', DRAFT_URL)).toEqual([
    expect.objectContaining({ visitId: 'visit-1', dictation: DICTATION, complaint: 'Cough', diagnoses }),
  ]);
});

test('a discarded draft changes nothing', async () => {
  await openDraftSheet();
  await press('Discard');
  expect(screen.getByLabelText('Subjective')).toHaveDisplayValue('');
  expect(listRequestBodies('put', NOTE_URL)).toEqual([]);
});

test('accepting saves the edited draft as AI-assisted', async () => {
  await openDraftSheet();
  await fill({ 'Objective, AI draft': 'Crackles at the left base.' });
  expect(await acceptDraft()).toMatchObject({
    subjective: 'Breathless.',
    objective: 'Crackles at the left base.',
    aiAssisted: true,
  });
});

test('accepting keeps typed text by default', async () => {
  await openDraftSheet({ subjective: 'No chest pain', assessment: 'Stable' });
  expect(await acceptDraft()).toMatchObject({ subjective: 'No chest pain\nBreathless.', assessment: 'Stable' });
});

test.each([
  ['Replace', 'Breathless.'],
  ['Keep mine', 'No chest pain'],
])('"%s" decides about typed text', async (choice, expected) => {
  await openDraftSheet({ subjective: 'No chest pain' });
  await press(choice, 'radio');
  expect(await acceptDraft()).toMatchObject({ subjective: expected });
});

test('marks an invented number until it is corrected', async () => {
  await openDraftSheet();
  expect(screen.getByText('Check 650: the AI was not given this number.')).toBeOnTheScreen();
  await fill({ 'Plan, AI draft': 'Paracetamol 500 mg.' });
  expect(screen.queryByText(/^Check /)).toBeNull();
});

test('asks before an edited draft is discarded', async () => {
  await openDraftSheet();
  await fill({ 'Plan, AI draft': 'Fluids.' });
  await press('Discard');
  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('refuses a draft that would make a field too long', async () => {
  await openDraftSheet({ subjective: 'x'.repeat(9995) });
  expect(screen.getByText('At most 10000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept into note' })).toBeDisabled();
});

test.each([
  ['a refusal', (handler) => handler.reply(503, { code: 'aiUnavailable', details: { reason: 'failed' } })],
  ['a timeout', (handler) => handler.timeout()],
])('%s keeps the dictation', async (_name, declareFailure) => {
  declareFailure(mockServer.onPost(DRAFT_URL));
  await openEditor({ dictation: DICTATION });
  await press('AI draft');
  expect(await screen.findByText('AI unavailable, write manually')).toBeOnTheScreen();

  await press('Write manually');

  expect(screen.getByLabelText('Dictation')).toHaveDisplayValue(DICTATION);
  expect(listRequestBodies('post', DRAFT_URL)).toHaveLength(1);
});

test('cancelling aborts the request', async () => {
  mockServer.onPost(DRAFT_URL).reply(() => new Promise(() => {}));
  await openEditor({ dictation: DICTATION });
  await press('AI draft');
  await press('Cancel');
  expect(mockServer.history.post.find(({ url }) => url === DRAFT_URL).signal.aborted).toBe(true);
});

test('an empty note sends no request', async () => {
  await openEditor();
  await press('AI draft');
  expect(await screen.findByText('Dictate or type something first.')).toBeOnTheScreen();
  expect(listRequestBodies('post', DRAFT_URL)).toEqual([]);
});

test('is hidden with the module off', async () => {
  await openEditor({}, { modules: ['inpatient'] });
  await screen.findByLabelText('Subjective');
  expect(screen.queryByText('AI draft')).toBeNull();
  expect(screen.queryByText('Dictation')).toBeNull();
});
