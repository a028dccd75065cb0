import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['PriceList']>}
 */
export async function listOrderableTests(signal) {
  const response = await httpClient.get('/tests', { signal });
  return response.data;
}

/**
 * @param {Schemas['OrderInput']} input
 * @returns {Promise<Schemas['OrderList']>}
 */
export async function createOrders(input) {
  const response = await httpClient.post('/orders', input);
  return response.data;
}

/**
 * @param {import('../api/schema').operations['listOrders']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['OrderQueue']>}
 */
export async function listOrders(params, signal) {
  const response = await httpClient.get('/orders', { params, signal });
  return response.data;
}

/**
 * @param {string} patientId
 * @param {import('../api/schema').operations['listPatientOrders']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['OrderPage']>}
 */
export async function listPatientOrders(patientId, params, signal) {
  const response = await httpClient.get(`/patients/${patientId}/orders`, { params, signal });
  return response.data;
}

/**
 * @param {string} orderId
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['OrderRecord']>}
 */
export async function getOrder(orderId, signal) {
  const response = await httpClient.get(`/orders/${orderId}`, { signal });
  return response.data;
}

/**
 * @param {string} orderId
 * @returns {Promise<Schemas['Order']>}
 */
export async function startOrder(orderId) {
  const response = await httpClient.post(`/orders/${orderId}/start`);
  return response.data;
}

/**
 * @param {string} orderId
 * @param {string} reason
 * @returns {Promise<Schemas['Order']>}
 */
export async function cancelOrder(orderId, reason) {
  const response = await httpClient.post(`/orders/${orderId}/cancel`, { reason });
  return response.data;
}

/**
 * @param {string} orderId
 * @param {string} reason
 * @returns {Promise<Schemas['Order']>}
 */
export async function rejectOrder(orderId, reason) {
  const response = await httpClient.post(`/orders/${orderId}/reject`, { reason });
  return response.data;
}

/**
 * @param {string} orderId
 * @param {Schemas['ResultInput']} input
 * @returns {Promise<Schemas['Order']>}
 */
export async function recordResult(orderId, input) {
  const response = await httpClient.post(`/orders/${orderId}/results`, input);
  return response.data;
}

/**
 * @param {Schemas['ResultReview'][]} items
 */
export async function reviewResults(items) {
  await httpClient.post('/result-reviews', { items });
}
