import { useMutation } from '@tanstack/react-query';

import {
  bookConsult,
  changeConsult,
  createAccountLink,
  getPatientAccount,
  listBookedSlots,
  listConsults,
  listMyConsults,
  removeAccountLink,
} from '../../services/consult.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const UPCOMING_POLL_INTERVAL_MS = 15_000;

export const consultKeys = {
  all: ['consults'],
  account: (patientId) => [...consultKeys.all, 'account', patientId],
  list: (participant, period) => [...consultKeys.all, 'list', participant, period],
  slots: (date) => [...consultKeys.all, 'slots', date],
  room: (consultId) => [...consultKeys.all, 'room', consultId],
  messages: (consultId) => [...consultKeys.all, 'messages', consultId],
};

export function usePatientAccount(patientId) {
  return useScreenQuery({
    queryKey: consultKeys.account(patientId),
    queryFn: ({ signal }) => getPatientAccount(patientId, signal),
  });
}

export function useCreateAccountLink(patientId) {
  return useMutation({ mutationFn: (input) => createAccountLink(patientId, input) });
}

export function useRemoveAccountLink(patientId) {
  return useMutation({ mutationFn: () => removeAccountLink(patientId) });
}

/** Lists the consults in which the user is the `participant`: `doctor` or `patient`. */
export function useConsults(participant, period) {
  const listPage = participant === 'doctor' ? listConsults : listMyConsults;
  return usePagedQuery({
    queryKey: consultKeys.list(participant, period),
    fetchPage: (cursor, signal) => listPage({ period, cursor }, signal),
    refetchInterval: period === 'upcoming' && UPCOMING_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useBookedSlots(date) {
  return useScreenQuery({
    queryKey: consultKeys.slots(date),
    queryFn: async ({ signal }) => (await listBookedSlots(date, signal)).items,
  });
}

export function useBookConsult() {
  return useMutation({ mutationFn: bookConsult });
}

/** `action` is `move`, `cancel`, `no-show` or `start`. */
export function useChangeConsult(consultId, action) {
  return useMutation({ mutationFn: (input) => changeConsult(consultId, action, input) });
}
