import { hasChanges } from '@/domain/order/draft/draft';
import { isVersioned } from '@/domain/pending-op';
import type { LocalChanges } from '@/state/storage/documents/local-changes';

/** True if `localChanges` holds an order, a payment or a notice that the register does not have. */
export function hasUnsentData(localChanges: LocalChanges): boolean {
  const { drafts, paymentDrafts, operations, notices } = localChanges;
  return (
    Object.values(drafts).some(hasChanges) ||
    Object.values(paymentDrafts).some(({ parts }) => parts.length > 0) ||
    operations.length + notices.length > 0
  );
}

/** Returns the versioned operations, then the drafts that have changes. */
export function listReceiptEdits({ operations, drafts }: LocalChanges) {
  return [...operations.filter(isVersioned), ...Object.values(drafts).filter(hasChanges)];
}
