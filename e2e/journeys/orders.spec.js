const { randomUUID } = require('node:crypto');
const fs = require('node:fs/promises');

const { expect, sendRequest, test } = require('../support');

async function orderStarterTest(facility, visit, testName) {
  const { items: tests } = await facility.admin.post('/starter-tests', { language: 'en' });
  const testIds = [tests.find(({ name }) => name === testName).id];
  const { items } = await facility.doctor.post('/orders', { id: randomUUID(), visitId: visit.id, testIds });
  return items[0];
}

async function addReviewedResultOfLastMonth(facility, patient, testName, values) {
  const visit = await facility.openVisit(patient, 'outpatient');
  const order = await orderStarterTest(facility, visit, testName);
  await facility.labStaff.post(`/orders/${order.id}/results`, { id: randomUUID(), values });
  await facility.doctor.post('/result-reviews', { items: [{ orderId: order.id, version: 1 }] });
  await facility.doctor.post(`/visits/${visit.id}/finish`, { outcome: 'home' });
  await sendRequest('POST', `/dev/visits/${visit.id}/backdate?days=30`);
}

async function releaseResult(app, buttonName = 'Release result') {
  await app.press(buttonName);
  await app.press('Release');
}

async function signNote(app) {
  await app.press('Review and sign');
  await app.press('Sign note');
  await app.expectText('Add addendum');
}

