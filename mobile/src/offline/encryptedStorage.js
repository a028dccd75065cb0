import { getAdapters } from '../lib/adapters';

const ENCRYPTION_KEY_NAME = 'storage-key';

let lastOperation = Promise.resolve();

/** Runs storage operations one at a time, so that a slow write cannot overtake a later write or an erasure. */
function enqueueOperation(operation) {
  const adapters = getAdapters();
  const result = lastOperation.then(() => operation(adapters));
  lastOperation = result.catch(() => {});
  return result;
}

async function getEncryptionKey({ secureStorage, cipher }) {
  const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (storedKey) return storedKey;
  const key = await cipher.generateKey();
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, key);
  return key;
}

async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((rowKey) => rowKey.startsWith(prefix));
}

/** Encrypts and stores `value`. `rowKey` is stored in clear text, so it must not hold patient data. */
export function writeRecord(rowKey, value) {
  return enqueueOperation(async (adapters) => {
    const ciphertext = await adapters.cipher.encrypt(JSON.stringify(value), await getEncryptionKey(adapters), rowKey);
    await adapters.storage.setItem(rowKey, ciphertext);
  });
}

/** Returns the value of `rowKey`, or null if there is none. */
export function readRecord(rowKey) {
  return enqueueOperation(async (adapters) => {
    const ciphertext = await adapters.storage.getItem(rowKey);
    return (
      ciphertext && JSON.parse(await adapters.cipher.decrypt(ciphertext, await getEncryptionKey(adapters), rowKey))
    );
  });
}

/** Returns `{ rowKey, value }` for each row under `prefix`. `value` is null for a row that cannot be decrypted. */
export function readRecords(prefix) {
  return enqueueOperation(async (adapters) => {
    const key = await getEncryptionKey(adapters);
    const rows = await adapters.storage.multiGet(await listKeys(adapters.storage, prefix));
    return Promise.all(
      rows.map(async ([rowKey, ciphertext]) => ({
        rowKey,
        value: await adapters.cipher.decrypt(ciphertext, key, rowKey).then(JSON.parse, () => null),
      })),
    );
  });
}

export function removeRecords(rowKeys) {
  return enqueueOperation(async ({ storage }) => {
    if (rowKeys.length > 0) await storage.multiRemove(rowKeys);
  });
}

export function removeRecordsByPrefix(prefix) {
  return enqueueOperation(async ({ storage }) => {
    const rowKeys = await listKeys(storage, prefix);
    if (rowKeys.length > 0) await storage.multiRemove(rowKeys);
  });
}
