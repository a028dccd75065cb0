import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, Header, TextField } from '../../components';
import { useCreateFacility } from '../../hooks/queries/useSessionActions';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { startSession } from '../../store/session';
import { buildRequiredText, requiredChoice } from '../../utils/schemas';
import { FacilityTypeFields } from '../admin/FacilityTypeFields';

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
      <FacilityTypeFields form={form} />
    </FormScreen>
  );
}
