import { screen } from '@testing-library/react-native';

import { buildChart, buildPatient, buildReading, buildRecord, buildVisit, getMinutesAgo } from '../test/fixtures';
import { fill, mockServer, press, renderApp } from '../test/renderApp';
import { Sparkline } from './components/graphs/Sparkline';
import { PatientRow } from './components/patient/PatientRow';

jest.mock('./components/graphs/Sparkline', () => ({ Sparkline: jest.fn(() => null) }));
jest.mock('./components/patient/PatientRow', () => {
  const actual = jest.requireActual('./components/patient/PatientRow');
  return { ...actual, PatientRow: jest.fn(actual.PatientRow) };
});

/** Opens the list and, over it, a chart with graphs. */
async function openChartFromList() {
  const vitals = [buildReading(), buildReading({ id: 'earlier', takenAt: getMinutesAgo(300) })];
  const item = { patient: buildPatient(), visit: buildVisit(), clinical: { hasOpenAlert: false } };
  mockServer.onGet('/patients').reply(200, { items: [item], nextCursor: null, facilityHasPatients: true });
  mockServer.onGet('/patients/patient-1/history').reply(200, buildChart({ items: [buildRecord({ vitals })] }));
  await renderApp({ path: 'patients' });
  await press(/Siti Rahmawati/);
  await screen.findByText('Conscious');
}

const getRenderCounts = () => ({ graphs: Sparkline.mock.calls.length, rows: PatientRow.mock.calls.length });

test.each([
  ['Record vitals', 'Pulse'],
  ['Write note', 'Subjective'],
])('a keystroke under "%s" re-renders no list row or graph', async (action, label) => {
  await openChartFromList();
  await press(action);
  await screen.findByLabelText(label);
  const countsBefore = getRenderCounts();

  await fill({ [label]: '7' });

  expect(Math.min(countsBefore.graphs, countsBefore.rows)).toBeGreaterThan(0);
  expect(getRenderCounts()).toEqual(countsBefore);
});
