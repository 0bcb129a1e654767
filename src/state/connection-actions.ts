import type { DeviceRepository } from './device-repository';
import { createPairingRequester, type PairingFailure, type PairingTarget } from './pairing';
import { selectCanWrite } from './selectors';
import type { SessionManager } from './session-manager';
import type { StoreContext } from './store-context';

export function createConnectionActions(
  { store, services, workRepository }: StoreContext,
  sessionManager: SessionManager,
  deviceRepository: DeviceRepository,
) {
  const requestPairing = createPairingRequester(services);

  return {
    setForeground: sessionManager.setForeground,
    reconnectNow: sessionManager.reconnectNow,

    /** Resolves with null once the device is paired. */
    async pairDevice(target: PairingTarget): Promise<PairingFailure | null> {
      const { connection, revokedConnection } = store.getState();
      const previousLabel = (connection ?? revokedConnection)?.deviceLabel;
      const result = await requestPairing(target, previousLabel ?? services.defaultDeviceLabel);
      if (!result.ok) return result.failure;
      sessionManager.startSession(result.credentials);
      deviceRepository.saveCredentials(result.credentials);
      store.setState({ revokedConnection: null, isPairingAgain: false });
      return null;
    },

    setPairingAgain(isPairingAgain: boolean) {
      store.setState({ isPairingAgain });
    },

    /** Deletes the pairing and all local work. Works offline. */
    disconnectDevice() {
      // Offline, the address is unverified and must not receive the token.
      if (selectCanWrite(store.getState())) void sessionManager.getSession()?.client.unpairDevice();
      store.setState({ sessionNotices: [] });
      sessionManager.endSession();
      workRepository.deleteWork();
    },

    /** Resolves with false if the register did not confirm the label. */
    async renameDevice(deviceLabel: string): Promise<boolean> {
      const session = sessionManager.getSession();
      if (!session || !selectCanWrite(store.getState())) return false;
      const result = await session.client.renameDevice(deviceLabel);
      if (result.ok) deviceRepository.saveDeviceLabel(deviceLabel);
      return result.ok;
    },

    setKeepScreenOn(keepScreenOn: boolean) {
      deviceRepository.savePreferences({ keepScreenOn });
    },
  };
}
