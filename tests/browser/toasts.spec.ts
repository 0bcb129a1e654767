import { expect, test } from '@playwright/test';
import { startSimulator } from '@dev/simulator/simulator';
import { clickControl, openPreview } from '@tests/support/preview';

let simulator;
let page;

test.beforeEach(async ({ browser, baseURL }) => {
  simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
  page = await openPreview(browser, { simulator, baseURL });
  await page.getByLabel('Table 2, Free').waitFor();
});

test.afterEach(() => simulator.close());

/** Returns the locator of the toast. */
async function showReadyToast() {
  const { operator } = simulator.register;
  const { id, lines } = operator.createReceipt('t-3', [{ productId: 'schnitzel', qty: 1 }]);
  operator.markLinesReady(id, [lines[0].id]);
  const toast = page.getByText('Table 3 · Mains ready').locator('..');
  await toast.waitFor();
  return toast;
}

test('a toast over the header lets a tap through to its buttons', async () => {
  await showReadyToast();

  // `force` clicks at once, instead of waiting until nothing covers the button.
  await page.getByLabel('Search tables').click({ force: true });

  await expect(page.getByRole('textbox', { name: 'Search tables' })).toBeVisible();
});

test('a toast covers the whole width of the connection status', async () => {
  await clickControl(page, 'Table 2, Free');
  const status = await page.getByRole('status').filter({ hasText: 'Live' }).boundingBox();

  const toast = await (await showReadyToast()).boundingBox();

  expect(toast.x).toBeLessThanOrEqual(status.x);
  expect(toast.x + toast.width).toBeGreaterThanOrEqual(status.x + status.width);
});
