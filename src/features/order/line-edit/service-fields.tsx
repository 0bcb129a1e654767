import Armchair from 'lucide-react-native/icons/armchair';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import { SeatRow } from '@/features/order/seats/seat-row';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectHighestSeatNumber } from '@/state/selectors/menu-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { ChoiceButton, ChoiceGrid } from '@/ui/choice';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { ToolButton } from '@/ui/tool-button';
import type { EditedLine, LineForm } from './use-line-form';

type ServiceFieldsProps = { receiptId: string; line: EditedLine; form: LineForm };

/** The seat and the course of an unsent line. Each button opens its choices in place. */
export function ServiceFields({ receiptId, line, form }: ServiceFieldsProps) {
  const t = useTranslate();
  const { courses } = useAppState(selectCatalogIndex);
  const canHold = useAppState((state) => selectOrder(state, receiptId)?.canHold ?? false);
  const receiptHasSeats = useAppState((state) => selectHighestSeatNumber(state, receiptId) > 0);
  const [openField, setOpenField] = useState<'seat' | 'course' | null>(null);
  const { seatNumber, courseId } = form.values;
  const hasSeat = receiptHasSeats || line.seatNumber !== undefined;
  const hasCourse = canHold && courses.length > 0 && line.product?.category.kind !== 'drink';
  if (!hasSeat && !hasCourse) return null;

  const noCourse = { id: undefined, name: t('order.courses.none') };
  const courseChoices = line.product?.courseId === undefined ? [noCourse, ...courses] : courses;
  const courseName = (courses.find(({ id }) => id === courseId) ?? noCourse).name;
  const seatName = seatNumber
    ? t('order.seats.seat', { number: seatNumber })
    : t('order.seats.wholeTable');
  const buttonStyle = hasSeat && hasCourse ? layout.fill : styles.singleButton;

  function applyChoice(changes: { seatNumber?: number } | { courseId?: string }) {
    form.changeValues(changes);
    setOpenField(null);
  }

  // The choices are above the buttons, which keep their position while the sheet grows upwards.
  return (
    <View style={styles.fields}>
      {openField === 'seat' && (
        <SeatRow
          receiptId={receiptId}
          seatNumber={seatNumber}
          onSelect={(number) => applyChoice({ seatNumber: number })}
        />
      )}
      {openField === 'course' && (
        <ChoiceGrid
          role="radiogroup"
          label={t('order.courses.title')}
          choiceLabels={courseChoices.map(({ name }) => name)}
        >
          {courseChoices.map(({ id, name }) => (
            <ChoiceButton
              key={id ?? ''}
              role="radio"
              label={name}
              isSelected={id === courseId}
              onPress={() => applyChoice({ courseId: id })}
            />
          ))}
        </ChoiceGrid>
      )}
      <Row style={styles.buttons}>
        {hasSeat !== hasCourse && (
          <Text variant="item" style={styles.label}>
            {t(hasSeat ? 'order.seats.label' : 'order.courses.title')}
          </Text>
        )}
        {hasSeat && (
          <ToolButton
            style={buttonStyle}
            icon={Armchair}
            label={t('order.seats.change', { name: seatName })}
            text={seatName}
            isOn={openField === 'seat'}
            onPress={() => setOpenField(openField === 'seat' ? null : 'seat')}
          />
        )}
        {hasCourse && (
          <ToolButton
            style={buttonStyle}
            icon={Utensils}
            label={t('order.courses.change', { name: courseName })}
            text={courseName}
            isOn={openField === 'course'}
            onPress={() => setOpenField(openField === 'course' ? null : 'course')}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  buttons: { gap: 6 },
  label: { flexGrow: 1 },
  // As wide as the quantity's stepper above it.
  singleButton: { flexShrink: 1, minWidth: 3 * sizes.touchTarget },
});
