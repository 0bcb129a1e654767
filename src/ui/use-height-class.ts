import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens';

const MIN_REGULAR_HEIGHT = 700;
const MIN_TALL_HEIGHT = 1000;

/** Only a tablet can be tall. Large system text counts as a shorter window. */
export function useHeightClass(): 'short' | 'regular' | 'tall' {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledHeight = height / Math.max(fontScale, 1);
  if (scaledHeight < MIN_REGULAR_HEIGHT) return 'short';
  return scaledHeight >= MIN_TALL_HEIGHT && width >= sizes.tabletWidth ? 'tall' : 'regular';
}
