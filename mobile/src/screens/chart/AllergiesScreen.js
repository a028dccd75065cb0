import PlusIcon from 'lucide-react-native/icons/plus';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  Chip,
  ChoiceField,
  EmptyState,
  ErrorNotice,
  Footer,
  FormSheet,
  PatientHeader,
  QueryScreen,
  RemoveAllergyButton,
  Row,
  Screen,
  ScrollContent,
  StaleDataNotice,
  Text,
  TextField,
} from '../../components';
import { useAddAllergy, useConfirmNoKnownAllergies, useOpenChart } from '../../hooks/queries/useChart';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { formatDate, joinDetails } from '../../utils/format';
import { buildOptionalText, buildRequiredText, requiredChoice } from '../../utils/schemas';

const SEVERITY_TONES = { mild: 'caution', moderate: 'warning', severe: 'danger', unknown: 'neutral' };

const schema = z.object({
  substance: buildRequiredText(120),
  reaction: buildOptionalText(200),
  severity: requiredChoice,
});

export function AllergiesScreen({ route }) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const query = useOpenChart(patientId);
  const confirmNone = useConfirmNoKnownAllergies(patientId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <QueryScreen query={query} title={t('allergies.title')}>
      {({ patient, allergies }) => (
        <Screen>
          <PatientHeader patient={patient} allergies={allergies} />
          <StaleDataNotice query={query} />
          <ScrollContent gap={10} onRefresh={query.refetch}>
            {allergies.status === 'listed' ? (
              <Text variant="heading">{t('allergies.title')}</Text>
            ) : (
              <EmptyState
                icon={allergies.status === 'noneKnown' ? ShieldCheckIcon : TriangleAlertIcon}
                title={t(`allergies.${allergies.status}Title`)}
                message={t(`allergies.${allergies.status}Message`)}
              />
            )}
            {allergies.items.map((allergy) => (
              <AllergyCard key={allergy.id} allergy={allergy} />
            ))}
          </ScrollContent>
          <Footer>
            <ErrorNotice error={confirmNone.error} />
            {allergies.status === 'notAsked' && (
              <Button
                variant="outline"
                label={t('allergies.noneKnown')}
                isLoading={confirmNone.isPending}
                onPress={() => confirmNone.mutate()}
              />
            )}
            <Button icon={PlusIcon} label={t('allergies.add')} onPress={() => setIsAdding(true)} />
          </Footer>
          {isAdding && <AllergySheet patient={patient} onClose={() => setIsAdding(false)} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

function AllergyCard({ allergy }) {
  const { t } = useTranslation();
  return (
    <Card gap={4}>
      <Row>
        <Text variant="rowTitle" flex={1}>
          {allergy.substance}
        </Text>
        <Chip tone={SEVERITY_TONES[allergy.severity]} label={t(`allergies.severities.${allergy.severity}`)} />
      </Row>
      {allergy.reaction && <Text>{allergy.reaction}</Text>}
      <Row marginTop={6}>
        <Text variant="secondary" flex={1}>
          {joinDetails(allergy.recordedByName, formatDate(allergy.recordedAt))}
        </Text>
        <RemoveAllergyButton allergy={allergy} />
      </Row>
    </Card>
  );
}

function AllergySheet({ patient, onClose }) {
  const { t } = useTranslation();
  const [allergyId] = useState(createId);
  const addAllergy = useAddAllergy(patient.id);
  const form = useApiForm({
    schema,
    defaultValues: { substance: '', reaction: '', severity: null },
    onSubmit: (values) => addAllergy.mutateAsync({ id: allergyId, ...values }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('allergies.add')}
      subtitle={patient.name}
      submitLabel={t('allergies.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="substance"
        label={t('allergies.substance')}
        hint={t('allergies.substanceHint')}
        autoCorrect={false}
        next="reaction"
      />
      <TextField form={form} name="reaction" label={t('allergies.reaction')} isOptional />
      <ChoiceField
        form={form}
        name="severity"
        label={t('allergies.severity')}
        options={Object.keys(SEVERITY_TONES).map((value) => ({ value, label: t(`allergies.severities.${value}`) }))}
      />
    </FormSheet>
  );
}
