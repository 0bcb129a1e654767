import { calculateUnbookedCents } from '@/domain/payment/payment-draft';
import type { GetSession } from '@/state/session/session';
import type { StoreContext } from '@/state/store-context';
import { subscribeToReconnect } from '@/state/store-subscriptions';
import { callUntilAnswered } from './retried-call';

export type UnbookedReports = ReturnType<typeof createUnbookedReports>;

/**
 * Reports the sum of this device's cash and card parts for each receipt. Only a receipt with a
 * payment draft is reported, so a draft that failed to load never resets its sum to 0.
 */
export function createUnbookedReports(context: StoreContext, getSession: GetSession) {
  const { store, services, localChangesRepository } = context;
  const latestReportsByReceiptId = new Map<string, { answered: Promise<void> }>();

  /** unbookedRevision is persisted. The time keeps the revision increasing if that write has failed. */
  function createRevision(): number {
    const previousRevision = store.getState().localChanges.unbookedRevision;
    const revision = Math.max(previousRevision + 1, services.clock.getTimeMs());
    localChangesRepository.updateChanges((localChanges) => {
      localChanges.unbookedRevision = revision;
    });
    return revision;
  }

  /** A later report for the same receipt ends the retries of this one. */
  function sendReport(receiptId: string): void {
    const report = { answered: Promise.resolve() };
    const isLatest = () => latestReportsByReceiptId.get(receiptId) === report;
    latestReportsByReceiptId.set(receiptId, report);
    report.answered = callUntilAnswered(context, getSession, (client, epoch) => {
      const draft = store.getState().localChanges.paymentDrafts[receiptId];
      if (!draft || !isLatest()) return null;
      const amountCents = calculateUnbookedCents(draft);
      const revision = createRevision();
      return client.reportUnbookedPayment(receiptId, { amountCents, revision }, epoch);
    }).then(() => {
      if (isLatest()) latestReportsByReceiptId.delete(receiptId);
    });
  }

  // A restart loses the reports that were not answered yet, and a restored backup those that were.
  subscribeToReconnect(store, () => {
    const { localChanges, receipts } = store.getState();
    for (const draft of Object.values(localChanges.paymentDrafts)) {
      const hasEntries = Boolean(receipts[draft.receiptId]?.unbookedPayments.length);
      if (hasEntries || calculateUnbookedCents(draft) > 0) sendReport(draft.receiptId);
    }
  });

  return {
    sendReport,

    /** Resolves once the register has answered the latest report for receiptId. */
    async waitUntilReported(receiptId: string): Promise<void> {
      while (latestReportsByReceiptId.has(receiptId)) {
        await latestReportsByReceiptId.get(receiptId)?.answered;
      }
    },
  };
}
