import { expect, test } from '@playwright/test';
import { startSimulator } from '@dev/simulator/simulator';
import { openPreview } from '@tests/support/preview';

test('a toast over the header lets a tap through to its buttons', async ({ browser, baseURL }) => {
  const simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
  const page = await openPreview(browser, { simulator, baseURL });
  await page.getByLabel('Table 2, Free').waitFor();
  simulator.register.operator.offerUiRelease({ version: '1.4.0' });
  await page.getByText('New version').waitFor();

  // `force` clicks at once, instead of waiting until nothing covers the button.
  await page.getByLabel('Search tables').click({ force: true });

  await expect(page.getByRole('textbox', { name: 'Search tables' })).toBeVisible();
  await simulator.close();
});
