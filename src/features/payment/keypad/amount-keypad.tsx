import Delete from 'lucide-react-native/icons/delete';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import { KEYPAD_ROWS, type KeypadKey } from '@/domain/payment/keypad';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useAnnouncement } from '@/ui/use-announcement';
import { KEY_GAP, KeyRow } from './suggestion-key';

/** The height of a key relative to the window, where that exceeds the minimum touch target. */
const KEY_HEIGHT_RATIO = 0.06;

type KeyProps = { value: KeypadKey; onKey(key: KeypadKey): void };

function Key({ value, onKey }: KeyProps) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const colors = useColors();
  const minHeight = Math.max(useWindowDimensions().height * KEY_HEIGHT_RATIO, sizes.touchTarget);
  const isBackspace = value === 'backspace';
  return (
    <Touchable
      aria-label={isBackspace ? t('payment.keypad.backspace') : undefined}
      style={[styles.key, { minHeight, backgroundColor: colors.background }]}
      onPress={() => onKey(value)}
    >
      {isBackspace ? (
        <Icon icon={Delete} />
      ) : (
        <Text variant="heading">{value === '.' ? decimalSeparator : value}</Text>
      )}
    </Touchable>
  );
}

/** Shows `hint`, or `error` in its position, so that no key moves. */
export function KeypadMessage({ hint, error }: { hint: string; error: string | undefined }) {
  useAnnouncement(error ?? null);
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant={error ? 'labelStrong' : 'label'}
      color={error ? 'error' : 'textSecondary'}
      style={styles.message}
    >
      {error ?? hint}
    </Text>
  );
}

type AmountKeypadProps = PropsWithChildren<{ onKey(key: KeypadKey): void; onClose(): void }>;

/** `children` appear above the keys, beside Done. */
export function AmountKeypad({ onKey, onClose, children }: AmountKeypadProps) {
  const { t } = useTranslation();
  useHardwareBack(true, onClose);
  return (
    <View style={styles.keypad}>
      <KeyRow>
        {children}
        <Button
          isCompact
          tone="neutral"
          label={t('payment.keypad.done')}
          style={styles.done}
          onPress={onClose}
        />
      </KeyRow>
      {KEYPAD_ROWS.map((row) => (
        <KeyRow key={row[0]}>
          {row.map((value) => (
            <Key key={value} value={value} onKey={onKey} />
          ))}
        </KeyRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: KEY_GAP, paddingBottom: spacing.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  message: { flex: 1, alignSelf: 'center', paddingLeft: spacing.xs },
  done: { minWidth: 72 },
});
