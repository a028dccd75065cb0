import PencilIcon from 'lucide-react-native/icons/pencil';
import SirenIcon from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FieldMessage, Icon, Input, Pill, Row, Text, TextField, Touchable, View } from '../../components';
import { interpretLabValue } from '../../lib/labValue';
import { formatRange } from '../../utils/results';
import { FlagChip } from './chips';
import { PreviousValue } from './ResultContent';
import { describeUnitError } from './resultSchema';

/** A number pad lacks the "<", "/" and letters that values and ranges need. These keyboards put digits first and have them. */
export const labKeyboardProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** One analyte of a result, with its live flag. Its name, unit and range open for editing on a tap. */
export function ValueFieldRow({ form, index, isLast, previousOrder }) {
  const { t } = useTranslation();
  const path = `values.${index}`;
  const row = useWatch({ control: form.control, name: path });
  const rowErrors = useFormState({ control: form.control, name: path }).errors.values?.[index];
  const { ref, value, onChange, onBlur } = useController({
    control: form.control,
    name: `${path}.value`,
    rules: { deps: 'report' },
  }).field;
  const { field: criticalField } = useController({ control: form.control, name: `${path}.critical` });
  const [isOpened, setIsOpened] = useState(!row.name);
  const isEditing = isOpened || Boolean(rowErrors?.name || rowErrors?.unit || rowErrors?.range);
  const unitError = describeUnitError({ ...row, value });
  const flag = unitError ? undefined : interpretLabValue(value, row.range).flag;
  const valueError = unitError ?? rowErrors?.value?.message;
  const name = row.name || t('results.value');

  return (
    <View gap={8} paddingVertical={10} borderBottomWidth={1} borderColor="$border">
      <Row gap={12}>
        <Touchable
          flex={1}
          label={t('results.editRow', { name })}
          isExpanded={isEditing}
          justifyContent="center"
          minHeight="$target"
          onPress={() => setIsOpened(!isOpened)}
        >
          <Text variant="strong">{name}</Text>
          <Row gap={6}>
            <Text variant="secondary" flexShrink={1}>
              {formatRange(row) || t('results.noRange')}
            </Text>
            <Icon icon={PencilIcon} size={13} color="$textMuted" />
          </Row>
          <PreviousValue previousOrder={previousOrder} row={row} />
        </Touchable>
        <View width={124}>
          <Input
            ref={ref}
            label={name}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            hasError={Boolean(valueError)}
            style={{ textAlign: 'right' }}
            {...(/\d/.test(row.range) ? labKeyboardProps : { autoCapitalize: 'none' })}
            {...(!isLast && {
              returnKeyType: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: () => form.setFocus(`values.${index + 1}.value`),
            })}
          />
        </View>
      </Row>
      <FieldMessage error={valueError} />
      {value.trim() !== '' && (flag || row.critical || isEditing || !row.range) && (
        <Row justifyContent="flex-end">
          <FlagChip value={{ flag }} />
          <Pill
            role="checkbox"
            icon={SirenIcon}
            label={t(row.critical ? 'results.flag.critical' : 'results.criticalAction')}
            accessibilityLabel={t('results.markCritical', { name })}
            isSelected={criticalField.value}
            onPress={() => criticalField.onChange(!criticalField.value)}
          />
        </Row>
      )}
      {isEditing && (
        <>
          <TextField form={form} name={`${path}.name`} label={t('results.analyteName')} next={`${path}.unit`} />
          <Row alignItems="flex-start">
            <TextField
              form={form}
              name={`${path}.unit`}
              label={t('results.unit')}
              next={`${path}.range`}
              flex={1}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <TextField
              form={form}
              name={`${path}.range`}
              label={t('results.range')}
              next={`${path}.value`}
              flex={1}
              {...labKeyboardProps}
            />
          </Row>
        </>
      )}
    </View>
  );
}
