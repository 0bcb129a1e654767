import { sizes } from '@/ui/tokens';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { createLargeCatalog, updateOption } from '@tests/support/sample-menus';
import {
  filterAllergen,
  getOptionName,
  openAddItems,
  selectCategory,
  sendItems,
  showReceipt,
  tapProduct,
} from '../order-driver';

function seedMeal({ operator, advanceMinutes }) {
  const { id } = operator.createReceipt('t-12', [
    { productId: 'lager', qty: 3 },
    { productId: 'veltliner', qty: 1 },
  ]);
  advanceMinutes(10);
  operator.addItems(id, [
    { productId: 'goat-cheese-salad', qty: 1, note: 'No walnuts' },
    { productId: 'steak', qty: 1, optionIds: ['side-salad', 'medium-rare'] },
    { productId: 'schnitzel', qty: 2 },
  ]);
  operator.setStockCount('steak', 3);
  operator.setStockCount('roast-pork', 0);
}

async function openCategory(driver, categoryId) {
  await openAddItems(driver);
  await selectCategory(driver, categoryId);
}

async function chooseSteakWithSalad(driver) {
  await tapProduct(driver, 'steak');
  await driver.clickControlStartingWith(getOptionName(driver, 'side-salad'), 'radio');
}

async function enterChangedDraft(driver) {
  await openCategory(driver, 'mains');
  await chooseSteakWithSalad(driver);
  await driver.clickControl(getOptionName(driver, 'medium-rare'));
  await tapProduct(driver, 'schnitzel');
  await tapProduct(driver, 'kaesespaetzle');
  await tapProduct(driver, 'kaesespaetzle');
  updateOption(driver.operator, 'side-salad', { active: false });
  updateOption(driver.operator, 'side-fries', { surchargeCents: 100 });
  driver.operator.setStockCount('kaesespaetzle', 1);
}

async function openRepeat({ t, openTable, clickControl }) {
  await openTable('12');
  await clickControl(t('table.repeat'));
}

async function startTable(driver) {
  await driver.openTable('2');
  await tapProduct(driver, 'lager', 'beer-large');
  await tapProduct(driver, 'lager', 'beer-large');
  await tapProduct(driver, 'veltliner', 'wine-small');
}

const LARGE_MENU = { createCatalog: createLargeCatalog, prepareRegister: undefined };

async function openLargeMenu({ t, openTable, clickControl }) {
  await openTable('2');
  await clickControl(t('table.newReceipt'));
}

export const MENU_SCENARIOS = [
  {
    state: 'variants',
    isMain: true,
    async enterState(driver) {
      await openCategory(driver, 'beer');
      await tapProduct(driver, 'pils');
      await tapProduct(driver, 'lager', 'beer-large');
      await tapProduct(driver, 'lager', 'beer-large');
    },
  },
  {
    state: 'allergen-filter',
    isMain: true,
    async enterState(driver) {
      await openCategory(driver, 'mains');
      await filterAllergen(driver, 'nuts');
      await tapProduct(driver, 'kaesespaetzle');
    },
  },
  {
    state: 'allergen-sheet',
    async enterState(driver) {
      await openCategory(driver, 'beer');
      await filterAllergen(driver, 'gluten');
      await driver.clickControlStartingWith(driver.t('order.allergens.title'));
    },
  },
  {
    state: 'options',
    isMain: true,
    async enterState(driver) {
      await openCategory(driver, 'mains');
      await chooseSteakWithSalad(driver);
    },
  },
  {
    state: 'options-with-allergy',
    async enterState(driver) {
      await openCategory(driver, 'mains');
      await filterAllergen(driver, 'milk');
      await chooseSteakWithSalad(driver);
      await driver.clickControl(getOptionName(driver, 'medium-rare'));
      if (driver.page.viewportSize().width < sizes.tabletWidth) {
        await driver.clickControl(
          driver.t('order.menu.editLine', { name: driver.getProductName('steak') }),
        );
      }
    },
  },
  {
    state: 'open-price',
    async enterState(driver) {
      await openCategory(driver, 'mains');
      await tapProduct(driver, 'dish-of-the-day');
      for (const key of '14') await driver.clickControl(key);
    },
  },
  { state: 'changed-under-draft', enterState: enterChangedDraft },
  {
    state: 'changed-on-receipt',
    async enterState(driver) {
      await enterChangedDraft(driver);
      await showReceipt(driver);
    },
  },
  { state: 'repeat', isMain: true, enterState: openRepeat },
  {
    state: 'repeat-unavailable',
    async enterState(driver) {
      await openRepeat(driver);
      updateOption(driver.operator, 'side-salad', { active: false });
      driver.operator.setStockCount('veltliner', 0);
      await driver.waitForText(driver.t('order.menu.soldOut'));
    },
  },
  {
    state: 'repeat-offline',
    async enterState(driver) {
      await openRepeat(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('order.repeat.add', { count: 4 }));
    },
  },
  { state: 'free-table', isMain: true, enterState: ({ openTable }) => openTable('2') },
  { state: 'started-table', isMain: true, enterState: startTable },
  {
    state: 'started-table-offline',
    async enterState(driver) {
      await startTable(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
  {
    state: 'started-table-sending',
    async enterState(driver) {
      await startTable(driver);
      await driver.deferRequests(/\/lines$/);
      await sendItems(driver, 3);
    },
  },
  { state: 'large-menu', ...LARGE_MENU, enterState: openLargeMenu },
  {
    state: 'large-menu-categories',
    ...LARGE_MENU,
    async enterState(driver) {
      await openLargeMenu(driver);
      await driver.clickControl(driver.t('order.menu.allCategories'));
    },
  },
  {
    state: 'large-menu-search',
    ...LARGE_MENU,
    async enterState(driver) {
      await openLargeMenu(driver);
      await filterAllergen(driver, 'nuts');
      await driver.page.getByLabel(driver.t('order.menu.search')).fill('12');
      await tapProduct(driver, 'p-12');
    },
  },
].map((scenario) => ({
  screen: 'menu',
  createCatalog: createSampleCatalog,
  prepareRegister: seedMeal,
  ...scenario,
}));
