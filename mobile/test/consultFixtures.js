import { buildPatient, buildSession, getMinutesAgo } from './fixtures';
import { mockServer } from './renderApp';

export const PATIENT_USER_ID = 'patient-user';

export function buildConsult(fields) {
  return {
    id: 'consult-1',
    facilityName: 'RS Uji',
    timeZone: 'WIB',
    patient: buildPatient({ name: 'Putri Lestari' }),
    doctorId: 'user-1',
    doctorName: 'dr. Arif Hidayat',
    visitId: 'visit-1',
    slotAt: getMinutesAgo(5),
    durationMinutes: 15,
    status: 'live',
    emailSent: true,
    linkRemoved: false,
    ...fields,
  };
}

export function buildPatientSession() {
  return { ...buildSession({ userId: PATIENT_USER_ID }), facilityId: undefined, memberships: [], isPatient: true };
}

export function mockConsultList(url, itemsByPeriod) {
  mockServer.onGet(url).reply(({ params }) => [200, { items: itemsByPeriod[params.period] ?? [], nextCursor: null }]);
}

/** Answers the room and its poll from the returned state, which a test changes to act as the server. */
export function mockRoom(consult, roomFields) {
  const state = {
    room: { consult, prescriptions: [], ...roomFields },
    messages: [],
    appendMessage(fields) {
      const sequence = state.messages.length + 1;
      state.messages.push({
        id: `message-${sequence}`,
        sequence,
        senderId: consult.doctorId,
        at: getMinutesAgo(0),
        ...fields,
      });
      return state.messages.at(-1);
    },
  };
  mockServer.onGet('/consults/consult-1').reply(() => [200, state.room]);
  mockServer.onGet('/consults/consult-1/messages').reply(({ params }) => {
    const { status, slotAt } = state.room.consult;
    return [200, { items: state.messages.slice(params.after), hasMore: false, status, slotAt }];
  });
  return state;
}
