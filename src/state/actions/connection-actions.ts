import type { PairingTarget } from '@/domain/pairing/pairing-input';
import type { DeviceRepository } from '@/state/storage/device-repository';
import { createPairingRequester, type PairingFailure } from '@/state/session/pairing';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import type { SessionManager } from '@/state/session/session-manager';
import type { StoreContext } from '@/state/store-context';

export function createConnectionActions(
  { store, services, localChangesRepository }: StoreContext,
  sessionManager: SessionManager,
  deviceRepository: DeviceRepository,
) {
  const requestPairing = createPairingRequester(services);
  const pairingsByTarget = new Map<string, Promise<PairingFailure | null>>();

  async function performPairing(target: PairingTarget): Promise<PairingFailure | null> {
    const { connection, revokedConnection } = store.getState();
    const previousLabel = (connection ?? revokedConnection)?.deviceLabel;
    const result = await requestPairing(target, previousLabel ?? services.defaultDeviceLabel);
    if (!result.ok) return result.failure;
    sessionManager.startSession(result.credentials);
    deviceRepository.saveCredentials(result.credentials);
    store.setState({ revokedConnection: null, isPairingAgain: false });
    return null;
  }

  return {
    setForeground: sessionManager.setForeground,

    resetBackoff() {
      sessionManager.resetBackoff();
      // The permission can be revoked after pairing. Its dialog ends with a foreground event.
      if (store.getState().connection?.demo === false) {
        void services.localNetworkPermission.requestAccess();
      }
    },

    /** Resolves with null once the device is paired. Equal concurrent calls share one request. */
    pairDevice(target: PairingTarget): Promise<PairingFailure | null> {
      const key = JSON.stringify(target);
      const pairing =
        pairingsByTarget.get(key) ??
        performPairing(target).finally(() => pairingsByTarget.delete(key));
      pairingsByTarget.set(key, pairing);
      return pairing;
    },

    setPairingAgain(isPairingAgain: boolean) {
      store.setState({ isPairingAgain });
    },

    /** Deletes the pairing and all local changes. Works offline. */
    disconnectDevice() {
      // Offline, the address is unverified and must not receive the token.
      if (selectCanWrite(store.getState())) void sessionManager.getSession()?.client.unpairDevice();
      store.setState({ sessionNotices: [], isPairingAgain: false });
      sessionManager.endSession();
      localChangesRepository.deleteChanges();
    },

    /** Resolves with false if the register did not confirm the label. */
    async renameDevice(deviceLabel: string): Promise<boolean> {
      const session = sessionManager.getSession();
      if (!session || !selectCanWrite(store.getState())) return false;
      const result = await session.client.renameDevice(deviceLabel);
      const isRenamed = result.ok && session === sessionManager.getSession();
      if (isRenamed) deviceRepository.saveDeviceLabel(deviceLabel);
      return isRenamed;
    },

    setKeepScreenOn(keepScreenOn: boolean) {
      deviceRepository.savePreferences({ keepScreenOn });
    },
  };
}
