import { useMutation } from '@tanstack/react-query';

import { createPatient } from '../../services/patient.service';
import {
  cancelVisit,
  createUnidentifiedPatient,
  getRegistration,
  listVisits,
  mergePatients,
  moveVisit,
  undoPatientMerge,
  updatePatient,
} from '../../services/registration.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const VISIT_POLL_INTERVAL_MS = 30_000;

const registrationKeys = {
  patient: (patientId) => ['patients', 'registration', patientId],
  visits: (filters) => ['visits', filters],
};

export function useRegistration(patientId) {
  return useScreenQuery({
    queryKey: registrationKeys.patient(patientId),
    queryFn: ({ signal }) => getRegistration(patientId, signal),
  });
}

/** @param {{ date: string, status?: string }} filters */
export function useVisitsOfDay(filters) {
  return usePagedQuery({
    queryKey: registrationKeys.visits(filters),
    fetchPage: (cursor, signal) => listVisits({ ...filters, cursor }, signal),
    refetchInterval: VISIT_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

async function savePatient({ isNew, input }) {
  if (!isNew) return updatePatient(input);
  try {
    return await createPatient(input);
  } catch (error) {
    // The response to an earlier attempt was lost, and the form has been edited since.
    if (error.code === 'idReused') return updatePatient(input);
    throw error;
  }
}

/** Takes `{ isNew, input }`, where `input` is a PatientInput. */
export function useSavePatient() {
  return useMutation({ mutationFn: savePatient });
}

export function useCreateUnidentifiedPatient() {
  return useMutation({ mutationFn: createUnidentifiedPatient });
}

export function useMergePatients() {
  return useMutation({ mutationFn: mergePatients });
}

export function useUndoMerge(mergeId) {
  return useMutation({ mutationFn: () => undoPatientMerge(mergeId) });
}

export function useMoveVisit(visitId) {
  return useMutation({ mutationFn: (input) => moveVisit(visitId, input) });
}

export function useCancelVisit(visitId) {
  return useMutation({ mutationFn: (reason) => cancelVisit(visitId, reason) });
}
