import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing, tones, type ColorName, type Tone } from '@/ui/tokens';

/** A longer name takes a smaller text style, so that its three lines hold more of it. */
const MAX_LARGE_NAME_LENGTH = 34;

export const COUNT_SIZE = 24;

export function TileName({ name, color }: { name: string; color: ColorName }) {
  return (
    <Text
      variant={name.length > MAX_LARGE_NAME_LENGTH ? 'captionStrong' : 'labelStrong'}
      color={color}
      numberOfLines={3}
      android_hyphenationFrequency="normal"
      style={styles.name}
    >
      {name}
    </Text>
  );
}

/** The unsent units. It is an overlay, so that a tap changes no tile's height. */
export function TileCount({ qty, style }: { qty: number; style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  return (
    <View style={[styles.count, { backgroundColor: colors.info }, style]}>
      <Text variant="labelStrong" color="onInfo" maxFontSizeMultiplier={1.2}>
        {qty}
      </Text>
    </View>
  );
}

/** `label` replaces `text` for screen readers. */
export type Mark = { text: string; label?: string; tone: Tone };

export function MarkBadge({ mark }: { mark: Mark }) {
  const colors = useColors();
  const { background, foreground } = tones[mark.tone];
  return (
    <Text
      variant="smallStrong"
      color={foreground}
      style={[styles.mark, { backgroundColor: colors[background] }]}
    >
      {mark.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
  count: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: COUNT_SIZE,
    minHeight: COUNT_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  mark: {
    flexShrink: 1,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
  },
});
