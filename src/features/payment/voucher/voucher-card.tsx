import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import type { VoucherCheck } from '@/domain/payment/voucher';
import { ListCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { LabeledRow, layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { AmountField } from '@/features/payment/keypad/amount-field';
import { AmountRow } from '@/components/payment/amount-row';
import type { AmountInput } from '@/components/payment/use-amount-input';

type VoucherCardProps = {
  voucher: VoucherCheck;
  amountCents: number;
  /** The unpaid amount before this voucher. */
  availableCents: number;
  /** Present while the keypad edits the amount. */
  input?: AmountInput;
  onEdit(): void;
};

export function VoucherCard({
  voucher,
  amountCents,
  availableCents,
  input,
  onEdit,
}: VoucherCardProps) {
  const { kind, balanceCents, applicableCents } = voucher;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const title = t(`payment.voucher.kinds.${kind}`);
  const amountLabel = t('payment.voucher.amount');
  const leftoverCents = balanceCents - amountCents;
  useAnnouncement(`${title}. ${t('payment.voucher.balance')} ${formatMoney(balanceCents)}`);

  return (
    <ListCard>
      <Row style={[styles.header, { backgroundColor: colors.primaryContainer }]}>
        <Icon icon={TicketCheck} color="onPrimaryContainer" />
        <View style={layout.fill}>
          <Text variant="strong" color="onPrimaryContainer">
            {title}
          </Text>
          {kind === 'single' && (
            <Text variant="caption" color="onPrimaryContainer">
              {t('payment.voucher.restriction', { amount: formatMoney(applicableCents) })}
            </Text>
          )}
        </View>
      </Row>
      <AmountRow label={t('payment.voucher.balance')} cents={balanceCents} />
      {(leftoverCents > 0 || input) && (
        <AmountRow label={t('payment.voucher.leftover')} cents={leftoverCents} />
      )}
      <LabeledRow label={amountLabel}>
        <AmountField
          isLabelHidden
          label={amountLabel}
          cents={amountCents}
          input={input}
          onPress={onEdit}
        />
      </LabeledRow>
      <AmountRow label={t('payment.figures.unpaid')} cents={availableCents - amountCents} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
