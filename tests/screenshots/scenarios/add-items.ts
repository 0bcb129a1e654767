import { sizes } from '@/ui/tokens';
import { findReceiptId } from '../receipt-fixtures';
import { addProducts, openAddItems, sendItems } from '../order-driver';

const FREQUENT_PRODUCT_IDS = [
  'lager',
  'wheat-beer',
  'veltliner',
  'schnitzel',
  'kaesespaetzle',
  'espresso',
  'lemonade',
  'mixed-salad',
];

async function searchMenu(driver, query) {
  await openAddItems(driver);
  await driver.page.getByLabel(driver.t('order.menu.search')).fill(query);
}

export const ADD_ITEMS_SCENARIOS = [
  {
    state: 'frequent',
    async enterState(driver) {
      await openAddItems(driver);
      await addProducts(driver, FREQUENT_PRODUCT_IDS);
      await sendItems(driver, FREQUENT_PRODUCT_IDS.length);
      await openAddItems(driver);
      await addProducts(driver, ['lager', 'lager', 'schnitzel']);
    },
  },
  {
    state: 'category',
    isMain: true,
    async enterState(driver) {
      await openAddItems(driver);
      await addProducts(driver, ['lager', 'lager', 'radler']);
    },
  },
  { state: 'search', isMain: true, enterState: (driver) => searchMenu(driver, 'sa') },
  { state: 'no-match', enterState: (driver) => searchMenu(driver, 'sushi') },
  {
    state: 'sold-out',
    async enterState(driver) {
      await openAddItems(driver);
      await addProducts(driver, ['pils']);
      driver.operator.updateProduct('pils', { active: false });
      driver.operator.updateProduct('wheat-beer', { active: false });
      await driver.waitForText(driver.t('order.menu.soldOut'));
    },
  },
  {
    state: 'empty-menu',
    prepareRegister: undefined,
    editCatalog: (catalog) => ({ ...catalog, categories: [], products: [] }),
    async enterState({ t, openTable, clickControl }) {
      await openTable('2');
      await clickControl(t('table.newReceipt'));
    },
  },
  {
    state: 'loading',
    async enterState(driver) {
      const { page } = driver;
      await openAddItems(driver);
      await addProducts(driver, ['lager']);
      await driver.deferRequests(/\/catalog/);
      await page.addInitScript(() =>
        Object.keys(localStorage)
          .filter((key) => /cache|catalog/.test(key))
          .forEach((key) => localStorage.removeItem(key)),
      );
      await page.reload();
      await driver.waitForText(driver.t('order.menu.loading.title'));
    },
  },
  {
    state: 'outcome-unknown',
    async enterState(driver) {
      await openAddItems(driver);
      await addProducts(driver, ['lager']);
      await driver.abortRequests(/\/(lines|resolve)$/);
      await sendItems(driver, 1);
      await driver.waitForText(driver.t('order.sections.unknownHint'));
      if (driver.page.viewportSize().width < sizes.tabletWidth) {
        await driver.clickControl(driver.t('order.addItems'));
      }
    },
  },
  {
    state: 'conflict',
    async enterState({ operator, ...driver }) {
      await openAddItems(driver);
      await addProducts(driver, ['lager', 'lager']);
      operator.addItems(findReceiptId(operator, 't-12'), [{ productId: 'espresso', qty: 1 }]);
      await driver.waitForText(driver.t('common.conflictTitle'));
    },
  },
  {
    state: 'offline',
    async enterState(driver) {
      await openAddItems(driver);
      await driver.simulator.close();
      await addProducts(driver, ['lager', 'lager']);
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
].map((scenario) => ({ screen: 'add-items', ...scenario }));
