import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormScreen,
  FormSheet,
  Header,
  requestConfirmation,
  SelectField,
  showToast,
  Text,
  TextField,
  View,
} from '../../components';
import { SuggestionPills } from '../../components/prescriptions';
import { useCreateGoodsReceipt, useGoodsReceipts, useStockLocations } from '../../hooks/queries/useStock';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { describeBatch, insertExpirySlashes, parseExpiry } from '../../utils/expiry';
import { formatDate, formatDateTime, formatMoney, getLocalDate } from '../../utils/format';
import { toDateInput } from '../../utils/parse';
import { buildQuantity, MAX_STOCK_QTY, unitPriceText } from '../../utils/quantitySchemas';
import { buildFieldError, buildRequiredText, requiredChoice } from '../../utils/schemas';
import { sumCost } from '../../utils/stock';
import { getAge } from '../../utils/time';
import { RupiahField } from '../billing/RupiahField';
import { ItemPicker } from './ItemPicker';
import { LinesField, requiredLines } from './LinesField';
import { PharmacyUnitGate } from './PharmacyUnitGate';

const MAX_SUPPLIER_SUGGESTION_COUNT = 6;
/** The server's limit. */
const MAX_SHELF_LIFE_YEARS = 20;

const receiptSchema = z.object({
  locationId: requiredChoice,
  supplier: buildRequiredText(120),
  invoiceNo: buildRequiredText(60),
  lines: requiredLines,
});

const lineSchema = z.object({
  batch: buildRequiredText(40).toUpperCase(),
  expiry: z
    .string()
    .transform(parseExpiry)
    .refine((date) => date !== null, buildFieldError('invalidExpiry'))
    .refine((date) => !date || date >= getLocalDate(), buildFieldError('batchExpired'))
    .refine(
      (date) => !date || getAge(getLocalDate(), date).years < MAX_SHELF_LIFE_YEARS,
      buildFieldError('expiryTooFar', { yearCount: MAX_SHELF_LIFE_YEARS }),
    ),
  qty: buildQuantity(1, MAX_STOCK_QTY),
  unitCost: unitPriceText,
});

export function GoodsReceiptFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <PharmacyUnitGate title={t('stock.goodsReceipt')}>
      {(pharmacyUnitId) => <GoodsReceiptForm initialLocationId={route.params?.locationId ?? pharmacyUnitId} />}
    </PharmacyUnitGate>
  );
}

function GoodsReceiptForm({ initialLocationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(createId);
  const { options } = useStockLocations();
  const recentSuppliers = new Set(useGoodsReceipts().data?.map(({ supplier }) => supplier));
  const createReceipt = useCreateGoodsReceipt();

  async function saveReceipt(values) {
    const lines = values.lines.map(({ itemId, batch, expiry, qty, unitCost }) => ({
      itemId,
      batch,
      expiry,
      qty,
      unitCost,
    }));
    const input = { id, ...values, lines };
    try {
      return await createReceipt.mutateAsync(input);
    } catch (error) {
      if (error.code !== 'invoiceRepeated') throw error;
      const isConfirmed = await requestConfirmation({
        title: t('stock.invoiceRepeatedTitle'),
        message: t('stock.invoiceRepeatedMessage', {
          ...values,
          name: error.details.receivedByName,
          time: formatDateTime(error.details.receivedAt),
        }),
        confirmLabel: t('stock.recordAgain'),
      });
      if (!isConfirmed) throw error;
      return createReceipt.mutateAsync({ ...input, allowRepeatedInvoice: true });
    }
  }
  const form = useApiForm({
    schema: receiptSchema,
    defaultValues: { locationId: initialLocationId, supplier: '', invoiceNo: '', lines: [] },
    onSubmit: saveReceipt,
    onSuccess({ locationName }) {
      showToast(t('stock.receiptSaved', { location: locationName }));
      navigation.goBack();
    },
  });
  const totalCost = sumCost(useWatch({ control: form.control, name: 'lines' }));

  return (
    <FormScreen
      form={form}
      header={<Header isModal title={t('stock.goodsReceipt')} />}
      submitLabel={t('stock.saveReceipt')}
    >
      <SelectField form={form} name="locationId" label={t('stock.location')} options={options} />
      <View gap={4}>
        <TextField
          form={form}
          name="supplier"
          label={t('stock.supplier')}
          autoCapitalize="words"
          autoCorrect={false}
          next="invoiceNo"
        />
        <SuggestionPills
          form={form}
          name="supplier"
          suggestions={[...recentSuppliers].slice(0, MAX_SUPPLIER_SUGGESTION_COUNT)}
        />
      </View>
      <TextField
        form={form}
        name="invoiceNo"
        label={t('stock.invoiceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <LinesField
        form={form}
        name="lines"
        trailing={totalCost > 0 ? t('stock.total', { amount: formatMoney(totalCost) }) : undefined}
        describeLine={(line) =>
          `${describeBatch(line)}\n${t('stock.costEach', { amount: formatMoney(line.unitCost) })}`
        }
        Picker={ItemPicker}
        LineSheet={ReceiptLineSheet}
      />
    </FormScreen>
  );
}

function ReceiptLineSheet({ line, onSave, onSaved, onClose }) {
  const { t } = useTranslation();
  const { name, unit, batch = '', expiry = '', qty = '', unitCost = '' } = line;
  const form = useApiForm({
    schema: lineSchema,
    defaultValues: { batch, expiry: toDateInput(expiry), qty: String(qty), unitCost: String(unitCost) },
    onSubmit: onSave,
    onSuccess: onSaved,
  });
  const typedExpiry = parseExpiry(useWatch({ control: form.control, name: 'expiry' }));
  return (
    <FormSheet form={form} title={name} submitLabel={t(qty ? 'common.save' : 'stock.addToReceipt')} onClose={onClose}>
      <TextField
        form={form}
        name="batch"
        label={t('stock.batch')}
        autoCapitalize="characters"
        autoCorrect={false}
        next="expiry"
      />
      <TextField
        form={form}
        name="expiry"
        label={t('stock.expiry')}
        placeholder={t('stock.expiryPlaceholder')}
        hint={
          typedExpiry
            ? t('stock.usableThrough', { date: formatDate(typedExpiry, 'd MMMM yyyy') })
            : t('stock.expiryHint')
        }
        inputMode="numeric"
        formatText={insertExpirySlashes}
        next="qty"
      />
      <TextField
        form={form}
        name="qty"
        label={t('prescription.quantity')}
        trailing={<Text color="$textSecondary">{unit}</Text>}
        inputMode="numeric"
        next="unitCost"
      />
      <RupiahField form={form} name="unitCost" label={t('stock.unitCost')} />
    </FormSheet>
  );
}
