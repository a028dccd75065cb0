const { test } = require('../support');

test('sync status', async ({ app, capture, t }) => {
  await app.signInToDemo('clerk');
  await app.getButton(new RegExp(t('tiles.syncStatus.title'))).scrollIntoViewIfNeeded();
  await capture('sync-1-home');
  await app.press(new RegExp(t('tiles.syncStatus.title')));
  await capture('sync-2-failed');
  await app.press(/Wulan Sari/);
  await capture('sync-3-jobs');
  await app.press(t('common.close'));
  await app.choose(t('sync.statuses.sent'));
  await capture('sync-4-sent');
  await app.setOffline(true);
  await capture('sync-5-offline');
});

test('national platform', async ({ app, capture, t }) => {
  await app.signInToDemo('admin', '/setup/national');
  await app.press(t('connection.test'));
  await app.expectText(t('national.testPassed'));
  await capture('sync-6-settings');
  await app.press(/Lina Marpaung/);
  await capture('sync-7-national-id');
});

test('before connecting', async ({ app, capture, facility, t }) => {
  await app.signIn(facility.admin.email, '/setup/national');
  await app.expectText(t('national.introduction'));
  await capture('sync-8-not-connected');
  await app.press(t('connection.enter'));
  await capture('sync-9-credentials');
  await app.open('/sync');
  await app.expectText(t('sync.empty.failed.title'));
  await capture('sync-10-empty');
});
