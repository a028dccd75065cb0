import CheckIcon from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';

import { Field, Pill, Row } from '../../components';
import { toggleItem } from '../../utils/arrays';

/** Any number of `options` (`{ value, label }`), as pills. The field's value is an array. */
export function MultipleChoiceField({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row role="group" aria-label={label} flexWrap="wrap" gap={6}>
        {options.map((option) => {
          const isSelected = field.value.includes(option.value);
          return (
            <Pill
              key={option.value}
              role="checkbox"
              isLarge
              label={option.label}
              icon={isSelected ? CheckIcon : undefined}
              isSelected={isSelected}
              onPress={() => field.onChange(toggleItem(field.value, option.value))}
            />
          );
        })}
      </Row>
    </Field>
  );
}
