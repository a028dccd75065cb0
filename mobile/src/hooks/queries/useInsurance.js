import { useMutation } from '@tanstack/react-query';

import {
  changePayer,
  checkEligibility,
  getInsuranceSettings,
  getVisitInsurance,
  recheckEligibility,
  saveInsuranceCredentials,
  setSep,
  testInsuranceConnection,
} from '../../services/insurance.service';
import { useScreenQuery } from './useScreenQuery';

const JOB_POLL_INTERVAL_MS = 3_000;

const insuranceKeys = {
  visit: (visitId) => ['insurance', 'visit', visitId],
  settings: ['insurance', 'settings'],
};

function isWaitingForJob({ visit, sepStatus }) {
  return visit.eligibility === 'recheck' || sepStatus === 'unverified';
}

export function useVisitInsurance(visitId) {
  return useScreenQuery({
    queryKey: insuranceKeys.visit(visitId),
    queryFn: ({ signal }) => getVisitInsurance(visitId, signal),
    refetchInterval: ({ state }) => (state.data && isWaitingForJob(state.data) ? JOB_POLL_INTERVAL_MS : false),
  });
}

export function useCheckEligibility() {
  return useMutation({ mutationFn: checkEligibility, meta: { invalidates: false } });
}

export function useRecheckEligibility(visitId) {
  return useMutation({ mutationFn: () => recheckEligibility(visitId) });
}

export function useChangePayer(visitId) {
  return useMutation({ mutationFn: (payer) => changePayer(visitId, payer) });
}

export function useSetSep(visitId) {
  return useMutation({ mutationFn: (input) => setSep(visitId, input) });
}

export function useInsuranceSettings() {
  return useScreenQuery({ queryKey: insuranceKeys.settings, queryFn: ({ signal }) => getInsuranceSettings(signal) });
}

export function useSaveInsuranceCredentials() {
  return useMutation({ mutationFn: saveInsuranceCredentials });
}

export function useTestInsuranceConnection() {
  return useMutation({ mutationFn: testInsuranceConnection, meta: { invalidates: false } });
}
