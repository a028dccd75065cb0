const { randomUUID } = require('node:crypto');

const { expect, test } = require('../support');

test('a member of two facilities picks one, and can switch', async ({ app, facility }) => {
  await facility.nurse.post('/facilities', {
    id: randomUUID(),
    name: 'Klinik Dewi',
    type: 'clinic',
    timeZone: 'WITA',
    adminName: 'Dewi',
  });
  await app.signIn(facility.nurse.email);

  await app.press(/RS Uji Coba/);
  await app.expectText('Vitals due');
  await app.press('RS Uji Coba');
  await app.press(/Klinik Dewi/);

  await expect(app.getButton('Klinik Dewi')).toBeVisible();
  await app.expectNoText('Vitals due');
});

test('the language survives a restart', async ({ app, facility }) => {
  await app.signIn(facility.nurse.email);
  await app.openTab('Account');
  await app.choose('Indonesia');
  await app.expectText('Bahasa');

  await app.open();

  await app.expectText('Pekerjaan Anda');
});

test('signing out revokes the token', async ({ app, facility, page }) => {
  await app.signIn(facility.nurse.email);
  await app.openTab('Account');

  const [response] = await Promise.all([page.waitForResponse(/sign-out/), app.press('Sign out')]);

  const { authorization } = await response.request().allHeaders();
  expect((await fetch(response.url().replace('sign-out', 'session'), { headers: { authorization } })).status).toBe(401);
});
