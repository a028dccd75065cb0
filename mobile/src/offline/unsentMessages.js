import { readRecords, removeRecords, removeRecordsByPrefix, writeRecord } from './encryptedStorage';

/**
 * The text of a consult message that the server has not confirmed. Its file is not stored.
 *
 * @typedef {{ id: string, senderId: string, consultId: string, text: string, hadFile: boolean, writtenAt: number }} UnsentMessage
 */

const ROW_PREFIX = 'unsent-message:';

/** @param {UnsentMessage} message */
export function storeUnsentMessage(message) {
  return writeRecord(ROW_PREFIX + message.id, message);
}

/** @returns {Promise<UnsentMessage[]>} The messages of `senderId` in `consultId`, oldest first. */
export async function listUnsentMessages(senderId, consultId) {
  const records = await readRecords(ROW_PREFIX);
  return records
    .map(({ value }) => value)
    .filter((message) => message?.senderId === senderId && message.consultId === consultId)
    .sort((a, b) => a.writtenAt - b.writtenAt);
}

export function removeUnsentMessages(messageIds) {
  return removeRecords(messageIds.map((id) => ROW_PREFIX + id));
}

export function eraseUnsentMessages() {
  return removeRecordsByPrefix(ROW_PREFIX);
}
