import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** A self-hosted model can take longer than the general timeout. The server gives up after at most 65 s. */
const AI_TIMEOUT_MS = 70_000;

/**
 * @param {Schemas['SoapDraftInput']} input
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['SoapDraft']>}
 */
export async function draftSoapNote(input, signal) {
  const response = await httpClient.post('/ai/soap-draft', input, { signal, timeout: AI_TIMEOUT_MS });
  return response.data;
}

/**
 * @param {Schemas['HistorySummaryInput']} input
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['HistorySummary']>}
 */
export async function summarizeHistory(input, signal) {
  const response = await httpClient.post('/ai/history-summary', input, { signal, timeout: AI_TIMEOUT_MS });
  return response.data;
}
