import { buildPatient } from '../../test/fixtures';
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

test('prints a known birth date', () => {
  const detail = { ...buildPrescriptionDetail(), patient: buildPatient({ birthDate: '1968-09-29' }) };
  expect(buildPrescriptionDocument(detail, documentOptions).html).toContain('29 Sep 1968');
});

test('omits an estimated birth date', () => {
  const patient = buildPatient({ birthDate: '1968-09-29', birthDateEstimated: true });
  const detail = { ...buildPrescriptionDetail(), patient };
  expect(buildPrescriptionDocument(detail, documentOptions).html).not.toContain('1968');
});
