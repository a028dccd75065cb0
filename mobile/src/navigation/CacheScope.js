import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { reportError } from '../lib/crashReporting';
import { createQueryClient } from '../lib/queryClient';
import { persistQueries, restoreCache } from '../offline/queryPersistence';

/** Provides a query client that holds the stored cache of `scope`. Mounting it erases every other scope's cache. */
export function CacheScope({ scope, children }) {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const stopPersisting = persistQueries(queryClient, scope);
    restoreCache(queryClient, scope)
      .catch(reportError)
      .finally(() => setIsRestored(true));
    return () => {
      stopPersisting();
      queryClient.clear();
    };
  }, [queryClient, scope]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
