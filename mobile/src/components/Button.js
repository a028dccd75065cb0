import { ActivityIndicator } from 'react-native';

import { resolveColor, usePalette } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: '$background', backgroundColor: '$text', borderColor: '$text' },
  outline: { color: '$text', borderColor: '$borderStrong' },
  accent: { color: '$onAccent', backgroundColor: '$accent', borderColor: '$accent' },
  primaryOnCritical: { color: '$critical', backgroundColor: '$onCritical', borderColor: '$onCritical' },
  outlineOnCritical: { color: '$onCritical', borderColor: '$onCritical' },
};

/** The variant `accent` is only for acts that cannot be undone: sign, dispense, take payment. */
export function Button({ label, icon, variant = 'primary', isLoading, disabled, ...touchableProps }) {
  const { color, ...colors } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      disabled={disabled || isLoading}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={8}
      minHeight={50}
      paddingHorizontal={14}
      paddingVertical={6}
      borderWidth={1}
      borderRadius="$control"
      {...colors}
      {...(disabled && { opacity: 0.4 })}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={resolveColor(palette, color)} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text variant="strong" color={color} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A borderless action beside a label or in a row. Its touch target extends beyond its text. */
export function TextButton({ label, color = '$text', disabled, ...touchableProps }) {
  return (
    <Touchable label={label} disabled={disabled} hitSlop={13} {...touchableProps}>
      <Text variant="secondaryStrong" color={disabled ? '$textMuted' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is only read by screen readers. `isOutlined` matches an outline Button beside it. */
export function IconButton({ icon, label, color, isOutlined, ...touchableProps }) {
  return (
    <Touchable
      label={label}
      alignItems="center"
      justifyContent="center"
      minWidth={isOutlined ? 50 : '$target'}
      minHeight={isOutlined ? 50 : '$target'}
      {...(isOutlined && { borderWidth: 1, borderColor: '$borderStrong', borderRadius: '$control' })}
      {...touchableProps}
    >
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}
