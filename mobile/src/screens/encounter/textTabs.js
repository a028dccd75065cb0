import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Notice, TextField } from '../../components';
import { isVisitActive } from '../../utils/chart';
import { MAX_NOTE_FIELD_LENGTH, SOAP_FIELDS } from '../../utils/note';
import { AiDictation } from '../ai/AiDictation';
import { VisitOrdersSection } from '../orders/OrderEntries';
import { LatestVitals } from '../vitals/LatestVitals';
import { EditorSection } from './EditorSection';
import { useEncounterContext } from './EncounterContext';

function NoteField({ name, ...fieldProps }) {
  const { t } = useTranslation();
  const { form, writer } = useEncounterContext();
  return (
    <TextField
      form={form}
      name={name}
      label={t(`encounter.fields.${name}`)}
      placeholder={t(`encounter.placeholders.${name}`)}
      multiline
      scrollEnabled={false}
      maxLength={MAX_NOTE_FIELD_LENGTH}
      onEndEditing={writer.saveNow}
      {...fieldProps}
    />
  );
}

export function ComplaintTab() {
  const { t } = useTranslation();
  return (
    <EditorSection title={t('encounter.tabs.complaint')}>
      <NoteField name="complaint" label={t('encounter.complaintLabel')} style={{ minHeight: 160 }} />
    </EditorSection>
  );
}

export function EditorVitalsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chart, record } = useEncounterContext();
  return (
    <EditorSection title={t('chart.tabs.vitals')}>
      <LatestVitals record={record} />
      {isVisitActive(record.visit) && (
        <Button
          variant="outline"
          icon={PlusIcon}
          label={t('vitals.record')}
          onPress={() => navigation.navigate('RecordVitals', { patientId: chart.patient.id, visitId: record.visit.id })}
        />
      )}
    </EditorSection>
  );
}

export function ProgressNoteTab() {
  const { t } = useTranslation();
  const { writer } = useEncounterContext();
  const isAddendum = useStore(writer.store, (state) => Boolean(state.addendumToId));
  return (
    <EditorSection title={t(isAddendum ? 'encounter.addendum' : 'encounter.progressNote')}>
      {isAddendum && <Notice message={t('encounter.addendumHint')} />}
      <AiDictation />
      {SOAP_FIELDS.map((name) => (
        <NoteField key={name} name={name} />
      ))}
    </EditorSection>
  );
}

export function PlanTab() {
  const { t } = useTranslation();
  const { record } = useEncounterContext();
  return (
    <EditorSection title={t('encounter.tabs.plan')}>
      <NoteField name="carePlan" style={{ minHeight: 140 }} />
      <VisitOrdersSection record={record} />
    </EditorSection>
  );
}
