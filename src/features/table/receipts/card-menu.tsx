import { ReceiptMenu } from '@/components/receipt-menu/receipt-menu';
import type { Order } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { formatReceiptTitle } from './receipt-title';
import { useReceiptActions } from './use-receipt-actions';

type CardMenuProps = { order: Order; receiptNumber: number; onRepeat(): void; onClose(): void };

/** The menu of one among several receipts. It also has the actions of the ActionBar. */
export function CardMenu({ order, receiptNumber, onRepeat, onClose }: CardMenuProps) {
  const t = useTranslate();
  const { printBill, split, repeat } = useReceiptActions(order);
  return (
    <ReceiptMenu
      order={order}
      title={formatReceiptTitle(t, order, receiptNumber)}
      leadingItems={[printBill, split, { ...repeat, opensSheet: true, onPress: onRepeat }]}
      onClose={onClose}
    />
  );
}
