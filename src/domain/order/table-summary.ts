import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Order } from './order';
import { listNonEmptyParts, type PaymentDraft } from '@/domain/payment/payment-draft';
import { findUnbookedWarning } from '@/domain/payment/unbooked-warning';
import {
  calculateTotalCents,
  getLockStatus,
  isOwnReceipt,
  type KitchenStatus,
  type Receipt,
} from './receipt';

/** Ordered by priority: a table shows the first status that one of its orders has. */
const ORDER_STATUSES = [
  'unknown',
  'unsent',
  'locked',
  'unbooked',
  'unfinished',
  'occupied',
] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

export type DeviceView = {
  deviceId: string | undefined;
  paymentDrafts: Record<string, PaymentDraft>;
};

export type TableSummary = {
  /** `malformed`: a receipt of the table is unreadable, so the total and counts are incomplete. */
  status: OrderStatus | 'free' | 'malformed';
  openTotalCents: number;
  openReceiptCount: number;
  lineCount: number;
  unsentUnitCount: number;
  /** The device that holds the lock or, with status `unbooked`, may have collected money. */
  lockedByDevice: string | null;
  /** The first that applies: a ready line, a printed bill, a held line. */
  marker: 'ready' | 'bill' | 'held' | null;
  /** The device that serves the table, or null if one of its receipts belongs to this device. */
  colleagueLabel: string | null;
  updatedAt: string | null;
};

function findOrderWarning({ receipt, receiptId }: Order, { deviceId, paymentDrafts }: DeviceView) {
  return receipt && findUnbookedWarning(receipt, deviceId, paymentDrafts[receiptId]);
}

export function getOrderStatus(order: Order, device: DeviceView): OrderStatus {
  if (order.operation?.status === 'unknown') return 'unknown';
  if (order.unsentUnitCount > 0) return 'unsent';
  const lockStatus = order.receipt ? getLockStatus(order.receipt, device.deviceId) : 'none';
  if (lockStatus === 'foreign') return 'locked';
  if (findOrderWarning(order, device)) return 'unbooked';
  const hasParts = listNonEmptyParts(device.paymentDrafts[order.receiptId]).length > 0;
  return hasParts || lockStatus === 'own_expired' ? 'unfinished' : 'occupied';
}

function findMarker(receipts: Receipt[]): TableSummary['marker'] {
  const hasStatus = (status: KitchenStatus) =>
    receipts.some(({ lines }) => lines.some(({ kitchenStatus }) => kitchenStatus === status));
  if (hasStatus('ready')) return 'ready';
  if (receipts.some(({ billPrintedAt }) => billPrintedAt !== undefined)) return 'bill';
  return hasStatus('held') ? 'held' : null;
}

export function summarizeTable(orders: readonly Order[], device: DeviceView): TableSummary {
  const highestPriorityOrder = minBy(orders, (order) =>
    ORDER_STATUSES.indexOf(getOrderStatus(order, device)),
  );
  const warning = highestPriorityOrder && findOrderWarning(highestPriorityOrder, device);
  const activeOrders = orders.filter((order) => order.isActive);
  const receipts = activeOrders.flatMap((order) => order.receipt ?? []);
  const isOwn = receipts.some((receipt) => isOwnReceipt(receipt, device.deviceId));
  return {
    status: highestPriorityOrder ? getOrderStatus(highestPriorityOrder, device) : 'free',
    openTotalCents: sumBy(orders, calculateOpenCents),
    openReceiptCount: activeOrders.length,
    lineCount: sumBy(activeOrders, (order) => order.sentLines.length + order.pendingLines.length),
    unsentUnitCount: sumBy(orders, (order) => order.unsentUnitCount),
    lockedByDevice: (warning ?? highestPriorityOrder?.receipt?.lock)?.deviceLabel ?? null,
    marker: findMarker(receipts),
    colleagueLabel: isOwn ? null : (receipts[0]?.assignedDevice?.deviceLabel ?? null),
    updatedAt: maxBy(receipts, ({ updatedAt }) => Date.parse(updatedAt))?.updatedAt ?? null,
  };
}

/** If `order.isActive` is false, its receipt is closed and only the unsent additions count. */
export function calculateOpenCents(order: Order): number {
  if (order.isActive) return order.totalCents;
  return calculateTotalCents(order.unsentLines.filter((line) => line.qty > 0));
}
