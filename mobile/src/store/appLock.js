import { AppState } from 'react-native';
import { create } from 'zustand';

import { getAdapters } from '../lib/adapters';

export const LOCK_AFTER_MS = 5 * 60 * 1000;

export const useAppLockStore = create(() => ({ isLocked: false, hasScreenLock: false }));

/** Locks the app, unless the phone has no screen lock to unlock it with. */
export async function lockApp() {
  // The last known value covers the content at once, without waiting for the native call.
  useAppLockStore.setState((state) => ({ isLocked: state.hasScreenLock }));
  await refreshScreenLockState();
  useAppLockStore.setState((state) => ({ isLocked: state.hasScreenLock }));
}

export function unlockApp() {
  useAppLockStore.setState({ isLocked: false });
}

async function refreshScreenLockState() {
  useAppLockStore.setState({ hasScreenLock: await getAdapters().hasScreenLock() });
}

/** Asks for the phone's biometric or passcode. Resolves to true at once on a phone that has neither. */
export async function confirmPhoneOwner(promptMessage) {
  const { hasScreenLock, authenticateOwner } = getAdapters();
  return !(await hasScreenLock()) || authenticateOwner(promptMessage);
}

/** Locks the app when it returns after LOCK_AFTER_MS in the background. Returns the unsubscribe function. */
export function watchAppLock() {
  let backgroundedAt = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      backgroundedAt ??= Date.now();
      refreshScreenLockState();
    } else if (state === 'active' && backgroundedAt !== null) {
      // A clock that was set back also locks.
      if (Math.abs(Date.now() - backgroundedAt) >= LOCK_AFTER_MS) lockApp();
      backgroundedAt = null;
    }
  });
  return () => subscription.remove();
}
