import { z } from 'zod';

export const uiReleaseSchema = z.object({
  version: z.string(),
  runtimeVersion: z.string().optional(),
});

export type UiRelease = z.infer<typeof uiReleaseSchema>;
