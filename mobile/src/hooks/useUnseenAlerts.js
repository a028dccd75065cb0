import { getAlertKey, useSeenAlertStore } from '../store/seenAlerts';
import { useSession } from '../store/session';
import { useHome } from './queries/useHome';

const selectAlerts = (home) => home.alerts;

/** Returns the open alerts that the user has neither seen in a list nor raised with their own reading. */
export function useUnseenAlerts() {
  const alerts = useHome(selectAlerts).data ?? [];
  const seenKeys = useSeenAlertStore((state) => state.seenKeys);
  const userId = useSession()?.user.id;
  return alerts.filter((alert) => !seenKeys.includes(getAlertKey(alert)) && alert.vitalSign?.recordedById !== userId);
}
