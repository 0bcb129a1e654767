import TicketX from 'lucide-react-native/icons/ticket-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import { BannerSlot } from '@/components/notices/banner-slot';
import { LockBanner } from '@/components/notices/lock-banner';
import { useFormatters } from '@/components/providers/app-context';
import type { VoucherApplication } from '@/domain/payment/payment-reducer';
import type { Receipt } from '@/domain/order/receipt';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { AmountKeypad } from '@/components/payment/amount-keypad';
import { KeypadBar } from '@/features/payment/keypad/keypad-bar';
import { useAmountInput } from '@/components/payment/use-amount-input';
import { useVoucherCheck } from './use-voucher-check';
import { VoucherCard } from './voucher-card';
import { VoucherCodeEntry } from './voucher-code-entry';

type VoucherFormProps = {
  receipt: Receipt;
  availableCents: number;
  onApply(application: VoucherApplication): void;
};

export function VoucherForm({ receipt, availableCents, onApply }: VoucherFormProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { check, checkCode } = useVoucherCheck(receipt);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [enteredCents, setEnteredCents] = useState<number | null>(null);

  const voucher = check.status === 'accepted' ? check.voucher : null;
  const limitCents = Math.min(voucher?.applicableCents ?? 0, availableCents);
  const limit = { amount: formatMoney(limitCents) };
  const limitCause = limitCents < availableCents ? 'aboveVoucher' : 'aboveRemaining';
  const input = useAmountInput(0, limitCents);
  const requestedCents = input.text === null ? (enteredCents ?? limitCents) : (input.cents ?? 0);
  const amountCents = requestedCents > limitCents ? 0 : requestedCents;

  function closeKeypad() {
    if (input.text !== null && !input.error) setEnteredCents(requestedCents);
    input.resetText();
    setIsEditing(false);
  }

  useHardwareBack(isEditing, closeKeypad);

  function handleCode(code: string | null) {
    setIsEditing(false);
    input.resetText();
    setEnteredCents(null);
    checkCode(code);
  }

  function openKeypad() {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  const scrollToResult = () => scrollView.current?.scrollToEnd();
  const applyLabel =
    amountCents > 0
      ? t('payment.voucher.applyAmount', { amount: formatMoney(amountCents) })
      : t('payment.voucher.apply');

  return (
    <>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={scrollToResult}
        // The keypad or the keyboard has shrunk the viewport. The field in use must stay in view.
        onLayout={() => (isEditing || !voucher) && scrollToResult()}
      >
        <VoucherCodeEntry status={check.status} onCode={handleCode} />
        {check.status === 'refused' && (
          <Banner
            tone="error"
            icon={TicketX}
            title={t('payment.voucher.refused')}
            message={check.message}
          />
        )}
        {check.status === 'unanswered' && (
          <Banner
            tone="warning"
            icon={WifiOff}
            title={t('payment.voucher.noAnswer')}
            message={t('payment.voucher.noAnswerMessage')}
          />
        )}
        {voucher && (
          <VoucherCard
            voucher={voucher}
            amountCents={amountCents}
            availableCents={availableCents}
            input={isEditing ? input : undefined}
            onEdit={openKeypad}
          />
        )}
      </ScrollView>
      <BannerSlot scope={{ receiptId: receipt.id }}>
        <LockBanner receiptId={receipt.id} />
      </BannerSlot>
      <ScreenFooter>
        {check.status === 'idle' && (
          <Text variant="label" color="textSecondary" style={styles.hint}>
            {t('payment.voucher.hint')}
          </Text>
        )}
        {voucher && isEditing && (
          <>
            <KeypadBar
              input={input}
              hint={t('payment.keypad.limit', limit)}
              errorMessage={t(`payment.keypad.${limitCause}`, limit)}
              onDone={closeKeypad}
            />
            <AmountKeypad onKey={input.pressKey} />
          </>
        )}
        <Button
          label={check.status === 'checking' ? t('payment.voucher.checking') : applyLabel}
          isDisabled={amountCents === 0}
          isBusy={check.status === 'checking'}
          onPress={() =>
            voucher &&
            onApply({ code: voucher.code, balanceCents: voucher.balanceCents, amountCents })
          }
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  hint: { textAlign: 'center' },
});
