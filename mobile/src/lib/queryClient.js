import { MutationCache, QueryClient } from '@tanstack/react-query';

const CACHE_TIME_MS = 24 * 60 * 60 * 1000;

/**
 * Creates the client of one user at one facility.
 * `networkMode: 'always'` makes a write fail while offline, instead of pausing and running later by itself.
 * A successful write marks every query stale, unless the mutation has `meta: { invalidates: false }`.
 */
export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: CACHE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSettled(_data, error, _variables, _context, mutation) {
        // A conflict means that the cached state is out of date.
        if ((!error || error.status === 409) && mutation.meta?.invalidates !== false) {
          invalidateScreenQueries(queryClient);
        }
      },
    }),
  });
  return queryClient;
}

/** Marks every query stale and refetches the visible ones, except those with `meta: { isBackground: true }`. */
export function invalidateScreenQueries(queryClient) {
  queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isBackground });
}
