const fs = require('node:fs/promises');

const { createDemoClient, test } = require('../support');
const { serverUrl } = require('../support/addresses');

test('bills', async ({ app, capture, t }) => {
  await app.signInToDemo('cashier');
  await app.expectText(t('tiles.claims.subtitle'));
  await capture('billing-01-home');
  await app.openTab(t('tabs.bills'));
  await capture('billing-02-queue');
  await app.press(/Budi Santoso/);
  await capture('billing-03-bill');
  await app.fill({ [t('billing.amountReceived')]: '500.000' });
  await app.getText(t('insurance.title')).scrollIntoViewIfNeeded();
  await capture('billing-04-cash');
  await app.press(t('billing.addLine'));
  await capture('billing-05-add-line');
  await app.press(t('common.close'));
  await app.press(new RegExp(t('billing.kinds.consultation')));
  await capture('billing-06-void-line');
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.choose(t('billing.filters.inCare'));
  await capture('billing-07-in-care');
  await app.choose(t('billing.filters.settled'));
  await capture('billing-08-settled');
  await app.press(new RegExp(`${t('billing.status.paid')} · ${t('billing.methods.cash')}`));
  await capture('billing-09-paid');
  const [receipt] = await Promise.all([app.page.waitForEvent('download'), app.press(t('billing.receiptPdf'))]);
  await app.open('about:blank');
  await app.page.setViewportSize({ width: 680, height: 960 });
  await app.page.setContent(await fs.readFile(await receipt.path(), 'utf8'));
  await app.page.addStyleTag({ content: 'body { padding: 40px }' });
  await capture('billing-22-receipt');
});

test('claims', async ({ app, capture, t }) => {
  await app.signInToDemo('cashier', '/claims');
  await capture('billing-10-claims');
  await app.press(t('claims.export'));
  await capture('billing-11-export');
  const { items } = await (await createDemoClient('cashier')).get('/bills?search=siti rahmawati');
  await app.open(`/visits/${items[0].visitId}/insurance`);
  await app.press(t('insurance.changeSep'));
  await capture('billing-13-sep');
  await app.press(t('common.close'));
  await capture('billing-12-insurance');
});

test('eligibility', async ({ app, capture, t }) => {
  const { items } = await (await createDemoClient('clerk')).get('/patients?search=putri lestari');
  await app.signInToDemo('clerk', `/patients/${items[0].patient.id}/new-visit`);
  await app.choose(t('payer.insurance'));
  await app.press(t('insurance.check'));
  await app.getButton(t('insurance.useGeneral')).scrollIntoViewIfNeeded();
  await capture('billing-14-inactive');
});

test('billing settings', async ({ app, capture, t }) => {
  await app.signInToDemo('admin', '/settings/payment');
  await capture('billing-15-payment-details');
  await app.open('/settings/insurance');
  await app.press(t('connection.test'));
  await app.expectText(t('insurance.settings.connected'));
  await capture('billing-16-bpjs');
});

test('a new facility, an outage and an invoice', async ({ app, capture, facility, locale, t }) => {
  await app.signIn(facility.cashier.email, '/bills');
  await capture('billing-17-empty');
  const { visit } = await facility.createVisit({
    unitKind: 'outpatient',
    name: 'Raden Roro Ayu Kusumaningtyas Prawirodirdjo Notonegoro Putri',
  });
  await facility.clerk.put(`/visits/${visit.id}/payer`, { payer: 'insurance' });
  await facility.doctor.post(`/visits/${visit.id}/finish`, { outcome: 'home' });
  await facility.admin.put('/billing-settings', {
    bankName: 'Bank Contoh',
    accountNo: '0009912345678',
    accountHolder: 'Yayasan Uji Coba',
  });
  const billPath = `/bills/${(await facility.cashier.get('/bills')).items[0].id}`;
  await app.open(billPath);
  await app.expectText(t('errors.unpricedLines'));
  await capture('billing-18-unpriced');
  await app.press(new RegExp(t('billing.setPrice')));
  await app.fill({ [t('billing.unitPrice')]: '286.500' });
  await capture('billing-19-set-price');
  await app.press(t('billing.savePrice'));
  await app.choose(new RegExp(t('billing.methods.online')));
  await app.press(t('billing.createInvoice'));
  await app.expectText(t('billing.referenceHint'));
  await capture('billing-20-pending');
  await app.open(`${serverUrl}${(await facility.cashier.get(billPath)).invoice.path}?lang=${locale.slice(0, 2)}`);
  await capture('billing-21-invoice-page');
});

test('before connecting to BPJS', async ({ app, capture, facility, t }) => {
  await app.signIn(facility.admin.email, '/settings/insurance');
  await app.expectText(t('insurance.settings.introduction'));
  await capture('billing-23-bpjs-not-connected');
  await app.press(t('connection.enter'));
  await capture('billing-24-bpjs-credentials');
});
