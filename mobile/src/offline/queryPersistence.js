import { hydrate } from '@tanstack/react-query';

import { createId } from '../lib/adapters';
import { reportError } from '../lib/crashReporting';
import { readRecords, removeRecords, removeRecordsByPrefix, writeRecord } from './encryptedStorage';

const ROW_PREFIX = 'cache:';
/** Raise this when a cached response changes shape. Rows of another version are dropped and fetched again. */
const FORMAT_VERSION = 1;
const MAX_AGE_MS = 72 * 60 * 60 * 1000;
// Lengths are in JSON characters; encryption adds a third. Android cannot read a row above 2 MB.
export const MAX_ROW_LENGTH = 1_000_000;
export const MAX_TOTAL_LENGTH = 12_000_000;

/** The stored rows by query hash, least recently written first. Row keys are random, so they reveal nothing. */
let rows = new Map();
let activeScope = null;

/** Erases the stored cache, and stops writing to it until the next `restoreCache`. */
export function eraseCache() {
  activeScope = null;
  return evictAllRows();
}

/** Frees the cache's storage. Later responses are stored again. */
export function evictAllRows() {
  rows = new Map();
  return removeRecordsByPrefix(ROW_PREFIX);
}

/** Loads the rows of `scope` into `queryClient`, and erases every other row. */
export async function restoreCache(queryClient, scope) {
  activeScope = null;
  const records = await readRecords(ROW_PREFIX);
  const isUsable = ({ value }) =>
    value?.formatVersion === FORMAT_VERSION &&
    value.scope === scope &&
    Date.now() - value.query.state.dataUpdatedAt < MAX_AGE_MS;
  const usableRecords = records
    .filter(isUsable)
    .sort((a, b) => a.value.query.state.dataUpdatedAt - b.value.query.state.dataUpdatedAt);

  rows = new Map(usableRecords.map(({ rowKey, value }) => [value.query.queryHash, { rowKey, length: value.length }]));
  activeScope = scope;
  hydrate(queryClient, { queries: usableRecords.map(({ value }) => value.query) });
  await removeRecords(records.filter((record) => !isUsable(record)).map(({ rowKey }) => rowKey));
}

/** Stores each new result of a query that has `meta: { persist: true }`. Returns the unsubscribe function. */
export function persistQueries(queryClient, scope) {
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && query.meta?.persist && scope === activeScope) {
      storeQuery(query, scope).catch(reportError);
    }
  });
}

async function storeQuery({ queryKey, queryHash, meta, state }, scope) {
  const rowKey = rows.get(queryHash)?.rowKey ?? ROW_PREFIX + createId();
  const length = JSON.stringify(state.data).length;
  rows.delete(queryHash);
  if (length > MAX_ROW_LENGTH) return removeRecords([rowKey]);

  rows.set(queryHash, { rowKey, length });
  const query = { queryKey, queryHash, meta, state: { ...state, fetchStatus: 'idle' } };
  await Promise.all([evictOldestRows(), writeRecord(rowKey, { formatVersion: FORMAT_VERSION, scope, length, query })]);
}

function evictOldestRows() {
  let totalLength = [...rows.values()].reduce((sum, row) => sum + row.length, 0);
  const evictedKeys = [];
  for (const [queryHash, row] of rows) {
    if (totalLength <= MAX_TOTAL_LENGTH) break;
    rows.delete(queryHash);
    evictedKeys.push(row.rowKey);
    totalLength -= row.length;
  }
  return removeRecords(evictedKeys);
}
