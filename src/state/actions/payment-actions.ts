import {
  addMethodPart,
  addVoucherPart,
  createPaymentDraft,
  listCountedParts,
  listRetainedParts,
  markPartsTouched,
  shareEvenly,
  updatePart,
  type DirectMethod,
  type DraftPart,
  type PartChanges,
  type PaymentDraft,
  type VoucherApplication,
} from '@/domain/payment/payment-draft';
import { isCardPart } from '@/domain/payment/payment';
import type { VoucherCheck } from '@/domain/payment/voucher';
import { payPayloadSchema, type PayPayload } from '@/domain/write';
import type { RegisterResult } from '@/register/errors';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { createReceiptLocks } from '@/state/writes/receipt-locks';
import {
  selectCanWrite,
  selectFinishBlocker,
  selectOperation,
} from '@/state/selectors/status-selectors';
import type { GetSession } from '@/state/session/session';
import type { StoreContext } from '@/state/store-context';
import type { WriteOutcome } from '@/state/writes/writer';

type PaymentEdit = (draft: PaymentDraft, totalCents: number) => PaymentDraft;

/** Parsing strips the fields that only the draft uses. */
function createPayload(parts: DraftPart[]): PayPayload {
  return payPayloadSchema.parse({ parts });
}

export function createPaymentActions(context: StoreContext, getSession: GetSession) {
  const { store, services, localChangesRepository } = context;
  const locks = createReceiptLocks(context, getSession);

  /** Parts are frozen from Finish until the outcome is known. */
  function hasPendingPayment(receiptId: string) {
    return selectOperation(store.getState(), receiptId)?.kind === 'pay';
  }

  function editPayment(receiptId: string, applyEdit: PaymentEdit) {
    const state = store.getState();
    const receipt = state.receipts[receiptId];
    if (!receipt || hasPendingPayment(receiptId)) return;
    const draft = state.localChanges.paymentDrafts[receiptId] ?? createPaymentDraft(receipt);
    const { parts, guestCount } = applyEdit(draft, receipt.totalCents);
    localChangesRepository.updateChanges((localChanges) => {
      localChanges.paymentDrafts[receiptId] = { ...createPaymentDraft(receipt), parts, guestCount };
    });
  }

  function discardPayment(receiptId: string) {
    if (hasPendingPayment(receiptId)) return;
    localChangesRepository.updateChanges((localChanges) => {
      delete localChanges.paymentDrafts[receiptId];
    });
  }

  function getRetainedParts(receiptId: string) {
    const { localChanges, receipts } = store.getState();
    return listRetainedParts(
      localChanges.paymentDrafts[receiptId],
      receipts[receiptId]?.totalCents ?? 0,
    );
  }

  return {
    discardPayment,

    /** Call on entering Pay. */
    openPayment: locks.acquireLock,

    /** Requests the lock of the current visit to Pay again. */
    renewPaymentLock: locks.renewLock,

    /** Call on leaving Pay. Parts that the guest may already have paid are kept. */
    closePayment(receiptId: string) {
      // The lock keeps warning other devices while the outcome is unknown.
      if (hasPendingPayment(receiptId)) return;
      locks.releaseLock(receiptId);
      const state = store.getState();
      const draft = state.localChanges.paymentDrafts[receiptId];
      const parts = listCountedParts(draft);
      // Untouched cash is a wrong tap, unless an outage prevented Finish.
      const mayBePaid =
        parts.some((part) => isCardPart(part) || !selectCanWrite(state)) ||
        getRetainedParts(receiptId).length > 0;
      if (!draft || !mayBePaid) return discardPayment(receiptId);
      localChangesRepository.updateChanges((localChanges) => {
        localChanges.paymentDrafts[receiptId] = markPartsTouched(draft);
      });
    },

    addPaymentPart(receiptId: string, method: DirectMethod) {
      const part = { id: services.createId(), method };
      editPayment(receiptId, (draft, totalCents) => addMethodPart(draft, totalCents, part));
      locks.renewLock(receiptId);
    },

    applyVoucher(receiptId: string, voucher: VoucherApplication) {
      const part = { id: services.createId(), ...voucher };
      editPayment(receiptId, (draft, totalCents) => addVoucherPart(draft, totalCents, part));
      locks.renewLock(receiptId);
    },

    updatePaymentPart(receiptId: string, partId: string, changes: PartChanges) {
      const hasTips = selectHasCapability(store.getState(), 'tips');
      const allowedChanges = hasTips ? changes : { ...changes, tipCents: undefined };
      editPayment(receiptId, (draft, totalCents) =>
        updatePart(draft, totalCents, partId, allowedChanges),
      );
    },

    removePaymentPart(receiptId: string, partId: string) {
      editPayment(receiptId, (draft) => ({
        ...draft,
        parts: draft.parts.filter(({ id }) => id !== partId),
      }));
    },

    setGuestCount(receiptId: string, guestCount: number | null) {
      editPayment(receiptId, (draft, totalCents) => shareEvenly(draft, totalCents, guestCount));
    },

    async checkVoucher(receiptId: string, code: string): Promise<RegisterResult<VoucherCheck>> {
      const session = getSession();
      if (!session || !selectCanWrite(store.getState())) {
        return { ok: false, error: { type: 'unreachable' } };
      }
      const { parts } = createPayload(getRetainedParts(receiptId));
      return session.client.checkVoucher({ receiptId, code, parts });
    },

    async finishPayment(receiptId: string): Promise<WriteOutcome> {
      const state = store.getState();
      const receipt = state.receipts[receiptId];
      const session = getSession();
      if (!session || !receipt || selectFinishBlocker(state, receiptId)) return 'not_sent';
      editPayment(receiptId, markPartsTouched);
      return session.writer.submitWrite({
        kind: 'pay',
        receiptId,
        tableId: receipt.tableId,
        baseVersion: receipt.version,
        payload: createPayload(listCountedParts(state.localChanges.paymentDrafts[receiptId])),
      });
    },
  };
}
