const { randomUUID } = require('node:crypto');
const { readFile } = require('node:fs/promises');

const { expect, sendRequest, test } = require('../support');
const { stockItem } = require('../support/pharmacy');

const PDF_CONTENT = '%PDF-1.4\n% Hasil lab\n';

async function sendMessage(app, text) {
  await app.fill({ Message: text });
  await app.press('Send');
}

async function attachFile(app, source, file) {
  await app.press('Attach a photo or document');
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(source)]);
  await fileChooser.setFiles(file);
  await expect(app.getButton('Remove the attachment')).toBeVisible();
}

async function readDownload(app, buttonName) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press(buttonName)]);
  return readFile(await download.path(), 'utf8');
}

async function listEmailSubjects(email) {
  return (await sendRequest('GET', `/dev/mailbox?to=${email}`)).map(({ subject }) => subject);
}

test('a consult on two phones, from booking to the prescription', async ({ app: doctor, openApp, facility }) => {
  test.slow();
  const record = await facility.createPatient({ name: 'Putri Lestari' });
  await stockItem(facility, { name: 'Cetirizine 10 mg' }, [{ qty: 20 }]);
  const email = `putri@${facility.domain}`;
  const patient = await openApp();

  await test.step('the doctor links the email and books the current slot', async () => {
    await doctor.signIn(facility.doctor.email);
    await doctor.press(/Consults.*0 today/);
    await doctor.press('Book a consult');
    await doctor.press(/Putri Lestari/);
    await doctor.fill({ "Patient's email": email, 'Type the email again': email.toUpperCase() });
    await doctor.press('Link email');
    await doctor.choose('30 min');
    await doctor.page
      .getByRole('radio', { name: /^\d\d:\d\d$/ })
      .first()
      .click();
    await doctor.press('Book consult');
    await doctor.expectText('No messages yet');
    expect(await listEmailSubjects(email)).toEqual(['Your consult is booked']);
  });

  await test.step('the patient joins, and the doctor starts', async () => {
    await patient.signIn(email);
    await patient.press(/dr. Arif Hidayat/);
    await doctor.expectText(/Putri Lestari joined at/);
    await doctor.press('Start consult');
    await sendMessage(doctor, 'Could you send a photo?');
    await patient.expectText('Could you send a photo?');
    await patient.expectText('Live');
  });

  await test.step('a message written offline arrives once after a retry', async () => {
    await patient.setOffline(true);
    await sendMessage(patient, 'It itches at night');
    await patient.expectText('Not sent');
    await patient.setOffline(false);
    await patient.press('Retry');
    await expect(doctor.page.getByText('It itches at night')).toHaveCount(1);
  });

  await test.step('a photo and a document reach the doctor', async () => {
    await attachFile(patient, 'Photo', {
      name: 'arm.png',
      mimeType: 'image/png',
      buffer: await patient.page.screenshot(),
    });
    await sendMessage(patient, 'My left arm');
    await attachFile(patient, 'PDF', {
      name: 'Hasil lab.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(PDF_CONTENT),
    });
    await patient.press('Send');
    await expect(doctor.getButton('Open photo').locator('img').last()).toHaveJSProperty('naturalWidth', 390);
    expect(await readDownload(doctor, /Hasil lab.pdf/)).toBe(PDF_CONTENT);
  });

  await test.step('the doctor writes the note and the prescription, and ends the consult', async () => {
    await doctor.openTab('Note');
    await doctor.fill({ Assessment: 'Contact dermatitis' });
    await sendMessage(patient, 'Thank you, doctor');
    await doctor.expectText('Chat · 1');
    await doctor.openTab('Prescription');
    await doctor.press('Add medicine');
    await doctor.press(/^Cetirizine/);
    await doctor.fill({ Dose: '1 tablet', Frequency: 'once a day', Days: '7' });
    await doctor.press('Add to prescription');
    await doctor.press('End and sign');
    await doctor.press('Sign and end consult');
    await doctor.expectText(/The consult ended at/);
  });

  await test.step('the patient sees the prescription and its status, and never the note', async () => {
    await patient.press('See your prescription');
    await patient.expectText('Cetirizine 10 mg');
    await patient.expectText(/Collect it at the pharmacy of/);
    await patient.expectNoText('Contact dermatitis');
    expect(await readDownload(patient, 'Save or share as PDF')).toContain('Cetirizine 10 mg');

    const { items } = await facility.doctor.get(`/patients/${record.id}/history`);
    await facility.pharmacist.post(`/prescriptions/${items[0].prescriptions[0].id}/dispense`, {});
    await expect(patient.getRole('heading', 'Dispensed')).toBeVisible({ timeout: 40_000 });
  });

  await test.step("the consult is in the chart's history", async () => {
    await doctor.press('Consult options');
    await doctor.press('Open chart');
    await doctor.openTab('History');
    await doctor.expectText(/Teleconsultation/);
    await doctor.expectText(/Contact dermatitis/);
  });
});

async function bookForTomorrow(facility, email) {
  const record = await facility.createPatient({ name: 'Putri Lestari' });
  const link = { id: randomUUID(), email, emailConfirmation: email, language: 'en' };
  await facility.clerk.post(`/patients/${record.id}/account-link`, link);
  return facility.doctor.post('/consults', {
    id: randomUUID(),
    patientId: record.id,
    unitId: facility.unitIds.outpatient,
    slotAt: new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString(),
    durationMinutes: 15,
  });
}

test('the doctor moves a consult, then cancels it', async ({ app, facility }) => {
  const email = `putri@${facility.domain}`;
  const consult = await bookForTomorrow(facility, email);
  await app.signIn(facility.doctor.email, `/consults/${consult.id}`);

  await app.press('Consult options');
  await app.press('Move consult');
  await app.page
    .getByRole('radio', { name: /^[A-Z]\w+day \d/ })
    .nth(3)
    .click();
  await app.choose('09:30');
  await app.press('Move consult');
  await app.expectText('Consult moved');
  await app.expectText(/09:30–09:45 WIB/);
  await app.press('Consult options');
  await app.press('Cancel consult');
  await app.expectText('Cancel this consult?');
  await app.press('Cancel consult');

  await app.expectText(/Cancelled at/);
  expect(await listEmailSubjects(email)).toEqual([
    'Your consult is cancelled',
    'Your consult has a new time',
    'Your consult is booked',
  ]);
});

test('a nurse who is also a patient loses the room when the clerk removes the link', async ({
  app: nurse,
  openApp,
  facility,
}) => {
  const consult = await bookForTomorrow(facility, facility.nurse.email);
  await nurse.signIn(facility.nurse.email);
  await nurse.openTab('Account');
  await nurse.press(/My consults/);
  await nurse.press(/dr. Arif Hidayat/);
  await nurse.expectText('No messages yet');

  const clerk = await openApp();
  await clerk.signIn(facility.clerk.email, `/patients/${consult.patient.id}/details`);
  await clerk.press(/Consult account/);
  await clerk.press('Remove link');
  await clerk.expectText('Remove this link?');
  await clerk.press('Remove link');

  await nurse.expectText('This consult is not available');
});
