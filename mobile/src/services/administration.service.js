import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['FacilitySetup']>}
 */
export async function getFacilitySetup(signal) {
  const response = await httpClient.get('/facility', { signal });
  return response.data;
}

/**
 * @param {Schemas['FacilityDetailsInput']} input
 * @returns {Promise<Schemas['Facility']>}
 */
export async function updateFacility(input) {
  const response = await httpClient.put('/facility', input);
  return response.data;
}

/**
 * @param {Schemas['Module']} module
 * @param {boolean} enabled
 * @returns {Promise<Schemas['Facility']>}
 */
export async function setModuleEnabled(module, enabled) {
  const response = await httpClient.put(`/facility/modules/${module}`, { enabled });
  return response.data;
}

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['UnitList']>}
 */
export async function listUnits(signal) {
  const response = await httpClient.get('/units', { signal });
  return response.data;
}

/**
 * @param {Schemas['UnitInput']} input
 * @returns {Promise<Schemas['Unit']>}
 */
export async function createUnit(input) {
  const response = await httpClient.post('/units', input);
  return response.data;
}

/**
 * @param {string} unitId
 * @param {Schemas['NameAndActiveInput']} input
 * @returns {Promise<Schemas['Unit']>}
 */
export async function updateUnit(unitId, input) {
  const response = await httpClient.put(`/units/${unitId}`, input);
  return response.data;
}

/**
 * @param {string} unitId
 */
export async function deleteUnit(unitId) {
  await httpClient.delete(`/units/${unitId}`);
}

/**
 * @param {Schemas['BedBatchInput']} input
 * @returns {Promise<Schemas['BedList']>}
 */
export async function createBeds(input) {
  const response = await httpClient.post('/beds', input);
  return response.data;
}

/**
 * @param {string} bedId
 * @param {Schemas['NameAndActiveInput']} input
 */
export async function updateBed(bedId, input) {
  await httpClient.put(`/beds/${bedId}`, input);
}

/**
 * @param {string} bedId
 */
export async function deleteBed(bedId) {
  await httpClient.delete(`/beds/${bedId}`);
}

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['MemberList']>}
 */
export async function listMembers(signal) {
  const response = await httpClient.get('/members', { signal });
  return response.data;
}

/**
 * @param {Schemas['InvitationInput']} input
 * @returns {Promise<Schemas['Member']>}
 */
export async function inviteMember(input) {
  const response = await httpClient.post('/members', input);
  return response.data;
}

/**
 * @param {string} userId
 * @param {Schemas['MemberInput']} input
 * @returns {Promise<Schemas['Member']>}
 */
export async function updateMember(userId, input) {
  const response = await httpClient.put(`/members/${userId}`, input);
  return response.data;
}

/**
 * @param {import('../api/schema').operations['listAuditEntries']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['AuditEntryList']>}
 */
export async function listAuditEntries(params, signal) {
  const response = await httpClient.get('/audit-entries', { params, signal });
  return response.data;
}
