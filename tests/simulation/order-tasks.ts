import { createLine } from '@/domain/order/line';
import { selectProduct } from '@/state/selectors/catalog-selectors';
import { selectRound } from '@/state/selectors/menu-selectors';
import { selectCompetingReceipt } from '@/state/selectors/conflict-selectors';
import { selectAlertOrders } from '@/state/selectors/order-selectors';
import { mergeReceipts } from './checkout-tasks';
import { expandWeights } from './random';
import { PRODUCT_IDS } from './register-actions';

// Each edit tells the oracle what the waiter intends before it calls the store.

const NOTES = ['no onion', 'no ice', 'to share'];
const COURSE_IDS = [undefined, 'starters', 'mains', 'mains'];
const SEAT_NUMBERS = [undefined, undefined, 1, 2];

/** Returns undefined if the drawn product is malformed, and so not on the menu. */
function drawProduct({ app, random }) {
  return selectProduct(app.getState(), random.drawItem(PRODUCT_IDS));
}

function drawLine({ random }, product) {
  const options = product.optionGroups.flatMap((group) => group.options);
  const optionIds = options.filter(() => random.drawBoolean(0.4)).map(({ id }) => id);
  return {
    ...createLine('new', product, optionIds),
    courseId: random.drawItem(COURSE_IDS),
    seatNumber: random.drawItem(SEAT_NUMBERS),
  };
}

function addUnit(waiter, { receiptId }) {
  const product = drawProduct(waiter);
  if (!product) return;
  const line = drawLine(waiter, product);
  waiter.unitOracle.recordEntry([line]);
  waiter.callAction('addLines', receiptId, [line]);
}

function removeUnit({ random, unitOracle, callAction }, { receiptId, unsentLines }) {
  const line = random.drawItem(unsentLines.filter(({ qty }) => qty > 0));
  if (!line) return;
  unitOracle.recordRemoval([{ ...line, qty: 1 }]);
  callAction('editUnsentLine', receiptId, line.id, {
    qty: line.qty - 1,
    note: line.note,
    scope: 'all',
  });
}

function addLineWithNote(waiter, { receiptId }) {
  const { random } = waiter;
  const product = drawProduct(waiter);
  if (!product) return;
  const line = {
    ...drawLine(waiter, product),
    qty: random.drawInteger(1, 4),
    note: random.drawItem(NOTES),
  };
  waiter.unitOracle.recordEntry([line]);
  waiter.callAction('addLines', receiptId, [line]);
}

function addTwoCourses(waiter, { receiptId }) {
  const product = drawProduct(waiter);
  if (!product) return;
  const lines = ['starters', 'mains'].map((courseId) => ({
    ...drawLine(waiter, product),
    courseId,
    qty: 2,
  }));
  waiter.unitOracle.recordEntry(lines);
  waiter.callAction('addLines', receiptId, lines);
}

function addNoteToOneUnit({ random, unitOracle, callAction }, { receiptId, unsentLines }) {
  const line = random.drawItem(unsentLines.filter(({ qty }) => qty > 0));
  if (!line) return;
  const note = random.drawItem(NOTES);
  unitOracle.recordRemoval([{ ...line, qty: 1 }]);
  unitOracle.recordEntry([{ ...line, qty: 1, note }]);
  callAction('editUnsentLine', receiptId, line.id, { qty: line.qty, note, scope: 'one' });
}

function removeUnsentLine({ random, unitOracle, callAction }, { receiptId, unsentLines }) {
  const line = random.drawItem(unsentLines);
  if (!line) return;
  unitOracle.recordRemoval([line]);
  callAction('removeChange', receiptId, line.id);
}

/** Null removes a discount. */
function drawDiscount({ app, random }) {
  return random.drawItem([...app.getState().catalog.discounts, null]);
}

function editSentLine(waiter, { receiptId, sentLines }) {
  const { random, unitOracle, callAction } = waiter;
  const line = random.drawItem(
    sentLines.filter(({ hasPendingCorrection }) => !hasPendingCorrection),
  );
  if (!line) return;
  const qty = random.drawInteger(0, line.qty + 1);
  unitOracle.recordRemoval([
    { ...line, qty: -line.removedQty },
    { ...line, qty: line.addedQty },
  ]);
  unitOracle.recordEntry([{ ...line, qty: qty - line.qty }]);
  const discountEdit = random.drawBoolean(0.5)
    ? { qty: random.drawInteger(1, line.qty), discount: drawDiscount(waiter) }
    : undefined;
  callAction('editSentLine', receiptId, line, { qty, reasonId: 'complaint', discountEdit });
}

