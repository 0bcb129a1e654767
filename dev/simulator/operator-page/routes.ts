import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Hono, type Context } from 'hono';
import type { UiRelease } from '@/domain/ui-release';
import type { Operator } from '@dev/fake-register/operator';
import type { PairingDisplay } from '@dev/simulator/pairing-display';
import { renderPage } from './page';
import { renderPanels } from './panels';

const CONTENT_SECURITY_POLICY = "default-src 'self'; img-src data:; frame-ancestors 'none'";

function createAssetHandler(fileName: string, mediaType: string) {
  return async (context: Context) => {
    const content = await readFile(path.join(__dirname, 'assets', fileName), 'utf8');
    return context.body(content, 200, { 'content-type': `${mediaType}; charset=utf-8` });
  };
}

export function createOperatorPageRoutes(
  operator: Operator,
  pairingDisplay: PairingDisplay,
  listBuiltReleases: () => UiRelease[],
): Hono {
  const routes = new Hono();
  routes.get('/', (context) => {
    context.header('content-security-policy', CONTENT_SECURITY_POLICY);
    return context.html(renderPage(operator.getCatalog()));
  });
  routes.get('/operator/page.css', createAssetHandler('page.css', 'text/css'));
  routes.get('/operator/page.js', createAssetHandler('page.js', 'text/javascript'));
  routes.get('/operator/panels', async (context) => {
    const panels = renderPanels(operator, pairingDisplay.getValidOffer(), listBuiltReleases());
    const entries = Object.entries(panels).map(async ([id, content]) => ({
      id,
      html: String(await content),
    }));
    return context.json(await Promise.all(entries));
  });
  return routes;
}
