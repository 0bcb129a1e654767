import { findReceiptId } from '../receipt-fixtures';
import { enterDraft, openReceipt, sendItems, showReceipt } from '../order-driver';

async function openLongReceipt(driver, lineCount) {
  const { products } = driver.operator.getCatalog();
  const items = Array.from({ length: lineCount }, (_, index) => ({
    productId: products[index % products.length].id,
    qty: 1 + (index % 12),
  }));
  driver.operator.createReceipt('t-2', items);
  await openReceipt(driver, '2');
}

export const RECEIPT_SCENARIOS = [
  {
    state: 'empty',
    async enterState(driver) {
      await driver.openTable('2');
      await driver.clickControl(driver.t('table.newReceipt'));
      await showReceipt(driver);
    },
  },
  { state: 'unsent', isMain: true, enterState: enterDraft },
  {
    state: 'sending',
    async enterState(driver) {
      await enterDraft(driver);
      await driver.deferRequests(/\/lines$/);
      await sendItems(driver, 3);
    },
  },
  {
    state: 'outcome-unknown',
    async enterState(driver) {
      await enterDraft(driver);
      await driver.abortRequests(/\/(lines|resolve)$/);
      await sendItems(driver, 3);
      await driver.waitForText(driver.t('order.sections.unknown'));
    },
  },
  { state: 'sent', isMain: true, enterState: (driver) => openReceipt(driver, '3') },
  {
    state: 'notes',
    async enterState(driver) {
      driver.operator.createReceipt('t-2', [
        { productId: 'schnitzel', qty: 1, note: 'Fries instead of potatoes' },
        { productId: 'lager', qty: 2 },
        { productId: 'kaesespaetzle', qty: 12, note: 'Nut allergy' },
      ]);
      await openReceipt(driver, '2');
    },
  },
  {
    state: 'pending-reduction',
    async enterState(driver) {
      await openReceipt(driver, '8');
      await driver.clickControlStartingWith('3×');
      await driver.clickControl(driver.t('common.decrease'));
      await driver.clickControlStartingWith(driver.t('order.edit.save'));
    },
  },
  {
    state: 'refused-line',
    async enterState(driver) {
      await enterDraft(driver);
      await driver.deferRequests(/\/catalog/);
      driver.operator.updateProduct('schnitzel', { active: false });
      await sendItems(driver, 3);
      await driver.waitForText(driver.t('order.sections.manualSendHint'));
    },
  },
  {
    state: 'conflict',
    isMain: true,
    async enterState({ operator, ...driver }) {
      await enterDraft(driver);
      operator.addItems(findReceiptId(operator, 't-12'), [{ productId: 'espresso', qty: 1 }]);
      await driver.waitForText(driver.t('common.conflictTitle'));
    },
  },
  {
    state: 'locked',
    async enterState({ operator, ...driver }) {
      await openReceipt(driver);
      driver.otherDevice.actions.openPayment(findReceiptId(operator, 't-12'));
      await driver.waitForText('Bar phone');
    },
  },
  {
    state: 'paid-remotely',
    async enterState({ operator, ...driver }) {
      await enterDraft(driver);
      operator.payReceipt(findReceiptId(operator, 't-12'));
      await driver.waitForText(driver.t('common.receiptClosed.closed'));
    },
  },
  {
    state: 'cancelled',
    async enterState({ operator, ...driver }) {
      await openReceipt(driver);
      await driver.waitForText(driver.t('common.total'));
      operator.cancelReceipt(findReceiptId(operator, 't-12'));
      await driver.waitForText(driver.t('common.receiptClosed.cancelled'));
    },
  },
  {
    state: 'missing',
    async enterState({ page, t, waitForText }) {
      await page.goto('/receipt/unknown');
      await waitForText(t('order.inactive.title'));
    },
  },
  {
    state: 'not-loaded',
    async enterState({ page, t, abortRequests, waitForText }) {
      await abortRequests(/./);
      await page.goto('/receipt/unknown');
      await waitForText(t('order.inactive.notLoadedTitle'));
    },
  },
  {
    state: 'offline',
    async enterState(driver) {
      await enterDraft(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
  {
    state: '60-lines',
    async enterState(driver) {
      await openLongReceipt(driver, 60);
      const label = driver.t('order.line.oneMore', { name: driver.getProductName('radler') });
      await driver.clickControlStartingWith(label);
      await driver.clickControlStartingWith(label);
    },
  },
  {
    state: '600-lines',
    async enterState(driver) {
      await openLongReceipt(driver, 600);
      await driver.clickControl(driver.t('common.back'));
      await driver.clickControl(driver.t('table.add'));
      await driver.clickControlStartingWith(driver.getProductName('lager'));
      await showReceipt(driver);
      await driver.waitForText(driver.t('order.discard'));
    },
  },
].map((scenario) => ({ screen: 'receipt', ...scenario }));
