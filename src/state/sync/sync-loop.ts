import { match } from 'ts-pattern';
import type { ResumePoint } from '@/domain/snapshot';
import type { CancelTimer } from '@/platform/clock';
import type { RegisterError } from '@/register/errors';
import type { RegisterEvent } from '@/register/events';
import type { RegisterClient } from '@/register/register-client';
import type { SyncError } from '@/state/app-state';
import type { StoreContext } from '@/state/store-context';
import { createBackoff } from './backoff';
import { createCatalogLoader } from './catalog-loader';
import { createConnectionMonitor } from './connection-monitor';
import { applyRegisterEvent } from './register-data';
import { advanceResumePoint } from './resume-point';
import { consumeEventStream } from './stream-consumer';
import { diagnoseError } from './sync-error';

const POLL_INTERVAL_MS = 2000;

/** A delta can cause these errors, so a whole snapshot may succeed. */
const DELTA_ERROR_TYPES: RegisterError['type'][] = ['invalid_response', 'response_too_large'];

/**
 * Each state makes one request or waits, so a poll never competes with the stream.
 *
 * streaming   -> waiting, once the stream has ended
 * waiting     -> polling, POLL_INTERVAL_MS after the previous poll
 * polling     -> streaming if its backoff and hasAllReceiptIds allow it, else waiting;
 *                reloading if a delta may have caused its error, else backing_off
 * reloading   -> as polling, which it repeats without a resume point
 * backing_off -> streaming
 * any state   -> stopped, by stopSync or by a 401 to a poll
 */
type RunningState =
  | { name: 'streaming' }
  | { name: 'waiting' }
  | { name: 'polling' }
  | { name: 'reloading' }
  | { name: 'backing_off'; error: SyncError };

type SyncState = RunningState | { name: 'stopped' };

type SyncLoopOptions = {
  client: RegisterClient;
  /** Called after each valid event or poll. */
  onResponse(): void;
  onOffline(): void;
  onUnauthorized(): void;
};

/** Keeps the store equal to the register: an event stream, with polls while the stream is down. */
export function createSyncLoop(context: StoreContext, options: SyncLoopOptions) {
  const { client } = options;
  const { clock } = context.services;
  const monitor = createConnectionMonitor(context, options.onOffline);
  const catalogLoader = createCatalogLoader(context, client);
  const connectionBackoff = createBackoff(clock);
  const streamBackoff = createBackoff(clock);
  let controller: AbortController | undefined;
  let cancelDelay: CancelTimer | undefined;
  /** Resolves when the next poll may start. */
  let pollDelay = Promise.resolve();
  let etag: string | null = null;
  /** Not cached, so a launch gets a whole snapshot: another UI version may have parsed the cache. */
  let resumePoint: ResumePoint | undefined;

  /** Cancels the previous delay. A cancelled delay never resolves. */
  function startDelay(delayMs: number) {
    cancelDelay?.();
    return new Promise<void>((resolve) => {
      cancelDelay = clock.startTimer(delayMs, resolve);
    });
  }

  /** No event can refer to a receipt without an id, so only polls keep it current. */
  function hasAllReceiptIds() {
    return context.store.getState().malformedReceipts.every(({ id }) => id !== null);
  }

  /** A register can repair a malformed receipt without a change, which a delta would omit. */
  function findUsableResumePoint() {
    return context.store.getState().malformedReceipts.length === 0 ? resumePoint : undefined;
  }

  function applyEvent(event: RegisterEvent) {
    applyRegisterEvent(context, event, resumePoint);
    resumePoint = advanceResumePoint(resumePoint, event);
    catalogLoader.trackRemoteVersion(event);
  }

  function handleResponse(signal: AbortSignal) {
    connectionBackoff.clearFailures();
    monitor.reportResponse();
    void catalogLoader.loadIfOutdated(signal);
    options.onResponse();
  }

  /** The cause of the stream's end is not reported: if it lasts, the next poll has it too. */
  async function consumeStream(signal: AbortSignal): Promise<SyncState> {
    const eventCount = await consumeEventStream(client, {
      clock,
      signal,
      resumePoint: findUsableResumePoint(),
      onProgress: monitor.reportProgress,
      canContinue: hasAllReceiptIds,
      onEvent(event) {
        etag = null;
        applyEvent(event);
        handleResponse(signal);
      },
    });
    if (signal.aborted) return { name: 'stopped' };
    if (eventCount > 0) monitor.reportInterruption();
    // The first event is the snapshot. A stream that ends there would only repeat its download.
    if (eventCount > 1) streamBackoff.clearFailures();
    else streamBackoff.recordFailure();
    return { name: 'waiting' };
  }

  async function waitForPollInterval(): Promise<SyncState> {
    await pollDelay;
    return { name: 'polling' };
  }

  async function handlePollError(error: RegisterError, signal: AbortSignal): Promise<SyncState> {
    if (error.type !== 'unauthorized') {
      return { name: 'backing_off', error: await diagnoseError(client, error, signal) };
    }
    options.onUnauthorized();
    return { name: 'stopped' };
  }

  async function pollSnapshot(
    signal: AbortSignal,
    requestedPoint?: ResumePoint,
  ): Promise<SyncState> {
    pollDelay = startDelay(POLL_INTERVAL_MS);
    const result = await client.getSnapshot(etag, signal, {
      resumePoint: requestedPoint,
      onProgress: monitor.reportProgress,
    });
    if (signal.aborted) return { name: 'stopped' };
    if (!result.ok) {
      const isDeltaError = requestedPoint && DELTA_ERROR_TYPES.includes(result.error.type);
      return isDeltaError ? { name: 'reloading' } : handlePollError(result.error, signal);
    }
    if (result.value) {
      etag = result.value.etag;
      applyEvent({ type: 'snapshot', snapshot: result.value.snapshot });
    }
    handleResponse(signal);
    const canStream = streamBackoff.canRetry() && hasAllReceiptIds();
    return canStream ? { name: 'streaming' } : { name: 'waiting' };
  }

  async function waitForBackoff(error: SyncError): Promise<SyncState> {
    monitor.reportError(error);
    pollDelay = startDelay(connectionBackoff.recordFailure());
    await pollDelay;
    // The poll has failed too, so the failures of the stream were those of the connection.
    streamBackoff.clearFailures();
    return { name: 'streaming' };
  }

  /** Resolves with the next state. */
  function runState(state: RunningState, signal: AbortSignal): Promise<SyncState> {
    return match(state)
      .with({ name: 'streaming' }, () => consumeStream(signal))
      .with({ name: 'waiting' }, waitForPollInterval)
      .with({ name: 'polling' }, () => pollSnapshot(signal, findUsableResumePoint()))
      .with({ name: 'reloading' }, () => pollSnapshot(signal))
      .with({ name: 'backing_off' }, ({ error }) => waitForBackoff(error))
      .exhaustive();
  }

  async function runLoop(signal: AbortSignal) {
    let state: SyncState = { name: 'streaming' };
    while (state.name !== 'stopped' && !signal.aborted) state = await runState(state, signal);
  }

  function stopSync() {
    controller?.abort();
    cancelDelay?.();
    pollDelay = Promise.resolve();
    connectionBackoff.clearFailures();
    streamBackoff.clearFailures();
    catalogLoader.clearFailures();
    monitor.stopMonitoring();
  }

  return {
    stopSync,

    /** Connects at once. Writes wait until the new connection has delivered a snapshot. */
    restartSync() {
      stopSync();
      controller = new AbortController();
      monitor.startMonitoring();
      void runLoop(controller.signal);
    },
  };
}
