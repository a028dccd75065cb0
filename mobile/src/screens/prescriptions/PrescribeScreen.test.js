import { act, screen, waitFor } from '@testing-library/react-native';

import { buildChart, buildReading, buildRecord, buildVisit, getMinutesAgo } from '../../../test/fixtures';
import {
  buildLine,
  buildPrescription,
  buildPrescriptionDetail,
  paracetamol,
  penicillinWarning,
} from '../../../test/pharmacyFixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const VISIT_PATH = 'patients/patient-1/visits/visit-1';
const DRAFT_URL = /^\/prescriptions\/[^/]+$/;
const REGIMEN = { Dose: '1 tablet', Frequency: '3 times a day', Days: '5' };

function openChart({
  path = `${VISIT_PATH}/prescribe`,
  prescriptions = [],
  vitals = [],
  pastPrescriptions = [],
  ...options
} = {}) {
  const pastRecord = buildRecord({
    visit: buildVisit({ id: 'visit-0', status: 'closed' }),
    prescriptions: pastPrescriptions,
  });
  mockServer
    .onGet('/patients/patient-1/history')
    .reply(200, buildChart({ items: [buildRecord({ prescriptions, vitals }), pastRecord] }));
  mockServer.onGet('/medicines').reply(200, { items: [{ ...paracetamol, inStock: true, allergyWarnings: [] }] });
  mockServer.onPut(DRAFT_URL).reply(200, buildPrescription({ status: 'draft' }));
  return renderApp({ path, roles: ['doctor'], ...options });
}

async function chooseParacetamol() {
  await press('Add medicine');
  await press(/^Paracetamol 500 mg/);
}

async function waitForSavedLines() {
  await waitFor(() => expect(listRequestBodies('put', DRAFT_URL)).toHaveLength(1));
  return listRequestBodies('put', DRAFT_URL)[0].items;
}

test('saves a medicine with the suggested quantity', async () => {
  await openChart();
  await chooseParacetamol();
  await fill(REGIMEN);
  await press('Add to prescription');
  expect(await waitForSavedLines()).toMatchObject([{ itemId: 'item-1', qty: 15, days: 5 }]);
});

test('shows the latest weight beside the dose', async () => {
  const vitals = [
    buildReading({ id: 'reading-3', takenAt: getMinutesAgo(5) }),
    buildReading({ id: 'reading-2', takenAt: getMinutesAgo(10), weightKg: 14.5 }),
    buildReading({ id: 'reading-1', takenAt: getMinutesAgo(20), weightKg: 15 }),
  ];
  await openChart({ vitals });
  await chooseParacetamol();
  expect(await screen.findByText(/14\.5 kg on/)).toBeOnTheScreen();
});

test('keeps a typed quantity when the days change', async () => {
  await openChart();
  await chooseParacetamol();
  await fill({ ...REGIMEN, Quantity: '10' });
  await fill({ Days: '7' });
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('10');
});

