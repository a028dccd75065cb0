import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {string} patientId
 * @param {import('../api/schema').operations['getPatientHistory']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['Chart']>}
 */
export async function getPatientHistory(patientId, params, signal) {
  const response = await httpClient.get(`/patients/${patientId}/history`, { params, signal });
  return response.data;
}

/**
 * @param {string} visitId
 * @param {import('../api/schema').operations['getVisitRecord']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['Chart']>}
 */
export async function getVisitRecord(visitId, params, signal) {
  const response = await httpClient.get(`/visits/${visitId}/record`, { params, signal });
  return response.data;
}

/**
 * @param {Schemas['ChartOpenInput']} input
 * @param {string} token
 */
export async function recordChartOpen(input, token) {
  await httpClient.post('/chart-opens', input, { token });
}

/**
 * @param {string} patientId
 * @param {Schemas['AllergyInput']} input
 * @returns {Promise<Schemas['Allergies']>}
 */
export async function addAllergy(patientId, input) {
  const response = await httpClient.post(`/patients/${patientId}/allergies`, input);
  return response.data;
}

/**
 * @param {string} allergyId
 * @param {string} reason
 * @returns {Promise<Schemas['Allergies']>}
 */
export async function removeAllergy(allergyId, reason) {
  const response = await httpClient.post(`/allergies/${allergyId}/remove`, { reason });
  return response.data;
}

/**
 * @param {string} patientId
 * @returns {Promise<Schemas['Allergies']>}
 */
export async function confirmNoKnownAllergies(patientId) {
  const response = await httpClient.post(`/patients/${patientId}/no-known-allergies`);
  return response.data;
}
