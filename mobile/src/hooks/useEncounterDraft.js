import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppState } from 'react-native';

import { createDraftWriter } from '../offline/draftWriter';
import { NOTE_FIELDS } from '../utils/note';

function buildFormValues(note) {
  return {
    ...Object.fromEntries([...NOTE_FIELDS, 'dictation'].map((field) => [field, note?.[field] ?? ''])),
    aiAssisted: note?.aiAssisted ?? false,
    diagnoses: note?.diagnoses ?? [],
    procedures: note?.procedures ?? [],
  };
}

/**
 * Returns the `form` of a draft note and the `writer` that saves each of its changes.
 * The options are read once, on mount. Without `note`, the draft is new and is first saved when something is typed.
 *
 * @param {{ patient: object, visitId: string, note?: object, addendumToId?: string }} options
 */
export function useEncounterDraft(options) {
  const form = useForm({ defaultValues: buildFormValues(options.note) });
  const [writer] = useState(() => createDraftWriter({ ...options, getContent: form.getValues }));

  useEffect(() => {
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: writer.scheduleSave });
    const appStateSubscription = AppState.addEventListener('change', writer.saveNow);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      writer.saveNow();
    };
  }, [form, writer]);

  return { form, writer };
}
