import { useNavigation } from '@react-navigation/native';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import PlusIcon from 'lucide-react-native/icons/plus';
import SirenIcon from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  Footer,
  getAlertTitle,
  IconButton,
  ListRow,
  Notice,
  OptionSheet,
  RespondSheet,
  Row,
  ScrollContent,
  Section,
  Text,
  TextButton,
  View,
} from '../../components';
import { useAccess } from '../../hooks/useAccess';
import { listDiagnoses } from '../../utils/chart';
import { formatDate, formatRecentTime, getLocalDate, joinDetails } from '../../utils/format';
import { countDaysBetween } from '../../utils/time';
import { AiHistorySummary } from '../ai/AiHistorySummary';
import { NoteEntry } from '../encounter/NoteEntry';
import { ResultHighlights } from '../orders/ResultHighlights';
import { PendingUploadsNotice } from '../uploads/UploadNotices';
import { LatestVitals } from '../vitals/LatestVitals';
import { chartActions } from './chartActions';
import { useChartContext } from './ChartContext';

const COLLAPSED_DIAGNOSIS_COUNT = 4;

export function SummaryTab() {
  const { t } = useTranslation();
  const { chart, activeRecord, query } = useChartContext();
  const record = activeRecord ?? chart.items.find(({ visit }) => visit.status !== 'cancelled');
  const openAlerts = chart.items.flatMap(({ alerts }) => alerts).filter(({ status }) => status === 'open');
  const latestNote = record?.encounters.find((note) => note.status === 'signed' && !note.addendumToId);

  return (
    <View flex={1}>
      <ScrollContent onRefresh={query.refetch}>
        {openAlerts.map((alert) => (
          <OpenAlertNotice key={alert.id} alert={alert} />
        ))}
        <PendingUploadsNotice patientId={chart.patient.id} />
        {!activeRecord && <NoActiveVisitNotice lastRecord={record} />}
        {record && <VisitSection record={record} isActive={Boolean(activeRecord)} />}
        {record && <LatestVitals record={record} />}
        <ResultHighlights chart={chart} />
        {latestNote && (
          <Section title={t('chart.latestNote')} gap={2}>
            <NoteEntry record={record} note={latestNote} />
          </Section>
        )}
        <PastDiagnoses chart={chart} record={record} />
        <AiHistorySummary chart={chart} />
      </ScrollContent>
      <Actions chart={chart} activeRecord={activeRecord} />
    </View>
  );
}

function NoActiveVisitNotice({ lastRecord }) {
  const { t } = useTranslation();
  if (lastRecord?.outcome === 'died') {
    return (
      <Notice tone="neutral" message={t('chart.deathRecorded', { date: formatDate(lastRecord.visit.finishedAt) })} />
    );
  }
  return <Notice message={t(lastRecord ? 'chart.noActiveVisit' : 'chart.noVisits')} />;
}

function OpenAlertNotice({ alert }) {
  const { t } = useTranslation();
  const [isResponding, setIsResponding] = useState(false);
  return (
    <>
      <Notice
        tone="critical"
        icon={SirenIcon}
        message={joinDetails(
          getAlertTitle(alert),
          alert.resultSummary,
          formatRecentTime(alert.vitalSign?.takenAt ?? alert.raisedAt),
        )}
        actionLabel={t('alerts.respond')}
        onPress={() => setIsResponding(true)}
      />
      {isResponding && <RespondSheet alert={alert} onClose={() => setIsResponding(false)} />}
    </>
  );
}

