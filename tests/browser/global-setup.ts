import { startPreviewServer } from '@tests/support/preview-server';

export default async function servePreview() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return () => void server.close();
}
