import { StyleSheet } from 'react-native';
import { MAX_INTEGER_DIGIT_COUNT } from '@/domain/payment/input/money';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import type { AmountInput } from '@/components/payment/use-amount-input';

type KeypadBarProps = {
  input: AmountInput;
  hint: string;
  /** Shown while `input` has an error. */
  errorMessage: string;
  onDone(): void;
};

/** The hint beside Done. An error takes its position, so that no key moves. */
export function KeypadBar({ input, hint, errorMessage, onDone }: KeypadBarProps) {
  const t = useTranslate();
  const lengthMessage = t('payment.keypad.tooLong', { count: MAX_INTEGER_DIGIT_COUNT });
  const alert = input.isTooLong ? lengthMessage : input.error && errorMessage;
  useAnnouncement(alert);
  return (
    <Row>
      <Text
        role={alert ? 'alert' : undefined}
        variant={alert ? 'labelStrong' : 'label'}
        color={alert ? 'error' : 'textSecondary'}
        style={styles.message}
      >
        {alert ?? hint}
      </Text>
      <Button
        isCompact
        tone="neutral"
        label={t('payment.keypad.done')}
        isDisabled={input.error !== null}
        style={styles.done}
        onPress={onDone}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, paddingLeft: spacing.xs },
  done: { minWidth: 72 },
});
