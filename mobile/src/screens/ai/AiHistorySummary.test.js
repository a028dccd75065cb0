import { screen } from '@testing-library/react-native';

import { buildChart } from '../../../test/fixtures';
import { listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const point = {
  text: 'Takes warfarin 5 mg.',
  numbersToCheck: [],
  visitId: 'visit-0',
  visitOpenedAt: '2025-08-02T03:00:00Z',
  unitName: 'IGD',
};

function openChart(options) {
  mockServer.onGet('/patients/patient-1/history').reply(200, buildChart());
  return renderApp({ path: 'patients/patient-1', roles: ['doctor'], ...options });
}

async function requestSummary(summary) {
  mockServer.onPost('/ai/history-summary').reply(200, { points: [point], partial: false, ...summary });
  await openChart();
  await press('Summarise history');
}

test('labels the summary as AI output, and shows the visit of each point', async () => {
  await requestSummary();
  expect(await screen.findByText(/Written by AI and not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /2 Aug 2025 · IGD/ })).toBeOnTheScreen();
  expect(listRequestBodies('post', '/ai/history-summary')).toEqual([{ patientId: 'patient-1', language: 'en' }]);
});

test('marks a number that the record lacks', async () => {
  await requestSummary({ points: [{ ...point, numbersToCheck: ['5'] }] });
  expect(await screen.findByText('Check 5: the AI was not given this number.')).toBeOnTheScreen();
});

test('says when only a part of the record was read', async () => {
  await requestSummary({ partial: true });
  expect(await screen.findByText(/The record is long/)).toBeOnTheScreen();
});

test('shows a failure with its cause, and retries on request', async () => {
  const refusal = { code: 'aiUnavailable', message: 'unavailable', details: { reason: 'notConnected' } };
  mockServer.onPost('/ai/history-summary').replyOnce(503, refusal);
  await requestSummary();
  expect(await screen.findByText('AI unavailable, write manually')).toBeOnTheScreen();
  expect(screen.getByText(/^Not connected/)).toBeOnTheScreen();

  await press('Retry');

  expect(await screen.findByText(point.text)).toBeOnTheScreen();
});

test('is hidden with the module off', async () => {
  await openChart({ modules: ['inpatient'] });
  await screen.findByText('Record vitals');
  expect(screen.queryByText('Summarise history')).toBeNull();
});
