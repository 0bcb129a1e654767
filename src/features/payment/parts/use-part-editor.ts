import { useState } from 'react';
import { useAppStore } from '@/components/providers/app-context';
import { useStableCallback } from '@/ui/use-stable-callback';
import { findConfirmation, type Confirmation } from '@/domain/payment/input/confirmation';
import type { KeypadKey } from '@/domain/payment/input/keypad';
import {
  createFieldAction,
  getDefaultField,
  isPartPrefilled,
  previewAction,
  type PartField,
} from '@/domain/payment/input/part-field';
import {
  calculatePartLimitCents,
  findUncollectedPart,
  type DraftPart,
} from '@/domain/payment/payment-draft';
import type { PartAction } from '@/domain/payment/payment-reducer';
import { useAmountInput } from '@/components/payment/use-amount-input';
import { selectOpenPayment, type OpenPayment } from '@/state/selectors/payment-selectors';
import { useVoucherLimit } from './use-voucher-limit';

type Selection = { partId?: string; field?: PartField };

/** An action that waits for the waiter's confirmation. */
export type Question = { action: PartAction; confirmation: Confirmation; part: DraftPart };

/** The object and its functions keep their identity. */
export type PartCommands = PartEditor['commands'];

/** Keeps its identity from one keypad key to the next. */
export type PartEditor = ReturnType<typeof usePartEditor>['editor'];

/**
 * Tracks the part that the keys apply to, by default the uncollected one, and the field on the
 * keypad. Typed text changes only `preview` until closeField stores it.
 */
export function usePartEditor({ draft, terms }: OpenPayment) {
  const { receiptId } = draft;
  const { getState, actions } = useAppStore();
  const [selection, setSelection] = useState<Selection>({});
  const [question, setQuestion] = useState<Question | null>(null);

  const selectedPart = draft.parts.find(({ id }) => id === selection.partId);
  const part = selectedPart ?? findUncollectedPart(draft);
  const openedField = selectedPart && selection.field;
  // The permanent keypad of a tablet types into the default field without a tap on it.
  const keypadField = openedField ?? (part && getDefaultField(part, terms));

  const voucherLimitCents = useVoucherLimit(draft, selectedPart);
  const restCents = part ? calculatePartLimitCents(draft, terms.totalCents, part) : 0;
  const minCents = keypadField === 'charge' && part ? part.amountCents : 0;
  const maxCents = keypadField === 'amount' ? Math.min(restCents, voucherLimitCents) : Infinity;
  const input = useAmountInput(minCents, maxCents);
  const { text, cents, error, pressKey, resetText } = input;

  const removal: PartAction | undefined = part && { type: 'remove_part', partId: part.id };
  const typedAction =
    part && keypadField && text !== null && !error
      ? createFieldAction(part, keypadField, cents)
      : undefined;
  // An amount above its limit counts as nothing.
  const previewedAction = error === 'too_high' ? removal : typedAction;

  /** Applies `action` and returns true, or asks for its confirmation and returns false. */
  const requestAction = useStableCallback((action: PartAction): boolean => {
    // closeField may have changed the draft earlier in the same event handler.
    const currentDraft = selectOpenPayment(getState(), receiptId)?.draft ?? draft;
    const namedPart = currentDraft.parts.find(({ id }) => id === action.partId);
    const confirmation = findConfirmation(currentDraft, action, terms);
    if (namedPart && confirmation) setQuestion({ action, confirmation, part: namedPart });
    else actions.editPayment(receiptId, action);
    return confirmation === null;
  });

  /**
   * Stores valid text and discards other text, then applies nextSelection, if any. Returns false
   * if the text needs a confirmation, in which case the caller must not continue.
   */
  const closeField = useStableCallback((nextSelection?: Selection): boolean => {
    const isAbandoned = error === 'too_high' && part && isPartPrefilled(draft, terms, part);
    const action = isAbandoned ? removal : typedAction;
    const isClosed = !action || requestAction(action);
    resetText();
    setSelection((isClosed && nextSelection) || {});
    return isClosed;
  });

  const typeKey = useStableCallback((key: KeypadKey) => {
    pressKey(key);
    actions.renewPaymentLock(receiptId);
  });

  const answerQuestion = useStableCallback((isConfirmed: boolean) => {
    if (question && isConfirmed) actions.editPayment(receiptId, question.action);
    setQuestion(null);
  });

  const editor = {
    part,
    field: text === null ? openedField : keypadField,
    minCents,
    maxCents,
    isLimitedByVoucher: voucherLimitCents < restCents,
    question,
    commands: { typeKey, closeField, requestAction, answerQuestion },
  };
  const previewDraft = previewedAction ? previewAction(draft, previewedAction, terms) : draft;
  return { editor, preview: { input, draft: previewDraft } };
}
