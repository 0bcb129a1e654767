import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors, useColorStyles } from './theme';
import { radii, type ColorName } from './tokens';

export type SegmentPosition = { isFirst: boolean; isLast: boolean };

type CardSegmentProps = PropsWithChildren<SegmentPosition> & {
  /** If true, no divider separates the row from the next. */
  isJoined?: boolean;
  background?: ColorName;
  outline?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/**
 * The `getItemType` of a FlashList of segments. The first one is taller by its top border. As an
 * estimate for the others, that height is within FlashList's tolerance of 1 px and leaves a gap.
 */
export function getSegmentType(_item: unknown, index: number): string {
  return index === 0 ? 'first' : 'other';
}

/** One row of a card in a virtualized list, where the rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  isJoined = false,
  background = 'surface',
  outline = 'border',
  style,
  children,
}: CardSegmentProps) {
  const colors = useColors();
  const { backgrounds, borders } = useColorStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        isJoined && !isLast && styles.joined,
        backgrounds[background],
        borders[outline],
        !isLast && { borderBottomColor: colors.border },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { flexDirection: 'row', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // Extends under the next row: FlashList can leave a gap of up to 1 dp between rows.
  joined: { marginBottom: -1, paddingBottom: 1, borderBottomWidth: 0 },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
