import { useIsMutating, useMutation } from '@tanstack/react-query';

import { getAdapters } from '../../lib/adapters';
import { changeConsult, downloadConsultAttachment, getConsultRoom } from '../../services/consult.service';
import { buildPrescriptionDocument } from '../../utils/prescriptionDocument';
import { consultKeys } from './useConsults';
import { prepareSignature } from './useEncounters';
import { prescriptionKeys } from './usePrescriptions';
import { useScreenQuery } from './useScreenQuery';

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
