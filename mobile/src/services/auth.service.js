import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @param {Schemas['SignInCodeInput']} input */
export async function requestSignInCode(input) {
  await httpClient.post('/auth/request-code', input);
}

/**
 * @param {Schemas['VerificationInput']} input
 * @returns {Promise<Schemas['Session']>}
 */
export async function verifySignInCode(input) {
  const response = await httpClient.post('/auth/verify', input);
  return response.data;
}

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['Session']>}
 */
export async function getSession(signal) {
  const response = await httpClient.get('/auth/session', { signal });
  return response.data;
}

/**
 * @param {string} facilityId
 * @returns {Promise<Schemas['Session']>}
 */
export async function selectFacility(facilityId) {
  const response = await httpClient.post('/auth/select-facility', { facilityId });
  return response.data;
}

/** @param {string} token */
export async function revokeSession(token) {
  await httpClient.post('/auth/sign-out', undefined, { token });
}
