import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, Row, SwitchField, TextField, View } from '../../components';
import { SuggestionPills } from '../../components/prescriptions';
import { useSaveItem } from '../../hooks/queries/useStock';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { formatInteger } from '../../utils/format';
import { buildQuantity, MAX_STOCK_QTY, unitPriceText } from '../../utils/quantitySchemas';
import { buildOptionalText, buildRequiredText } from '../../utils/schemas';
import { RupiahField } from '../billing/RupiahField';

const FORMS = ['tablet', 'capsule', 'syrup', 'injection', 'infusion', 'ointment'];
const UNITS = ['tablet', 'capsule', 'bottle', 'vial', 'ampoule', 'tube'];

const schema = z.object({
  name: buildRequiredText(120),
  ingredients: buildOptionalText(300),
  form: buildRequiredText(40),
  unit: buildRequiredText(20),
  minStock: buildQuantity(0, MAX_STOCK_QTY),
  price: unitPriceText,
  active: z.boolean(),
});

/** Edits `item`, or adds one if it is absent. `onSaved` gets the stored item. */
export function ItemSheet({ item, initialName = '', onSaved, onClose }) {
  const { t } = useTranslation();
  const [newItemId] = useState(createId);
  const saveItem = useSaveItem(!item);
  const form = useApiForm({
    schema,
    defaultValues: item
      ? { ...item, minStock: formatInteger(item.minStock), price: formatInteger(item.price) }
      : { name: initialName, ingredients: '', form: '', unit: '', minStock: '0', price: '', active: true },
    onSubmit: (values) => saveItem.mutateAsync({ id: item?.id ?? newItemId, ...values }),
    onSuccess(savedItem) {
      onClose();
      onSaved?.(savedItem);
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(item ? 'stock.editItem' : 'stock.newItem')}
      submitLabel={t('stock.saveItem')}
      gap={12}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('prescription.nameAndStrength')}
        autoCorrect={false}
        next="ingredients"
      />
      <TextField
        form={form}
        name="ingredients"
        label={t('stock.ingredients')}
        hint={t('stock.ingredientsHint')}
        autoCapitalize="none"
        autoCorrect={false}
        next="form"
      />
      <View gap={4}>
        <TextField form={form} name="form" label={t('stock.form')} next="unit" />
        <SuggestionPills form={form} name="form" suggestions={FORMS.map((key) => t(`stock.forms.${key}`))} />
      </View>
      <View gap={4}>
        <TextField
          form={form}
          name="unit"
          label={t('stock.unit')}
          note={t('stock.unitNote')}
          autoCapitalize="none"
          next="minStock"
        />
        <SuggestionPills form={form} name="unit" suggestions={UNITS.map((key) => t(`stock.units.${key}`))} />
      </View>
      <Row alignItems="flex-start" gap={10}>
        <TextField form={form} name="minStock" label={t('stock.minimum')} inputMode="numeric" flex={1} next="price" />
        <RupiahField form={form} name="price" label={t('stock.price')} flex={1} />
      </Row>
      {item && <SwitchField form={form} name="active" label={t('stock.inUse')} hint={t('stock.inUseHint')} />}
    </FormSheet>
  );
}
