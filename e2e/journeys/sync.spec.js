const { randomUUID } = require('node:crypto');

const { expect, sendRequest, test } = require('../support');

const NATIONAL_ID = '9901014705810001';
/** The dev server's retry delays add up to 17 seconds. */
const RETRY_SCHEDULE_TIMEOUT_MS = 60_000;

function buildCredentials(organizationId) {
  return { organizationId, clientId: `client-${organizationId}`, clientSecret: `secret-${organizationId}` };
}

async function connectPlatform(facility) {
  await facility.admin.put('/national/credentials', buildCredentials(facility.id));
  await facility.admin.put(`/national/clinicians/${facility.doctor.id}`, { nationalId: '9901021503800001' });
}

function setFault(facility, name) {
  return sendRequest('PUT', `/dev/national/${facility.id}/fault?name=${name}`);
}

async function listPlatformResourceTypes(facility) {
  const resources = await sendRequest('GET', `/dev/national/${facility.id}/resources`);
  return resources.map(({ resourceType }) => resourceType).sort();
}

/** Closes a visit with one signed note. With billing off, finishing a visit closes it. */
async function closeVisit(facility, patientFields) {
  await facility.admin.put('/facility/modules/billing', { enabled: false });
  const { visit } = await facility.createVisit({ unitKind: 'outpatient', ...patientFields });
  const notePath = `/encounters/${randomUUID()}`;
  await facility.doctor.put(notePath, {
    visitId: visit.id,
    editSessionId: randomUUID(),
    version: 1,
    baseVersion: 0,
    complaint: 'Demam 3 hari',
    subjective: '',
    objective: '',
    assessment: 'Pneumonia',
    plan: '',
    carePlan: '',
    dictation: '',
    aiAssisted: false,
    diagnoses: [{ icd10: 'J18.9', text: 'Pneumonia', primary: true }],
    procedures: [],
  });
  await facility.doctor.post(`${notePath}/sign`, { version: 1 });
  await facility.doctor.post(`/visits/${visit.id}/finish`, { outcome: 'home' });
}

function openFix(app, reason) {
  return app.getButton(reason).click({ timeout: RETRY_SCHEDULE_TIMEOUT_MS });
}

async function expectVisitSentOnce(app, facility) {
  await app.choose('Sent');
  await app.expectText('SATUSEHAT · 4 of 4 sent');
  expect(await listPlatformResourceTypes(facility)).toEqual([
    'ClinicalImpression',
    'Condition',
    'Encounter',
    'Location',
  ]);
}

test('acceptance check 9: a job fails after its retries, and Retry resends it', async ({ app, facility }) => {
  await connectPlatform(facility);
  await setFault(facility, 'unavailable');
  await closeVisit(facility, { nationalId: NATIONAL_ID });
  await app.signIn(facility.clerk.email);
  await app.press(/Sync status/);

  await expect(app.getText(/4 attempts · stopped/)).toBeVisible({ timeout: RETRY_SCHEDULE_TIMEOUT_MS });
  await app.expectText('SATUSEHAT could not be reached');
  await app.press('Back');
  await app.press(/Sync status.*1 failed/);

  await setFault(facility, '');
  await app.press('Retry');
  await app.expectText('Nothing has failed');
  await expectVisitSentOnce(app, facility);
});

test('an admin follows each reason to its fix, until the visit is sent', async ({ app, facility }) => {
  const { organizationId, clientId, clientSecret } = buildCredentials(facility.id);
  await closeVisit(facility, { nationalId: NATIONAL_ID });
  await app.signIn(facility.admin.email);
  await app.press(/Sync status/);

  await openFix(app, /SATUSEHAT is not connected/);
  await app.press('Enter credentials');
  await app.fill({ 'Organization ID': organizationId, 'Client ID': clientId, 'Client secret': clientSecret });
  await app.press('Save and test');
  await app.expectText('SATUSEHAT accepted the credentials');
  await app.press('Back');
  await app.press('Retry all');

  await openFix(app, /dr. Arif Hidayat has no national ID/);
  await app.fill({ 'National ID': '9901 0215 0380 0001' });
  await app.press('Save');
  await app.expectText('National ID saved');
  await app.press('Back');
  await app.press('Retry all');
  await expectVisitSentOnce(app, facility);
});

test("a clerk adds a patient's missing national ID from Sync status, and the visit is sent", async ({
  app,
  facility,
}) => {
  await connectPlatform(facility);
  await closeVisit(facility);
  await app.signIn(facility.clerk.email, '/sync');

  await openFix(app, /This patient has no national ID/);
  await app.fill({ 'National ID (NIK)': NATIONAL_ID });
  await app.press('Save patient');
  await app.press(/Siti Rahmawati/);
  await app.expectText('waits for an earlier step');
  await app.press('Retry');
  await app.expectNoText('waits for an earlier step');
  await app.press('Close');
  await expectVisitSentOnce(app, facility);
});
