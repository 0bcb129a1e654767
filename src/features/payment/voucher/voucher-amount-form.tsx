import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import { BannerSlot } from '@/components/notices/banner-slot';
import { LockBanner } from '@/components/notices/lock-banner';
import { AmountKeypad } from '@/components/payment/amount-keypad';
import { useAmountInput } from '@/components/payment/use-amount-input';
import { useFormatters } from '@/components/providers/app-context';
import type { Receipt } from '@/domain/order/receipt';
import type { KeypadKey } from '@/domain/payment/input/keypad';
import type { VoucherApplication } from '@/domain/payment/payment-reducer';
import { FigureCard } from '@/features/payment/form/figure-card';
import { LineList } from '@/features/payment/form/line-list';
import { useTranslate } from '@/i18n/translate-context';
import { useHeightClass } from '@/ui/use-height-class';
import { KeypadBar } from '@/features/payment/keypad/keypad-bar';
import { useLimitMessages } from '@/features/payment/keypad/use-limit-messages';
import { Button } from '@/ui/button';
import { FontScaleLimit } from '@/ui/font-scale';
import { layout, Row } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { sizes, spacing } from '@/ui/tokens';
import type { AcceptedCheck } from './use-voucher-check';
import { VoucherCard } from './voucher-card';

type VoucherAmountFormProps = {
  receipt: Receipt;
  check: AcceptedCheck;
  /** The unpaid amount before this voucher. */
  availableCents: number;
  onApply(application: VoucherApplication): void;
  onDiscard(): void;
};

/** The second step of Voucher: the balance of an accepted voucher, and the amount to apply. */
export function VoucherAmountForm(props: VoucherAmountFormProps) {
  const { receipt, check, availableCents, onApply, onDiscard } = props;
  const { code, balanceCents, applicableCents } = check.voucher;
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { width } = useWindowDimensions();
  const heightClass = useHeightClass();
  const [isEditing, setIsEditing] = useState(false);
  const [enteredCents, setEnteredCents] = useState<number | null>(null);

  const isKeypadPermanent = heightClass === 'tall';
  const limitCents = Math.min(applicableCents, availableCents);
  const limitMessages = useLimitMessages(limitCents, limitCents < availableCents);
  const input = useAmountInput(0, limitCents);
  const requestedCents = input.text === null ? (enteredCents ?? limitCents) : (input.cents ?? 0);
  const amountCents = requestedCents > limitCents ? 0 : requestedCents;
  const applyLabel =
    amountCents > 0
      ? t('payment.voucher.applyAmount', { amount: formatMoney(amountCents) })
      : t('payment.voucher.apply');

  function handleKey(key: KeypadKey) {
    setIsEditing(true);
    input.pressKey(key);
  }

  function closeKeypad() {
    if (input.text !== null && !input.error) setEnteredCents(requestedCents);
    input.resetText();
    setIsEditing(false);
  }

  useHardwareBack(isEditing, closeKeypad);

  return (
    <>
      <View style={layout.readableColumn}>
        <FontScaleLimit kind="bar">
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.summary}
            contentContainerStyle={styles.content}
          >
            {!(isEditing && heightClass === 'short') && (
              <Row>
                <FigureCard
                  label={t('payment.voucher.balance')}
                  cents={balanceCents}
                  tone="inverse"
                  width={Math.min(width, sizes.readableWidth) - 2 * spacing.lg}
                />
              </Row>
            )}
            <VoucherCard
              voucher={check.voucher}
              amountCents={amountCents}
              availableCents={availableCents}
              input={isEditing ? input : undefined}
              onEdit={() => setIsEditing(true)}
              onDiscard={onDiscard}
            />
          </ScrollView>
          {(!isEditing || isKeypadPermanent) && <LineList lines={receipt.lines} />}
        </FontScaleLimit>
      </View>
      <BannerSlot scope={{ receiptId: receipt.id }}>
        <LockBanner receiptId={receipt.id} />
      </BannerSlot>
      <ScreenFooter>
        {isEditing && <KeypadBar input={input} {...limitMessages} onDone={closeKeypad} />}
        {(isEditing || isKeypadPermanent) && <AmountKeypad onKey={handleKey} />}
        <Button
          label={check.isStale ? t('payment.voucher.checking') : applyLabel}
          isDisabled={amountCents === 0}
          isBusy={check.isStale}
          onPress={() => onApply({ code, balanceCents, amountCents })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
