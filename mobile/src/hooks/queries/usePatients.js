import { useMutation } from '@tanstack/react-query';

import { getPatient, listPatients } from '../../services/patient.service';
import { createVisit, finishVisit } from '../../services/visit.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const LIST_POLL_INTERVAL_MS = 30_000;

export const patientKeys = {
  lists: ['patients', 'list'],
  list: (params) => [...patientKeys.lists, params],
  search: (text) => ['patients', 'search', text],
  detail: (patientId) => ['patients', 'detail', patientId],
};

/** @param {{ unitIds?: string[], status?: string, isMine?: boolean }} filters */
export function buildPatientListOptions({ unitIds, status = 'open', isMine }) {
  const params = { unit: unitIds && [...unitIds].sort(), status, mine: isMine || undefined };
  return {
    queryKey: patientKeys.list(params),
    fetchPage: (cursor, signal) => listPatients({ ...params, cursor }, signal),
    meta: { persist: true },
  };
}

const selectList = ({ pages }) => ({
  // A visit whose score changed between two page requests can be on both pages.
  items: [...new Map(pages.flatMap((page) => page.items).map((item) => [getListItemKey(item), item])).values()],
  facilityHasPatients: pages[0].facilityHasPatients,
});

export function getListItemKey({ patient, visit }) {
  return visit?.id ?? patient.id;
}

/** `data` is `{ items, facilityHasPatients }`. */
export function usePatientList(filters, options) {
  return usePagedQuery({
    ...buildPatientListOptions(filters),
    select: selectList,
    refetchInterval: LIST_POLL_INTERVAL_MS,
    ...options,
  });
}

/** Searches all patients, or lists the newest records while `text` is empty. A search is never stored on the phone. */
export function usePatientSearch(text, options) {
  return usePagedQuery({
    queryKey: patientKeys.search(text),
    fetchPage: (cursor, signal) => listPatients(text ? { search: text } : { status: 'all', cursor }, signal),
    select: selectList,
    gcTime: 0,
    ...options,
  });
}

export function usePatient(patientId) {
  return useScreenQuery({
    queryKey: patientKeys.detail(patientId),
    queryFn: ({ signal }) => getPatient(patientId, signal),
  });
}

export function useCreateVisit() {
  return useMutation({ mutationFn: createVisit });
}

export function useFinishVisit(visitId) {
  return useMutation({ mutationFn: (outcome) => finishVisit(visitId, outcome) });
}
