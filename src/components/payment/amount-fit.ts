import { clamp } from 'es-toolkit/math/clamp';
import { maxFontScales, textStyles, type TextVariant } from '@/ui/tokens';

/** The width of a bold tabular digit, relative to the font size. Separators are narrower. */
const CHARACTER_WIDTH_RATIO = 0.6;

const VARIANTS = ['jumbo', 'hero', 'display', 'title', 'heading'] as const;

/** Props of an Amount. */
export type AmountFit = { variant: TextVariant; maxFontSizeMultiplier: number };

/**
 * Returns the largest text style, up to maxVariant, in which `amount` fits `width`, and the largest
 * system font scale at which it still fits.
 */
export function fitAmount(
  amount: string,
  width: number,
  maxVariant: (typeof VARIANTS)[number],
): AmountFit {
  const calculateMaxScale = (variant: TextVariant) =>
    width / (amount.length * textStyles[variant].fontSize * CHARACTER_WIDTH_RATIO);
  const candidates = VARIANTS.slice(VARIANTS.indexOf(maxVariant));
  const variant = candidates.find((name) => calculateMaxScale(name) >= 1) ?? 'labelStrong';
  return {
    variant,
    maxFontSizeMultiplier: clamp(calculateMaxScale(variant), 1, maxFontScales.heading),
  };
}
