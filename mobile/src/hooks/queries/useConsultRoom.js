import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createId, getAdapters } from '../../lib/adapters';
import {
  changeConsult,
  downloadConsultAttachment,
  getConsultRoom,
  listConsultMessages,
  sendConsultMessage,
  uploadConsultAttachment,
} from '../../services/consult.service';
import { isConsultOpen } from '../../utils/consult';
import { buildPrescriptionDocument } from '../../utils/prescriptionDocument';
import { consultKeys } from './useConsults';
import { prepareSignature } from './useEncounters';
import { prescriptionKeys } from './usePrescriptions';
import { useScreenQuery } from './useScreenQuery';

export const MESSAGE_POLL_INTERVAL_MS = 5000;
const PRESCRIPTION_POLL_INTERVAL_MS = 20_000;

const isAtPharmacy = ({ forPharmacy, status }) => forPharmacy && ['submitted', 'returned'].includes(status);

/** `data` is a ConsultRoom. With `pollsPrescriptions` it follows a prescription that waits at the pharmacy. */
export function useConsultRoom(consultId, { pollsPrescriptions = false } = {}) {
  return useScreenQuery({
    queryKey: consultKeys.room(consultId),
    queryFn: ({ signal }) => getConsultRoom(consultId, signal),
    refetchInterval: ({ state }) =>
      pollsPrescriptions && state.data?.prescriptions.some(isAtPharmacy) ? PRESCRIPTION_POLL_INTERVAL_MS : false,
  });
}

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

/**
 * Returns the polled `query`, whose `data.messages` are in order, and the `outbox` of messages that it does not hold yet.
 * An outbox entry is `{ id, text, file, attachmentId, status, error }`, with the status `sending`, `sent` or `failed`.
 * A retry keeps the entry's IDs, so the server stores it once.
 */
export function useConsultChat(consult, refetchRoom) {
  const query = useMessagePoll(consult, refetchRoom);
  const [entries, setEntries] = useState([]);

  function updateEntry(entryId, fields) {
    setEntries((current) => current.map((entry) => (entry.id === entryId ? { ...entry, ...fields } : entry)));
  }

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
      query.refetch();
    },
  });

  function sendMessage({ text, file }) {
    const entry = { id: createId(), text, file, attachmentId: file && createId(), status: 'sending' };
    setEntries((current) => [...current, entry]);
    delivery.mutate(entry);
  }

  const polledIds = new Set(query.data?.messages.map((message) => message.id));
  return {
    query,
    outbox: entries.filter((entry) => !polledIds.has(entry.id)),
    sendMessage,
    retryEntry: (entry) => delivery.mutate(entry),
    removeEntry: (entry) => setEntries((current) => current.filter(({ id }) => id !== entry.id)),
  };
}

/** Downloads an Attachment and hands it to the phone's share sheet. */
export function useOpenConsultDocument(consultId) {
  return useMutation({
    meta: { invalidates: false },
    async mutationFn({ id, fileName, contentType }) {
      const content = await downloadConsultAttachment(consultId, id);
      await getAdapters().shareFile({ name: fileName, mimeType: contentType, content });
    },
  });
}

export function useIsPrescriptionSaving(visitId) {
  return useIsMutating({ mutationKey: prescriptionKeys.draft(visitId) }) > 0;
}

/** `mutate({ outcome, draftLines, signedNote })` signs the draft of `writer`, unless `signedNote` is given. */
export function useEndConsult(consultId, writer) {
  return useMutation({
    async mutationFn({ outcome, draftLines, signedNote }) {
      const draftSignature = await prepareSignature(writer);
      const signature = signedNote ? { encounterId: signedNote.id, version: signedNote.version } : draftSignature;
      return changeConsult(consultId, 'end', {
        ...signature,
        outcome,
        prescriptionLineIds: draftLines.map(({ id }) => id),
      });
    },
  });
}

/** Hands the patient's copy of a prescription of a ConsultRoom to the phone's share sheet. */
export function useShareMyPrescription({ consult, facilityAddress }, prescription) {
  const { patient, facilityName, timeZone } = consult;
  const facility = { name: facilityName, address: facilityAddress, timeZone };
  return useMutation({
    meta: { invalidates: false },
    mutationFn: () =>
      getAdapters().sharePdf(
        buildPrescriptionDocument({ prescription, patient }, { facility, displayName: patient.name }),
      ),
  });
}
