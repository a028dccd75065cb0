import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildChart, buildRecord, buildVisit } from '../../../test/fixtures';
import { mockServer, renderApp } from '../../../test/renderApp';

async function openVitalsForm(keyboard) {
  useKeyboardState.mockImplementation((selector) => selector(keyboard));
  const visit = buildVisit({ payer: 'insurance', eligibility: 'active' });
  mockServer.onGet('/patients/patient-1/history').reply(200, buildChart({ items: [buildRecord({ visit })] }));
  await renderApp({ path: 'patients/patient-1/visits/visit-1/vitals/new' });
  await screen.findByText('Siti Rahmawati');
}

test('shows the insurance status while the keyboard is closed', async () => {
  await openVitalsForm({ isVisible: false, height: 0 });
  expect(screen.getByText('Insurance · active')).toBeOnTheScreen();
});

test('keeps only the allergy status while the keyboard is open', async () => {
  await openVitalsForm({ isVisible: true, height: 300 });
  expect(screen.getByText('No known allergies')).toBeOnTheScreen();
  expect(screen.queryByText('Insurance · active')).toBeNull();
});