test.each([
  ['0', 'Must be 1 to 10.000'],
  ['-2', 'Must be 1 to 10.000'],
  ['10001', 'Must be 1 to 10.000'],
  ['7,5', 'Use a whole number'],
])('rejects the quantity %s', async (quantity, message) => {
  await openChart();
  await chooseParacetamol();
  await fill({ ...REGIMEN, Quantity: quantity });
  await press('Add to prescription');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('keeps the typed regimen when saving fails offline', async () => {
  const adapters = await openChart();
  await chooseParacetamol();
  await fill(REGIMEN);
  act(() => adapters.setConnected(false));
  await press('Add to prescription');
  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('1 tablet');
});

test('takes free text when the pharmacy module is off', async () => {
  await openChart({ modules: ['inpatient'] });
  await press('Add medicine');
  await fill({ 'Name and strength': 'Cetirizine 10 mg', ...REGIMEN });
  await press('Add to prescription');
  expect(await waitForSavedLines()).toEqual([
    { name: 'Cetirizine 10 mg', dose: '1 tablet', frequency: '3 times a day', days: 5, qty: 15 },
  ]);
});

test('disables submitting while an allergy warning is open', async () => {
  await openChart({
    prescriptions: [
      buildPrescription({ status: 'draft', items: [buildLine({ allergyWarnings: [penicillinWarning] })] }),
    ],
  });
  expect(await screen.findByRole('button', { name: 'Submit to the pharmacy' })).toBeDisabled();
});

test('repeats an earlier prescription without its acknowledgements', async () => {
  const items = [buildLine({ allergyWarnings: [{ ...penicillinWarning, acknowledgedAt: getMinutesAgo(9000) }] })];
  await openChart({ pastPrescriptions: [buildPrescription({ visitId: 'visit-0', items })] });
  await press('Repeat an earlier prescription');
  await press(/Paracetamol 500 mg/, 'radio');
  expect(await waitForSavedLines()).toMatchObject([{ itemId: 'item-1', qty: 15, acknowledgedAllergyIds: [] }]);
});

test('lists only running courses as current in the Medicines tab', async () => {
  const endedCourse = buildPrescription({
    id: 'ended',
    writtenAt: getMinutesAgo(6 * 24 * 60),
    items: [buildLine({ id: 'line-2' })],
  });
  const cancelled = buildPrescription({ id: 'cancelled', status: 'cancelled', items: [buildLine({ id: 'line-3' })] });
  await openChart({ path: 'patients/patient-1', prescriptions: [buildPrescription(), endedCourse, cancelled] });
  await press('Medicines', 'tab');
  expect(await screen.findAllByText(/^until /)).toHaveLength(1);
});

test('offers a nurse no way to cancel a prescription', async () => {
  await openChart({
    path: `${VISIT_PATH}/prescriptions/prescription-1`,
    prescriptions: [buildPrescription()],
    roles: ['nurse'],
  });
  expect(await screen.findByText('At pharmacy')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel prescription')).not.toBeOnTheScreen();
});

async function printPrescription(prescription) {
  mockServer
    .onGet('/prescriptions/prescription-1', { params: { export: true } })
    .reply(200, buildPrescriptionDetail(prescription));
  const { printPdf } = await openChart({
    path: `${VISIT_PATH}/prescriptions/prescription-1`,
    prescriptions: [prescription],
  });
  await press('Print');
  await waitFor(() => expect(printPdf).toHaveBeenCalled());
  return printPdf.mock.calls[0][0].html;
}

test('escapes typed text in the PDF', async () => {
  const html = await printPrescription(
    buildPrescription({ items: [buildLine({ instructions: 'if temperature <38' })] }),
  );
  expect(html).toContain('if temperature &#60;38');
});

test('marks the PDF of a dispensed prescription as a copy', async () => {
  const html = await printPrescription(buildPrescription({ status: 'dispensed', resolvedAt: getMinutesAgo(1) }));
  expect(html).toContain('Do not dispense from it');
});

test('shows a prescription with its status in History', async () => {
  await openChart({ path: 'patients/patient-1', prescriptions: [buildPrescription()] });
  await press('History', 'tab');
  expect(await screen.findByText('1 medicine · at pharmacy')).toBeOnTheScreen();
});

test('leaves cancelled prescriptions out of the visit summary', async () => {
  const cancelled = buildPrescription({
    id: 'cancelled',
    status: 'cancelled',
    items: [buildLine({ name: 'Ibuprofen' })],
  });
  const summary = buildChart({ items: [buildRecord({ prescriptions: [buildPrescription(), cancelled] })] });
  mockServer.onGet('/visits/visit-1/record').reply(200, summary);
  const { printPdf } = await openChart({ path: VISIT_PATH });
  await press('Print');
  await waitFor(() => expect(printPdf).toHaveBeenCalled());
  expect(printPdf.mock.calls[0][0].html.match(/Paracetamol|Ibuprofen/g)).toEqual(['Paracetamol']);
});

test('points out an unsubmitted draft before the visit is finished', async () => {
  await openChart({ path: `${VISIT_PATH}/finish`, prescriptions: [buildPrescription({ status: 'draft' })] });
  expect(await screen.findByText(/still a draft/)).toBeOnTheScreen();
});

test('points out an unsubmitted draft before a note is signed', async () => {
  await openChart({ path: 'patients/patient-1', prescriptions: [buildPrescription({ status: 'draft' })] });
  await press('Write note');
  await press('Review and sign');
  expect(await screen.findByText(/still a draft/)).toBeOnTheScreen();
});
