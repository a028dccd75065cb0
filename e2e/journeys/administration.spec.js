const { randomUUID } = require('node:crypto');

const { expect, sendRequest, test } = require('../support');
const { fillVitals, NORMAL_VITALS } = require('../support/vitals');

async function createClinic(app, email) {
  await app.signIn(email);
  await app.press('Create a facility');
  await app.fill({ 'Facility name': 'Klinik Sehat', 'Your name': 'Ani Wulandari' });
  await app.choose('Clinic');
  await app.choose('WITA');
  await app.press('Create facility');
}

async function inviteMember(app, email, displayName, roles) {
  await app.press('Invite someone');
  await app.fill({ Email: email, 'Display name': displayName });
  for (const role of roles) await app.getRole('checkbox', role).click();
  await app.press('Send invitation');
  await app.expectText(`Invitation sent to ${email}.`);
}

async function recordNormalVitals(app) {
  await app.press('Record vitals');
  await fillVitals(app, NORMAL_VITALS);
  await app.press('Save vitals');
  await app.expectText(/^Saved for/);
}

test('acceptance 1: the creator of a facility is its admin, and it starts empty', async ({ app }) => {
  await createClinic(app, `owner@${randomUUID().slice(0, 8)}.example`);

  await app.expectText('0 of 3');
  await app.expectNoText(/Add beds|Choose your tests|Sync status/);
  await app.openTab('Users');
  await app.expectText('1 active');
  await expect(app.getButton(/Ani Wulandari.*Administrator/)).toBeVisible();
  await app.openTab('Set-up');
  await app.expectText('3 of 11 switched on');
  await app.press(/Units and beds/);
  await app.expectText('No units yet');
});

test('acceptance 2: a national ID of 15 digits blocks the save', async ({ app, facility }) => {
  await app.signIn(facility.clerk.email, '/registration/new');
  await app.fill({ 'Full name': 'Kartini', 'Birth date': '21/04/1960', 'National ID (NIK)': '990101210460000' });
  await app.choose('Female');

  await app.press('Save patient');

  await app.expectText('must be 16 digits');
  expect((await facility.clerk.get('/patients?status=all')).items).toEqual([]);
});

test('a new account sets up a clinic, whose team sees a first patient', async ({ app: owner, openApp }) => {
  test.slow();
  const domain = `${randomUUID().slice(0, 8)}.example`;
  await createClinic(owner, `owner@${domain}`);

  await owner.press(/Add your units/);
  await owner.press('Add these 3 units');
  await expect(owner.getButton(/^Poli Umum/)).toBeVisible();
  await owner.press('Back');
  await owner.press(/Invite your team/);
  await inviteMember(owner, `doctor@${domain}`, 'dr. Bayu Aji', ['Doctor']);
  await inviteMember(owner, `assistant@${domain}`, 'Sari Dewi', ['Registration clerk', 'Nurse']);
  await owner.press('Back');
  await owner.expectText('2 of 3');
  const [invitation] = await sendRequest('GET', `/dev/mailbox?to=doctor@${domain}`);
  expect(invitation.subject).toBe('You are invited to Klinik Sehat on Selasar');

  const assistant = await openApp();
  await assistant.signIn(`assistant@${domain}`);
  await assistant.openTab('Register');
  await assistant.press('Register the first patient');
  await assistant.fill({ 'Full name': 'Wayan Sudarma', 'Birth date': '01/07/1990' });
  await assistant.choose('Male');
  await assistant.press('Save patient');
  await assistant.select('Attending doctor', 'dr. Bayu Aji');
  await assistant.press('Open visit');
  await assistant.expectText('Wayan Sudarma is registered in Poli Umum.');
  await assistant.openTab('Patients');
  await assistant.press(/Wayan Sudarma/);
  await recordNormalVitals(assistant);

  const doctor = await openApp();
  await doctor.signIn(`doctor@${domain}`);
  await doctor.openTab('Patients');
  await doctor.press(/Wayan Sudarma/);
  await doctor.press('Write note');
  await doctor.fill({ 'Main complaint': 'Batuk 3 hari' });
  await doctor.press('Review and sign');
  await doctor.press('Sign note');
  await expect(doctor.getRole('img', 'Signed')).toBeVisible();
  await doctor.press('Back');
  await doctor.press('More');
  await doctor.choose('Finish visit');
  await doctor.choose(/Went home/);
  await doctor.press('Finish visit');
  await doctor.expectText('Visit finished.');

  await owner.openTab('Audit log');
  await expect(owner.getButton(/Signed a note.*Wayan Sudarma.*dr\. Bayu Aji/)).toBeVisible();
  await expect(owner.getButton(/Finished a visit/)).toBeVisible();
});

