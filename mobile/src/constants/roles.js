export const CLINICIANS = ['doctor', 'nurse'];
export const CLINICIANS_AND_CLERKS = [...CLINICIANS, 'clerk'];

/** The unit kinds in which patients have visits. Each has a module of the same name. */
export const CARE_UNIT_KINDS = ['inpatient', 'emergency', 'outpatient'];

/** The unit kinds in which vitals fall due. */
export const MONITORED_UNIT_KINDS = ['inpatient', 'emergency'];
