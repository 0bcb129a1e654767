import { match } from 'ts-pattern';
import type { CancelTimer } from '@/platform/clock';
import type { RegisterEvent } from '@/register/events';
import type { RegisterClient } from '@/register/register-client';
import type { SyncError } from '@/state/app-state';
import { createCatalogLoader } from './catalog-loader';
import { createConnectionMonitor } from './connection-monitor';
import { applyReceipts, applyServerTime, applySnapshot, applyUiRelease } from './register-data';
import type { StoreContext } from '@/state/store-context';
import { getSyncError } from './sync-error';
import { verifyRegister } from '@/state/session/verify-register';

const STREAM_IDLE_TIMEOUT_MS = 2000;
const POLL_INTERVAL_MS = 2000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 15_000;

type SyncLoopOptions = {
  client: RegisterClient;
  registerId: string;
  /** Called after each valid event or poll. */
  onResponse(): void;
  onOffline(): void;
  onUnauthorized(): void;
};

/** Keeps the store equal to the register: an event stream, with polls while the stream is down. */
export function createSyncLoop(context: StoreContext, options: SyncLoopOptions) {
  const { store, services } = context;
  const { client, registerId } = options;
  const monitor = createConnectionMonitor(context, options.onOffline);
  const catalogLoader = createCatalogLoader(store, client);
  let loopController: AbortController | undefined;
  let streamController: AbortController | undefined;
  let pollController: AbortController | undefined;
  let cancelDelay: CancelTimer | undefined;
  let etag: string | null = null;

  /** Cancels the previous delay. A cancelled delay never resolves. */
  function waitForDelay(delayMs: number) {
    cancelDelay?.();
    return new Promise<void>((resolve) => {
      cancelDelay = services.clock.startTimer(delayMs, resolve);
    });
  }

  function applyRegisterEvent(event: RegisterEvent) {
    match(event)
      .with({ type: 'heartbeat' }, ({ serverTime }) => applyServerTime(context, serverTime))
      .with({ type: 'receipt.updated' }, ({ receipt }) => applyReceipts(context, [receipt]))
      .with({ type: 'receipt.malformed' }, () => streamController?.abort())
      .with({ type: 'snapshot' }, ({ snapshot }) => {
        applySnapshot(context, snapshot);
        catalogLoader.setRemoteVersion(snapshot.catalogVersion);
      })
      .with({ type: 'catalog.updated' }, ({ catalogVersion }) =>
        catalogLoader.setRemoteVersion(catalogVersion),
      )
      .with({ type: 'ui.updated' }, ({ uiRelease }) => applyUiRelease(context, uiRelease))
      .exhaustive();
  }

  function handleResponse(signal: AbortSignal) {
    monitor.reportResponse();
    void catalogLoader.loadIfOutdated(signal);
    options.onResponse();
  }

  /** No sequenceNumber orders catalogVersion and uiRelease, so a stream supersedes the polls. */
  function discardPolls() {
    pollController?.abort();
    etag = null;
  }

  /** Resolves when the stream ends: with null if it delivered an event. */
  async function consumeEventStream(signal: AbortSignal): Promise<SyncError | null> {
    const controller = new AbortController();
    streamController = controller;
    const startIdleTimer = () =>
      services.clock.startTimer(STREAM_IDLE_TIMEOUT_MS, () => controller.abort());
    let cancelIdleTimer = startIdleTimer();
    let streamEpoch = store.getState().epoch;
    let hasDelivered = false;

    const error = await client.streamEvents((event) => {
      // A poll has found another epoch, so this stream may describe the lost state.
      if (store.getState().epoch !== streamEpoch) controller.abort();
      if (controller.signal.aborted) return;
      if (!hasDelivered) discardPolls();
      cancelIdleTimer();
      cancelIdleTimer = startIdleTimer();
      applyRegisterEvent(event);
      streamEpoch = store.getState().epoch;
      hasDelivered = true;
      handleResponse(signal);
    }, controller.signal);

    cancelIdleTimer();
    if (!hasDelivered) return getSyncError(error);
    if (!signal.aborted) monitor.reportInterruption();
    return null;
  }

  async function pollSnapshot(signal: AbortSignal): Promise<SyncError | null> {
    const controller = new AbortController();
    pollController = controller;
    const result = await client.getSnapshot(etag, controller.signal);
    if (controller.signal.aborted) return null;
    if (!result.ok) return getSyncError(result.error);
    if (result.value) {
      etag = result.value.etag;
      applyRegisterEvent({ type: 'snapshot', snapshot: result.value.snapshot });
    }
    handleResponse(signal);
    return null;
  }

  /** Resolves with null if the stream or the poll delivered data. */
  async function attemptConnection(signal: AbortSignal, isFirstAttempt: boolean) {
    const statusError = await verifyRegister(client, registerId, signal);
    if (signal.aborted) return null;
    if (statusError) {
      // An unidentified machine has answered, and a write would send it the token.
      if (statusError !== 'unreachable' && statusError !== 'timeout') monitor.enterOffline();
      return statusError;
    }
    if (isFirstAttempt) {
      // A stream starts with a snapshot, so a poll is needed only if the stream fails.
      const streamError = await consumeEventStream(signal);
      return streamError && !signal.aborted ? pollSnapshot(signal) : null;
    }
    const [streamError, pollError] = await Promise.all([
      consumeEventStream(signal),
      pollSnapshot(signal),
    ]);
    return streamError && pollError;
  }

  async function runLoop(signal: AbortSignal) {
    let backoffMs = INITIAL_BACKOFF_MS;
    for (let attemptIndex = 0; !signal.aborted; attemptIndex += 1) {
      const pollInterval = waitForDelay(POLL_INTERVAL_MS);
      const error = await attemptConnection(signal, attemptIndex === 0);
      if (signal.aborted) return;
      if (error === 'unauthorized') return options.onUnauthorized();
      if (error) {
        monitor.reportInterruption();
        monitor.reportError(error);
        await waitForDelay(backoffMs);
        backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      } else {
        backoffMs = INITIAL_BACKOFF_MS;
        await pollInterval;
      }
    }
  }

  function stopSync() {
    loopController?.abort();
    streamController?.abort();
    pollController?.abort();
    cancelDelay?.();
    monitor.stopMonitoring();
  }

  return {
    stopSync,

    /** Connects at once. Writes wait until the new connection has delivered a snapshot. */
    restartSync() {
      stopSync();
      loopController = new AbortController();
      monitor.startMonitoring();
      void runLoop(loopController.signal);
    },
  };
}
