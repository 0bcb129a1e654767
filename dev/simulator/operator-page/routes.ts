import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import type { UiRelease } from '@/domain/ui-release';
import type { Operator } from '@dev/fake-register/operator';
import type { PairingDisplay } from '@dev/simulator/pairing-display';
import { renderPage } from './page';
import { renderPanels } from './panels';

const CONTENT_SECURITY_POLICY = "default-src 'self'; img-src data:; frame-ancestors 'none'";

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
  routes.get('/operator/page.css', serveStatic({ path: path.join(__dirname, 'assets/page.css') }));
  routes.get('/operator/page.js', serveStatic({ path: path.join(__dirname, 'assets/page.js') }));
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
