import type { CancelTimer } from '@/platform/clock';
import type { Credentials, DeviceRepository } from '@/state/storage/device-repository';
import { deleteSnapshotCache } from '@/state/storage/snapshot-cache';
import type { LoadError } from '@/state/storage/storage-result';
import type { StoreContext } from '@/state/store-context';
import { detectConflicts } from '@/state/writes/conflict-detection';
import type { WriteIntent, WriteOutcome } from '@/state/writes/writer';
import { openSession, type Session } from './session';

const READ_RETRY_DELAY_MS = 1000;

export type SessionManager = ReturnType<typeof createSessionManager>;

/** Owns the current session, and syncs it only while the app is in the foreground. */
export function createSessionManager(context: StoreContext, deviceRepository: DeviceRepository) {
  const { store, services, localChangesRepository, shiftRepository } = context;
  let session: Session | null = null;
  let isForeground = false;
  let cancelReadRetry: CancelTimer | undefined;

  function resetBackoff() {
    if (isForeground) session?.restartSync();
  }

  function closeSession() {
    session?.closeSession();
    session = null;
  }

  /** Keeps `localChanges`, which continue after pairing with the same register again. */
  function handleRevocation() {
    deviceRepository.updatePairing({ type: 'revoked' });
    deviceRepository.deleteSecrets();
    closeSession();
    deleteSnapshotCache(context);
  }

  function startSession(credentials: Credentials) {
    session = openSession(context, deviceRepository, credentials, handleRevocation);
    resetBackoff();
  }

  /** Sets `state.loadError`, and calls `loadData` again for as long as a read fails. */
  function loadWithRetry(loadData: () => LoadError | null) {
    cancelReadRetry?.();
    // Retry immediately, so that a single failed read does not set loadError.
    const loadError = loadData() && loadData();
    store.setState({ loadError });
    if (loadError?.type !== 'read_failed') return;
    cancelReadRetry = services.clock.startTimer(READ_RETRY_DELAY_MS, () => loadWithRetry(loadData));
  }

  function loadLocalChanges(): LoadError | null {
    const { connection } = store.getState().pairing;
    const loadError =
      connection &&
      (localChangesRepository.loadChanges(connection) ?? shiftRepository.loadShift(connection));
    detectConflicts(context);
    return loadError;
  }

  /** The session starts before `localChanges` load, so that a newer UI version can be offered. */
  function loadStoredData(): LoadError | null {
    if (!session) {
      const credentials = deviceRepository.loadCredentials();
      if (!credentials.ok) return credentials.error;
      if (credentials.value) startSession(credentials.value);
    }
    return loadLocalChanges();
  }

  return {
    getSession: () => session,
    resetBackoff,
    restoreSession: () => loadWithRetry(loadStoredData),

    async submitWrite(intent: WriteIntent): Promise<WriteOutcome> {
      return session?.writer.submitWrite(intent) ?? 'not_sent';
    },

    replaceSession(credentials: Credentials) {
      const previousRegisterId = store.getState().pairing.connection?.registerId;
      closeSession();
      // The cached epoch and receipts identify what the same register has lost in the meantime.
      if (credentials.connection.registerId !== previousRegisterId) deleteSnapshotCache(context);
      deviceRepository.saveCredentials(credentials);
      loadWithRetry(loadLocalChanges);
      startSession(credentials);
    },

    /** Deletes everything that is stored, except the preferences. */
    deleteSession() {
      cancelReadRetry?.();
      deviceRepository.deletePairing();
      closeSession();
      deleteSnapshotCache(context);
      localChangesRepository.deleteChanges();
      shiftRepository.unloadShifts();
      store.setState({ loadError: null });
    },

    setForeground(value: boolean) {
      isForeground = value;
      if (isForeground) resetBackoff();
      else session?.suspendSession();
    },
  };
}
