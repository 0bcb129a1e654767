import type { PersistentNotice } from '@/domain/notice';
import type { PendingOp } from '@/domain/pending-op';
import type { LocalChanges } from '@/state/storage/documents/local-changes';
import type { StoreContext } from '@/state/store-context';

/** Removes `operation` and calls `recordResult` in one storage write, so a kill cannot separate them. */
export function completeOperation(
  { localChangesRepository }: StoreContext,
  operation: PendingOp,
  recordResult: (localChanges: LocalChanges) => void,
): void {
  localChangesRepository.updateChanges((localChanges) => {
    localChanges.operations = localChanges.operations.filter(({ id }) => id !== operation.id);
    recordResult(localChanges);
  });
}

/** The notice gets `operation.id`, so call this at most once for each operation. */
export function addNotice(
  localChanges: LocalChanges,
  operation: PendingOp,
  notice: PersistentNotice,
): void {
  localChanges.notices.push({ id: operation.id, notice });
}
