const { randomUUID } = require('node:crypto');

const { createDemoClient, test } = require('../support');
const { NEXT_YEAR, stockItem } = require('../support/pharmacy');

test('dispensing', async ({ app, capture, t }) => {
  await app.signInToDemo('pharmacist');
  await app.expectText(t('home.yourWork'));
  await capture('pharmacy-01-home');
  await app.openTab(t('tabs.prescriptionQueue'));
  await capture('pharmacy-02-queue');
  await app.press(/Agus Salim/);
  await capture('pharmacy-03-shortfall');
  await app.press(t('pharmacy.startTransfer'));
  await capture('pharmacy-04-transfer-form');
  await app.press(t('common.close'));
  await app.press(t('pharmacy.return.title'));
  await capture('pharmacy-05-return');
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.press(/Sri Wahyuni/);
  await capture('pharmacy-09-ready');
  await app.press(t('common.back'));
  await app.choose(t('pharmacy.queueFilter.dispensed'));
  await app.press(/Maria Wenda/);
  await capture('pharmacy-06-dispensed');
  await app.press(t('common.back'));
  await app.press(t('pharmacy.recordOutside'));
  await app.search('budi');
  await app.expectText('Budi Santoso');
  await capture('pharmacy-07-outside-patient');
  await app.press(/^Budi Santoso/);
  await capture('pharmacy-08-outside-form');
});

test('removing a reported allergy', async ({ app, capture, facility, t }) => {
  const item = await stockItem(facility, { name: 'Amoxicillin 500 mg', ingredients: 'amoxicillin' }, [{ qty: 50 }]);
  const patient = await facility.pharmacist.post('/pharmacy-patients', {
    id: randomUUID(),
    name: 'Budi Santoso',
    birthDate: '1970-07-01',
    sex: 'male',
  });
  const prescription = await facility.pharmacist.post('/outside-prescriptions', {
    id: randomUUID(),
    patientId: patient.id,
    prescriberName: 'dr. Sari',
    reportedAllergy: 'Penisilin',
    items: [{ itemId: item.id, qty: 15, dose: '1 tablet', frequency: '3x1', days: 5 }],
  });

  await app.signIn(facility.pharmacist.email, `/prescriptions/${prescription.id}`);
  await app.getButton(t('common.remove')).scrollIntoViewIfNeeded();
  await capture('pharmacy-10-reported-allergy');
  await app.press(t('common.remove'));
  await app.press(t('allergies.enteredInError'));
  await capture('pharmacy-11-remove-allergy');
  await app.press(t('allergies.remove'));
  await app.expectText(t('allergies.notAsked'));
  await capture('pharmacy-12-allergy-removed');
});

test('stock', async ({ app, capture, t }) => {
  await app.signInToDemo('pharmacist');
  await app.openTab(t('tabs.stock'));
  await capture('stock-01-list');
  await app.choose(t('stock.filters.expired'));
  await app.press(/^Ibuprofen/);
  await app.press(new RegExp(`^IB.*${t('stock.filters.expired')}`));
  await capture('stock-02-adjust');
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.choose(t('stock.filters.all'));
  await app.search('parasetamol 500');
  await app.press(/^Paracetamol/);
  await capture('stock-03-item');
  await app.press(t('stock.editItem'));
  await capture('stock-04-edit-item');
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.select(t('stock.location'), 'Radiologi');
  await app.search('');
  await app.expectText(t('stock.emptyTitle'));
  await capture('stock-05-empty');

  await app.press(t('stock.recordReceipt'));
  await app.press('PT Nusa Medika');
  await app.fill({ [t('stock.invoiceNo')]: 'INV/0412' });
  await app.press(t('stock.addLine'));
  await app.press(/^Amoxicillin/);
  await app.fill({
    [t('stock.batch')]: 'AM-2291',
    [t('stock.expiry')]: `03/${NEXT_YEAR}`,
    [t('prescription.quantity')]: '1.000',
    [t('stock.unitCost')]: '675',
  });
  await capture('stock-06-receipt-line');
  await app.press(t('stock.addToReceipt'));
  await capture('stock-07-receipt');

  await app.open('/transfers');
  await app.expectText(/Melati/);
  await capture('stock-08-transfers');
  await app.press(t('common.back'));
  await app.press(new RegExp(`^${t('tiles.items.title')}`));
  await capture('stock-09-items');
  await app.press(t('common.back'));
  await app.press(new RegExp(`^${t('tiles.goodsReceipts.title')}`));
  await capture('stock-10-receipts');
  await app.press(/PT Nusa Medika/);
  await capture('stock-11-receipt-detail');
});

test('medicines in the chart', async ({ app, capture, t }) => {
  const { items } = await (await createDemoClient('nurse')).get('/patients?search=siti rahmawati');
  await app.signInToDemo('doctor', `/patients/${items[0].patient.id}`);
  await app.openTab(t('chart.tabs.medicines'));
  await capture('prescription-1-medicines');
  await app.press(/Levofloxacin/);
  await capture('prescription-2-detail');
});

test('prescribing', async ({ app, capture, facility, t }) => {
  await stockItem(facility, { name: 'Amoxicillin 500 mg', ingredients: 'amoxicillin' }, [{ qty: 50 }]);
  await stockItem(facility, { name: 'Cefadroxil 500 mg', ingredients: 'cefadroxil' }, [{ qty: 50 }]);
  await stockItem(facility, { name: 'Paracetamol 500 mg', ingredients: 'paracetamol' }, [{ qty: 50 }]);
  const { patient } = await facility.createVisit({ unitKind: 'outpatient' });
  await facility.nurse.post(`/patients/${patient.id}/allergies`, {
    id: randomUUID(),
    substance: 'Penisilin',
    severity: 'severe',
  });

  await app.signIn(facility.doctor.email, `/patients/${patient.id}`);
  await app.press(t('encounter.write'));
  await app.openTab(t('encounter.tabs.prescription'));
  await capture('prescription-3-empty');
  await app.press(t('prescription.addMedicine'));
  await capture('prescription-4-search');
  await app.press(/^Amoxicillin/);
  await app.press('1 tablet');
  await app.press('3×');
  await app.fill({ [t('prescription.days')]: '5' });
  await capture('prescription-5-regimen');
  await app.press(t('prescription.addToPrescription'));
  await app.expectText(t('prescription.acknowledge'));
  await capture('prescription-6-allergy');
  await app.toggle(t('prescription.acknowledge'));
  await app.press(t('prescription.submitToPharmacy'));
  await app.expectText(t('prescription.status.submitted'), { exact: true });
  await capture('prescription-7-submitted');

  const [{ prescription }] = (await facility.pharmacist.get('/prescriptions')).items;
  await facility.pharmacist.post(`/prescriptions/${prescription.id}/return`, {
    reason: 'Her reaction was severe. Azithromycin instead?',
  });
  await app.open('/returned-prescriptions');
  await app.expectText(/Azithromycin/);
  await capture('prescription-8-returned-list');
  await app.press(/Azithromycin/);
  await capture('prescription-9-returned');
});
