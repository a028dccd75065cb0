import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { searchCodes, searchPatientRecord } from '../../services/search.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const RECORD_MATCH_TIME_MS = 60_000;

const searchKeys = {
  codes: (params) => ['codes', params],
  record: (patientId, text) => ['recordMatches', patientId, text],
};

/** Lists the user's recent codes while `text` is empty. Only that list is stored on the phone. */
export function useCodeSearch(system, text) {
  const { i18n } = useTranslation();
  const params = { system, search: text || undefined, language: i18n.language };
  return useScreenQuery({
    queryKey: searchKeys.codes(params),
    queryFn: ({ signal }) => searchCodes(params, signal),
    placeholderData: keepPreviousData,
    ...(text ? { gcTime: 0 } : { meta: { persist: true } }),
  });
}

/** The server audits each request, so returning from a match does not repeat it. It is never stored on the phone. */
export function useRecordSearch(patientId, text, options) {
  return usePagedQuery({
    queryKey: searchKeys.record(patientId, text),
    fetchPage: (cursor, signal) => searchPatientRecord(patientId, { search: text, cursor }, signal),
    staleTime: RECORD_MATCH_TIME_MS,
    gcTime: RECORD_MATCH_TIME_MS,
    ...options,
  });
}
