import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useActions, useAppState } from '@/components/providers/app-context';
import type { Capability } from '@/domain/catalog/catalog';
import { hasLines, type Order } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex, selectRoom } from '@/state/selectors/catalog-selectors';
import {
  selectCanCheckOut,
  selectCanWrite,
  selectLockStatus,
} from '@/state/selectors/status-selectors';
import type { MenuItemProps } from './menu-item';

/** The menu closes before `onPress`, unless that replaces it with another sheet. */
export type MenuAction = MenuItemProps & { opensSheet?: boolean };

export type MenuSheet = 'menu' | 'name' | 'discount' | 'message';

/** Returns the actions that the register's capabilities allow for `order`. */
export function useMenuItems(
  order: Order,
  openSheet: (sheet: MenuSheet) => void,
): (MenuAction | false)[] {
  const { receiptId, tableId, receipt } = order;
  const t = useTranslate();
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

  return [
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
}
