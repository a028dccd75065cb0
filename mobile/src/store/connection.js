import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { getAdapters } from '../lib/adapters';

/** `isConnected` is the phone's network state. `isServerReachable` is the outcome of the latest request. */
export const useConnectionStore = create(() => ({ isConnected: true, isServerReachable: true }));

const selectIsOffline = (state) => !state.isConnected || !state.isServerReachable;

export function useIsOffline() {
  return useConnectionStore(selectIsOffline);
}

/** Feeds the network and foreground state to this store and to TanStack Query. Returns the unsubscribe function. */
export function watchConnection() {
  useConnectionStore.setState(useConnectionStore.getInitialState());
  const unsubscribeFromStore = useConnectionStore.subscribe((state) =>
    onlineManager.setOnline(!selectIsOffline(state)),
  );
  const unsubscribeFromNetwork = getAdapters().subscribeToConnection((isConnected) =>
    useConnectionStore.setState({ isConnected, isServerReachable: true }),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
