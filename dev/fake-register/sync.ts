import type { Snapshot } from '@/domain/snapshot';
import type { RegisterEvent } from '@/register/events';
import { expireLocks } from './payment/locks';
import { getTimestamp, type EventStream, type RegisterState } from './register-state';

const HEARTBEAT_INTERVAL_MS = 1000;

function createSnapshot(state: RegisterState): Snapshot {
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

/** Returns null if knownEtag identifies the current snapshot. */
export function getChangedSnapshot(state: RegisterState, knownEtag: string | null) {
  // Every change to the snapshot, except to serverTime, publishes an event.
  const etag = `"${state.epoch}.${state.publishedEventCount}"`;
  return etag === knownEtag ? null : { snapshot: createSnapshot(state), etag };
}

/** Sends a snapshot, then every event. Resolves when `signal` aborts or the register ends the stream. */
export function streamEvents(
  state: RegisterState,
  deviceId: string,
  onEvent: (event: RegisterEvent) => void,
  signal: AbortSignal,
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
    sendEvent({ type: 'snapshot', snapshot: createSnapshot(state) });
  });
}
