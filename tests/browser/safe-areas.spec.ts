import { expect, test } from '@playwright/test';
import { startSimulator } from '@dev/simulator/simulator';
import { openPreview } from '@tests/support/preview';

test('the preview lays out its header below the top inset', async ({ browser, baseURL }) => {
  const simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
  const page = await openPreview(browser, { simulator, baseURL, insets: { top: 200 } });

  await expect
    .poll(async () => (await page.getByRole('heading').first().boundingBox()).y)
    .toBeGreaterThanOrEqual(200);
  await simulator.close();
});
