import ClockIcon from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Row, Section, Sparkline, Text, View } from '../../components';
import { VITAL_PARAMETERS } from '../../constants/vitals';
import { useNow } from '../../hooks/useNow';
import { getDueTime, isVisitActive, listValidReadings } from '../../utils/chart';
import { formatDate, formatRecentTime, joinDetails } from '../../utils/format';
import { describeDueTime, describeScore, formatVital, getVitalColor } from '../../utils/vitalsText';
import { NUMERIC_PARAMETERS } from '../../utils/warningScore';

const SPARKLINE_READING_COUNT = 6;

/** The latest reading of a visit as six tiles, with what it calls for and when the next one is due. */
export function LatestVitals({ record }) {
  const { t } = useTranslation();
  const now = useNow();
  const readings = listValidReadings(record).slice(0, SPARKLINE_READING_COUNT);
  const [latest] = readings;
  const dueTime = getDueTime(record.visit, latest);
  const isOverdue = dueTime !== null && dueTime <= now;
  const isUrgent = isOverdue || Boolean(latest?.alertReason);
  const dueText = dueTime !== null && t('vitals.nextReading', { due: describeDueTime(dueTime, now) });

  if (!latest) {
    return (
      <Section title={t('chart.tabs.vitals')}>
        <Notice
          tone={isOverdue ? 'danger' : 'info'}
          icon={ClockIcon}
          message={joinDetails(t('vitals.none'), dueText)}
        />
      </Section>
    );
  }
  return (
    <Section
      title={joinDetails(t('chart.tabs.vitals'), formatRecentTime(latest.takenAt))}
      trailing={latest.isQueued ? t('uploads.notSent') : latest.recordedByName}
    >
      <Row flexWrap="wrap" gap={0} alignItems="stretch" margin={-4}>
        {NUMERIC_PARAMETERS.map((parameter) => (
          <VitalTile key={parameter} parameter={parameter} reading={latest} unit={VITAL_PARAMETERS[parameter].unit}>
            {latest[parameter] === undefined ? (
              <Text variant="caption">{t('vitals.notMeasured')}</Text>
            ) : (
              <ParameterSparkline parameter={parameter} readings={readings} />
            )}
          </VitalTile>
        ))}
        <VitalTile parameter="consciousness" reading={latest}>
          <Text variant="secondary" color={getVitalColor('onO2', latest)}>
            {t(latest.onO2 ? 'vitals.onOxygen' : 'vitals.roomAir')}
          </Text>
        </VitalTile>
      </Row>
      <UnscoredMeasurements record={record} />
      {(latest.incomplete || latest.unscoredReason) && (
        <Text variant="secondary">{joinDetails(describeScore(latest), latest.notMeasuredReason)}</Text>
      )}
      {isVisitActive(record.visit) && (
        <Text variant={isUrgent ? 'secondaryStrong' : 'secondary'} color={isUrgent ? '$danger' : '$textSecondary'}>
          {joinDetails(t(`vitals.responses.${latest.response}`), dueText)}
        </Text>
      )}
    </Section>
  );
}

/** The latest blood pressure in full, and the visit's latest weight, which may be from an earlier reading. */
function UnscoredMeasurements({ record }) {
  const { t } = useTranslation();
  const readings = listValidReadings(record);
  const [latest] = readings;
  const weighedReading = readings.find((reading) => reading.weightKg !== undefined);
  const text = joinDetails(
    latest.dbp !== undefined && t('vitals.bloodPressure', { sbp: formatVital('sbp', latest), dbp: latest.dbp }),
    weighedReading &&
      t(weighedReading === latest ? 'vitals.weight' : 'vitals.earlierWeight', {
        weight: formatVital('weightKg', weighedReading),
        date: formatDate(weighedReading.takenAt, 'd MMM'),
      }),
  );
  return text ? <Text variant="secondaryStrong">{text}</Text> : null;
}

function ParameterSparkline({ parameter, readings }) {
  const [lowest, highest] = VITAL_PARAMETERS[parameter].graphRange;
  const values = readings.flatMap((reading) => reading[parameter] ?? []).reverse();
  if (values.length < 2) return null;
  return <Sparkline values={values} color={getVitalColor(parameter, readings[0])} minSpan={(highest - lowest) / 3} />;
}

function VitalTile({ parameter, reading, unit, children }) {
  const { t } = useTranslation();
  const value = formatVital(parameter, reading);
  return (
    <View width="33.33%" padding={4}>
      <Card accessible flexGrow={1} gap={0} paddingLeft={10} paddingRight={6} paddingVertical={10}>
        <Text variant="secondary" numberOfLines={1}>
          {t(`vitals.short.${parameter}`)}
        </Text>
        <Row flexWrap="wrap" alignItems="baseline" columnGap={4} rowGap={0}>
          <Text
            variant="figure"
            fontSize={23}
            color={getVitalColor(parameter, reading)}
            flexShrink={1}
            {...(value.length > 5 && { fontSize: 14, lineHeight: 19, paddingVertical: 5 })}
          >
            {value}
          </Text>
          {unit && reading[parameter] !== undefined && <Text variant="caption">{unit}</Text>}
        </Row>
        {children}
      </Card>
    </View>
  );
}
