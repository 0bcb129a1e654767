import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';
import { match } from 'ts-pattern';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import type { Order } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { selectCanWrite, selectLockStatus } from '@/state/selectors/status-selectors';
import { ListCard } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { SheetModal } from '@/ui/sheet-modal';
import { Text } from '@/ui/text';
import { DiscountSheet } from './discount-sheet';
import { MenuItem } from './menu-item';
import { MessageSheet } from './message-sheet';
import { NameSheet } from './name-sheet';
import { useMenuItems, type MenuAction, type MenuSheet } from './use-menu-items';

type ReceiptMenuProps = {
  order: Order;
  /** Defaults to the receipt's name. */
  title?: string;
  /** The screen's own actions, which precede the others. */
  leadingItems?: (MenuAction | null)[];
  onClose(): void;
};

/** Returns why the writes to `order` are disabled, or null. The sheet covers the screen's banner. */
function useDisabledReason({ receiptId, receipt, operation }: Order): string | null {
  const t = useTranslate();
  const canWrite = useAppState(selectCanWrite);
  const isLocked = useAppState((state) => selectLockStatus(state, receiptId) === 'foreign');
  if (!canWrite) return t('connection.causes.unreachable');
  if (isLocked) return t('common.lock.foreignTitle', { label: receipt?.lock?.deviceLabel });
  return operation?.status === 'unknown' ? t('table.unknown') : null;
}

/** The less frequent actions on an open receipt, and the sheet that one of them has opened. */
export function ReceiptMenu({ order, title, leadingItems = [], onClose }: ReceiptMenuProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const table = useTableTitle(order.tableId);
  const [sheet, setSheet] = useState<MenuSheet>('menu');
  const items = compact([...leadingItems, ...useMenuItems(order, setSheet)]);
  const disabledReason = useDisabledReason(order);

  function handlePress({ opensSheet, onPress }: MenuAction) {
    if (!opensSheet) onClose();
    onPress();
  }

  const content = match(sheet)
    .with('name', () => <NameSheet order={order} onClose={onClose} />)
    .with('discount', () => <DiscountSheet order={order} onClose={onClose} />)
    .with('message', () => <MessageSheet order={order} onClose={onClose} />)
    .with('menu', () => (
      <Sheet
        title={title ?? (order.name || t('order.receipt'))}
        subtitle={`${table} · ${formatMoney(order.totalCents)}`}
        onClose={onClose}
      >
        {disabledReason !== null && (
          <Text variant="labelStrong" color="onWarningContainer">
            {disabledReason}
          </Text>
        )}
        <ListCard>
          {items.map((item) => (
            <MenuItem key={item.label} {...item} onPress={() => handlePress(item)} />
          ))}
        </ListCard>
      </Sheet>
    ))
    .exhaustive();
  return <SheetModal label={t('table.more')}>{content}</SheetModal>;
}
