import { useState } from 'react';
import { Pressable } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import { View } from '../../components';
import { fontFamilies } from '../../constants/fonts';
import { resolveColor, usePalette } from '../../constants/theme';
import { formatDate, formatDateTime, formatTime } from '../../utils/format';
import { describeValue, getOrderTime, getValueColor } from '../../utils/results';
import { DAY_MS } from '../../utils/time';
import { layOutTrend, selectLabelledPoints } from './trendLayout';

const AXIS_HEIGHT = 22;
const VALUE_LABEL_WIDTH = 34;
const TIME_LABEL_WIDTH = 54;

function selectTimeFormatter(entries) {
  const spanMs = Date.parse(getOrderTime(entries.at(-1).order)) - Date.parse(getOrderTime(entries[0].order));
  if (spanMs < DAY_MS) return (instant) => formatTime(instant);
  return (instant) => formatDate(instant, spanMs < 300 * DAY_MS ? 'd MMM' : 'MMM ’yy');
}

/** A line through `entries` from `selectGraphableEntries`, over the reference band. Each point is a labelled button. */
export function TrendGraph({ entries, selectedOrderId, onSelect, height = 110 }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const { points, band } = layOutTrend(entries, width, height);
  const formatInstant = selectTimeFormatter(entries);
  const selectedPoint = points.find(({ order }) => order.id === selectedOrderId);
  const labelProps = { fontSize: 12, textAnchor: 'middle' };

  return (
    <View height={height + AXIS_HEIGHT} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height + AXIS_HEIGHT} aria-hidden>
          {band && (
            <Rect
              y={band.top}
              width={width}
              height={Math.max(2, band.bottom - band.top)}
              rx={5}
              fill={palette.success}
              fillOpacity={0.2}
            />
          )}
          {selectedPoint && (
            <Line
              x1={selectedPoint.x}
              x2={selectedPoint.x}
              y1={selectedPoint.y}
              y2={height}
              stroke={palette.borderStrong}
              strokeDasharray="2 3"
            />
          )}
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={palette.text}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {points.map((point) => (
            <Circle
              key={point.order.id}
              cx={point.x}
              cy={point.y}
              r={point === selectedPoint ? 5 : 3.25}
              fill={resolveColor(palette, getValueColor(point.value))}
            />
          ))}
          {selectLabelledPoints(points, VALUE_LABEL_WIDTH).map(({ order, value, x, y }) => (
            <SvgText
              key={order.id}
              x={x}
              y={y - 10}
              fill={palette.text}
              fontFamily={fontFamilies.medium}
              {...labelProps}
            >
              {value.value}
            </SvgText>
          ))}
          {selectLabelledPoints(points, TIME_LABEL_WIDTH).map(({ order, x }) => (
            <SvgText
              key={order.id}
              x={x}
              y={height + 17}
              fill={palette.textSecondary}
              fontFamily={fontFamilies.body}
              {...labelProps}
            >
              {formatInstant(getOrderTime(order))}
            </SvgText>
          ))}
        </Svg>
      )}
      {points.map(({ order, value, left, right }) => (
        <Pressable
          key={order.id}
          role="button"
          aria-label={`${formatDateTime(getOrderTime(order))}: ${describeValue(value)}`}
          onPress={() => onSelect(order.id)}
          style={{ position: 'absolute', top: 0, bottom: 0, left, width: right - left }}
        />
      ))}
    </View>
  );
}
