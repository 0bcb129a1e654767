import { findReceiptId } from '../receipt-fixtures';
import {
  addProducts,
  openAddItems,
  openLineEdit,
  openReceipt,
  sendItems,
  typeNote,
} from '../order-driver';

const RECENT_NOTES = ['To share', 'Small portion', 'No cranberries'];
const MAX_LENGTH_NOTE =
  'Severe nut allergy: please use a clean pan, no butter on the potatoes, and serve the sauce separate.';

async function enterNote(driver, note) {
  await openAddItems(driver);
  await openLineEdit(driver, 'schnitzel');
  await typeNote(driver, note);
}

async function openSentLine(driver) {
  driver.operator.createReceipt('t-2', [{ productId: 'kaesespaetzle', qty: 3, note: 'No onions' }]);
  await openReceipt(driver, '2');
  await driver.clickControlStartingWith('3×');
}

export const LINE_EDIT_SCENARIOS = [
  { state: 'new-line', enterState: (driver) => enterNote(driver, '') },
  {
    state: 'unsent-line',
    isMain: true,
    async enterState(driver) {
      await openAddItems(driver);
      for (const note of RECENT_NOTES) {
        await openLineEdit(driver, 'schnitzel');
        await typeNote(driver, note);
        await driver.clickControlStartingWith(`${driver.t('order.edit.add')} ·`);
      }
      await sendItems(driver, RECENT_NOTES.length);
      await openAddItems(driver);
      await addProducts(driver, ['schnitzel', 'schnitzel', 'schnitzel']);
      await openLineEdit(driver, 'schnitzel');
      await typeNote(driver, 'Fries instead of potatoes');
    },
  },
  {
    state: 'sent-line',
    async enterState(driver) {
      await openSentLine(driver);
      await driver.clickControl(driver.t('common.decrease'));
    },
  },
  { state: 'note-at-limit', enterState: (driver) => enterNote(driver, MAX_LENGTH_NOTE) },
  {
    state: 'field-errors',
    async enterState(driver) {
      await enterNote(driver, `${MAX_LENGTH_NOTE} Thanks!`);
      await driver.page.getByLabel(driver.t('order.edit.qty'), { exact: true }).fill('1000');
    },
  },
  {
    state: 'not-saved',
    async enterState(driver) {
      await openSentLine(driver);
      await driver.clickControl(driver.t('common.decrease'));
      driver.operator.payReceipt(findReceiptId(driver.operator, 't-2'));
      await driver.waitForText(driver.t('order.edit.receiptClosed'));
      await driver.clickControlStartingWith(driver.t('order.edit.save'));
    },
  },
  {
    state: 'remove-confirmation',
    async enterState(driver) {
      await openSentLine(driver);
      await driver.clickControl(driver.t('order.edit.remove'));
    },
  },
  {
    state: 'discard-confirmation',
    async enterState(driver) {
      await enterNote(driver, 'Nut allergy');
      await driver.clickControl(driver.t('common.close'));
    },
  },
].map((scenario) => ({ screen: 'line-edit', ...scenario }));
