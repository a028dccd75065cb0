import { screen } from '@testing-library/react-native';

import { buildPatient, getMinutesAgo } from '../../../test/fixtures';
import { fill, mockServer, press, renderApp } from '../../../test/renderApp';

function mockEligibility(status, statusText) {
  const participant = {
    name: 'SITI RAHMAWATI',
    birthDate: '1968-09-28',
    insuranceNo: '0009990000011',
    statusText,
    class: 'KELAS II',
    primaryClinic: '',
  };
  mockServer.onPost('/insurance/eligibility').reply(200, { status, checkedAt: getMinutesAgo(0), participant });
}

async function checkInVisitForm() {
  mockServer
    .onGet('/patients/patient-1/registration')
    .reply(200, { patient: buildPatient(), visitCount: 0, visits: [], merges: [] });
  await renderApp({ roles: ['clerk'], path: 'patients/patient-1/new-visit' });
  await press('Insurance', 'radio');
  await press('Check eligibility');
}

test("warns when the insurer's birth date differs from the record's", async () => {
  mockEligibility('active', 'AKTIF');
  await checkInVisitForm();
  expect(await screen.findByText(/The birth date on our record is 29 Sep 1968/)).toBeOnTheScreen();
});

test('offers the general payer to an inactive participant', async () => {
  mockEligibility('inactive', 'NON AKTIF KARENA PREMI');
  await checkInVisitForm();
  expect(await screen.findByText('NON AKTIF KARENA PREMI')).toBeOnTheScreen();
  await press('Use the general payer');
  expect(screen.getByRole('radio', { name: 'General' })).toBeChecked();
});

test('says that the visit can open during an outage', async () => {
  mockServer.onPost('/insurance/eligibility').reply(503, { code: 'insurerUnreachable', message: '' });
  await checkInVisitForm();
  expect(await screen.findByText(/BPJS is not answering. You can still open an insurance visit/)).toBeOnTheScreen();
});

test('discards the answer when the typed number changes', async () => {
  mockEligibility('active', 'AKTIF');
  await renderApp({ roles: ['clerk'], path: 'registration/new' });
  await fill({ 'Insurance number (BPJS)': '0009990000011' });
  await press('Check eligibility');
  await screen.findByText('SITI RAHMAWATI');
  await fill({ 'Insurance number (BPJS)': '0009990000012' });
  expect(screen.queryByText('SITI RAHMAWATI')).toBeNull();
});

test('offers the card number that was found by national ID', async () => {
  mockEligibility('active', 'AKTIF');
  await renderApp({ roles: ['clerk'], path: 'registration/new' });
  await fill({ 'National ID (NIK)': '9901010101900001' });
  await press('Check eligibility');
  await press('Use this card number');
  expect(screen.getByLabelText('Insurance number (BPJS)')).toHaveDisplayValue('0009990000011');
});
