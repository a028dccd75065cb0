import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createId } from '../../lib/adapters';
import { reportError } from '../../lib/crashReporting';
import { listUnsentMessages, removeUnsentMessages, storeUnsentMessage } from '../../offline/unsentMessages';
import { listConsultMessages, sendConsultMessage, uploadConsultAttachment } from '../../services/consult.service';
import { useSession } from '../../store/session';
import { isConsultOpen } from '../../utils/consult';
import { consultKeys } from './useConsults';
import { useScreenQuery } from './useScreenQuery';

/**
 * @typedef {object} OutboxEntry
 * @property {string} id A retry keeps `id` and `attachmentId`, so the server stores the message once.
 * @property {string} text
 * @property {import('../../lib/imageAdapters').LocalFile} [file]
 * @property {string} [attachmentId]
 * @property {'sending' | 'sent' | 'failed'} status
 * @property {import('../../api/ApiError').ApiError} [error] Absent from an entry that was restored from storage.
 * @property {boolean} [isStored] True once `text` is in the phone's storage.
 * @property {boolean} [hadFile] True for a restored entry whose file was not kept.
 */

export const MESSAGE_POLL_INTERVAL_MS = 5000;

const isPolled = (entry, messages = []) => messages.some(({ id }) => id === entry.id);

/** Appends the new messages to `knownMessages`. Only polled messages advance the position, so none is skipped. */
async function fetchNewMessages(consultId, knownMessages, signal) {
  const { items, hasMore, ...state } = await listConsultMessages(
    consultId,
    knownMessages.at(-1)?.sequence ?? 0,
    signal,
  );
  const messages = [...knownMessages, ...items];
  return hasMore ? fetchNewMessages(consultId, messages, signal) : { ...state, messages };
}

/** Polls while the consult is open and its screen visible, and calls `refetchRoom` once `consult` is out of date. */
function useMessagePoll(consult, refetchRoom) {
  const query = useScreenQuery({
    queryKey: consultKeys.messages(consult.id),
    queryFn: ({ client, queryKey, signal }) =>
      fetchNewMessages(consult.id, client.getQueryData(queryKey)?.messages ?? [], signal),
    refetchInterval: ({ state }) => isConsultOpen(state.data ?? consult) && MESSAGE_POLL_INTERVAL_MS,
  });

  const { data, dataUpdatedAt, error } = query;
  const isRoomOutdated =
    error?.status === 403 || (Boolean(data) && (data.status !== consult.status || data.slotAt !== consult.slotAt));
  useEffect(() => {
    if (isRoomOutdated) refetchRoom({ cancelRefetch: false });
  }, [isRoomOutdated, dataUpdatedAt, refetchRoom]);
  return query;
}

/** Holds the OutboxEntry list of a consult. Each entry's text is stored on the phone until the server has it. */
function useOutbox(consultId) {
  const senderId = useSession().user.id;
  const [entries, setEntries] = useState([]);

  useEffect(() => {
    function restoreEntries(messages) {
      const restoredEntries = messages.map((message) => ({ ...message, status: 'failed', isStored: true }));
      setEntries((current) => [
        ...restoredEntries.filter(({ id }) => !current.some((entry) => entry.id === id)),
        ...current,
      ]);
    }
    listUnsentMessages(senderId, consultId).then(restoreEntries, reportError);
  }, [senderId, consultId]);

  function updateEntry(entryId, fields) {
    setEntries((current) => current.map((entry) => (entry.id === entryId ? { ...entry, ...fields } : entry)));
  }

  function addEntry(entry) {
    const { id, text, file } = entry;
    setEntries((current) => [...current, entry]);
    if (!text) return;
    storeUnsentMessage({ id, senderId, consultId, text, hadFile: Boolean(file), writtenAt: Date.now() }).then(
      () => updateEntry(id, { isStored: true }),
      reportError,
    );
  }

  function removeEntry(entry) {
    setEntries((current) => current.filter(({ id }) => id !== entry.id));
    removeUnsentMessages([entry.id]).catch(reportError);
  }

  return { entries, addEntry, updateEntry, removeEntry };
}

/** Returns the polled `query`, whose `data.messages` are in order, and the `outbox` of entries that it does not hold yet. */
export function useConsultChat(consult, refetchRoom) {
  const query = useMessagePoll(consult, refetchRoom);
  const { entries, addEntry, updateEntry, removeEntry } = useOutbox(consult.id);

  const delivery = useMutation({
    // Mutations of one scope run one after another, which keeps the messages in the order they were written.
    scope: { id: consult.id },
    meta: { invalidates: false },
    async mutationFn({ id, text, file, attachmentId }) {
      if (file) await uploadConsultAttachment(consult.id, attachmentId, file);
      return sendConsultMessage(consult.id, { id, text, attachmentId });
    },
    onMutate: ({ id }) => updateEntry(id, { status: 'sending' }),
    onError: (error, { id }) => updateEntry(id, { status: 'failed', error }),
    onSuccess({ id, at }) {
      updateEntry(id, { status: 'sent', at });
      removeUnsentMessages([id]).catch(reportError);
      query.refetch();
    },
  });

  function sendMessage({ text, file }) {
    const entry = { id: createId(), text, file, attachmentId: file && createId(), status: 'sending' };
    addEntry(entry);
    delivery.mutate(entry);
  }

  // A failed entry is among the polled messages if only its response was lost.
  const messages = query.data?.messages;
  useEffect(() => {
    const deliveredEntries = entries.filter((entry) => entry.status === 'failed' && isPolled(entry, messages));
    removeUnsentMessages(deliveredEntries.map(({ id }) => id)).catch(reportError);
  }, [entries, messages]);

  return {
    query,
    outbox: entries.filter((entry) => !isPolled(entry, messages)),
    sendMessage,
    retryEntry: (entry) => delivery.mutate(entry),
    removeEntry,
  };
}