test('a doctor orders tests, reads the results beside last month’s, signs, amends and finishes', async ({
  app: doctor,
  openApp,
  facility,
}) => {
  test.slow();
  const patient = await facility.createPatient();
  await addReviewedResultOfLastMonth(facility, patient, 'Blood count', [
    { name: 'Leukocytes', value: '7,1', unit: '×10³/µL', range: '4.0-10.0' },
    { name: 'Haemoglobin', value: '12,9', unit: 'g/dL', range: '12.0-15.5' },
  ]);
  const visit = await facility.openVisit(patient, 'outpatient');

  await test.step('the doctor orders from the editor', async () => {
    await doctor.signIn(facility.doctor.email, `/patients/${patient.id}`);
    await doctor.press('Write note');
    await doctor.fill({ 'Main complaint': 'Fever and cough for four days' });
    await doctor.openTab('Plan');
    await doctor.press('Order tests');
    await doctor.search('platelets');
    await doctor.expectNoText('Electrolytes');
    await doctor.getRole('checkbox', /^Blood count/).click();
    await doctor.search('chest');
    await doctor.getRole('checkbox', /^Chest X-ray/).click();
    await doctor.press('Continue with 2 tests');
    await doctor.toggle('Urgent');
    await doctor.fill({ 'Note for lab or imaging staff': 'Pneumonia?' });
    await doctor.press('Order 2 tests');
    await doctor.expectText('Chest X-ray · ordered');
  });

  await test.step('the lab enters rows and an image', async () => {
    const lab = await openApp();
    await lab.signIn(facility.labStaff.email);
    await lab.press(/2 awaiting results/);
    await lab.press(/Blood count.*Urgent.*Pneumonia\?/);
    await lab.press('Sample taken');
    await lab.expectText('In progress');
    await lab.press('Enter result');
    await lab.fill({ Leukocytes: '16,8', Haemoglobin: '11,2', Haematocrit: '38', Platelets: '322' });
    await releaseResult(lab);
    await lab.expectText('Correct result');
    await lab.press('Back');

    await lab.press(/Chest X-ray/);
    await lab.press('Enter result');
    await lab.fill({ Report: 'Right lower lobe consolidation' });
    const imageContent = await lab.page.screenshot();
    const fileChooser = lab.page.waitForEvent('filechooser');
    await lab.press('Choose photo');
    await (await fileChooser).setFiles({ name: 'thorax.png', mimeType: 'image/png', buffer: imageContent });
    await expect(lab.getButton('Open image 1')).toBeVisible();
    await releaseResult(lab);
    await lab.expectText('Correct result');
    await lab.press('Back');
    await lab.expectText('No open orders');
  });

  await test.step('the doctor sees them as new and flagged, and reviews them', async () => {
    await doctor.open('/');
    await doctor.press(/2 to review/);
    await doctor.press(/Chest X-ray · 1 image/);
    await doctor.press('Open image 1');
    await expect(doctor.page.getByAltText('Image 1 of 1')).toHaveJSProperty('naturalWidth', 390);
    await doctor.press('Close');
    await doctor.press('Mark reviewed');
    await doctor.expectText('Marked as reviewed');

    await doctor.press('Open chart');
    await doctor.expectText('New results');
    await expect(doctor.getButton(/^Leukocytes.*16,8.*High/)).toBeVisible();
    await doctor.openTab('Results');
    await expect(doctor.getButton(/^Leukocytes\. /)).toHaveText(/7,1\s*16,8\s↑$/);
    await expect(doctor.getButton(/^Haemoglobin\. /)).toHaveText(/12,9\s*11,2\s↓$/);
    await doctor.press('Mark reviewed: Blood count');
    await doctor.expectNoText('New', { exact: true });
    expect((await facility.doctor.get('/home')).counts).toMatchObject({ openOrders: 0, unreviewedResults: 0 });
  });

  await test.step('the doctor signs and adds an addendum', async () => {
    await doctor.openTab('Summary');
    await doctor.press('Your draft');
    await doctor.openTab('Progress note');
    await doctor.fill({ Assessment: 'Pneumonia of the left lower lobe' });
    await signNote(doctor);
    await doctor.expectText('Fever and cough for four days');
    await doctor.press('Add addendum');
    await doctor.fill({ Assessment: 'The right lower lobe, not the left' });
    await signNote(doctor);
    await doctor.expectText('The right lower lobe, not the left');
  });

  await test.step('the doctor finishes the visit and shares its summary', async () => {
    await doctor.press('Back');
    await doctor.press('More');
    await doctor.choose('Finish visit');
    await doctor.choose('Went home');
    await doctor.press('Finish visit');
    await doctor.expectText('Blood count · 2 out of range');
    const download = doctor.page.waitForEvent('download');
    await doctor.press(/^Share/);
    const summary = await fs.readFile(await (await download).path(), 'utf8');
    for (const text of ['16,8 ×10³/µL, High', 'Right lower lobe consolidation', 'The right lower lobe, not the left'])
      expect(summary).toContain(text);
    expect((await facility.doctor.get(`/visits/${visit.id}/record`)).items[0].visit.status).toBe('awaitingPayment');
  });
});

test('"<10" stays as typed and off the graph, 12,0 has no flag, and 11,9 is low', async ({
  app: lab,
  openApp,
  facility,
}) => {
  test.slow();
  const { patient, visit } = await facility.createVisit();
  await addReviewedResultOfLastMonth(facility, patient, 'Troponin T', [
    { name: 'Troponin T', value: '12', unit: 'ng/L', range: '<14' },
  ]);
  await lab.signIn(facility.labStaff.email);
  await lab.expectText('Your work');
  async function enterResult(testName, analyte, value, range, otherValues) {
    await lab.open(`/orders/${(await orderStarterTest(facility, visit, testName)).id}/result`);
    await lab.press(`Edit the unit or range of ${analyte}`);
    await lab.fill({ 'Reference range': range, [analyte]: value, ...otherValues });
    await releaseResult(lab);
    await lab.expectText('Result released');
  }
  await enterResult('Troponin T', 'Troponin T', '<10', '<14');
  await enterResult('Troponin T', 'Troponin T', '13', '<14');
  await enterResult('Blood count', 'Haemoglobin', '12,0', '12,0-16,0', { Platelets: '284' });
  await enterResult('Blood count', 'Haemoglobin', '11,9', '12,0-16,0', { Platelets: '301' });

  const nurse = await openApp();
  await nurse.signIn(facility.nurse.email, `/patients/${patient.id}`);
  await nurse.openTab('Results');
  await expect(nurse.getButton(/^Haemoglobin\. /)).toHaveText(/g\/dL\s*12,0\s*11,9\s↓$/);
  await expect(nurse.getButton(/^Troponin T\. /)).toHaveText(/ng\/L\s*12\s*<10\s*13$/);
  await nurse.press(/^Troponin T\. /);
  await nurse.expectText(/^1 value is not graphed/);
  await expect(nurse.page.getByRole('button', { name: /^\d.*: [^:]+ ng\/L$/ })).toHaveCount(2);
});

