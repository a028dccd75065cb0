import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateScreenQueries } from '../../lib/queryClient';
import { subscribeToUploads, uploadEntries } from '../../offline/uploads';
import { useConnectionStore } from '../../store/connection';
import { addEntryToRecord, addReadingToListItem } from '../../utils/chart';
import { chartKeys, updateCachedItems, updateCachedRecord } from './useChart';
import { patientKeys } from './usePatients';

const RETRY_INTERVAL_MS = 10_000;

/** Moves an uploaded record into the cache, so that it stays visible even if the connection fails again at once. */
function cacheUploadedRecord(queryClient, { kind, patient }, stored) {
  if (kind === 'chartOpen') return;
  updateCachedRecord(queryClient, { patientId: patient.id, visitId: stored.visitId }, (record) =>
    addEntryToRecord(record, kind, stored),
  );
  if (kind === 'vitals') {
    for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: patientKeys.lists })) {
      updateCachedItems(queryClient, queryKey, (item) => addReadingToListItem(item, stored));
    }
    invalidateScreenQueries(queryClient);
  } else {
    // A response that is on its way may predate this upload.
    queryClient.invalidateQueries({ queryKey: chartKeys.all, fetchStatus: 'fetching' });
  }
}

/** Uploads the queue at start, when the connection changes, and at intervals. */
export function useUploader() {
  const queryClient = useQueryClient();
  const isConnected = useConnectionStore((state) => state.isConnected);

  useEffect(
    () => subscribeToUploads((entry, stored) => cacheUploadedRecord(queryClient, entry, stored)),
    [queryClient],
  );

  useEffect(() => {
    uploadEntries();
    const timer = setInterval(uploadEntries, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnected]);
}
