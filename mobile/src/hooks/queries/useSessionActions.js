import { useMutation } from '@tanstack/react-query';

import { i18n } from '../../lib/i18n';
import { eraseUnsentMessages } from '../../offline/unsentMessages';
import {
  getSession,
  requestSignInCode,
  revokeSession,
  selectFacility,
  verifySignInCode,
} from '../../services/auth.service';
import { createFacility } from '../../services/facility.service';
import { unlockApp } from '../../store/appLock';
import { endSession, getToken, startSession, useSessionStore } from '../../store/session';
import { useScreenQuery } from './useScreenQuery';

export function useRequestSignInCode() {
  return useMutation({ mutationFn: (email) => requestSignInCode({ email, language: i18n.language }) });
}

export function useVerifySignInCode() {
  return useMutation({
    async mutationFn(input) {
      const session = await verifySignInCode(input);
      // Fetching the code may have kept the app in the background for long enough to lock it.
      unlockApp();
      await startSession(session);
    },
  });
}

/** Refreshes the session's memberships whenever the screen gains the focus. */
export function useSessionRefresh() {
  return useScreenQuery({
    queryKey: ['session'],
    async queryFn({ signal }) {
      const { token, facilityId, ...details } = await getSession(signal);
      const { session } = useSessionStore.getState();
      if (session?.token === token) await startSession({ ...session, ...details });
      return details;
    },
  });
}

export function useSelectFacility() {
  return useMutation({ mutationFn: async (facilityId) => startSession(await selectFacility(facilityId)) });
}

export function useCreateFacility() {
  return useMutation({ mutationFn: async (input) => selectFacility((await createFacility(input)).id) });
}

/** Signs out at once, also while offline. The token is then gone from the phone, and expires by itself. */
export async function signOut() {
  const token = getToken();
  await Promise.allSettled([endSession(), eraseUnsentMessages(), revokeSession(token)]);
}
