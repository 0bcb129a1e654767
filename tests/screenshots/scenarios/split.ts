import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/press-guard';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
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

function seedSeatedTable({ operator }) {
  operator.createReceipt('t-8', [
    { productId: 'lager', qty: 3 },
    { productId: 'veltliner', qty: 1, seatNumber: 2 },
    { productId: 'beef-broth', qty: 2 },
    { productId: 'goat-cheese-salad', qty: 1, seatNumber: 2, note: 'Nut allergy' },
    { productId: 'steak', qty: 1, seatNumber: 1, optionIds: ['side-salad', 'medium-rare'] },
    { productId: 'schnitzel', qty: 2, seatNumber: 3 },
    { productId: 'kaesespaetzle', qty: 1, seatNumber: 2 },
    { productId: 'roast-pork', qty: 1, seatNumber: 4 },
    { productId: 'espresso', qty: 2, seatNumber: 5 },
  ]);
}

async function moveSeat(driver) {
  await moveUnits(driver, ['lager']);
  await driver.clickControlStartingWith(driver.t('service.seat', { number: 2 }), 'checkbox');
}

async function openTablePicker(driver) {
  await moveSeat(driver);
  await driver.clickControl(driver.t('split.toOtherTable'));
}

const SEAT_SCENARIOS = [
  { state: 'seat-moved', isMain: true, enterState: moveSeat },
  { state: 'table-picker', enterState: openTablePicker },
  {
    state: 'other-table',
    isMain: true,
    async enterState(driver) {
      await openTablePicker(driver);
      await driver.openTable('5');
    },
  },
].map((scenario) => ({
  createCatalog: createSampleCatalog,
  prepareRegister: seedSeatedTable,
  ...scenario,
}));

export const SPLIT_SCENARIOS = [
  ...SEAT_SCENARIOS,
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
    state: 'negative-total',
    prepareRegister: ({ operator }) =>
      operator.createReceipt('t-8', [
        { productId: 'lager', qty: 2 },
        { productId: 'deposit-return', qty: 1 },
      ]),
    enterState: (driver) => moveUnits(driver, ['lager', 'lager']),
  },
  {
    state: 'offline',
    async enterState(driver) {
      await moveUnits(driver, ['schnitzel']);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
  {
    state: 'refused',
    async enterState(driver) {
      const message = driver.refuseWrites();
      await moveUnits(driver, ['schnitzel']);
      await driver.clickControl(driver.t('split.confirm'));
      await driver.waitForText(message);
    },
  },
  {
    state: 'unknown',
    async enterState(driver) {
      await driver.deferRequests(/split$/);
      await moveUnits(driver, ['schnitzel']);
      await driver.clickControl(driver.t('split.confirm'));
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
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
