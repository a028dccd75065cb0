import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Svg, { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { overlayStyle, ScoreBadge, Text, Touchable, View } from '../../components';
import { fontFamilies } from '../../constants/fonts';
import { usePalette } from '../../constants/theme';
import { VITAL_PARAMETERS } from '../../constants/vitals';
import { formatDate, formatRecentTime, formatTime, getLocalDate } from '../../utils/format';
import { describeScore, formatVital } from '../../utils/vitalsText';
import { getSteps, NUMERIC_PARAMETERS } from '../../utils/warningScore';

const MIN_COLUMN_WIDTH = 50;
/** The fixed heights and widths hold text up to this scale. The table shows the same values. */
const MAX_FONT_SCALE = 1.3;
const HEADER_HEIGHT = 76;
const TITLE_HEIGHT = 28;
const GRAPH_HEIGHT = 70;
const PANEL_HEIGHT = TITLE_HEIGHT + GRAPH_HEIGHT;
/** Leaves room for a value's label above the highest point. */
const GRAPH_INSETS = { top: 20, bottom: 7 };
const BAND_FILLS = ['surface', 'cautionBackground', 'warningBackground', 'dangerBackground'];

/** Returns a function from a parameter's value to its y within the graph. The scale covers every reading. */
function createScale(parameter, readings) {
  const values = [
    ...VITAL_PARAMETERS[parameter].graphRange,
    ...readings.flatMap((reading) => reading[parameter] ?? []),
  ];
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const plotHeight = GRAPH_HEIGHT - GRAPH_INSETS.top - GRAPH_INSETS.bottom;
  return (value) =>
    Math.min(GRAPH_HEIGHT, Math.max(0, GRAPH_INSETS.top + ((highest - value) / (highest - lowest)) * plotHeight));
}

/** The paper observation chart: one column per reading, latest on the right. Only visible columns are mounted. */
export function ObservationChart({ readings, onSelect, onEndReached }) {
  const [width, setWidth] = useState(0);
  // Only whole columns show, because a value that is cut at the edge reads as another number.
  const visibleCount = Math.min(readings.length, Math.floor(width / MIN_COLUMN_WIDTH));
  const columnWidth = visibleCount > 0 ? Math.floor(width / visibleCount) : MIN_COLUMN_WIDTH;
  const scales = Object.fromEntries(
    NUMERIC_PARAMETERS.map((parameter) => [parameter, createScale(parameter, readings)]),
  );

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <FlatList
        horizontal
        inverted
        data={readings}
        extraData={columnWidth}
        keyExtractor={(reading) => reading.id}
        getItemLayout={(_, index) => ({ length: columnWidth, offset: columnWidth * index, index })}
        windowSize={3}
        snapToInterval={columnWidth}
        persistentScrollbar
        onEndReached={onEndReached}
        renderItem={({ item, index }) => (
          <ReadingColumn
            reading={item}
            earlier={readings[index + 1]}
            later={readings[index - 1]}
            scales={scales}
            width={columnWidth}
            onPress={() => onSelect(item)}
          />
        )}
      />
      <View {...overlayStyle} top={HEADER_HEIGHT} pointerEvents="none">
        {NUMERIC_PARAMETERS.map((parameter) => (
          <PanelFrame key={parameter} parameter={parameter} />
        ))}
      </View>
    </View>
  );
}

/** Stays in place over the scrolling columns: a graph's title, and a border in the background colour that rounds it. */
function PanelFrame({ parameter }) {
  const { t } = useTranslation();
  return (
    <View height={PANEL_HEIGHT}>
      <View
        position="absolute"
        top={TITLE_HEIGHT - 4}
        right={-4}
        bottom={-4}
        left={-4}
        borderWidth={4}
        borderRadius={12}
        borderColor="$background"
      />
      <View height={TITLE_HEIGHT - 3} justifyContent="flex-end">
        <Text variant="secondaryStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`vitals.long.${parameter}`)}, {VITAL_PARAMETERS[parameter].unit}
        </Text>
      </View>
    </View>
  );
}

function ReadingColumn({ reading, earlier, later, scales, width, onPress }) {
  const { t } = useTranslation();
  const isFirstOfDay = !earlier || getLocalDate(earlier.takenAt) !== getLocalDate(reading.takenAt);
  const flags = [
    reading.onO2 && 'O₂',
    reading.consciousness && reading.consciousness !== 'alert' && t(`vitals.levelLetters.${reading.consciousness}`),
  ];
  return (
    <Touchable
      label={`${formatRecentTime(reading.takenAt)}, ${describeScore(reading)}`}
      width={width}
      onPress={onPress}
    >
      <View height={HEADER_HEIGHT} alignItems="center" justifyContent="flex-end" gap={1}>
        <Text
          variant="caption"
          fontFamily="$semibold"
          color={reading.isQueued ? '$caution' : '$text'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {reading.isQueued ? t('uploads.notSentShort') : isFirstOfDay && formatDate(reading.takenAt, 'd MMM')}
        </Text>
        <Text variant="caption" marginBottom={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTime(reading.takenAt)}
        </Text>
        <ScoreBadge isCompact reading={reading} />
      </View>
      <Svg width={width} height={PANEL_HEIGHT * NUMERIC_PARAMETERS.length}>
        {NUMERIC_PARAMETERS.map((parameter, index) => (
          <G key={parameter} transform={`translate(0 ${index * PANEL_HEIGHT + TITLE_HEIGHT})`}>
            <Bands parameter={parameter} reading={reading} getY={scales[parameter]} width={width} />
            <Point
              parameter={parameter}
              reading={reading}
              neighbors={[earlier, later]}
              getY={scales[parameter]}
              width={width}
            />
          </G>
        ))}
      </Svg>
      <Text variant="secondaryStrong" color="$danger" textAlign="center" marginTop={4}>
        {flags.filter(Boolean).join(' ')}
      </Text>
    </Touchable>
  );
}

/** Each column draws its own bands, because the SpO₂ scale and whether NEWS2 applies can change between readings. */
function Bands({ parameter, reading, getY, width }) {
  const palette = usePalette();
  const steps = reading.unscoredReason ? [[Infinity, 0]] : getSteps(parameter, reading);
  const halfUnit = parameter === 'tempC' ? 0.05 : 0.5;
  return steps.map(([upperBound, points], index) => {
    const top = getY(upperBound + halfUnit);
    const bottom = index === 0 ? GRAPH_HEIGHT : getY(steps[index - 1][0] + halfUnit);
    return <Rect key={upperBound} y={top} width={width} height={bottom - top} fill={palette[BAND_FILLS[points]]} />;
  });
}

/** Draws a value with its half of the line to each neighbouring column. A value that was not measured has no point. */
function Point({ parameter, reading, neighbors, getY, width }) {
  const palette = usePalette();
  if (reading[parameter] === undefined) return null;
  const [x, y] = [width / 2, getY(reading[parameter])];
  return (
    <>
      {neighbors.map(
        (neighbor, side) =>
          neighbor?.[parameter] !== undefined && (
            <Line
              key={side}
              x1={x}
              y1={y}
              x2={side * width}
              y2={(y + getY(neighbor[parameter])) / 2}
              stroke={palette.text}
              strokeWidth={1.4}
            />
          ),
      )}
      <Circle cx={x} cy={y} r={3} fill={palette.text} />
      <SvgText x={x} y={y - 8} textAnchor="middle" fill={palette.text} fontFamily={fontFamilies.medium} fontSize={12}>
        {formatVital(parameter, reading)}
      </SvgText>
    </>
  );
}
