import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useColorStyles } from '@/ui/theme';
import { maxFontScales, radii, spacing, textStyles } from '@/ui/tokens';

// A keystroke can mount a screen of tiles, so they use React Native's Text without a wrapper.

/** A longer name takes a smaller text style, so that its lines hold more of it. */
const MAX_LARGE_NAME_LENGTH = 34;
/** A longer name takes the smallest text style on a tablet too. */
const MAX_MEDIUM_NAME_LENGTH = 42;
/** Such a word would break in the larger style. */
const LONG_WORD = /\S{16}/;

export const COUNT_SIZE = 24;
export const MAX_COUNT_FONT_SCALE = 1.2;

export const TEXT_PROPS = { maxFontSizeMultiplier: maxFontScales.text };

export const NAME_PROPS = { ...TEXT_PROPS, android_hyphenationFrequency: 'normal' } as const;

export function getNameStyle(name: string, isTablet: boolean) {
  if (name.length > MAX_MEDIUM_NAME_LENGTH) return styles.smallName;
  const isLong = name.length > MAX_LARGE_NAME_LENGTH || LONG_WORD.test(name);
  if (isTablet) return isLong ? styles.name : styles.largeName;
  return isLong ? styles.smallName : styles.name;
}

type TileCountProps = { qty: number; minWidth: number; style: StyleProp<TextStyle> };

/** The unsent units. It is an overlay, so that a tap changes no tile's height. */
export function TileCount({ qty, minWidth, style }: TileCountProps) {
  const { textColors, backgrounds } = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
      style={[styles.count, backgrounds.info, textColors.onInfo, style, { minWidth }]}
    >
      {qty}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: textStyles.labelStrong,
  largeName: textStyles.strong,
  smallName: textStyles.captionStrong,
  count: {
    ...textStyles.labelStrong,
    position: 'absolute',
    paddingHorizontal: spacing.xs,
    paddingVertical: (COUNT_SIZE - textStyles.labelStrong.lineHeight) / 2,
    borderRadius: radii.tile,
    overflow: 'hidden',
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
