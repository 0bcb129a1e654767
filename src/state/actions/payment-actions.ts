import { omit } from 'es-toolkit/object/omit';
import {
  calculateUnbookedCents,
  createPaymentDraft,
  findUncollectedPart,
  isPartEmpty,
  listCollectedParts,
  listNonEmptyParts,
  type DirectMethod,
  type DraftPart,
} from '@/domain/payment/payment-draft';
import {
  reducePayment,
  type PaymentAction,
  type VoucherApplication,
} from '@/domain/payment/payment-reducer';
import type { UnbookedWarning } from '@/domain/payment/unbooked-warning';
import type { VoucherCheck } from '@/domain/payment/voucher';
import { payPayloadSchema, type PayPayload } from '@/domain/write';
import type { RegisterResult } from '@/register/errors';
import {
  selectCanFinish,
  selectHasPaymentParts,
  selectHasPendingPayment,
  selectOpenPayment,
} from '@/state/selectors/payment-selectors';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import type { GetSession } from '@/state/session/session';
import type { StoreContext } from '@/state/store-context';
import { createReceiptLocks } from '@/state/writes/receipt-locks';
import { createUnbookedReports } from '@/state/writes/unbooked-reports';
import type { WriteOutcome } from '@/state/writes/writer';

/** Parsing strips the fields that only the draft uses. */
function createPayload(parts: DraftPart[]): PayPayload {
  return payPayloadSchema.parse({ parts });
}

export function createPaymentActions(context: StoreContext, getSession: GetSession) {
  const { store, services, localChangesRepository } = context;
  const reports = createUnbookedReports(context, getSession);
  const locks = createReceiptLocks(context, getSession, reports);
  const getDraft = (receiptId: string) => store.getState().localChanges.paymentDrafts[receiptId];

  function editPayment(receiptId: string, action: PaymentAction) {
    const payment = selectOpenPayment(store.getState(), receiptId);
    if (!payment || selectHasPendingPayment(store.getState(), receiptId)) return;
    const { receipt, draft, terms } = payment;
    const nextDraft = reducePayment(draft, action, terms);
    localChangesRepository.updateChanges((localChanges) => {
      const { tableId, version } = receipt;
      localChanges.paymentDrafts[receiptId] = { ...nextDraft, tableId, baseVersion: version };
    });
    locks.renewLock(receiptId);
    if (calculateUnbookedCents(nextDraft) !== calculateUnbookedCents(draft)) {
      reports.sendReport(receiptId);
    }
  }

  /** An acceptance lasts until Pay, Split or Move closes. */
  function resetWarning(receiptId: string) {
    const { acceptedWarnings } = store.getState();
    if (acceptedWarnings[receiptId]) {
      store.setState({ acceptedWarnings: omit(acceptedWarnings, [receiptId]) });
    }
  }

  /** The empty draft remains, so that its sum of 0 is reported after a restart too. */
  function clearPaymentDraft(receiptId: string) {
    const receipt = store.getState().receipts[receiptId];
    if (!receipt || !getDraft(receiptId)) return;
    localChangesRepository.updateChanges((localChanges) => {
      localChanges.paymentDrafts[receiptId] = createPaymentDraft(receipt);
    });
  }

  return {
    editPayment,
    resetWarning,

    /** Call on entering Pay. */
    openPayment: locks.acquireLock,

    /** Call on an input that does not edit the draft yet, such as a keypad key. */
    renewPaymentLock: locks.renewLock,

    /** Call on leaving Pay. It keeps every part that has an amount or a tip. */
    closePayment(receiptId: string) {
      const lastPart = getDraft(receiptId)?.parts.at(-1);
      if (!selectHasPaymentParts(store.getState(), receiptId)) clearPaymentDraft(receiptId);
      else if (lastPart && isPartEmpty(lastPart)) {
        editPayment(receiptId, { type: 'remove_part', partId: lastPart.id });
      }
      locks.releaseLock(receiptId);
      resetWarning(receiptId);
    },

    /** Allows Pay, Split or Move for as long as the receipt's warning equals `warning`. */
    acceptWarning(receiptId: string, warning: UnbookedWarning) {
      const acceptedWarnings = { ...store.getState().acceptedWarnings, [receiptId]: warning };
      store.setState({ acceptedWarnings });
    },

    addPaymentPart(receiptId: string, method: DirectMethod) {
      editPayment(receiptId, { type: 'choose_method', newPartId: services.createId(), method });
    },

    applyVoucher(receiptId: string, voucher: VoucherApplication) {
      editPayment(receiptId, { type: 'apply_voucher', newPartId: services.createId(), voucher });
    },

    /** Checks `code` beside the collected parts, except the part editedPartId that holds it. */
    async checkVoucher(
      receiptId: string,
      code: string,
      editedPartId?: string,
    ): Promise<RegisterResult<VoucherCheck>> {
      const session = getSession();
      if (!session || !selectCanWrite(store.getState())) {
        return { ok: false, error: { type: 'unreachable' } };
      }
      locks.renewLock(receiptId);
      const draft = getDraft(receiptId);
      const parts = draft ? listCollectedParts(draft).filter(({ id }) => id !== editedPartId) : [];
      return session.client.checkVoucher({ receiptId, code, ...createPayload(parts) });
    },

    async finishPayment(receiptId: string): Promise<WriteOutcome> {
      const payment = selectOpenPayment(store.getState(), receiptId);
      const session = getSession();
      if (!session || !payment || !selectCanFinish(store.getState(), receiptId)) return 'not_sent';
      const part = findUncollectedPart(payment.draft);
      if (part) editPayment(receiptId, { type: 'collect_part', partId: part.id });
      return session.writer.submitWrite({
        kind: 'pay',
        receiptId,
        tableId: payment.receipt.tableId,
        baseVersion: payment.receipt.version,
        payload: createPayload(listNonEmptyParts(payment.draft)),
      });
    },

    dismissPaymentResult(receiptId: string) {
      localChangesRepository.updateChanges((localChanges) => {
        localChanges.paymentResults = localChanges.paymentResults.filter(
          ({ payment }) => payment.receiptId !== receiptId,
        );
      });
    },
  };
}
