import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Hono } from 'hono';
import { isValidUiVersion, uiReleaseSchema, type UiRelease } from '@/domain/ui-release';

/** Lists the releases in `releaseDirectory` in ascending version order. */
export function listUiReleases(releaseDirectory: string): UiRelease[] {
  if (!existsSync(releaseDirectory)) return [];
  return readdirSync(releaseDirectory)
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((version) => path.join(releaseDirectory, version, 'release.json'))
    .filter((releasePath) => existsSync(releasePath))
    .map((releasePath) => uiReleaseSchema.parse(JSON.parse(readFileSync(releasePath, 'utf8'))));
}

/** Serves each release's signed manifests and assets in the form that expo-updates requests. */
export function createUiReleaseRoutes(releaseDirectory: string): Hono {
  function findFile(version: string, relativePath: string): string | null {
    const filePath = path.join(releaseDirectory, version, relativePath);
    return isValidUiVersion(version) && existsSync(filePath) ? filePath : null;
  }

  const routes = new Hono();

  routes.get('/:version/:fileName{(?:ios|android)\\.json}', async (context) => {
    const { version, fileName } = context.req.param();
    const manifestPath = findFile(version, fileName);
    if (!manifestPath) return context.notFound();
    return context.body(await readFile(manifestPath), 200, {
      'Cache-Control': 'no-store',
      'Content-Type': 'application/json',
      'expo-protocol-version': '1',
      'expo-sfv-version': '0',
      'expo-signature': await readFile(`${manifestPath}.sig`, 'utf8'),
    });
  });

  routes.get('/:version/assets/:fileName{[0-9a-f]+\\.\\w+}', async (context) => {
    const { version, fileName } = context.req.param();
    const assetPath = findFile(version, `assets/${fileName}`);
    if (!assetPath) return context.notFound();
    return context.body(await readFile(assetPath), 200, {
      'Content-Type': 'application/octet-stream',
    });
  });

  return routes;
}
