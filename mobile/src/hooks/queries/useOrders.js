import { useMutation } from '@tanstack/react-query';

import { uploadAttachment } from '../../services/attachment.service';
import {
  cancelOrder,
  createOrders,
  getOrder,
  listOrderableTests,
  listOrders,
  listPatientOrders,
  recordResult,
  rejectOrder,
  reviewResults,
  startOrder,
} from '../../services/order.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const QUEUE_POLL_INTERVAL_MS = 20_000;

const selectItems = (list) => list.items;
const selectQueue = ({ pages }) => ({ items: pages.flatMap(selectItems), kinds: pages[0].kinds });

export function useOrderableTests() {
  return useScreenQuery({
    queryKey: ['tests'],
    queryFn: ({ signal }) => listOrderableTests(signal),
    select: selectItems,
  });
}

export function useOrderQueue({ status, kind }) {
  return usePagedQuery({
    queryKey: ['orders', 'queue', status, kind],
    fetchPage: (cursor, signal) => listOrders({ status, kind, cursor }, signal),
    select: selectQueue,
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

/** A patient's orders across visits, newest first. With `analyte`, only the results that have it. */
export function usePatientOrders(patientId, { analyte, enabled } = {}) {
  return usePagedQuery({
    queryKey: ['orders', 'patient', patientId, analyte],
    fetchPage: (cursor, signal) => listPatientOrders(patientId, { analyte, cursor }, signal),
    enabled,
  });
}

export function useOrderRecord(orderId) {
  return useScreenQuery({
    queryKey: ['orders', 'record', orderId],
    queryFn: ({ signal }) => getOrder(orderId, signal),
    meta: { persist: true },
  });
}

export function useCreateOrders() {
  return useMutation({ mutationFn: (input) => createOrders(input) });
}

export function useStartOrder(orderId) {
  return useMutation({ mutationFn: () => startOrder(orderId) });
}

export function useCancelOrder(orderId) {
  return useMutation({ mutationFn: (reason) => cancelOrder(orderId, reason) });
}

export function useRejectOrder(orderId) {
  return useMutation({ mutationFn: (reason) => rejectOrder(orderId, reason) });
}

/** Uploads the `images` that have a local `file`, then records the result. A retry repeats both without duplicates. */
export function useRecordResult(orderId) {
  return useMutation({
    async mutationFn({ images, ...input }) {
      for (const { id, file } of images) {
        if (file) await uploadAttachment(`/orders/${orderId}/images`, id, file);
      }
      return recordResult(orderId, { ...input, imageIds: images.map((image) => image.id) });
    },
  });
}

/** Marks `orders` as reviewed, each at the version on the screen. */
export function useReviewResults() {
  return useMutation({
    mutationFn: (orders) =>
      reviewResults(orders.map((order) => ({ orderId: order.id, version: order.result?.version ?? 0 }))),
  });
}
