import { httpClient } from '../api/httpClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {{ status: Schemas['SyncStatus'], target?: Schemas['SyncTarget'], cursor?: string }} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['SyncVisitList']>}
 */
export async function listSyncVisits(params, signal) {
  const response = await httpClient.get('/sync-visits', { params, signal });
  return response.data;
}

/**
 * @param {{ visit?: string, cursor?: string }} params
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['SyncJobList']>}
 */
export async function listSyncJobs(params, signal) {
  const response = await httpClient.get('/sync-jobs', { params, signal });
  return response.data;
}

/**
 * @param {string} jobId
 * @returns {Promise<Schemas['SyncJob']>}
 */
export async function retrySyncJob(jobId) {
  const response = await httpClient.post(`/sync-jobs/${jobId}/retry`);
  return response.data;
}

/**
 * @param {Schemas['SyncRetryInput']} input
 * @returns {Promise<Schemas['SyncRetryResult']>}
 */
export async function retryAllSyncJobs(input) {
  const response = await httpClient.post('/sync-jobs/retry-all', input);
  return response.data;
}
