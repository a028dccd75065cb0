const { serverUrl } = require('../support/addresses');
const { test } = require('../support');

const failWithServerError = (route) =>
  route.fulfill({ status: 500, json: { code: 'internal', message: 'internal error' } });
const neverRespond = () => {};

test('a facility without patients', async ({ app, capture, facility, t }) => {
  await app.signIn(facility.nurse.email);
  await app.expectText(t('home.yourWork'));
  await capture('states-1-empty-home');
  await app.press(new RegExp(t('tiles.vitalsDue.title')));
  await app.expectText(t('round.emptyTitle'));
  await capture('states-2-empty-round');
  await app.press(t('common.back'));
  await app.openTab(t('tabs.patients'));
  await app.expectText(t('patients.registerFirst'));
  await capture('states-3-no-patients');
});

test('loading and failure', async ({ app, capture, facility, t }) => {
  await facility.createVisit();
  await app.page.route(`${serverUrl}/home`, neverRespond);
  await app.signIn(facility.nurse.email);
  await capture('states-4-loading-home', { isLoading: true });
  await app.openTab(t('tabs.patients'));
  await capture('states-5-loading-list', { isLoading: true });

  await app.page.route(`${serverUrl}/home`, failWithServerError);
  await app.page.route(`${serverUrl}/patients/*/history*`, neverRespond);
  await app.open('/');
  await app.expectText(t('states.loadFailed'));
  await capture('states-6-failed-home');
  await app.openTab(t('tabs.search'));
  await app.press(/Siti Rahmawati/);
  await capture('states-7-loading-chart', { isLoading: true });
  await app.press(t('common.back'));

  await app.page.route(`${serverUrl}/patients/*/history*`, failWithServerError);
  await app.press(/Siti Rahmawati/);
  await app.expectText(t('states.loadFailed'));
  await capture('states-8-failed-chart');
});

test('offline', async ({ app, capture, t }) => {
  await app.signInToDemo('nurse');
  await app.openTab(t('tabs.patients'));
  await app.expectText('Siti Rahmawati');
  await app.setOffline(true);
  await capture('states-9-offline-list');
  await app.openTab(t('tabs.home'));
  await capture('states-10-offline-home');
  await app.openTab(t('tabs.search'));
  await app.expectText(t('common.retry'));
  await capture('states-11-offline-search');
  await app.press(t('patients.searchStored'));
  await app.search('suparman');
  await app.expectText(t('patients.noStoredMatches'));
  await capture('states-12-offline-no-match');
});

test('excluded by role or module', async ({ app, capture, facility, t }) => {
  await facility.admin.put('/facility/modules/pharmacy', { enabled: false });
  await app.signIn(facility.clerk.email, '/drafts');
  await app.expectText(t('states.notAllowed'));
  await capture('states-13-not-allowed');
  await app.open('/stock');
  await app.expectText(t('errors.moduleDisabled'));
  await capture('states-14-module-disabled');
  await app.open('/patients');
  await app.expectText(t('patients.registerFirst'));
  await capture('states-15-no-patients-clerk');
});
