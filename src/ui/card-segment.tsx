import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';
import { radii, type ColorName } from './tokens';

export type SegmentPosition = { isFirst: boolean; isLast: boolean };

type CardSegmentProps = PropsWithChildren<SegmentPosition> & {
  background?: ColorName;
  outline?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** One row of a card in a virtualized list, where the rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  background = 'surface',
  outline = 'border',
  style,
  children,
}: CardSegmentProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        {
          backgroundColor: colors[background],
          borderColor: colors[outline],
          borderBottomColor: colors[isLast ? outline : 'border'],
        },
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
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
