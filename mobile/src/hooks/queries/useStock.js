import { useMutation } from '@tanstack/react-query';

import {
  adjustStock,
  createGoodsReceipt,
  createItem,
  getItemStock,
  listGoodsReceipts,
  listItems,
  listStock,
  listStockMoves,
  listTransfers,
  receiveTransfer,
  sendTransfer,
  updateItem,
} from '../../services/stock.service';
import { useMembership } from '../../store/session';
import { useUnits } from './useHome';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const stockKeys = {
  items: (params) => ['stock', 'items', params],
  levels: (params) => ['stock', 'levels', params],
  item: (itemId) => ['stock', 'item', itemId],
  moves: (itemId, locationId) => ['stock', 'moves', itemId, locationId],
  receipts: ['stock', 'receipts'],
  transfers: (status) => ['stock', 'transfers', status],
};

/** Returns the units that can hold stock as picker options, pharmacies first, and the ID of the member's pharmacy. */
export function useStockLocations() {
  const units = useUnits();
  const { unitIds } = useMembership();
  const pharmacies = units.filter(({ kind }) => kind === 'pharmacy');
  const otherUnits = units.filter(({ kind }) => kind !== 'pharmacy' && kind !== 'cashier');
  return {
    options: [...pharmacies, ...otherUnits].map(({ id, name }) => ({ value: id, label: name })),
    defaultId: (pharmacies.find(({ id }) => unitIds.includes(id)) ?? pharmacies[0])?.id,
    getName: (unitId) => units.find(({ id }) => id === unitId)?.name,
  };
}

export function useItems({ search, includeInactive }) {
  const params = { search: search || undefined, includeInactive };
  return usePagedQuery({
    queryKey: stockKeys.items(params),
    fetchPage: (cursor, signal) => listItems({ ...params, cursor }, signal),
  });
}

export function useStockLevels({ locationId, filter = 'all', search }) {
  const params = { location: locationId, filter, search: search || undefined };
  return usePagedQuery({
    queryKey: stockKeys.levels(params),
    fetchPage: (cursor, signal) => listStock({ ...params, cursor }, signal),
    meta: { persist: !search },
  });
}

export function useItemStock(itemId) {
  return useScreenQuery({ queryKey: stockKeys.item(itemId), queryFn: ({ signal }) => getItemStock(itemId, signal) });
}

export function useStockMoves(itemId, locationId) {
  return usePagedQuery({
    queryKey: stockKeys.moves(itemId, locationId),
    fetchPage: (cursor, signal) => listStockMoves(itemId, { location: locationId, cursor }, signal),
  });
}

export function useGoodsReceipts() {
  return usePagedQuery({
    queryKey: stockKeys.receipts,
    fetchPage: (cursor, signal) => listGoodsReceipts({ cursor }, signal),
  });
}

/** @param {'sent' | 'received'} status */
export function useTransfers(status) {
  return usePagedQuery({
    queryKey: stockKeys.transfers(status),
    fetchPage: (cursor, signal) => listTransfers({ status, cursor }, signal),
    meta: { persist: true },
  });
}

export function useSaveItem(isNew) {
  return useMutation({ mutationFn: isNew ? createItem : updateItem });
}

export function useAdjustStock() {
  return useMutation({ mutationFn: adjustStock });
}

export function useCreateGoodsReceipt() {
  return useMutation({ mutationFn: createGoodsReceipt });
}

export function useSendTransfer() {
  return useMutation({ mutationFn: sendTransfer });
}

export function useReceiveTransfer(transferId) {
  return useMutation({ mutationFn: () => receiveTransfer(transferId) });
}
