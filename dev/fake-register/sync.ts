import type { ResumePoint, Snapshot } from '@/domain/snapshot';
import type { RegisterEvent } from '@/register/events';
import { expireLocks } from './payment/locks';
import { getTimestamp, type EventStream, type RegisterState } from './register-state';

const HEARTBEAT_INTERVAL_MS = 1000;

/** A delta of this many receipts is small, even if the whole snapshot is smaller. */
const SMALL_DELTA_RECEIPT_COUNT = 20;

function createWholeSnapshot(state: RegisterState): Snapshot {
  return {
    epoch: state.epoch,
    sequenceNumber: state.sequenceNumber,
    serverTime: getTimestamp(state),
    catalogVersion: state.catalog.catalogVersion,
    uiRelease: state.uiRelease,
    receipts: [...state.activeReceiptsById.values()],
    stockCounts: state.stockCounts,
  };
}

function canResume(state: RegisterState, { epoch, sequenceNumber }: ResumePoint): boolean {
  return (
    state.switches.canResume && epoch === state.epoch && sequenceNumber <= state.sequenceNumber
  );
}

/** Returns the delta since `resumePoint`, unless that is unknown or larger than the whole snapshot. */
function createSnapshot(state: RegisterState, resumePoint?: ResumePoint): Snapshot {
  const snapshot = createWholeSnapshot(state);
  if (!resumePoint || !canResume(state, resumePoint)) return snapshot;
  const baseSequenceNumber = resumePoint.sequenceNumber;
  const receipts = [...state.receiptsById.values()].filter(
    ({ sequenceNumber }) => sequenceNumber > baseSequenceNumber,
  );
  const maxReceiptCount = Math.max(snapshot.receipts.length, SMALL_DELTA_RECEIPT_COUNT);
  return receipts.length > maxReceiptCount
    ? snapshot
    : { ...snapshot, baseSequenceNumber, receipts };
}

/** Returns null if knownEtag identifies the current snapshot. */
export function getChangedSnapshot(
  state: RegisterState,
  knownEtag: string | null,
  resumePoint?: ResumePoint,
) {
  // Every change to the snapshot, except to serverTime, publishes an event.
  const etag = `"${state.epoch}.${state.publishedEventCount}"`;
  return etag === knownEtag ? null : { snapshot: createSnapshot(state, resumePoint), etag };
}

/** Sends a snapshot, then every event. Resolves when `signal` aborts or the register ends the stream. */
export function streamEvents(
  state: RegisterState,
  deviceId: string,
  onEvent: (event: RegisterEvent) => void,
  signal: AbortSignal,
  resumePoint?: ResumePoint,
): Promise<void> {
  return new Promise((resolve) => {
    const stream: EventStream = { deviceId, sendEvent, closeStream };
    let cancelHeartbeat = state.clock.startTimer(HEARTBEAT_INTERVAL_MS, sendHeartbeat);

    function sendEvent(event: RegisterEvent) {
      // Deferred, so that onEvent cannot call the register in the middle of a write.
      void Promise.resolve().then(() => {
        if (!signal.aborted) onEvent(event);
      });
    }

    function sendHeartbeat() {
      expireLocks(state);
      sendEvent({ type: 'heartbeat', serverTime: getTimestamp(state) });
      cancelHeartbeat = state.clock.startTimer(HEARTBEAT_INTERVAL_MS, sendHeartbeat);
    }

    function closeStream() {
      cancelHeartbeat();
      state.streams.delete(stream);
      signal.removeEventListener('abort', closeStream);
      resolve();
    }

    state.streams.add(stream);
    signal.addEventListener('abort', closeStream);
    sendEvent({ type: 'snapshot', snapshot: createSnapshot(state, resumePoint) });
  });
}
