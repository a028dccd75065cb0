import { useNavigation } from '@react-navigation/native';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { cardStyle, Row, Sparkline, Text, Touchable, View } from '../../components';
import { listDiagnoses, listProcedures, listValidReadings } from '../../utils/chart';
import { describeValues, formatScore } from '../../utils/vitalsText';
import { NoteEntry } from '../encounter/NoteEntry';
import { OrderEntries } from '../orders/OrderEntries';
import { MoveEntries } from '../registration/MoveEntries';
import { PrescriptionEntries } from '../prescriptions/PrescriptionEntries';
import { TimelineEntry } from './TimelineEntry';

const BAND_COLORS = { low: '$success', medium: '$warning', high: '$danger' };

/** Everything recorded in one visit, in brief. Each entry opens its own screen. */
export function VisitEntries({ record, maxNoteCount }) {
  const { t } = useTranslation();
  const diagnoses = listDiagnoses(record);
  const procedures = listProcedures(record);
  const notes = record.encounters.filter((note) => !note.addendumToId || note.status === 'draft');

  return (
    <View gap={2}>
      <VitalsCard record={record} />
      {diagnoses.length > 0 && (
        <TimelineEntry
          icon={StethoscopeIcon}
          title={t('chart.diagnosisCount', { count: diagnoses.length })}
          detail={diagnoses.map(({ text, icd10 }) => `${text} (${icd10})`).join(', ')}
        />
      )}
      {notes.slice(0, maxNoteCount).map((note) => (
        <NoteEntry key={note.id} record={record} note={note} />
      ))}
      {procedures.length > 0 && (
        <TimelineEntry
          icon={ScissorsIcon}
          title={t('chart.procedureCount', { count: procedures.length })}
          detail={procedures.map(({ text, icd9cm }) => `${text} (${icd9cm})`).join(', ')}
        />
      )}
      <OrderEntries record={record} />
      <PrescriptionEntries record={record} />
      <MoveEntries record={record} />
    </View>
  );
}

function VitalsCard({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readings = listValidReadings(record);
  if (record.vitals.length === 0) return null;

  const [latest] = readings;
  const scoredReadings = readings.filter((reading) => reading.ews !== undefined).reverse();
  const hasTrend = scoredReadings.length > 1 && scoredReadings.at(-1) === latest;
  const color = BAND_COLORS[latest?.ewsBand] ?? '$textSecondary';
  return (
    <Touchable
      {...cardStyle}
      padding={12}
      gap={4}
      marginVertical={6}
      onPress={() =>
        navigation.navigate('VisitVitals', { patientId: record.visit.patientId, visitId: record.visit.id })
      }
    >
      <Row justifyContent="space-between">
        <Text variant="secondary" flex={1}>
          {t(record.vitalsCursor ? 'chart.latestReadings' : 'chart.readingCount', { count: readings.length })}
        </Text>
        <Text variant="secondaryStrong" color={color}>
          {hasTrend ? `${formatScore(scoredReadings[0])} → ${formatScore(latest)}` : formatScore(latest)}
        </Text>
      </Row>
      {hasTrend && <Sparkline values={scoredReadings.map(({ ews }) => ews)} color={color} height={42} minSpan={5} />}
      {latest && !hasTrend && (
        <Text variant="secondary" color="$text">
          {describeValues(latest)}
        </Text>
      )}
    </Touchable>
  );
}
