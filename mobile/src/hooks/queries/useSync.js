import { useMutation } from '@tanstack/react-query';

import { listSyncJobs, listSyncVisits, retryAllSyncJobs, retrySyncJob } from '../../services/sync.service';
import { usePagedQuery } from './useScreenQuery';

const POLL_INTERVAL_MS = 4000;

const syncKeys = {
  visits: (filters) => ['sync', 'visits', filters],
  jobs: (visitId) => ['sync', 'jobs', visitId],
};

const selectVisits = ({ pages }) => ({ items: pages.flatMap((page) => page.items), counts: pages[0].counts });

/** `data` is `{ items, counts }`. */
export function useSyncVisits(filters) {
  return usePagedQuery({
    queryKey: syncKeys.visits(filters),
    fetchPage: (cursor, signal) => listSyncVisits({ ...filters, cursor }, signal),
    select: selectVisits,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useSyncJobs(visitId) {
  return usePagedQuery({
    queryKey: syncKeys.jobs(visitId),
    fetchPage: (cursor, signal) => listSyncJobs({ visit: visitId, cursor }, signal),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useRetrySyncJob() {
  return useMutation({ mutationFn: retrySyncJob });
}

export function useRetryAllSyncJobs() {
  return useMutation({ mutationFn: retryAllSyncJobs });
}
