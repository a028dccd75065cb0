import { create } from 'zustand';

import { getAdapters } from '../lib/adapters';
import { readRecord, removeRecords, writeRecord } from '../offline/encryptedStorage';
import { eraseCache } from '../offline/queryPersistence';
import { lockApp, unlockApp } from './appLock';

/** @typedef {import('../api/schema').components['schemas']['Session']} Session */
/** @typedef {import('../api/schema').components['schemas']['Membership']} Membership */

const TOKEN_KEY = 'session-token';
const SESSION_KEY = 'session';

/** `session` is null while signed out. `hasExpired` is true if the server, not the user, ended the last one. */
export const useSessionStore = create(() => ({ session: /** @type {Session | null} */ (null), hasExpired: false }));

const selectMembership = ({ session }) =>
  session?.memberships.find(({ facility }) => facility.id === session.facilityId);

export function getToken() {
  return useSessionStore.getState().session?.token;
}

/** @returns {Membership | undefined} */
export function getMembership() {
  return selectMembership(useSessionStore.getState());
}

/** @returns {Membership | undefined} */
export function useMembership() {
  return useSessionStore(selectMembership);
}

/** @returns {Session | null} */
export function useSession() {
  return useSessionStore((state) => state.session);
}

/** Identifies who may see the cached data: a user, at a facility, with a set of roles. */
export function selectCacheScope(state) {
  return state.session && [state.session.user.id, state.session.facilityId, selectMembership(state)?.roles].join('/');
}

export async function restoreSession() {
  const token = await getAdapters().secureStorage.getItem(TOKEN_KEY);
  // An unreadable session only means signing in again.
  const storedSession = token && (await readRecord(SESSION_KEY).catch(() => null));
  if (storedSession) await lockApp();
  useSessionStore.setState({ session: storedSession ? { ...storedSession, token } : null, hasExpired: false });
}

/** @param {Session} session A session from the server, or an updated copy of the current one. */
export async function startSession(session) {
  const { token, ...storedSession } = session;
  useSessionStore.setState({ session, hasExpired: false });
  await Promise.all([getAdapters().secureStorage.setItem(TOKEN_KEY, token), writeRecord(SESSION_KEY, storedSession)]);
}

/** @param {Membership} membership The server's current state of one of the session's memberships. */
export async function updateMembership(membership) {
  const { session } = useSessionStore.getState();
  if (!session) return;
  const memberships = session.memberships.map((current) =>
    current.facility.id === membership.facility.id ? membership : current,
  );
  if (JSON.stringify(memberships) !== JSON.stringify(session.memberships)) {
    await startSession({ ...session, memberships });
  }
}

/** Forgets the session and erases the cache. The upload queue stays, for its author's next session. */
export async function endSession({ hasExpired = false } = {}) {
  useSessionStore.setState({ session: null, hasExpired });
  unlockApp();
  const { secureStorage, deleteExports } = getAdapters();
  await Promise.all([secureStorage.removeItem(TOKEN_KEY), removeRecords([SESSION_KEY]), eraseCache(), deleteExports()]);
}

/** Ends the session or leaves the facility if `error`, received for `token`, means that access is lost. */
export function reportAccessError(error, token) {
  const { session } = useSessionStore.getState();
  if (!session || session.token !== token) return;
  if (error.code === 'unauthenticated') {
    endSession({ hasExpired: true });
  } else if (error.code === 'noMembership' && session.facilityId) {
    const memberships = session.memberships.filter(({ facility }) => facility.id !== session.facilityId);
    startSession({ ...session, memberships, facilityId: undefined });
  }
}
