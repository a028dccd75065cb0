import { parseCode } from './codes';

test.each([
  ['icd10', 'e119', 'E11.9'],
  ['icd10', ' E11,9 ', 'E11.9'],
  ['icd10', 'a91.', 'A91'],
  ['icd10', 'M54.56', 'M54.56'],
  ['icd10', 'E1.19', undefined],
  ['icd10', '47.09', undefined],
  ['icd9cm', '0001', '00.01'],
  ['icd9cm', '45.0', '45.0'],
  ['icd9cm', '45.00', '45.00'],
  ['icd9cm', '93.960', '93.960'],
  ['icd9cm', '3.31', undefined],
  ['icd9cm', '', undefined],
])('parseCode(%s, "%s") is %s', (system, text, expected) => {
  expect(parseCode(system, text)).toBe(expected);
});
