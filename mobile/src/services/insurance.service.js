import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['EligibilityInput']} input
 * @returns {Promise<Schemas['Eligibility']>}
 */
export async function checkEligibility(input) {
  const response = await httpClient.post('/insurance/eligibility', input);
  return response.data;
}

/**
 * @param {string} visitId
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['VisitInsurance']>}
 */
export async function getVisitInsurance(visitId, signal) {
  const response = await httpClient.get(`/visits/${visitId}/insurance`, { signal });
  return response.data;
}

/**
 * @param {string} visitId
 * @returns {Promise<Schemas['VisitInsurance']>}
 */
export async function recheckEligibility(visitId) {
  const response = await httpClient.post(`/visits/${visitId}/insurance/recheck`);
  return response.data;
}

/**
 * @param {string} visitId
 * @param {Schemas['SepInput']} input
 * @returns {Promise<Schemas['VisitInsurance']>}
 */
export async function setSep(visitId, input) {
  const response = await httpClient.put(`/visits/${visitId}/insurance/sep`, input);
  return response.data;
}

/**
 * @param {string} visitId
 * @param {Schemas['Payer']} payer
 * @returns {Promise<Schemas['VisitInsurance']>}
 */
export async function changePayer(visitId, payer) {
  const response = await httpClient.put(`/visits/${visitId}/payer`, { payer });
  return response.data;
}

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['InsuranceSettings']>}
 */
export async function getInsuranceSettings(signal) {
  const response = await httpClient.get('/insurance/settings', { signal });
  return response.data;
}

/**
 * @param {Schemas['InsuranceCredentialsInput']} input
 * @returns {Promise<Schemas['InsuranceSettings']>}
 */
export async function saveInsuranceCredentials(input) {
  const response = await httpClient.put('/insurance/settings', input);
  return response.data;
}

export async function testInsuranceConnection() {
  await httpClient.post('/insurance/settings/test');
}
