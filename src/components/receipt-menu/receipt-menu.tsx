import { compact } from 'es-toolkit/array/compact';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import type { Capability } from '@/domain/catalog/catalog';
import { hasLines, type Order } from '@/domain/order/order';
import { selectCatalogIndex, selectRoom } from '@/state/selectors/catalog-selectors';
import {
  selectCanCheckOut,
  selectCanWrite,
  selectLockStatus,
} from '@/state/selectors/status-selectors';
import { ListCard } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { DiscountSheet } from './discount-sheet';
import { MenuItem, type MenuItemProps } from './menu-item';
import { MessageSheet } from './message-sheet';
import { NameSheet } from './name-sheet';

/** The menu closes before `onPress`, unless that replaces it with another sheet. */
type MenuAction = MenuItemProps & { opensSheet?: boolean };

type ReceiptMenuProps = {
  order: Order;
  /** Defaults to the receipt's name. */
  title?: string;
  /** The screen's own actions, which precede the others. */
  leadingItems?: (MenuAction | null)[];
  onClose(): void;
};

type MenuSheet = 'menu' | 'name' | 'discount' | 'message';

/** Returns the actions that the register's capabilities allow for `order`. */
function useMenuItems(order: Order, openSheet: (sheet: MenuSheet) => void) {
  const { receiptId, tableId, receipt } = order;
  const { t } = useTranslation();
  const { startReceipt, takeOverReceipt } = useActions();
  const { openReceipt } = useAppNavigation();
  const capabilities = useAppState((state) => state.catalog?.capabilities);
  const canWrite = useAppState(selectCanWrite);
  const canCheckOut = useAppState((state) => selectCanCheckOut(state, receiptId));
  const isLocked = useAppState((state) => selectLockStatus(state, receiptId) === 'foreign');
  const hasDiscounts = useAppState((state) => selectCatalogIndex(state).discounts.length > 0);
  const deviceId = useAppState((state) => state.pairing.connection?.id);
  const isTableListed = useAppState((state) => selectRoom(state, tableId) !== undefined);
  const hasCapability = (capability: Capability) => capabilities?.includes(capability) ?? false;
  const assignee = receipt?.assignedDevice;

  const items: (MenuAction | false)[] = [
    hasCapability('transfer') && {
      icon: ArrowRightLeft,
      label: t('table.move'),
      isDisabled: !canCheckOut || !hasLines(order) || (!receipt && order.operation !== undefined),
      onPress: () => openReceipt({ receiptId }, 'transfer'),
    },
    hasCapability('names') && {
      icon: Tag,
      label: t('table.name.menuItem'),
      isDisabled: isLocked,
      opensSheet: true,
      onPress: () => openSheet('name'),
    },
    hasCapability('discounts') &&
      hasDiscounts && {
        icon: Percent,
        label: t('table.discount.menuItem'),
        isDisabled: isLocked || order.sentLines.length === 0,
        opensSheet: true,
        onPress: () => openSheet('discount'),
      },
    hasCapability('courses') &&
      receipt !== undefined &&
      assignee?.deviceId !== deviceId && {
        icon: UserCheck,
        label: t('table.takeOver'),
        detail: assignee && t('table.takeOverFrom', { label: assignee.deviceLabel }),
        isDisabled: !canWrite,
        onPress: () => void takeOverReceipt(receipt),
      },
    hasCapability('prints') && {
      icon: ChefHat,
      label: t('table.message.title'),
      isDisabled: !canWrite || !receipt,
      opensSheet: true,
      onPress: () => openSheet('message'),
    },
    isTableListed && {
      icon: Plus,
      label: t('table.newReceipt'),
      onPress: () => openReceipt({ receiptId: startReceipt(tableId), origin: 'table' }, 'add'),
    },
  ];
  return items;
}

/** The less frequent actions on an open receipt, and the sheet that one of them has opened. */
export function ReceiptMenu({ order, title, leadingItems = [], onClose }: ReceiptMenuProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const table = useTableTitle(order.tableId);
  const [sheet, setSheet] = useState<MenuSheet>('menu');
  const items = compact([...leadingItems, ...useMenuItems(order, setSheet)]);

  function handlePress({ opensSheet, onPress }: MenuAction) {
    if (!opensSheet) onClose();
    onPress();
  }

  return match(sheet)
    .with('name', () => <NameSheet order={order} onClose={onClose} />)
    .with('discount', () => <DiscountSheet order={order} onClose={onClose} />)
    .with('message', () => <MessageSheet order={order} onClose={onClose} />)
    .with('menu', () => (
      <Sheet
        title={title ?? (order.name || t('order.receipt'))}
        subtitle={`${table} · ${formatMoney(order.totalCents)}`}
        onClose={onClose}
      >
        <ListCard>
          {items.map((item) => (
            <MenuItem key={item.label} {...item} onPress={() => handlePress(item)} />
          ))}
        </ListCard>
      </Sheet>
    ))
    .exhaustive();
}
