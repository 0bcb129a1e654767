import type { TableSummary } from '@/domain/order/table-summary';
import { tones, type ColorName, type TextVariant } from '@/ui/tokens';

type TileColors = { background: ColorName; foreground: ColorName; secondary?: ColorName };

export function getTileColors(
  { status, colleagueLabel }: TableSummary,
  isOffline: boolean,
): TileColors {
  if (status === 'free') return { ...tones.surface, secondary: 'textSecondary' };
  // These statuses need the waiter's action even offline, so they keep their color.
  if (status === 'unsent') return tones.unsent;
  if (status === 'unknown' || status === 'unfinished') return tones.warning;
  if (status === 'malformed') return tones.error;
  if (isOffline) return { background: 'occupiedOffline', foreground: 'onOccupied' };
  if (status !== 'occupied') return tones.warning;
  if (colleagueLabel !== null) return { background: 'colleague', foreground: 'onColleague' };
  return { background: 'occupied', foreground: 'onOccupied', secondary: 'onOccupiedSecondary' };
}

export function getNameVariant(name: string): TextVariant {
  if (name.length <= 2) return 'title';
  if (name.length <= 5) return 'heading';
  return name.length <= 10 ? 'labelStrong' : 'captionStrong';
}
