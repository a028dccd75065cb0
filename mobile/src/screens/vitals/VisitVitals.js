import { useNavigation } from '@react-navigation/native';
import ActivityIcon from 'lucide-react-native/icons/activity';
import PlusIcon from 'lucide-react-native/icons/plus';
import TableIcon from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChoicePills,
  EmptyState,
  ErrorNotice,
  getAlertTitle,
  ListRow,
  Notice,
  Pill,
  PillRow,
  ScrollContent,
  Section,
  SwitchRow,
  Text,
  View,
} from '../../components';
import { useEarlierVitals, useSetSpo2Scale } from '../../hooks/queries/useVitals';
import { useAccess } from '../../hooks/useAccess';
import { useNow } from '../../hooks/useNow';
import { isVisitActive } from '../../utils/chart';
import { formatDate, formatRecentTime, joinDetails } from '../../utils/format';
import { DAY_MS } from '../../utils/time';
import { describeScore } from '../../utils/vitalsText';
import { ObservationChart } from './ObservationChart';
import { ReadingSheet } from './ReadingSheet';
import { VitalsTable } from './VitalsTable';

const RANGE_DURATIONS_MS = { day: DAY_MS, threeDays: 3 * DAY_MS, visit: Infinity };
const ALERT_STATUS_TONES = { open: 'critical', responded: 'success', withdrawn: 'neutral' };

/** A visit's readings as the observation chart or a table, with its alerts. */
export function VisitVitals({ patient, record, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isActive = isVisitActive(record.visit);
  const hasRecentReading = record.vitals.some(
    (reading) => !reading.voidedAt && now - Date.parse(reading.takenAt) < DAY_MS,
  );
  const [range, setRange] = useState(hasRecentReading ? 'day' : 'visit');
  const [isTable, setIsTable] = useState(false);
  const [selectedReading, setSelectedReading] = useState(null);

  const earlierQuery = useEarlierVitals(record);
  const loadedReadings = [...record.vitals, ...(earlierQuery.data ?? [])];
  const readings = loadedReadings.filter((reading) => now - Date.parse(reading.takenAt) < RANGE_DURATIONS_MS[range]);
  const validReadings = readings.filter((reading) => !reading.voidedAt);
  const hasEarlierPage = earlierQuery.data ? earlierQuery.hasNextPage : Boolean(record.vitalsCursor);

  function loadEarlierPage() {
    if (hasEarlierPage && readings.length === loadedReadings.length)
      earlierQuery.fetchNextPage({ cancelRefetch: false });
  }

  const recordAction = {
    label: t('vitals.record'),
    icon: PlusIcon,
    onPress: () => navigation.navigate('RecordVitals', { patientId: patient.id, visitId: record.visit.id }),
  };
  return (
    <View flex={1}>
      {record.vitals.length > 0 && (
        <View paddingHorizontal="$screen" paddingTop={8}>
          <PillRow>
            {isActive ? (
              <ChoicePills
                options={Object.keys(RANGE_DURATIONS_MS).map((value) => ({
                  value,
                  label: t(`vitals.ranges.${value}`),
                }))}
                value={range}
                onChange={setRange}
              />
            ) : (
              <Text variant="label">{t('vitals.ofVisit', { date: formatDate(record.visit.openedAt) })}</Text>
            )}
            <View flexGrow={1} />
            <Pill
              role="checkbox"
              icon={TableIcon}
              label={t('vitals.table')}
              isSelected={isTable}
              onPress={() => setIsTable(!isTable)}
            />
          </PillRow>
          <ErrorNotice error={earlierQuery.error} />
        </View>
      )}
      {isTable && readings.length > 0 ? (
        <VitalsTable readings={readings} onSelect={setSelectedReading} onEndReached={loadEarlierPage} />
      ) : (
        <ScrollContent gap={12} onRefresh={onRefresh}>
          {validReadings[0]?.unscoredReason && <Notice message={describeScore(validReadings[0])} />}
          {validReadings.length > 0 ? (
            <View marginTop={-14}>
              <ObservationChart readings={validReadings} onSelect={setSelectedReading} onEndReached={loadEarlierPage} />
            </View>
          ) : (
            <EmptyState
              icon={ActivityIcon}
              title={t(record.vitals.length > 0 ? 'vitals.noneInRange' : 'vitals.none')}
              message={t('vitals.noneHint')}
              action={isActive ? recordAction : undefined}
            />
          )}
          {readings.length > validReadings.length && (
            <Text variant="secondary">
              {t('vitals.voidedInTable', { count: readings.length - validReadings.length })}
            </Text>
          )}
          <AlertHistory alerts={record.alerts} />
          {isActive && <Spo2ScaleSwitch record={record} />}
        </ScrollContent>
      )}
      {selectedReading && (
        <ReadingSheet patient={patient} reading={selectedReading} onClose={() => setSelectedReading(null)} />
      )}
    </View>
  );
}

function AlertHistory({ alerts }) {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;
  return (
    <Section title={t('alerts.title')} gap={0}>
      {alerts.map((alert) => (
        <ListRow
          key={alert.id}
          title={getAlertTitle(alert)}
          subtitle={joinDetails(
            formatRecentTime(alert.raisedAt),
            alert.vitalSign ? describeScore(alert.vitalSign) : alert.resultSummary,
          )}
          trailing={<Chip tone={ALERT_STATUS_TONES[alert.status]} label={t(`alerts.statuses.${alert.status}`)} />}
        >
          {alert.response && (
            <Text variant="secondary" color="$text" marginTop={4}>
              {joinDetails(alert.response, alert.respondedByName, formatRecentTime(alert.respondedAt))}
            </Text>
          )}
        </ListRow>
      ))}
    </Section>
  );
}

function Spo2ScaleSwitch({ record }) {
  const { t } = useTranslation();
  const isDoctor = useAccess().hasRole('doctor');
  const setScale = useSetSpo2Scale(record.visit.id);
  if (!isDoctor) return null;
  return (
    <>
      <SwitchRow
        label={t('vitals.scale2')}
        hint={t('vitals.scale2Hint')}
        value={record.spo2Scale === 2}
        disabled={setScale.isPending}
        onChange={(isOn) => setScale.mutate(isOn ? 2 : 1)}
      />
      <ErrorNotice error={setScale.error} />
    </>
  );
}
