import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { RegisterClient } from '@/register/register-client';
import type { StateStore } from '@/state/app-state';
import { getSyncError } from './sync-error';

/** Keeps `state.catalog` at the version that the register last announced. */
export function createCatalogLoader(store: StateStore, client: RegisterClient) {
  // A revision includes the epoch, because a restored register can reuse a catalogVersion.
  let remoteRevision: string | null = null;
  let loadedRevision: string | null = null;
  let isLoading = false;

  return {
    setRemoteVersion(catalogVersion: number) {
      remoteRevision = `${store.getState().epoch} ${catalogVersion}`;
    },

    async loadIfOutdated(signal: AbortSignal) {
      if (isLoading || loadedRevision === remoteRevision) return;
      const requestedRevision = remoteRevision;
      isLoading = true;
      const result = await client.getCatalog();
      isLoading = false;
      if (signal.aborted) return;
      if (!result.ok) {
        store.setState({ catalogError: getSyncError(result.error) });
        return;
      }
      loadedRevision = requestedRevision;
      const { catalog } = store.getState();
      store.setState({
        catalog: isEqual(catalog, result.value) ? catalog : result.value,
        catalogError: null,
      });
    },
  };
}
