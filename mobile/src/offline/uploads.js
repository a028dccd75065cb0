import { useShallow } from 'zustand/react/shallow';
import { create } from 'zustand';

import { ApiError } from '../api/ApiError';
import { createId } from '../lib/adapters';
import { reportError } from '../lib/crashReporting';
import { recordChartOpen } from '../services/chart.service';
import { saveEncounter } from '../services/encounter.service';
import { recordVitals } from '../services/vitals.service';
import { getMembership, useSessionStore } from '../store/session';
import { readRecords, removeRecords, writeRecord } from './encryptedStorage';
import { evictAllRows } from './queryPersistence';

/**
 * The stored format of a queue entry. Every later release must still read each released `formatVersion`.
 *
 * @typedef {object} UploadEntry
 * @property {1} formatVersion
 * @property {string} id The ID of the record. Queuing the same ID again replaces the entry.
 * @property {string} rowKey
 * @property {number} sequence The upload order.
 * @property {'vitals' | 'draft' | 'chartOpen'} kind
 * @property {object} payload The request body.
 * @property {object} [preview] The record as the chart shows it until the server's version arrives.
 * @property {{ id: string, name: string }} patient
 * @property {{ id: string, name: string }} author
 * @property {string} facilityId
 * @property {string} queuedAt
 * @property {Pick<ApiError, 'code' | 'message' | 'status' | 'fields'>} [rejection] Set once the server has refused it.
 */

const ROW_PREFIX = 'queue:';
const REJECTION_STATUSES = [400, 403, 409, 413];

const uploadFunctions = {
  vitals: (entry, token) => recordVitals(entry.payload, token),
  draft: (entry, token) => saveEncounter(entry.id, entry.payload, token),
  chartOpen: (entry, token) => recordChartOpen(entry.payload, token),
};

/** `entries` holds every author's entries, in upload order. `lastError` is why the latest upload pass left some. */
export const useUploadStore = create(() => ({
  entries: /** @type {UploadEntry[]} */ ([]),
  unreadableCount: 0,
  lastError: null,
}));

const uploadListeners = new Set();
let lastChange = Promise.resolve();
let currentPass = null;

/** Runs changes one at a time, so that each sees the outcome of the one before. */
function applyChange(change) {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

export function findEntry(id) {
  return useUploadStore.getState().entries.find((entry) => entry.id === id);
}

export function isOwnEntry(entry, session) {
  return entry.author.id === session?.user.id && entry.facilityId === session.facilityId;
}

/** Returns the current user's entries at the current facility that satisfy `predicate`. */
export function useOwnEntries(predicate = () => true) {
  const session = useSessionStore((state) => state.session);
  return useUploadStore(
    useShallow(({ entries }) => entries.filter((entry) => isOwnEntry(entry, session) && predicate(entry))),
  );
}

export function loadUploadQueue() {
  return applyChange(async () => {
    const records = await readRecords(ROW_PREFIX);
    const entries = records.flatMap(({ value }) => value ?? []).sort((a, b) => a.sequence - b.sequence);
    useUploadStore.setState({ entries, unreadableCount: records.length - entries.length, lastError: null });
  });
}

async function storeEntry(entry) {
  try {
    await writeRecord(entry.rowKey, entry);
  } catch {
    // Storage may be full, and an entry matters more than the cache.
    await evictAllRows();
    await writeRecord(entry.rowKey, entry);
  }
  const otherEntries = useUploadStore.getState().entries.filter(({ id }) => id !== entry.id);
  useUploadStore.setState({ entries: [...otherEntries, entry].sort((a, b) => a.sequence - b.sequence) });
}

async function deleteEntry(entry) {
  await removeRecords([entry.rowKey]);
  useUploadStore.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entry.id) }));
}

/**
 * Stores an entry on the phone, then starts uploading. Rejects with the code `storageFailed` if it was not stored.
 *
 * @param {Pick<UploadEntry, 'id' | 'kind' | 'payload' | 'preview' | 'patient'>} content
 * @param owner The result of `getEntryOwner`, taken earlier by a caller that may outlive the session.
 */
export async function enqueueUpload({ patient, ...content }, owner = getEntryOwner()) {
  await applyChange(async () => {
    const replacedEntry = findEntry(content.id);
    await storeEntry({
      formatVersion: 1,
      ...content,
      ...owner,
      patient: { id: patient.id, name: patient.name },
      rowKey: replacedEntry?.rowKey ?? ROW_PREFIX + createId(),
      sequence: replacedEntry?.sequence ?? (useUploadStore.getState().entries.at(-1)?.sequence ?? 0) + 1,
      queuedAt: new Date().toISOString(),
    });
  }).catch((error) => {
    reportError(error);
    throw new ApiError({ code: 'storageFailed' });
  });
  uploadEntries();
}

export function getEntryOwner() {
  const { user, facilityId } = useSessionStore.getState().session;
  return { author: { id: user.id, name: getMembership().displayName }, facilityId };
}

export function discardEntry(id) {
  return applyChange(() => findEntry(id) && deleteEntry(findEntry(id)));
}

/** Clears an entry's rejection and uploads it again. */
export async function retryEntry(id) {
  await applyChange(() => findEntry(id) && storeEntry({ ...findEntry(id), rejection: undefined }));
  await uploadEntries();
}

/** Calls `listener(entry, storedRecord)` after each upload, before the entry is removed. Returns the unsubscribe function. */
export function subscribeToUploads(listener) {
  uploadListeners.add(listener);
  return () => uploadListeners.delete(listener);
}

/** Uploads the current user's entries in order. Concurrent calls share one pass. Never rejects. */
export function uploadEntries() {
  currentPass ??= runUploadPass()
    .catch(reportError)
    .finally(() => {
      currentPass = null;
    });
  return currentPass;
}

async function runUploadPass() {
  const attemptedEntries = new Set();
  let lastError = null;
  for (;;) {
    const { session } = useSessionStore.getState();
    const entry = useUploadStore
      .getState()
      .entries.find(
        (candidate) => isOwnEntry(candidate, session) && !candidate.rejection && !attemptedEntries.has(candidate),
      );
    if (!entry) break;
    attemptedEntries.add(entry);

    const error = await uploadEntry(entry, session.token);
    lastError = error ?? lastError;
    // Status 500 may be specific to one entry. Any other failure would repeat for the rest.
    if (error && error.status !== 500) break;
  }
  useUploadStore.setState({ lastError });
}

/** Returns the error if the entry has to be sent again later, and null if it was stored or rejected. */
async function uploadEntry(entry, token) {
  // A draft may be replaced during its upload. The newer entry must then stay as it is.
  const changeIfCurrent = (change) => applyChange(() => findEntry(entry.id) === entry && change());
  let storedRecord;
  try {
    storedRecord = await uploadFunctions[entry.kind](entry, token);
  } catch (error) {
    if (!REJECTION_STATUSES.includes(error.status) || error.code === 'noMembership') return error;
    const { code, message, status, fields } = error;
    await changeIfCurrent(() => storeEntry({ ...entry, rejection: { code, message, status, fields } }));
    return null;
  }
  if (isOwnEntry(entry, useSessionStore.getState().session)) {
    uploadListeners.forEach((listener) => listener(entry, storedRecord));
  }
  await changeIfCurrent(() => deleteEntry(entry));
  return null;
}
