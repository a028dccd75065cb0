import { useMemo } from 'react';

import { useMembership } from '../store/session';

/** Returns checks on the current membership. They only hide what the server would refuse. */
export function useAccess() {
  const membership = useMembership();
  return useMemo(() => {
    const hasRole = (...roles) => roles.some((role) => membership?.roles.includes(role));
    const hasModule = (...modules) => modules.some((module) => membership?.facility.enabledModules.includes(module));
    /** True if the member has one of `roles` and the facility one of `modules`. An omitted list always passes. */
    const isAllowed = ({ roles, modules }) => (!roles || hasRole(...roles)) && (!modules || hasModule(...modules));
    return { hasRole, hasModule, isAllowed };
  }, [membership]);
}
