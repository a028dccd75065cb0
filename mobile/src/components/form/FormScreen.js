import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiForm } from '../../hooks/useApiForm';
import { confirmDiscard, useDiscardGuard } from '../../hooks/useDiscardGuard';
import { buildRequiredText } from '../../utils/schemas';
import { Button } from '../Button';
import { Row } from '../layout';
import { ErrorNotice } from '../Notice';
import { Pill } from '../Pill';
import { Footer, Screen, ScrollContent } from '../Screen';
import { Sheet } from '../Sheet';
import { TextField } from './fields';

/** The failure and the submit button of a form from `useApiForm`. */
export function SubmitButton({ form, ...buttonProps }) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <ErrorNotice error={form.submitError} />
      <Button isLoading={isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}

/** A screen with `header`, scrolling fields and a fixed submit button. It asks before typed input is discarded. */
export function FormScreen({ form, header, submitLabel, submitVariant, footer, children }) {
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard(isDirty, form.isSavedRef);
  return (
    <Screen>
      {header}
      <ScrollContent gap={16}>{children}</ScrollContent>
      <Footer>
        {footer}
        <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
      </Footer>
    </Screen>
  );
}

/** The Sheet form of FormScreen. */
export function FormSheet({ form, submitLabel, submitVariant, onClose, ...sheetProps }) {
  const { isDirty } = useFormState({ control: form.control });
  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      onClose={requestClose}
      footer={<SubmitButton form={form} label={submitLabel} variant={submitVariant} />}
      {...sheetProps}
    />
  );
}

const reasonSchema = z.object({ reason: buildRequiredText(500) });

/** Asks for a reason, typed or tapped from `suggestions`, and closes once `onSubmit(reason)` has succeeded. */
export function ReasonSheet({ label, suggestions = [], onSubmit, onClose, children, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason),
    onSuccess: onClose,
  });
  function appendSuggestion(suggestion) {
    const reason = [form.getValues('reason').trim(), suggestion].filter(Boolean).join('; ');
    form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true });
  }
  return (
    <FormSheet form={form} onClose={onClose} {...sheetProps}>
      {children}
      {suggestions.length > 0 && (
        <Row flexWrap="wrap">
          {suggestions.map((suggestion) => (
            <Pill key={suggestion} label={suggestion} onPress={() => appendSuggestion(suggestion)} />
          ))}
        </Row>
      )}
      <TextField form={form} name="reason" label={label ?? t('form.reason')} multiline />
    </FormSheet>
  );
}
