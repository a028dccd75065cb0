import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { parseCode } from '../../utils/codes';
import { buildFieldError, buildRequiredText } from '../../utils/schemas';

function buildSchema(system, selectedCodes) {
  return z.object({
    code: z
      .string()
      .transform((text) => parseCode(system, text) ?? '')
      .refine(Boolean, buildFieldError(system))
      .refine((code) => !selectedCodes.includes(code), buildFieldError('duplicate')),
    text: buildRequiredText(300),
  });
}

/** Takes a well-formed code with the doctor's own text, without a request. `searchText` fills one of the fields. */
export function TypedCodeSheet({ system, searchText, selectedCodes, onSubmit, onClose }) {
  const { t } = useTranslation();
  const searchedCode = parseCode(system, searchText);
  const form = useApiForm({
    schema: buildSchema(system, selectedCodes),
    defaultValues: searchedCode ? { code: searchedCode, text: '' } : { code: '', text: searchText },
    onSubmit,
  });
  return (
    <FormSheet
      form={form}
      title={t('codes.type')}
      subtitle={t('codes.typeHint')}
      submitLabel={t('codes.add')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="code"
        next="text"
        label={t('codes.code', { name: t(`codes.${system}.name`) })}
        placeholder={t(`codes.${system}.exampleCode`)}
        inputMode={system === 'icd9cm' ? 'decimal' : 'text'}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!searchedCode}
      />
      <TextField
        form={form}
        name="text"
        label={t('codes.text')}
        autoFocus={Boolean(searchedCode)}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
