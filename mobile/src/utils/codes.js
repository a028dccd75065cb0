const CODE_PATTERNS = {
  icd10: /^([A-Z]\d{2})[.,]?(\d{1,2})?$/,
  icd9cm: /^(\d{2})[.,]?(\d{1,3})?$/,
};

/** Returns the code of `system` in `text`, or undefined: "e119" and "E11,9" give E11.9. It stays a string. */
export function parseCode(system, text) {
  const match = text.replace(/\s/g, '').toUpperCase().match(CODE_PATTERNS[system]);
  return match?.slice(1).filter(Boolean).join('.');
}
