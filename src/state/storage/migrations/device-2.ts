import { mapRecord } from './map-records';

/** Replaces the nullable `connection` with the `pairing` union, and adds two preferences. */
export function migrateDeviceToVersion2(data: unknown): unknown {
  return mapRecord(data, ({ connection, preferences }) => ({
    preferences: mapRecord(preferences, (fields) => ({
      ...fields,
      appearance: 'system',
      language: 'system',
    })),
    pairing: {
      status: connection === null ? 'unpaired' : 'paired',
      connection: mapRecord(connection, (fields) => ({ ...fields, isLabelConfirmed: true })),
    },
  }));
}
