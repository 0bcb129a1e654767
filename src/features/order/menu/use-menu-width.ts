import { useWindowDimensions } from 'react-native';
import { RECEIPT_PANE_WIDTH } from '@/features/order/tablet-layout';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

/** The width of the menu's content, inside its margins. */
export function useMenuWidth(): number {
  const { width } = useWindowDimensions();
  return width - (useIsTablet() ? RECEIPT_PANE_WIDTH : 0) - 2 * spacing.lg;
}
