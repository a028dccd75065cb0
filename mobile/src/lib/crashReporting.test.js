import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from './crashReporting';

const PATIENT_FIELDS = /Siti|3201014107900001|5802d72d|38\.5/;

const breadcrumbs = [
  { category: 'xhr', data: { method: 'GET', status_code: 200, url: 'https://selasar.test/patients?search=Siti' } },
  {
    category: 'xhr',
    data: { method: 'GET', url: 'https://selasar.test/patients/5802d72d-8774-464e-a7c5-e0eb91d406e5/history' },
  },
  { category: 'console', message: 'Siti 38.5', data: { arguments: ['Siti'] } },
  { category: 'touch', message: 'Touch event within element: Siti Rahmawati' },
  { category: 'navigation', message: 'Siti', data: { to: 'Chart', params: { name: 'Siti' } } },
];

function getOptions() {
  startCrashReporting('https://key@sentry.test/1');
  return Sentry.init.mock.lastCall[0];
}

afterEach(() => Sentry.init.mockClear());

test('stays off without a DSN', () => {
  startCrashReporting(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('breadcrumbs keep route patterns and screen names only', () => {
  const { beforeBreadcrumb } = getOptions();
  expect(
    breadcrumbs
      .map(beforeBreadcrumb)
      .filter(Boolean)
      .map(({ data }) => data),
  ).toEqual([
    { method: 'GET', status_code: 200, url: 'https://selasar.test/patients' },
    { method: 'GET', url: 'https://selasar.test/patients/:id/history' },
    { to: 'Chart' },
  ]);
});

test('an event keeps its stack and no patient field', () => {
  const stacktrace = { frames: [{ function: 'saveReading', lineno: 12 }] };
  const event = getOptions().beforeSend({
    message: 'Siti',
    user: { email: 'Siti@mail.example' },
    request: { data: '{"tempC":38.5}' },
    extra: { nationalId: '3201014107900001' },
    contexts: { state: { name: 'Siti' }, device: { name: "Siti's phone", model: 'Pixel' } },
    breadcrumbs,
    exception: { values: [{ type: 'SyntaxError', value: 'Unexpected token in "Siti"', stacktrace }] },
  });
  expect(JSON.stringify(event)).not.toMatch(PATIENT_FIELDS);
  expect(event.exception.values).toEqual([{ type: 'SyntaxError', stacktrace }]);
});
