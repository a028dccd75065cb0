const { expect, test } = require('../support');

test('sign-in', async ({ app, capture, t }) => {
  await app.open();
  await app.getField('Email').fill(`new-${Date.now()}@klinik.example`, { timeout: 90_000 });
  await capture('session-1-sign-in');
  await app.press(t('signIn.sendCode'));
  await app.getField(t('signIn.code')).fill('4071');
  await capture('session-2-code');
  await app.press(t('signIn.changeEmail'));
  await app.signIn(`new-${Date.now()}@klinik.example`);
  await capture('session-3-no-facility');
  await app.press(t('facilities.create'));
  await capture('session-4-create-facility');
});

test('ward', async ({ app, capture, t }) => {
  await app.signInToDemo('nurse');
  await app.expectText(t('home.yourWork'));
  await capture('ward-1-home');
  await app.press(t('alerts.respond'));
  await capture('ward-2-respond');
  await app.press(t('common.close'));
  await app.press(new RegExp(t('tiles.vitalsDue.title')));
  await capture('ward-3-round');
  await app.press(t('common.back'));
  await app.openTab(t('tabs.search'));
  await app.search('agus');
  await app.expectText(t('patients.matches'));
  await capture('ward-4-search');
  await app.openTab(t('tabs.account'));
  await capture('ward-5-account');
  await app.openTab(t('tabs.patients'));
  await capture('ward-6-patients');
});

test('chart', async ({ app, capture, t }) => {
  await app.signInToDemo('nurse');
  await app.expectText(t('home.yourWork'));
  await app.openTab(t('tabs.patients'));
  await app.press(/Siti Rahmawati/);
  await app.expectText(t('chart.thisVisit'));
  await capture('chart-1-summary');
  await app.openTab(t('chart.tabs.history'));
  await capture('chart-2-history');
  await app.openTab(t('chart.tabs.vitals'));
  await capture('chart-3-vitals');
  await app.getRole('checkbox', t('vitals.table')).click();
  await capture('chart-4-vitals-table');
  await app.press(/RR 26/);
  await capture('chart-5-reading');
  await app.press(t('common.close'));
  await app.press(/Penicillin/);
  await capture('chart-6-allergies');
  await app.press(t('common.back'));
  await app.openTab(t('chart.tabs.summary'));
  await app.press(t('chart.more'));
  await capture('chart-7-menu');
  await app.choose(t('chart.visitRecord'));
  await capture('chart-8-visit');
  await app.press(t('common.back'));

  await app.press(t('vitals.record'));
  await capture('vitals-1-blank');
  await app.setOffline(true);
  const values = { rr: '26', spo2: '95', sbp: '105', hr: '115', tempC: '38,5' };
  for (const [name, value] of Object.entries(values)) await app.fill({ [t(`vitals.field.${name}`)]: value });
  await app.choose(t('common.no'));
  await app.choose(t('vitals.levels.alert'));
  await capture('vitals-2-offline');
  const clippedWidth = await app
    .getField(t('vitals.field.sbp'))
    .evaluate((input) => input.scrollWidth - input.clientWidth);
  expect(clippedWidth).toBe(0);
  await app.press(t('vitals.save'));
  await app.expectText(t('vitals.understood'));
  await capture('vitals-3-nobody-alerted');
  await app.press(t('vitals.understood'));
  await capture('vitals-4-chart-offline');
  await app.press(new RegExp(t('uploads.waiting', { count: 1 })));
  await capture('vitals-5-pending-uploads');
});