test('a critical value alerts the ward, and its correction withdraws the alert', async ({
  app: nurse,
  openApp,
  facility,
}) => {
  const { visit } = await facility.createVisit();
  const order = await orderStarterTest(facility, visit, 'Electrolytes');
  await nurse.signIn(facility.nurse.email);
  const lab = await openApp();
  await lab.signIn(facility.labStaff.email, `/orders/${order.id}`);

  await lab.press('Enter result');
  await lab.fill({ Sodium: '138', Potassium: '7,4', Chloride: '101' });
  await lab.getRole('checkbox', 'Mark critical: Potassium').click();
  await releaseResult(lab);
  await lab.expectText('Call dr. Arif Hidayat now');
  await lab.press('I will call');
  await nurse.expectText(/Potassium 7,4 mmol\/L/);

  await lab.press('Correct result');
  await lab.fill({ 'Reason for the correction': 'Digits swapped', Potassium: '4,7' });
  await lab.getRole('checkbox', 'Mark critical: Potassium').click();
  await releaseResult(lab, 'Release correction');
  await lab.expectText('Version 1, no longer valid');
  await nurse.expectNoText(/Potassium 7,4/);
});

test('results are readable offline from the chart’s first request', async ({ app, facility }) => {
  const { patient } = await facility.createVisit();
  await addReviewedResultOfLastMonth(facility, patient, 'HbA1c', [
    { name: 'HbA1c', value: '7,4', unit: '%', range: '<5.7' },
  ]);
  await app.signIn(facility.doctor.email, `/patients/${patient.id}`);
  await app.expectText('Last out of range');

  await app.setOffline(true);
  await app.openTab('Results');

  await expect(app.getButton(/^HbA1c\. /)).toHaveText(/7,4\s↑$/);
  await app.press(/^HbA1c, /);
  await app.expectText(/Fajar Nugroho/);
});

test('an admin adds a test and a procedure, and the test’s price reaches the bill', async ({ app, facility }) => {
  await app.signIn(facility.admin.email, '/price-list');
  await app.press('Add a test');
  await app.fill({ Name: 'Ferritin', Price: '210.000' });
  await app.press('Add an analyte');
  await app.fill({ Analyte: 'Ferritin', Unit: 'ng/mL', 'Reference range': '20-250' });
  await app.press('Save');
  await expect(app.getButton(/^Ferritin/)).toHaveText(/20–250 ng\/mL\s*Rp 210\.000/);

  await app.choose('Procedures');
  await app.press('Add a procedure');
  await app.press('Find the procedure');
  await app.search('86.59');
  await app.getText('86.59', { exact: true }).click();
  await app.fill({ Price: '225000' });
  await app.press('Save');
  await expect(app.getButton(/86\.59.*Rp 225\.000/)).toBeVisible();

  const { visit } = await facility.createVisit({ unitKind: 'outpatient' });
  await orderStarterTest(facility, visit, 'Ferritin');
  await facility.doctor.post(`/visits/${visit.id}/finish`, { outcome: 'home' });
  const [{ id: billId }] = (await facility.cashier.get('/bills')).items;
  expect((await facility.cashier.get(`/bills/${billId}`)).lines).toContainEqual(
    expect.objectContaining({ unitPrice: 210000 }),
  );
});
