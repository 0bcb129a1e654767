import { expect, test } from '@playwright/test';
import { startSimulator } from '@dev/simulator/simulator';
import { openPreview } from '@tests/support/preview';

test('the Enter key selects a focused tab', async ({ browser, baseURL }) => {
  const simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
  const page = await openPreview(browser, { simulator, baseURL });
  const tab = page.getByRole('tab', { name: /^Garden/ });

  await tab.press('Enter');

  await expect(tab).toHaveAttribute('aria-selected', 'true');
  await simulator.close();
});
