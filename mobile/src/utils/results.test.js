import { formatRange } from './results';

test('typesets a numeric range with its unit', () => {
  expect(formatRange({ range: '12.0 - 15.5', unit: 'g/dL' })).toBe('12.0–15.5 g/dL');
});

test('labels a range in words as the normal value', () => {
  expect(formatRange({ range: 'negative' })).toBe('Normal: negative');
});
