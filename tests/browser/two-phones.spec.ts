import { expect, test } from '@playwright/test';
import { startSimulator } from '@dev/simulator/simulator';
import { createBasicRegister } from '@tests/support/basic-register';
import { clickControl, openPreview } from '@tests/support/preview';

let simulator;

test.beforeEach(async () => {
  simulator = await startSimulator({ host: '127.0.0.1', port: 0, register: createBasicRegister() });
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

test('a card that one phone has charged is not charged again on another', async ({
  browser,
  baseURL,
}) => {
  const { operator } = simulator.register;
  operator.createReceipt('t-3', [{ productId: 'lager', qty: 2 }]);
  const firstPhone = await pairPreview(browser, baseURL);
  const secondPhone = await pairPreview(browser, baseURL);
  for (const name of [/^Table 3,/, 'Debit', 'Back', 'Yes, finish later']) {
    await clickControl(firstPhone, name);
  }

  await clickControl(secondPhone, /^Table 3,/);
  await clickControl(secondPhone, 'Cash');
  await expect(
    secondPhone.getByRole('heading', { name: /may have collected €9.00$/ }),
  ).toBeVisible();
  await clickControl(secondPhone, /^Let .* finish$/);
  await clickControl(firstPhone, 'Continue the payment');
  await clickControl(firstPhone, 'Finish · €9.00');

  await expect(firstPhone.getByText('Table 3 is paid')).toBeVisible();
  expect(operator.listPayments()).toMatchObject([
    { parts: [{ method: 'debit', amountCents: 900 }] },
  ]);
});
