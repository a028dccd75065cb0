const { randomUUID } = require('node:crypto');

const { createDemoClient, sendRequest, test } = require('../support');

const matchText = (text) => new RegExp(text.replace(/[()]/g, '\\$&'));

async function findDemoPatient(text) {
  const { items } = await (await createDemoClient('clerk')).get(`/patients?search=${text}`);
  return items[0].patient;
}

test('new facility', async ({ app, capture, t }) => {
  const email = `${randomUUID().slice(0, 8)}@klinik.example`;
  const { token } = await sendRequest('POST', `/dev/sessions?email=${email}`);
  const body = { id: randomUUID(), name: 'RS Sentosa', type: 'hospital', timeZone: 'WIB', adminName: 'Ani Wulandari' };
  await sendRequest('POST', '/facilities', { token, body });
  await app.signIn(email);
  await app.press(matchText(t('setup.checklist.units.title')));
  await capture('admin-02-no-units');
  await app.press(t('units.addUsual', { count: 7 }));
  await app.expectNoText(t('units.usualTitle'));
  await capture('admin-03-units');
  await app.press(t('units.add'));
  await capture('admin-17-add-unit');
  await app.press(t('common.close'));
  await app.press(/^Rawat Inap/);
  await capture('admin-16-no-beds');
  await app.press(t('units.addBeds'));
  await app.fill({ [t('units.bedNames')]: '1A-1D, VIP 1-2' });
  await capture('admin-04-add-beds');
  await app.press(t('units.saveBeds'));
  await app.press(/^1A/);
  await capture('admin-05-edit-bed');
  await app.open();
  await app.expectText(t('setup.checklist.title'));
  await capture('admin-01-checklist');
});

test('administration', async ({ app, capture, t }) => {
  const openRow = (key) => app.press(matchText(t(`setup.rows.${key}.title`)));
  await app.signInToDemo('admin');
  await app.openTab(t('tabs.setup'));
  await capture('admin-06-setup');
  await app.press(matchText(t('setup.details.title')));
  await capture('admin-07-details');
  await app.press(t('common.back'));
  await openRow('modules');
  await capture('admin-08-modules');
  await app.press(t('common.back'));
  await openRow('units');
  await app.press(/^Melati/);
  await capture('admin-09-beds');
  await app.open();
  await app.openTab(t('tabs.members'));
  await capture('admin-10-users');
  await app.press(/Dewi Anggraini/);
  await capture('admin-11-user');
  await app.press(t('common.back'));
  await app.press(t('members.invite'));
  await capture('admin-12-invite');
  await app.press(t('common.close'));
  await app.openTab(t('tabs.audit'));
  await app.press(t('audit.patient'));
  await app.fill({ [t('registration.mrn')]: (await findDemoPatient('budi santoso')).mrn });
  await app.press(t('audit.apply'));
  await capture('admin-13-audit');
  await app.press(t('audit.dates'));
  await capture('admin-14-audit-dates');
  await app.press(t('audit.lastDays', { dayCount: 7 }));
  await app.page
    .getByRole('button', { name: /Budi Santoso/ })
    .first()
    .click();
  await capture('admin-15-audit-entry');
});

test('registration desk', async ({ app, capture, t }) => {
  const [budi, duplicate, unidentified] = await Promise.all(
    ['budi santoso', 'boedi santosa', 'pasien x'].map(findDemoPatient),
  );
  await app.signInToDemo('clerk');
  await app.openTab(t('tabs.visits'));
  await capture('desk-01-visits');
  await app.openTab(t('tabs.registration'));
  await capture('desk-02-search');
  await app.press(t('registration.unidentified'));
  await capture('desk-03-unidentified');
  await app.press(t('common.close'));
  await app.press(t('registration.newPatient'));
  await app.fill({ [t('patient.nationalId')]: '990101091271005' });
  await app.press(t('registration.savePatient'));
  await capture('desk-13-form-errors');
  await app.fill({ [t('patient.nationalId')]: '' });
  await app.fill({
    [t('patient.name')]: 'Budi Santso',
    [t('patient.birthDate')]: budi.birthDate.split('-').reverse().join('/'),
  });
  await app.choose(t('sex.male'));
  await capture('desk-04-form');
  await app.press(t('registration.savePatient'));
  await app.expectText(t('duplicates.title'));
  await capture('desk-05-duplicate');
  await app.press(t('duplicates.useRecord'));
  await app.expectText(t('registration.editDetails'));
  await capture('desk-06-patient');
  await app.getText(t('visits.earlier')).evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('desk-14-earlier-visits');

  await app.open(`/patients/${unidentified.id}/details`);
  await app.expectText(t('registration.unidentifiedNotice'));
  await capture('desk-07-unidentified-patient');
  await app.press(t('visits.cancel'));
  await capture('desk-08-cancel');
  await app.press(t('common.close'));
  await app.press(t('move.title'));
  await app.choose(/^6D/);
  await capture('desk-09-move');
  await app.open(`/patients/${unidentified.id}/new-visit`);
  await app.select(t('patients.unit'), 'Melati');
  await capture('desk-10-new-visit');
  await app.open(`/patients/${duplicate.id}/merge`);
  await app.search('budi');
  await app.expectNoText('Pasien X');
  await capture('desk-11-merge-search');
  await app.press(/Budi Santoso/);
  await capture('desk-12-merge');
});
