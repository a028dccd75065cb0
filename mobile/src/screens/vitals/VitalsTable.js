import { useTranslation } from 'react-i18next';

import { List, Row, ScoreBadge, Text, Touchable, View } from '../../components';
import { formatDate, formatRecentTime, formatTime, joinDetails } from '../../utils/format';
import { describeScore, describeValues, formatVital, getVitalColor } from '../../utils/vitalsText';
import { NUMERIC_PARAMETERS } from '../../utils/warningScore';

const TIME_COLUMN_WIDTH = 52;
const SCORE_COLUMN_WIDTH = 38;
/** Each column's share of the width, by the length of its values. */
const COLUMN_FLEX = { rr: 3, spo2: 4, sbp: 4, hr: 4.3, tempC: 4.5 };

/** Every reading as a row, latest first. A voided reading stays, struck through. */
export function VitalsTable({ readings, onSelect, onEndReached }) {
  const { t } = useTranslation();
  return (
    <>
      <Row
        aria-hidden
        gap={0}
        marginHorizontal="$screen"
        paddingVertical={8}
        paddingLeft={TIME_COLUMN_WIDTH + SCORE_COLUMN_WIDTH}
        borderBottomWidth={1}
        borderColor="$border"
      >
        {NUMERIC_PARAMETERS.map((parameter) => (
          <Text
            key={parameter}
            variant="caption"
            fontFamily="$semibold"
            flex={COLUMN_FLEX[parameter]}
            flexBasis={0}
            textAlign="right"
          >
            {t(`vitals.column.${parameter}`)}
          </Text>
        ))}
      </Row>
      <List
        items={readings}
        onEndReached={onEndReached}
        renderItem={(reading) => <ReadingRow reading={reading} onPress={() => onSelect(reading)} />}
      />
    </>
  );
}

function ReadingRow({ reading, onPress }) {
  const { t } = useTranslation();
  const remarks = joinDetails(
    reading.voidedAt && t('vitals.voidedBecause', { reason: reading.voidReason }),
    reading.isQueued && t('uploads.notSent'),
    reading.onO2 && t('vitals.onOxygen'),
    reading.consciousness && reading.consciousness !== 'alert' && formatVital('consciousness', reading),
    reading.concerned && t('alerts.titles.concern'),
  );
  return (
    <Touchable
      label={joinDetails(formatRecentTime(reading.takenAt), describeScore(reading), describeValues(reading), remarks)}
      onPress={onPress}
      paddingVertical={8}
      gap={2}
      borderBottomWidth={1}
      borderColor="$border"
    >
      <Row gap={0}>
        <View width={TIME_COLUMN_WIDTH}>
          <Text variant="secondaryStrong">{formatTime(reading.takenAt)}</Text>
          <Text variant="caption">{formatDate(reading.takenAt, 'd MMM')}</Text>
        </View>
        <View width={SCORE_COLUMN_WIDTH} alignItems="center">
          {!reading.voidedAt && <ScoreBadge isCompact reading={reading} />}
        </View>
        {NUMERIC_PARAMETERS.map((parameter) => (
          <Text
            key={parameter}
            flex={COLUMN_FLEX[parameter]}
            flexBasis={0}
            textAlign="right"
            fontFamily="$medium"
            color={getVitalColor(parameter, reading)}
            {...(reading.voidedAt && { color: '$textMuted', textDecorationLine: 'line-through' })}
          >
            {formatVital(parameter, reading)}
          </Text>
        ))}
      </Row>
      {remarks ? <Text variant="secondary">{remarks}</Text> : null}
    </Touchable>
  );
}
