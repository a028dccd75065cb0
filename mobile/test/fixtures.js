export const ALL_MODULES = [
  'outpatient',
  'inpatient',
  'emergency',
  'laboratory',
  'radiology',
  'pharmacy',
  'billing',
  'telemedicine',
  'ai',
  'insurance',
  'nationalSync',
];

export const units = [
  { id: 'ward', name: 'Melati', kind: 'inpatient', active: true },
  { id: 'clinic', name: 'Poli Umum', kind: 'outpatient', active: true },
  { id: 'lab', name: 'Laboratorium', kind: 'lab', active: true },
  { id: 'pharmacy', name: 'Farmasi', kind: 'pharmacy', active: true },
];

export function getMinutesAgo(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function buildSession({
  roles = ['nurse'],
  modules = ALL_MODULES,
  userId = 'user-1',
  displayName = 'Ns. Dewi Anggraini',
} = {}) {
  const facility = {
    id: 'facility-1',
    name: 'RS Uji',
    type: 'hospital',
    timeZone: 'WIB',
    enabledModules: modules,
    createdAt: '2026-01-01T00:00:00Z',
  };
  return {
    token: `token-of-${userId}`,
    user: { id: userId, email: `${userId}@uji.example` },
    facilityId: facility.id,
    isPatient: false,
    memberships: [{ facility, displayName, roles, unitIds: [] }],
  };
}

export function buildPatient(fields) {
  return { id: 'patient-1', mrn: '004217', name: 'Siti Rahmawati', birthDate: '1968-09-29', sex: 'female', ...fields };
}

export function buildVisit(fields) {
  return {
    id: 'visit-1',
    patientId: 'patient-1',
    unitId: 'ward',
    unitName: 'Melati',
    unitKind: 'inpatient',
    bed: '3B',
    channel: 'inPerson',
    payer: 'general',
    doctorId: 'doctor-1',
    doctorName: 'dr. Arif Hidayat',
    status: 'inCare',
    openedAt: getMinutesAgo(600),
    ...fields,
  };
}

/** A reading that scores 0. */
export function buildReading(fields) {
  return {
    id: 'reading-1',
    visitId: 'visit-1',
    takenAt: getMinutesAgo(30),
    rr: 16,
    spo2: 98,
    onO2: false,
    sbp: 120,
    hr: 70,
    consciousness: 'alert',
    tempC: 37,
    spo2Scale: 1,
    concerned: false,
    ews: 0,
    ewsBand: 'low',
    incomplete: false,
    response: 'routine',
    dueAt: getMinutesAgo(-690),
    recordedById: 'nurse-2',
    recordedByName: 'Ns. Ratna',
    ...fields,
  };
}

export function buildNote(fields) {
  return {
    id: 'note-1',
    visitId: 'visit-1',
    authorId: 'user-1',
    authorName: 'dr. Arif Hidayat',
    status: 'signed',
    version: 1,
    complaint: '',
    subjective: 'Cough continues',
    objective: '',
    assessment: 'Improving',
    plan: '',
    carePlan: '',
    dictation: '',
    aiAssisted: false,
    diagnoses: [],
    procedures: [],
    updatedAt: getMinutesAgo(60),
    signedAt: getMinutesAgo(60),
    ...fields,
  };
}

export function buildRecord(fields) {
  return {
    visit: buildVisit(),
    pregnant: false,
    spo2Scale: 1,
    vitals: [],
    alerts: [],
    encounters: [],
    orders: [],
    prescriptions: [],
    ...fields,
  };
}

export function buildChart(fields) {
  return {
    patient: buildPatient(),
    allergies: { status: 'noneKnown', items: [] },
    pastDiagnoses: [],
    visitCount: 1,
    items: [buildRecord()],
    nextCursor: null,
    ...fields,
  };
}
