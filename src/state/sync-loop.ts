import { match } from 'ts-pattern';
import type { CancelTimer } from '@/platform/clock';
import type { RegisterEvent } from '@/register/events';
import { PROTOCOL_VERSION, type RegisterClient } from '@/register/register-client';
import type { SyncError } from './app-state';
import { createCatalogLoader } from './catalog-loader';
import { createConnectionMonitor } from './connection-monitor';
import { applyReceipts, applyServerTime, applySnapshot, applyUiRelease } from './register-data';
import type { StoreContext } from './store-context';
import { getSyncError } from './sync-error';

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
  const { client } = options;
  const monitor = createConnectionMonitor(context, options.onOffline);
  const catalogLoader = createCatalogLoader(store, client);
  let loopController: AbortController | undefined;
  let streamController: AbortController | undefined;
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
      .with({ type: 'snapshot' }, ({ snapshot }) => {
        applySnapshot(context, snapshot);
        catalogLoader.announceVersion(snapshot.catalogVersion);
      })
      .with({ type: 'catalog.updated' }, ({ catalogVersion }) =>
        catalogLoader.announceVersion(catalogVersion),
      )
      .with({ type: 'ui.updated' }, ({ uiRelease }) => applyUiRelease(context, uiRelease))
      .exhaustive();
  }

  function handleResponse(signal: AbortSignal) {
    monitor.reportResponse();
    void catalogLoader.loadIfOutdated(signal);
    options.onResponse();
  }

  /** The address may now belong to another machine, which must not receive the token. */
  async function verifyRegister(signal: AbortSignal): Promise<SyncError | null> {
    const result = await client.getStatus(signal);
    if (!result.ok) {
      // This call carries no token, so a 401 does not mean that the token is revoked.
      return result.error.type === 'unauthorized' ? 'invalid_response' : getSyncError(result.error);
    }
    if (result.value.registerId !== options.registerId) return 'wrong_register';
    return result.value.protocolVersion === PROTOCOL_VERSION ? null : 'protocol_unsupported';
  }

  /** Resolves when the stream ends: with null if it delivered an event. */
  async function followStream(signal: AbortSignal): Promise<SyncError | null> {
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
    const { epoch } = store.getState();
    const result = await client.getSnapshot(etag, signal);
    if (!result.ok) return getSyncError(result.error);
    if (signal.aborted || store.getState().epoch !== epoch) return null;
    if (result.value) {
      etag = result.value.etag;
      applyRegisterEvent({ type: 'snapshot', snapshot: result.value.snapshot });
    }
    handleResponse(signal);
    return null;
  }

  /** Resolves with null if the stream or the poll delivered data. */
  async function attemptConnection(signal: AbortSignal, shouldPoll: boolean) {
    const statusError = await verifyRegister(signal);
    if (statusError || signal.aborted) return statusError;
    if (!shouldPoll) return followStream(signal);
    const [streamError, pollError] = await Promise.all([
      followStream(signal),
      pollSnapshot(signal),
    ]);
    return streamError && pollError;
  }

  async function runLoop(signal: AbortSignal) {
    let backoffMs = INITIAL_BACKOFF_MS;
    // The first attempt needs no poll: a stream starts with a snapshot.
    for (let attemptIndex = 0; !signal.aborted; attemptIndex += 1) {
      const pollInterval = waitForDelay(POLL_INTERVAL_MS);
      const error = await attemptConnection(signal, attemptIndex > 0);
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
