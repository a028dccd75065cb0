import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {string} patientId
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['Registration']>}
 */
export async function getRegistration(patientId, signal) {
  const response = await httpClient.get(`/patients/${patientId}/registration`, { signal });
  return response.data;
}

/**
 * @param {Schemas['PatientInput']} input
 * @returns {Promise<Schemas['Patient']>}
 */
export async function updatePatient(input) {
  const response = await httpClient.put(`/patients/${input.id}`, input);
  return response.data;
}

/**
 * @param {Schemas['UnidentifiedPatientInput']} input
 * @returns {Promise<Schemas['Patient']>}
 */
export async function createUnidentifiedPatient(input) {
  const response = await httpClient.post('/unidentified-patients', input);
  return response.data;
}

/**
 * @param {Schemas['PatientMergeInput']} input
 * @returns {Promise<Schemas['Registration']>}
 */
export async function mergePatients(input) {
  const response = await httpClient.post('/patient-merges', input);
  return response.data;
}

/**
 * @param {string} mergeId
 * @returns {Promise<Schemas['Registration']>}
 */
export async function undoPatientMerge(mergeId) {
  const response = await httpClient.post(`/patient-merges/${mergeId}/undo`);
  return response.data;
}

/**
 * @param {import('../api/schema').operations['listVisits']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['VisitList']>}
 */
export async function listVisits(params, signal) {
  const response = await httpClient.get('/visits', { params, signal });
  return response.data;
}

/**
 * @param {string} visitId
 * @param {Schemas['VisitMoveInput']} input
 * @returns {Promise<Schemas['Visit']>}
 */
export async function moveVisit(visitId, input) {
  const response = await httpClient.post(`/visits/${visitId}/moves`, input);
  return response.data;
}

/**
 * @param {string} visitId
 * @param {string} reason
 * @returns {Promise<Schemas['Visit']>}
 */
export async function cancelVisit(visitId, reason) {
  const response = await httpClient.post(`/visits/${visitId}/cancel`, { reason });
  return response.data;
}
