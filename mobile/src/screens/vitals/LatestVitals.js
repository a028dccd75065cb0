import ClockIcon from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Row, Section, Sparkline, Text, View } from '../../components';
import { VITAL_PARAMETERS } from '../../constants/vitals';
import { useNow } from '../../hooks/useNow';
import { getDueTime, isVisitActive, listValidReadings } from '../../utils/chart';
import { formatRecentTime, joinDetails } from '../../utils/format';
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
      {(latest.incomplete || latest.unscoredReason) && (
        <Text variant="secondary">{joinDetails(describeScore(latest), latest.notMeasuredReason)}</Text>
      )}
      {isVisitActive(record.visit) && (
        <Text variant={isOverdue ? 'secondaryStrong' : 'secondary'} color={isOverdue ? '$danger' : '$textSecondary'}>
          {joinDetails(t(`vitals.responses.${latest.response}`), dueText)}
        </Text>
      )}
    </Section>
  );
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
        <Text
          variant="figure"
          fontSize={23}
          color={getVitalColor(parameter, reading)}
          {...(value.length > 5 && { fontSize: 14, lineHeight: 19, paddingVertical: 5 })}
        >
          {value}
          {unit && reading[parameter] !== undefined && <Text variant="caption"> {unit}</Text>}
        </Text>
        {children}
      </Card>
    </View>
  );
}
