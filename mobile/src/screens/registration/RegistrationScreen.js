import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ChoiceField, Footer, FormSheet, Row, Text, TextField } from '../../components';
import { useCreateUnidentifiedPatient } from '../../hooks/queries/useRegistration';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { parseInteger } from '../../utils/parse';
import { buildFieldError, requiredChoice } from '../../utils/schemas';
import { PatientSearch } from '../patients/PatientSearch';

const MAX_ESTIMATED_AGE = 120;

const unidentifiedSchema = z.object({
  sex: requiredChoice,
  estimatedAge: z
    .string()
    .transform(parseInteger)
    .refine((age) => age <= MAX_ESTIMATED_AGE, buildFieldError('range', { min: 0, max: MAX_ESTIMATED_AGE })),
});

export function RegistrationScreen({ navigation }) {
  const { t } = useTranslation();
  const [isUnidentifiedOpen, setIsUnidentifiedOpen] = useState(false);

  function continueToVisit(patient) {
    setIsUnidentifiedOpen(false);
    navigation.navigate('VisitCreate', { patientId: patient.id });
  }

  return (
    <PatientSearch
      title={t('registration.title')}
      onSelect={({ patient }) => navigation.navigate('PatientDetails', { patientId: patient.id })}
    >
      <Footer>
        <Row gap={10} alignItems="stretch">
          <Button
            flex={1}
            variant="outline"
            label={t('registration.unidentified')}
            onPress={() => setIsUnidentifiedOpen(true)}
          />
          <Button
            flex={1}
            icon={PlusIcon}
            label={t('registration.newPatient')}
            onPress={() => navigation.navigate('PatientForm')}
          />
        </Row>
      </Footer>
      {isUnidentifiedOpen && (
        <UnidentifiedSheet onCreated={continueToVisit} onClose={() => setIsUnidentifiedOpen(false)} />
      )}
    </PatientSearch>
  );
}

function UnidentifiedSheet({ onCreated, onClose }) {
  const { t } = useTranslation();
  const [patientId] = useState(createId);
  const createPatient = useCreateUnidentifiedPatient();
  const form = useApiForm({
    schema: unidentifiedSchema,
    defaultValues: { sex: null, estimatedAge: '' },
    onSubmit: (values) => createPatient.mutateAsync({ id: patientId, ...values }),
    onSuccess: onCreated,
  });
  return (
    <FormSheet
      form={form}
      title={t('registration.unidentifiedTitle')}
      submitLabel={t('registration.savePatient')}
      onClose={onClose}
    >
      <Text color="$textSecondary">{t('registration.unidentifiedIntro')}</Text>
      <ChoiceField
        form={form}
        name="sex"
        label={t('patient.sex')}
        options={['female', 'male', 'unknown'].map((value) => ({ value, label: t(`sex.${value}`) }))}
      />
      <TextField
        form={form}
        name="estimatedAge"
        label={t('registration.estimatedAge')}
        hint={t('registration.estimatedAgeHint')}
        inputMode="numeric"
        maxLength={3}
      />
    </FormSheet>
  );
}
