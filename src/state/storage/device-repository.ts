import type { Connection } from '@/domain/pairing/connection';
import { reducePairing, type PairingAction } from '@/domain/pairing/pairing';
import type { BaseContext } from '@/state/base-context';
import { DEVICE_DOCUMENT, type DeviceData } from './documents/device';
import { attemptRead, attemptWrite, type LoadResult, type SaveError } from './storage-result';
import { createStoredDocument } from './stored-document';

const TOKEN_KEY = 'device-token';

/** In the secure store, which no backup copies to a second phone. */
const INSTALLATION_ID_KEY = 'installation-id';

/** `deviceToken` is null in demo mode. */
export type Credentials = { connection: Connection; deviceToken: string | null };

export type DeviceRepository = ReturnType<typeof createDeviceRepository>;

/** Persists the pairing, its token and the preferences. */
export function createDeviceRepository(context: BaseContext) {
  const { store, services, showNotice } = context;
  const { storage, secureStorage, createId } = services;
  const deviceDocument = createStoredDocument(context, DEVICE_DOCUMENT);

  /** Returns true if `error` is null. */
  function reportSave(error: SaveError | null): boolean {
    if (error) showNotice({ type: 'storage_write_failed' });
    return error === null;
  }

  function saveDeviceData(changes: Partial<DeviceData>): boolean {
    store.setState(changes);
    const { pairing, preferences } = store.getState();
    return reportSave(deviceDocument.saveData({ pairing, preferences }));
  }

  function updatePairing(action: PairingAction): boolean {
    return saveDeviceData({ pairing: reducePairing(store.getState().pairing, action) });
  }

  function deleteToken(): boolean {
    return reportSave(attemptWrite(() => secureStorage.removeItem(TOKEN_KEY)));
  }

  return {
    updatePairing,
    deleteToken,

    /** The value is null unless the device is paired. The iOS Keychain outlives a reinstall. */
    loadCredentials(): LoadResult<Credentials | null> {
      const data = deviceDocument.loadData();
      if (!data.ok) return data;
      const token = attemptRead(() => secureStorage.getItem(TOKEN_KEY));
      if (!token.ok) return token;
      const deviceToken = token.value;
      const hasCredentials = deviceToken !== null;
      const pairing = reducePairing(data.value.pairing, { type: 'launched', hasCredentials });
      store.setState({ pairing, preferences: data.value.preferences });
      const { status, connection } = pairing;
      return { ok: true, value: status === 'paired' ? { connection, deviceToken } : null };
    },

    saveCredentials({ connection, deviceToken }: Credentials) {
      // This order never stores a token beside the address of another register.
      deleteToken();
      const isSaved = updatePairing({ type: 'paired', connection });
      if (!isSaved || deviceToken === null) return;
      reportSave(attemptWrite(() => secureStorage.setItem(TOKEN_KEY, deviceToken)));
    },

    /** Creates the id at the first call. Returns null if the secure store fails. */
    getInstallationId(): string | null {
      const result = attemptRead(() => {
        const installationId = secureStorage.getItem(INSTALLATION_ID_KEY) ?? createId();
        secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
        return installationId;
      });
      return result.ok ? result.value : null;
    },

    savePreferences(changes: Partial<DeviceData['preferences']>) {
      saveDeviceData({ preferences: { ...store.getState().preferences, ...changes } });
    },

    /** Keeps only the preferences. It also replaces a document that cannot be loaded. */
    deletePairing() {
      deleteToken();
      reportSave(attemptWrite(() => secureStorage.removeItem(INSTALLATION_ID_KEY)));
      reportSave(attemptWrite(() => storage.removeItem(DEVICE_DOCUMENT.key)));
      deviceDocument.loadData();
      updatePairing({ type: 'disconnected' });
    },
  };
}
