import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildChart, buildPatient, buildReading, buildRecord } from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';
import { assessReading } from '../../utils/warningScore';

const NORMAL_VALUES = { 'Resp. rate': '16', 'SpO₂': '98', Systolic: '120', Pulse: '70', Temperature: '37' };
const HIGH_VALUES = { 'Resp. rate': '26', 'SpO₂': '95', Systolic: '105', Pulse: '115', Temperature: '38.5' };

function scoreReading(input) {
  return buildReading({ ...input, ...assessReading(input, { spo2Scale: 1 }) });
}

function openForm(chart = buildChart()) {
  mockServer.onGet('/patients/patient-1/history').reply(200, chart);
  mockServer.onPost('/vitals').reply(({ data }) => [201, scoreReading(JSON.parse(data))]);
  return renderApp({ path: 'patients/patient-1/visits/visit-1/vitals/new' });
}

async function fillForm(values) {
  await fill(values);
  await press('No', 'radio');
  await press('Alert', 'radio');
}

async function saveForm() {
  await press('Save vitals');
  await waitFor(() => expect(listRequestBodies('post', '/vitals')).toHaveLength(1));
  return listRequestBodies('post', '/vitals')[0];
}

test('shows the score while typing', async () => {
  await openForm();
  await fillForm(HIGH_VALUES);
  expect(await screen.findByLabelText('Score 8, high')).toBeOnTheScreen();
});

test('shows the previous value beside a blank field', async () => {
  await openForm(buildChart({ items: [buildRecord({ vitals: [buildReading({ rr: 22 })] })] }));
  expect(await screen.findByText('was 22')).toBeOnTheScreen();
  expect(screen.getByLabelText('Resp. rate')).toHaveDisplayValue('');
});

test('reads a decimal comma', async () => {
  await openForm();
  await fillForm({ ...NORMAL_VALUES, Temperature: '39,1', Weight: '3,2' });
  expect(await screen.findByLabelText('Score 2, low')).toBeOnTheScreen();
  expect(await saveForm()).toMatchObject({ tempC: 39.1, weightKg: 3.2 });
});

test('refuses systolic 301 at its field and keeps the other values', async () => {
  await openForm();
  await fillForm({ ...NORMAL_VALUES, Systolic: '301' });
  await press('Save vitals');
  expect(await screen.findByText('Must be 40 to 300')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('70');
  expect(listRequestBodies('post', '/vitals')).toEqual([]);
});

test('accepts systolic 40', async () => {
  await openForm();
  await fillForm({ ...NORMAL_VALUES, Systolic: '40' });
  expect(await saveForm()).toMatchObject({ sbp: 40 });
});

test('does not send a value that was not measured as zero', async () => {
  await openForm();
  await fillForm({ ...NORMAL_VALUES, 'Resp. rate': '' });
  await press('Something could not be measured', 'switch');
  await fill({ 'Why it was not measured': 'Patient asleep' });
  expect(await screen.findByText('At least 0, incomplete')).toBeOnTheScreen();
  expect(await saveForm()).not.toHaveProperty('rr');
});

test('sends one reading for a double tap', async () => {
  await openForm();
  await fillForm(HIGH_VALUES);
  const saveButton = screen.getByRole('button', { name: 'Save vitals' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await screen.findByText('Understood');
  expect(listRequestBodies('post', '/vitals')).toHaveLength(1);
});

test('names the doctor to call after a high score', async () => {
  await openForm();
  await fillForm(HIGH_VALUES);
  await press('Save vitals');
  expect(await screen.findByText(/pages nobody\. Call dr\. Arif Hidayat now/)).toBeOnTheScreen();
});

test('says that nobody has been alerted when a high score is saved offline', async () => {
  const adapters = await openForm();
  await fillForm(HIGH_VALUES);
  act(() => adapters.setConnected(false));
  await press('Save vitals');
  expect(await screen.findByText(/Nobody has been alerted/)).toBeOnTheScreen();
});

test('stays open with its values when the phone cannot store the reading', async () => {
  const adapters = await openForm();
  await fillForm(NORMAL_VALUES);
  adapters.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await press('Save vitals');
  expect(await screen.findByText(/could not store the entry/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('70');
});

test("leaves the visit's pregnancy flag alone unless the switch is changed", async () => {
  await openForm();
  await fillForm(NORMAL_VALUES);
  expect(await saveForm()).not.toHaveProperty('pregnant');
});

test('sends a changed pregnancy switch', async () => {
  await openForm();
  await fillForm(NORMAL_VALUES);
  await press('Pregnant', 'switch');
  expect(await saveForm()).toMatchObject({ pregnant: true });
});

test('gives a child no score', async () => {
  await openForm(buildChart({ patient: buildPatient({ birthDate: `${new Date().getFullYear() - 7}-01-01` }) }));
  await fillForm(HIGH_VALUES);
  expect(await screen.findByText('No score under 16 years')).toBeOnTheScreen();
});

test('asks before typed values are discarded', async () => {
  await openForm();
  await fill({ Pulse: '70' });
  await press('Close');
  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
