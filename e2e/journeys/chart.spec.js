const { randomUUID } = require('node:crypto');

const { expect, test } = require('../support');
const { serverUrl } = require('../support/addresses');
const { fillVitals, HIGH_VITALS, NORMAL_VITALS } = require('../support/vitals');

async function getRecord(facility, patient) {
  return (await facility.doctor.get(`/patients/${patient.id}/history`)).items[0];
}

test("acceptance 4: a score of 8 is high, and alerts the doctor's open app", async ({ app, openApp, facility }) => {
  await facility.createVisit();
  const doctorApp = await openApp();
  await doctorApp.signIn(facility.doctor.email);
  await doctorApp.expectText('Your work');

  await app.signIn(facility.nurse.email, '/patients');
  await app.press(/Siti Rahmawati/);
  await app.press('Record vitals');
  await fillVitals(app, HIGH_VITALS);
  await expect(app.getRole('img', 'Score 8, high')).toHaveText('8High');
  await app.press('Save vitals');
  await app.expectText(/Call dr\. Arif Hidayat now/);

  await doctorApp.expectText('High warning score');
  await doctorApp.press('Open chart');
  await doctorApp.press(/Respond/);
  await doctorApp.press('Reviewed at the bedside');
  await doctorApp.press('Save response');
  await doctorApp.openTab('Vitals');
  await doctorApp.expectText(/Reviewed at the bedside · dr\. Arif Hidayat/);
});

test('a full set of vitals takes five taps from the list', async ({ app, facility, page }) => {
  const { patient } = await facility.createVisit();
  await app.signIn(facility.nurse.email, '/patients');

  await app.press(/Siti Rahmawati/);
  await app.press('Record vitals');
  await expect(app.getField('Resp. rate')).toBeFocused();
  await page.keyboard.type('16\n98\n120\n80\n70\n36,8', { delay: 80 });
  await app.choose('No');
  await app.choose('Alert');
  await app.press('Save vitals');

  await app.expectText(/Saved for Siti Rahmawati/);
  expect((await getRecord(facility, patient)).vitals).toMatchObject([
    { rr: 16, spo2: 98, sbp: 120, dbp: 80, hr: 70, tempC: 36.8 },
  ]);
});

test('a toast stays above the actions of the chart', async ({ app, facility }) => {
  await facility.createVisit();
  await app.signIn(facility.nurse.email, '/patients');
  await app.press(/Siti Rahmawati/);
  await app.press('Record vitals');
  await fillVitals(app, NORMAL_VITALS);
  await app.press('Save vitals');

  await expect(async () => {
    const toastBox = await app.getText(/Saved for Siti Rahmawati/).boundingBox();
    const buttonBox = await app.getButton('Record vitals').boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
  }).toPass({ timeout: 20_000 });
});

test('a round goes from one patient to the next', async ({ app, facility }) => {
  await facility.createVisit({ name: 'Agus Salim' });
  await facility.createVisit({ name: 'Agus Halim' });
  await app.signIn(facility.nurse.email);

  await app.press(/Vitals due/);
  await app.press('Start round · 2 patients');
  await expect(app.getRole('heading', 'Agus Salim')).toBeVisible();
  await fillVitals(app, NORMAL_VITALS);
  await app.press('Save and go to next');
  await expect(app.getRole('heading', 'Agus Halim')).toBeVisible();
  await expect(app.getField('Pulse')).toHaveValue('');
  await fillVitals(app, NORMAL_VITALS);
  await app.press('Save vitals');

  await app.expectText('Later · 2');
});

test('a back-dated reading keeps its time', async ({ app, facility }) => {
  const { patient, visit } = await facility.createVisit();
  await app.signIn(facility.nurse.email, `/patients/${patient.id}/visits/${visit.id}/vitals/new`);

  await app.press(/^Time taken/);
  await app.choose('Yesterday');
  await app.fill({ Time: '23.59' });
  await app.press('Set time');
  await fillVitals(app, NORMAL_VITALS);
  await app.press('Save vitals');

  await app.expectText(/Saved for/);
  expect((await getRecord(facility, patient)).vitals[0].takenAt).toMatch(/T16:59:00Z$/);
});

test('acceptance 5: a signed note is locked and offers an addendum', async ({ app, facility }) => {
  const { patient, visit } = await facility.createVisit();
  const noteId = randomUUID();
  await facility.doctor.put(`/encounters/${noteId}`, {
    visitId: visit.id,
    editSessionId: randomUUID(),
    baseVersion: 0,
    version: 1,
    assessment: 'Pneumonia, day 3',
  });
  await app.signIn(facility.doctor.email);

  await app.press(/Unsigned notes/);
  await app.press(/Siti Rahmawati/);
  await app.press('Review and sign');
  await app.press('Sign note');
  await expect(app.getRole('img', 'Signed')).toBeVisible();

  await app.open(`/patients/${patient.id}/visits/${visit.id}/editor?encounterId=${noteId}`);
  await app.expectText('Pneumonia, day 3');
  await expect(app.page.getByRole('textbox')).toHaveCount(0);
  await expect(app.getButton('Add addendum')).toBeVisible();
});

