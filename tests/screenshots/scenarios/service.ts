import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { openReceipt } from '../order-driver';
import { findReceiptId } from '../receipt-fixtures';

const HELD_MAIN = { courseId: 'mains', isHeld: true };

/** Table 12 has drinks, ready starters and held mains. */
function seedDinner({ operator, advanceMinutes }) {
  const { id, lines } = operator.createReceipt('t-12', [
    { productId: 'lager', qty: 3 },
    { productId: 'veltliner', qty: 1, seatNumber: 2 },
    { productId: 'beef-broth', qty: 2, courseId: 'starters' },
    {
      productId: 'goat-cheese-salad',
      qty: 1,
      courseId: 'starters',
      seatNumber: 2,
      note: 'Nut allergy',
    },
    {
      productId: 'steak',
      qty: 1,
      optionIds: ['medium-rare', 'side-salad'],
      seatNumber: 1,
      ...HELD_MAIN,
    },
    { productId: 'schnitzel', qty: 2, ...HELD_MAIN },
    { productId: 'kaesespaetzle', qty: 1, seatNumber: 2, ...HELD_MAIN },
  ]);
  advanceMinutes(19);
  operator.markLinesReady(id, [lines[2].id, lines[3].id]);
  advanceMinutes(2);
}

/** The receipt of a colleague has no toast for its ready course, which would cover the header. */
function seedColleagueDinner(driver) {
  seedDinner(driver);
  return driver.otherDevice.actions.takeOverReceipt(driver.operator.listReceipts()[0]);
}

async function openMenu({ t, openTable, clickControl }, itemKey) {
  await openTable('12');
  await clickControl(t('table.more'));
  if (itemKey) await clickControl(t(itemKey));
}

async function openPay({ t, openTable, clickControl, waitForText }) {
  await openTable('12');
  await clickControl(t('common.methods.debit'));
  await waitForText(t('service.held.title'));
}

export const SERVICE_SCENARIOS = [
  { state: 'table', isMain: true, enterState: ({ openTable }) => openTable('12') },
  {
    state: 'ready-alert',
    async enterState({ t, operator, openTable, waitForText }) {
      await openTable('12');
      const { id, lines } = operator.createReceipt('t-3', [{ productId: 'schnitzel', qty: 1 }]);
      operator.markLinesReady(id, [lines[0].id]);
      await waitForText(t('common.tableTitle', { name: '3 ·' }));
    },
  },
  {
    state: 'ready-with-note',
    prepareRegister: seedDinner,
    enterState: ({ t, clickControlStartingWith }) =>
      clickControlStartingWith(t('tasks.title'), 'tab'),
  },
  {
    state: 'served',
    prepareRegister: seedDinner,
    async enterState({ t, clickControlStartingWith }) {
      await clickControlStartingWith(t('tasks.title'), 'tab');
      await clickControlStartingWith(t('service.serve'));
    },
  },
  {
    state: 'several',
    async enterState({ operator, openTable }) {
      operator.createReceipt('t-8', [
        { productId: 'lager', qty: 3 },
        { productId: 'schnitzel', qty: 2, ...HELD_MAIN },
      ]);
      operator.createReceipt('t-8', [{ productId: 'kaesespaetzle', qty: 1 }]);
      await openTable('8');
    },
  },
  {
    state: 'receipt',
    isMain: true,
    async enterState(driver) {
      await openReceipt(driver);
      for (const productId of ['lager', 'kaesespaetzle']) {
        const name = driver.getProductName(productId);
        await driver.clickControlStartingWith(driver.t('order.line.oneMore', { name }));
      }
    },
  },
  { state: 'menu', enterState: (driver) => openMenu(driver) },
  {
    state: 'menu-offline',
    async enterState(driver) {
      await openMenu(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
  { state: 'name', enterState: (driver) => openMenu(driver, 'table.name.menuItem') },
  { state: 'message', enterState: (driver) => openMenu(driver, 'table.message.title') },
  {
    state: 'discount',
    async enterState(driver) {
      await openMenu(driver, 'table.discount.menuItem');
      await driver.clickControl('10 %', 'radio');
    },
  },
  {
    state: 'fire-not-printed',
    async enterState({ t, operator, openTable, clickControlStartingWith, waitForText }) {
      operator.setSwitches({ hasPaper: false });
      await openTable('12');
      await clickControlStartingWith(t('service.fire'));
      await waitForText(t('notices.notPrinted.title', { table: '' }));
    },
  },
  {
    state: 'fire-after-reset',
    async enterState({ t, operator, openTable, clickControlStartingWith, waitForText }) {
      await openTable('12');
      operator.restoreBackup(operator.createBackup());
      await waitForText(t('notices.reset.title'));
      await clickControlStartingWith(t('service.fire'));
    },
  },
  {
    state: 'locked',
    async enterState({ operator, otherDevice, openTable, waitForText }) {
      await openTable('12');
      otherDevice.actions.openPayment(findReceiptId(operator, 't-12'));
      await waitForText('Bar phone');
    },
  },
  { state: 'pay-held', enterState: openPay },
  {
    state: 'pay-void',
    async enterState(driver) {
      await openPay(driver);
      await driver.clickControl(driver.t('service.held.void'));
    },
  },
].map((scenario) => ({
  screen: 'service',
  createCatalog: createSampleCatalog,
  prepareRegister: seedColleagueDinner,
  ...scenario,
}));
