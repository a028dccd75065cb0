import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { createId, getAdapters } from '../../lib/adapters';
import {
  cancelPrescription,
  discardPrescriptionDraft,
  getPrescription,
  listReturnedPrescriptions,
  savePrescriptionDraft,
  searchMedicines,
  submitPrescription,
} from '../../services/prescription.service';
import { toLineInput } from '../../utils/prescription';
import { buildPrescriptionDocument } from '../../utils/prescriptionDocument';
import { updateCachedRecord } from './useChart';
import { useScreenQuery } from './useScreenQuery';

export const prescriptionKeys = {
  medicines: (visitId, search) => ['prescriptions', 'medicines', visitId, search],
  returned: ['prescriptions', 'returned'],
  /** The key of the mutations that change a visit's draft, for `useIsMutating`. */
  draft: (visitId) => ['prescriptions', 'draft', visitId],
};

const selectItems = (list) => list.items;

export function useMedicineSearch(visitId, search) {
  return useScreenQuery({
    queryKey: prescriptionKeys.medicines(visitId, search),
    queryFn: ({ signal }) => searchMedicines({ visit: visitId, search: search || undefined }, signal),
    select: selectItems,
    gcTime: 0,
  });
}

export function useReturnedPrescriptions() {
  return useScreenQuery({
    queryKey: prescriptionKeys.returned,
    queryFn: ({ signal }) => listReturnedPrescriptions(signal),
    select: selectItems,
  });
}

/**
 * Returns the doctor's draft in a visit record, its `lines` as request input, and the mutations `save` and `submit`.
 * `save.mutate({ items, replacesId })` replaces the lines, and discards the draft if there are none.
 */
export function usePrescriptionDraft({ visit, prescriptions }) {
  const queryClient = useQueryClient();
  const [unusedId, setUnusedId] = useState(createId);
  if (prescriptions.some(({ id }) => id === unusedId)) setUnusedId(createId());

  const draft = prescriptions.find(({ status }) => status === 'draft');
  const id = draft?.id ?? unusedId;
  const lines = draft?.items.map(toLineInput) ?? [];

  function cachePrescription(prescriptionId, stored) {
    updateCachedRecord(queryClient, { patientId: visit.patientId, visitId: visit.id }, (record) => ({
      ...record,
      prescriptions: [...(stored ? [stored] : []), ...record.prescriptions.filter(({ id }) => id !== prescriptionId)],
    }));
  }
  const save = useMutation({
    mutationKey: prescriptionKeys.draft(visit.id),
    async mutationFn({ items, replacesId = draft?.replacesId }) {
      const input = { visitId: visit.id, replacesId, items };
      cachePrescription(id, await (items.length > 0 ? savePrescriptionDraft(id, input) : discardPrescriptionDraft(id)));
    },
  });
  const submit = useMutation({
    mutationKey: prescriptionKeys.draft(visit.id),
    async mutationFn() {
      const submitted = await submitPrescription({ id, visitId: visit.id, replacesId: draft.replacesId, items: lines });
      cachePrescription(id, submitted);
      return submitted;
    },
  });
  return { draft, lines, save, submit };
}

export function useCancelPrescription(prescriptionId) {
  return useMutation({ mutationFn: (reason) => cancelPrescription(prescriptionId, { reason }) });
}

/** `mutate('sharePdf' | 'printPdf')`. It always asks the server, which audits the export. */
export function usePrescriptionExport(prescriptionId) {
  return useMutation({
    async mutationFn(adapterName) {
      const detail = await getPrescription(prescriptionId, { export: true });
      await getAdapters()[adapterName](buildPrescriptionDocument(detail));
    },
    meta: { invalidates: false },
  });
}
