import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';

import { describeError } from '../api/ApiError';
import { tones } from '../constants/theme';
import { Icon } from './Icon';
import { View } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted message. With `onPress`, the whole notice is a button that ends in `actionLabel`. */
export function Notice({ message, tone = 'info', icon = CircleAlertIcon, actionLabel, onPress }) {
  const { color, backgroundColor } = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress ? { onPress, minHeight: '$target' } : { role: 'alert', 'aria-live': 'polite' })}
      flexDirection="row"
      alignItems="center"
      gap={10}
      paddingHorizontal={12}
      paddingVertical={9}
      borderRadius="$control"
      backgroundColor={backgroundColor}
    >
      <Icon icon={icon} size={17} color={color} />
      <Text variant="secondary" fontFamily="$medium" color={color} flex={1}>
        {message}
      </Text>
      {actionLabel && (
        <Text variant="secondaryStrong" color={color} textDecorationLine="underline">
          {actionLabel}
        </Text>
      )}
    </Container>
  );
}

/** Shows the failure of a write, and nothing while `error` is null. */
export function ErrorNotice({ error }) {
  return error ? <Notice tone="danger" message={describeError(error)} /> : null;
}
