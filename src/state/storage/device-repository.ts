import type { Connection } from '@/domain/pairing/connection';
import { reducePairing, type PairingAction } from '@/domain/pairing/pairing';
import type { BaseContext } from '@/state/base-context';
import { DEVICE_DOCUMENT, type DeviceData } from './documents/device';
import { attemptRead, attemptWrite, type LoadResult, type SaveError } from './storage-result';
import { createStoredDocument } from './stored-document';

const DEVICE_TOKEN_ITEM = 'device-token';
const DEVICE_KEY_ITEM = 'device-key';

/** In the secure store, which no backup copies to a second phone. */
const INSTALLATION_ID_ITEM = 'installation-id';

type Secrets = { deviceToken: string; deviceKey: string };

/** `secrets` is null in demo mode. */
export type Credentials = { connection: Connection; secrets: Secrets | null };

export type DeviceRepository = ReturnType<typeof createDeviceRepository>;

/** Persists the pairing, its secrets and the preferences. */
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

  /** A pairing under protocol version 1 has a token without a key, which counts as no secrets. */
  function readSecrets(): Secrets | null {
    const deviceToken = secureStorage.getItem(DEVICE_TOKEN_ITEM);
    const deviceKey = secureStorage.getItem(DEVICE_KEY_ITEM);
    return deviceToken === null || deviceKey === null ? null : { deviceToken, deviceKey };
  }

  function writeSecrets({ deviceToken, deviceKey }: Secrets) {
    secureStorage.setItem(DEVICE_TOKEN_ITEM, deviceToken);
    secureStorage.setItem(DEVICE_KEY_ITEM, deviceKey);
  }

  function deleteSecrets() {
    for (const key of [DEVICE_KEY_ITEM, DEVICE_TOKEN_ITEM]) {
      reportSave(attemptWrite(() => secureStorage.removeItem(key)));
    }
  }

  return {
    updatePairing,
    deleteSecrets,

    /** The value is null unless the device is paired. The iOS Keychain persists across a reinstall. */
    loadCredentials(): LoadResult<Credentials | null> {
      const data = deviceDocument.loadData();
      if (!data.ok) return data;
      const secrets = attemptRead(readSecrets);
      if (!secrets.ok) return secrets;
      const hasCredentials = secrets.value !== null;
      const pairing = reducePairing(data.value.pairing, { type: 'launched', hasCredentials });
      store.setState({ pairing, preferences: data.value.preferences });
      const { status, connection } = pairing;
      return {
        ok: true,
        value: status === 'paired' ? { connection, secrets: secrets.value } : null,
      };
    },

    saveCredentials({ connection, secrets }: Credentials) {
      // This order never stores `secrets` beside the address of another register.
      deleteSecrets();
      const isSaved = updatePairing({ type: 'paired', connection });
      if (isSaved && secrets) reportSave(attemptWrite(() => writeSecrets(secrets)));
    },

    /** Creates the id at the first call. Returns null if the secure store fails. */
    getInstallationId(): string | null {
      const result = attemptRead(() => {
        const installationId = secureStorage.getItem(INSTALLATION_ID_ITEM) ?? createId();
        secureStorage.setItem(INSTALLATION_ID_ITEM, installationId);
        return installationId;
      });
      return result.ok ? result.value : null;
    },

    savePreferences(changes: Partial<DeviceData['preferences']>) {
      saveDeviceData({ preferences: { ...store.getState().preferences, ...changes } });
    },

    /** Keeps only the preferences. It also replaces a document that cannot be loaded. */
    deletePairing() {
      deleteSecrets();
      reportSave(attemptWrite(() => secureStorage.removeItem(INSTALLATION_ID_ITEM)));
      reportSave(attemptWrite(() => storage.removeItem(DEVICE_DOCUMENT.key)));
      deviceDocument.loadData();
      updatePairing({ type: 'disconnected' });
    },
  };
}