test('the visit summary holds signed notes as text, and no draft', async ({ app, facility, page }) => {
  const { patient, visit } = await facility.createVisit();
  const saveDraft = (id, assessment) =>
    facility.doctor.put(`/encounters/${id}`, {
      visitId: visit.id,
      editSessionId: randomUUID(),
      baseVersion: 0,
      version: 1,
      assessment,
    });
  const signedNote = await saveDraft(randomUUID(), 'Platelets <b>100');
  await facility.doctor.post(`/encounters/${signedNote.id}/sign`, { version: 1 });
  await saveDraft(randomUUID(), 'Unsigned thought');
  await app.signIn(facility.doctor.email, `/patients/${patient.id}/visits/${visit.id}`);

  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share summary')]);
  await page.setContent(Buffer.concat(await (await download.createReadStream()).toArray()).toString());

  await expect(page.locator('body')).toContainText('Platelets <b>100');
  await expect(page.locator('body')).not.toContainText('Unsigned thought');
});

test('acceptance 10: a clerk who opens a chart link gets demographics only', async ({ app, facility, page }) => {
  const { patient } = await facility.createVisit({ address: 'Jl. Kenanga 7' });
  await facility.nurse.post(`/patients/${patient.id}/allergies`, {
    id: randomUUID(),
    substance: 'Penicillin',
    severity: 'severe',
  });
  const responseBodies = [];
  page.on(
    'response',
    (response) => response.url().startsWith(serverUrl) && responseBodies.push(response.text().catch(() => '')),
  );

  await app.signIn(facility.clerk.email, `/patients/${patient.id}`);

  await app.expectText('Jl. Kenanga 7');
  await expect(app.getRole('tab', /Summary|History|Vitals|Results|Medicines/)).toHaveCount(0);
  expect((await Promise.all(responseBodies)).join()).not.toContain('Penicillin');
});

test('acceptance 11: offline vitals survive a restart and upload on reconnection', async ({ app, facility, page }) => {
  const { patient } = await facility.createVisit();
  const prefetch = page.waitForResponse(/history\?prefetch=true/, { timeout: 120_000 });
  await app.signIn(facility.nurse.email);
  await (await prefetch).finished();
  await app.openTab('Patients');
  await app.expectText('Siti Rahmawati');

  await app.setOffline(true);
  await app.press(/Siti Rahmawati/);
  await app.press('Record vitals');
  await fillVitals(app, HIGH_VITALS);
  await app.press('Save vitals');
  await app.expectText(/Nobody has been alerted/);
  await app.press('Understood');

  // A phone holds its own bundle. The browser must download it again, so only the server stays unreachable.
  await page.route(`${serverUrl}/**`, (route) => route.abort('internetdisconnected'));
  await app.setOffline(false);
  await app.open();
  await app.expectText('1 entry is not sent yet');
  await app.openTab('Patients');
  await app.expectText(/^Not sent yet/);
  expect((await getRecord(facility, patient)).vitals).toEqual([]);

  await page.unrouteAll();
  await app.expectNoText(/^Not sent yet/);
  expect(await getRecord(facility, patient)).toMatchObject({
    vitals: [{ ews: 8, recordedById: facility.nurse.id }],
    alerts: [{ status: 'open' }],
  });
});

test("a chart that stays open shows a colleague's new reading", async ({ app, facility }) => {
  const { patient, visit } = await facility.createVisit();
  await app.signIn(facility.doctor.email, `/patients/${patient.id}`);
  await app.expectText(/No vitals yet/);

  const values = { rr: 22, spo2: 95, onO2: false, sbp: 112, hr: 104, consciousness: 'alert', tempC: 38.2 };
  await facility.nurse.post('/vitals', { id: randomUUID(), visitId: visit.id, ...values });

  await expect(app.getRole('img', 'Score 5, medium')).toBeVisible({ timeout: 60_000 });
});

test('an addendum withdraws a mistaken diagnosis', async ({ app, facility }) => {
  const { patient, visit } = await facility.createVisit();
  const noteId = randomUUID();
  await facility.doctor.put(`/encounters/${noteId}`, {
    visitId: visit.id,
    editSessionId: randomUUID(),
    baseVersion: 0,
    version: 1,
    diagnoses: [{ icd10: 'J18.9', text: 'Pneumonia', primary: true }],
  });
  await facility.doctor.post(`/encounters/${noteId}/sign`, { version: 1 });
  await app.signIn(facility.doctor.email, `/patients/${patient.id}/visits/${visit.id}/notes/${noteId}`);

  await app.press('Add addendum');
  await app.openTab('Diagnosis');
  await app.press('Withdraw');
  await app.press('Review and sign');
  await app.press('Sign note');

  await app.expectText('Withdrawn later');
  await app.open(`/patients/${patient.id}`);
  await app.expectText('No diagnosis yet');
  await app.expectText('Withdrawn: J18.9 Pneumonia');
});
