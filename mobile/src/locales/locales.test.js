import { bundles } from '.';

/** Returns `[key, text]` pairs, without plural suffixes. */
function listEntries(bundle, prefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key.replace(/_(zero|one|other)$/, ''), value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

const listKeys = (bundle) => [...new Set(listEntries(bundle).map(([key]) => key))];

test('English and Indonesian have the same keys', () => {
  expect(bundles.id.flatMap(listKeys).sort()).toEqual(bundles.en.flatMap(listKeys).sort());
});

test('no two areas define the same key', () => {
  const keys = bundles.en.flatMap(listKeys);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

// Hermes lacks Intl.PluralRules, and i18next then misses an Indonesian key that has only the suffix _other.
test('Indonesian keys have no plural suffix', () => {
  expect(JSON.stringify(bundles.id)).not.toMatch(/_(one|other)"/);
});
