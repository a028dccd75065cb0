import { MONITORED_UNIT_KINDS } from '../constants/roles';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @param {Schemas['Visit']} visit */
export function isVisitActive(visit) {
  return visit.status === 'registered' || visit.status === 'inCare';
}

function compareLatestFirst(a, b) {
  return Date.parse(b.takenAt) - Date.parse(a.takenAt);
}

/** Returns a record's readings that are not voided, latest first. */
export function listValidReadings(record) {
  return record.vitals.filter((reading) => !reading.voidedAt);
}

/** Returns when the next reading is due, in milliseconds, or null where vitals do not fall due. */
export function getDueTime(visit, latestReading) {
  if (!isVisitActive(visit) || !MONITORED_UNIT_KINDS.includes(visit.unitKind)) return null;
  return Date.parse(latestReading?.dueAt ?? visit.openedAt);
}

/** Returns `record` with a reading (`kind` is `vitals`) or a note (`draft`) added or replaced, if it is of that visit. */
export function addEntryToRecord(record, kind, entry) {
  if (entry.visitId !== record.visit.id) return record;
  if (kind === 'draft') {
    const isSigned = record.encounters.some(({ id, status }) => id === entry.id && status === 'signed');
    return isSigned
      ? record
      : { ...record, encounters: [entry, ...record.encounters.filter(({ id }) => id !== entry.id)] };
  }
  if (record.vitals.some(({ id }) => id === entry.id)) return record;
  const vitals = [entry, ...record.vitals].sort(compareLatestFirst);
  const isLatest = vitals[0] === entry && entry.unscoredReason !== 'child';
  return { ...record, vitals, pregnant: isLatest ? entry.unscoredReason === 'pregnancy' : record.pregnant };
}

/** Returns a patient list item with `reading` as its latest, if it is of that visit and was taken later. */
export function addReadingToListItem(item, reading) {
  const latest = item.clinical?.latestVitals;
  if (item.visit?.id !== reading.visitId || (latest && compareLatestFirst(reading, latest) >= 0)) return item;
  const previousEws = latest?.incomplete ? undefined : latest?.ews;
  return { ...item, clinical: { ...item.clinical, latestVitals: reading, previousEws } };
}

function listSignedDiagnoses(record) {
  return record.encounters.filter((note) => note.status === 'signed').flatMap((note) => note.diagnoses);
}

/** Returns the distinct signed diagnoses that are not withdrawn. The first is the latest primary diagnosis, if any. */
export function listDiagnoses(record) {
  const diagnoses = listSignedDiagnoses(record).filter(({ withdrawn }) => !withdrawn);
  const primaryFirst = [...diagnoses.filter(({ primary }) => primary), ...diagnoses];
  return primaryFirst.filter(({ icd10 }, index) => primaryFirst.findIndex((other) => other.icd10 === icd10) === index);
}

/** Returns the `{ icd10, text }` of the diagnoses of `record` that `note` withdraws. */
export function listWithdrawals(record, note) {
  const diagnoses = listSignedDiagnoses(record);
  return (note.withdrawnIcd10Codes ?? []).map((icd10) => ({
    icd10,
    text: diagnoses.find((diagnosis) => diagnosis.icd10 === icd10)?.text ?? '',
  }));
}

/** Returns the procedures of a record's signed notes. */
export function listProcedures(record) {
  return record.encounters.filter((note) => note.status === 'signed').flatMap((note) => note.procedures);
}

/** Returns the addenda of `note` that the user may see, oldest first. */
export function listAddenda(record, note) {
  return record.encounters.filter(({ addendumToId }) => addendumToId === note.id).reverse();
}
