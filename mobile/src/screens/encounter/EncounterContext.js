import { createContext, use } from 'react';

export const EncounterContext = createContext(null);

/** Returns `{ form, writer }` from `useEncounterDraft`, with the `chart` and the visit's `record`, to an editor tab. */
export function useEncounterContext() {
  return use(EncounterContext);
}
