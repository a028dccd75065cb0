import { create } from 'zustand';

export const useSeenAlertStore = create(() => ({ seenKeys: [] }));

/** An alert that moves to a later reading counts as new again. */
export function getAlertKey(alert) {
  return `${alert.id}/${alert.vitalSign?.id}`;
}

export function markAlertsSeen(alerts) {
  useSeenAlertStore.setState({ seenKeys: alerts.map(getAlertKey) });
}
