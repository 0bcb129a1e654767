import { addProducts, openAddItems, openReceipt, sendItems, showReceipt } from '../order-driver';
import { seedOpenReceipts } from '../receipt-fixtures';
import { startFirstLoad } from './rooms';

function openTasks({ t, clickControlStartingWith }) {
  return clickControlStartingWith(t('tasks.title'), 'tab');
}

/** A reload keeps the draft, and ends on Rooms. */
async function enterDraft(driver, tableName, productIds) {
  await driver.openTable(tableName);
  await driver.clickControl(driver.t('table.add'));
  await addProducts(driver, productIds);
  await driver.page.goto('/');
}

async function sendWithoutPaper(driver) {
  driver.operator.setSwitches({ hasPaper: false });
  await openAddItems(driver);
  await addProducts(driver, ['soup', 'soup', 'schnitzel']);
  await sendItems(driver, 3);
  await driver.waitForText(driver.t('notices.notPrinted.order', { lines: '' }));
}

async function enterTasks(driver) {
  await sendWithoutPaper(driver);
  await enterDraft(driver, '1', ['lager', 'lager', 'lager']);
  await enterDraft(driver, '8', ['cola', 'tea']);
}

/** The register loses its data while a Send is on its way. */
async function loseOrder(driver) {
  await openAddItems(driver);
  await addProducts(driver, ['schnitzel']);
  await driver.page.route(/api/, (route) => route.abort());
  await sendItems(driver, 1);
  driver.operator.resetState();
  await driver.page.unrouteAll();
  await driver.waitForText(driver.t('tasks.actions.enterAgain'));
}

export const TASK_SCENARIOS = [
  { state: 'empty', prepareRegister: undefined, enterState: openTasks },
  {
    state: 'loading',
    isPaired: false,
    storage: { 'preview.cameraPermission': 'granted' },
    async enterState(driver) {
      await startFirstLoad(driver);
      await openTasks(driver);
    },
  },
  {
    state: 'unknown-outcome',
    async enterState(driver) {
      await openAddItems(driver);
      await addProducts(driver, ['schnitzel']);
      await driver.deferRequests(/\/(lines|resolve)$/);
      await sendItems(driver, 1);
      await driver.page.goto('/');
      await openTasks(driver);
    },
  },
  {
    state: 'list',
    isMain: true,
    async enterState(driver) {
      await enterTasks(driver);
      await openTasks(driver);
    },
  },
  {
    state: 'offline',
    async enterState(driver) {
      await enterTasks(driver);
      await openTasks(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
  { state: 'bar-on-rooms', enterState: enterTasks },
  {
    state: 'banner-on-receipt',
    isMain: true,
    async enterState(driver) {
      await sendWithoutPaper(driver);
      await openReceipt(driver);
    },
  },
  {
    state: 'data-lost',
    async enterState(driver) {
      await loseOrder(driver);
      await driver.page.goto('/');
      await openTasks(driver);
    },
  },
  {
    state: 'enter-again',
    async enterState(driver) {
      await loseOrder(driver);
      await driver.clickControl(driver.t('tasks.actions.enterAgain'));
    },
  },
  {
    state: 'lost-receipts',
    async enterState(driver) {
      await openTasks(driver);
      await driver.waitForText(driver.t('connection.status.live'));
      driver.operator.resetState();
      await driver.clickControlStartingWith(driver.t('tasks.actions.show'));
    },
  },
  {
    state: 'sold-out',
    async enterState(driver) {
      await openAddItems(driver);
      await addProducts(driver, ['lager', 'schnitzel', 'tea']);
      await showReceipt(driver);
      for (const id of ['schnitzel', 'tea']) driver.operator.updateProduct(id, { active: false });
      await driver.waitForText(driver.t('order.send.rest'));
    },
  },
].map((scenario) => ({ screen: 'tasks', prepareRegister: seedOpenReceipts, ...scenario }));
