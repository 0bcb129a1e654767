import type { CancelTimer } from '@/platform/clock';
import type { SyncError, SyncStatus } from '@/state/app-state';
import type { BaseContext } from '@/state/base-context';

const OFFLINE_TIMEOUT_MS = 5000;

/** Derives `syncStatus` from the responses and failures that the sync loop reports. */
export function createConnectionMonitor({ store, services }: BaseContext, onOffline: () => void) {
  const { clock } = services;
  let cancelOfflineTimer: CancelTimer | undefined;
  // Held outside the store, so that a heartbeat notifies no subscriber.
  let { lastResponseTimeMs } = store.getState();

  function setStatus(syncStatus: SyncStatus) {
    store.setState({ syncStatus, lastResponseTimeMs });
  }

  function enterOffline() {
    setStatus('offline');
    onOffline();
  }

  function restartOfflineTimer() {
    cancelOfflineTimer?.();
    cancelOfflineTimer = clock.startTimer(OFFLINE_TIMEOUT_MS, enterOffline);
  }

  return {
    enterOffline,
    startMonitoring: restartOfflineTimer,

    stopMonitoring() {
      cancelOfflineTimer?.();
      if (store.getState().syncStatus !== 'offline') setStatus('connecting');
    },

    reportResponse() {
      lastResponseTimeMs = clock.getTimeMs();
      restartOfflineTimer();
      const { syncStatus, syncError } = store.getState();
      if (syncStatus !== 'live' || syncError) {
        store.setState({ syncStatus: 'live', syncError: null });
      }
    },

    reportInterruption() {
      if (store.getState().syncStatus === 'live') setStatus('reconnecting');
    },

    reportError(syncError: SyncError) {
      store.setState({ syncError });
    },
  };
}
