import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Print from 'expo-print';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { imageAdapters } from './imageAdapters';

const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

function decodeBase64(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** AES-256-GCM. `context` is authenticated, so a value cannot be moved to another row. */
const cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
  async encrypt(text, hexKey, context) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    const options = { additionalData: new TextEncoder().encode(context) };
    return (await aesEncryptAsync(new TextEncoder().encode(text), key, options)).combined('base64');
  },
  async decrypt(base64, hexKey, context) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    // On Android, fromCombined accepts only bytes.
    const sealedData = AESSealedData.fromCombined(decodeBase64(base64));
    const options = { additionalData: new TextEncoder().encode(context) };
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, key, options));
  },
};

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

async function deleteExports() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * The receiving app may read a file after the share sheet has closed, so it stays until the next share or sign-out.
 * @param {{ name: string, mimeType: string, content: string | Uint8Array }} file
 */
async function shareFile({ name, mimeType, content }) {
  await deleteExports();
  const file = new File(getExportDirectory(), name.replace(/[^\w. -]/g, '_'));
  file.create({ intermediates: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
}

/** @param {{ name: string, html: string }} document */
async function sharePdf({ name, html }) {
  const printedFile = new File((await Print.printToFileAsync({ html, ...A4_PAGE })).uri);
  const content = await printedFile.bytes();
  printedFile.delete();
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
}

async function printPdf({ html }) {
  try {
    await Print.printAsync({ html, ...A4_PAGE });
  } catch (error) {
    // iOS reports a cancelled print dialog with this code.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export function createDeviceAdapters() {
  // By default NetInfo polls a third party's URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    storage: AsyncStorage,
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
      removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
    cipher,
    ...imageAdapters,
    createId: randomUUID,
    subscribeToConnection: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    hasScreenLock: async () =>
      (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
    authenticateOwner: async (promptMessage) =>
      (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
    protectAppSwitcher: () =>
      Platform.OS === 'ios'
        ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
        : ScreenCapture.preventScreenCaptureAsync(),
    launchPdfPicker: async () => (await getDocumentAsync({ type: 'application/pdf' })).assets?.[0],
    shareFile,
    sharePdf,
    printPdf,
    deleteExports,
  };
}
