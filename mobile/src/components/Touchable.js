import { Pressable } from 'react-native';

import { View } from './layout';

/** A pressable View that dims while pressed. Every prop that is not named here styles the View. */
export function Touchable({
  onPress,
  disabled,
  role = 'button',
  label,
  isSelected,
  isExpanded,
  hitSlop,
  flex,
  alignSelf,
  children,
  ...style
}) {
  const isCheckable = ['radio', 'checkbox', 'switch'].includes(role);
  return (
    <Pressable
      onPress={onPress}
      disabled={disabled}
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? Boolean(isSelected) : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      aria-expanded={isExpanded}
      hitSlop={hitSlop}
      style={{ flex, alignSelf, maxWidth: '100%' }}
    >
      {({ pressed }) => (
        <View flexGrow={1} opacity={pressed ? 0.6 : 1} {...style}>
          {children}
        </View>
      )}
    </Pressable>
  );
}
