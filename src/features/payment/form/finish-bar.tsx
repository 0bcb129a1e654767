import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

/** A longer label needs the width of the icon at 360 dp. */
const MAX_LABEL_LENGTH_WITH_ICON = 20;
/** A longer label omits the currency, so that it keeps to one line at 360 dp. */
const MAX_LABEL_LENGTH = 24;

type FinishBarProps = {
  remainingCents: number;
  /** What the guests pay, tips included. */
  chargeCents: number;
  isDisabled: boolean;
  isSending: boolean;
  onFinish(): void;
};

export function FinishBar({
  remainingCents,
  chargeCents,
  isDisabled,
  isSending,
  onFinish,
}: FinishBarProps) {
  const t = useTranslate();
  const { formatMoney, formatShortNumber } = useFormatters();
  const remaining = formatMoney(remainingCents);

  function formatLabel() {
    if (isDisabled) return t('payment.finish');
    const fullLabel = t('payment.finishAmount', { amount: formatMoney(chargeCents) });
    if (fullLabel.length <= MAX_LABEL_LENGTH) return fullLabel;
    return t('payment.finishAmount', { amount: formatShortNumber(chargeCents) });
  }

  const label = formatLabel();
  return (
    <Row>
      <View
        accessible
        role="group"
        aria-label={`${t('payment.remaining')} ${remaining}`}
        style={styles.remaining}
      >
        <Text variant="caption" color="textSecondary">
          {t('payment.remaining')}
        </Text>
        <Amount variant="heading" color={remainingCents < 0 ? 'error' : 'text'}>
          {remaining}
        </Amount>
      </View>
      <Button
        icon={label.length > MAX_LABEL_LENGTH_WITH_ICON ? undefined : Check}
        label={isSending ? t('payment.waiting') : label}
        isDisabled={isDisabled}
        isBusy={isSending}
        style={styles.finish}
        onPress={onFinish}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  remaining: { minWidth: '27%', paddingLeft: spacing.xs },
  finish: { flex: 1, paddingHorizontal: spacing.sm },
});