function VisitSection({ record, isActive }) {
  const { t } = useTranslation();
  const { visit } = record;
  const [mainDiagnosis, ...otherDiagnoses] = listDiagnoses(record);
  const complaint = record.encounters.find((note) => note.status === 'signed' && note.complaint)?.complaint;
  const dayNumber = countDaysBetween(getLocalDate(visit.openedAt), getLocalDate()) + 1;
  const title = isActive
    ? joinDetails(t('chart.thisVisit'), visit.unitKind === 'inpatient' && t('chart.dayNumber', { dayNumber }))
    : joinDetails(t('chart.lastVisit'), formatDate(visit.openedAt));

  return (
    <Section title={title} trailing={visit.doctorName ?? t('chart.noDoctor')} gap={4}>
      {mainDiagnosis ? (
        <Text variant="rowTitle">
          {mainDiagnosis.text} <Text variant="secondary">{mainDiagnosis.icd10}</Text>
        </Text>
      ) : (
        <Text color="$textSecondary">{complaint ?? t('chart.noDiagnosis')}</Text>
      )}
      {otherDiagnoses.length > 0 && (
        <Text variant="secondary">
          {t('chart.alsoDiagnoses', {
            diagnoses: otherDiagnoses.map(({ text, icd10 }) => `${text} (${icd10})`).join(', '),
          })}
        </Text>
      )}
      {isActive && (record.pregnant || record.spo2Scale === 2) && (
        <Row gap={6} marginTop={4}>
          {record.pregnant && <Chip label={t('vitals.pregnant')} />}
          {record.spo2Scale === 2 && <Chip label={t('vitals.scale2')} />}
        </Row>
      )}
    </Section>
  );
}

function PastDiagnoses({ chart, record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const diagnoses = chart.pastDiagnoses.filter(({ visitId }) => visitId !== record?.visit.id);
  if (diagnoses.length === 0) return null;

  const isCut = !isExpanded && diagnoses.length > COLLAPSED_DIAGNOSIS_COUNT;
  return (
    <Section
      title={t('chart.pastDiagnoses')}
      trailing={
        isCut && (
          <TextButton label={t('chart.showAll', { count: diagnoses.length })} onPress={() => setIsExpanded(true)} />
        )
      }
      gap={0}
    >
      {diagnoses
        .slice(0, isCut ? COLLAPSED_DIAGNOSIS_COUNT : undefined)
        .map(({ icd10, text, lastRecordedAt, visitId }) => (
          <ListRow
            key={icd10}
            title={text}
            subtitle={joinDetails(icd10, formatDate(lastRecordedAt))}
            onPress={() => navigation.navigate('VisitRecord', { patientId: chart.patient.id, visitId })}
          />
        ))}
    </Section>
  );
}

function Actions({ chart, activeRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAllowed } = useAccess();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const params = { patientId: chart.patient.id, visitId: activeRecord?.visit.id };
  const draft = activeRecord?.encounters.find((note) => note.status === 'draft' && !note.addendumToId);
  const menuOptions = chartActions
    .filter((action) => isAllowed(action) && (activeRecord || !action.needsActiveVisit))
    .map(({ labelKey, icon, route }) => ({ value: route, label: t(labelKey), icon }));

  return (
    <Footer isAboveTabBar flexDirection="row" gap={8}>
      {activeRecord ? (
        <>
          <Button
            flex={1.15}
            paddingHorizontal={6}
            gap={5}
            icon={PlusIcon}
            label={t('vitals.record')}
            onPress={() => navigation.navigate('RecordVitals', params)}
          />
          <Button
            flex={1}
            paddingHorizontal={6}
            gap={5}
            variant="outline"
            icon={PencilLineIcon}
            label={t(draft ? 'encounter.continueDraft' : 'encounter.write')}
            onPress={() => navigation.navigate('EncounterEditor', { ...params, encounterId: draft?.id })}
          />
          <IconButton isOutlined icon={EllipsisIcon} label={t('chart.more')} onPress={() => setIsMenuOpen(true)} />
        </>
      ) : (
        <Button
          flex={1}
          variant="outline"
          icon={EllipsisIcon}
          label={t('chart.more')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <OptionSheet
          title={chart.patient.name}
          options={menuOptions}
          onSelect={(route) => navigation.navigate(route, params)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Footer>
  );
}
