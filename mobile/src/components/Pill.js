import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_PADDING } from '../constants/theme';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A filter or a choice. It is 36 pt high within a 44 pt touch target, or 44 pt with `isLarge`. */
export function Pill({ label, icon, trailingIcon, isSelected, isLarge, accessibilityLabel, ...touchableProps }) {
  const color = isSelected ? '$background' : '$text';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      isSelected={isSelected}
      hitSlop={isLarge ? 0 : 4}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={6}
      minHeight={isLarge ? 44 : 36}
      minWidth={isLarge ? 60 : 44}
      paddingHorizontal={label ? 14 : 0}
      borderWidth={1}
      borderRadius="$pill"
      borderColor={isSelected ? '$text' : '$border'}
      backgroundColor={isSelected ? '$text' : '$surface'}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      {label && (
        <Text variant="secondary" fontFamily="$medium" color={color} numberOfLines={1} flexShrink={1}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

/** One Pill per `{ value, label }` of `options`. Place it in a PillRow or a wrapping Row. */
export function ChoicePills({ options, value, onChange, isLarge }) {
  return options.map((option) => (
    <Pill
      key={String(option.value)}
      role="radio"
      label={option.label}
      isLarge={isLarge}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A Pill that shows the chosen option, and opens a sheet with all of them. */
export function SelectPill({ title, options, value, onChange, isSelected }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Pill
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        trailingIcon={ChevronDownIcon}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A row of Pills within the screen's padding, which scrolls to the screen's edges. */
export function PillRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 6,
        paddingHorizontal: SCREEN_PADDING,
        paddingVertical: 4,
        alignItems: 'center',
      }}
    >
      {children}
    </ScrollView>
  );
}
