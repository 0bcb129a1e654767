import { mapRecord } from './map-records';

/** Replaces the nullable `connection` with the `pairing` union. */
export function migrateDeviceToVersion2(data: unknown): unknown {
  return mapRecord(data, ({ connection, preferences }) => ({
    preferences,
    pairing: {
      status: connection === null ? 'unpaired' : 'paired',
      connection: mapRecord(connection, (fields) => ({ ...fields, isLabelConfirmed: true })),
    },
  }));
}
