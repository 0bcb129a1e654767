import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/row';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

type ShareProgressProps = { guestCount: number; paidGuestIndexes: number[]; currentIndex: number };

/** One segment per guest: paid, paying or waiting. The figure and the parts say the same in words. */
export function ShareProgress({ guestCount, paidGuestIndexes, currentIndex }: ShareProgressProps) {
  const colors = useColors();

  function getSegmentStyle(guestIndex: number) {
    if (paidGuestIndexes.includes(guestIndex)) return { backgroundColor: colors.primary };
    if (guestIndex === currentIndex) return { backgroundColor: colors.primary, opacity: 0.45 };
    return { backgroundColor: colors.border };
  }

  return (
    <Row aria-hidden style={styles.row}>
      {range(guestCount).map((guestIndex) => (
        <View key={guestIndex} style={[styles.segment, getSegmentStyle(guestIndex)]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: 20, paddingBottom: spacing.sm },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
