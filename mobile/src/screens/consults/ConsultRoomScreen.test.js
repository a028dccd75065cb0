import { screen, waitFor } from '@testing-library/react-native';

import { createTestAdapters } from '../../../test/adapters';
import { buildConsult, mockRoom } from '../../../test/consultFixtures';
import { buildChart, buildNote, buildRecord, getMinutesAgo } from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const END_URL = '/consults/consult-1/end';

async function openRoom({ consult = buildConsult(), encounters = [], adapters } = {}) {
  const state = mockRoom(consult, { allergies: { status: 'noneKnown', items: [] } });
  mockServer.onGet('/patients/patient-1/history').reply(200, buildChart({ items: [buildRecord({ encounters })] }));
  mockServer
    .onPut(/^\/encounters\//)
    .reply(({ url, data }) => [200, buildNote({ ...JSON.parse(data), id: url.split('/')[2], status: 'draft' })]);
  await renderApp({ path: 'consults/consult-1', roles: ['doctor'], adapters });
  await screen.findByText('No messages yet');
  return state;
}

async function writeAssessment(text) {
  await press('Note', 'tab');
  await fill({ Assessment: text });
}

test('ends the consult with the uploaded version of the note and the chosen outcome', async () => {
  mockServer.onPost(END_URL).reply(200, buildConsult({ status: 'ended' }));
  await openRoom();
  await writeAssessment('Contact dermatitis');
  await press('End and sign');
  await press('Referred', 'radio');
  await press('Sign and end consult');
  await waitFor(() => expect(listRequestBodies('post', END_URL)).toHaveLength(1));
  const { url, data } = mockServer.history.put.at(-1);
  expect(JSON.parse(data).assessment).toBe('Contact dermatitis');
  expect(listRequestBodies('post', END_URL)).toEqual([
    { encounterId: url.split('/')[2], version: JSON.parse(data).version, outcome: 'referred', prescriptionLineIds: [] },
  ]);
});

test('does not end a consult without a note', async () => {
  await openRoom();
  await press('End and sign');
  expect(await screen.findByText('Write the note before you end the consult.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign and end consult' })).toBeDisabled();
});

test('ends with a note that was signed from the chart', async () => {
  mockServer.onPost(END_URL).reply(200, buildConsult({ status: 'ended' }));
  await openRoom({ encounters: [buildNote({ version: 3 })] });
  await press('End and sign');
  await press('Sign and end consult');
  await waitFor(() =>
    expect(listRequestBodies('post', END_URL)).toMatchObject([{ encounterId: 'note-1', version: 3 }]),
  );
});

test('does not end the consult if the phone does not confirm its owner', async () => {
  const adapters = createTestAdapters();
  await openRoom({ adapters });
  adapters.hasScreenLock.mockResolvedValue(true);
  adapters.authenticateOwner.mockResolvedValue(false);
  await writeAssessment('Contact dermatitis');
  await press('End and sign');
  await press('Sign and end consult');
  expect(await screen.findByText(/did not confirm that it is you/)).toBeOnTheScreen();
  expect(listRequestBodies('post', END_URL)).toEqual([]);
});

test('keeps the typed message and the note across tabs', async () => {
  await openRoom();
  await fill({ Message: 'Sejak kapan?' });
  await writeAssessment('Contact dermatitis');
  await press('Chat', 'tab');
  expect(await screen.findByDisplayValue('Sejak kapan?')).toBeOnTheScreen();
  await press('Note', 'tab');
  expect(await screen.findByDisplayValue('Contact dermatitis')).toBeOnTheScreen();
});

test("says why tomorrow's consult cannot start", async () => {
  await openRoom({ consult: buildConsult({ status: 'booked', visitId: undefined, slotAt: getMinutesAgo(-24 * 60) }) });
  expect(screen.getByRole('button', { name: 'Start consult' })).toBeDisabled();
  expect(screen.getByText('You can start 1 hour before.')).toBeOnTheScreen();
});
