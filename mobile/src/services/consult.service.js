import { httpClient } from '../api/httpClient';
import { uploadAttachment } from './attachment.service';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const DOWNLOAD_TIMEOUT_MS = 90_000;

/**
 * @param {string} patientId
 * @returns {Promise<Schemas['PatientAccount']>}
 */
export async function getPatientAccount(patientId, signal) {
  const response = await httpClient.get(`/patients/${patientId}/account-link`, { signal });
  return response.data;
}

/**
 * @param {string} patientId
 * @param {Schemas['AccountLinkInput']} input
 * @returns {Promise<Schemas['PatientAccount']>}
 */
export async function createAccountLink(patientId, input) {
  const response = await httpClient.post(`/patients/${patientId}/account-link`, input);
  return response.data;
}

/**
 * @param {string} patientId
 */
export async function removeAccountLink(patientId) {
  await httpClient.delete(`/patients/${patientId}/account-link`);
}

/**
 * @param {{ period: Schemas['ConsultPeriod'], cursor?: string }} params
 * @returns {Promise<Schemas['ConsultList']>}
 */
export async function listConsults(params, signal) {
  const response = await httpClient.get('/consults', { params, signal });
  return response.data;
}

/**
 * @param {{ period: Schemas['ConsultPeriod'], cursor?: string }} params
 * @returns {Promise<Schemas['ConsultList']>}
 */
export async function listMyConsults(params, signal) {
  const response = await httpClient.get('/my-consults', { params, signal });
  return response.data;
}

/**
 * @param {string} date
 * @returns {Promise<Schemas['BookedSlotList']>}
 */
export async function listBookedSlots(date, signal) {
  const response = await httpClient.get('/booked-slots', { params: { date }, signal });
  return response.data;
}

/**
 * @param {Schemas['ConsultInput']} input
 * @returns {Promise<Schemas['Consult']>}
 */
export async function bookConsult(input) {
  const response = await httpClient.post('/consults', input);
  return response.data;
}

/**
 * @param {string} consultId
 * @returns {Promise<Schemas['ConsultRoom']>}
 */
export async function getConsultRoom(consultId, signal) {
  const response = await httpClient.get(`/consults/${consultId}`, { signal });
  return response.data;
}

/**
 * @param {string} consultId
 * @param {'move' | 'cancel' | 'no-show' | 'start' | 'end'} action
 * @param {Schemas['ConsultSlotInput'] | Schemas['EndConsultInput']} [input] For `move` and `end`.
 * @returns {Promise<Schemas['Consult']>}
 */
export async function changeConsult(consultId, action, input) {
  const response = await httpClient.post(`/consults/${consultId}/${action}`, input);
  return response.data;
}

/**
 * @param {string} consultId
 * @param {number} afterSequence
 * @returns {Promise<Schemas['ConsultMessagePage']>}
 */
export async function listConsultMessages(consultId, afterSequence, signal) {
  const response = await httpClient.get(`/consults/${consultId}/messages`, {
    params: { after: afterSequence },
    signal,
  });
  return response.data;
}

/**
 * @param {string} consultId
 * @param {Schemas['ConsultMessageInput']} input
 * @returns {Promise<Schemas['ConsultMessage']>}
 */
export async function sendConsultMessage(consultId, input) {
  const response = await httpClient.post(`/consults/${consultId}/messages`, input);
  return response.data;
}

/**
 * @param {string} consultId
 * @param {string} attachmentId
 * @param {import('../lib/imageAdapters').LocalFile} file
 * @returns {Promise<Schemas['Attachment']>}
 */
export function uploadConsultAttachment(consultId, attachmentId, file) {
  return uploadAttachment(`/consults/${consultId}/attachments`, attachmentId, file);
}

export function buildConsultAttachmentPath(consultId, attachmentId) {
  return `/consults/${consultId}/attachments/${attachmentId}`;
}

/** @returns {Promise<Uint8Array>} */
export async function downloadConsultAttachment(consultId, attachmentId) {
  const options = { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS };
  const response = await httpClient.get(buildConsultAttachmentPath(consultId, attachmentId), options);
  return new Uint8Array(response.data);
}
