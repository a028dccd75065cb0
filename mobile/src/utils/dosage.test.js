import { suggestDoses, suggestQuantity } from './dosage';

test.each([
  ['1 tablet', '3 times a day', 5, 'tablet', 15],
  ['2 Tabs', 'Twice daily', 7, 'tablet', 28],
  ['1 kapsul', 'sekali sehari', 30, 'capsule', 30],
  ['1', '3x1', 5, 'tablet', 15],
  ['1', '2 dd 1', 5, 'tablet', 10],
  ['½ tablet', '3 kali sehari', 5, 'tablet', 8],
  ['1½', 'dua kali sehari', 4, 'tablet', 12],
  ['1/2 tab', 'tiap 8 jam', 2, 'tablet', 3],
  ['0,1', '3', 10, 'vial', 3],
  ['1,5 tablet', 'every 12 hours', 2, undefined, 6],
])('suggests a quantity for %s, %s, %i days', (dose, frequency, days, unit, expected) => {
  expect(suggestQuantity({ dose, frequency, days, unit })).toBe(expected);
});

test.each([
  ['500 mg', '3 times a day', 5, 'tablet'],
  ['5 ml', '3 times a day', 5, undefined],
  ['1', '3x1', 3, 'botol'],
  ['2 puffs', 'twice a day', 30, 'inhaler'],
  ['1 tablet', 'when needed', 5, 'tablet'],
  ['1 tablet', 'once a week', 28, 'tablet'],
  ['1 tablet', '3x2', 5, 'tablet'],
  ['1.000', 'once a day', 5, 'tablet'],
  ['1 tablet', 'once a day', NaN, 'tablet'],
  ['0', 'once a day', 5, 'tablet'],
])('suggests nothing for %s, %s, %d days', (dose, frequency, days, unit) => {
  expect(suggestQuantity({ dose, frequency, days, unit })).toBeNull();
});

test.each([
  [{ name: 'Paracetamol 500 mg', unit: 'tablet' }, ['½ tablet', '1 tablet', '2 tablet']],
  [{ name: 'Sanmol', form: 'Sirup', unit: 'botol' }, ['2.5 ml', '5 ml', '10 ml']],
  [{ name: 'Cendo Xitrol', form: 'Eye drops', unit: 'bottle' }, []],
  [{ name: 'Hydrocortisone 1%', form: 'Cream', unit: 'tube' }, []],
])('suggests doses for %j', (item, expected) => {
  expect(suggestDoses(item)).toEqual(expected);
});
