import { createTestAdapters } from '../../test/adapters';
import { installAdapters } from '../lib/adapters';
import { createQueryClient } from '../lib/queryClient';
import { MAX_ROW_LENGTH, MAX_TOTAL_LENGTH, persistQueries, restoreCache } from './queryPersistence';

let queryClients;

beforeEach(() => {
  installAdapters(createTestAdapters());
  queryClients = [];
});

afterEach(() => queryClients.forEach((queryClient) => queryClient.clear()));

async function startApp(scope = 'nurse') {
  const queryClient = createQueryClient();
  queryClients.push(queryClient);
  persistQueries(queryClient, scope);
  await restoreCache(queryClient, scope);
  return queryClient;
}

function fetchData(queryClient, key, data, meta = { persist: true }) {
  return queryClient.fetchQuery({ queryKey: [key], queryFn: () => data, meta });
}

test('restores a persisted query with its age', async () => {
  const queryClient = await startApp();
  await fetchData(queryClient, 'chart', 'content');
  const { dataUpdatedAt } = queryClient.getQueryState(['chart']);
  expect((await startApp()).getQueryState(['chart'])).toMatchObject({ data: 'content', dataUpdatedAt });
});

test('does not store a query without meta.persist', async () => {
  await fetchData(await startApp(), 'search', 'content', {});
  expect((await startApp()).getQueryData(['search'])).toBeUndefined();
});

test('another scope erases the cache', async () => {
  await fetchData(await startApp('nurse'), 'chart', 'content');
  expect((await startApp('clerk')).getQueryData(['chart'])).toBeUndefined();
  expect((await startApp('nurse')).getQueryData(['chart'])).toBeUndefined();
});

test('evicts the oldest rows beyond the total limit', async () => {
  const queryClient = await startApp();
  const rowCount = MAX_TOTAL_LENGTH / MAX_ROW_LENGTH + 1;
  for (let index = 0; index < rowCount; index++) await fetchData(queryClient, index, 'x'.repeat(MAX_ROW_LENGTH - 2));

  const restoredKeys = (await startApp())
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);

  expect(restoredKeys).toHaveLength(rowCount - 1);
  expect(restoredKeys).not.toContain(0);
});
