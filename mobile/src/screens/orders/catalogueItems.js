const normalizeText = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, ' ');

/** Returns the price list `entries` whose name, category, code or analytes contain every word of `searchText`. */
export function searchEntries(entries, searchText) {
  const words = normalizeText(searchText).split(' ');
  return entries.filter(({ name, category, icd9cm, analytes }) => {
    const text = normalizeText(
      [name, category, icd9cm, ...analytes.map((analyte) => analyte.name)].join(' '),
    ).replaceAll(' ', '');
    return words.every((word) => text.includes(word));
  });
}

/** Returns `tests` as list items, laboratory before imaging, with a `{ heading }` item before each category. */
export function groupByCategory(tests, getKindName) {
  const getHeading = (test) => test.category ?? getKindName(test.orderKind);
  const getSortKey = (test) => `${test.orderKind} ${getHeading(test).toLowerCase()}`;
  return [...tests]
    .sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)) || a.name.localeCompare(b.name))
    .flatMap((test, index, sortedTests) =>
      index > 0 && getSortKey(sortedTests[index - 1]) === getSortKey(test)
        ? [test]
        : [{ id: getSortKey(test), heading: getHeading(test) }, test],
    );
}

export const getCatalogueItemType = (item) => (item.heading ? 'heading' : 'entry');
