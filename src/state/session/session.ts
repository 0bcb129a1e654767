import { EMPTY_REGISTER_STATE } from '@/state/app-state';
import type { Credentials, DeviceRepository } from '@/state/storage/device-repository';
import { openSnapshotCache } from '@/state/storage/snapshot-cache';
import type { StoreContext } from '@/state/store-context';
import { createSyncLoop } from '@/state/sync/sync-loop';
import { createClientFactory } from './client-factory';
import { createLabelSync } from './label-sync';
import { disableAutoSend } from '@/state/storage/local-changes-repository';
import { createWriter } from '@/state/writes/writer';

export type Session = ReturnType<typeof openSession>;

/** Returns the session, or null while the device is unpaired. */
export type GetSession = () => Session | null;

/** Creates everything that lives as long as one pairing. Syncing starts with `restartSync`. */
export function openSession(
  context: StoreContext,
  deviceRepository: DeviceRepository,
  { connection, secrets }: Credentials,
  onUnauthorized: () => void,
) {
  const { store, localChangesRepository, shiftRepository } = context;
  const { host, port, registerId, demo } = connection;
  const clientFactory = createClientFactory(context);
  const demoClient = demo ? clientFactory.createDemoClient() : null;
  const client =
    demoClient ??
    clientFactory.createHttpClient(
      { host, port },
      secrets && { deviceId: connection.id, ...secrets },
    );

  const cache = demo ? null : openSnapshotCache(context, registerId);
  const writer = createWriter(context, client, onUnauthorized);
  const labelSync = createLabelSync(context, deviceRepository, client);
  const syncLoop = createSyncLoop(context, {
    client,
    onResponse() {
      localChangesRepository.flushChanges();
      shiftRepository.flushOutbox();
      writer.resolvePendingOperations();
      void labelSync.sendLabel();
    },
    onOffline: handleOutage,
    onUnauthorized,
  });

  function handleOutage() {
    writer.abortRequests();
    localChangesRepository.updateChanges(disableAutoSend);
  }

  function restartSync() {
    writer.clearFailures();
    syncLoop.restartSync();
  }

  function suspendSession() {
    syncLoop.stopSync();
    // A suspended retry would resume at any later time, possibly on another network.
    writer.abortRequests();
    localChangesRepository.flushChanges();
  }

  function closeSession() {
    cache?.closeCache();
    labelSync.stopSync();
    syncLoop.stopSync();
    handleOutage();
    store.setState(EMPTY_REGISTER_STATE);
  }

  return {
    client,
    demoClient,
    writer,
    sendLabel: labelSync.sendLabel,
    restartSync,
    suspendSession,
    closeSession,
  };
}
