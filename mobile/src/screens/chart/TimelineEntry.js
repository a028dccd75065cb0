import { Icon, Text, Touchable, View } from '../../components';

const entryStyle = { flexDirection: 'row', gap: 10, minHeight: 44, paddingVertical: 6 };

/** One thing that happened in a visit: a note, an order, a prescription or a move. */
export function TimelineEntry({ icon, iconColor = '$textSecondary', title, detail, onPress, children }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container {...entryStyle} {...(onPress && { onPress })}>
      <View paddingTop={2}>
        <Icon icon={icon} size={18} color={iconColor} />
      </View>
      <View flex={1} gap={1}>
        <Text fontFamily="$medium">{title}</Text>
        {detail ? (
          <Text variant="secondary" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </Container>
  );
}
