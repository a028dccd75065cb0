import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['VitalSignInput']} input
 * @param {string} token
 * @returns {Promise<Schemas['VitalSign']>}
 */
export async function recordVitals(input, token) {
  const response = await httpClient.post('/vitals', input, { token });
  return response.data;
}

/**
 * @param {string} readingId
 * @param {string} reason
 * @returns {Promise<Schemas['VitalSign']>}
 */
export async function voidVitals(readingId, reason) {
  const response = await httpClient.post(`/vitals/${readingId}/void`, { reason });
  return response.data;
}

/**
 * @param {string} visitId
 * @param {string} cursor
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['VitalSignList']>}
 */
export async function listVitals(visitId, cursor, signal) {
  const response = await httpClient.get(`/visits/${visitId}/vitals`, { params: { cursor }, signal });
  return response.data;
}

/**
 * @param {string} visitId
 * @param {1 | 2} spo2Scale
 */
export async function setSpo2Scale(visitId, spo2Scale) {
  await httpClient.put(`/visits/${visitId}/spo2-scale`, { spo2Scale });
}

/**
 * @param {string} alertId
 * @param {Schemas['AlertResponseInput']} input
 */
export async function respondToAlert(alertId, input) {
  await httpClient.post(`/alerts/${alertId}/respond`, input);
}
