import { httpClient } from '../api/httpClient';
import { uploadAttachment } from './attachment.service';

export const QRIS_IMAGE_PATH = '/billing-settings/qris';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {{ filter?: Schemas['BillFilter'], search?: string, cursor?: string }} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['BillList']>}
 */
export async function listBills(params, signal) {
  const response = await httpClient.get('/bills', { params, signal });
  return response.data;
}

/**
 * @param {string} billId
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['Bill']>}
 */
export async function getBill(billId, signal) {
  const response = await httpClient.get(`/bills/${billId}`, { signal });
  return response.data;
}

/**
 * @param {string} billId
 * @param {Schemas['BillLineInput']} input
 * @returns {Promise<Schemas['Bill']>}
 */
export async function addBillLine(billId, input) {
  const response = await httpClient.post(`/bills/${billId}/lines`, input);
  return response.data;
}

/**
 * @param {string} lineId
 * @param {number} unitPrice
 * @returns {Promise<Schemas['Bill']>}
 */
export async function priceBillLine(lineId, unitPrice) {
  const response = await httpClient.put(`/bill-lines/${lineId}/price`, { unitPrice });
  return response.data;
}

/**
 * @param {string} lineId
 * @param {string} reason
 * @returns {Promise<Schemas['Bill']>}
 */
export async function voidBillLine(lineId, reason) {
  const response = await httpClient.post(`/bill-lines/${lineId}/void`, { reason });
  return response.data;
}

/**
 * @param {string} billId
 * @param {number} expectedTotal
 * @returns {Promise<Schemas['Bill']>}
 */
export async function issueInvoice(billId, expectedTotal) {
  const response = await httpClient.post(`/bills/${billId}/invoice`, { expectedTotal });
  return response.data;
}

/**
 * @param {string} billId
 * @param {Schemas['PaymentInput']} input
 * @returns {Promise<Schemas['Bill']>}
 */
export async function payBill(billId, input) {
  const response = await httpClient.post(`/bills/${billId}/pay`, input);
  return response.data;
}

/**
 * @param {string | undefined} cursor
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['ClaimList']>}
 */
export async function listClaims(cursor, signal) {
  const response = await httpClient.get('/claims', { params: { cursor }, signal });
  return response.data;
}

/**
 * @param {Schemas['ClaimExportInput']} input
 * @returns {Promise<Schemas['ClaimExport']>}
 */
export async function exportClaims(input) {
  const response = await httpClient.post('/claims/export', input);
  return response.data;
}

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['BillingSettings']>}
 */
export async function getBillingSettings(signal) {
  const response = await httpClient.get('/billing-settings', { signal });
  return response.data;
}

/**
 * @param {Schemas['BankAccount']} input
 * @returns {Promise<Schemas['BillingSettings']>}
 */
export async function saveBankAccount(input) {
  const response = await httpClient.put('/billing-settings', input);
  return response.data;
}

/** @returns {Promise<Schemas['BillingSettings']>} */
export async function removeQrisImage() {
  const response = await httpClient.delete(QRIS_IMAGE_PATH);
  return response.data;
}

/**
 * @param {string} attachmentId
 * @param {import('../lib/imageAdapters').LocalFile} file
 * @returns {Promise<Schemas['BillingSettings']>}
 */
export function uploadQrisImage(attachmentId, file) {
  return uploadAttachment(QRIS_IMAGE_PATH, attachmentId, file);
}
