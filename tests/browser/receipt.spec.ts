import { expect, test } from '@playwright/test';
import { startSimulator } from '@dev/simulator/simulator';
import { createBasicRegister } from '@tests/support/basic-register';
import { clickControl, openPreview } from '@tests/support/preview';

test('Discard is outside the column of "One more"', async ({ browser, baseURL }) => {
  const register = createBasicRegister();
  register.operator.createReceipt('t-2', [{ productId: 'cola', qty: 1 }]);
  const simulator = await startSimulator({ host: '127.0.0.1', port: 0, register });
  const page = await openPreview(browser, { simulator, baseURL });
  await clickControl(page, /^Table 2,/);
  await clickControl(page, /^Receipt 1/);

  await clickControl(page, 'One more Cola');

  const oneMore = await page.getByRole('button', { name: /^One more Cola/ }).boundingBox();
  const discard = await page.getByRole('button', { name: 'Discard' }).boundingBox();
  expect(discard.x + discard.width).toBeLessThanOrEqual(oneMore.x);
  await simulator.close();
});
