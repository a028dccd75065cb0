import { screen, waitFor } from '@testing-library/react-native';

import {
  buildLine,
  buildPage,
  buildPrescription,
  buildPrescriptionDetail,
  paracetamol,
  penicillinWarning,
} from '../../../test/pharmacyFixtures';
import { listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const DISPENSING_URL = '/prescriptions/prescription-1/dispensing';
const DISPENSE_URL = '/prescriptions/prescription-1/dispense';
const COVERED_LINE = {
  batches: [{ batch: 'PC-2403', expiry: '2099-03-31', qty: 15 }],
  availableQty: 20,
  missingQty: 0,
  expiredQty: 0,
  elsewhere: [],
};
const SHORT_LINE = { ...COVERED_LINE, availableQty: 12, missingQty: 3, elsewhere: [{ locationId: 'ward', qty: 40 }] };

function buildDispensing(line, prescription) {
  return { detail: buildPrescriptionDetail(prescription), locationId: 'pharmacy', lines: [line] };
}

function openPrescription(dispensing) {
  mockServer.onGet(DISPENSING_URL).reply(200, dispensing);
  return renderApp({ path: 'prescriptions/prescription-1', roles: ['pharmacist'] });
}

test('shows the new shortfall when another pharmacist took the stock first', async () => {
  mockServer.onGet(DISPENSING_URL).replyOnce(200, buildDispensing(COVERED_LINE));
  mockServer.onPost(DISPENSE_URL).reply(409, { code: 'stockShortfall', message: 'short' });
  await openPrescription(buildDispensing(SHORT_LINE));
  await press('Dispense');
  expect(await screen.findByText('Short by 3. In stock here: 12.')).toBeOnTheScreen();
});

test('offers the shortfall as the reason for a return', async () => {
  await openPrescription(buildDispensing(SHORT_LINE));
  await press('Return to the prescriber');
  await press(/only 12 of 15/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Paracetamol 500 mg: only 12 of 15');
});

test('starts a transfer of the missing quantity from the location that has it', async () => {
  mockServer.onGet('/items/item-1/stock').reply(200, { item: paracetamol, levels: [] });
  await openPrescription(buildDispensing(SHORT_LINE));
  await press('Start a transfer');
  await press('Send transfer');
  await waitFor(() =>
    expect(listRequestBodies('post', '/transfers')).toMatchObject([
      { fromUnitId: 'ward', toUnitId: 'pharmacy', lines: [{ itemId: 'item-1', qty: 3 }] },
    ]),
  );
});

test('requires the pharmacist to acknowledge an open allergy warning', async () => {
  await openPrescription(
    buildDispensing(COVERED_LINE, buildPrescription({ items: [buildLine({ allergyWarnings: [penicillinWarning] })] })),
  );
  expect(await screen.findByRole('button', { name: 'Dispense' })).toBeDisabled();
  await press('Dispense despite the allergy', 'switch');
  await press('Dispense');
  await waitFor(() =>
    expect(listRequestBodies('post', DISPENSE_URL)).toEqual([
      { locationId: 'pharmacy', acknowledgedAllergyIds: ['allergy-1'] },
    ]),
  );
});

test('states the severity and reaction of a matching allergy', async () => {
  const prescription = buildPrescription({ items: [buildLine({ allergyWarnings: [penicillinWarning] })] });
  const dispensing = buildDispensing(COVERED_LINE, prescription);
  const allergy = {
    id: 'allergy-1',
    substance: 'Penisilin',
    severity: 'severe',
    reaction: 'Bengkak wajah',
    recordedByClinician: true,
  };
  dispensing.detail.allergies = { status: 'listed', items: [allergy] };
  await openPrescription(dispensing);
  expect(await screen.findByText(/same class\. Severe · Bengkak wajah\./)).toBeOnTheScreen();
});

function buildDispensingWithAllergy({ recordedByClinician }) {
  const dispensing = buildDispensing(COVERED_LINE);
  const allergy = {
    id: 'allergy-1',
    substance: 'Sulfa',
    severity: 'unknown',
    recordedAt: '2027-01-08T03:00:00Z',
    recordedByClinician,
  };
  dispensing.detail.allergies = { status: 'listed', items: [allergy] };
  return dispensing;
}

test('removes an allergy that was reported at the pharmacy', async () => {
  mockServer.onGet(DISPENSING_URL).replyOnce(200, buildDispensingWithAllergy({ recordedByClinician: false }));
  mockServer.onPost('/allergies/allergy-1/remove').reply(200, { status: 'notAsked', items: [] });
  await openPrescription(buildDispensing(COVERED_LINE));
  await press('Remove');
  await press('Entered in error');
  await press('Remove allergy');
  await waitFor(() => expect(screen.queryByText('Allergy: Sulfa')).toBeNull());
  expect(listRequestBodies('post', '/allergies/allergy-1/remove')).toEqual([{ reason: 'Entered in error' }]);
});

test('offers no removal of an allergy that a clinician recorded', async () => {
  await openPrescription(buildDispensingWithAllergy({ recordedByClinician: true }));
  await screen.findByText('Allergy: Sulfa');
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});

test('offers Retry when the queue cannot be loaded', async () => {
  mockServer.onGet('/prescriptions').networkErrorOnce();
  mockServer.onGet('/prescriptions').reply(200, buildPage([]));
  await renderApp({ path: 'prescriptions', roles: ['pharmacist'] });
  await press('Retry');
  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('refuses a link to the queue when the pharmacy module is off', async () => {
  await renderApp({ path: 'prescriptions', roles: ['pharmacist'], modules: ['outpatient'] });
  expect(await screen.findByText('Not available at this facility')).toBeOnTheScreen();
});
