import { useFocusEffect } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useOwnEntries } from '../../offline/uploads';
import {
  addAllergy,
  confirmNoKnownAllergies,
  getPatientHistory,
  getVisitRecord,
  removeAllergy,
} from '../../services/chart.service';
import { addEntryToRecord } from '../../utils/chart';
import { usePagedQuery } from './useScreenQuery';

/** A screen that is opened from the chart reuses a chart that is this recent. */
const REUSE_TIME_MS = 60_000;
const CHART_POLL_INTERVAL_MS = 30_000;

export const chartKeys = {
  all: ['chart'],
  history: (patientId) => [...chartKeys.all, 'history', patientId],
  visit: (visitId) => [...chartKeys.all, 'visit', visitId],
};

const selectChart = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/** Adds the user's queued readings and drafts to a chart query's data, marked with `isQueued`. */
function useQueuedEntries(query) {
  const entries = useOwnEntries((entry) => entry.preview && !entry.rejection);
  const data = useMemo(
    () =>
      query.data && {
        ...query.data,
        items: query.data.items.map((record) =>
          entries.reduce(
            (merged, { kind, preview }) => addEntryToRecord(merged, kind, { ...preview, isQueued: true }),
            record,
          ),
        ),
      },
    [query.data, entries],
  );
  return { ...query, data };
}

/** `data` is a Chart with the visits of all loaded pages. The server audits each request. */
export function useChart(patientId, options) {
  const query = usePagedQuery({
    queryKey: chartKeys.history(patientId),
    fetchPage: (cursor, signal) => getPatientHistory(patientId, { cursor }, signal),
    select: selectChart,
    meta: { persist: true },
    ...options,
  });
  return useQueuedEntries(query);
}

/** Fetches the first page of a chart into the cache. The server audits it as a prefetch, not as an opening. */
export async function refreshCachedChart(queryClient, patientId, signal) {
  const queryKey = chartKeys.history(patientId);
  const cachedData = queryClient.getQueryData(queryKey);
  const requestedAt = Date.now();
  const page = await getPatientHistory(patientId, { prefetch: true }, signal);
  // Whatever reached the cache during the request, such as an uploaded draft, may be newer than the response.
  if (queryClient.getQueryData(queryKey) !== cachedData) return;

  const areLaterPagesValid = cachedData?.pages[0].nextCursor === page.nextCursor;
  const data = areLaterPagesValid
    ? { ...cachedData, pages: [page, ...cachedData.pages.slice(1)] }
    : { pages: [page], pageParams: [null] };
  queryClient.setQueryDefaults(queryKey, { meta: { persist: true } });
  queryClient.setQueryData(queryKey, data, { updatedAt: requestedAt });
}

/** Shows colleagues' entries on a chart that stays open. A failure shows through the offline notice. */
export function useChartPolling(patientId) {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const timer = setInterval(() => {
        if (focusManager.isFocused()) refreshCachedChart(queryClient, patientId, controller.signal).catch(() => {});
      }, CHART_POLL_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        controller.abort();
      };
    }, [queryClient, patientId]),
  );
}

/** `useChart` for a screen that is opened from the chart. */
export function useOpenChart(patientId, options) {
  return useChart(patientId, { staleTime: REUSE_TIME_MS, ...options });
}

/** `data` is `{ chart, record }`: from the patient's chart, or from its own request for a visit on an unloaded page. */
export function useVisitRecord(patientId, visitId, options) {
  const findRecord = (chart) => chart?.items.find((record) => record.visit.id === visitId);
  const chartQuery = useOpenChart(patientId, options);
  const isOutsideChart = Boolean(chartQuery.data) && !findRecord(chartQuery.data);
  const visitQuery = useQueuedEntries(
    usePagedQuery({
      queryKey: chartKeys.visit(visitId),
      fetchPage: (_cursor, signal) => getVisitRecord(visitId, {}, signal),
      select: selectChart,
      enabled: isOutsideChart,
    }),
  );
  const query = isOutsideChart ? visitQuery : chartQuery;
  return { ...query, data: query.data && { chart: query.data, record: findRecord(query.data) } };
}

/** Applies `updateRecord` to the cached copies of a visit, without changing their stated age. */
export function updateCachedRecord(queryClient, { patientId, visitId }, updateRecord) {
  for (const queryKey of [chartKeys.history(patientId), chartKeys.visit(visitId)]) {
    updateCachedItems(queryClient, queryKey, (record) => (record.visit.id === visitId ? updateRecord(record) : record));
  }
}

/** Applies `updateItem` to each item of a cached paged query, without changing its stated age. */
export function updateCachedItems(queryClient, queryKey, updateItem) {
  queryClient.setQueryData(
    queryKey,
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateItem) })) },
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}

export function useAddAllergy(patientId) {
  return useMutation({ mutationFn: (input) => addAllergy(patientId, input) });
}

export function useRemoveAllergy(allergyId) {
  return useMutation({ mutationFn: (reason) => removeAllergy(allergyId, reason) });
}

export function useConfirmNoKnownAllergies(patientId) {
  return useMutation({ mutationFn: () => confirmNoKnownAllergies(patientId) });
}
