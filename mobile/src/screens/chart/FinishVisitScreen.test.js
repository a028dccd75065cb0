import { screen } from '@testing-library/react-native';

import { buildChart, buildVisit } from '../../../test/fixtures';
import { listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';

const FINISH_PATH = '/visits/visit-1/finish';

async function finishVisit(outcomeLabel) {
  mockServer.onGet('/patients/patient-1/history').reply(200, buildChart());
  mockServer.onPost(FINISH_PATH).reply(200, buildVisit({ status: 'awaitingPayment' }));
  await renderApp({ path: 'patients/patient-1/visits/visit-1/finish', roles: ['doctor'] });
  await press(outcomeLabel, 'radio');
  await press('Finish visit');
}

test('a death is not sent before a confirmation that names the patient', async () => {
  await finishVisit('Died');
  expect(await screen.findByText('Record that Siti Rahmawati died?')).toBeOnTheScreen();
  expect(listRequestBodies('post', FINISH_PATH)).toEqual([]);
});

test('a confirmed death is sent', async () => {
  await finishVisit('Died');
  await press('Record the death');
  expect(listRequestBodies('post', FINISH_PATH)).toEqual([{ outcome: 'died' }]);
});

test('another outcome is sent without a confirmation', async () => {
  await finishVisit('Went home');
  expect(listRequestBodies('post', FINISH_PATH)).toEqual([{ outcome: 'home' }]);
});
