import { useState } from 'react';
import {
  useActions,
  useAppState,
  useFormatters,
  useServices,
} from '@/components/providers/app-context';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { TableHeader } from '@/components/tables/table-header';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import type { Receipt } from '@/domain/order/receipt';
import { planVoucher, type VoucherApplication } from '@/domain/payment/payment-reducer';
import { useTranslate } from '@/i18n/translate-context';
import { selectOpenPayment } from '@/state/selectors/payment-selectors';
import { Screen } from '@/ui/screen';
import { useLatchedValue } from './use-latched-value';
import { useVoucherCheck } from './use-voucher-check';
import { VoucherAmountForm } from './voucher-amount-form';
import { VoucherCodeForm } from './voucher-code-form';

type VoucherStepsProps = {
  receipt: Receipt;
  availableCents: number;
  onApply(application: VoucherApplication): void;
};

function VoucherSteps(props: VoucherStepsProps) {
  const { check, code = '', checkCode } = useVoucherCheck(props.receipt);
  return check.status === 'accepted' ? (
    <VoucherAmountForm {...props} check={check} onDiscard={() => checkCode(null)} />
  ) : (
    <VoucherCodeForm
      receiptId={props.receipt.id}
      initialCode={code}
      check={check}
      onCode={checkCode}
    />
  );
}

export function VoucherScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { applyVoucher } = useActions();
  const { playHaptic } = useServices();
  const { goBack } = useAppNavigation();
  const [isApplied, setIsApplied] = useState(false);
  // The figures must not count the voucher a second time while the screen closes.
  const payment = useLatchedValue(
    useAppState((state) => selectOpenPayment(state, receiptId)),
    isApplied,
  );

  function handleApply(application: VoucherApplication) {
    if (isApplied) return;
    setIsApplied(true);
    playHaptic('light');
    applyVoucher(receiptId, application);
    goBack();
  }

  if (!payment) {
    return (
      <Screen>
        <TableHeader tableId={tableId} subtitle={t('common.methods.voucher')} />
        <ClosedReceipt receiptId={receiptId} />
      </Screen>
    );
  }

  const { receipt, draft, terms } = payment;
  const { guestIndex, limitCents } = planVoucher(draft, terms);
  const subtitle = t(
    draft.guestCount > 1 ? 'payment.voucher.guestSubtitle' : 'payment.voucher.subtitle',
    { amount: formatMoney(limitCents), number: guestIndex + 1 },
  );
  return (
    <Screen>
      <TableHeader tableId={tableId} subtitle={subtitle} />
      <VoucherSteps receipt={receipt} availableCents={limitCents} onApply={handleApply} />
    </Screen>
  );
}
