import { useWatch } from 'react-hook-form';

import { Pill, PillRow } from '../Pill';

/** Pills that fill the text field `name` of `form`. Each of `suggestions` is a text, or `{ value, label }`. */
export function SuggestionPills({ form, name, suggestions }) {
  const currentValue = useWatch({ control: form.control, name });
  if (suggestions.length === 0) return null;
  return (
    <PillRow>
      {suggestions.map((suggestion) => {
        const { value = suggestion, label = value } = suggestion;
        return (
          <Pill
            key={value}
            label={label}
            isSelected={value === currentValue}
            onPress={() => form.setValue(name, value, { shouldDirty: true, shouldValidate: true })}
          />
        );
      })}
    </PillRow>
  );
}
