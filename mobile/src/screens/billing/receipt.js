import { buildDocument, markup } from '../../lib/documents';
import { i18n } from '../../lib/i18n';
import { formatDate, formatDateTime, formatInteger, formatMoney, joinDetails } from '../../utils/format';

/** Returns the `[label, value]` pairs that identify the payment of a settled bill. */
export function listPaymentDetails({ number, payment }) {
  return [
    [i18n.t('billing.billNumber'), number],
    [i18n.t('billing.amountReceived'), payment.received !== undefined && formatMoney(payment.received)],
    [i18n.t('billing.reference'), payment.reference],
  ].filter(([, value]) => value);
}

/** Returns the receipt of a paid bill, for the `sharePdf` and `printPdf` adapters. */
export function buildReceipt(bill) {
  const { t } = i18n;
  const { patient, visit, payment } = bill;
  const lineRows = bill.lines
    .filter((line) => !line.voided)
    .map(
      (line) => markup`<tr>
        <td>${line.desc}<div class="secondary">${t(`billing.kinds.${line.kind}`)}</div></td>
        <td class="number">${formatInteger(line.quantity)}</td>
        <td class="number">${formatInteger(line.unitPrice)}</td>
        <td class="number">${formatInteger(line.amount)}</td>
      </tr>`,
    );
  const paymentRows = [
    ...listPaymentDetails(bill),
    ...(payment.method === 'cash' ? [[t('billing.change'), formatMoney(payment.change)]] : []),
    [t('roles.cashier'), joinDetails(payment.cashierName, formatDateTime(payment.at))],
  ].map(([label, value]) => markup`<tr><th>${label}</th><td class="number">${value}</td></tr>`);

  const body = markup`
    <p><strong>${patient.name}</strong></p>
    <p class="secondary">${joinDetails(t('patient.mrn', { mrn: patient.mrn }), visit.unitName, formatDate(visit.openedAt))}</p>
    <h2>${t('billing.charges')}</h2>
    <table>
      <tr>
        <th>${t('billing.description')}</th>
        <th class="number">${t('billing.quantity')}</th>
        <th class="number">${t('billing.unitPrice')}</th>
        <th class="number">${t('billing.amount')}</th>
      </tr>
      ${lineRows}
      <tr><td colspan="3"><strong>${t('billing.total')}</strong></td><td class="number"><strong>${formatMoney(bill.total)}</strong></td></tr>
    </table>
    <h2>${t(`billing.settledBy.${payment.method}`)}</h2>
    <table>${paymentRows}</table>`;
  const title = `${t('billing.receipt')} ${bill.number}`;
  return { name: title, html: buildDocument({ title, body }) };
}
