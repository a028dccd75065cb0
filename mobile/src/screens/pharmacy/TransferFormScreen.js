import { useNavigation } from '@react-navigation/native';
import PackageOpenIcon from 'lucide-react-native/icons/package-open';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  EmptyState,
  FormScreen,
  FormSheet,
  Header,
  QueryScreen,
  SelectField,
  showToast,
  Text,
  TextField,
} from '../../components';
import { PickerModal } from '../../components/prescriptions';
import { useItemStock, useSendTransfer, useStockLevels, useStockLocations } from '../../hooks/queries/useStock';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { formatInteger } from '../../utils/format';
import { buildQuantity, MAX_STOCK_QTY } from '../../utils/quantitySchemas';
import { buildFieldError, requiredChoice } from '../../utils/schemas';
import { LinesField, requiredLines } from './LinesField';
import { PharmacyUnitGate } from './PharmacyUnitGate';
import { StockRow } from './StockRow';

const transferSchema = z
  .object({ fromUnitId: requiredChoice, toUnitId: requiredChoice, lines: requiredLines })
  .refine(({ fromUnitId, toUnitId }) => fromUnitId !== toUnitId, {
    ...buildFieldError('sameLocation'),
    path: ['toUnitId'],
  });

const lineSchema = z.object({ qty: buildQuantity(1, MAX_STOCK_QTY) });

/** `route.params` may preset `fromUnitId`, `toUnitId`, and one line as `itemId` and `qty`. */
export function TransferFormScreen({ route }) {
  const { t } = useTranslation();
  const { fromUnitId, toUnitId = null, itemId, qty } = route.params ?? {};
  return (
    <PharmacyUnitGate title={t('stock.stockTransfer')}>
      {(pharmacyUnitId) => {
        const units = { fromUnitId: fromUnitId ?? pharmacyUnitId, toUnitId };
        return itemId ? (
          <PresetTransferForm units={units} itemId={itemId} qty={Number(qty)} />
        ) : (
          <TransferForm defaultValues={{ ...units, lines: [] }} />
        );
      }}
    </PharmacyUnitGate>
  );
}

function PresetTransferForm({ units, itemId, qty }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useItemStock(itemId)} title={t('stock.stockTransfer')} isModal>
      {({ item: { name, unit, form } }) => (
        <TransferForm defaultValues={{ ...units, lines: [{ itemId, name, unit, form, qty }] }} />
      )}
    </QueryScreen>
  );
}

function TransferForm({ defaultValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(createId);
  const { options } = useStockLocations();
  const sendTransfer = useSendTransfer();
  const form = useApiForm({
    schema: transferSchema,
    defaultValues,
    onSubmit: (values) =>
      sendTransfer.mutateAsync({ id, ...values, lines: values.lines.map(({ itemId, qty }) => ({ itemId, qty })) }),
    onSuccess({ toUnitName }) {
      showToast(t('stock.transferSent', { location: toUnitName }));
      navigation.popTo('Transfers');
    },
  });
  const fromUnitId = useWatch({ control: form.control, name: 'fromUnitId' });

  /** Returns the server's shortfall for a line, as long as the line is unchanged since the refusal. */
  function describeShortfall({ itemId, qty }, index) {
    const shortfall = sendTransfer.error?.details.shortfalls?.find(({ lineIndex }) => lineIndex === index);
    if (shortfall?.itemId !== itemId || qty <= shortfall.availableQty) return undefined;
    return `${t('pharmacy.shortBy', { qty: formatInteger(qty - shortfall.availableQty) })} ${t('stock.availableQty', { qty: formatInteger(shortfall.availableQty) })}.`;
  }

  return (
    <FormScreen
      form={form}
      header={<Header isModal title={t('stock.stockTransfer')} subtitle={t('stock.transferHint')} />}
      submitLabel={t('stock.sendTransfer')}
    >
      <SelectField form={form} name="fromUnitId" label={t('stock.from')} options={options} />
      <SelectField
        form={form}
        name="toUnitId"
        label={t('stock.to')}
        options={options.filter(({ value }) => value !== fromUnitId)}
        emptyMessage={t('stock.noOtherLocation')}
      />
      <LinesField
        form={form}
        name="lines"
        describeLine={(line) => line.form}
        getLineError={describeShortfall}
        Picker={StockPicker}
        pickerProps={{ locationId: fromUnitId }}
        LineSheet={TransferLineSheet}
      />
    </FormScreen>
  );
}

function StockPicker({ locationId, onSelect, onClose, children }) {
  const { t } = useTranslation();
  const { getName } = useStockLocations();
  const [search, setSearch] = useState('');
  function selectLevel({ item: { id, name, unit, form }, qty }) {
    onSelect({
      itemId: id,
      name,
      unit,
      form,
      source: t('stock.qtyAt', { qty: formatInteger(qty), location: getName(locationId) }),
    });
  }
  return (
    <PickerModal
      title={t('stock.addLine')}
      subtitle={getName(locationId)}
      placeholder={t('stock.searchPlaceholder')}
      onSearch={setSearch}
      onClose={onClose}
      query={useStockLevels({ locationId, search })}
      keyExtractor={({ item }) => item.id}
      renderItem={(level) => <StockRow level={level} disabled={level.qty === 0} onPress={() => selectLevel(level)} />}
      empty={
        <EmptyState
          icon={PackageOpenIcon}
          title={t(search ? 'stock.noMatches' : 'stock.emptyTitle')}
          message={t('stock.noneAtSource')}
        />
      }
    >
      {children}
    </PickerModal>
  );
}

function TransferLineSheet({ line: { name, unit, source, qty = '' }, onSave, onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: lineSchema,
    defaultValues: { qty: String(qty) },
    onSubmit: onSave,
    onSuccess: onSaved,
  });
  return (
    <FormSheet
      form={form}
      title={name}
      subtitle={source}
      submitLabel={t(qty ? 'common.save' : 'stock.addToTransfer')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="qty"
        label={t('prescription.quantity')}
        trailing={<Text color="$textSecondary">{unit}</Text>}
        inputMode="numeric"
        autoFocus
      />
    </FormSheet>
  );
}
