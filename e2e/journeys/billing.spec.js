const { randomInt, randomUUID } = require('node:crypto');
const fs = require('node:fs/promises');

const { expect, sendRequest, test } = require('../support');

const ACTIVE_CARD_NO = '0009990000011';
const INACTIVE_CARD_NO = '0009990000022';

function addConsultationPrice(facility) {
  const entry = { kind: 'consultation', name: 'Konsultasi', unitId: facility.unitIds.outpatient, price: 50000 };
  return facility.admin.put(`/price-list/${randomUUID()}`, entry);
}

async function openDueBill(app, facility) {
  const { visit } = await facility.createVisit({ unitKind: 'outpatient', name: 'Budi Santoso' });
  await facility.doctor.post(`/visits/${visit.id}/finish`, { outcome: 'home' });
  await app.signIn(facility.cashier.email);
  await app.openTab('Bills');
  await app.search('budi');
  await app.press(/Budi Santoso/);
}

/** Returns credentials with a consumer ID of their own, so that a fault affects no other test. */
function createConsumer() {
  return sendRequest('GET', `/dev/bpjs/consumers/${randomInt(1e9)}`);
}

async function connectInsurer(facility) {
  const { consumerId, secret, userKey } = await createConsumer();
  await facility.admin.put('/insurance/settings', { consumerId, secret, userKey });
  return (fault) => sendRequest('POST', `/dev/bpjs/consumers/${consumerId}?fault=${fault}`);
}

async function fillInsuranceVisit(app, facility, insuranceNo) {
  const patient = await facility.createPatient({ name: 'Sari Lestari', birthDate: '1990-03-02', insuranceNo });
  await app.signIn(facility.clerk.email, `/patients/${patient.id}/new-visit`);
  await app.select('Unit', 'Poli Penyakit Dalam');
  await app.select('Attending doctor', 'dr. Arif');
  await app.choose('Insurance');
}

async function readDownload(app, buttonName) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press(buttonName)]);
  return fs.readFile(await download.path(), 'utf8');
}

test('cash: price a line, add one, take the money and get a receipt', async ({ app, facility }) => {
  await openDueBill(app, facility);
  await app.press(/Set price/);
  await app.fill({ 'Unit price': '50.000' });
  await app.press('Save price');
  await app.press('Add a line');
  await app.fill({ Description: 'Perban', Quantity: '3', 'Unit price': '12.500', Reason: 'Used at the desk' });
  await app.press('Add to bill');
  await app.expectText('3 × 12.500');
  await app.fill({ 'Amount received': '100.000' });
  await app.press('Take Rp 87.500 and close visit');

  await app.expectText('Paid in cash · visit closed');
  await app.expectText('Rp 12.500');
  expect(await readDownload(app, 'Receipt PDF')).toContain('Rp 87.500');
});

test('payment fails with a message offline, and succeeds after reconnecting', async ({ app, facility }) => {
  await addConsultationPrice(facility);
  await openDueBill(app, facility);
  await app.press('Exact');
  await app.setOffline(true);
  await app.press('Take Rp 50.000 and close visit');
  await app.expectText('You are offline. This needs a connection, so nothing was sent.');

  await app.setOffline(false);
  await app.expectNoText(/^Offline/);
  expect((await facility.cashier.get('/bills')).today).toEqual([]);
  await app.press('Take Rp 50.000 and close visit');
  await app.expectText('Paid in cash · visit closed');
});

test('online invoice: set up, open the page and confirm the transfer', async ({ app, openApp, facility }) => {
  const admin = await openApp();
  await admin.signIn(facility.admin.email, '/settings/payment');
  const qrisImage = { name: 'qris.png', mimeType: 'image/png', buffer: await admin.page.screenshot() };
  const [fileChooser] = await Promise.all([admin.page.waitForEvent('filechooser'), admin.press('Choose photo')]);
  await fileChooser.setFiles(qrisImage);
  await expect(admin.getButton('Remove')).toBeVisible();
  await admin.fill({ Bank: 'Bank Contoh', 'Account number': '000 991 234', 'Account holder': 'RS Uji Coba' });
  await admin.press('Save');
  await admin.getField('Bank').waitFor({ state: 'detached' });

  await addConsultationPrice(facility);
  await openDueBill(app, facility);
  await app.choose(/Online invoice/);
  await app.press('Create invoice');
  const [invoicePage] = await Promise.all([app.page.context().waitForEvent('page'), app.press('Open page')]);
  await expect(invoicePage.locator('main')).toContainText(/Rp 50\.000.*000991234/s);
  await expect(invoicePage.getByAltText('QRIS code')).toBeVisible();

  await app.fill({ 'Transfer reference': 'TRF-20270110' });
  await app.press('Confirm Rp 50.000 and close visit');
  await app.expectText('Paid by transfer · visit closed');
  await invoicePage.reload();
  await expect(invoicePage.getByText('Paid', { exact: true })).toBeVisible();
});

