import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { describeFieldError } from '../api/ApiError';
import { vibrateSuccess } from '../lib/haptics';

/**
 * Returns a React Hook Form with `submit`, `submitError` and `isSavedRef` added. Pass it as `form` to FormScreen,
 * FormSheet and the fields. Input survives a failure, a double tap submits once, and the server's field errors
 * appear beside their fields.
 *
 * @param {object} options
 * @param {import('zod').ZodType} options.schema Converts the typed values to the values that `onSubmit` receives.
 * @param {object} options.defaultValues
 * @param {(values: object) => Promise<unknown>} options.onSubmit Usually a mutation's `mutateAsync`.
 * @param {(result: any) => void} [options.onSuccess] Receives the result of `onSubmit`, and may navigate.
 */
export function useApiForm({ schema, defaultValues, onSubmit, onSuccess }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState(null);
  const isSubmittingRef = useRef(false);
  const isSavedRef = useRef(false);

  function showError(error) {
    const knownFields = (error.fields ?? []).filter(({ field }) => form.getValues(field) !== undefined);
    knownFields.forEach((fieldError) =>
      form.setError(fieldError.field, { message: describeFieldError(fieldError) }, { shouldFocus: true }),
    );
    if (knownFields.length === 0) setSubmitError(error);
  }

  async function submitValues(values) {
    let result;
    try {
      result = await onSubmit(values);
    } catch (error) {
      showError(error);
      return;
    }
    Keyboard.dismiss();
    vibrateSuccess();
    isSavedRef.current = true;
    await onSuccess?.(result);
  }

  async function submit() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    isSavedRef.current = false;
    setSubmitError(null);
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  /** While `isSaved` is true, leaving the screen does not ask whether to discard the input. */
  function setSaved(isSaved) {
    isSavedRef.current = isSaved;
  }

  return { ...form, submit, submitError, isSavedRef, setSaved };
}
