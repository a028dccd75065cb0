import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { draftSoapNote, summarizeHistory } from '../../services/ai.service';

/** Sends one request on mount, and another only on `refetch`. Unmounting cancels it and forgets the answer. */
function useAiRequest(sendRequest, input) {
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: ['ai', useId()],
    queryFn: ({ signal }) => sendRequest({ ...input, language: i18n.language }, signal),
    gcTime: 0,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    meta: { isBackground: true },
  });
}

/** @param {import('../../api/schema').components['schemas']['SoapDraftInput']} input */
export function useSoapDraft(input) {
  return useAiRequest(draftSoapNote, input);
}

export function useHistorySummary(patientId) {
  return useAiRequest(summarizeHistory, { patientId });
}
