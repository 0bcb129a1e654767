import TicketCheck from 'lucide-react-native/icons/ticket-check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '@/components/payment/amount-row';
import type { AmountInput } from '@/components/payment/use-amount-input';
import { useFormatters } from '@/components/providers/app-context';
import type { VoucherCheck } from '@/domain/payment/voucher';
import { AmountField } from '@/features/payment/keypad/amount-field';
import { useTranslate } from '@/i18n/translate-context';
import { ListCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { LabeledRow, layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

function KindRow({ voucher, onDiscard }: { voucher: VoucherCheck; onDiscard(): void }) {
  const { kind, code, applicableCents } = voucher;
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  return (
    <Row style={styles.kindRow}>
      <View style={[styles.icon, { backgroundColor: colors.primary }]}>
        <Icon icon={TicketCheck} size={18} color="onPrimary" />
      </View>
      <View accessible style={layout.fill}>
        <Text variant="item">{t(`payment.voucher.kinds.${kind}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {code}
        </Text>
        {kind === 'single' && (
          <Text variant="captionStrong" color="note">
            {t('payment.voucher.restriction', { amount: formatMoney(applicableCents) })}
          </Text>
        )}
      </View>
      <IconButton
        icon={X}
        label={t('payment.voucher.discard')}
        color="textSecondary"
        onPress={onDiscard}
      />
    </Row>
  );
}

type VoucherCardProps = {
  voucher: VoucherCheck;
  amountCents: number;
  /** The unpaid amount before this voucher. */
  availableCents: number;
  /** Present while the keypad edits the amount, which leaves no room for the kind. */
  input?: AmountInput;
  onEdit(): void;
  onDiscard(): void;
};

export function VoucherCard(props: VoucherCardProps) {
  const { voucher, amountCents, availableCents, input, onEdit, onDiscard } = props;
  const t = useTranslate();
  const amountLabel = t('payment.voucher.amount');
  return (
    <ListCard>
      {!input && <KindRow voucher={voucher} onDiscard={onDiscard} />}
      <LabeledRow label={amountLabel}>
        <View style={styles.field}>
          <AmountField
            isLabelHidden
            label={amountLabel}
            cents={amountCents}
            input={input}
            onPress={onEdit}
          />
        </View>
      </LabeledRow>
      <AmountRow label={t('payment.voucher.leftover')} cents={voucher.balanceCents - amountCents} />
      <AmountRow label={t('payment.figures.unpaid')} cents={availableCents - amountCents} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  kindRow: { gap: spacing.md, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  // Aligns the digits in the field with the amounts below.
  field: { marginRight: -10 },
  icon: { padding: 7, borderRadius: radii.pill },
});
