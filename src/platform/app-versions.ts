import { z } from 'zod';

/** Reads the native app's version and the UI bundle's version from a resolved app.config.ts. */
export const appVersionsSchema = z
  .object({ version: z.string(), extra: z.object({ uiVersion: z.string() }) })
  .transform(({ version, extra }) => ({ appVersion: version, uiVersion: extra.uiVersion }));
