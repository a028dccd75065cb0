import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createId } from '../../lib/adapters';
import {
  addBillLine,
  exportClaims,
  getBill,
  getBillingSettings,
  issueInvoice,
  listBills,
  listClaims,
  payBill,
  priceBillLine,
  removeQrisImage,
  saveBankAccount,
  uploadQrisImage,
  voidBillLine,
} from '../../services/billing.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

export { QRIS_IMAGE_PATH } from '../../services/billing.service';

const LIST_POLL_INTERVAL_MS = 20_000;
const BILL_POLL_INTERVAL_MS = 5_000;

const billingKeys = {
  list: (filter) => ['bills', 'list', filter],
  search: (text) => ['bills', 'search', text],
  detail: (billId) => ['bills', 'detail', billId],
  claims: ['claims'],
  settings: ['billingSettings'],
};

const selectBillList = ({ pages }) => ({ items: pages.flatMap((page) => page.items), today: pages[0].today });

/** `data` is `{ items, today }`. A search is never stored on the phone. */
export function useBills({ filter, search }) {
  return usePagedQuery({
    fetchPage: (cursor, signal) => listBills(search ? { search } : { filter, cursor }, signal),
    select: selectBillList,
    ...(search
      ? { queryKey: billingKeys.search(search), gcTime: 0 }
      : { queryKey: billingKeys.list(filter), meta: { persist: true }, refetchInterval: LIST_POLL_INTERVAL_MS }),
  });
}

function isWaitingForOthers(bill) {
  return bill.blockers.length > 0 || (!bill.payment && bill.visit.eligibility === 'recheck');
}

/** Polls only while the bill waits for someone else, so that a payable total does not change unnoticed. */
export function useBill(billId) {
  return useScreenQuery({
    queryKey: billingKeys.detail(billId),
    queryFn: ({ signal }) => getBill(billId, signal),
    refetchInterval: ({ state }) => (state.data && isWaitingForOthers(state.data) ? BILL_POLL_INTERVAL_MS : false),
  });
}

/** A mutation whose response is the changed bill, which shows without waiting for a refetch. */
function useBillMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (bill) => queryClient.setQueryData(billingKeys.detail(bill.id), bill) });
}

export function useAddBillLine(billId) {
  return useBillMutation((input) => addBillLine(billId, input));
}

export function usePriceBillLine(lineId) {
  return useBillMutation((unitPrice) => priceBillLine(lineId, unitPrice));
}

export function useVoidBillLine(lineId) {
  return useBillMutation((reason) => voidBillLine(lineId, reason));
}

export function useIssueInvoice(billId) {
  return useBillMutation((expectedTotal) => issueInvoice(billId, expectedTotal));
}

export function usePayBill(billId) {
  return useBillMutation((input) => payBill(billId, input));
}

export function useClaims() {
  return usePagedQuery({ queryKey: billingKeys.claims, fetchPage: listClaims, meta: { persist: true } });
}

export function useExportClaims() {
  return useMutation({ mutationFn: exportClaims, meta: { invalidates: false } });
}

export function useBillingSettings() {
  return useScreenQuery({ queryKey: billingKeys.settings, queryFn: ({ signal }) => getBillingSettings(signal) });
}

export function useSaveBankAccount() {
  return useMutation({ mutationFn: saveBankAccount });
}

export function useUploadQrisImage() {
  return useMutation({ mutationFn: (file) => uploadQrisImage(createId(), file) });
}

export function useRemoveQrisImage() {
  return useMutation({ mutationFn: removeQrisImage });
}
