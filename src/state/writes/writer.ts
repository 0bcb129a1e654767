import { isEqual } from 'es-toolkit/predicate/isEqual';
import { match } from 'ts-pattern';
import { findOperation, type PendingOp } from '@/domain/pending-op';
import { isFailureOf } from '@/domain/task';
import type { WriteResponse } from '@/domain/write';
import { createWriteRequest } from '@/domain/write-request';
import type { RegisterResult } from '@/register/errors';
import type { RegisterClient } from '@/register/register-client';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { createBackoff } from '@/state/sync/backoff';
import type { StoreContext } from '@/state/store-context';
import type { LocalChanges } from '@/state/storage/documents/local-changes';
import { getTimestamp } from '@/state/time';
import { recordConfirmation, recordRejection, recordSubmission } from './own-writes';
import { applyConfirmation } from './results/confirmation';
import { applyConflict, applyRefusal } from './results/rejection';

/** `not_sent`: the device is offline, the receipt has a pending write, or the storage failed. */
export type WriteOutcome = 'confirmed' | 'conflict' | 'refused' | 'unknown' | 'not_sent';

type WithoutGeneratedFields<Operation> = Operation extends PendingOp
  ? Omit<Operation, 'id' | 'epoch' | 'createdAt' | 'status'>
  : never;

export type WriteIntent = WithoutGeneratedFields<PendingOp>;

type ActiveRequest = { outcome: Promise<WriteOutcome>; controller: AbortController };

/** An unversioned write is blocked only by an equal one, such as the first tap of a double tap. */
function isBlocked(intent: WriteIntent, operations: PendingOp[]): boolean {
  if ('baseVersion' in intent) return findOperation(operations, intent.receiptId) !== undefined;
  return operations.some(
    ({ kind, receiptId, payload }) =>
      kind === intent.kind && receiptId === intent.receiptId && isEqual(payload, intent.payload),
  );
}

function addOperation(localChanges: LocalChanges, operation: PendingOp) {
  const { kind, receiptId } = operation;
  localChanges.operations.push(operation);
  if (kind === 'lines') delete localChanges.drafts[receiptId];
  // This attempt supersedes the failure notice of the previous one.
  localChanges.notices = localChanges.notices.filter(
    ({ notice }) => !isFailureOf(notice, kind, receiptId),
  );
}

/** The single write path: persist the operation, send it, then apply or resolve its result. */
export function createWriter(
  context: StoreContext,
  client: RegisterClient,
  onUnauthorized: () => void,
) {
  const { store, services, localChangesRepository } = context;
  const requestsByOperationId = new Map<string, ActiveRequest>();
  const resolveBackoff = createBackoff(services.clock);

  function markUnknown(operation: PendingOp, hasServerError = false): WriteOutcome {
    // The first resolve call of a write does not wait for the failures of an earlier one.
    if (operation.status === 'sending') resolveBackoff.clearFailures();
    localChangesRepository.updateChanges((localChanges) => {
      const stored = localChanges.operations.find(({ id }) => id === operation.id);
      if (!stored) return;
      stored.status = 'unknown';
      if (hasServerError) stored.hasServerError = true;
    });
    return 'unknown';
  }

  function applyResult(operation: PendingOp, result: RegisterResult<WriteResponse>): WriteOutcome {
    if (result.ok) {
      recordConfirmation(store, operation, result.value);
      applyConfirmation(context, operation, result.value);
      return 'confirmed';
    }
    return match(result.error)
      .returnType<WriteOutcome>()
      .with({ type: 'conflict' }, (error) => {
        recordRejection(store, operation);
        applyConflict(context, operation, error);
        return 'conflict';
      })
      .with({ type: 'refused' }, (error) => {
        recordRejection(store, operation);
        applyRefusal(context, operation, error);
        return 'refused';
      })
      .with({ type: 'unauthorized' }, () => {
        onUnauthorized();
        return markUnknown(operation);
      })
      .otherwise(({ type }) => markUnknown(operation, type === 'server_error'));
  }

  function startRequest(operation: PendingOp, method: 'sendWrite' | 'resolveWrite') {
    const { epoch } = store.getState();
    const controller = new AbortController();
    const outcome = client[method](createWriteRequest(operation), controller.signal).then(
      (result) => {
        requestsByOperationId.delete(operation.id);
        const isOutdated = controller.signal.aborted || store.getState().epoch !== epoch;
        return isOutdated ? markUnknown(operation) : applyResult(operation, result);
      },
    );
    requestsByOperationId.set(operation.id, { outcome, controller });
    return outcome;
  }

  async function resolveOperation(operation: PendingOp) {
    const outcome = await startRequest(operation, 'resolveWrite');
    // While the device cannot write, the sync loop's own backoff applies.
    if (outcome === 'unknown' && selectCanWrite(store.getState())) resolveBackoff.recordFailure();
    else resolveBackoff.clearFailures();
  }

  return {
    clearFailures: resolveBackoff.clearFailures,

    async submitWrite(intent: WriteIntent): Promise<WriteOutcome> {
      const state = store.getState();
      if (!selectCanWrite(state) || state.epoch === null) return 'not_sent';
      if (isBlocked(intent, state.localChanges.operations)) return 'not_sent';
      const operation: PendingOp = {
        ...intent,
        id: services.createId(),
        epoch: state.epoch,
        createdAt: getTimestamp(services.clock),
        status: 'sending',
      };
      const isPersisted = localChangesRepository.commitChanges((localChanges) =>
        addOperation(localChanges, operation),
      );
      if (!isPersisted) return 'not_sent';
      recordSubmission(store, operation);
      return startRequest(operation, 'sendWrite');
    },

    /** Returns the outcome of the pending write to `receiptId`, or null if there is none. */
    getPendingOutcome(receiptId: string): Promise<WriteOutcome> | null {
      const operation = findOperation(store.getState().localChanges.operations, receiptId);
      if (!operation) return null;
      const request = operation.status === 'sending' && requestsByOperationId.get(operation.id);
      return request ? request.outcome : Promise.resolve('unknown');
    },

    /** Calls resolveWrite for each operation that has no request in flight, never sendWrite. */
    resolvePendingOperations() {
      if (!resolveBackoff.canRetry()) return;
      for (const operation of store.getState().localChanges.operations) {
        if (!requestsByOperationId.has(operation.id)) void resolveOperation(operation);
      }
    },

    abortRequests() {
      resolveBackoff.clearFailures();
      for (const { controller } of requestsByOperationId.values()) controller.abort();
    },
  };
}
