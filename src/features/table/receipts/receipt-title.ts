import type { TFunction } from 'i18next';
import type { Order } from '@/domain/order/order';

/** `receiptNumber` counts the table's receipts from 1, oldest first. */
export function formatReceiptTitle(t: TFunction, order: Order, receiptNumber: number): string {
  return order.name || t('table.receiptTitle', { number: receiptNumber });
}
