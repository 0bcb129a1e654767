import { findReceiptId, createUnsentDraft, seedOpenReceipts } from '../receipt-fixtures';

function waitForTables({ t, waitForText }) {
  return waitForText(t('rooms.tile.free'));
}

async function searchTables({ page, t, clickControl }, query) {
  await clickControl(t('rooms.search'));
  await page.getByRole('textbox').fill(query);
}

/** Pairs with a register that does not send its catalog. */
export async function startFirstLoad({ page, t, deferRequests, scanText, simulator, operator }) {
  await deferRequests(/catalog/);
  const code = operator.createPairingCode();
  await scanText(JSON.stringify({ host: '127.0.0.1', port: simulator.port, code }));
  await page.getByLabel(t('rooms.loading')).waitFor();
}

async function finishCashPayment({
  t,
  openTable,
  page,
  clickControlStartingWith,
  formatShortMoney,
}) {
  await openTable('12');
  await page.getByRole('button', { name: t('common.methods.cash'), exact: true }).press('Enter');
  await clickControlStartingWith(formatShortMoney(5000).replace(/\s/g, ' '));
  await clickControlStartingWith(t('payment.finish'));
}

export const ROOMS_SCENARIOS = [
  {
    state: 'first-load',
    isPaired: false,
    storage: { 'preview.cameraPermission': 'granted' },
    enterState: startFirstLoad,
  },
  {
    state: 'live',
    isMain: true,
    async enterState({ operator, otherDevice, waitForText }) {
      operator.createReceipt('t-10', [{ productId: 'espresso', qty: 2 }]);
      otherDevice.actions.openPayment(findReceiptId(operator, 't-4'));
      await waitForText('Bar phone');
    },
  },
  {
    state: 'reconnecting',
    async enterState(driver) {
      await waitForTables(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.status.reconnecting'));
    },
  },
  {
    state: 'offline',
    async enterState(driver) {
      await waitForTables(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
  {
    state: 'no-rooms',
    prepareRegister: undefined,
    editCatalog: (catalog) => ({ ...catalog, rooms: [], tables: [] }),
    enterState: ({ t, waitForText }) => waitForText(t('rooms.noRooms.title')),
  },
  {
    state: 'empty-room',
    prepareRegister: undefined,
    editCatalog: (catalog) => ({ ...catalog, tables: [] }),
    enterState: ({ t, waitForText }) => waitForText(t('rooms.emptyRoom.title')),
  },
  {
    state: 'long-names',
    enterState: ({ page }) => page.getByRole('tab', { name: /^(Garden|Biergarten)/ }).click(),
  },
  { state: 'search', enterState: (driver) => searchTables(driver, '2') },
  { state: 'search-no-match', enterState: (driver) => searchTables(driver, '99') },
  { state: 'unsent-marker', enterState: createUnsentDraft },
  {
    state: 'lock-expired',
    async enterState({ t, operator, otherDevice, advanceMinutes, waitForText }) {
      otherDevice.actions.openPayment(findReceiptId(operator, 't-4'));
      await waitForText('Bar phone');
      advanceMinutes(3);
      await waitForText(t('rooms.tile.askDevice', { label: 'Bar phone' }));
    },
  },
  { state: 'payment-printed', isMain: true, enterState: finishCashPayment },
  {
    state: 'payment-not-printed',
    async enterState(driver) {
      driver.operator.setSwitches({ hasPaper: false });
      await finishCashPayment(driver);
    },
  },
  {
    state: 'payment-with-remaining-receipt',
    editCatalog: (catalog) => ({ ...catalog, capabilities: [...catalog.capabilities, 'prints'] }),
    async enterState(driver) {
      await finishCashPayment(driver);
      driver.operator.createReceipt('t-12', [{ productId: 'schnitzel', qty: 2 }]);
      await driver.waitForText(driver.t('rooms.result.payRest'));
    },
  },
  {
    state: 'payment-unknown',
    async enterState(driver) {
      await driver.deferRequests(/\/(payment|resolve)$/);
      await finishCashPayment(driver);
      await driver.page.goto('/');
      await driver.waitForText(driver.t('rooms.tile.unknown'));
    },
  },
  {
    state: 'update-notice',
    async enterState(driver) {
      await waitForTables(driver);
      driver.operator.offerUiRelease({ version: '1.4.0' });
      await driver.waitForText(driver.t('settings.update.shortNotice'));
    },
  },
].map((scenario) => ({ screen: 'rooms', prepareRegister: seedOpenReceipts, ...scenario }));
