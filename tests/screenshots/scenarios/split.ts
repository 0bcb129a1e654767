import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/press-guard';
import { findReceiptId, seedOpenReceipts } from '../receipt-fixtures';

async function moveUnits(driver, productIds) {
  await driver.openTable('8');
  await driver.clickControl(driver.t('table.split'));
  await driver.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  for (const productId of productIds) {
    await driver.page
      .getByRole('button', { name: driver.getProductName(productId) })
      .first()
      .click();
  }
}

export const SPLIT_SCENARIOS = [
  { state: 'nothing-moved', enterState: (driver) => moveUnits(driver, []) },
  {
    state: 'partly-moved',
    isMain: true,
    enterState: (driver) => moveUnits(driver, ['schnitzel', 'lager']),
  },
  {
    state: 'all-moved',
    enterState: (driver) =>
      moveUnits(driver, ['schnitzel', 'schnitzel', 'lager', 'lager', 'lager', 'mixed-salad']),
  },
  {
    state: 'confirming',
    async enterState(driver) {
      await driver.deferRequests(/split$/);
      await moveUnits(driver, ['mixed-salad']);
      await driver.clickControl(driver.t('split.confirmAndPay'));
    },
  },
  {
    state: 'conflict',
    async enterState(driver) {
      await moveUnits(driver, ['schnitzel']);
      driver.operator.addItems(findReceiptId(driver.operator, 't-8'), [
        { productId: 'burger', qty: 1, note: 'No onions, fries instead of salad' },
      ]);
      await driver.waitForText(driver.t('common.conflictTitle'));
    },
  },
].map((scenario) => ({ screen: 'split', prepareRegister: seedOpenReceipts, ...scenario }));
