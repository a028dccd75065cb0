import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildChart,
  buildNote,
  buildPatient,
  buildReading,
  buildRecord,
  buildVisit,
  getMinutesAgo,
} from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

function openChart(chart, options) {
  mockServer.onGet('/patients/patient-1/history').reply(200, chart);
  return renderApp({ path: 'patients/patient-1', ...options });
}

const buildChartWithReadings = (vitals) => buildChart({ items: [buildRecord({ vitals })] });

test('one request paints Summary, History and Vitals', async () => {
  await openChart(buildChartWithReadings([buildReading()]));
  await press('History', 'tab');
  await press('Vitals', 'tab');
  await screen.findByText('Respiratory rate, /min');
  expect(mockServer.history.get.filter(({ url }) => url.startsWith('/patients/'))).toHaveLength(1);
});

test('the visit of an outside prescription is not the active visit', async () => {
  await openChart(buildChart({ items: [buildRecord({ visit: buildVisit({ channel: 'outsidePrescription' }) })] }));
  expect(await screen.findByText(/No visit is in care/)).toBeOnTheScreen();
  expect(screen.queryByText('Record vitals')).toBeNull();
});

test('the summary says that the patient died', async () => {
  const visit = buildVisit({ status: 'closed', finishedAt: '2027-01-08T03:00:00Z' });
  await openChart(buildChart({ items: [buildRecord({ visit, outcome: 'died' })] }));
  expect(await screen.findByText('This patient died. The visit was finished on 8 Jan 2027.')).toBeOnTheScreen();
});

test('the shared summary omits an estimated birth date', async () => {
  const chart = buildChart({ patient: buildPatient({ birthDateEstimated: true }) });
  mockServer.onGet('/visits/visit-1/record').reply(200, chart);
  const { sharePdf } = await openChart(chart, { path: 'patients/patient-1/visits/visit-1' });

  await press('Share summary');

  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  expect(sharePdf.mock.calls[0][0].html).not.toContain('1968');
});

test('the shared summary names a withdrawn diagnosis as withdrawn', async () => {
  const note = buildNote({ diagnoses: [{ icd10: 'J18.9', text: 'Pneumonia', primary: true, withdrawn: true }] });
  const addendum = buildNote({ id: 'note-2', addendumToId: note.id, withdrawnIcd10Codes: ['J18.9'] });
  const chart = buildChart({ items: [buildRecord({ encounters: [addendum, note] })] });
  mockServer.onGet('/visits/visit-1/record').reply(200, chart);
  const { sharePdf } = await openChart(chart, { path: 'patients/patient-1/visits/visit-1' });

  await press('Share summary');

  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  const { html } = sharePdf.mock.calls[0][0];
  expect(html).toContain('Withdrawn: J18.9 Pneumonia');
  expect(html.match(/J18\.9/g)).toHaveLength(1);
});

test('an empty allergy list does not read as none', async () => {
  await openChart(buildChart({ allergies: { status: 'notAsked', items: [] } }));
  expect(await screen.findByText('Allergies not asked')).toBeOnTheScreen();
});

test('the summary shows the full blood pressure', async () => {
  await openChart(buildChartWithReadings([buildReading({ sbp: 120, dbp: 80 })]));
  expect(await screen.findByText('BP 120/80 mmHg')).toBeOnTheScreen();
});

test('the summary shows the weight of an earlier reading with its date', async () => {
  const earlierReading = buildReading({ id: 'earlier', takenAt: getMinutesAgo(90), weightKg: 14.5 });
  await openChart(buildChartWithReadings([buildReading(), earlierReading]));
  expect(await screen.findByText(/^Weight 14.5 kg on \d+ \w{3}$/)).toBeOnTheScreen();
});

test('an overdue low score is marked as old', async () => {
  await openChart(buildChartWithReadings([buildReading({ takenAt: getMinutesAgo(800), dueAt: getMinutesAgo(80) })]));
  expect(await screen.findByText('Old')).toBeOnTheScreen();
  expect(screen.getByText(/overdue by 80 min/)).toBeOnTheScreen();
});

