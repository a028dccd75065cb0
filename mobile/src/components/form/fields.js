import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatDate } from '../../utils/format';
import { parseDate } from '../../utils/parse';
import { Icon } from '../Icon';
import { Row, View } from '../layout';
import { OptionSheet } from '../OptionSheet';
import { ChoicePills } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Input, inputBoxStyle } from './Input';

/** A label over a control, with its `error` or else its `hint` below. `note` stands opposite the label. */
export function Field({ label, note, hint, error, flex, children }) {
  return (
    <View gap={6} flex={flex}>
      <Row justifyContent="space-between">
        <Text variant="secondaryStrong" flexShrink={1}>
          {label}
        </Text>
        {note ? <Text variant="secondary">{note}</Text> : null}
      </Row>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldMessage({ error, hint }) {
  if (!error) return hint ? <Text variant="secondary">{hint}</Text> : null;
  return (
    <Text variant="secondary" fontFamily="$medium" color="$danger" role="alert">
      {error}
    </Text>
  );
}

/** A text field of `form`. The keyboard's Next key moves to the field named `next`. */
export function TextField({ form, name, label, hint, note, isOptional, next, flex, formatText, ...inputProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      label={label}
      note={isOptional ? t('form.optional') : note}
      hint={hint}
      error={fieldState.error?.message}
      flex={flex}
    >
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={(text) => onChange(formatText ? formatText(text, value) : text)}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...(next && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) })}
        {...inputProps}
      />
    </Field>
  );
}

/** Adds the slashes that a number pad lacks. */
function insertDateSlashes(text) {
  return text.replace(/^(\d{2})(\d)$/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d)$/, '$1/$2');
}

/** A date typed day first, and repeated in words so that a slip shows. Validate it with `calendarDate`. */
export function DateField({ form, name, describeDate = (date) => formatDate(date, 'd MMMM yyyy'), ...fieldProps }) {
  const { t } = useTranslation();
  const date = parseDate(useController({ control: form.control, name }).field.value);
  return (
    <TextField
      form={form}
      name={name}
      inputMode="numeric"
      placeholder={t('form.datePlaceholder')}
      formatText={insertDateSlashes}
      hint={date && describeDate(date)}
      {...fieldProps}
    />
  );
}

/** One of a few `options` (`{ value, label }`), as pills. */
export function ChoiceField({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} flexWrap="wrap" gap={6}>
        <ChoicePills isLarge options={options} value={field.value} onChange={field.onChange} />
      </Row>
    </Field>
  );
}

/** One of many `options` (see OptionSheet), chosen in a sheet. */
export function SelectField({ form, name, label, hint, isOptional, options, emptyMessage, flex }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedLabel = options.find((option) => option.value === field.value)?.label;
  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return (
    <Field
      label={label}
      note={isOptional && t('form.optional')}
      hint={hint}
      error={fieldState.error?.message}
      flex={flex}
    >
      <Touchable
        label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        onPress={openSheet}
        flexDirection="row"
        alignItems="center"
        gap={8}
        paddingVertical={8}
        {...inputBoxStyle}
        {...(fieldState.invalid && { borderColor: '$danger' })}
      >
        <Text flex={1} fontSize={16} color={selectedLabel ? '$text' : '$textMuted'}>
          {selectedLabel ?? t('form.choose')}
        </Text>
        <Icon icon={ChevronDownIcon} size={18} color="$textSecondary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          emptyMessage={emptyMessage}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** A switch that is not bound to a form. The whole row is its touch target. */
export function SwitchRow({ label, hint, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      label={label}
      isSelected={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      flexDirection="row"
      alignItems="center"
      gap={12}
      minHeight="$target"
      {...(disabled && { opacity: 0.5 })}
    >
      <View flex={1}>
        <Text variant="secondaryStrong">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      <View
        width={50}
        padding={3}
        alignItems={value ? 'flex-end' : 'flex-start'}
        borderRadius="$pill"
        borderWidth={1}
        borderColor={value ? '$text' : '$borderStrong'}
        backgroundColor={value ? '$text' : '$surface'}
      >
        <View
          width={22}
          height={22}
          alignItems="center"
          justifyContent="center"
          borderRadius={11}
          backgroundColor={value ? '$background' : '$borderStrong'}
        >
          {value && <Icon icon={CheckIcon} size={14} />}
        </View>
      </View>
    </Touchable>
  );
}

export function SwitchField({ form, name, ...switchProps }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...switchProps} />;
}
