import { screen } from '@testing-library/react-native';

import { buildPatient, buildReading, getMinutesAgo } from '../../../test/fixtures';
import { listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const alert = {
  id: 'alert-1',
  kind: 'vitals',
  status: 'open',
  visitId: 'visit-1',
  patient: buildPatient(),
  unitName: 'Melati',
  bed: '3B',
  raisedAt: getMinutesAgo(4),
  previousEws: 5,
  vitalSign: buildReading({ rr: 26, hr: 115, ews: 8, ewsBand: 'high', alertReason: 'highScore' }),
};

test('shows tiles only for enabled modules', async () => {
  await renderApp({ modules: ['outpatient'] });
  await screen.findByText('Outpatient');
  expect(screen.queryByText('Inpatient')).toBeNull();
  expect(screen.queryByText('Vitals due')).toBeNull();
});

test('an alert gives the location, the trend and the worst values', async () => {
  await renderApp({ home: { alerts: [alert] } });
  expect(await screen.findByText('Melati 3B · ↑ from 5 · RR 26, pulse 115')).toBeOnTheScreen();
});

test('a response names the reading that was shown', async () => {
  mockServer.onPost('/alerts/alert-1/respond').reply(204);
  await renderApp({ home: { alerts: [alert] } });
  await press('Respond');
  await press('Doctor called');
  await press('Save response');
  expect(listRequestBodies('post', '/alerts/alert-1/respond')).toEqual([
    { response: 'Doctor called', vitalSignId: 'reading-1' },
  ]);
});

test('another screen announces an unseen alert', async () => {
  await renderApp({ path: 'account', home: { alerts: [{ ...alert, id: 'alert-2' }] } });
  expect(await screen.findByText('New alert in your units')).toBeOnTheScreen();
});
