import { z } from 'zod';

import { formatMoney } from './format';
import { parseInteger } from './parse';
import { buildFieldError } from './schemas';

const BANKNOTES = [10_000, 50_000, 100_000];

/** Returns the schema of the payment form of `bill`. Its output has only the fields of the chosen method. */
export function buildPaymentSchema(bill) {
  const received = z
    .string()
    .transform((text) => (text.trim() === '' && bill.total === 0 ? 0 : parseInteger(text)))
    .refine(Number.isSafeInteger, { ...buildFieldError('rupiahAmount'), abort: true })
    .refine((amount) => amount >= bill.total, buildFieldError('atLeastAmount', { amount: formatMoney(bill.total) }));
  const reference = z.string().trim().min(1, buildFieldError('required'));
  return z.discriminatedUnion('method', [
    z.object({ method: z.literal('cash'), received }),
    z.object({ method: z.literal('online'), ...(bill.invoice && { reference }) }),
    z.object({ method: z.literal('claim') }),
  ]);
}

/** Returns `total` and the round amounts that a patient is likely to hand over for it. */
export function listCashSuggestions(total) {
  return [...new Set([total, ...BANKNOTES.map((banknote) => Math.ceil(total / banknote) * banknote)])];
}

/** Returns the key, under `billing.claimBlockers`, of the reason why `visit` cannot be claimed, or null. */
export function getClaimBlocker(visit) {
  if (visit.payer !== 'insurance') return 'general';
  return visit.eligibility === 'active' ? null : visit.eligibility;
}

export function isUnsettled(bill) {
  return bill.status === 'open' || bill.status === 'pending';
}
