import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '../../api/ApiError';
import { i18n } from '../../lib/i18n';
import { listEncounterDrafts, signEncounter } from '../../services/encounter.service';
import { confirmPhoneOwner } from '../../store/appLock';
import { addEntryToRecord } from '../../utils/chart';
import { updateCachedRecord } from './useChart';
import { useScreenQuery } from './useScreenQuery';

export function useEncounterDrafts() {
  return useScreenQuery({
    queryKey: ['encounterDrafts'],
    queryFn: ({ signal }) => listEncounterDrafts(signal),
    select: (list) => list.items,
    meta: { persist: true },
  });
}

/** Uploads the draft and asks for the phone's biometric or passcode. Resolves to the `{ encounterId, version }` to sign. */
export async function prepareSignature(writer) {
  const uploadedDraft = await writer.uploadNow();
  if (!(await confirmPhoneOwner(i18n.t('encounter.signPrompt')))) throw new ApiError({ code: 'ownerNotConfirmed' });
  return uploadedDraft;
}

export function useSignEncounter(patientId, writer) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const { encounterId, version } = await prepareSignature(writer);
      const note = await signEncounter(encounterId, version);
      updateCachedRecord(queryClient, { patientId, visitId: note.visitId }, (record) =>
        addEntryToRecord(record, 'draft', note),
      );
      return note;
    },
  });
}

export function useDiscardEncounter(writer) {
  return useMutation({ mutationFn: writer.discard });
}
