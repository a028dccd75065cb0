import { screen, waitFor } from '@testing-library/react-native';

import { buildConsult, mockConsultList, mockRoom } from '../../../test/consultFixtures';
import { buildPatient } from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';
import { formatDate, getLocalDate } from '../../utils/format';
import { addDays, toInstant } from '../../utils/time';

const LINK_URL = '/patients/patient-1/account-link';
const link = { email: 'putri@mail.example', language: 'en', linkedByName: 'Rina', linkedAt: '2027-01-02T03:00:00Z' };
const bookingDate = addDays(getLocalDate(), 2);

async function openBookingDate(bookedSlots = []) {
  mockServer.onGet(LINK_URL).reply(200, { patient: buildPatient(), link });
  mockServer.onGet('/booked-slots').reply(200, { items: bookedSlots });
  await renderApp({ path: 'patients/patient-1/consults/new', roles: ['doctor'] });
  await press(formatDate(bookingDate, 'EEEE d MMMM'), 'radio');
}

test('refuses two different emails without a request', async () => {
  mockServer.onGet(LINK_URL).reply(200, { patient: buildPatient() });
  await renderApp({ path: 'patients/patient-1/consult-account', roles: ['clerk'] });
  await fill({ "Patient's email": 'putri@mail.example', 'Type the email again': 'putry@mail.example' });
  await press('Link email');
  expect(await screen.findByText('The two emails are not the same')).toBeOnTheScreen();
  expect(listRequestBodies('post', LINK_URL)).toEqual([]);
});

test('removes a link only after a confirmation', async () => {
  mockServer.onGet(LINK_URL).reply(200, { patient: buildPatient(), link });
  mockServer.onDelete(LINK_URL).reply(204);
  await renderApp({ path: 'patients/patient-1/consult-account', roles: ['clerk'] });
  await press('Remove link');
  expect(await screen.findByText(/putri@mail.example loses access/)).toBeOnTheScreen();
  expect(mockServer.history.delete).toHaveLength(0);
  await press('Remove link');
  expect(await screen.findByText('Link removed')).toBeOnTheScreen();
});

test("books the chosen time in the facility's time zone", async () => {
  mockServer.onPost('/consults').reply(201, buildConsult());
  await openBookingDate();
  await press('30 min', 'radio');
  await press('09:15', 'radio');
  await press('Book consult');
  await waitFor(() =>
    expect(listRequestBodies('post', '/consults')).toMatchObject([
      { patientId: 'patient-1', unitId: 'clinic', slotAt: toInstant(bookingDate, '09:15', 'WIB'), durationMinutes: 30 },
    ]),
  );
});

test('disables a taken time', async () => {
  const [slotAt, endsAt] = ['09:00', '09:15'].map((time) => toInstant(bookingDate, time, 'WIB'));
  await openBookingDate([{ consultId: 'consult-2', slotAt, endsAt }]);
  expect(await screen.findByRole('radio', { name: '09:00, taken' })).toBeDisabled();
});

test('shows an overlap that the server finds', async () => {
  mockServer.onPost('/consults').reply(409, { code: 'patientSlotTaken', message: '' });
  await openBookingDate();
  await press('09:15', 'radio');
  await press('Book consult');
  expect(await screen.findByText('The patient has another consult at this time.')).toBeOnTheScreen();
});

test('tells the doctor that the booking email failed', async () => {
  mockRoom(buildConsult({ status: 'booked', visitId: undefined, emailSent: false }));
  await renderApp({ path: 'consults/consult-1', roles: ['doctor'] });
  expect(await screen.findByText(/The email could not be sent/)).toBeOnTheScreen();
});

test('shows the empty state to a doctor without consults', async () => {
  mockConsultList('/consults', {});
  await renderApp({ path: 'consults', roles: ['doctor'] });
  expect(await screen.findByText('No consults booked')).toBeOnTheScreen();
});

test('refuses a direct link while the module is off', async () => {
  await renderApp({ path: 'consults', roles: ['doctor'], modules: ['outpatient'] });
  expect(await screen.findByText('Not available at this facility')).toBeOnTheScreen();
});
