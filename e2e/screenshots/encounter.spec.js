const { randomUUID } = require('node:crypto');

const { test } = require('../support');

test('editor and signed note', async ({ app, capture, facility, t }) => {
  const { patient, visit } = await facility.createVisit({
    name: 'Raden Roro Ayu Kusumaningtyas Prawirodirdjo Notonegoro Putri',
  });
  const earlierNoteId = randomUUID();
  await facility.doctor.put(`/encounters/${earlierNoteId}`, {
    visitId: (await facility.openVisit(patient, 'outpatient')).id,
    editSessionId: randomUUID(),
    baseVersion: 0,
    version: 1,
    diagnoses: [
      { icd10: 'E11.9', text: 'Type 2 diabetes', primary: true },
      { icd10: 'I10', text: 'Hypertension', primary: false },
      { icd10: 'J18.9', text: 'Pneumonia', primary: false },
    ],
  });
  await facility.doctor.post(`/encounters/${earlierNoteId}/sign`, { version: 1 });

  await app.signIn(facility.doctor.email, `/patients/${patient.id}?visitId=${visit.id}`);
  await app.expectText(t('chart.noDiagnosis'));
  await capture('encounter-0-new-visit');
  await app.press(t('encounter.write'));
  await app.fill({ [t('encounter.complaintLabel')]: 'Fever and productive cough for four days' });
  await capture('encounter-1-complaint');
  await app.openTab(t('encounter.tabs.diagnosis'));
  await app.press(/Pneumonia/);
  await app.press(/Type 2 diabetes/);
  await capture('encounter-2-diagnosis');
  await app.openTab(t('encounter.tabs.progressNote'));
  await app.fill({
    [t('encounter.fields.objective')]: 'Crackles at the left base. No leg swelling.',
    [t('encounter.fields.assessment')]: 'Community-acquired pneumonia.',
    [t('encounter.fields.plan')]: 'Continue levofloxacin. Repeat blood count.',
  });
  await capture('encounter-3-progress-note');
  await app.openTab(t('encounter.tabs.plan'));
  await capture('encounter-4-plan');
  await app.press(t('encounter.reviewAndSign'));
  await capture('encounter-5-review');
  await app.press(t('encounter.sign'));
  await app.press(t('encounter.addAddendum'));
  await app.fill({ [t('encounter.fields.objective')]: 'Crackles are at the right base, not the left.' });
  await app.press(t('common.back'));
  await app.press(t('encounter.continueAddendum'));
  await app.openTab(t('encounter.tabs.diagnosis'));
  await app.press(t('encounter.withdraw'));
  await capture('encounter-6-withdrawal');
  await app.press(t('encounter.reviewAndSign'));
  await app.press(t('encounter.sign'));
  await app.expectText(t('encounter.addAddendum'));
  await app.getText(t('encounter.withdrawnLater')).waitFor();
  await capture('encounter-7-signed');
  await app.press(t('common.back'));
  await app.press(t('chart.more'));
  await app.choose(t('finishVisit.title'));
  await capture('encounter-8-finish-visit');
});
