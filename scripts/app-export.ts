import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export const APP_EXPORT_DIRECTORY = 'dist/app';
/** The resolved app.config.ts at build time, from which writeUiRelease reads the versions. */
export const APP_CONFIG_FILE_NAME = 'app-config.json';
export const MAX_BYTECODE_BYTES = 6_000_000;
export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({
      bundle: z.string(),
      assets: z.array(z.object({ path: z.string(), ext: z.string() })),
    }),
  ),
});

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export function readExportJson(exportDirectory: string, relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

/** Returns the paths of the platform's bundle and assets, relative to `exportDirectory`. */
export function listExportedFiles(exportDirectory: string, platform: Platform) {
  const metadata = metadataSchema.parse(readExportJson(exportDirectory, 'metadata.json'));
  return metadata.fileMetadata[platform];
}

export function measureBytecodeBytes(exportDirectory: string, platform: Platform): number {
  const { bundle } = listExportedFiles(exportDirectory, platform);
  return statSync(path.join(exportDirectory, bundle)).size;
}

export function checkBytecodeSize(platform: Platform, byteCount: number): void {
  if (byteCount <= MAX_BYTECODE_BYTES) return;
  throw new Error(
    `The ${platform} bytecode must have at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
  );
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Lists the bundled sources from tests/ and dev/, except the demo mode's dev/fake-register/. */
export function findDevelopmentSources(exportDirectory: string, platform: Platform): string[] {
  const { bundle } = listExportedFiles(exportDirectory, platform);
  const { sources } = sourceMapSchema.parse(readExportJson(exportDirectory, `${bundle}.map`));
  if (!sources.includes('/index.tsx')) {
    throw new Error(`${bundle}.map must list sources relative to the project root, as /index.tsx`);
  }
  return sources.filter((source) => /^\/(tests\/|dev\/(?!fake-register\/))/.test(source));
}
