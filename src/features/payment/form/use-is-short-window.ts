import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/**
 * In a short window the figure shrinks, so that the edited part stays in view. Large system text
 * counts as a shorter window.
 */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < MIN_TALL_WINDOW_HEIGHT;
}
