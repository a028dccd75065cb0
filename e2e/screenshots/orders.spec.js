const { createDemoClient, test } = require('../support');

async function findPatientId(name) {
  const { items } = await (await createDemoClient('doctor')).get(`/patients?search=${name}`);
  return items[0].patient.id;
}

test('results', async ({ app, capture, t }) => {
  await app.signInToDemo('doctor', `/patients/${await findPatientId('siti rahmawati')}`);
  await app.getText(t('results.stillOutOfRange')).scrollIntoViewIfNeeded();
  await capture('results-1-summary');
  await app.openTab(t('chart.tabs.history'));
  await app.getText(/Chest X-ray ·/).scrollIntoViewIfNeeded();
  await capture('results-2-history');
  await app.openTab(t('results.tab'));
  await capture('results-3-tab');
  await app.page.mouse.move(180, 450);
  await app.page.mouse.wheel(0, 2000);
  await capture('results-4-tab-end');
  await app.press(/^HbA1c/);
  await app.expectText(t('results.allValues'));
  await capture('results-5-trend');
  await app.press(t('common.back'));
  await app.choose(t('results.filters.radiology'));
  await app.press(/Chest X-ray/);
  await capture('results-6-report');
  await app.press(t('attachments.openImage', { number: 1 }));
  await capture('results-7-viewer');
  await app.press(t('attachments.zoomIn'));
  await capture('results-8-viewer-zoomed');
  await app.press(t('common.close'));
  await app.press(t('common.back'));

  await app.press(t('orders.orderTests'));
  await app.getRole('checkbox', /^Electrolytes/).click();
  await capture('orders-1-choose');
  await app.search('culture');
  await app.expectNoText('Electrolytes');
  await app.getRole('checkbox', /^Blood culture/).click();
  await app.press(t('orders.continue', { count: 2 }));
  await capture('orders-2-confirm');
});

test('new results', async ({ app, capture, t }) => {
  await app.signInToDemo('doctor');
  await app.expectText(t('home.yourWork'));
  await capture('review-1-home');
  await app.press(new RegExp(t('tiles.newResults.title')));
  await capture('review-2-list');
  await app.press(/^Yohanes/);
  await capture('review-3-critical');
  await app.press(t('orders.openChart'));
  await app.openTab(t('results.tab'));
  await capture('review-4-chart');
  await app.open(`/patients/${await findPatientId('kartini')}`);
  await app.openTab(t('results.tab'));
  await capture('review-5-empty');
});

test('laboratory', async ({ app, capture, t }) => {
  await app.signInToDemo('lab');
  await app.expectText(t('home.yourWork'));
  await capture('lab-1-home');
  await app.openTab(t('tabs.orders'));
  await capture('lab-2-queue');
  await app.press(/^Fitri/);
  await capture('lab-3-order');
  await app.press(t('orders.reject.action'));
  await capture('lab-4-reject');
  await app.press(t('common.close'));
  await app.press(t('results.enter'));
  await app.fill({ Leukocytes: '3,1', Haemoglobin: '13,4', Platelets: '19' });
  await app.getRole('checkbox', t('results.markCritical', { name: 'Platelets' })).click();
  await capture('lab-5-entry');
  await app.press(t('results.release'));
  await capture('lab-6-confirm');
  await app.press(t('common.cancel'));
  await app.fill({ Platelets: '19.000' });
  await app.press(t('results.editRow', { name: 'Platelets' }));
  await app.press(t('results.release'));
  await app.getButton(t('attachments.takePhoto')).scrollIntoViewIfNeeded();
  await capture('lab-7-entry-error');
  await app.open('/orders');
  await app.choose(t('orders.queue.completed.filter'));
  await capture('lab-8-done');
});

test('price list', async ({ app, capture, t }) => {
  await app.signInToDemo('admin', '/price-list');
  await app.expectText('Electrolytes');
  await capture('prices-1-tests');
  await app.press(/^Kidney function/);
  await capture('prices-2-test');
  await app.getButton(t('priceList.addAnalyte')).scrollIntoViewIfNeeded();
  await capture('prices-3-analytes');
  await app.press(t('common.close'));
  await app.choose(t('priceList.kinds.consultation.name'));
  await capture('prices-4-consultations');
  await app.choose(t('priceList.kinds.procedure.name'));
  await app.press(t('priceList.kinds.procedure.add'));
  await app.press(t('common.save'));
  await capture('prices-5-procedure');
});

test('empty price list', async ({ app, capture, facility, t }) => {
  await app.signIn(facility.admin.email, '/price-list');
  await capture('prices-6-empty');
  await app.press(t('priceList.starter.action'));
  await app.press(t('priceList.starter.confirm'));
  await app.expectText(t('priceList.noPrice'));
  await capture('prices-7-starter');
});
