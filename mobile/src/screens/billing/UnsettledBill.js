import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Footer, requestConfirmation, ScrollContent, SubmitButton } from '../../components';
import { useIssueInvoice, usePayBill } from '../../hooks/queries/useBilling';
import { useAccess } from '../../hooks/useAccess';
import { useApiForm } from '../../hooks/useApiForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { createId } from '../../lib/adapters';
import { buildPaymentSchema, getClaimBlocker } from '../../utils/billing';
import { formatMoney } from '../../utils/format';
import { PayerRow } from '../insurance/PayerRow';
import { BillLines } from './BillLines';
import { PaymentMethods } from './PaymentMethods';

function getDefaultMethod(bill, hasInsurance) {
  if (bill.invoice) return 'online';
  return hasInsurance && !getClaimBlocker(bill.visit) ? 'claim' : 'cash';
}

function getSubmitLabel(t, bill, method) {
  if (method === 'online' && !bill.invoice) return t('billing.createInvoice');
  return t(`billing.${bill.supplementary ? 'settle' : 'settleAndClose'}.${method}`, {
    amount: formatMoney(bill.total),
  });
}

function getBlockerText(t, bill, method) {
  if (bill.blockers.length > 0) return t(`errors.${bill.blockers[0]}`);
  const claimBlocker = method === 'claim' && getClaimBlocker(bill.visit);
  return claimBlocker ? t(`billing.claimBlockers.${claimBlocker}`) : null;
}

export function UnsettledBill({ bill, onRefresh }) {
  const { t } = useTranslation();
  const hasInsurance = useAccess().hasModule('insurance');
  const [paymentId] = useState(createId);
  const payBill = usePayBill(bill.id);
  const issueInvoice = useIssueInvoice(bill.id);

  /** The screen is about to show the other cashier's payment, which would look like this one's success. */
  function warnIfSettled({ code }) {
    if (code !== 'billSettled') return;
    requestConfirmation({
      title: t('errors.billSettled'),
      message: t('billing.notRecorded'),
      confirmLabel: t('common.close'),
      cancelLabel: null,
    });
  }

  const form = useApiForm({
    schema: buildPaymentSchema(bill),
    defaultValues: { method: getDefaultMethod(bill, hasInsurance), received: '', reference: '' },
    onSubmit: (values) =>
      values.method === 'online' && !bill.invoice
        ? issueInvoice.mutateAsync(bill.total)
        : payBill.mutateAsync({ id: paymentId, expectedTotal: bill.total, ...values }, { onError: warnIfSettled }),
  });
  const [method, reference] = useWatch({ control: form.control, name: ['method', 'reference'] });
  useDiscardGuard(reference.trim() !== '');
  const blockerText = getBlockerText(t, bill, method);

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <BillLines bill={bill} label={t(bill.blockers.length > 0 ? 'billing.totalSoFar' : 'billing.totalDue')} />
        <PaymentMethods bill={bill} form={form} method={method} />
        <PayerRow visit={bill.visit} />
      </ScrollContent>
      <Footer hint={blockerText}>
        <SubmitButton
          form={form}
          variant={method === 'online' && !bill.invoice ? 'primary' : 'accent'}
          label={getSubmitLabel(t, bill, method)}
          disabled={Boolean(blockerText)}
        />
      </Footer>
    </>
  );
}
