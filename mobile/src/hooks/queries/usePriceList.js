import { useMutation } from '@tanstack/react-query';

import { i18n } from '../../lib/i18n';
import {
  listPriceListEntries,
  loadStarterTests,
  removePriceListEntry,
  savePriceListEntry,
} from '../../services/priceList.service';
import { useScreenQuery } from './useScreenQuery';

const priceListKeys = { entries: ['priceList'] };

const selectItems = (list) => list.items;

export function usePriceList() {
  return useScreenQuery({
    queryKey: priceListKeys.entries,
    queryFn: ({ signal }) => listPriceListEntries(signal),
    select: selectItems,
    meta: { persist: true },
  });
}

export function useSavePriceListEntry(entryId) {
  return useMutation({ mutationFn: (input) => savePriceListEntry(entryId, input) });
}

export function useRemovePriceListEntry(entryId) {
  return useMutation({ mutationFn: () => removePriceListEntry(entryId) });
}

/** Loads the starter tests with their names in the app's language. */
export function useLoadStarterTests() {
  return useMutation({ mutationFn: () => loadStarterTests(i18n.language) });
}
