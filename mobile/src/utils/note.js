export const SOAP_FIELDS = ['subjective', 'objective', 'assessment', 'plan'];

/** The text fields of a note, in reading order. */
export const NOTE_FIELDS = ['complaint', ...SOAP_FIELDS, 'carePlan'];

export const MAX_NOTE_FIELD_LENGTH = 10_000;

export function listFilledSections(note) {
  return NOTE_FIELDS.filter((field) => note[field].trim() !== '');
}

export function isNoteEmpty(note) {
  const { diagnoses, procedures, withdrawnIcd10Codes = [] } = note;
  return [listFilledSections(note), diagnoses, procedures, withdrawnIcd10Codes].every((list) => list.length === 0);
}
