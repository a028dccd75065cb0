import { httpClient } from '../api/httpClient';
import { getAdapters } from '../lib/adapters';
import { getToken } from '../store/session';

const UPLOAD_TIMEOUT_MS = 90_000;

/**
 * Sends `file` as an AttachmentInput to the upload route at `path`. A retry with the same `attachmentId` stores one file.
 * @param {string} path
 * @param {string} attachmentId
 * @param {import('../lib/imageAdapters').LocalFile} file
 */
export async function uploadAttachment(path, attachmentId, file) {
  const body = new FormData();
  body.append('id', attachmentId);
  body.append('file', await getAdapters().createFormFile(file));
  const response = await httpClient.post(path, body, {
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return response.data;
}

/**
 * Returns the expo-image source of the download route at `path`.
 * @param {string} path
 */
export function buildImageSource(path) {
  return { uri: getAdapters().serverUrl + path, headers: { Authorization: `Bearer ${getToken()}` } };
}
