import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */
/** @typedef {import('../api/schema').operations} Operations */

/**
 * @param {Operations['searchMedicines']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['MedicineList']>}
 */
export async function searchMedicines(params, signal) {
  const response = await httpClient.get('/medicines', { params, signal });
  return response.data;
}

/**
 * @param {string} prescriptionId
 * @param {Schemas['PrescriptionDraftInput']} input
 * @returns {Promise<Schemas['Prescription']>}
 */
export async function savePrescriptionDraft(prescriptionId, input) {
  const response = await httpClient.put(`/prescriptions/${prescriptionId}`, input);
  return response.data;
}

/** @param {string} prescriptionId */
export async function discardPrescriptionDraft(prescriptionId) {
  await httpClient.delete(`/prescriptions/${prescriptionId}`);
}

/**
 * @param {Schemas['PrescriptionInput']} input
 * @returns {Promise<Schemas['Prescription']>}
 */
export async function submitPrescription(input) {
  const response = await httpClient.post('/prescriptions', input);
  return response.data;
}

/**
 * @param {string} prescriptionId
 * @param {Operations['getPrescription']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['PrescriptionDetail']>}
 */
export async function getPrescription(prescriptionId, params, signal) {
  const response = await httpClient.get(`/prescriptions/${prescriptionId}`, { params, signal });
  return response.data;
}

/**
 * @param {string} prescriptionId
 * @param {Schemas['ReasonInput']} input
 * @returns {Promise<Schemas['Prescription']>}
 */
export async function cancelPrescription(prescriptionId, input) {
  const response = await httpClient.post(`/prescriptions/${prescriptionId}/cancel`, input);
  return response.data;
}

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['PrescriptionQueue']>}
 */
export async function listReturnedPrescriptions(signal) {
  const response = await httpClient.get('/returned-prescriptions', { signal });
  return response.data;
}

/**
 * @param {Operations['listPrescriptions']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['PrescriptionQueue']>}
 */
export async function listPrescriptions(params, signal) {
  const response = await httpClient.get('/prescriptions', { params, signal });
  return response.data;
}

/**
 * @param {string} prescriptionId
 * @param {Operations['getDispensing']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['Dispensing']>}
 */
export async function getDispensing(prescriptionId, params, signal) {
  const response = await httpClient.get(`/prescriptions/${prescriptionId}/dispensing`, { params, signal });
  return response.data;
}

/**
 * @param {string} prescriptionId
 * @param {Schemas['DispenseInput']} input
 * @returns {Promise<Schemas['Dispensing']>}
 */
export async function dispensePrescription(prescriptionId, input) {
  const response = await httpClient.post(`/prescriptions/${prescriptionId}/dispense`, input);
  return response.data;
}

/**
 * @param {string} prescriptionId
 * @param {Schemas['ReasonInput']} input
 * @returns {Promise<Schemas['Prescription']>}
 */
export async function returnPrescription(prescriptionId, input) {
  const response = await httpClient.post(`/prescriptions/${prescriptionId}/return`, input);
  return response.data;
}

/**
 * @param {Operations['searchPharmacyPatients']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['PharmacyPatientList']>}
 */
export async function searchPharmacyPatients(params, signal) {
  const response = await httpClient.get('/pharmacy-patients', { params, signal });
  return response.data;
}

/**
 * @param {Schemas['PharmacyPatientInput']} input
 * @returns {Promise<Schemas['PatientIdentity']>}
 */
export async function createPharmacyPatient(input) {
  const response = await httpClient.post('/pharmacy-patients', input);
  return response.data;
}

/**
 * @param {Schemas['OutsidePrescriptionInput']} input
 * @returns {Promise<Schemas['Prescription']>}
 */
export async function recordOutsidePrescription(input) {
  const response = await httpClient.post('/outside-prescriptions', input);
  return response.data;
}
