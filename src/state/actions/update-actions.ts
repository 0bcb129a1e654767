import type { AppState } from '@/state/app-state';
import type { DeviceRepository } from '@/state/storage/device-repository';
import type { StoreContext } from '@/state/store-context';
import { waitForDelay } from '@/state/time';

const IDLE_CHECK_INTERVAL_MS = 100;

/** An operation with the status 'unknown' does not block a reload: it is resolved after the restart. */
function isSending({ localChanges }: AppState): boolean {
  return localChanges.operations.some(({ status }) => status === 'sending');
}

function isLoading({ update }: AppState): boolean {
  return update.status === 'downloading' || update.status === 'waiting_for_writes';
}

export function createUpdateActions(
  { store, services, localChangesRepository }: StoreContext,
  deviceRepository: DeviceRepository,
) {
  function isOffered(version: string): boolean {
    return store.getState().uiRelease?.version === version;
  }

  /**
   * Resolves with true once no operation has the status 'sending' and `localChanges` is persisted,
   * or with false once `uiRelease.version` differs from `version`.
   */
  async function confirmReload(version: string): Promise<boolean> {
    while (isOffered(version)) {
      if (!isSending(store.getState()) && localChangesRepository.flushChanges()) return true;
      store.setState({ update: { status: 'waiting_for_writes', version } });
      await waitForDelay(services.clock, IDLE_CHECK_INTERVAL_MS);
    }
    return false;
  }

  return {
    async loadUpdate(): Promise<void> {
      const { pairing, uiRelease } = store.getState();
      const { connection } = pairing;
      if (!connection || !uiRelease || isLoading(store.getState())) return;
      const { version } = uiRelease;
      const setProgress = (progress: number) =>
        store.setState({ update: { status: 'downloading', version, progress } });

      setProgress(0);
      const result = await services.updater.loadRelease({
        address: { host: connection.host, port: connection.port },
        release: uiRelease,
        onProgress: setProgress,
        confirmReload: () => confirmReload(version),
      });
      if (result.status === 'reloading') store.setState({ update: { status: 'idle' } });
      else if (result.status === 'cancelled' || !isOffered(version)) {
        store.setState({ update: { status: 'withdrawn', version } });
      } else store.setState({ update: { ...result, version } });
    },

    /** Hides the banner of `version`. `loadUpdate` can still load it. */
    dismissUpdate(version: string) {
      deviceRepository.savePreferences({ dismissedVersion: version });
      if (!isLoading(store.getState())) store.setState({ update: { status: 'idle' } });
    },
  };
}
