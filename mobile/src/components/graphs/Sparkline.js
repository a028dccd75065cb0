import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { resolveColor, usePalette } from '../../constants/theme';

const DOT_RADIUS = 3;

/** A small decorative trend of `values`, oldest first, as wide as its parent. The last point has `color`. */
export function Sparkline({ values, color = '$text', height = 22, minSpan = 0 }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  // minSpan keeps a trivial change from filling the whole height.
  const span = Math.max(highest - lowest, minSpan) || 1;
  const points = values.map((value, index) => [
    DOT_RADIUS + ((width - 2 * DOT_RADIUS) * index) / (values.length - 1),
    height / 2 - ((value - (lowest + highest) / 2) / span) * (height - 2 * DOT_RADIUS),
  ]);
  return (
    <View style={{ height }} aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && values.length > 1 && (
        <Svg width={width} height={height}>
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={palette.textMuted}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
          <Circle cx={points.at(-1)[0]} cy={points.at(-1)[1]} r={DOT_RADIUS} fill={resolveColor(palette, color)} />
        </Svg>
      )}
    </View>
  );
}
