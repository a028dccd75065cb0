import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ActivityIcon from 'lucide-react-native/icons/activity';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import PillIcon from 'lucide-react-native/icons/pill';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import {
  Button,
  ChartHeader,
  Footer,
  IconButton,
  QueryScreen,
  renderTabBar,
  requestConfirmation,
  Row,
  Screen,
  showError,
  TextButton,
} from '../../components';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { useDiscardEncounter } from '../../hooks/queries/useEncounters';
import { useAccess } from '../../hooks/useAccess';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEncounterDraft } from '../../hooks/useEncounterDraft';
import { findEntry } from '../../offline/uploads';
import { SOAP_FIELDS } from '../../utils/note';
import { PrescriptionTab } from '../prescriptions/PrescriptionTab';
import { DiagnosisTab, ProceduresTab } from './codeTabs';
import { EncounterContext, useEncounterContext } from './EncounterContext';
import { NoteScreen } from './NoteScreen';
import { ReviewSheet } from './ReviewSheet';
import { ComplaintTab, EditorVitalsTab, PlanTab, ProgressNoteTab } from './textTabs';

const Tabs = createBottomTabNavigator();

/** A tab shows a dot once one of its `fields` has content. */
const editorTabs = [
  { name: 'complaint', icon: MessageSquareTextIcon, component: ComplaintTab, fields: ['complaint'] },
  { name: 'vitals', icon: ActivityIcon, component: EditorVitalsTab, fields: [] },
  { name: 'diagnosis', icon: StethoscopeIcon, component: DiagnosisTab, fields: ['diagnoses', 'withdrawnIcd10Codes'] },
  { name: 'procedures', icon: ScissorsIcon, component: ProceduresTab, fields: ['procedures'] },
  { name: 'prescription', icon: PillIcon, component: PrescriptionTab, fields: [] },
  { name: 'progressNote', icon: NotebookPenIcon, component: ProgressNoteTab, fields: SOAP_FIELDS },
  { name: 'plan', icon: ListChecksIcon, component: PlanTab, fields: ['carePlan'] },
];

/** Edits the draft `encounterId`, or starts a new one, which is an addendum if `addendumToId` is given. */
export function EncounterEditorScreen(screenProps) {
  const { t } = useTranslation();
  const { patientId, visitId, encounterId, addendumToId } = screenProps.route.params;
  const query = useVisitRecord(patientId, visitId);
  const note = findEntry(encounterId)?.preview ?? query.data?.record.encounters.find(({ id }) => id === encounterId);

  // Once the editor is open, it keeps its text whatever a refetch says about the note.
  const [isEditing, setIsEditing] = useState(false);
  const canStartEditing = Boolean(query.data) && (!encounterId || note?.status === 'draft');
  if (canStartEditing && !isEditing) setIsEditing(true);

  if (!isEditing) return <NoteScreen {...screenProps} />;
  return (
    <QueryScreen query={query} title={t('encounter.progressNote')}>
      {({ chart, record }) => <Editor chart={chart} record={record} note={note} addendumToId={addendumToId} />}
    </QueryScreen>
  );
}

function Editor({ chart, record, note, addendumToId }) {
  const isDoctor = useAccess().hasRole('doctor');
  const { form, writer } = useEncounterDraft({ patient: chart.patient, visitId: record.visit.id, note, addendumToId });
  useDiscardGuard(useStore(writer.store, (state) => Boolean(state.storageError)));

  const startsAtComplaint = !addendumToId && !record.encounters.some(({ status }) => status === 'signed');
  return (
    <EncounterContext value={{ form, writer, chart, record }}>
      <Screen>
        <ChartHeader chart={chart} record={record} />
        {isDoctor ? (
          <EditorTabs initialTab={startsAtComplaint ? 'complaint' : 'progressNote'} />
        ) : (
          <>
            <ProgressNoteTab />
            <EditorActions />
          </>
        )}
      </Screen>
    </EncounterContext>
  );
}

/** With `isEmbedded`, the parent screen provides the prescription and the signature. */
export function EditorTabs({ initialTab, isEmbedded }) {
  const { t } = useTranslation();
  const { form, writer } = useEncounterContext();
  const visibleTabs = editorTabs.filter(({ name }) => !isEmbedded || name !== 'prescription');
  const filledTabNames = useWatch({
    control: form.control,
    compute: (values) =>
      editorTabs.filter(({ fields }) => fields.some((field) => values[field].length > 0)).map(({ name }) => name),
  });
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenListeners={{ blur: writer.saveNow }}
      tabBar={(tabBarProps) => (
        <>
          <EditorActions isAboveTabBar isEmbedded={isEmbedded} />
          {renderTabBar(tabBarProps)}
        </>
      )}
    >
      {visibleTabs.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`encounter.tabs.${name}`),
            tabBarLabel: t(`encounter.shortTabs.${name}`),
            icon,
            hasDot: filledTabNames.includes(name),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

function EditorActions({ isAboveTabBar, isEmbedded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { writer, chart } = useEncounterContext();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const discardEncounter = useDiscardEncounter(writer);
  const [isReviewing, setIsReviewing] = useState(false);

  async function requestDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('encounter.discardTitle'),
      message: t('encounter.discardMessage'),
      confirmLabel: t('encounter.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardEncounter.mutate(undefined, { onSuccess: () => navigation.goBack(), onError: showError });
  }

  function showSignedNote({ id, addendumToId, visitId }) {
    setIsReviewing(false);
    const encounterId = addendumToId ?? id;
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'Note' && previousRoute.params.encounterId === encounterId) navigation.goBack();
    else navigation.replace('Note', { patientId: chart.patient.id, visitId, encounterId });
  }

  // A multi-line field's return key adds a line, so iOS needs another way to close the keyboard.
  if (isKeyboardVisible) {
    return (
      <Footer alignItems="flex-end">
        <TextButton label={t('encounter.doneTyping')} onPress={() => Keyboard.dismiss()} />
      </Footer>
    );
  }
  if (isEmbedded) return null;
  return (
    <Footer isAboveTabBar={isAboveTabBar}>
      <Row>
        <Button flex={1} label={t('encounter.reviewAndSign')} onPress={() => setIsReviewing(true)} />
        <IconButton
          isOutlined
          icon={TrashIcon}
          label={t('encounter.discard')}
          disabled={discardEncounter.isPending}
          onPress={requestDiscard}
        />
      </Row>
      {isReviewing && <ReviewSheet onSigned={showSignedNote} onClose={() => setIsReviewing(false)} />}
    </Footer>
  );
}
