import { useFontScale } from '@/ui/font-scale';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

export const TILE_MARGIN = 3;
/** With TILE_MARGIN, it aligns the tiles with the screen's margin. */
export const GRID_PADDING = spacing.lg - TILE_MARGIN;

const MIN_WIDTHS = { phone: 150, tablet: 165 };

/** Returns how many tiles fit into `gridWidth` at the system's font size. */
export function useColumnCount(gridWidth: number): number {
  const fontScale = useFontScale();
  const minWidth = MIN_WIDTHS[useIsTablet() ? 'tablet' : 'phone'] * Math.max(fontScale, 1);
  return Math.max(Math.floor(gridWidth / minWidth), 1);
}

export const MAX_VISIBLE_STOCK_COUNT = 9;
