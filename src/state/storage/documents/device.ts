import { z } from 'zod';
import { pairingSchema, UNPAIRED } from '@/domain/pairing/pairing';
import { migrateDeviceToVersion2 } from '@/state/storage/migrations/device-2';
import type { DocumentDefinition } from '@/state/storage/stored-document';

const deviceDataSchema = z.object({
  pairing: pairingSchema.default(UNPAIRED),
  preferences: z
    .object({ keepScreenOn: z.boolean(), dismissedVersion: z.string().nullable() })
    .default({ keepScreenOn: false, dismissedVersion: null }),
});

export type DeviceData = z.infer<typeof deviceDataSchema>;

export const DEVICE_DOCUMENT: DocumentDefinition<DeviceData> = {
  key: 'device',
  schema: deviceDataSchema,
  migrations: [migrateDeviceToVersion2],
  emptyData: deviceDataSchema.parse({}),
  recordDepth: 1,
};
