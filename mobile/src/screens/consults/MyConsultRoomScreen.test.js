import { act, screen, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';

import { createTestAdapters } from '../../../test/adapters';
import {
  buildConsult,
  buildPatientSession,
  mockConsultList,
  mockRoom,
  PATIENT_USER_ID,
} from '../../../test/consultFixtures';
import { buildSession } from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';
import { MESSAGE_POLL_INTERVAL_MS } from '../../hooks/queries/useConsultChat';
import { signOut } from '../../hooks/queries/useSessionActions';

const MESSAGES_URL = '/consults/consult-1/messages';

const prescription = {
  id: 'prescription-1',
  visitId: 'visit-1',
  prescriberId: 'user-1',
  prescriberName: 'dr. Arif Hidayat',
  outside: false,
  status: 'submitted',
  forPharmacy: true,
  writtenAt: '2027-01-10T12:10:00Z',
  items: [
    {
      id: 'line-1',
      name: 'Cetirizine 10 mg',
      qty: 7,
      dose: '1 tablet',
      frequency: 'Once a day',
      days: 7,
      allergyWarnings: [],
    },
  ],
};

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

async function openRoom(state, adapters) {
  mockConsultList('/my-consults', { upcoming: [state.room.consult] });
  await renderApp({ session: buildPatientSession(), adapters });
  await press(/dr. Arif Hidayat/);
  await waitFor(() => expect(listPolls()).not.toHaveLength(0));
}

function listPolls() {
  return mockServer.history.get.filter(({ url }) => url === MESSAGES_URL).map(({ params }) => params.after);
}

function advancePollIntervals(intervalCount) {
  return act(() => jest.advanceTimersByTimeAsync(intervalCount * MESSAGE_POLL_INTERVAL_MS));
}

function storeMessage(state, { data }) {
  return [201, state.appendMessage({ ...JSON.parse(data), senderId: PATIENT_USER_ID })];
}

async function sendText(text) {
  await fill({ Message: text });
  await press('Send');
}

async function sendPhoto(text) {
  await press('Attach a photo or document');
  await press('Photo');
  await screen.findByText('Add a message, or send it as it is');
  await sendText(text);
}

test('opens My consults for a patient without a membership', async () => {
  mockConsultList('/my-consults', {});
  await renderApp({ session: buildPatientSession() });
  expect(await screen.findByText(/Ask your hospital or clinic to book one/)).toBeOnTheScreen();
});

test('leads a member who is also a patient from Account to My consults', async () => {
  mockConsultList('/my-consults', { upcoming: [buildConsult()] });
  await renderApp({ path: 'account', session: { ...buildSession(), isPatient: true } });
  await press(/My consults/);
  expect(await screen.findByText('Join now')).toBeOnTheScreen();
});

test('polls for the messages after the last one', async () => {
  const state = mockRoom(buildConsult());
  state.appendMessage({ text: 'Selamat malam' });
  await openRoom(state);
  await screen.findByText('Selamat malam');
  state.appendMessage({ text: 'Ada keluhan apa?' });
  await advancePollIntervals(1);
  expect(await screen.findByText('Ada keluhan apa?')).toBeOnTheScreen();
  expect(screen.getAllByText('Selamat malam')).toHaveLength(1);
  expect(listPolls().slice(0, 2)).toEqual([0, 1]);
});

test.each([
  ['the room is left', () => press('Back')],
  ['the app is in the background', () => act(async () => focusManager.setFocused(false))],
])('stops polling when %s', async (_, hideRoom) => {
  await openRoom(mockRoom(buildConsult()));
  await hideRoom();
  const pollCount = listPolls().length;
  await advancePollIntervals(3);
  expect(listPolls()).toHaveLength(pollCount);
});

test("does not skip a message that arrived just before the user's own", async () => {
  const state = mockRoom(buildConsult());
  mockServer.onPost(MESSAGES_URL).reply((request) => {
    state.appendMessage({ text: 'Sejak kapan?' });
    return storeMessage(state, request);
  });
  await openRoom(state);
  await sendText('Gatal, dok');
  expect(await screen.findByText('Sejak kapan?')).toBeOnTheScreen();
  expect(screen.getAllByText('Gatal, dok')).toHaveLength(1);
});

test('retries a failed message with the same ID', async () => {
  const state = mockRoom(buildConsult());
  mockServer.onPost(MESSAGES_URL).networkErrorOnce();
  mockServer.onPost(MESSAGES_URL).reply((request) => storeMessage(state, request));
  await openRoom(state);
  await sendText('Gatal, dok');
  await screen.findByText('Not sent');
  await press('Retry');
  await waitFor(() => expect(state.messages).toHaveLength(1));
  const [firstAttempt, secondAttempt] = listRequestBodies('post', MESSAGES_URL);
  expect(secondAttempt).toEqual(firstAttempt);
});

test('shows a message once when only its response was lost', async () => {
  const state = mockRoom(buildConsult());
  mockServer.onPost(MESSAGES_URL).reply((request) => {
    storeMessage(state, request);
    return [502];
  });
  await openRoom(state);
  await sendText('Gatal, dok');
  await screen.findByText('Not sent');
  await advancePollIntervals(1);
  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
  expect(screen.getAllByText('Gatal, dok')).toHaveLength(1);
});

test('asks before an unsent photo is left behind', async () => {
  mockServer.onAny(/attachments/).networkError();
  await openRoom(mockRoom(buildConsult()));
  await sendPhoto('Ini ruamnya');
  await press('Back');
  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

describe('an unsent message', () => {
  const listStoredMessages = ({ storage }) => [...storage.rows].filter(([key]) => key.startsWith('unsent-message:'));

  async function failMessage(state, sendMessage = sendText) {
    const adapters = createTestAdapters();
    mockServer.onPost(MESSAGES_URL).networkErrorOnce();
    await openRoom(state, adapters);
    await sendMessage('Gatal, dok');
    await screen.findByText('Not sent');
    await waitFor(() => expect(listStoredMessages(adapters)).toHaveLength(1));
    return adapters;
  }

  async function restartApp(adapters, session = null) {
    screen.unmount();
    await renderApp({ adapters, session });
    await press(/dr. Arif Hidayat/);
  }

  test('is sent with its first ID after a restart', async () => {
    const state = mockRoom(buildConsult());
    await restartApp(await failMessage(state));
    mockServer.onPost(MESSAGES_URL).reply((request) => storeMessage(state, request));
    await press('Retry');
    const [firstAttempt] = listRequestBodies('post', MESSAGES_URL);
    await waitFor(() => expect(state.messages).toMatchObject([{ id: firstAttempt.id, text: 'Gatal, dok' }]));
  });

  test('says after a restart that its photo was not kept', async () => {
    mockServer.onAny(/attachments/).networkError();
    await restartApp(await failMessage(mockRoom(buildConsult()), sendPhoto));
    expect(await screen.findByText(/Attach the file again/)).toBeOnTheScreen();
  });

  test('is hidden from another account', async () => {
    const adapters = await failMessage(mockRoom(buildConsult()));
    await restartApp(adapters, { ...buildPatientSession(), user: { id: 'other-user', email: 'other@uji.example' } });
    await screen.findByText('No messages yet');
    expect(screen.queryByText('Gatal, dok')).toBeNull();
  });

  test('is erased once the poll shows that the server has it', async () => {
    const state = mockRoom(buildConsult());
    const adapters = await failMessage(state);
    state.appendMessage(listRequestBodies('post', MESSAGES_URL)[0]);
    await advancePollIntervals(1);
    await waitFor(() => expect(listStoredMessages(adapters)).toEqual([]));
  });

  test.each([
    ['a successful retry', () => press('Retry')],
    ['Remove', () => press('Remove')],
    ['sign-out', () => act(signOut)],
  ])('is erased by %s', async (_, performAction) => {
    const state = mockRoom(buildConsult());
    const adapters = await failMessage(state);
    mockServer.onPost(MESSAGES_URL).reply((request) => storeMessage(state, request));
    await performAction();
    await waitFor(() => expect(listStoredMessages(adapters)).toEqual([]));
  });
});

test('refuses a document above 15 MB before the upload', async () => {
  const launchPdfPicker = async () => ({ uri: 'file:///scan.pdf', name: 'scan.pdf', size: 16 * 1024 * 1024 });
  await openRoom(mockRoom(buildConsult()), createTestAdapters({ launchPdfPicker }));
  await press('Attach a photo or document');
  await press('PDF');
  expect(await screen.findByText('This document is larger than 15 MB.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offers the prescription and where to collect it once the doctor ends the consult', async () => {
  const state = mockRoom(buildConsult());
  await openRoom(state);
  state.room = {
    consult: { ...state.room.consult, status: 'ended' },
    prescriptions: [prescription],
    facilityAddress: 'Jl. Kenanga 1',
  };
  await advancePollIntervals(1);
  await press('See your prescription');
  expect(await screen.findByText(/Collect it at the pharmacy of RS Uji, Jl. Kenanga 1/)).toBeOnTheScreen();
  expect(screen.getByText('Cetirizine 10 mg')).toBeOnTheScreen();
});

test('hides the chat once the link is removed', async () => {
  const state = mockRoom(buildConsult());
  state.appendMessage({ text: 'Selamat malam' });
  await openRoom(state);
  await screen.findByText('Selamat malam');
  mockServer.resetHandlers();
  mockServer.onGet().reply(403, { code: 'forbidden', message: '' });
  await advancePollIntervals(1);
  expect(await screen.findByText('This consult is not available')).toBeOnTheScreen();
  expect(screen.queryByText('Selamat malam')).toBeNull();
});
