import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppState } from 'react-native';

import { createDraftWriter } from '../offline/draftWriter';
import { findEntry } from '../offline/uploads';
import { NOTE_FIELDS } from '../utils/note';

function buildFormValues(note) {
  return {
    ...Object.fromEntries([...NOTE_FIELDS, 'dictation'].map((field) => [field, note?.[field] ?? ''])),
    aiAssisted: note?.aiAssisted ?? false,
    diagnoses: note?.diagnoses ?? [],
    procedures: note?.procedures ?? [],
    withdrawnIcd10Codes: note?.withdrawnIcd10Codes ?? [],
  };
}

/**
 * Returns the `form` of a draft note and the `writer` that saves each of its changes.
 * The options are read once, on mount. Without `note`, the draft is new and is first saved when something is typed.
 *
 * @param {{ patient: object, visitId: string, note?: object, addendumToId?: string }} options
 */
export function useEncounterDraft(options) {
  // A queued entry, even a rejected one, is newer than the server's version.
  const note = findEntry(options.note?.id)?.preview ?? options.note;
  const form = useForm({ defaultValues: buildFormValues(note) });
  const [writer] = useState(() => createDraftWriter({ ...options, note, getContent: form.getValues }));

  // Another editor, opened over this one, may have changed the same draft.
  useFocusEffect(
    useCallback(() => {
      const { encounterId, version } = writer.store.getState();
      const queuedNote = findEntry(encounterId)?.preview;
      if (queuedNote?.version > version) {
        form.reset(buildFormValues(queuedNote));
        writer.continueFrom(queuedNote);
      }
    }, [form, writer]),
  );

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
