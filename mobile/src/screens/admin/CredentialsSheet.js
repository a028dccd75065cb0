import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { buildRequiredText } from '../../utils/schemas';

/** Asks for each of `fields` (`{ name, label, isSecret, maxLength, initialValue }`), all of which are required. */
export function CredentialsSheet({ fields, onSubmit, onSaved, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: z.object(
      Object.fromEntries(fields.map(({ name, maxLength = 200 }) => [name, buildRequiredText(maxLength)])),
    ),
    defaultValues: Object.fromEntries(fields.map(({ name, initialValue = '' }) => [name, initialValue])),
    onSubmit,
    onSuccess: onSaved,
  });
  return (
    <FormSheet form={form} submitLabel={t('connection.saveAndTest')} {...sheetProps}>
      {fields.map(({ name, label, isSecret }, index) => (
        <TextField
          key={name}
          form={form}
          name={name}
          label={label}
          next={fields[index + 1]?.name}
          secureTextEntry={isSecret}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      ))}
    </FormSheet>
  );
}
