import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { QueryView, Sheet } from '../../components';
import { PrescriptionPanel } from '../../components/prescriptions';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEncounterDraft } from '../../hooks/useEncounterDraft';
import { EncounterContext } from '../encounter/EncounterContext';
import { EditorTabs } from '../encounter/EncounterEditorScreen';
import { EndConsultSheet } from './EndConsultSheet';

/**
 * Holds the draft note of a live consult, and shows the room's `tab` unless that is the chat.
 * It reads the draft again whenever the room gains the focus, because another editor may have changed it.
 */
export function ConsultEditor(props) {
  return useIsFocused() && <FocusedEditor {...props} />;
}

function FocusedEditor({ consult, tab, isEnding, onCloseReview }) {
  const { t } = useTranslation();
  const query = useVisitRecord(consult.patient.id, consult.visitId);
  // If the request fails, editing starts from the cached record.
  const [isRefreshed, setIsRefreshed] = useState(false);
  const refreshRecord = useEffectEvent(() => query.refetch({ cancelRefetch: false }));
  useEffect(() => {
    refreshRecord().then(() => setIsRefreshed(true));
  }, []);

  if (query.data && isRefreshed) {
    return (
      <DraftScope {...query.data}>
        {tab === 'note' && <EditorTabs initialTab="progressNote" isEmbedded />}
        {tab === 'prescription' && <PrescriptionPanel {...query.data} submitPlacement="none" />}
        {isEnding && <EndConsultSheet consult={consult} onClose={onCloseReview} />}
      </DraftScope>
    );
  }
  const pendingState = <QueryView query={{ ...query, data: undefined }} />;
  if (isEnding) {
    return (
      <Sheet title={t('consults.end.title')} onClose={onCloseReview}>
        {pendingState}
      </Sheet>
    );
  }
  return tab === 'chat' ? null : pendingState;
}

function DraftScope({ chart, record, children }) {
  const note = record.encounters.find(({ status, addendumToId }) => status === 'draft' && !addendumToId);
  const { form, writer } = useEncounterDraft({ patient: chart.patient, visitId: record.visit.id, note });
  useDiscardGuard(useStore(writer.store, (state) => Boolean(state.storageError)));
  return <EncounterContext value={{ form, writer, chart, record }}>{children}</EncounterContext>;
}
