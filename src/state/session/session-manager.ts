import type { Credentials, DeviceRepository } from '@/state/storage/device-repository';
import { openSession, type Session } from './session';
import type { StoreContext } from '@/state/store-context';

export type SessionManager = ReturnType<typeof createSessionManager>;

/** Owns the current session, and syncs it only while the app is in the foreground. */
export function createSessionManager(context: StoreContext, deviceRepository: DeviceRepository) {
  const { store } = context;
  let session: Session | null = null;
  let isForeground = false;

  function endSession() {
    session?.closeSession();
    session = null;
    deviceRepository.saveCredentials(null);
  }

  /** Keeps the local changes, which continues after pairing with the same register again. */
  function handleRevocation() {
    store.setState({ revokedConnection: store.getState().connection, isPairingAgain: false });
    endSession();
  }

  function resetBackoff() {
    if (isForeground) session?.restartSync();
  }

  return {
    getSession: () => session,
    endSession,
    resetBackoff,

    startSession(credentials: Credentials) {
      session?.closeSession();
      session = openSession(context, credentials, handleRevocation);
      resetBackoff();
    },

    setForeground(value: boolean) {
      isForeground = value;
      if (isForeground) resetBackoff();
      else session?.suspendSession();
    },
  };
}
