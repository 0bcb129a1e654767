import type { AppState } from '@/state/app-state';
import type { DeviceRepository } from '@/state/storage/device-repository';
import type { StoreContext } from '@/state/store-context';

const IDLE_CHECK_INTERVAL_MS = 100;

/** An unknown operation does not block a reload: it is stored, and resolved after the restart. */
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
  /** A reload would interrupt a write in flight, and lose the local changes that is not persisted. */
  async function waitUntilIdle(): Promise<void> {
    while (isSending(store.getState()) || !localChangesRepository.flushChanges()) {
      store.setState({ update: { status: 'waiting_for_writes' } });
      await new Promise<void>((resolve) => {
        services.clock.startTimer(IDLE_CHECK_INTERVAL_MS, resolve);
      });
    }
  }

  return {
    async loadUpdate(): Promise<void> {
      const { pairing, uiRelease } = store.getState();
      const { connection } = pairing;
      if (!connection || !uiRelease || isLoading(store.getState())) return;
      store.setState({ update: { status: 'downloading', progress: 0 } });
      const failure = await services.updater.loadRelease({
        address: { host: connection.host, port: connection.port },
        release: uiRelease,
        onProgress: (progress) => store.setState({ update: { status: 'downloading', progress } }),
        waitUntilIdle,
      });
      store.setState({ update: failure ? { status: 'failed', failure } : { status: 'idle' } });
    },

    dismissUpdate() {
      const dismissedVersion = store.getState().uiRelease?.version ?? null;
      deviceRepository.savePreferences({ dismissedVersion });
      if (!isLoading(store.getState())) store.setState({ update: { status: 'idle' } });
    },
  };
}
