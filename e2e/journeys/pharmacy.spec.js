const { randomUUID } = require('node:crypto');
const { readFile } = require('node:fs/promises');

const { expect, sendRequest, test } = require('../support');
const { NEXT_YEAR, queuePrescription, stockItem } = require('../support/pharmacy');

/** Expects the row whose name matches `rowName` to show `figure` as a text of its own. */
function expectFigure(app, rowName, figure) {
  return expect(app.getButton(rowName).getByText(figure, { exact: true })).toBeVisible();
}

test('acceptance 6: dispensing reduces only the March batch and records a move', async ({ app, facility }) => {
  const item = await stockItem(facility, { name: 'Paracetamol 500 mg' }, [
    { batch: 'JUNE', expiry: `${NEXT_YEAR}-06`, qty: 20 },
    { batch: 'MARCH', expiry: `${NEXT_YEAR}-03`, qty: 10 },
  ]);
  await queuePrescription(facility, item, 6);
  await app.signIn(facility.pharmacist.email);

  await app.press(/Prescription queue.*1 waiting/);
  await app.press(/Siti Rahmawati/);
  await app.expectText(`Batch MARCH · expires Mar ${NEXT_YEAR}`);
  await app.press('Dispense');
  await app.expectText('took 6');
  await app.press('Done');
  await app.expectText('Nobody is waiting');

  await app.open(`/items/${item.id}`);
  await expectFigure(app, /^MARCH/, '4');
  await expectFigure(app, /^JUNE/, '20');
  await expectFigure(app, /Dispensed.*MARCH/, '−6');
});

test('acceptance 7: a shortfall of 3 blocks dispensing', async ({ app, facility }) => {
  const item = await stockItem(facility, { name: 'Cefixime 200 mg' }, [{ qty: 5 }]);
  const prescription = await queuePrescription(facility, item, 8);

  await app.signIn(facility.pharmacist.email, `/prescriptions/${prescription.id}`);

  await app.expectText('Short by 3. In stock here: 5.');
  await expect(app.getButton('Dispense')).toBeDisabled();
});

test('acceptance 8: a transfer of 10 is sent, then received by the nurse', async ({ app, openApp, facility }) => {
  await stockItem(facility, { name: 'Paracetamol 500 mg' }, [{ qty: 20 }]);
  await app.signIn(facility.pharmacist.email);
  await app.openTab('Stock');
  await app.press('Transfer');
  await app.select('To', 'IGD');
  await app.press('Add item');
  await app.press(/^Paracetamol/);
  await app.fill({ Quantity: '10' });
  await app.press('Add to transfer');
  await app.press('Send transfer');
  await app.expectText('Farmasi → IGD');

  const nurseApp = await openApp();
  await nurseApp.signIn(facility.nurse.email);
  await nurseApp.press(/Stock to receive/);
  await nurseApp.press('Receive at IGD');
  await nurseApp.press('Yes, receive it');
  await nurseApp.expectText('Nothing is in transit');

  await app.choose('Received');
  await app.expectText(/Received by Ns. Dewi Anggraini/);
  await app.press('Back');
  await expectFigure(app, /^Paracetamol/, '10');
  await app.select('Location', 'IGD');
  await expectFigure(app, /^Paracetamol/, '10');
});

test('dispensing offline fails with a message and takes no stock', async ({ app, facility }) => {
  const item = await stockItem(facility, { name: 'Paracetamol 500 mg' }, [{ qty: 20 }]);
  const prescription = await queuePrescription(facility, item, 6);
  await app.signIn(facility.pharmacist.email, `/prescriptions/${prescription.id}`);
  await app.expectText('take 6');

  await app.setOffline(true);
  await app.press('Dispense');

  await app.expectText('You are offline. This needs a connection, so nothing was sent.');
  await app.setOffline(false);
  await app.expectNoText(/Last updated/);
  expect((await facility.pharmacist.get('/stock')).items[0].qty).toBe(20);
});

/** Creates a facility of the type pharmacy with one member as admin, pharmacist and cashier, and returns their email. */
async function createOnePersonPharmacy() {
  const email = `${randomUUID()}@apotek.example`;
  const session = await sendRequest('POST', `/dev/sessions?email=${email}`);
  const facility = {
    id: randomUUID(),
    name: 'Apotek Sehat',
    type: 'pharmacy',
    timeZone: 'WIB',
    adminName: 'apt. Sari',
  };
  await sendRequest('POST', '/facilities', { token: session.token, body: facility });
  const { token } = await sendRequest('POST', '/auth/select-facility', {
    token: session.token,
    body: { facilityId: facility.id },
  });
  await sendRequest('POST', '/units', { token, body: { id: randomUUID(), name: 'Farmasi', kind: 'pharmacy' } });
  const member = { displayName: 'apt. Sari', roles: ['admin', 'pharmacist', 'cashier'], unitIds: [], active: true };
  await sendRequest('PUT', `/members/${session.user.id}`, { token, body: member });
  return email;
}

