import { useTranslation } from 'react-i18next';

import { Button, Card, ErrorNotice, Sheet, SkeletonBlock, Text, View } from '../../components';
import { usePatient } from '../../hooks/queries/usePatients';
import { formatIdentity } from '../../utils/format';
import { describeField, getFieldLabel } from './patientFields';

const DISTINGUISHING_FIELDS = ['birthDate', 'nationalId', 'insuranceNo', 'phone', 'address'];

/** Shows the records that a `possibleDuplicate` or `nationalIdTaken` error names. Only the former can be overridden. */
export function DuplicateSheet({ error, selectLabel, onSelect, onSaveAnyway, onClose }) {
  const { t } = useTranslation();
  const canSave = error.code === 'possibleDuplicate';
  return (
    <Sheet
      title={t('duplicates.title')}
      gap={12}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          label={t(canSave ? 'duplicates.saveAnyway' : 'duplicates.correctId')}
          onPress={canSave ? onSaveAnyway : onClose}
        />
      }
    >
      <Text color="$textSecondary">{t(canSave ? 'duplicates.intro' : 'errors.nationalIdTaken')}</Text>
      {error.details.patientIds.map((patientId) => (
        <DuplicateCard key={patientId} patientId={patientId} selectLabel={selectLabel} onSelect={onSelect} />
      ))}
    </Sheet>
  );
}

function DuplicateCard({ patientId, selectLabel, onSelect }) {
  const { t } = useTranslation();
  const { data: patient, error } = usePatient(patientId);
  if (!patient) {
    return error ? (
      <ErrorNotice error={error} />
    ) : (
      <SkeletonBlock role="progressbar" aria-label={t('states.loading')} height={150} borderRadius={14} />
    );
  }
  return (
    <Card backgroundColor="$background" gap={10}>
      <View>
        <Text variant="heading">{patient.name}</Text>
        <Text variant="secondary">{formatIdentity(patient)}</Text>
      </View>
      <View gap={2}>
        {DISTINGUISHING_FIELDS.filter((field) => patient[field]).map((field) => (
          <Text key={field} variant="secondary">
            {getFieldLabel(field)}: <Text variant="secondaryStrong">{describeField(patient, field)}</Text>
          </Text>
        ))}
      </View>
      <Button label={selectLabel} onPress={() => onSelect(patient.id)} />
    </Card>
  );
}
