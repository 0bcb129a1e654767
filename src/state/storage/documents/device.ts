import { z } from 'zod';
import { APPEARANCES } from '@/domain/appearance';
import { LANGUAGE_PREFERENCES } from '@/domain/language';
import { pairingSchema, UNPAIRED } from '@/domain/pairing/pairing';
import { migrateDeviceToVersion2 } from '@/state/storage/migrations/device-2';
import type { DocumentDefinition } from '@/state/storage/stored-document';

const deviceDataSchema = z.object({
  pairing: pairingSchema.default(UNPAIRED),
  preferences: z
    .object({
      keepScreenOn: z.boolean(),
      dismissedVersion: z.string().nullable(),
      appearance: z.enum(APPEARANCES),
      language: z.enum(LANGUAGE_PREFERENCES),
    })
    .default({
      keepScreenOn: false,
      dismissedVersion: null,
      appearance: 'system',
      language: 'system',
    }),
});

export type DeviceData = z.infer<typeof deviceDataSchema>;

export const DEVICE_DOCUMENT: DocumentDefinition<DeviceData> = {
  key: 'device',
  schema: deviceDataSchema,
  migrations: [migrateDeviceToVersion2],
  emptyData: deviceDataSchema.parse({}),
  recordDepth: 1,
};
