import { range } from 'es-toolkit/math/range';
import { useActions, useFormatters } from '@/components/providers/app-context';
import { calculateRemainingCents } from '@/domain/payment/payment';
import { reducePayment } from '@/domain/payment/payment-reducer';
import {
  assignCollectedParts,
  calculateMinGuestCount,
  findCurrentGuestIndex,
  listShareCents,
  MAX_GUEST_COUNT,
} from '@/domain/payment/shares';
import { SuggestionKeys } from '@/features/payment/keypad/suggestion-keys';
import { useTranslate } from '@/i18n/translate-context';
import type { OpenPayment } from '@/state/selectors/payment-selectors';
import { FontScaleLimit } from '@/ui/font-scale';
import { Sheet } from '@/ui/sheet';

/** One key per number of guests, each with the next share that it results in. */
export function ShareSheet({ payment, onClose }: { payment: OpenPayment; onClose(): void }) {
  const { draft, terms } = payment;
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { editPayment } = useActions();
  const { parts: collectedParts, paidGuestIndexes } = assignCollectedParts(draft);
  const amount = formatMoney(calculateRemainingCents(terms.totalCents, collectedParts));
  const minGuestCount = calculateMinGuestCount(draft);

  function formatNextShare(guestCount: number) {
    const sharedDraft = reducePayment(draft, { type: 'set_guest_count', guestCount }, terms);
    const guestIndex = findCurrentGuestIndex(sharedDraft, terms);
    return formatMoney(listShareCents(sharedDraft, terms)[guestIndex] ?? 0);
  }

  function handleSelect(guestCount: number) {
    editPayment(draft.receiptId, { type: 'set_guest_count', guestCount });
    onClose();
  }

  const suggestions = range(1, MAX_GUEST_COUNT + 1).map((count) => ({
    label: t('payment.shares.guests', { count }),
    detail: count < minGuestCount ? '–' : formatNextShare(count),
    isSelected: count === draft.guestCount && count >= minGuestCount,
    isDisabled: count < minGuestCount,
    onPress: () => handleSelect(count),
  }));

  return (
    <Sheet
      title={t('payment.shares.title')}
      subtitle={
        paidGuestIndexes.length > 0
          ? t('payment.shares.questionAfterPayments', { amount, count: paidGuestIndexes.length })
          : t('payment.shares.question', { amount })
      }
      onClose={onClose}
    >
      <FontScaleLimit kind="bar">
        <SuggestionKeys suggestions={suggestions} />
      </FontScaleLimit>
    </Sheet>
  );
}
