import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField, DateField, FormScreen, Header, TextField } from '../../components';
import { useCreatePatient } from '../../hooks/queries/usePatients';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { getLocalDate } from '../../utils/format';
import {
  buildFieldError,
  buildOptionalDigits,
  buildOptionalText,
  buildRequiredText,
  calendarDate,
  requiredChoice,
} from '../../utils/schemas';
import { PatientFormEligibility } from '../insurance/EligibilityCheck';

const schema = z.object({
  name: buildRequiredText(120),
  birthDate: calendarDate.refine((date) => !date || date <= getLocalDate(), buildFieldError('inFuture')),
  sex: requiredChoice,
  nationalId: buildOptionalDigits(16),
  insuranceNo: buildOptionalDigits(13),
  phone: buildOptionalText(30),
  address: buildOptionalText(300),
});

export function PatientFormScreen({ navigation }) {
  const { t } = useTranslation();
  const [patientId] = useState(createId);
  const createPatient = useCreatePatient();
  const form = useApiForm({
    schema,
    defaultValues: { name: '', birthDate: '', sex: null, nationalId: '', insuranceNo: '', phone: '', address: '' },
    onSubmit: (values) => createPatient.mutateAsync({ id: patientId, ...values }),
    onSuccess: () => navigation.replace('VisitCreate', { patientId }),
  });

  return (
    <FormScreen
      form={form}
      header={<Header isModal title={t('registration.newPatient')} />}
      submitLabel={t('registration.savePatient')}
    >
      <TextField
        form={form}
        name="name"
        label={t('patient.name')}
        autoCapitalize="words"
        autoCorrect={false}
        next="birthDate"
      />
      <DateField form={form} name="birthDate" label={t('patient.birthDate')} next="nationalId" />
      <ChoiceField
        form={form}
        name="sex"
        label={t('patient.sex')}
        options={['female', 'male'].map((value) => ({ value, label: t(`sex.${value}`) }))}
      />
      <TextField
        form={form}
        name="nationalId"
        label={t('patient.nationalId')}
        isOptional
        inputMode="numeric"
        next="insuranceNo"
      />
      <TextField
        form={form}
        name="insuranceNo"
        label={t('patient.insuranceNo')}
        isOptional
        inputMode="numeric"
        next="phone"
      />
      <PatientFormEligibility form={form} />
      <TextField form={form} name="phone" label={t('patient.phone')} isOptional inputMode="tel" next="address" />
      <TextField form={form} name="address" label={t('patient.address')} isOptional multiline />
    </FormScreen>
  );
}
