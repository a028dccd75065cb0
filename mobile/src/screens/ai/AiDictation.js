import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Divider, showError, TextField, View } from '../../components';
import { useAccess } from '../../hooks/useAccess';
import { vibrateSuccess } from '../../lib/haptics';
import { isNoteEmpty, MAX_NOTE_FIELD_LENGTH } from '../../utils/note';
import { useEncounterContext } from '../encounter/EncounterContext';
import { AiDraftSheet } from './AiDraftSheet';

/** The editor's dictation field and its "AI draft" button. It renders nothing without the module. */
export function AiDictation() {
  const { t } = useTranslation();
  const { hasModule } = useAccess();
  const { form, writer, chart, record } = useEncounterContext();
  const [noteToDraft, setNoteToDraft] = useState(null);
  if (!hasModule('ai')) return null;

  function openSheet() {
    const note = form.getValues();
    if (isNoteEmpty(note) && note.dictation.trim() === '') {
      showError({ code: 'dictationRequired' });
      return;
    }
    Keyboard.dismiss();
    writer.saveNow();
    setNoteToDraft(note);
  }

  function acceptDraft(values) {
    for (const [field, value] of Object.entries(values)) form.setValue(field, value);
    writer.saveNow();
    vibrateSuccess();
  }

  return (
    <View gap={10}>
      <TextField
        form={form}
        name="dictation"
        label={t('ai.dictation')}
        note={t('ai.dictationNote')}
        placeholder={t('ai.dictationPlaceholder')}
        multiline
        scrollEnabled={false}
        maxLength={MAX_NOTE_FIELD_LENGTH}
        onEndEditing={writer.saveNow}
      />
      <Button variant="outline" icon={SparklesIcon} label={t('ai.draft')} onPress={openSheet} />
      <Divider marginTop={6} />
      {noteToDraft && (
        <AiDraftSheet
          patient={chart.patient}
          visitId={record.visit.id}
          note={noteToDraft}
          onAccept={acceptDraft}
          onClose={() => setNoteToDraft(null)}
        />
      )}
    </View>
  );
}
