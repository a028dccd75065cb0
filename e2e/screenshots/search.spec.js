const { randomUUID } = require('node:crypto');

const { createDemoClient, test } = require('../support');

const READING = { rr: 26, spo2: 95, onO2: false, sbp: 105, hr: 115, consciousness: 'alert', tempC: 38.5 };
const DICTATION =
  'more breathless since this afternoon with productive cough. crackles at right base. possible sepsis. lactate and blood gas now. review in 30 minutes';

/** Changes the next answers of `path` in this page only, because the stand-in's mode is shared by parallel tests. */
function changeAiResponse(app, path, changeBody) {
  return app.page.route(`**/ai/${path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: changeBody(await response.json()) });
  });
}

test('code picker', async ({ app, capture, facility, t }) => {
  const { patient, visit } = await facility.createVisit();
  await app.signIn(facility.doctor.email, `/patients/${patient.id}/visits/${visit.id}/editor`);
  await app.openTab(t('encounter.tabs.diagnosis'));
  await app.press(t('encounter.addDiagnosis'));
  await capture('codes-1-start');
  await app.search('kencing manis');
  await app.press(/^E11\.9/);
  await app.press(t('encounter.addDiagnosis'));
  await app.search('diabetes');
  await app.expectText(t('codes.added'));
  await capture('codes-2-matches');
  await app.search('q999');
  await app.expectText(t('codes.noMatches'));
  await app.press(t('codes.type'));
  await app.press(t('codes.add'));
  await capture('codes-3-typed');
  await app.press(t('common.close'));
  await app.setOffline(true);
  await app.search('asma');
  await app.expectText(t('codes.offline'));
  await capture('codes-4-offline');
});

test('AI draft', async ({ app, capture, facility, t }) => {
  const { patient, visit } = await facility.createVisit();
  await facility.nurse.post('/vitals', { id: randomUUID(), visitId: visit.id, ...READING });
  await app.signIn(facility.doctor.email, `/patients/${patient.id}/visits/${visit.id}/editor`);
  await app.openTab(t('encounter.tabs.progressNote'));
  await app.fill({ [t('ai.dictation')]: DICTATION });
  await capture('ai-1-dictation');
  await app.press(t('ai.draft'));
  await capture('ai-2-draft');
  await app.press(t('form.discard'));

  await app.fill({ [t('encounter.fields.subjective')]: 'No chest pain.' });
  await changeAiResponse(app, 'soap-draft', (draft) => ({
    ...draft,
    subjective: 'More breathless for 3 days.',
    numbersToCheck: ['3'],
  }));
  await app.press(t('ai.draft'));
  await capture('ai-3-checks');
  await app.press(t('form.discard'));

  await app.page.route('**/ai/soap-draft', () => {});
  await app.press(t('ai.draft'));
  await capture('ai-4-drafting', { isLoading: true });
  await app.press(t('common.cancel'));
  await app.setOffline(true);
  await app.press(t('ai.draft'));
  await capture('ai-5-unavailable');
});

test('AI summary and record search', async ({ app, capture, t }) => {
  const { items } = await (await createDemoClient('doctor')).get('/patients?search=siti rahmawati');
  await app.signInToDemo('doctor', `/patients/${items[0].patient.id}`);
  await app.press(t('ai.summarize'));
  await app.expectText(t('ai.summaryHint'));
  await app.getText(t('ai.summary'), { exact: true }).evaluate((heading) => heading.scrollIntoView());
  await capture('ai-6-summary');

  await app.openTab(t('chart.tabs.history'));
  await app.press(t('chart.searchRecord'));
  await capture('record-search-1-start');
  await app.search('metformin');
  await app.expectText(t('recordSearch.kinds.note'));
  await capture('record-search-2-medicine');
  await app.search('hba1c');
  await app.expectText(t('recordSearch.kinds.result'));
  await capture('record-search-3-result');
});
