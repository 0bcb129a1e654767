import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import {
  filterAllergen,
  getRecordName,
  openAddItems,
  openReceipt,
  selectCategory,
  showReceipt,
  tapProduct,
} from '../order-driver';

const selectSeat = ({ t, clickControl }, number) =>
  clickControl(t('order.seats.seat', { number }), 'radio');

/** Six seats order three courses. The guest on seat 6 is allergic to nuts. */
async function orderForSix(driver) {
  const { t, clickControl } = driver;
  await openAddItems(driver);
  await clickControl(t('order.seats.title'), 'switch');
  await selectCategory(driver, 'starters');
  await tapProduct(driver, 'beef-broth');
  await selectSeat(driver, 2);
  await tapProduct(driver, 'goat-cheese-salad');
  await selectCategory(driver, 'desserts');
  await selectSeat(driver, 3);
  await tapProduct(driver, 'sorbet');
  await selectCategory(driver, 'mains');
  await selectSeat(driver, 4);
  await tapProduct(driver, 'goulash');
  await clickControl(t('order.seats.add'));
  await tapProduct(driver, 'duck');
  await clickControl(t('order.seats.add'));
  await filterAllergen(driver, 'nuts');
  await tapProduct(driver, 'kaesespaetzle');
}

async function openSentLine(driver) {
  await openReceipt(driver);
  await driver.clickControlStartingWith('3×');
}

async function chooseOnTheHouse(driver) {
  const name = getRecordName(driver, 'discounts', 'on-the-house');
  await driver.clickControlStartingWith(name, 'checkbox');
}

async function startCounterSale(driver) {
  await driver.clickControl(driver.t('order.counter.start'));
  await tapProduct(driver, 'lager', 'beer-large');
}

export const ORDER_ENTRY_SCENARIOS = [
  { state: 'seats', isMain: true, enterState: orderForSix },
  {
    state: 'seats-receipt',
    async enterState(driver) {
      await orderForSix(driver);
      await showReceipt(driver);
    },
  },
  {
    state: 'seat-and-course',
    isMain: true,
    async enterState(driver) {
      await openAddItems(driver);
      await driver.clickControl(driver.t('order.seats.title'), 'switch');
      await selectCategory(driver, 'mains');
      await tapProduct(driver, 'steak');
    },
  },
  {
    state: 'course-choice',
    async enterState(driver) {
      const { t } = driver;
      await orderForSix(driver);
      await driver.clickControlStartingWith(t('order.menu.editLine', { name: 'Käsespätzle' }));
      await driver.clickControlStartingWith(t('order.courses.change', { name: '' }));
    },
  },
  {
    state: 'void-and-discount',
    isMain: true,
    async enterState(driver) {
      await openSentLine(driver);
      await driver.clickControl(driver.t('common.decrease'));
      await chooseOnTheHouse(driver);
    },
  },
  {
    state: 'void-reason',
    async enterState(driver) {
      await openSentLine(driver);
      await driver.clickControl(driver.t('order.edit.remove'));
    },
  },
  {
    state: 'unsent-discount',
    async enterState(driver) {
      await openSentLine(driver);
      await chooseOnTheHouse(driver);
      await driver.clickControlStartingWith(driver.t('order.edit.save'));
    },
  },
  { state: 'counter', isMain: true, enterState: startCounterSale },
  {
    state: 'counter-takeaway',
    async enterState(driver) {
      const { t, page, clickControl } = driver;
      await startCounterSale(driver);
      await clickControl(t('order.counter.takeaway'), 'switch');
      await clickControl(t('order.counter.name'));
      await page.getByRole('textbox', { name: t('table.name.label') }).fill('Mrs Huber');
      await clickControl(t('order.edit.save'));
    },
  },
].map((scenario) => ({
  screen: 'order-entry',
  createCatalog: createSampleCatalog,
  prepareRegister: ({ operator }) =>
    operator.createReceipt('t-12', [{ productId: 'lager', qty: 3 }]),
  ...scenario,
}));
