import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */
/** @typedef {import('../api/schema').operations} Operations */

/**
 * @param {Operations['listItems']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['ItemList']>}
 */
export async function listItems(params, signal) {
  const response = await httpClient.get('/items', { params, signal });
  return response.data;
}

/**
 * @param {Schemas['ItemInput']} input
 * @returns {Promise<Schemas['Item']>}
 */
export async function createItem(input) {
  const response = await httpClient.post('/items', input);
  return response.data;
}

/**
 * @param {Schemas['ItemInput']} input
 * @returns {Promise<Schemas['Item']>}
 */
export async function updateItem(input) {
  const response = await httpClient.put(`/items/${input.id}`, input);
  return response.data;
}

/**
 * @param {string} itemId
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['ItemStock']>}
 */
export async function getItemStock(itemId, signal) {
  const response = await httpClient.get(`/items/${itemId}/stock`, { signal });
  return response.data;
}

/**
 * @param {string} itemId
 * @param {Operations['listStockMoves']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['StockMoveList']>}
 */
export async function listStockMoves(itemId, params, signal) {
  const response = await httpClient.get(`/items/${itemId}/moves`, { params, signal });
  return response.data;
}

/**
 * @param {Operations['listStock']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['StockList']>}
 */
export async function listStock(params, signal) {
  const response = await httpClient.get('/stock', { params, signal });
  return response.data;
}

/**
 * @param {Schemas['StockAdjustmentInput']} input
 * @returns {Promise<Schemas['StockMove']>}
 */
export async function adjustStock(input) {
  const response = await httpClient.post('/stock-adjustments', input);
  return response.data;
}

/**
 * @param {Operations['listGoodsReceipts']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['GoodsReceiptList']>}
 */
export async function listGoodsReceipts(params, signal) {
  const response = await httpClient.get('/goods-receipts', { params, signal });
  return response.data;
}

/**
 * @param {Schemas['GoodsReceiptInput']} input
 * @returns {Promise<Schemas['GoodsReceipt']>}
 */
export async function createGoodsReceipt(input) {
  const response = await httpClient.post('/goods-receipts', input);
  return response.data;
}

/**
 * @param {Operations['listTransfers']['parameters']['query']} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['TransferList']>}
 */
export async function listTransfers(params, signal) {
  const response = await httpClient.get('/transfers', { params, signal });
  return response.data;
}

/**
 * @param {Schemas['TransferInput']} input
 * @returns {Promise<Schemas['Transfer']>}
 */
export async function sendTransfer(input) {
  const response = await httpClient.post('/transfers', input);
  return response.data;
}

/**
 * @param {string} transferId
 * @returns {Promise<Schemas['Transfer']>}
 */
export async function receiveTransfer(transferId) {
  const response = await httpClient.post(`/transfers/${transferId}/receive`);
  return response.data;
}
