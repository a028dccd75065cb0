import LockIcon from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChoicePills,
  ErrorNotice,
  Notice,
  Row,
  Section,
  Sheet,
  showToast,
  Text,
  View,
} from '../../components';
import { AllergyWarningNotice, MedicineLine } from '../../components/prescriptions';
import { useEndConsult, useIsPrescriptionSaving } from '../../hooks/queries/useConsultRoom';
import { vibrateSuccess } from '../../lib/haptics';
import { formatIdentity, joinDetails } from '../../utils/format';
import { isNoteEmpty } from '../../utils/note';
import { listOpenWarnings } from '../../utils/prescription';
import { useEncounterContext } from '../encounter/EncounterContext';
import { NoteContent } from '../encounter/NoteContent';

const OUTCOMES = ['home', 'referred', 'leftAgainstAdvice'];

/** Shows exactly what ending will sign and submit. A note that the doctor signed from the chart replaces an empty draft. */
export function EndConsultSheet({ consult, onClose }) {
  const { t } = useTranslation();
  const { form, writer, record } = useEncounterContext();
  const [draft] = useState(() => form.getValues());
  const [outcome, setOutcome] = useState('home');
  const endConsult = useEndConsult(consult.id, writer);
  const isPrescriptionSaving = useIsPrescriptionSaving(consult.visitId);

  const signedNote = isNoteEmpty(draft)
    ? record.encounters.find(({ status, authorId }) => status === 'signed' && authorId === consult.doctorId)
    : undefined;
  const note = signedNote ?? draft;
  const lines = record.prescriptions.filter(({ status }) => status !== 'cancelled').flatMap(({ items }) => items);
  const draftLines = record.prescriptions.filter(({ status }) => status === 'draft').flatMap(({ items }) => items);
  const openWarningCount = listOpenWarnings(draftLines).length;
  const blockingReason = isNoteEmpty(note)
    ? t('consults.end.emptyNote')
    : openWarningCount > 0 && t('prescription.openWarnings', { count: openWarningCount });

  function handleEnded() {
    vibrateSuccess();
    showToast(t('consults.end.done'));
  }

  return (
    <Sheet
      title={t('consults.end.title')}
      subtitle={joinDetails(consult.patient.name, formatIdentity(consult.patient))}
      gap={20}
      onClose={() => !endConsult.isPending && onClose()}
      footer={
        <>
          <ErrorNotice error={endConsult.error} />
          <Text variant="secondary" textAlign="center">
            {blockingReason || t('consults.end.hint')}
          </Text>
          <Button
            variant="accent"
            icon={LockIcon}
            label={t('consults.end.submit')}
            disabled={Boolean(blockingReason) || isPrescriptionSaving}
            isLoading={endConsult.isPending}
            onPress={() => endConsult.mutate({ outcome, signedNote, draftLines }, { onSuccess: handleEnded })}
          />
        </>
      }
    >
      {!isNoteEmpty(note) && (
        <Section title={t('consults.end.note')}>
          <NoteContent record={record} note={note} backgroundColor="$background" />
          {note.diagnoses.length === 0 && <Notice tone="caution" message={t('consults.end.noDiagnosis')} />}
        </Section>
      )}
      <Section title={t('consults.end.prescription')}>
        <Card gap={12} backgroundColor="$background">
          {lines.length === 0 && <Text color="$textSecondary">{t('consults.end.noPrescription')}</Text>}
          {lines.map((line) => (
            <View key={line.id} gap={8}>
              <MedicineLine line={line} />
              {line.allergyWarnings.map((warning) => (
                <AllergyWarningNotice key={warning.allergyId} warning={warning} />
              ))}
            </View>
          ))}
        </Card>
      </Section>
      <Section title={t('finishVisit.outcome')}>
        <Row flexWrap="wrap" gap={6}>
          <ChoicePills
            isLarge
            options={OUTCOMES.map((value) => ({ value, label: t(`consults.end.outcomes.${value}`) }))}
            value={outcome}
            onChange={setOutcome}
          />
        </Row>
      </Section>
    </Sheet>
  );
}
