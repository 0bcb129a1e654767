import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useFormatters } from '@/components/providers/app-context';
import { createFieldChanges, type PartField } from '@/domain/payment/part-field';
import { calculatePartLimitCents, type PaymentDraft } from '@/domain/payment/payment-draft';
import { useAmountInput } from '@/features/payment/keypad/use-amount-input';

type Selection = { partId?: string; field?: PartField };

export type PartEditor = ReturnType<typeof usePartEditor>;

/** Tracks the part that the keys apply to, by default the last, and the field on the keypad. */
export function usePartEditor(draft: PaymentDraft, totalCents: number) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { updatePaymentPart } = useActions();
  const [selection, setSelection] = useState<Selection>({});
  const selectedPart = draft.parts.find(({ id }) => id === selection.partId);
  const part = selectedPart ?? draft.parts.at(-1);
  const field = selectedPart && selection.field;
  const limitCents = part ? calculatePartLimitCents(draft, totalCents, part) : 0;

  function setFieldCents(changedField: PartField, cents: number | null) {
    if (!part) return;
    updatePaymentPart(draft.receiptId, part.id, createFieldChanges(part, changedField, cents));
  }

  function validateCents(cents: number) {
    if (field === 'amount' && cents > limitCents) {
      const cause = limitCents === part?.voucherLimitCents ? 'aboveVoucher' : 'aboveRemaining';
      return t(`payment.keypad.${cause}`, { amount: formatMoney(limitCents) });
    }
    if (field === 'charge' && part && cents < part.amountCents) {
      return t('payment.keypad.belowAmount', { amount: formatMoney(part.amountCents) });
    }
    return undefined;
  }

  const input = useAmountInput({
    validateCents,
    onChange: (cents) => field && setFieldCents(field, cents),
  });

  function changeSelection(nextSelection: Selection) {
    input.resetText();
    setSelection(nextSelection);
  }

  const closeKeypad = () => changeSelection({ partId: part?.id });

  return {
    part,
    field,
    limitCents,
    input,
    hasError: field !== undefined && input.error !== undefined,
    changeSelection,
    closeKeypad,
    applySuggestion(changedField: PartField, cents: number | null) {
      setFieldCents(changedField, cents);
      closeKeypad();
    },
  };
}
