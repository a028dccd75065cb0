import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';

import { Icon } from './Icon';
import { View } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const rowStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: 52,
  paddingVertical: 12,
  borderBottomWidth: 1,
  borderColor: '$border',
};

/** A hairline row. With `onPress` and no `trailing`, it ends in a chevron. `children` go under the subtitle. */
export function ListRow({ title, subtitle, icon, leading, trailing, onPress, children, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container {...rowStyle} {...(onPress && { onPress })} {...containerProps}>
      {icon ? <Icon icon={icon} color="$textSecondary" /> : leading}
      <View flex={1} gap={1}>
        <Text fontFamily="$medium">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRightIcon} size={18} color="$textSecondary" />)}
    </Container>
  );
}

/** A label and its value on one hairline row. A missing value shows a dash. */
export function DetailRow({ label, value }) {
  return (
    <View {...rowStyle} minHeight={44} justifyContent="space-between">
      <Text variant="secondary" maxWidth="45%">
        {label}
      </Text>
      <Text flexShrink={1} textAlign="right">
        {value ?? '–'}
      </Text>
    </View>
  );
}
