import { ScrollView, StyleSheet } from 'react-native';
import { useActions, useAppState, useServices } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { Chip } from '@/ui/chip';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

/** One toggle for each course of the unsent dishes. It is on if Send will hold that course. */
export function HoldChips({ order: { receiptId, additions, canHold } }: { order: Order }) {
  const t = useTranslate();
  const colors = useColors();
  const { setCourseHeld } = useActions();
  const { playHaptic } = useServices();
  const { courses, productsById } = useAppState(selectCatalogIndex);
  const dishes = additions.filter(
    ({ productId }) => productsById.get(productId)?.category.kind !== 'drink',
  );
  const addedCourses = courses.filter(({ id }) => dishes.some(({ courseId }) => courseId === id));
  if (!canHold || addedCourses.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      <Text variant="captionStrong" color="textSecondary">
        {t('service.hold')}
      </Text>
      {addedCourses.map(({ id, name }) => {
        const isHeld = dishes.some(({ courseId, willBeHeld }) => courseId === id && willBeHeld);
        return (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            accessibleLabel={t('service.holdCourse', { course: name })}
            isSelected={isHeld}
            onPress={() => setCourseHeld(receiptId, id, !isHeld) && playHaptic('light')}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
});
