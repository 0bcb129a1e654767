import { addProducts, openAddItems, openReceipt } from '../order-driver';
import { createUnsentDraft, findReceiptId, seedOpenReceipts } from '../receipt-fixtures';

function getReceipt({ operator }, tableId) {
  return operator.getReceipt(findReceiptId(operator, tableId));
}

function waitForConflict({ t, waitForText }) {
  return waitForText(t('common.conflictTitle'));
}

function mergeIntoTable8(driver) {
  return driver.otherDevice.actions.mergeReceipts(
    getReceipt(driver, 't-12'),
    getReceipt(driver, 't-8'),
  );
}

function changeTable8(driver) {
  const { id, lines } = getReceipt(driver, 't-8');
  driver.operator.reduceLine(id, lines[1].id, 1);
  driver.operator.addItems(id, [{ productId: 'espresso', qty: 2 }]);
  return waitForConflict(driver);
}

export const CONFLICT_SCENARIOS = [
  {
    screen: 'receipt',
    state: 'conflict-lowered',
    async enterState(driver) {
      await openReceipt(driver, '8');
      await driver.clickControlStartingWith(`3× ${driver.getProductName('lager')}`);
      await driver.clickControl(driver.t('common.decrease'));
      await driver.clickControlStartingWith(driver.t('order.edit.save'));
      await changeTable8(driver);
    },
  },
  {
    screen: 'add-items',
    state: 'conflict-merged',
    async enterState(driver) {
      await openAddItems(driver);
      await addProducts(driver, ['espresso']);
      await mergeIntoTable8(driver);
      await waitForConflict(driver);
    },
  },
  {
    screen: 'add-items',
    state: 'conflict-started',
    async enterState(driver) {
      await driver.openTable('2');
      await driver.clickControl(driver.t('table.newReceipt'));
      await addProducts(driver, ['espresso']);
      driver.operator.createReceipt('t-2', [{ productId: 'lager', qty: 2 }]);
      await waitForConflict(driver);
    },
  },
  {
    screen: 'split',
    state: 'conflict-lowered',
    async enterState(driver) {
      await driver.openTable('8');
      await driver.clickControl(driver.t('table.split'));
      await driver.waitForText(driver.t('split.subtitle'));
      await changeTable8(driver);
    },
  },
  {
    screen: 'table',
    state: 'conflict-moved',
    async enterState(driver) {
      await createUnsentDraft(driver);
      await driver.openTable('12');
      await driver.clickControl(driver.t('table.more'));
      await driver.clickControl(driver.t('table.move'));
      await driver.otherDevice.actions.transferReceipt(getReceipt(driver, 't-12'), 't-2');
      await driver.openTable('1');
    },
  },
  {
    screen: 'rooms',
    state: 'conflict-merged',
    async enterState(driver) {
      await createUnsentDraft(driver);
      await mergeIntoTable8(driver);
      await waitForConflict(driver);
    },
  },
].map((scenario) => ({ prepareRegister: seedOpenReceipts, ...scenario }));
