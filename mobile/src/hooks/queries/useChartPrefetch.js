import { useQuery, useQueryClient } from '@tanstack/react-query';

import { CARE_UNIT_KINDS, CLINICIANS, MONITORED_UNIT_KINDS } from '../../constants/roles';
import { useAccess } from '../useAccess';
import { chartKeys, refreshCachedChart } from './useChart';
import { useCareUnits, useHome } from './useHome';
import { buildPatientListOptions } from './usePatients';
import { buildPagedOptions } from './useScreenQuery';

const PREFETCH_INTERVAL_MS = 5 * 60 * 1000;
const MAX_CHART_AGE_MS = 15 * 60 * 1000;
const LIST_REUSE_TIME_MS = 5000;
const MAX_LIST_PAGE_COUNT = 2;

/** Returns the unit filters that the app's lists start with: all units, the round, each kind and each unit. */
function listUnitFilters(units) {
  const kindGroups = [CARE_UNIT_KINDS, MONITORED_UNIT_KINDS, ...CARE_UNIT_KINDS.map((kind) => [kind])];
  const filters = kindGroups.map((kinds) => units.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => id));
  return [...filters, ...units.map(({ id }) => [id])].filter((unitIds) => unitIds.length > 0);
}

function fetchList(queryClient, unitIds) {
  return queryClient.fetchInfiniteQuery({
    ...buildPagedOptions(buildPatientListOptions({ unitIds })),
    pages: MAX_LIST_PAGE_COUNT,
    staleTime: LIST_REUSE_TIME_MS,
  });
}

function isChartCurrent(queryClient, { patient, visit, clinical }) {
  const state = queryClient.getQueryState(chartKeys.history(patient.id));
  const record = state?.data?.pages[0].items.find((item) => item.visit.id === visit.id);
  const hasLatestReading = !clinical.latestVitals || record?.vitals.some(({ id }) => id === clinical.latestVitals.id);
  return Boolean(record) && hasLatestReading && Date.now() - state.dataUpdatedAt < MAX_CHART_AGE_MS;
}

async function prefetchCharts(queryClient, units, signal) {
  const [allUnitIds, ...otherFilters] = listUnitFilters(units);
  const { pages } = await fetchList(queryClient, allUnitIds);
  const activeItems = pages.flatMap((page) => page.items).filter(({ visit }) => !visit.finishedAt);

  for (const unitIds of otherFilters) await fetchList(queryClient, unitIds);
  for (const item of activeItems) {
    if (!isChartCurrent(queryClient, item)) await refreshCachedChart(queryClient, item.patient.id, signal);
  }
  return activeItems.length;
}

const selectVisitCounts = ({ counts }) => [counts.inpatients, counts.emergencyPatients, counts.outpatients];

/** Keeps the lists and the active charts of a clinician's units on the phone, sickest first. */
export function useChartPrefetch() {
  const queryClient = useQueryClient();
  const { ownUnits } = useCareUnits();
  const { hasRole } = useAccess();
  // A changed count starts a run, so that a newly admitted patient's chart is on the phone within seconds.
  const visitCounts = useHome(selectVisitCounts).data;
  useQuery({
    queryKey: ['prefetch', ownUnits.map(({ id }) => id), visitCounts],
    gcTime: 0,
    queryFn: ({ signal }) => prefetchCharts(queryClient, ownUnits, signal),
    enabled: hasRole(...CLINICIANS) && ownUnits.length > 0,
    refetchInterval: PREFETCH_INTERVAL_MS,
    meta: { isBackground: true },
    notifyOnChangeProps: [],
  });
}
