import { openReceipt } from './order-driver';

/** Each entry: tableId, units by product id, and the minutes that pass after it. */
const ORDERS = [
  ['t-8', { schnitzel: 2, lager: 3, 'mixed-salad': 1 }, 26],
  ['t-3', { 'roast-pork': 3, schnitzel: 2, 'wheat-beer': 4, veltliner: 2, espresso: 2 }, 13],
  ['t-10', { kaesespaetzle: 1, radler: 1 }, 3],
  ['t-15', { schnitzel: 8, lager: 9, soup: 2, strudel: 2 }, 2],
  ['t-21', { radler: 2 }, 0],
  ['t-terrace-2', { veltliner: 3, pretzel: 3 }, 0],
  ['t-regulars', { lager: 12 }, 0],
  ['t-1', { burger: 2, cola: 2, 'mixed-salad': 1 }, 4],
  ['t-4', { 'roast-pork': 1, 'wheat-beer': 2 }, 0],
  ['t-12', { kaesespaetzle: 1, veltliner: 1, lager: 1 }, 0],
];

/** Opens receipts of different ages. Table 8 has €56.10, table 12 has €23.40, table 2 is free. */
export function seedOpenReceipts({ operator, advanceMinutes }) {
  for (const [tableId, qtyByProductId, minuteCount] of ORDERS) {
    const items = Object.entries(qtyByProductId).map(([productId, qty]) => ({ productId, qty }));
    operator.createReceipt(tableId, items);
    advanceMinutes(minuteCount);
  }
}

export function findReceiptId(operator, tableId) {
  return operator.listReceipts().find((receipt) => receipt.tableId === tableId).id;
}

/** Ends on Rooms with three unsent items on table 12: a restart disables auto-send. */
export async function createUnsentDraft(driver) {
  await openReceipt(driver);
  for (const productId of ['kaesespaetzle', 'veltliner', 'lager']) {
    const name = driver.getProductName(productId);
    await driver.clickControl(driver.t('order.line.oneMore', { name }));
  }
  await driver.page.goto('/');
  await driver.waitForText(driver.t('connection.status.live'));
}
