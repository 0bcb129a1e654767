import { EMPTY_REGISTER_STATE } from './app-state';
import type { Credentials } from './device-repository';
import { openSnapshotCache } from './snapshot-cache';
import type { StoreContext } from './store-context';
import { createSyncLoop } from './sync-loop';
import { verifyRegister } from './verify-register';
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
  const writer = createWriter(context, client, () => void confirmRevocation());
  const syncLoop = createSyncLoop(context, {
    client,
    registerId,
    onResponse() {
      workRepository.flushWork();
      writer.resolvePendingOperations();
    },
    onOffline: handleOutage,
    onUnauthorized,
  });
  let isClosed = false;

  function handleOutage() {
    writer.abortRequests();
    workRepository.updateWork(holdDrafts);
  }

  /** The 401 to a write may come from another machine that has just taken the address. */
  async function confirmRevocation() {
    const statusError = await verifyRegister(client, registerId);
    if (!statusError && !isClosed) onUnauthorized();
  }

  function suspendSession() {
    syncLoop.stopSync();
    // A suspended retry would resume at any later time, possibly on another network.
    writer.abortRequests();
    workRepository.flushWork();
  }

  function closeSession() {
    isClosed = true;
    cache?.deleteCache();
    syncLoop.stopSync();
    handleOutage();
    store.setState(EMPTY_REGISTER_STATE);
  }

  return { client, writer, restartSync: syncLoop.restartSync, suspendSession, closeSession };
}
