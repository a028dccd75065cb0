import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, showToast, TextField, View } from '../../components';
import { SuggestionPills } from '../../components/prescriptions';
import { useAdjustStock } from '../../hooks/queries/useStock';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { describeBatch } from '../../utils/expiry';
import { formatInteger } from '../../utils/format';
import { parseInteger } from '../../utils/parse';
import { buildQuantity } from '../../utils/quantitySchemas';
import { buildRequiredText } from '../../utils/schemas';

const REASONS = ['count', 'expired', 'damaged', 'usedOnWard', 'entryError'];
const MAX_COUNTED_QTY = 100_000_000;

const schema = z.object({ countedQty: buildQuantity(0, MAX_COUNTED_QTY), reason: buildRequiredText(500) });

/** Sets a batch to its counted quantity. An expired batch starts as a write-off. */
export function AdjustmentSheet({ item, batch, onClose }) {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const adjustStock = useAdjustStock();
  const form = useApiForm({
    schema,
    defaultValues:
      batch.state === 'expired'
        ? { countedQty: '0', reason: t('stock.adjustReasons.expired') }
        : { countedQty: '', reason: '' },
    onSubmit: (values) => adjustStock.mutateAsync({ id, batchId: batch.id, expectedQty: batch.qty, ...values }),
    onSuccess() {
      showToast(t('stock.adjusted'));
      onClose();
    },
  });
  const difference = parseInteger(useWatch({ control: form.control, name: 'countedQty' })) - batch.qty;

  return (
    <FormSheet
      form={form}
      title={t('stock.adjust')}
      subtitle={`${item.name}\n${describeBatch(batch)}`}
      submitLabel={t('stock.saveAdjustment')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="countedQty"
        label={t('stock.countedQty')}
        note={t('stock.recordedQty', { qty: formatInteger(batch.qty) })}
        hint={
          difference
            ? t(difference > 0 ? 'stock.adds' : 'stock.removes', {
                qty: formatInteger(Math.abs(difference)),
                unit: item.unit,
              })
            : undefined
        }
        inputMode="numeric"
        next="reason"
      />
      <View gap={4}>
        <TextField form={form} name="reason" label={t('form.reason')} />
        <SuggestionPills
          form={form}
          name="reason"
          suggestions={REASONS.map((key) => t(`stock.adjustReasons.${key}`))}
        />
      </View>
    </FormSheet>
  );
}
