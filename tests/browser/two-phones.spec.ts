import { expect, test } from '@playwright/test';
import { startSimulator } from '@dev/simulator/simulator';
import { clickControl, openPreview } from '@tests/support/preview';

let simulator;

test.beforeEach(async () => {
  simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
});

test.afterEach(() => simulator.close());

async function pairPreview(browser, baseURL) {
  const page = await openPreview(browser, { baseURL });
  await clickControl(page, 'Manual');
  await page.getByLabel('Host').fill('127.0.0.1');
  await page.getByLabel('Port').fill(String(simulator.port));
  await page.getByLabel('Pairing code').fill(simulator.register.operator.createPairingCode());
  await clickControl(page, 'Connect');
  await expect(page.getByLabel('Table 2, Free')).toBeVisible();
  return page;
}

test('an order from one phone appears on another, which takes its payment', async ({
  browser,
  baseURL,
}) => {
  const firstPhone = await pairPreview(browser, baseURL);
  const secondPhone = await pairPreview(browser, baseURL);

  await clickControl(firstPhone, 'Table 2, Free');
  await clickControl(firstPhone, 'New receipt');
  await clickControl(firstPhone, /^Lager 0.5 L/);
  await clickControl(firstPhone, /^Lager 0.5 L/);
  await clickControl(firstPhone, 'Send 2 items');

  await clickControl(secondPhone, /^Table 2, €9.00/);
  await clickControl(secondPhone, 'Debit');
  await clickControl(secondPhone, 'Finish · €9.00');

  await expect(secondPhone.getByText('Receipt R-0001 printed')).toBeVisible();
  const printJobs = simulator.register.operator.listPrintJobs();
  expect(printJobs.map((job) => job.kind)).toEqual(['order', 'receipt']);
});
