import { useWindowDimensions } from 'react-native';

import { View } from './layout';
import { Text } from './Text';

const WIDTH = 54;

/** The leading date or time of a list row, over a `caption`. It widens with the text size, so that rows stay aligned. */
export function DateColumn({ label, caption, captionStyle, ...style }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View minWidth={WIDTH * fontScale} {...style}>
      <Text fontFamily="$serifMedium" lineHeight={22}>
        {label}
      </Text>
      {caption ? (
        <Text variant="caption" {...captionStyle}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