function discountReceipt(waiter, { receiptId }) {
  waiter.callAction('discountReceipt', receiptId, drawDiscount(waiter));
}

function overrideHold({ random, callAction }, { receiptId }) {
  callAction('setCourseHeld', receiptId, 'mains', random.drawBoolean(0.7));
}

function editLabel({ random, callAction }, { receiptId }) {
  if (random.drawBoolean(0.3)) callAction('setTakeaway', receiptId, random.drawBoolean(0.5));
  else callAction('setReceiptName', receiptId, random.drawItem(['', 'Huber', 'Meier']));
}

function repeatRound({ app, unitOracle, callAction }, order) {
  const lines = selectRound(app.getState(), order).items.filter(
    ({ productId, qty }) => qty > 0 && selectProduct(app.getState(), productId)?.active,
  );
  if (lines.length === 0) return;
  unitOracle.recordEntry(lines);
  callAction('addLines', order.receiptId, lines, order);
}

async function discardDraft(waiter, { receiptId, unsentLines }) {
  const { app, random, unitOracle, callAction } = waiter;
  if (unsentLines.length === 0) return;
  const noticeCount = app.getState().sessionNotices.length;
  unitOracle.recordRemoval(unsentLines);
  callAction('discardDraft', receiptId);
  const newEntries = app.getState().sessionNotices.slice(noticeCount);
  const entry = newEntries.find(({ notice }) => notice.type === 'draft_discarded');

  await waiter.waitForNextTap();
  if (!app.getState().sessionNotices.includes(entry) || random.drawBoolean(0.3)) return;
  unitOracle.recordEntry(unsentLines);
  await waiter.pressButton(() => callAction('undoDiscard', entry.id));
}

const EDITS = expandWeights([
  [10, addUnit],
  [1, removeUnit],
  [4, addLineWithNote],
  [1, addNoteToOneUnit],
  [1, removeUnsentLine],
  [4, editSentLine],
  [1, discountReceipt],
  [3, addTwoCourses],
  [2, overrideHold],
  [1, editLabel],
  [1, repeatRound],
  [1, discardDraft],
]);

/** Edits and sends, often without waiting for the outcome, then leaves the receipt. */
async function editReceipt(waiter, receiptId) {
  const { random, callAction } = waiter;
  do {
    await waiter.waitForNextTap();
    const order = waiter.getOrder(receiptId);
    if (order?.isActive) await random.drawItem(EDITS)(waiter, order);
    if (random.drawBoolean(0.5)) continue;
    await waiter.waitForNextTap();
    const awaitsResult = random.drawBoolean(0.3);
    await waiter.pressButton(() => callAction('sendDraft', receiptId), { awaitsResult });
  } while (random.drawBoolean(0.6));
  await waiter.waitForNextTap();
  void callAction('autoSendDraft', receiptId);
}

export async function orderOnNewReceipt(waiter) {
  const tableId = waiter.random.drawItem(waiter.simulation.tableIds);
  const receiptId = await waiter.pressButton(() => waiter.callAction('startReceipt', tableId));
  await editReceipt(waiter, receiptId);
}

export async function editOpenReceipt(waiter) {
  const receipt = waiter.drawReceipt();
  if (receipt) await editReceipt(waiter, receipt.id);
}

/** Opens a draft from the bar on Rooms. The draft of a closed receipt moves to a new one. */
export async function resumeDraft(waiter) {
  const order = waiter.random.drawItem(selectAlertOrders(waiter.app.getState()));
  if (!order || order.unsentUnitCount === 0) return;
  const target = selectCompetingReceipt(waiter.app.getState(), order.receiptId);
  if (target && waiter.callAction('mergeNewReceipt', order.receiptId, target.id)) {
    return editReceipt(waiter, target.id);
  }
  if (order.isActive) return editReceipt(waiter, order.receiptId);

  waiter.unitOracle.recordRemoval(order.unsentLines.filter(({ qty }) => qty < 0));
  await editReceipt(waiter, waiter.callAction('moveDraftToNewReceipt', order.receiptId));
}

/** Merges a receipt whose draft has just been edited, and is still unsent. */
export async function mergeUnderDraft(waiter) {
  const source = waiter.drawReceipt();
  if (!source) return;
  await waiter.random.drawItem(EDITS)(waiter, waiter.getOrder(source.id));
  await mergeReceipts(waiter, source.id);
}
