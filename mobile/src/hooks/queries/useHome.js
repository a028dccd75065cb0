import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { CARE_UNIT_KINDS } from '../../constants/roles';
import { getHome, listBeds, listDoctors } from '../../services/facility.service';
import { updateMembership, useMembership } from '../../store/session';
import { useScreenQuery } from './useScreenQuery';

/** Short enough that an open app shows a new alert within 15 s. */
const POLL_INTERVAL_MS = 10_000;
const NO_UNITS = [];

const homeOptions = {
  queryKey: ['home'],
  async queryFn({ signal }) {
    const home = await getHome(signal);
    await updateMembership(home.membership);
    return home;
  },
  meta: { persist: true },
};

/** Keeps Home's data, and with it the alerts and the membership, current on every screen. Mounted once. */
export function useHomePolling() {
  const queryClient = useQueryClient();
  const { isError, isSuccess } = useQuery({ ...homeOptions, refetchInterval: POLL_INTERVAL_MS });

  // The first poll that succeeds after an outage also refreshes what the user is looking at.
  const hasFailedRef = useRef(false);
  useEffect(() => {
    if (isError) hasFailedRef.current = true;
    if (isSuccess && hasFailedRef.current) {
      hasFailedRef.current = false;
      queryClient.invalidateQueries();
    }
  }, [isError, isSuccess, queryClient]);
}

/** Reads the data that `useHomePolling` fetches, without a request of its own. */
export function useHome(select) {
  return useQuery({ ...homeOptions, select, enabled: false });
}

const selectUnits = (home) => home.units.filter((unit) => unit.active);

/** Returns the facility's active units. */
export function useUnits() {
  return useHome(selectUnits).data ?? NO_UNITS;
}

/** Returns the enabled units in which patients have visits, and those of them in which the member works. */
export function useCareUnits() {
  const units = useUnits();
  const { facility, unitIds } = useMembership();
  return useMemo(() => {
    const careUnits = units.filter(
      ({ kind }) => CARE_UNIT_KINDS.includes(kind) && facility.enabledModules.includes(kind),
    );
    return { careUnits, ownUnits: careUnits.filter(({ id }) => unitIds.length === 0 || unitIds.includes(id)) };
  }, [units, facility, unitIds]);
}

const selectItems = (list) => list.items;

export function useDoctors() {
  return useScreenQuery({ queryKey: ['doctors'], queryFn: ({ signal }) => listDoctors(signal), select: selectItems });
}

export function useBeds(unitId) {
  return useScreenQuery({
    queryKey: ['beds', unitId],
    queryFn: ({ signal }) => listBeds(unitId, signal),
    select: selectItems,
    enabled: Boolean(unitId),
  });
}
