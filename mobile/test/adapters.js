import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

const cipher = {
  generateKey: async () => randomBytes(32).toString('hex'),
  async encrypt(text, hexKey, context) {
    const iv = randomBytes(IV_LENGTH);
    const encryptor = createCipheriv('aes-256-gcm', Buffer.from(hexKey, 'hex'), iv).setAAD(Buffer.from(context));
    return Buffer.concat([iv, encryptor.update(text), encryptor.final(), encryptor.getAuthTag()]).toString('base64');
  },
  async decrypt(base64, hexKey, context) {
    const bytes = Buffer.from(base64, 'base64');
    const decryptor = createDecipheriv('aes-256-gcm', Buffer.from(hexKey, 'hex'), bytes.subarray(0, IV_LENGTH));
    decryptor.setAAD(Buffer.from(context)).setAuthTag(bytes.subarray(-TAG_LENGTH));
    return Buffer.concat([decryptor.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)), decryptor.final()]).toString();
  },
};

function createMemoryStorage() {
  const rows = new Map();
  return {
    rows,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

/** Returns the adapters of one phone. `setConnected` switches its network. Reuse them to simulate a restart. */
export function createTestAdapters(overrides) {
  let isConnected = true;
  let connectionListener;
  return {
    serverUrl: 'https://selasar.test',
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    cipher,
    createId: randomUUID,
    subscribeToConnection(listener) {
      connectionListener = listener;
      listener(isConnected);
      return () => (connectionListener = undefined);
    },
    setConnected(value) {
      isConnected = value;
      connectionListener?.(value);
    },
    requestCameraPermission: jest.fn(async () => true),
    launchImagePicker: jest.fn(async () => [{ uri: 'file:///cache/original.heic', width: 4032, height: 3024 }]),
    convertImage: async () => ({ uri: 'file:///cache/converted.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' }),
    createFormFile: async ({ uri }) => uri,
    deleteLocalFile: jest.fn(async () => {}),
    hasScreenLock: jest.fn(async () => false),
    authenticateOwner: jest.fn(async () => true),
    protectAppSwitcher: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    printPdf: jest.fn(async () => {}),
    deleteExports: jest.fn(async () => {}),
    ...overrides,
  };
}
