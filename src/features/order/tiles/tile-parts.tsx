import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing, type ColorName } from '@/ui/tokens';

export const COUNT_SIZE = 24;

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

export type TileMark = { text: string; color: ColorName; background: ColorName };

export function TileMarks({ marks }: { marks: TileMark[] }) {
  const colors = useColors();
  return marks.map(({ text, color, background }) => (
    <Text
      key={text}
      variant="smallStrong"
      color={color}
      style={[styles.mark, { backgroundColor: colors[background] }]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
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
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
  },
});
