import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField, FormScreen, Notice, PatientHeader, showToast, Text, TextField, View } from '../../components';
import { useCreateAccountLink } from '../../hooks/queries/useConsults';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { LANGUAGE_OPTIONS } from '../../locales';
import { buildFieldError, emailAddress, requiredChoice } from '../../utils/schemas';

const schema = z
  .object({ email: emailAddress, emailConfirmation: emailAddress, language: requiredChoice })
  .refine(({ email, emailConfirmation }) => email === emailConfirmation, {
    path: ['emailConfirmation'],
    ...buildFieldError('emailMismatch'),
  });

// The phone would suggest the staff member's own address.
const emailInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  maxLength: 254,
};

export function AccountLinkForm({ patient }) {
  const { t, i18n } = useTranslation();
  const [linkId] = useState(createId);
  const createLink = useCreateAccountLink(patient.id);
  const form = useApiForm({
    schema,
    defaultValues: { email: '', emailConfirmation: '', language: i18n.language },
    onSubmit: (values) => createLink.mutateAsync({ id: linkId, ...values }),
    onSuccess: () => showToast(t('consults.account.saved')),
  });
  return (
    <FormScreen form={form} header={<PatientHeader patient={patient} />} submitLabel={t('consults.account.link')}>
      <View gap={2}>
        <Text variant="heading" role="heading">
          {t('consults.account.linkTitle')}
        </Text>
        <Text variant="secondary">{t('consults.account.linkHint')}</Text>
      </View>
      <TextField
        form={form}
        name="email"
        label={t('consults.account.email')}
        next="emailConfirmation"
        {...emailInputProps}
      />
      <TextField
        form={form}
        name="emailConfirmation"
        label={t('consults.account.emailAgain')}
        contextMenuHidden
        {...emailInputProps}
      />
      <ChoiceField form={form} name="language" label={t('consults.account.language')} options={LANGUAGE_OPTIONS} />
      <Notice tone="caution" message={t('consults.account.warning')} />
    </FormScreen>
  );
}
