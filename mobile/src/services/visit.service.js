import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['VisitInput']} input
 * @returns {Promise<Schemas['Visit']>}
 */
export async function createVisit(input) {
  const response = await httpClient.post('/visits', input);
  return response.data;
}

/**
 * @param {string} visitId
 * @param {Schemas['VisitOutcome']} outcome
 * @returns {Promise<Schemas['Visit']>}
 */
export async function finishVisit(visitId, outcome) {
  const response = await httpClient.post(`/visits/${visitId}/finish`, { outcome });
  return response.data;
}
