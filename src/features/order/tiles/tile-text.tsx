import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useColors } from '@/ui/theme';
import { maxFontScales, radii, spacing, textStyles } from '@/ui/tokens';

// A keystroke renders every tile, so tiles use React Native's Text without a wrapping component.

/** A longer name takes a smaller text style, so that its three lines hold more of it. */
const MAX_LARGE_NAME_LENGTH = 34;

export const COUNT_SIZE = 24;

export const TEXT_PROPS = { maxFontSizeMultiplier: maxFontScales.text };

export const NAME_PROPS = {
  ...TEXT_PROPS,
  numberOfLines: 3,
  android_hyphenationFrequency: 'normal',
} as const;

export function getNameStyle(name: string) {
  return name.length > MAX_LARGE_NAME_LENGTH ? styles.longName : styles.name;
}

/** The unsent units. It is an overlay, so that a tap changes no tile's height. */
export function TileCount({ qty, style }: { qty: number; style: StyleProp<TextStyle> }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={1.2}
      style={[styles.count, { backgroundColor: colors.info, color: colors.onInfo }, style]}
    >
      {qty}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: textStyles.labelStrong,
  longName: textStyles.captionStrong,
  count: {
    ...textStyles.labelStrong,
    position: 'absolute',
    minWidth: COUNT_SIZE,
    paddingHorizontal: spacing.xs,
    paddingVertical: (COUNT_SIZE - textStyles.labelStrong.lineHeight) / 2,
    borderRadius: radii.field,
    overflow: 'hidden',
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
