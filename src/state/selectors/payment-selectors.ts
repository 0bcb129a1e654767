import { isEqual } from 'es-toolkit/predicate/isEqual';
import { weakMapMemoize } from 'reselect';
import type { Catalog } from '@/domain/catalog/catalog';
import { listHeldLines } from '@/domain/service/line-groups';
import type { Receipt } from '@/domain/order/receipt';
import { EURO_CASH_UNITS } from '@/domain/payment/cash-units';
import { calculateLastChangeCents } from '@/domain/payment/figures';
import { findPaymentError, type PaymentPart } from '@/domain/payment/payment';
import {
  createPaymentDraft,
  findUncollectedPart,
  listNonEmptyParts,
  type DraftPart,
  type PaymentDraft,
  type PaymentTerms,
} from '@/domain/payment/payment-draft';
import { findUnbookedWarning, type UnbookedWarning } from '@/domain/payment/unbooked-warning';
import type { AppState } from '@/state/app-state';
import { selectCanWrite, selectLockStatus, selectOperation } from './status-selectors';

/** The input of the payment rules for an open receipt. */
export type OpenPayment = { receipt: Receipt; draft: PaymentDraft; terms: PaymentTerms };

/** Why the payment cannot be sent now, whatever its parts are. */
type FinishBlocker = 'pending' | 'offline' | 'locked';

export type PayFormState =
  | { status: 'editing'; payment: OpenPayment; blocker: FinishBlocker | null }
  | { status: 'sending'; payment: OpenPayment };

export type PayState =
  | PayFormState
  | { status: 'paid' }
  /** Finish has had no answer. The register may or may not have booked `parts`. */
  | { status: 'unknown'; parts: PaymentPart[]; changeCents: number }
  | { status: 'warning'; warning: UnbookedWarning }
  | { status: 'negative_total'; totalCents: number }
  | { status: 'closed' };

const buildOpenPayment = weakMapMemoize(
  (receipt: Receipt, draft: PaymentDraft | undefined, catalog: Catalog | null): OpenPayment => ({
    receipt,
    draft: draft ?? createPaymentDraft(receipt),
    terms: {
      totalCents: receipt.totalCents,
      cashIncrementCents: (catalog ?? EURO_CASH_UNITS).cashIncrementCents,
      allowsTips: catalog?.capabilities.includes('tips') ?? false,
    },
  }),
);

const findMemoizedWarning = weakMapMemoize(findUnbookedWarning);

/** The result keeps its identity until the receipt, its payment draft or the catalog changes. */
export function selectOpenPayment(state: AppState, receiptId: string): OpenPayment | null {
  const receipt = state.receipts[receiptId];
  const draft = state.localChanges.paymentDrafts[receiptId];
  return receipt ? buildOpenPayment(receipt, draft, state.catalog) : null;
}

/** The held lines that Pay names before the first part, because the payment will fire them. */
export function listLinesToFire({ receipt, draft }: OpenPayment) {
  return draft.parts.length === 0 ? listHeldLines(receipt.lines) : [];
}

export function selectUncollectedPart(state: AppState, receiptId: string): DraftPart | undefined {
  const draft = state.localChanges.paymentDrafts[receiptId];
  return draft && findUncollectedPart(draft);
}

export function selectHasPaymentParts(state: AppState, receiptId: string): boolean {
  return listNonEmptyParts(state.localChanges.paymentDrafts[receiptId]).length > 0;
}

/** From Finish until its outcome is known, the parts cannot be edited. */
export function selectHasPendingPayment(state: AppState, receiptId: string): boolean {
  return selectOperation(state, receiptId)?.kind === 'pay';
}

export function selectUnbookedWarning(state: AppState, receiptId: string): UnbookedWarning | null {
  const receipt = state.receipts[receiptId];
  const draft = state.localChanges.paymentDrafts[receiptId];
  return receipt ? findMemoizedWarning(receipt, state.pairing.connection?.id, draft) : null;
}

/** Returns the warning that the waiter must answer before Pay, Split or Move. */
export function selectUnacceptedWarning(
  state: AppState,
  receiptId: string,
): UnbookedWarning | null {
  const warning = selectUnbookedWarning(state, receiptId);
  return isEqual(warning, state.acceptedWarnings[receiptId]) ? null : warning;
}

/** True while an unbooked payment, of this device or another, blocks Split and Move. */
export function selectIsBlockedByPayment(state: AppState, receiptId: string): boolean {
  return (
    selectHasPaymentParts(state, receiptId) || selectUnacceptedWarning(state, receiptId) !== null
  );
}

function selectFinishBlocker(state: AppState, receiptId: string): FinishBlocker | null {
  if (selectOperation(state, receiptId)) return 'pending';
  if (!selectCanWrite(state)) return 'offline';
  return selectLockStatus(state, receiptId) === 'foreign' ? 'locked' : null;
}

/** Compare the result shallowly. */
export function selectPayState(state: AppState, receiptId: string): PayState {
  const operation = selectOperation(state, receiptId);
  if (operation?.kind === 'pay') {
    const draft = state.localChanges.paymentDrafts[receiptId];
    // The event that closes the receipt can precede the response.
    const receipt = state.ownWrites[receiptId]?.baseReceipt;
    if (receipt && operation.status === 'sending') {
      return { status: 'sending', payment: buildOpenPayment(receipt, draft, state.catalog) };
    }
    const { parts } = operation.payload;
    return { status: 'unknown', parts, changeCents: calculateLastChangeCents(draft) };
  }
  const { paymentResults } = state.localChanges;
  const isPaid = paymentResults.some((result) => result.payment.receiptId === receiptId);
  if (isPaid) return { status: 'paid' };
  const payment = selectOpenPayment(state, receiptId);
  if (!payment) return { status: 'closed' };

  const warning = selectUnacceptedWarning(state, receiptId);
  if (warning) return { status: 'warning', warning };
  const { totalCents } = payment.terms;
  if (totalCents < 0 && !selectHasPaymentParts(state, receiptId)) {
    return { status: 'negative_total', totalCents };
  }
  return { status: 'editing', payment, blocker: selectFinishBlocker(state, receiptId) };
}

export function selectCanFinish(state: AppState, receiptId: string): boolean {
  const payState = selectPayState(state, receiptId);
  if (payState.status !== 'editing' || payState.blocker) return false;
  const { terms, draft } = payState.payment;
  return findPaymentError(terms.totalCents, draft.parts) === null;
}
