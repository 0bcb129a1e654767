import { z } from 'zod';
import { idSchema, timestampSchema } from '@/domain/primitives';

export const MAX_DEVICE_LABEL_LENGTH = 40;

/** The pairing with one register. Its device token and key are in the secure store. */
export const connectionSchema = z.object({
  /** The id that the register assigned to this device. */
  id: idSchema,
  registerId: idSchema,
  registerName: z.string(),
  host: z.string(),
  port: z.int(),
  deviceLabel: z.string(),
  /** False from a rename until the register has confirmed `deviceLabel`. */
  isLabelConfirmed: z.boolean(),
  pairedAt: timestampSchema,
  demo: z.boolean(),
});

export type Connection = z.infer<typeof connectionSchema>;
