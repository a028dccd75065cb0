import { createStore } from 'zustand';

import { ApiError } from '../api/ApiError';
import { createId } from '../lib/adapters';
import { discardEncounter } from '../services/encounter.service';
import { discardEntry, enqueueUpload, findEntry, getEntryOwner, uploadEntries, useUploadStore } from './uploads';

/** A change reaches the phone's storage within this time, also during continuous typing. */
const SAVE_DELAY_MS = 700;

/** A queued entry continues its edit session, so that an upload whose response was lost is not a conflict. */
function startEditSession(note, addendumToId) {
  const queuedPayload = note && findEntry(note.id)?.payload;
  return {
    encounterId: note?.id ?? createId(),
    addendumToId: note?.addendumToId ?? addendumToId,
    editSessionId: queuedPayload?.editSessionId ?? createId(),
    baseVersion: queuedPayload?.baseVersion ?? note?.version ?? 0,
    version: queuedPayload?.version ?? note?.version ?? 0,
  };
}

/** Writes a draft to the upload queue. `store` holds its `encounterId`, `version`, `savedAt` and `storageError`. */
export function createDraftWriter({ patient, visitId, note, addendumToId, getContent }) {
  const owner = getEntryOwner();
  const store = createStore(() => ({
    ...startEditSession(note, addendumToId),
    savedAt: note?.updatedAt,
    hasUnsavedChanges: false,
    storageError: null,
  }));
  let savedContentJson = JSON.stringify(getContent());
  let lastWrite = Promise.resolve();
  let timer = null;

  async function writeEntry(content) {
    store.setState((state) => ({ version: state.version + 1 }));
    const { encounterId: id, addendumToId: originalId, editSessionId, baseVersion, version } = store.getState();
    const shared = { ...content, visitId, addendumToId: originalId, version };
    const updatedAt = new Date().toISOString();
    const preview = {
      ...shared,
      id,
      status: 'draft',
      authorId: owner.author.id,
      authorName: owner.author.name,
      updatedAt,
    };
    try {
      await enqueueUpload(
        { id, kind: 'draft', payload: { ...shared, editSessionId, baseVersion }, preview, patient },
        owner,
      );
      store.setState({ savedAt: updatedAt, storageError: null, hasUnsavedChanges: timer !== null });
    } catch (storageError) {
      savedContentJson = null;
      store.setState({ storageError });
    }
  }

  /** Queues the content if it has changed. Never rejects: a failure becomes the store's `storageError`. */
  function saveNow() {
    clearTimeout(timer);
    timer = null;
    const contentJson = JSON.stringify(getContent());
    if (contentJson === savedContentJson) {
      store.setState({ hasUnsavedChanges: false });
    } else {
      savedContentJson = contentJson;
      lastWrite = writeEntry(JSON.parse(contentJson));
    }
    return lastWrite;
  }

  function scheduleSave() {
    timer ??= setTimeout(saveNow, SAVE_DELAY_MS);
    store.setState({ hasUnsavedChanges: true });
  }

  /** Resolves to `{ encounterId, version }` once the server holds the current content, and rejects with the cause otherwise. */
  async function uploadNow() {
    await saveNow();
    await uploadEntries();
    const { encounterId, version, storageError } = store.getState();
    if (storageError) throw storageError;
    const entry = findEntry(encounterId);
    if (entry?.rejection) throw new ApiError(entry.rejection);
    if (entry) throw useUploadStore.getState().lastError ?? new ApiError({ code: 'unreachable' });
    return { encounterId, version };
  }

  /** Takes over the edit session of `queuedNote`, whose content `getContent` now returns. */
  function continueFrom(queuedNote) {
    store.setState(startEditSession(queuedNote));
    savedContentJson = JSON.stringify(getContent());
  }

  /** Moves content that the server rejected to a new draft, which is an addendum if the note has been signed. */
  async function moveToNewDraft() {
    const rejected = store.getState();
    const isSigned = findEntry(rejected.encounterId)?.rejection?.code === 'encounterSigned';
    store.setState(startEditSession(undefined, rejected.addendumToId ?? (isSigned ? rejected.encounterId : undefined)));
    savedContentJson = null;
    await saveNow();
    if (!store.getState().storageError) await discardEntry(rejected.encounterId);
  }

  /** Deletes the draft from the server and the queue. A rejected draft is only deleted from the queue. */
  async function discard() {
    await saveNow();
    await uploadEntries();
    const { encounterId, version } = store.getState();
    if (version > 0 && !findEntry(encounterId)?.rejection) await discardEncounter(encounterId);
    await discardEntry(encounterId);
  }

  return { store, scheduleSave, saveNow, uploadNow, continueFrom, moveToNewDraft, discard };
}
