import { buildChart, buildPatient, buildRecord, getMinutesAgo } from './fixtures';

/** A haemoglobin that is in range. */
export function buildValue(fields) {
  return {
    name: 'Haemoglobin',
    value: '12,4',
    unit: 'g/dL',
    range: '12,0-16,0',
    critical: false,
    number: 12.4,
    rangeLow: 12,
    rangeHigh: 16,
    ...fields,
  };
}

export function buildLowValue(fields) {
  return buildValue({ value: '11,9', number: 11.9, flag: 'low', ...fields });
}

/** An open blood count. */
export function buildOrder(fields) {
  return {
    id: 'order-1',
    visitId: 'visit-1',
    testId: 'blood-count',
    kind: 'lab',
    test: 'Blood count',
    urgent: false,
    status: 'ordered',
    orderedByName: 'dr. Arif Hidayat',
    orderedAt: getMinutesAgo(90),
    ...fields,
  };
}

export function buildResult(fields) {
  return {
    version: 1,
    values: [],
    report: '',
    imageIds: [],
    enteredByName: 'Fajar Nugroho',
    enteredAt: getMinutesAgo(30),
    ...fields,
  };
}

/** A blood count whose result is new. */
export function buildResultedOrder(values, fields) {
  const startedAt = getMinutesAgo(30);
  return buildOrder({
    status: 'resulted',
    startedAt,
    completedAt: startedAt,
    result: buildResult({ values }),
    ...fields,
  });
}

/** A blood count of an earlier visit, with the ID `startedAt`. */
export function buildReviewedOrder(values, startedAt) {
  return buildResultedOrder(values, { id: startedAt, visitId: 'earlier-visit', startedAt, reviewedAt: startedAt });
}

export function buildOrderRecord(fields) {
  return {
    order: buildOrder(),
    patient: buildPatient(),
    unitName: 'Melati',
    bed: '3B',
    analytes: [
      { name: 'Haemoglobin', unit: 'g/dL', range: '12,0-16,0' },
      { name: 'Platelets', unit: '×10³/µL', range: '150-400' },
    ],
    earlierResults: [],
    ...fields,
  };
}

export function buildChartWithOrders(orders, earlierOrders) {
  return buildChart({ items: [buildRecord({ orders })], earlierOrders });
}

export function buildTest(fields) {
  return {
    id: 'blood-count',
    kind: 'test',
    name: 'Blood count',
    orderKind: 'lab',
    category: 'Haematology',
    analytes: buildOrderRecord().analytes,
    ...fields,
  };
}
