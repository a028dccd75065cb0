import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['NationalSettings']>}
 */
export async function getNationalSettings(signal) {
  const response = await httpClient.get('/national/settings', { signal });
  return response.data;
}

/** @param {Schemas['NationalCredentialsInput']} input */
export async function saveNationalCredentials(input) {
  await httpClient.put('/national/credentials', input);
}

export async function deleteNationalCredentials() {
  await httpClient.delete('/national/credentials');
}

/** @returns {Promise<Schemas['NationalConnectionResult']>} */
export async function testNationalConnection() {
  const response = await httpClient.post('/national/connection-test');
  return response.data;
}

/**
 * @param {string} userId
 * @param {string} nationalId An empty string removes the national ID.
 */
export async function setClinicianNationalId(userId, nationalId) {
  await httpClient.put(`/national/clinicians/${userId}`, { nationalId });
}
