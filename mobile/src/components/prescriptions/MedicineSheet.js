import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiForm } from '../../hooks/useApiForm';
import { suggestDoses, suggestQuantity } from '../../utils/dosage';
import { parseInteger } from '../../utils/parse';
import { buildQuantity } from '../../utils/quantitySchemas';
import { buildOptionalText, buildRequiredText } from '../../utils/schemas';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormScreen';
import { Row, View } from '../layout';
import { AllergyWarningNotice } from './PrescriptionCard';
import { SuggestionPills } from './SuggestionPills';

const DAILY_COUNTS = [1, 2, 3, 4];

const schema = z.object({
  name: buildRequiredText(120),
  dose: buildRequiredText(60),
  frequency: buildRequiredText(60),
  days: buildQuantity(1, 365),
  qty: buildQuantity(1, 10_000),
  instructions: buildOptionalText(200),
});

/**
 * Edits one prescription line. `line` has at least `name`, and `itemId` and `unit` unless it is free text.
 * `onSave` gets the typed fields, and may reject.
 */
export function MedicineSheet({ line, subtitle, onSave, onSaved, onClose }) {
  const { t } = useTranslation();
  const { itemId, name, unit, dose = '', frequency = '', days = '', qty = '', instructions = '' } = line;
  const form = useApiForm({
    schema,
    defaultValues: { name, dose, frequency, days: String(days), qty: String(qty), instructions },
    onSubmit: onSave,
    onSuccess: onSaved,
  });
  const frequencies = [
    ...DAILY_COUNTS.map((count) => ({ value: t(`prescription.frequencies.daily${count}`), label: `${count}×` })),
    t('prescription.frequencies.whenNeeded'),
  ];

  return (
    <FormSheet
      form={form}
      title={itemId ? name : t('prescription.freeTextTitle')}
      subtitle={subtitle}
      submitLabel={t(qty ? 'common.save' : 'prescription.addToPrescription')}
      gap={12}
      onClose={onClose}
    >
      {line.allergyWarnings?.map((warning) => (
        <AllergyWarningNotice key={warning.allergyId} warning={warning} />
      ))}
      {!itemId && (
        <TextField form={form} name="name" label={t('prescription.nameAndStrength')} autoCorrect={false} next="dose" />
      )}
      <View gap={4}>
        <TextField
          form={form}
          name="dose"
          label={t('prescription.dose')}
          autoCapitalize="none"
          autoCorrect={false}
          next="frequency"
        />
        <SuggestionPills form={form} name="dose" suggestions={suggestDoses(line)} />
      </View>
      <View gap={4}>
        <TextField form={form} name="frequency" label={t('prescription.frequency')} autoCapitalize="none" next="days" />
        <SuggestionPills form={form} name="frequency" suggestions={frequencies} />
      </View>
      <Row alignItems="flex-start" gap={10}>
        <TextField form={form} name="days" label={t('prescription.days')} inputMode="numeric" flex={1} next="qty" />
        <QuantityField form={form} unit={unit} />
      </Row>
      <TextField
        form={form}
        name="instructions"
        label={t('prescription.instructions')}
        placeholder={t('prescription.instructionsExample')}
        isOptional
      />
    </FormSheet>
  );
}

/** Follows the suggested quantity until the prescriber types a different one. */
function QuantityField({ form, unit }) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [dose, frequency, days] = useWatch({ control, name: ['dose', 'frequency', 'days'] });
  const suggestion = String(suggestQuantity({ dose, frequency, days: parseInteger(days), unit }) ?? '');
  const previousSuggestionRef = useRef(suggestion);
  useEffect(() => {
    if (['', previousSuggestionRef.current].includes(getValues('qty'))) {
      setValue('qty', suggestion, { shouldValidate: Boolean(suggestion) });
    }
    previousSuggestionRef.current = suggestion;
  }, [suggestion, getValues, setValue]);

  return (
    <TextField
      form={form}
      name="qty"
      label={t('prescription.quantity')}
      note={unit}
      hint={suggestion && t('prescription.suggested', { qty: suggestion })}
      inputMode="numeric"
      flex={1}
      next="instructions"
    />
  );
}
