import { useTranslation } from 'react-i18next';

import { useOwnEntries } from '../../offline/uploads';
import { addReadingToListItem, getDueTime } from '../../utils/chart';
import { formatBirthDate, formatElapsed, formatLocation, formatPatientAge, joinDetails } from '../../utils/format';
import { describeDueTime, describeScore, describeTrend } from '../../utils/vitalsText';
import { Avatar } from '../Avatar';
import { Row, View } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ScoreBadge } from '../vitals/ScoreBadge';
import { VisitStatusChip } from './PatientHeader';

/** Returns patient list items with the user's queued readings applied. */
export function useItemsWithQueuedReadings(items = []) {
  const entries = useOwnEntries((entry) => entry.kind === 'vitals' && !entry.rejection);
  return items.map((item) =>
    entries.reduce((merged, { preview }) => addReadingToListItem(merged, { ...preview, isQueued: true }), item),
  );
}

function VitalsLine({ visit, clinical, now }) {
  const { t } = useTranslation();
  const reading = clinical.latestVitals;
  const dueTime = getDueTime(visit, reading);
  const isOverdue = dueTime !== null && dueTime <= now;
  const isUrgent = clinical.hasOpenAlert || reading?.alertReason || isOverdue;
  const text = joinDetails(
    reading?.isQueued && t('uploads.notSent'),
    clinical.hasOpenAlert && t('alerts.open'),
    (!reading || reading.incomplete || reading.unscoredReason) && describeScore(reading),
    describeTrend(reading, clinical.previousEws),
    reading && !isOverdue && formatElapsed(reading.takenAt, now),
    dueTime !== null && describeDueTime(dueTime, now),
  );
  return (
    <Text variant={isUrgent ? 'secondaryStrong' : 'secondary'} color={isUrgent ? '$danger' : '$textSecondary'}>
      {text}
    </Text>
  );
}

/** A PatientListItem. `showsRecordDetails` adds the record number and birth date, which tell namesakes apart. */
export function PatientRow({ item: { patient, visit, clinical }, now, showsRecordDetails, onPress }) {
  const { t } = useTranslation();
  const dueTime = clinical ? getDueTime(visit, clinical.latestVitals) : null;
  // A finished visit's bed may already hold another patient.
  const location = visit && (visit.finishedAt ? visit.unitName : formatLocation(visit));
  const sexAndAge = `${t(`sexShort.${patient.sex}`)} ${formatPatientAge(patient)}`;
  return (
    <Touchable
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={12}
      paddingVertical={12}
      borderBottomWidth={1}
      borderColor="$border"
    >
      {clinical ? (
        <ScoreBadge reading={clinical.latestVitals} isOverdue={dueTime !== null && dueTime <= now} />
      ) : (
        <Avatar name={patient.name} />
      )}
      <View flex={1} gap={1}>
        <Row alignItems="flex-start">
          <Text variant="rowTitle" flex={1} numberOfLines={2} paddingTop={1}>
            {patient.name}
          </Text>
          {visit && <VisitStatusChip status={visit.status} />}
        </Row>
        <Text variant="secondary" numberOfLines={2}>
          {joinDetails(location, sexAndAge, clinical ? clinical.diagnosis : visit?.doctorName)}
        </Text>
        {(showsRecordDetails || !clinical) && (
          <Text variant="secondary">
            {joinDetails(t('patient.mrn', { mrn: patient.mrn }), formatBirthDate(patient))}
          </Text>
        )}
        {clinical && <VitalsLine visit={visit} clinical={clinical} now={now} />}
      </View>
    </Touchable>
  );
}
