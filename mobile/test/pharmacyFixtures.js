import { buildPatient, getMinutesAgo } from './fixtures';

export const paracetamol = {
  id: 'item-1',
  name: 'Paracetamol 500 mg',
  ingredients: 'paracetamol',
  form: 'Tablet',
  unit: 'tablet',
  minStock: 50,
  price: 400,
  active: true,
};

export const penicillinWarning = { allergyId: 'allergy-1', substance: 'Penisilin', match: 'sameClass' };

export function buildPage(items) {
  return { items, nextCursor: null };
}

export function buildLine(fields) {
  return {
    id: 'line-1',
    itemId: 'item-1',
    name: 'Paracetamol 500 mg',
    unit: 'tablet',
    qty: 15,
    dose: '1 tablet',
    frequency: '3 times a day',
    days: 5,
    allergyWarnings: [],
    ...fields,
  };
}

export function buildPrescription(fields) {
  return {
    id: 'prescription-1',
    visitId: 'visit-1',
    prescriberId: 'user-1',
    prescriberName: 'dr. Arif Hidayat',
    outside: false,
    status: 'submitted',
    forPharmacy: true,
    items: [buildLine()],
    writtenAt: getMinutesAgo(12),
    ...fields,
  };
}

export function buildPrescriptionDetail(prescription = buildPrescription()) {
  return { prescription, patient: buildPatient(), allergies: { status: 'noneKnown', items: [] }, unitName: 'Melati' };
}

export function buildStockLevel(fields) {
  const batches = [{ id: 'batch-1', batch: 'PC-2403', expiry: '2099-03-31', qty: 20, state: 'usable' }];
  return {
    item: paracetamol,
    locationId: 'pharmacy',
    qty: 20,
    expiredQty: 0,
    incomingQty: 0,
    outgoingQty: 0,
    belowMinimum: false,
    batches,
    ...fields,
  };
}
