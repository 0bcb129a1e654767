import { compact, escapeRegExp } from 'es-toolkit';
import { sizes } from '@/ui/tokens';

export async function openReceipt({ t, openTable, clickControlStartingWith }, tableName = '12') {
  await openTable(tableName);
  await clickControlStartingWith(t('table.receiptTitle', { number: 1 }));
}

export async function openAddItems({ t, openTable, clickControl }) {
  await openTable('12');
  await clickControl(t('table.add'));
}

export function getRecordName({ operator }, list, recordId) {
  return operator.getCatalog()[list].find(({ id }) => id === recordId).name;
}

export function getOptionName({ operator }, optionId) {
  const options = operator.getCatalog().optionGroups.flatMap((group) => group.options);
  return options.find(({ id }) => id === optionId).name;
}

export function selectCategory(driver, categoryId) {
  return driver.clickControl(getRecordName(driver, 'categories', categoryId), 'tab');
}

export function tapProduct(driver, productId, variantId) {
  const nameParts = [
    driver.getProductName(productId),
    variantId && getOptionName(driver, variantId),
  ];
  return driver.clickTile(new RegExp(`^${escapeRegExp(compact(nameParts).join(' '))},`));
}

export async function filterAllergen(driver, code) {
  await driver.clickControlStartingWith(driver.t('order.allergens.title'));
  await driver.clickControl(driver.t(`order.allergens.names.${code}`), 'checkbox');
}

async function searchProduct({ page, t, getProductName }, productId) {
  await page.getByLabel(t('order.menu.search')).fill(getProductName(productId));
}

export async function addProducts(driver, productIds) {
  for (const productId of productIds) {
    await searchProduct(driver, productId);
    await driver.clickControlStartingWith(`${driver.getProductName(productId)},`);
  }
  await driver.clickControl(driver.t('common.clearSearch'));
}

export async function openLineEdit(driver, productId) {
  await searchProduct(driver, productId);
  const name = new RegExp(`^${driver.getProductName(productId)},`);
  await driver.page.getByRole('button', { name }).hover({ position: { x: 24, y: 24 } });
  await driver.page.mouse.down();
  await driver.page.getByLabel(driver.t('order.edit.qty'), { exact: true }).waitFor();
  await driver.page.mouse.up();
}

export function typeNote({ page, t }, note) {
  return page.getByLabel(t('order.edit.note'), { exact: true }).fill(note);
}

/** Leaves Add items for Receipt. A tablet shows both already. */
export async function showReceipt({ page, t, clickControlStartingWith }) {
  if (page.viewportSize().width >= sizes.tabletWidth) return;
  await clickControlStartingWith(t('order.showReceipt'));
}

/** Ends on the receipt of table 12, with two lagers and a schnitzel with a note unsent. */
export async function enterDraft(driver) {
  await openAddItems(driver);
  await addProducts(driver, ['lager', 'lager']);
  await openLineEdit(driver, 'schnitzel');
  await typeNote(driver, 'Fries instead of potatoes');
  await driver.clickControlStartingWith(`${driver.t('order.edit.add')} ·`);
  await driver.clickControl(driver.t('common.clearSearch'));
  await showReceipt(driver);
}

export function sendItems({ t, clickControl }, count) {
  return clickControl(t('order.send.items', { count }));
}
