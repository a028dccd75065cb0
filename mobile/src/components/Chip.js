import { tones } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** A status that cannot be pressed. */
export function Chip({ label, tone = 'info', icon }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <Row
      gap={5}
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical={4}
      borderRadius={12}
      backgroundColor={backgroundColor}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="caption" fontFamily="$semibold" color={color} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}
