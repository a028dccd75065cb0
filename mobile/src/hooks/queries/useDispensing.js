import { keepPreviousData, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  createPharmacyPatient,
  dispensePrescription,
  getDispensing,
  listPrescriptions,
  recordOutsidePrescription,
  returnPrescription,
  searchPharmacyPatients,
} from '../../services/prescription.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const QUEUE_POLL_INTERVAL_MS = 15_000;

const dispensingKeys = {
  queue: (status) => ['dispensing', 'queue', status],
  detail: (prescriptionId, locationId) => ['dispensing', 'detail', prescriptionId, locationId],
  patients: (search) => ['dispensing', 'patients', search],
};

/** @param {'submitted' | 'dispensed'} status */
export function usePrescriptionQueue(status) {
  return usePagedQuery({
    queryKey: dispensingKeys.queue(status),
    fetchPage: (cursor, signal) => listPrescriptions({ status, cursor }, signal),
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

/** Without `locationId`, the server chooses the member's pharmacy. */
export function useDispensing(prescriptionId, locationId) {
  return useScreenQuery({
    queryKey: dispensingKeys.detail(prescriptionId, locationId),
    queryFn: ({ signal }) => getDispensing(prescriptionId, { location: locationId }, signal),
    placeholderData: keepPreviousData,
  });
}

/** Stores the result for `useDispensing` with the same arguments, so that the button is gone when the request ends. */
export function useDispensePrescription(prescriptionId, locationId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => dispensePrescription(prescriptionId, input),
    onSuccess: (dispensing) => queryClient.setQueryData(dispensingKeys.detail(prescriptionId, locationId), dispensing),
  });
}

export function useReturnPrescription(prescriptionId) {
  return useMutation({ mutationFn: (reason) => returnPrescription(prescriptionId, { reason }) });
}

export function usePharmacyPatientSearch(search) {
  return useScreenQuery({
    queryKey: dispensingKeys.patients(search),
    queryFn: async ({ signal }) => (search ? (await searchPharmacyPatients({ search }, signal)).items : []),
    gcTime: 0,
  });
}

export function useCreatePharmacyPatient() {
  return useMutation({ mutationFn: createPharmacyPatient });
}

export function useRecordOutsidePrescription() {
  return useMutation({ mutationFn: recordOutsidePrescription });
}
