import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { match } from 'ts-pattern';
import type { TableSummary } from '@/domain/order/table-summary';

type StatusSource = Pick<TableSummary, 'status' | 'unsentUnitCount' | 'lockedByDevice'>;

/** `shortText` fits a tile; `accessibilityLabel` starts with the same words. */
type StatusLabels = {
  icon: LucideIcon;
  shortText: string;
  accessibilityLabel: string;
  text: string;
};

/** Returns the icon and texts of `status`, or null if it is `free` or `occupied`. */
export function getStatusLabels(
  t: TFunction,
  { status, unsentUnitCount: count, lockedByDevice }: StatusSource,
): StatusLabels | null {
  const label = lockedByDevice ?? '';
  return match(status)
    .with('free', 'occupied', () => null)
    .with('malformed', () => {
      const text = t('connection.malformedReceipt.title');
      return { icon: TriangleAlert, shortText: text, accessibilityLabel: text, text };
    })
    .with('unsent', () => ({
      icon: CircleAlert,
      shortText: t('rooms.tile.unsent', { count }),
      accessibilityLabel: t('rooms.tile.unsent', { count }),
      text: t('table.unsent', { count }),
    }))
    .with('unknown', () => ({
      icon: Hourglass,
      shortText: t('rooms.tile.unknown'),
      accessibilityLabel: `${t('rooms.tile.unknown')}: ${t('table.unknown')}`,
      text: t('table.unknown'),
    }))
    .with('locked', () => ({
      icon: Lock,
      shortText: t('rooms.tile.paying', { label }),
      accessibilityLabel: t('rooms.tile.paying', { label }),
      text: t('common.lock.foreignTitle', { label }),
    }))
    .with('unbooked', () => ({
      icon: HandCoins,
      shortText: t('rooms.tile.askDevice', { label }),
      accessibilityLabel: `${t('rooms.tile.askDevice', { label })}: ${t('rooms.tile.unfinished')}`,
      text: t('payment.warning.titleWithoutAmount', { label }),
    }))
    .with('unfinished', () => ({
      icon: Wallet,
      shortText: t('rooms.tile.unfinished'),
      accessibilityLabel: t('rooms.tile.unfinished'),
      text: t('rooms.unfinishedPayment'),
    }))
    .exhaustive();
}
