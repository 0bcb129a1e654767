import type { AppState } from './app-state';
import type { DeviceRepository } from './device-repository';
import type { StoreContext } from './store-context';

/** An unknown operation does not block a reload: it is stored, and resolved after the restart. */
function isSending({ work }: AppState): boolean {
  return work.operations.some(({ status }) => status === 'sending');
}

export function createUpdateActions(
  { store, services }: StoreContext,
  deviceRepository: DeviceRepository,
) {
  async function waitUntilIdle(): Promise<void> {
    if (!isSending(store.getState())) return;
    store.setState({ update: { status: 'waiting_for_writes' } });
    await new Promise<void>((resolve) => {
      const unsubscribe = store.subscribe((state) => {
        if (isSending(state)) return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    async loadUpdate(): Promise<void> {
      const { connection, uiRelease, update } = store.getState();
      const isLoading = update.status === 'downloading' || update.status === 'waiting_for_writes';
      if (!connection || !uiRelease || isLoading) return;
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
      store.setState({ update: { status: 'idle' } });
    },
  };
}
