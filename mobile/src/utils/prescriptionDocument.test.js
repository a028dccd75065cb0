import { buildPrescription, buildPrescriptionDetail } from '../../test/pharmacyFixtures';
import { buildPrescriptionDocument } from './prescriptionDocument';

const documentOptions = { facility: { name: 'Apotek Uji', timeZone: 'WIB' }, displayName: 'apt. Wayan Sudira' };
const notAsked = { status: 'notAsked', items: [] };
const penicillinListed = { status: 'listed', items: [{ substance: 'Penicillin' }] };

test.each([
  ['asam mefenamat', notAsked, 'Allergy: asam mefenamat'],
  ['Tidak ada', notAsked, 'No known allergies'],
  ['None', penicillinListed, 'Allergy: Penicillin<'],
  ['penicillin', penicillinListed, 'Allergy: Penicillin<'],
])('prints the reported allergy "%s" with the chart\'s %j', (reportedAllergy, allergies, expected) => {
  const detail = { ...buildPrescriptionDetail(buildPrescription({ reportedAllergy })), allergies };
  expect(buildPrescriptionDocument(detail, documentOptions).html).toContain(expected);
});
