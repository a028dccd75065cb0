import { useNavigation } from '@react-navigation/native';

import { useNow } from '../../hooks/useNow';
import { getDueTime, isVisitActive, listValidReadings } from '../../utils/chart';
import { formatDate } from '../../utils/format';
import { ScoreBadge } from '../vitals/ScoreBadge';
import { PatientHeader } from './PatientHeader';

/** The PatientHeader of a clinician's screens, with the latest score while the visit of `record` is active. */
export function ChartHeader({ chart, record, ...headerProps }) {
  const navigation = useNavigation();
  const now = useNow();
  const isActive = record && isVisitActive(record.visit);
  const [latestReading] = isActive ? listValidReadings(record) : [];
  const dueTime = latestReading && getDueTime(record.visit, latestReading);
  return (
    <PatientHeader
      patient={chart.patient}
      visit={record?.visit}
      detail={record && !isActive ? formatDate(record.visit.openedAt) : undefined}
      allergies={chart.allergies}
      onPressAllergies={() => navigation.navigate('Allergies', { patientId: chart.patient.id })}
      trailing={latestReading && <ScoreBadge reading={latestReading} isOverdue={Boolean(dueTime) && dueTime <= now} />}
      {...headerProps}
    />
  );
}
