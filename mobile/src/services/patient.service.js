import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {import('../api/schema').operations['listPatients']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['PatientList']>}
 */
export async function listPatients(params, signal) {
  const response = await httpClient.get('/patients', { params, signal });
  return response.data;
}

/**
 * @param {string} patientId
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['Patient']>}
 */
export async function getPatient(patientId, signal) {
  const response = await httpClient.get(`/patients/${patientId}`, { signal });
  return response.data;
}

/**
 * @param {Schemas['PatientInput']} input
 * @returns {Promise<Schemas['Patient']>}
 */
export async function createPatient(input) {
  const response = await httpClient.post('/patients', input);
  return response.data;
}
