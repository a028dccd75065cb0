import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['FacilityInput']} input
 * @returns {Promise<Schemas['Facility']>}
 */
export async function createFacility(input) {
  const response = await httpClient.post('/facilities', input);
  return response.data;
}

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['Home']>}
 */
export async function getHome(signal) {
  const response = await httpClient.get('/home', { signal });
  return response.data;
}

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['DoctorList']>}
 */
export async function listDoctors(signal) {
  const response = await httpClient.get('/doctors', { signal });
  return response.data;
}

/**
 * @param {string} unitId
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['BedList']>}
 */
export async function listBeds(unitId, signal) {
  const response = await httpClient.get('/beds', { params: { unit: unitId }, signal });
  return response.data;
}
