import { selectCanCheckOut, selectFinishBlocker } from '@/state/selectors/status-selectors';
import { expandWeights } from './random';

const DIRECT_METHODS = ['cash', 'debit', 'credit'];

/** Longer than the lock duration of 120 s. */
const SLOW_TERMINAL_DELAY_MS = 125_000;

/** Sends the draft first, as the navigation does. Resolves with the receipt if checkout can start. */
async function startCheckout(waiter, receiptId = waiter.drawReceipt()?.id) {
  if (!receiptId || !selectCanCheckOut(waiter.app.getState(), receiptId)) return undefined;
  const outcome = await waiter.callAction('flushDraft', receiptId);
  const receipt = waiter.app.getState().receipts[receiptId];
  // The receipt can change between the render and the tap.
  await waiter.waitForNextTap();
  return outcome === 'confirmed' ? receipt : undefined;
}

export async function splitReceipt(waiter) {
  const { random, callAction } = waiter;
  const receipt = await startCheckout(waiter);
  if (!receipt) return;
  const lines = receipt.lines
    .map(({ id, qty }) => ({ lineId: id, qty: random.drawInteger(0, qty) }))
    .filter(({ qty }) => qty > 0);
  const result = await waiter.pressButton(() => callAction('splitReceipt', receipt, lines));
  await waiter.waitForNextTap();
  if (result.outcome === 'confirmed') await payReceipt(waiter, result.newReceiptId);
}

export async function transferReceipt(waiter) {
  const receipt = await startCheckout(waiter);
  if (!receipt) return;
  const tableId = waiter.random.drawItem(waiter.simulation.tableIds);
  await waiter.pressButton(() => waiter.callAction('transferReceipt', receipt, tableId));
}

export async function mergeReceipts(waiter) {
  const source = await startCheckout(waiter);
  const target = waiter.drawReceipt();
  if (!source || !target || source.id === target.id) return;
  await waiter.pressButton(() => waiter.callAction('mergeReceipts', source, target));
}

function listParts({ app }, receiptId) {
  return app.getState().localChanges.paymentDrafts[receiptId]?.parts ?? [];
}

async function editParts(waiter, actionName, receiptId, ...parameters) {
  waiter.paymentOracle.recordPartEdit(receiptId);
  waiter.callAction(actionName, receiptId, ...parameters);
  await waiter.waitForNextTap();
}

function addPart(waiter, receiptId) {
  return editParts(waiter, 'addPaymentPart', receiptId, waiter.random.drawItem(DIRECT_METHODS));
}

async function addShare(waiter, receiptId) {
  await editParts(waiter, 'setGuestCount', receiptId, waiter.random.drawInteger(2, 3));
  await addPart(waiter, receiptId);
}

async function addVoucher(waiter, receiptId) {
  const result = await waiter.callAction('checkVoucher', receiptId, waiter.simulation.voucherCode);
  await waiter.waitForNextTap();
  if (!result.value?.valid) return;
  const { code, applicableCents: amountCents, balanceCents } = result.value;
  await editParts(waiter, 'applyVoucher', receiptId, { code, amountCents, balanceCents });
}

async function addTip(waiter, receiptId) {
  const part = listParts(waiter, receiptId).find(({ method }) => method !== 'voucher');
  if (!part) return;
  const tipCents = waiter.random.drawInteger(10, 500);
  const tenderedCents = part.method === 'cash' ? part.amountCents + 1000 : undefined;
  await editParts(waiter, 'updatePaymentPart', receiptId, part.id, { tipCents, tenderedCents });
}

const PART_ENTRIES = expandWeights([
  [6, addPart],
  [1, addShare],
  [2, addVoucher],
]);

/** Adds and removes parts until they cover the total, or Finish is disabled for another reason. */
async function enterParts(waiter, receiptId) {
  const blocker = selectFinishBlocker(waiter.app.getState(), receiptId);
  if (blocker === 'underpaid') {
    await waiter.random.drawItem(PART_ENTRIES)(waiter, receiptId);
  } else if (blocker === 'overpaid') {
    await editParts(waiter, 'removePaymentPart', receiptId, listParts(waiter, receiptId)[0].id);
  } else {
    return;
  }
  await enterParts(waiter, receiptId);
}

async function waitForSlowTerminal({ app: { clock }, waitForNextTap }) {
  const endTimeMs = clock.getTimeMs() + SLOW_TERMINAL_DELAY_MS;
  while (clock.getTimeMs() < endTimeMs) await waitForNextTap();
}

export async function payReceipt(waiter, requestedReceiptId) {
  const { random, simulation, callAction } = waiter;
  const receiptId = (await startCheckout(waiter, requestedReceiptId))?.id;
  if (!receiptId) return;
  callAction('openPayment', receiptId);
  let outcome;
  do {
    await enterParts(waiter, receiptId);
    if (random.drawBoolean(0.2)) await addTip(waiter, receiptId);
    if (simulation.drawFault('slow_card_terminal', 0.02)) await waitForSlowTerminal(waiter);
    if (random.drawBoolean(0.05)) break;
    outcome = await waiter.pressButton(() => {
      waiter.paymentOracle.recordFinishTap(receiptId);
      return callAction('finishPayment', receiptId);
    });
    await waiter.waitForNextTap();
  } while (outcome !== 'confirmed' && random.drawBoolean(0.6));
  callAction('closePayment', receiptId);
  void callAction('autoSendDraft', receiptId);
}
