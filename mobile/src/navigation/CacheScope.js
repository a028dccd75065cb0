import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../constants/theme';
import { reportError } from '../lib/crashReporting';
import { createQueryClient } from '../lib/queryClient';
import { persistQueries, restoreCache } from '../offline/queryPersistence';
import { useOverlayStore } from '../store/overlays';

/** Provides a query client that holds the stored cache of `scope`. Mounting it erases every other scope's cache. */
export function CacheScope({ scope, children }) {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);
  const palette = usePalette();

  useEffect(() => {
    const stopPersisting = persistQueries(queryClient, scope);
    restoreCache(queryClient, scope)
      .catch(reportError)
      .finally(() => setIsRestored(true));
    return () => {
      stopPersisting();
      queryClient.clear();
      // A dialog or toast can name a patient.
      useOverlayStore.setState({ dialog: null, toast: null });
    };
  }, [queryClient, scope]);

  return (
    <QueryClientProvider client={queryClient}>
      {isRestored ? children : <ActivityIndicator style={{ flex: 1 }} color={palette.textMuted} />}
    </QueryClientProvider>
  );
}
