import { useMutation } from '@tanstack/react-query';

import { enqueueUpload, findEntry, getEntryOwner, subscribeToUploads, uploadEntries } from '../../offline/uploads';
import { listVitals, respondToAlert, setSpo2Scale, voidVitals } from '../../services/vitals.service';
import { assessReading } from '../../utils/warningScore';
import { usePagedQuery } from './useScreenQuery';

const UPLOAD_WAIT_MS = 2500;

async function waitForUploads() {
  let timer;
  await Promise.race([uploadEntries(), new Promise((resolve) => (timer = setTimeout(resolve, UPLOAD_WAIT_MS)))]);
  clearTimeout(timer);
}

/**
 * Queues a reading, and waits briefly for its upload.
 *
 * @param {import('../../api/schema').components['schemas']['VitalSignInput']} input
 * @returns The reading, as the server scored it if it `isUploaded`, and the server's `rejection`, if any.
 */
export async function saveReading(input, { patient, spo2Scale, unscoredReason }) {
  const { dueAfterMs, ...assessment } = assessReading(input, { spo2Scale, unscoredReason });
  const { author } = getEntryOwner();
  const preview = {
    ...input,
    ...assessment,
    spo2Scale,
    unscoredReason,
    dueAt: new Date(Date.parse(input.takenAt) + dueAfterMs).toISOString(),
    recordedById: author.id,
    recordedByName: author.name,
  };
  let storedReading;
  const unsubscribe = subscribeToUploads((entry, stored) => {
    if (entry.id === input.id) storedReading = stored;
  });
  try {
    await enqueueUpload({ id: input.id, kind: 'vitals', payload: input, preview, patient });
    await waitForUploads();
  } finally {
    unsubscribe();
  }
  return {
    reading: storedReading ?? preview,
    isUploaded: Boolean(storedReading),
    rejection: findEntry(input.id)?.rejection,
  };
}

/** The readings of a visit that follow the ones in its record. Nothing is loaded before `fetchNextPage`. */
export function useEarlierVitals({ visit, vitalsCursor }) {
  return usePagedQuery({
    queryKey: ['vitals', visit.id, vitalsCursor],
    fetchPage: (cursor, signal) => listVitals(visit.id, cursor ?? vitalsCursor, signal),
    enabled: false,
  });
}

export function useVoidVitals(readingId) {
  return useMutation({ mutationFn: (reason) => voidVitals(readingId, reason) });
}

export function useSetSpo2Scale(visitId) {
  return useMutation({ mutationFn: (spo2Scale) => setSpo2Scale(visitId, spo2Scale) });
}

export function useRespondToAlert(alert) {
  return useMutation({
    mutationFn: (response) => respondToAlert(alert.id, { response, vitalSignId: alert.vitalSign?.id }),
  });
}
