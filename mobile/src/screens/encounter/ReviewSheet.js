import LockIcon from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Sheet, Text } from '../../components';
import { useSignEncounter } from '../../hooks/queries/useEncounters';
import { vibrateSuccess } from '../../lib/haptics';
import { formatIdentity, joinDetails } from '../../utils/format';
import { isNoteEmpty } from '../../utils/note';
import { UnsentPrescriptionNotice } from '../prescriptions/UnsentPrescriptionNotice';
import { useEncounterContext } from './EncounterContext';
import { NoteContent } from './NoteContent';

/** Shows exactly what will be signed. */
export function ReviewSheet({ onSigned, onClose }) {
  const { t } = useTranslation();
  const { form, writer, chart, record } = useEncounterContext();
  const [note] = useState(() => form.getValues());
  const signEncounter = useSignEncounter(chart.patient.id, writer);
  const isEmpty = isNoteEmpty(note);

  function handleSigned(signedNote) {
    vibrateSuccess();
    onSigned(signedNote);
  }
  return (
    <Sheet
      title={t('encounter.reviewAndSign')}
      subtitle={joinDetails(chart.patient.name, formatIdentity(chart.patient))}
      onClose={() => !signEncounter.isPending && onClose()}
      footer={
        <>
          <ErrorNotice error={signEncounter.error} />
          <Text variant="secondary" textAlign="center">
            {t(isEmpty ? 'errors.encounterEmpty' : 'encounter.signHint')}
          </Text>
          <Button
            variant="accent"
            icon={LockIcon}
            label={t('encounter.sign')}
            disabled={isEmpty}
            isLoading={signEncounter.isPending}
            onPress={() => signEncounter.mutate(undefined, { onSuccess: handleSigned })}
          />
        </>
      }
    >
      <UnsentPrescriptionNotice record={record} onOpen={onClose} />
      <NoteContent record={record} note={note} backgroundColor="$background" />
    </Sheet>
  );
}
