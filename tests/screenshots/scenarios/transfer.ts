import { seedOpenReceipts } from '../receipt-fixtures';

async function openTransfer({ t, openTable, clickControl }) {
  await openTable('8');
  await clickControl(t('table.more'));
  await clickControl(t('table.move'));
}

async function chooseTable(driver, tableName) {
  await openTransfer(driver);
  await driver.openTable(tableName);
}

async function moveToFreeTable(driver) {
  await chooseTable(driver, '2');
  await driver.clickControl(driver.t('table.transfer.confirm'));
}

export const TRANSFER_SCENARIOS = [
  { state: 'table-picker', enterState: openTransfer },
  { state: 'merge', isMain: true, enterState: (driver) => chooseTable(driver, '1') },
  {
    state: 'offline',
    async enterState(driver) {
      await chooseTable(driver, '2');
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
  {
    state: 'refused',
    async enterState(driver) {
      const message = driver.refuseWrites();
      await moveToFreeTable(driver);
      await driver.waitForText(message);
    },
  },
  {
    state: 'unknown',
    async enterState(driver) {
      await driver.deferRequests(/transfer$/);
      await moveToFreeTable(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
].map((scenario) => ({ screen: 'move', prepareRegister: seedOpenReceipts, ...scenario }));
