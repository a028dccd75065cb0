import { buildPrescriptionDetail } from '../../test/pharmacyFixtures';
import { buildPrescriptionDocument } from './prescriptionDocument';

const documentOptions = { facility: { name: 'Apotek Uji', timeZone: 'WIB' }, displayName: 'apt. Wayan Sudira' };

test.each([
  [{ status: 'listed', items: [{ substance: 'asam mefenamat' }] }, 'Allergy: asam mefenamat'],
  [{ status: 'noneKnown', items: [] }, 'No known allergies'],
  [{ status: 'notAsked', items: [] }, 'Allergies not asked'],
])('prints the allergies %j as "%s"', (allergies, expected) => {
  const detail = { ...buildPrescriptionDetail(), allergies };
  expect(buildPrescriptionDocument(detail, documentOptions).html).toContain(expected);
});