test('a voided reading is not the latest score', async () => {
  const voided = buildReading({
    id: 'voided',
    ews: 8,
    ewsBand: 'high',
    voidedAt: getMinutesAgo(1),
    voidReason: 'Wrong patient',
  });
  await openChart(buildChartWithReadings([voided, buildReading({ takenAt: getMinutesAgo(90) })]));
  expect(await screen.findByLabelText('Score 0, low')).toBeOnTheScreen();
});

test('a value that was not measured has no graph point', async () => {
  await openChart(buildChartWithReadings([buildReading({ rr: undefined, incomplete: true, ewsBand: undefined })]));
  await press('Vitals', 'tab');
  const column = await screen.findByRole('button', { name: /At least 0, incomplete/ });
  expect(column.findAllByType('RNSVGCircle')).toHaveLength(4);
});

test('voids a reading with its reason', async () => {
  mockServer.onPost('/vitals/reading-1/void').reply(200, buildReading());
  await openChart(buildChartWithReadings([buildReading()]));
  await press('Vitals', 'tab');
  await press(/Score 0, low/);
  await press('Void this reading');
  await press('Wrong patient');
  await press('Void reading');
  expect(listRequestBodies('post', '/vitals/reading-1/void')).toEqual([{ reason: 'Wrong patient' }]);
});

test('a stay of 2,000 readings mounts only the columns near the screen', async () => {
  await openChart(
    buildChartWithReadings(
      Array.from({ length: 2000 }, (_, index) =>
        buildReading({ id: `reading-${index}`, takenAt: getMinutesAgo(index / 2) }),
      ),
    ),
  );
  await press('Vitals', 'tab');
  expect((await screen.findAllByRole('button', { name: /Score 0, low/ })).length).toBeLessThan(30);
});

test('a history of 200 visits mounts only the rows near the screen', async () => {
  const items = Array.from({ length: 200 }, (_, index) =>
    buildRecord({ visit: buildVisit({ id: `visit-${index}`, unitName: 'Poli Umum', status: 'closed' }) }),
  );
  await openChart(buildChart({ items, visitCount: 200 }));
  await press('History', 'tab');
  expect((await screen.findAllByText('Poli Umum')).length).toBeLessThan(30);
});

test("a slow response for one patient never reaches the next patient's screens", async () => {
  const [salim, halim] = ['Salim', 'Halim'].map((name) => ({
    patient: buildPatient({ id: name, name: `Agus ${name}` }),
    visit: buildVisit({ id: `visit-of-${name}`, patientId: name }),
    clinical: { hasOpenAlert: false },
  }));
  const buildChartOf = ({ patient, visit }) => buildChart({ patient, items: [buildRecord({ visit })] });
  let releaseResponse;
  const delayedResponse = new Promise((resolve) => (releaseResponse = () => resolve([200, buildChartOf(salim)])));
  mockServer.onGet('/patients').reply(200, { items: [salim, halim], nextCursor: null, facilityHasPatients: true });
  mockServer.onGet('/patients/Salim/history').reply(() => delayedResponse);
  mockServer.onGet('/patients/Halim/history').reply(200, buildChartOf(halim));
  mockServer.onPost('/vitals').reply(({ data }) => [201, buildReading(JSON.parse(data))]);
  await renderApp({ path: 'patients' });

  await press(/Agus Salim/);
  await press('Back');
  await press(/Agus Halim/);
  await press('Record vitals');
  await act(async () => releaseResponse());
  await fill({ 'Resp. rate': '16', 'SpO₂': '98', Systolic: '120', Pulse: '70', Temperature: '37' });
  await press('No', 'radio');
  await press('Alert', 'radio');
  expect(screen.queryByText(/Salim/)).toBeNull();
  await press('Save vitals');

  await waitFor(() => expect(listRequestBodies('post', '/vitals')).toMatchObject([{ visitId: 'visit-of-Halim' }]));
});
