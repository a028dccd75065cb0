import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {import('../api/schema').operations['searchCodes']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['CodeMatchList']>}
 */
export async function searchCodes(params, signal) {
  const response = await httpClient.get('/codes', { params, signal });
  return response.data;
}

/**
 * @param {string} patientId
 * @param {import('../api/schema').operations['searchPatientRecord']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['RecordMatchList']>}
 */
export async function searchPatientRecord(patientId, params, signal) {
  const response = await httpClient.get(`/patients/${patientId}/record-matches`, { params, signal });
  return response.data;
}
