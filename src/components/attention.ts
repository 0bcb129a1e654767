import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Wallet from 'lucide-react-native/icons/wallet';
import { match } from 'ts-pattern';
import type { TableSummary } from '@/domain/table-summary';

type AttentionSource = Pick<TableSummary, 'status' | 'unsentUnitCount' | 'lockedByDevice'>;

/** `shortText` fits a tile; `spokenText` starts with the same words. */
type Attention = { icon: LucideIcon; shortText: string; spokenText: string; text: string };

/** Describes why a table or receipt needs the waiter's attention. Returns null if it does not. */
export function describeAttention(
  t: TFunction,
  { status, unsentUnitCount: count, lockedByDevice }: AttentionSource,
): Attention | null {
  const label = lockedByDevice ?? '';
  return match(status)
    .with('free', 'occupied', () => null)
    .with('unsent', () => ({
      icon: CircleAlert,
      shortText: t('rooms.tile.unsent', { count }),
      spokenText: t('rooms.tile.unsent', { count }),
      text: t('table.unsent', { count }),
    }))
    .with('unknown', () => ({
      icon: Hourglass,
      shortText: t('rooms.tile.unknown'),
      spokenText: `${t('rooms.tile.unknown')}: ${t('table.unknown')}`,
      text: t('table.unknown'),
    }))
    .with('locked', () => ({
      icon: Lock,
      shortText: label,
      spokenText: t('common.lock.foreignTitle', { label }),
      text: t('common.lock.foreignTitle', { label }),
    }))
    .with('lock_expired', () => ({
      icon: LockOpen,
      shortText: t('rooms.tile.askDevice', { label }),
      spokenText: `${t('rooms.tile.askDevice', { label })}: ${t('rooms.tile.unfinished')}`,
      text: t('common.lock.expiredTitle', { label }),
    }))
    .with('unfinished', () => ({
      icon: Wallet,
      shortText: t('rooms.tile.unfinished'),
      spokenText: t('rooms.tile.unfinished'),
      text: t('rooms.unfinishedPayment'),
    }))
    .exhaustive();
}
