import CheckIcon from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { View } from './layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Offers `options` (`{ value, label, description, icon, disabled }`), and closes after a choice. */
export function OptionSheet({ title, options, value, emptyMessage, onSelect, onClose }) {
  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }
  return (
    <Sheet title={title} onClose={onClose} gap={0}>
      {options.length === 0 && <Text color="$textSecondary">{emptyMessage}</Text>}
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          isSelected={option.value === value}
          disabled={option.disabled}
          {...(option.disabled && { opacity: 0.5 })}
          trailing={option.value === value ? <Icon icon={CheckIcon} color="$accent" /> : <View />}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}