test('a pharmacy-only facility receives goods, fills an outside prescription and closes its visit', async ({ app }) => {
  await app.signIn(await createOnePersonPharmacy());
  await app.openTab('Stock');
  await app.press('Record a goods receipt');
  await app.fill({ Supplier: 'PT Sehat Farma', 'Invoice number': 'INV/001' });
  await app.press('Add item');
  await app.press('New item');
  await app.fill({ 'Name and strength': 'Amlodipine 5 mg', Form: 'Tablet', Unit: 'tablet', 'Price per unit': '1.200' });
  await app.press('Save item');
  await app.fill({ 'Batch number': 'am-1', Expiry: `03/${NEXT_YEAR}`, Quantity: '1.000', 'Unit cost': '800' });
  await app.expectText(`Usable through 31 March ${NEXT_YEAR}`);
  await app.press('Add to receipt');
  await app.press('Save goods receipt');
  await app.expectText('Added to the stock of Farmasi');
  await expectFigure(app, /^Amlodipine.*AM-1/, '1.000');

  await app.openTab('Queue');
  await app.press('Record an outside prescription');
  await app.press('New patient');
  await app.fill({ 'Full name': 'Budi Santoso', 'Birth date': '01/07/1970' });
  await app.choose('Male');
  await app.press('Save patient');
  await app.fill({ 'Prescribing doctor': 'dr. Sari', 'Reported allergy': 'Antalgin' });
  await app.press('Add item');
  await app.press(/^Amlodipine/);
  await app.fill({ Dose: '1 tablet', Frequency: 'once a day', Days: '30' });
  await app.press('Add to prescription');
  await app.expectText('Total Rp 36.000');
  await app.press('Save and check stock');
  await app.expectText('Allergy: Antalgin', { exact: true });
  await app.press('Dispense');
  await app.expectText('took 30');

  await app.press('Done');

  await app.openTab('Bills');
  await app.press(/Budi Santoso/);
  await app.press('Exact');
  await app.press('Take Rp 36.000 and close visit');
  await app.expectText('Paid in cash · visit closed');
});

test('a doctor acknowledges an allergy, then revises what the pharmacist returns', async ({
  app,
  openApp,
  facility,
}) => {
  await stockItem(facility, { name: 'Amoxicillin 500 mg' }, [{ qty: 50 }]);
  await stockItem(facility, { name: 'Azithromycin 500 mg' }, [{ qty: 50 }]);
  const { patient } = await facility.createVisit({ unitKind: 'outpatient' });
  await facility.nurse.post(`/patients/${patient.id}/allergies`, {
    id: randomUUID(),
    substance: 'Penisilin',
    severity: 'severe',
  });
  async function addMedicine(name) {
    await app.press('Add medicine');
    await app.press(new RegExp(`^${name}`));
    await app.fill({ Dose: '1 tablet', Frequency: 'once a day', Days: '3' });
    await app.press('Add to prescription');
  }

  await app.signIn(facility.doctor.email, `/patients/${patient.id}`);
  await app.press('Write note');
  await app.openTab('Prescription');
  await addMedicine('Amoxicillin');
  await expect(app.getButton('Submit to the pharmacy')).toBeDisabled();
  await app.toggle('Prescribe despite the allergy');
  await app.press('Submit to the pharmacy');
  await app.expectText('At pharmacy');

  const pharmacistApp = await openApp();
  await pharmacistApp.signIn(facility.pharmacist.email, '/prescriptions');
  await pharmacistApp.press(/Siti Rahmawati/);
  await pharmacistApp.expectText(/same class. Severe. Acknowledged by dr. Arif Hidayat/);
  await pharmacistApp.press('Return to the prescriber');
  await pharmacistApp.fill({ Reason: 'Her reaction was severe' });
  await pharmacistApp.press('Return to the prescriber');
  await pharmacistApp.expectText('Nobody is waiting');

  await app.open('/');
  await app.press(/Returned prescriptions/);
  await app.press(/Her reaction was severe/);
  await app.press('Revise and submit again');
  await addMedicine('Azithromycin');
  await app.press('Remove Amoxicillin 500 mg');
  await app.press('Submit to the pharmacy');
  await app.expectText('Cancelled', { exact: true });
  await app.press(/At pharmacy/);
  const download = app.page.waitForEvent('download');
  await app.press('Share as PDF');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Penisilin[^]*Azithromycin 500 mg[^]*3 tablet/);
});
