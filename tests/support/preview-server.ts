import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const EXPORT_DIRECTORY = 'dev/dist';

/** Builds the production web export and serves it on loopback. PREVIEW_URL skips both. */
export async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close() {} };
  execFileSync('npm', ['run', 'build:preview'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const app = new Hono()
    .use(serveStatic({ root: EXPORT_DIRECTORY }))
    .use(serveStatic({ root: EXPORT_DIRECTORY, path: 'index.html' }));
  const server = serve({
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  });
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