test('an unidentified emergency patient is moved to a bed and merged into their record', async ({
  app: clerk,
  openApp,
  facility,
}) => {
  test.slow();
  const { patient, visit } = await facility.createVisit({ unitKind: 'outpatient', name: 'Slamet Riyadi', sex: 'male' });
  await facility.doctor.post(`/visits/${visit.id}/finish`, { outcome: 'home' });
  await facility.nurse.post(`/patients/${patient.id}/allergies`, {
    id: randomUUID(),
    substance: 'Penicillin',
    severity: 'severe',
  });

  await clerk.signIn(facility.clerk.email, '/registration');
  await clerk.press('Unidentified');
  await clerk.choose('Male');
  await clerk.fill({ 'Estimated age in years': '60' });
  await clerk.press('Save patient');
  await clerk.press('Open visit');
  await clerk.expectText('Pasien X Bravo is registered in IGD.');

  const nurse = await openApp();
  await nurse.signIn(facility.nurse.email);
  await nurse.openTab('Patients');
  await nurse.press(/Pasien X Bravo/);
  await recordNormalVitals(nurse);
  await nurse.press('More');
  await nurse.choose('Move patient');
  await nurse.select('Unit', 'Melati');
  await nurse.select('Attending doctor', 'dr. Arif');
  await nurse.choose('2B, Free');
  await nurse.press('Save move');
  await nurse.expectText('Pasien X Bravo is now in Melati 2B.');

  await clerk.openTab('Visits');
  await clerk.press(/Pasien X Bravo/);
  await clerk.press(/Merge with another record/);
  await clerk.search('slamet');
  await clerk.press(/Slamet Riyadi/);
  await clerk.press('Merge into MRN 000001');
  await clerk.expectText('Pasien X Bravo · MRN 000002');

  for (const mrn of ['000001', '000002']) {
    await nurse.open('/search');
    await nurse.search(mrn);
    await nurse.expectText('Matches');
    await nurse.expectNoText('Pasien X Bravo');
    await nurse.press(/Slamet Riyadi/);
    await nurse.expectText('Allergy: Penicillin');
  }
  await nurse.openTab('History');
  await nurse.expectText('Moved from IGD to Melati 2B');
  await nurse.expectText('Warning score, 1 reading');
  await nurse.expectText(/Poli Penyakit Dalam|Outpatient ·/);
});

test('correcting a name after saving keeps one record and its birth date', async ({ app, facility }) => {
  await app.signIn(facility.clerk.email, '/registration/new');
  await app.fill({ 'Full name': 'Budi Santso', 'Birth date': '01/07/1990' });
  await app.choose('Male');
  await app.press('Save patient');
  await app.expectText('New visit');

  await app.press('Back');
  await app.fill({ 'Full name': 'Budi Santoso' });
  await app.press('Save patient');
  await expect(app.getRole('heading', 'Budi Santoso')).toBeVisible();

  const { items } = await facility.clerk.get('/patients?status=all');
  expect(items.map(({ patient }) => patient)).toMatchObject([
    { name: 'Budi Santoso', mrn: '000001', birthDate: '1990-07-01' },
  ]);
});

test('a deactivated member loses access in an open app', async ({ app: admin, openApp, facility }) => {
  const nurse = await openApp();
  await nurse.signIn(facility.nurse.email);
  await nurse.expectText('Your work');

  await admin.signIn(facility.admin.email, `/users/${facility.nurse.id}`);
  await admin.toggle('Has access');
  await admin.press('Save');
  await admin.press('Deactivate');

  await nurse.expectText('No facility access — ask your administrator');
});
