import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormSheet, ReasonSheet, Row, TextField } from '../../components';
import { useAddBillLine, usePriceBillLine, useVoidBillLine } from '../../hooks/queries/useBilling';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { formatMoney, joinDetails } from '../../utils/format';
import { buildQuantity, unitPriceText } from '../../utils/quantitySchemas';
import { buildRequiredText } from '../../utils/schemas';
import { RupiahField } from './RupiahField';

const MAX_LINE_QUANTITY = 10_000;

const lineSchema = z.object({
  desc: buildRequiredText(120),
  quantity: buildQuantity(1, MAX_LINE_QUANTITY),
  unitPrice: unitPriceText,
  reason: buildRequiredText(300),
});
const priceSchema = z.object({ unitPrice: unitPriceText });

export function AddLineSheet({ bill, onClose }) {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const addLine = useAddBillLine(bill.id);
  const form = useApiForm({
    schema: lineSchema,
    defaultValues: { desc: '', quantity: '1', unitPrice: '', reason: '' },
    onSubmit: (values) => addLine.mutateAsync({ id, ...values }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('billing.addLine')}
      subtitle={bill.patient.name}
      submitLabel={t('billing.addToBill')}
      onClose={onClose}
    >
      <TextField form={form} name="desc" label={t('billing.description')} next="quantity" />
      <Row alignItems="flex-start" gap={12}>
        <TextField
          form={form}
          name="quantity"
          label={t('billing.quantity')}
          inputMode="numeric"
          flex={1}
          next="unitPrice"
        />
        <RupiahField form={form} name="unitPrice" label={t('billing.unitPrice')} flex={2} next="reason" />
      </Row>
      <TextField form={form} name="reason" label={t('form.reason')} />
    </FormSheet>
  );
}

/** Prices an unpriced line, or voids a line. */
export function LineSheet({ line, onClose }) {
  const { t } = useTranslation();
  const priceLine = usePriceBillLine(line.id);
  const [isVoiding, setIsVoiding] = useState(false);
  const form = useApiForm({
    schema: priceSchema,
    defaultValues: { unitPrice: '' },
    onSubmit: ({ unitPrice }) => priceLine.mutateAsync(unitPrice),
    onSuccess: onClose,
  });
  if (line.unitPrice !== undefined) return <VoidLineSheet line={line} onClose={onClose} />;
  return (
    <FormSheet
      form={form}
      title={t('billing.setPrice')}
      subtitle={`${line.quantity} × ${line.desc}`}
      submitLabel={t('billing.savePrice')}
      onClose={onClose}
    >
      <RupiahField form={form} name="unitPrice" label={t('billing.unitPrice')} hint={t('billing.unpricedHint')} />
      <Button variant="outline" label={t('billing.voidInstead')} onPress={() => setIsVoiding(true)} />
      {isVoiding && <VoidLineSheet line={line} onClose={onClose} />}
    </FormSheet>
  );
}

function VoidLineSheet({ line, onClose }) {
  const { t } = useTranslation();
  const voidLine = useVoidBillLine(line.id);
  return (
    <ReasonSheet
      title={t('billing.voidTitle')}
      subtitle={joinDetails(line.desc, line.amount !== undefined && formatMoney(line.amount))}
      suggestions={['twice', 'notProvided', 'wrongPrice', 'waived'].map((key) => t(`billing.voidReasons.${key}`))}
      submitLabel={t('billing.voidLine')}
      submitVariant="accent"
      onSubmit={voidLine.mutateAsync}
      onClose={onClose}
    />
  );
}
