import { rebaseDraft } from '@/domain/order/draft/draft';
import { capCorrections } from '@/domain/order/draft/merge';
import { listHeldLines } from '@/domain/service/line-groups';
import { NEW_RECEIPT_VERSION, type Receipt } from '@/domain/order/receipt';
import { listLostReceipts } from '@/domain/order/lost-receipts';
import { listReopenedPayments } from '@/domain/shift/reopened-payments';
import { selectIsReceiptMalformed } from '@/state/selectors/table-selectors';
import { disableAutoSend } from '@/state/storage/local-changes-repository';
import type { StoreContext } from '@/state/store-context';

/** Call once the store has the receipts of a new epoch. `previousReceipts` are those before it. */
export function recordRegisterReset(context: StoreContext, previousReceipts: Receipt[]): void {
  const { store, services, localChangesRepository } = context;
  const state = store.getState();
  const lostReceipts = listLostReceipts(previousReceipts, state.receipts);
  const reopenedPayments = listReopenedPayments(
    state.shift.entries,
    state.receipts,
    state.clockOffsetMs,
  );

  localChangesRepository.updateChanges((localChanges) => {
    // No other device has changed these receipts, so their drafts must not report a conflict.
    for (const draft of Object.values(state.localChanges.drafts)) {
      const { receiptId, baseVersion, autoSendBlocker } = draft;
      const receipt = state.receipts[receiptId];
      if (baseVersion === NEW_RECEIPT_VERSION || autoSendBlocker === 'conflict') continue;
      if (receipt) {
        localChanges.drafts[receiptId] = {
          ...rebaseDraft(capCorrections(draft, receipt), receipt),
          closureCause: undefined,
        };
      } else if (!selectIsReceiptMalformed(state, receiptId)) {
        localChanges.drafts[receiptId] = { closureCause: 'register_reset', ...draft };
      }
    }
    disableAutoSend(localChanges);
    // The result of a reopened receipt would make Pay close at once. The notice replaces it.
    localChanges.paymentResults = localChanges.paymentResults.filter(
      ({ payment }) => !state.receipts[payment.receiptId],
    );
    localChanges.restoredHeldLineIds = Object.values(state.receipts)
      .flatMap(({ lines }) => listHeldLines(lines))
      .map(({ id }) => id);
    localChanges.notices.push({
      id: services.createId(),
      notice: { type: 'register_reset', lostReceipts, reopenedPayments },
    });
  });
}
