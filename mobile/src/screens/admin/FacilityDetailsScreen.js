import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, Header, showToast, TextField } from '../../components';
import { useUpdateFacility } from '../../hooks/queries/useAdministration';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../store/session';
import { buildOptionalText, buildRequiredText, requiredChoice } from '../../utils/schemas';
import { FacilityTypeFields } from './FacilityTypeFields';

const schema = z.object({
  name: buildRequiredText(120),
  type: requiredChoice,
  timeZone: requiredChoice,
  address: buildOptionalText(300),
  nationalOrgId: buildOptionalText(64),
  insuranceProviderCode: buildOptionalText(64),
});

export function FacilityDetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const { facility } = useMembership();
  const form = useApiForm({
    schema,
    defaultValues: Object.fromEntries(Object.keys(schema.shape).map((field) => [field, facility[field] ?? ''])),
    onSubmit: useUpdateFacility().mutateAsync,
    onSuccess() {
      showToast(t('setup.details.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} header={<Header title={t('setup.details.title')} />} submitLabel={t('common.save')}>
      <TextField
        form={form}
        name="name"
        label={t('facilities.name')}
        autoCapitalize="words"
        autoCorrect={false}
        next="address"
      />
      <TextField form={form} name="address" label={t('patient.address')} isOptional multiline />
      <FacilityTypeFields form={form} />
      <TextField
        form={form}
        name="nationalOrgId"
        label={t('setup.details.nationalOrgId')}
        hint={t('setup.details.nationalOrgIdHint')}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
        next="insuranceProviderCode"
      />
      <TextField
        form={form}
        name="insuranceProviderCode"
        label={t('setup.details.insuranceProviderCode')}
        hint={t('setup.details.insuranceProviderCodeHint')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
