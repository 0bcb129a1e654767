import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';
import { findCurrentGuestIndex } from '@/domain/payment/shares';
import type { OpenPayment } from '@/state/selectors/payment-selectors';
import { Row } from '@/ui/row';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

/** One segment per guest: paid, paying or waiting. The figure and the parts say the same in words. */
export function ShareProgress({ payment: { draft, terms } }: { payment: OpenPayment }) {
  const colors = useColors();
  const currentIndex = findCurrentGuestIndex(draft, terms);

  function getSegmentStyle(guestIndex: number) {
    if (draft.paidGuestIndexes.includes(guestIndex)) return { backgroundColor: colors.primary };
    if (guestIndex === currentIndex) return { backgroundColor: colors.primary, opacity: 0.45 };
    return { backgroundColor: colors.border };
  }

  return (
    <Row aria-hidden style={styles.row}>
      {range(draft.guestCount).map((guestIndex) => (
        <View key={guestIndex} style={[styles.segment, getSegmentStyle(guestIndex)]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: 20, paddingBottom: spacing.sm },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