test('insurance fallback: the flag disables the claim until the insurer recovers', async ({
  app,
  openApp,
  facility,
}) => {
  const setFault = await connectInsurer(facility);
  await setFault('html500');
  await addConsultationPrice(facility);
  const clerk = await openApp();
  await fillInsuranceVisit(clerk, facility, ACTIVE_CARD_NO);
  await clerk.press('Check eligibility');
  await clerk.expectText(/BPJS is not answering/);
  await clerk.press('Open visit');
  await clerk.getButton('Check eligibility').waitFor({ state: 'detached' });

  const [bill] = (await facility.cashier.get('/bills?filter=inCare')).items;
  expect(bill.visit).toMatchObject({ status: 'registered', eligibility: 'recheck' });
  await facility.doctor.post(`/visits/${bill.visitId}/finish`, { outcome: 'home' });
  await app.signIn(facility.cashier.email, `/bills/${bill.id}`);
  await app.expectText('Eligibility is not confirmed yet');
  await expect(app.getRole('radio', /Insurance claim/)).toBeDisabled();

  await setFault('');
  // The job may have used up its retries by now.
  await facility.clerk.post('/sync-jobs/retry-all', {});
  await app.expectText('BPJS eligibility is confirmed');
  await app.choose(/Insurance claim/);
  await app.press('Prepare claim and close visit');
  await app.expectText('Claim prepared · visit closed');

  const sepNo = `9999R002${String(randomInt(1e10)).padStart(10, '0')}V`;
  const date = new Date(Date.parse(bill.visit.openedAt) + 7 * 3600_000).toISOString().slice(0, 10);
  await sendRequest('POST', '/dev/bpjs/seps', { body: { sepNo, cardNo: ACTIVE_CARD_NO, date } });
  await app.open('/claims');
  await app.press(/No SEP number/);
  await app.press('Enter SEP number');
  await app.fill({ 'SEP number': sepNo.toLowerCase() });
  await app.press('Save and verify');
  await app.expectText('Verified', { exact: true });
  await app.press('Back');
  await app.expectNoText('No SEP number');
  await app.press('Export');
  expect(await readDownload(app, 'Export CSV')).toContain(`"=""${sepNo}""","=""${ACTIVE_CARD_NO}"""`);
});

test('an inactive participant is refused an insurance visit and offered general', async ({ app, facility }) => {
  await connectInsurer(facility);
  await fillInsuranceVisit(app, facility, INACTIVE_CARD_NO);
  await app.press('Open visit');
  await app.expectText(/membership is not active/);
  await app.press('Check eligibility');
  await app.expectText('NON AKTIF KARENA PREMI');
  await app.press('Use the general payer');
  await app.press('Open visit');

  await expect
    .poll(async () => (await facility.cashier.get('/bills?filter=inCare')).items[0]?.visit.payer)
    .toBe('general');
});

test('the admin enters BPJS credentials and tests them', async ({ app, facility }) => {
  const { consumerId, secret, userKey } = await createConsumer();
  await app.signIn(facility.admin.email, '/settings/insurance');
  await app.press('Enter credentials');
  await app.fill({ 'Consumer ID': consumerId, 'Consumer secret': 'mistyped', 'User key': userKey });
  await app.press('Save and test');
  await app.expectText("BPJS refused this facility's credentials.");

  await app.press('Replace credentials');
  await app.fill({ 'Consumer ID': consumerId, 'Consumer secret': secret, 'User key': userKey });
  await app.press('Save and test');
  await app.expectText('Connected. BPJS accepted these credentials.');
});
