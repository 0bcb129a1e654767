import { createUnsentDraft, findReceiptId, seedOpenReceipts } from '../receipt-fixtures';

const MALFORMED_ITEMS = [{ productId: 'lager', qty: 0.4 }];

async function addMalformedLine({ t, operator, waitForText }) {
  operator.addItems(findReceiptId(operator, 't-12'), MALFORMED_ITEMS);
  await waitForText(t('connection.malformedReceipt.title'));
}

async function openOtherTab({ t, operator, waitForText, clickControlStartingWith }) {
  await waitForText(t('rooms.tile.free'));
  const tables = operator.getCatalog().tables.filter(({ id }) => id !== 't-8' && id !== 't-2');
  operator.replaceCatalog({ tables });
  await clickControlStartingWith(t('connection.otherRoom'), 'tab');
  operator.createReceipt('t-2', [{ productId: 'schnitzel', qty: 2 }]);
  await waitForText('?');
}

export const REGISTER_FAULT_SCENARIOS = [
  { screen: 'rooms', state: 'malformed-receipt', enterState: addMalformedLine },
  {
    screen: 'table',
    state: 'malformed-receipt',
    async enterState(driver) {
      await createUnsentDraft(driver);
      await addMalformedLine(driver);
      await driver.openTable('12');
    },
  },
  {
    screen: 'receipt',
    state: 'malformed-receipt',
    async enterState(driver) {
      await createUnsentDraft(driver);
      await addMalformedLine(driver);
      await driver.openTable('12');
      await driver.clickControlStartingWith(driver.t('table.receiptTitle', { number: 1 }));
    },
  },
  {
    screen: 'split',
    state: 'malformed-receipt',
    async enterState(driver) {
      await driver.openTable('12');
      await driver.clickControl(driver.t('table.split'));
      await addMalformedLine(driver);
    },
  },
  { screen: 'rooms', state: 'other-tables', enterState: openOtherTab },
  {
    screen: 'table',
    state: 'deleted',
    async enterState(driver) {
      await openOtherTab(driver);
      await driver.openTable('8');
    },
  },
  {
    screen: 'table',
    state: 'deleted-and-paid',
    async enterState(driver) {
      await openOtherTab(driver);
      await driver.openTable('8');
      driver.operator.payReceipt(findReceiptId(driver.operator, 't-8'));
      await driver.waitForText(driver.t('connection.unlistedTable.title'));
    },
  },
  {
    screen: 'rooms',
    state: 'offline-unsent',
    async enterState(driver) {
      await createUnsentDraft(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
  {
    screen: 'rooms',
    state: 'offline-prolonged',
    async enterState({ t, simulator, waitForText }) {
      await waitForText(t('rooms.tile.free'));
      await simulator.close();
      await waitForText(t('connection.causes.unreachable'));
      await waitForText(t('connection.pairAgain'));
    },
  },
  {
    screen: 'rooms',
    state: 'plugin-disabled',
    async enterState({ t, operator, waitForText }) {
      await waitForText(t('rooms.tile.free'));
      operator.setSwitches({ isPluginEnabled: false });
      await waitForText(t('connection.causes.plugin_disabled'));
    },
  },
  {
    screen: 'rooms',
    state: 'unknown-device',
    async enterState({ t, simulator, operator, waitForText }) {
      await waitForText(t('rooms.tile.free'));
      simulator.register.keyStore.listCredentials = () => [];
      // A reset ends the event stream.
      operator.resetState();
      await waitForText(t('connection.causes.unknown_device'));
    },
  },
  {
    screen: 'rooms',
    state: 'catalog-outdated',
    async enterState({ t, operator, waitForText }) {
      await waitForText(t('rooms.tile.free'));
      operator.replaceCatalog({ currency: 'euro' });
      await waitForText(t('connection.catalog.outdatedTitle'));
    },
  },
].map((scenario) => ({ prepareRegister: seedOpenReceipts, ...scenario }));
