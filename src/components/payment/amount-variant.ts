import { textStyles, type TextVariant } from '@/ui/tokens';

/** The width of a bold tabular digit, relative to the font size. Separators are narrower. */
const CHARACTER_WIDTH_RATIO = 0.6;

const VARIANTS = ['hero', 'display', 'title', 'heading'] as const;

/** Returns the largest text style, up to maxVariant, in which `amount` fits `width`. */
export function fitAmountVariant(
  amount: string,
  width: number,
  maxVariant: (typeof VARIANTS)[number],
): TextVariant {
  const isFitting = (variant: TextVariant) =>
    amount.length * textStyles[variant].fontSize * CHARACTER_WIDTH_RATIO <= width;
  return VARIANTS.slice(VARIANTS.indexOf(maxVariant)).find(isFitting) ?? 'labelStrong';
}
