import { useMutation } from '@tanstack/react-query';

import {
  deleteNationalCredentials,
  getNationalSettings,
  saveNationalCredentials,
  setClinicianNationalId,
  testNationalConnection,
} from '../../services/national.service';
import { useScreenQuery } from './useScreenQuery';

const nationalKeys = { settings: ['national', 'settings'] };

export function useNationalSettings() {
  return useScreenQuery({ queryKey: nationalKeys.settings, queryFn: ({ signal }) => getNationalSettings(signal) });
}

export function useSaveNationalCredentials() {
  return useMutation({ mutationFn: saveNationalCredentials });
}

export function useDeleteNationalCredentials() {
  return useMutation({ mutationFn: deleteNationalCredentials });
}

export function useTestNationalConnection() {
  return useMutation({ mutationFn: testNationalConnection, meta: { invalidates: false } });
}

export function useSetClinicianNationalId(userId) {
  return useMutation({ mutationFn: (nationalId) => setClinicianNationalId(userId, nationalId) });
}
