const { randomUUID } = require('node:crypto');

const { test } = require('../support');

test('doctor', async ({ app, capture, t }) => {
  await app.signInToDemo('doctor', '/consults');
  await app.expectText('Budi Santoso');
  await capture('consults-01-list');
  await app.press(new RegExp(t('consults.returnToRoom')));
  await app.expectText(/A new detergent/);
  await capture('consults-02-room');
  await app.openTab(t('consults.tabs.note'));
  await capture('consults-03-note');
  await app.openTab(t('consults.tabs.prescription'));
  await capture('consults-04-prescription');
  await app.press(t('common.back'));
  await app.press(/Budi Santoso/);
  await capture('consults-05-booked');
  await app.press(t('consults.more'));
  await capture('consults-06-menu');
  await app.press(t('consults.move.title'));
  await capture('consults-07-move');
});

test('patient', async ({ app, capture, t }) => {
  await app.signInToDemo('patient');
  await app.expectText(t('consults.join'));
  await capture('consults-08-my-consults');
  await app.press(new RegExp(t('consults.status.booked')));
  await capture('consults-09-waiting');
  await app.press(t('common.back'));
  await app.press(new RegExp(t('consults.join')));
  await app.expectText(/A new detergent/);
  await app.setOffline(true);
  await app.fill({ [t('consults.chat.message')]: 'It is spreading to my wrist.' });
  await app.press(t('consults.chat.send'));
  await app.press(t('consults.chat.attach'));
  await capture('consults-10-not-sent');
  await app.setOffline(false);
  await app.open();
  await app.press(new RegExp(t('consults.join')));
  await app.expectText(t('consults.chat.kept'));
  await capture('consults-18-kept');
  await app.press(t('common.remove'));
  await app.press(t('common.back'));
  await app.choose(t('consults.period.past'));
  await app.press(new RegExp(t('consults.status.ended')));
  await capture('consults-11-my-prescription');
  await app.openTab(t('consults.tabs.chat'));
  await capture('consults-12-ended');
});

test('link, booking and review', async ({ app, capture, facility, t }) => {
  const patient = await facility.createPatient({
    name: 'Raden Roro Ayu Kusumaningtyas Prawirodirdjo Notonegoro Putri',
  });
  await app.signIn(facility.doctor.email, '/consults');
  await capture('consults-13-empty');
  await app.press(t('consults.book.title'));
  await app.press(/Raden Roro/);
  await capture('consults-14-link');
  const email = `ayu@${facility.domain}`;
  await app.fill({ [t('consults.account.email')]: email, [t('consults.account.emailAgain')]: email });
  await app.press(t('consults.account.link'));
  await app.page
    .getByRole('radio', { name: /^\d\d:\d\d$/ })
    .first()
    .click();
  await capture('consults-15-book');
  await app.press(t('consults.book.submit'));
  await app.press(t('consults.start.title'));
  await app.getButton(t('consults.end.short')).waitFor();

  const [{ id, visitId }] = (await facility.doctor.get('/consults?period=upcoming')).items;
  const items = [{ name: 'Hydrocortisone cream 1%', qty: 1, dose: 'Thin layer', frequency: 'twice a day', days: 7 }];
  await facility.doctor.put(`/prescriptions/${randomUUID()}`, { visitId, items });
  await facility.doctor.put(`/encounters/${randomUUID()}`, {
    visitId,
    editSessionId: randomUUID(),
    baseVersion: 0,
    version: 1,
    assessment: 'Contact dermatitis from a new detergent.',
    diagnoses: [{ icd10: 'L24.0', text: 'Irritant contact dermatitis', primary: true }],
  });
  await app.open(`/consults/${id}`);
  await app.press(t('consults.end.short'));
  await capture('consults-16-review');
  await app.open(`/patients/${patient.id}/consult-account`);
  await app.expectText(email);
  await capture('consults-17-account');
});
