import { styled, View } from '@tamagui/core';

import { Text } from './Text';

export { View };

export const Row = styled(View, { name: 'Row', flexDirection: 'row', alignItems: 'center', gap: 8 });

export const overlayStyle = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

export const cardStyle = {
  backgroundColor: '$surface',
  borderColor: '$border',
  borderWidth: 1,
  borderRadius: '$card',
  padding: 14,
};

export const Card = styled(View, { name: 'Card', ...cardStyle, gap: 8 });

export const Divider = styled(View, { name: 'Divider', height: 1, backgroundColor: '$border' });

/** An uppercase label over `children`. `trailing` is text or an element, such as a text Button. */
export function Section({ title, trailing, children, gap = 8 }) {
  return (
    <View gap={gap}>
      <Row justifyContent="space-between" minHeight={20}>
        <Text variant="label" role="heading" flexShrink={1}>
          {title}
        </Text>
        {typeof trailing === 'string' ? (
          <Text variant="secondary" flexShrink={1} numberOfLines={1}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </Row>
      {children}
    </View>
  );
}
