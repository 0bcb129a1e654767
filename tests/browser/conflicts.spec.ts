import { expect, test } from '@playwright/test';
import { startSimulator } from '@dev/simulator/simulator';
import { clickControl, openPreview } from '@tests/support/preview';

let simulator;

test.beforeEach(async () => {
  simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
});

test.afterEach(() => simulator.close());

async function clickControls(page, ...names) {
  for (const name of names) await clickControl(page, name);
}

test('Back from Add items opens the target after another phone has merged the receipt', async ({
  browser,
  baseURL,
}) => {
  const { operator } = simulator.register;
  operator.createReceipt('t-1', [{ productId: 'cola', qty: 1 }]);
  operator.createReceipt('t-2', [{ productId: 'tea', qty: 1 }]);
  const phone = await openPreview(browser, { baseURL, simulator });
  const otherPhone = await openPreview(browser, { baseURL, simulator });
  await clickControls(phone, /^Table 1,/, /^Receipt 1/, 'Add items', /^Lager 0.5 L,/);

  await clickControls(
    otherPhone,
    /^Table 1,/,
    'More actions',
    'Move',
    /^Table 2,/,
    /^Merge into receipt 1/,
  );
  await expect(phone.getByRole('heading', { name: 'Table 2' })).toBeVisible();
  await clickControls(phone, 'Back', 'Send my 1 item');

  await expect
    .poll(() => operator.listReceipts())
    .toMatchObject([{ tableId: 't-2', totalCents: 1150 }]);
});
