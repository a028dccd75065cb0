import cases from '../../../server/internal/labvalue/testdata/cases.json';
import { interpretLabValue } from './labValue';

test.each(cases)('interprets "$value" in the range "$range" as the server does', ({ value, range, flag, error }) => {
  expect(interpretLabValue(value, range)).toEqual({ flag, error });
});

test('does not flag a blank value', () => {
  expect(interpretLabValue(' ', 'negative')).toEqual({});
});
