import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['PriceList']>}
 */
export async function listPriceListEntries(signal) {
  const response = await httpClient.get('/price-list', { signal });
  return response.data;
}

/**
 * @param {string} entryId
 * @param {Schemas['PriceListEntryInput']} input
 * @returns {Promise<Schemas['PriceListEntry']>}
 */
export async function savePriceListEntry(entryId, input) {
  const response = await httpClient.put(`/price-list/${entryId}`, input);
  return response.data;
}

/**
 * @param {string} entryId
 */
export async function removePriceListEntry(entryId) {
  await httpClient.delete(`/price-list/${entryId}`);
}

/**
 * @param {Schemas['Language']} language
 * @returns {Promise<Schemas['PriceList']>}
 */
export async function loadStarterTests(language) {
  const response = await httpClient.post('/starter-tests', { language });
  return response.data;
}
