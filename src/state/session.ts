import { EMPTY_REGISTER_STATE } from './app-state';
import type { Credentials } from './device-repository';
import { openSnapshotCache } from './snapshot-cache';
import type { StoreContext } from './store-context';
import { createSyncLoop } from './sync-loop';
import { holdDrafts } from './work-repository';
import { createWriter } from './writer';

export type Session = ReturnType<typeof openSession>;

/** Returns the session, or null while the device is unpaired. */
export type GetSession = () => Session | null;

/** Creates everything that lives as long as one pairing. Syncing starts with `restartSync`. */
export function openSession(
  context: StoreContext,
  { connection, deviceToken }: Credentials,
  onUnauthorized: () => void,
) {
  const { store, services, workRepository } = context;
  const { host, port, registerId, demo } = connection;
  const client = demo
    ? services.createDemoClient()
    : services.createHttpClient({ host, port }, deviceToken);

  workRepository.loadWork(connection);
  const cache = demo ? null : openSnapshotCache(context, registerId);
  const writer = createWriter(context, client, onUnauthorized);
  const syncLoop = createSyncLoop(context, {
    client,
    registerId,
    onResponse: writer.resolvePendingOperations,
    onOffline() {
      writer.abortRequests();
      workRepository.updateWork(holdDrafts);
    },
    onUnauthorized,
  });

  function closeSession() {
    cache?.deleteCache();
    syncLoop.stopSync();
    writer.abortRequests();
    store.setState(EMPTY_REGISTER_STATE);
  }

  return { client, writer, syncLoop, closeSession };
}
