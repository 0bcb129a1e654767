import { attempt } from 'es-toolkit/util/attempt';
import type { Connection } from '@/domain/pairing/connection';
import type { BaseContext } from '@/state/base-context';
import { deviceDataSchema, type DeviceData } from './stored-data';
import { createStoredDocument } from './stored-document';

const TOKEN_KEY = 'device-token';

/** `deviceToken` is null in demo mode. */
export type Credentials = { connection: Connection; deviceToken: string | null };

export type DeviceRepository = ReturnType<typeof createDeviceRepository>;

/** Persists the connection, its token and the preferences. */
export function createDeviceRepository({ store, services, showNotice }: BaseContext) {
  const { storage, secureStorage, createId } = services;
  const reportReadError = () => showNotice({ type: 'storage_read_failed' });
  const reportWriteError = () => showNotice({ type: 'storage_write_failed' });
  const deviceDocument = createStoredDocument({
    storage,
    key: 'device',
    schema: deviceDataSchema,
    createId,
    onReadError: reportReadError,
  });

  function saveDeviceData(changes: Partial<DeviceData>) {
    store.setState(changes);
    const { connection, preferences } = store.getState();
    const isSaved = deviceDocument.saveData({ connection, preferences });
    if (!isSaved) reportWriteError();
    return isSaved;
  }

  function saveToken(deviceToken: string | null) {
    const [error] = attempt(() =>
      deviceToken === null
        ? secureStorage.removeItem(TOKEN_KEY)
        : secureStorage.setItem(TOKEN_KEY, deviceToken),
    );
    if (error) reportWriteError();
  }

  return {
    /** The device is paired only if both exist: the iOS Keychain outlives a reinstall. */
    loadCredentials(): Credentials | null {
      const data = deviceDocument.loadData();
      if (!data) return null;
      const { connection, preferences } = data;
      const [error, deviceToken] = attempt(() => secureStorage.getItem(TOKEN_KEY));
      if (error) reportReadError();
      const isPaired = connection !== null && (connection.demo || deviceToken !== null);
      store.setState({ preferences, connection: isPaired ? connection : null });
      return isPaired ? { connection, deviceToken } : null;
    },

    saveCredentials(credentials: Credentials | null) {
      // This order never leaves a token stored beside the address of another register.
      saveToken(null);
      const isSaved = saveDeviceData({ connection: credentials?.connection ?? null });
      if (isSaved && credentials?.deviceToken) saveToken(credentials.deviceToken);
    },

    saveDeviceLabel(deviceLabel: string) {
      const { connection } = store.getState();
      if (connection) saveDeviceData({ connection: { ...connection, deviceLabel } });
    },

    savePreferences(changes: Partial<DeviceData['preferences']>) {
      saveDeviceData({ preferences: { ...store.getState().preferences, ...changes } });
    },
  };
}
