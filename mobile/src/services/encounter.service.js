import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {string} encounterId
 * @param {Schemas['EncounterInput']} input
 * @param {string} token
 * @returns {Promise<Schemas['Encounter']>}
 */
export async function saveEncounter(encounterId, input, token) {
  const response = await httpClient.put(`/encounters/${encounterId}`, input, { token });
  return response.data;
}

/**
 * @param {string} encounterId
 * @param {number} version
 * @returns {Promise<Schemas['Encounter']>}
 */
export async function signEncounter(encounterId, version) {
  const response = await httpClient.post(`/encounters/${encounterId}/sign`, { version });
  return response.data;
}

/** @param {string} encounterId */
export async function discardEncounter(encounterId) {
  await httpClient.delete(`/encounters/${encounterId}`);
}

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['EncounterDraftList']>}
 */
export async function listEncounterDrafts(signal) {
  const response = await httpClient.get('/encounter-drafts', { signal });
  return response.data;
}
