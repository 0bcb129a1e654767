import type { CancelTimer } from '@/platform/clock';
import type { SyncError, SyncStatus } from '@/state/app-state';
import type { BaseContext } from '@/state/base-context';
import { createProgressTimeout } from './progress-timeout';

const OFFLINE_TIMEOUT_MS = 5000;
const PROLONGED_OUTAGE_MS = 20_000;

/** Derives `syncStatus` from the responses and failures that the sync loop reports. */
export function createConnectionMonitor({ store, services }: BaseContext, onOffline: () => void) {
  const { clock } = services;
  const offlineTimeout = createProgressTimeout(clock, OFFLINE_TIMEOUT_MS, enterOffline);
  let cancelOutageTimer: CancelTimer | undefined;
  // Kept outside the store, so that a heartbeat notifies no subscriber.
  let { lastResponseTimeMs } = store.getState();
  /** The time of the last valid response, or of a later start while the device was not offline. */
  let idleStartTimeMs = clock.getTimeMs();

  function setStatus(syncStatus: SyncStatus) {
    store.setState({ syncStatus, lastResponseTimeMs });
  }

  function startOutageTimer() {
    cancelOutageTimer?.();
    const delayMs = Math.max(idleStartTimeMs + PROLONGED_OUTAGE_MS - clock.getTimeMs(), 0);
    cancelOutageTimer = clock.startTimer(delayMs, () =>
      store.setState({ isOutageProlonged: true }),
    );
  }

  function enterOffline() {
    setStatus('offline');
    startOutageTimer();
    onOffline();
  }

  function reportInterruption() {
    if (store.getState().syncStatus === 'live') setStatus('reconnecting');
  }

  function restartOfflineTimeout() {
    idleStartTimeMs = clock.getTimeMs();
    offlineTimeout.restartTimeout();
  }

  return {
    reportProgress: offlineTimeout.reportProgress,

    startMonitoring() {
      if (store.getState().syncStatus === 'offline') startOutageTimer();
      else restartOfflineTimeout();
    },

    stopMonitoring() {
      offlineTimeout.cancelTimeout();
      cancelOutageTimer?.();
      if (store.getState().syncStatus !== 'offline') setStatus('connecting');
    },

    reportResponse() {
      lastResponseTimeMs = clock.getTimeMs();
      cancelOutageTimer?.();
      restartOfflineTimeout();
      if (store.getState().syncStatus === 'live') return;
      store.setState({ syncStatus: 'live', syncError: null, isOutageProlonged: false });
    },

    reportInterruption,

    reportError(syncError: SyncError) {
      reportInterruption();
      store.setState({ syncError });
    },
  };
}
