import { expect, test } from '@playwright/test';
import { parsePairingCode } from '@/domain/pairing/pairing-code';
import { startSimulator } from '@dev/simulator/simulator';

let simulator;

test.beforeEach(async () => {
  simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
});

test.afterEach(() => simulator.close());

test('the operator page copies its pairing code', async ({ browser }) => {
  const page = await browser.newPage({ permissions: ['clipboard-read', 'clipboard-write'] });
  await page.goto(`http://127.0.0.1:${simulator.port}/`);

  await page.getByRole('button', { name: 'Copy' }).click();

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(simulator.register.operator.isPairingCodeValid(parsePairingCode(copiedText))).toBe(true);
});

test('the operator page sets the stock count of a product', async ({ page }) => {
  await page.goto(`http://127.0.0.1:${simulator.port}/`);
  const stock = page.getByRole('region', { name: 'Stock' });

  await stock.getByLabel('Product').selectOption('goulash');
  await stock.getByLabel('Count').fill('7');
  await stock.getByRole('button', { name: 'Set stock' }).click();

  await expect(stock.getByText('7 × Beef goulash')).toBeVisible();
  expect(simulator.register.operator.getStockCounts().goulash).toBe(7);
});
