import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

/** `useQuery` that fetches and polls only while its screen is focused, and refetches when the focus returns. */
export function useScreenQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

const selectItems = (data) => data.pages.flatMap((page) => page.items);

/** Returns the options of an infinite query over `{ items, nextCursor }` pages from `fetchPage(cursor, signal)`. */
export function buildPagedOptions({ fetchPage, ...options }) {
  return {
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  };
}

/** The paged form of `useScreenQuery`. Its `data` is the items of all loaded pages, unless `select` is given. */
export function usePagedQuery(options) {
  return useInfiniteQuery({ select: selectItems, ...buildPagedOptions(options), subscribed: useIsFocused() });
}
