import { useEffect } from 'react';

import { useChartPrefetch } from '../hooks/queries/useChartPrefetch';
import { useHomePolling } from '../hooks/queries/useHome';
import { useUploader } from '../hooks/queries/useUploader';
import { useUnseenAlerts } from '../hooks/useUnseenAlerts';
import { vibrateWarning } from '../lib/haptics';
import { getAlertKey } from '../store/seenAlerts';

/** Runs the work that continues on every screen while the app is open. */
export function BackgroundSync() {
  useHomePolling();
  useUploader();
  useChartPrefetch();

  const unseenAlertKeys = useUnseenAlerts().map(getAlertKey).join();
  useEffect(() => {
    if (unseenAlertKeys) vibrateWarning();
  }, [unseenAlertKeys]);
  return null;
}
