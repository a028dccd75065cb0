import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { getAdapters } from '../lib/adapters';

/** `isConnected` is the phone's network state. `isServerReachable` is the outcome of the latest request. */
export const useConnectionStore = create(() => ({ isConnected: true, isServerReachable: true }));

export function useIsOffline() {
  return useConnectionStore((state) => !state.isConnected || !state.isServerReachable);
}

/** Feeds the network and foreground state to this store and to TanStack Query. Returns the unsubscribe function. */
export function watchConnection() {
  // Reachability must not trigger refetches: one failing route beside a working one would cause an endless loop.
  const unsubscribeFromNetwork = getAdapters().subscribeToConnection((isConnected) => {
    useConnectionStore.setState({ isConnected, isServerReachable: true });
    onlineManager.setOnline(isConnected);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
