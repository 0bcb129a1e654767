import { useFontScale } from '@/ui/font-scale';

const MAX_INLINE_FONT_SCALE = 1.3;

/** True if the text is so large that a line's name needs the whole width of its row. */
export function useIsStacked(): boolean {
  return useFontScale() > MAX_INLINE_FONT_SCALE;
}
