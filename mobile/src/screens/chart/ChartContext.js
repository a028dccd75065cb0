import { createContext, use } from 'react';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export const ChartContext = createContext(null);

/**
 * Returns the open chart to one of its tabs. `activeRecord` is absent if the patient has no active visit.
 * @returns {{ chart: Schemas['Chart'], activeRecord?: Schemas['VisitRecord'], query: object }}
 */
export function useChartContext() {
  return use(ChartContext);
}
