import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Catalog } from '@/domain/catalog/catalog';
import type { RegisterEvent } from '@/register/events';
import type { RegisterClient } from '@/register/register-client';
import type { AppState } from '@/state/app-state';
import type { BaseContext } from '@/state/base-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectUsedTableIds } from '@/state/selectors/table-selectors';
import { createBackoff } from './backoff';
import { getSyncError } from './sync-error';

/** Returns `catalog` with the tables that it lacks and that still have a receipt or a draft. */
function retainDeletedTables(state: AppState, catalog: Catalog): Catalog {
  const { tablesById } = selectCatalogIndex(state);
  const listedIds = new Set(catalog.tables.map(({ id }) => id));
  const deletedTables = selectUsedTableIds(state)
    .filter((tableId) => !listedIds.has(tableId))
    .flatMap((tableId) => tablesById.get(tableId) ?? []);
  return deletedTables.length > 0 ? { ...catalog, deletedTables } : catalog;
}

/** Keeps `state.catalog` at the latest `catalogVersion` that the register has sent. */
export function createCatalogLoader({ store, services }: BaseContext, client: RegisterClient) {
  const backoff = createBackoff(services.clock);
  // A revision includes the epoch, because a restored register can reuse a catalogVersion.
  let remoteRevision: string | null = null;
  let loadedRevision: string | null = null;
  let isLoading = false;

  function setRemoteVersion(catalogVersion: number) {
    const revision = `${store.getState().epoch} ${catalogVersion}`;
    // A new revision may be the repair of the one that failed.
    if (revision !== remoteRevision) backoff.clearFailures();
    remoteRevision = revision;
  }

  return {
    clearFailures: backoff.clearFailures,

    trackRemoteVersion(event: RegisterEvent) {
      if (event.type === 'snapshot') setRemoteVersion(event.snapshot.catalogVersion);
      if (event.type === 'catalog.updated') setRemoteVersion(event.catalogVersion);
    },

    async loadIfOutdated(signal: AbortSignal) {
      if (isLoading || loadedRevision === remoteRevision || !backoff.canRetry()) return;
      const requestedRevision = remoteRevision;
      isLoading = true;
      const result = await client.getCatalog();
      isLoading = false;
      if (signal.aborted) return;
      if (!result.ok) {
        backoff.recordFailure();
        store.setState({ catalogError: getSyncError(result.error) });
        return;
      }
      loadedRevision = requestedRevision;
      const state = store.getState();
      const catalog = retainDeletedTables(state, result.value);
      store.setState({
        catalog: isEqual(state.catalog, catalog) ? state.catalog : catalog,
        catalogError: null,
      });
    },
  };
}
