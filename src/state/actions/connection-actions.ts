import type { SessionManager } from '@/state/session/session-manager';
import type { DeviceRepository } from '@/state/storage/device-repository';
import { loadOtherRegistersChanges } from '@/state/storage/register-documents';
import type { StoreContext } from '@/state/store-context';

export function createConnectionActions(
  context: StoreContext,
  sessionManager: SessionManager,
  deviceRepository: DeviceRepository,
) {
  const { store, services } = context;
  const getConnection = () => store.getState().pairing.connection;

  return {
    setForeground: sessionManager.setForeground,

    resetBackoff() {
      sessionManager.resetBackoff();
      // The permission can be revoked after pairing. Its dialog ends with a foreground event.
      if (getConnection()?.demo === false) void services.localNetworkPermission.requestAccess();
    },

    /** Returns what Disconnect deletes in addition to `state.localChanges`. */
    loadOtherRegistersChanges: () =>
      loadOtherRegistersChanges(context, getConnection()?.registerId),

    /** Deletes the pairing and the data of every register. Works offline. */
    disconnectDevice() {
      void sessionManager.getSession()?.client.unpairDevice();
      store.setState({ sessionNotices: [] });
      sessionManager.deleteSession();
    },

    /** Works offline: the session sends `deviceLabel` until the register confirms it. */
    renameDevice(deviceLabel: string) {
      deviceRepository.updatePairing({ type: 'renamed', deviceLabel });
      void sessionManager.getSession()?.sendLabel();
    },
  };
}
