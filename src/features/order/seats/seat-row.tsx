import { range } from 'es-toolkit/math/range';
import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import { MAX_SEAT_NUMBER } from '@/domain/primitives';
import { useTranslate } from '@/i18n/translate-context';
import { selectHighestSeatNumber } from '@/state/selectors/menu-selectors';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const MIN_SEAT_COUNT = 4;
const KEY_GAP = 4;

type SeatKeyProps = {
  text: string;
  label: string;
  /** Undefined for the key that adds a seat. */
  isSelected?: boolean;
  onPress(): void;
};

function SeatKey({ text, label, isSelected, onPress }: SeatKeyProps) {
  const colors = useColors();
  const { background, foreground } = tones[isSelected ? 'inverse' : 'surface'];
  const borderColor = colors[isSelected ? background : 'border'];
  const isRadio = isSelected !== undefined;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={3}
      style={[
        styles.key,
        isRadio ? styles.seatKey : styles.addKey,
        { backgroundColor: colors[background], borderColor },
      ]}
      onPress={onPress}
    >
      <Text variant={isRadio ? 'labelStrong' : 'heading'} color={foreground}>
        {text}
      </Text>
    </Touchable>
  );
}

type SeatRowProps = {
  receiptId: string;
  /** Undefined for the whole table. */
  seatNumber: number | undefined;
  onSelect(seatNumber: number | undefined): void;
};

/** One key for the table and each seat, and one that adds a seat and selects it. */
export function SeatRow({ receiptId, seatNumber, onSelect }: SeatRowProps) {
  const t = useTranslate();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [addedSeatNumber, setAddedSeatNumber] = useState(seatNumber ?? 0);
  const seatCount = useAppState((state) =>
    Math.max(MIN_SEAT_COUNT, selectHighestSeatNumber(state, receiptId), addedSeatNumber),
  );

  function addSeat() {
    setAddedSeatNumber(seatCount + 1);
    onSelect(seatCount + 1);
  }

  function scrollToAddedSeat() {
    if (seatNumber === seatCount) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <Row style={styles.row}>
      <ScrollView
        ref={scrollView}
        horizontal
        role="radiogroup"
        aria-label={t('order.seats.title')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
        onContentSizeChange={scrollToAddedSeat}
      >
        <SeatKey
          text={t('order.seats.table')}
          label={t('order.seats.wholeTable')}
          isSelected={seatNumber === undefined}
          onPress={() => onSelect(undefined)}
        />
        {range(1, seatCount + 1).map((number) => (
          <SeatKey
            key={number}
            text={String(number)}
            label={t('order.seats.seat', { number })}
            isSelected={number === seatNumber}
            onPress={() => onSelect(number)}
          />
        ))}
      </ScrollView>
      {seatCount < MAX_SEAT_NUMBER && (
        <SeatKey text="+" label={t('order.seats.add')} onPress={addSeat} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: KEY_GAP },
  keys: { flexGrow: 1, gap: KEY_GAP },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  // Six seats fit a width of 390 dp without scrolling.
  seatKey: { flexGrow: 1, minWidth: 38 },
  addKey: { width: 44 },
});
