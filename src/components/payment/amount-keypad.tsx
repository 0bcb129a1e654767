import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters, useServices } from '@/components/providers/app-context';
import { KEYPAD_ROWS, type KeypadKey } from '@/domain/payment/input/keypad';
import { useTranslate } from '@/i18n/translate-context';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColorStyles } from '@/ui/theme';
import { radii, textStyles } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const KEY_GAP = 6;

/** With the gap as its hit slop, a key of this height is a full touch target. */
const MIN_KEY_HEIGHT = 42;
/** The height of a key relative to the window, where that exceeds MIN_KEY_HEIGHT. */
const KEY_HEIGHT_RATIO = 0.055;

type AmountKeypadProps = { isDisabled?: boolean; onKey(key: KeypadKey): void };

function Key({ value, isDisabled, onKey }: AmountKeypadProps & { value: KeypadKey }) {
  const t = useTranslate();
  const { decimalSeparator } = useFormatters();
  const { playHaptic } = useServices();
  const { backgrounds } = useColorStyles();
  const isBackspace = value === 'backspace';

  function handlePress() {
    playHaptic('light');
    onKey(value);
  }

  return (
    <Touchable
      aria-label={isBackspace ? t('payment.keypad.backspace') : undefined}
      disabled={isDisabled}
      hitSlop={KEY_GAP / 2}
      style={[styles.key, backgrounds.background]}
      onPress={handlePress}
    >
      {isBackspace ? (
        <Icon icon={Delete} />
      ) : (
        <Text variant="heading" style={styles.digit}>
          {value === '.' ? decimalSeparator : value}
        </Text>
      )}
    </Touchable>
  );
}

/** The keys grow to fill the height of their container. */
export function AmountKeypad({ isDisabled = false, onKey }: AmountKeypadProps) {
  const minHeight = Math.max(useWindowDimensions().height * KEY_HEIGHT_RATIO, MIN_KEY_HEIGHT);
  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {KEYPAD_ROWS.map((row) => (
        <View key={row[0]} style={[styles.row, { minHeight }]}>
          {row.map((value) => (
            <Key key={value} value={value} isDisabled={isDisabled} onKey={onKey} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, gap: KEY_GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  digit: { fontFamily: textStyles.item.fontFamily, fontSize: 24, lineHeight: 30 },
  disabled: { opacity: 0.4 },
});
