import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField, FormScreen, Header, TextField } from '../../components';
import { useCreateFacility } from '../../hooks/queries/useSessionActions';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { startSession } from '../../store/session';
import { buildRequiredText, requiredChoice } from '../../utils/schemas';

const schema = z.object({
  name: buildRequiredText(120),
  type: requiredChoice,
  timeZone: requiredChoice,
  adminName: buildRequiredText(120),
});

export function CreateFacilityScreen() {
  const { t } = useTranslation();
  const [facilityId] = useState(createId);
  const createFacility = useCreateFacility();
  const form = useApiForm({
    schema,
    defaultValues: { name: '', type: null, timeZone: null, adminName: '' },
    onSubmit: (values) => createFacility.mutateAsync({ id: facilityId, ...values }),
    onSuccess: startSession,
  });

  return (
    <FormScreen form={form} header={<Header title={t('facilities.newTitle')} />} submitLabel={t('facilities.submit')}>
      <TextField form={form} name="name" label={t('facilities.name')} autoCapitalize="words" next="adminName" />
      <TextField
        form={form}
        name="adminName"
        label={t('facilities.adminName')}
        hint={t('facilities.adminHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <ChoiceField
        form={form}
        name="type"
        label={t('facilities.type')}
        options={['hospital', 'clinic', 'pharmacy'].map((value) => ({ value, label: t(`facilityType.${value}`) }))}
      />
      <ChoiceField
        form={form}
        name="timeZone"
        label={t('facilities.timeZone')}
        hint={t('facilities.timeZoneHint')}
        options={['WIB', 'WITA', 'WIT'].map((value) => ({ value, label: value }))}
      />
    </FormScreen>
  );
}
