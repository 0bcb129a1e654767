import { findPaymentError } from '@/domain/payment/payment';
import {
  selectHasPaymentParts,
  selectPayState,
  selectUnacceptedWarning,
} from '@/state/selectors/payment-selectors';
import { selectCanCheckOut, selectLockStatus } from '@/state/selectors/status-selectors';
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

/** Answers the question about another device's unbooked sum. Returns true to go on. */
function answerWarning({ app, random, simulation, callAction }, receiptId) {
  const warning = selectUnacceptedWarning(app.getState(), receiptId);
  if (!warning) return true;
  if (!random.drawBoolean(0.3)) return false;
  simulation.guestOracle.recordAcceptedWarning(receiptId);
  callAction('acceptWarning', receiptId, warning);
  return true;
}

/** Like startCheckout, but leaves the draft unsent, as Move does. */
async function startMove(waiter, receiptId = waiter.drawReceipt()?.id) {
  if (!receiptId || !selectCanCheckOut(waiter.app.getState(), receiptId)) return undefined;
  const receipt = waiter.app.getState().receipts[receiptId];
  await waiter.waitForNextTap();
  return receipt;
}

/** Returns `receipt` if the gate of Split and Move lets it through. */
function applyPaymentGate(waiter, receipt) {
  if (!receipt || selectHasPaymentParts(waiter.app.getState(), receipt.id)) return undefined;
  const isAllowed = answerWarning(waiter, receipt.id);
  waiter.app.actions.resetWarning(receipt.id);
  return isAllowed ? receipt : undefined;
}

export async function splitReceipt(waiter) {
  const { random, callAction } = waiter;
  const receipt = applyPaymentGate(waiter, await startCheckout(waiter));
  if (!receipt) return;
  const lines = receipt.lines
    .map(({ id, qty }) => ({ lineId: id, qty: random.drawInteger(0, qty) }))
    .filter(({ qty }) => qty > 0);
  const tableId = random.drawBoolean(0.3) ? random.drawItem(waiter.simulation.tableIds) : undefined;
  const result = await waiter.pressButton(() =>
    callAction('splitReceipt', receipt, lines, tableId),
  );
  await waiter.waitForNextTap();
  if (result.outcome === 'confirmed') await payReceipt(waiter, result.newReceiptId);
}

export async function transferReceipt(waiter) {
  const receipt = applyPaymentGate(waiter, await startMove(waiter));
  if (!receipt) return;
  const tableId = waiter.random.drawItem(waiter.simulation.tableIds);
  await waiter.pressButton(() => waiter.callAction('transferReceipt', receipt, tableId));
}

export async function mergeReceipts(waiter, sourceId) {
  const source = applyPaymentGate(waiter, await startMove(waiter, sourceId));
  const target = waiter.drawReceipt();
  if (!source || !target || source.id === target.id) return;
  await waiter.pressButton(() => waiter.callAction('mergeReceipts', source, target));
}

function listParts({ app }, receiptId) {
  return app.getState().localChanges.paymentDrafts[receiptId]?.parts ?? [];
}

function findUncollectedPart(waiter, receiptId) {
  return listParts(waiter, receiptId).find(({ status }) => status === 'uncollected');
}

/** Returns null unless Pay shows its form and nothing blocks Finish except, perhaps, the parts. */
function getEditablePayment({ app }, receiptId) {
  const payState = selectPayState(app.getState(), receiptId);
  return payState.status === 'editing' && !payState.blocker ? payState.payment : null;
}

function getPaymentError(waiter, receiptId) {
  const payment = getEditablePayment(waiter, receiptId);
  return payment && findPaymentError(payment.terms.totalCents, payment.draft.parts);
}

function editParts(waiter, actionName, receiptId, ...parameters) {
  waiter.paymentOracle.recordPartEdit(receiptId);
  waiter.callAction(actionName, receiptId, ...parameters);
}

/**
 * Records that the guest pays the uncollected part. A guest deals with one waiter at a time: the
 * one who holds the lock. A waiter whose phone says that it cannot save takes no money.
 */
function recordGuestPayment(waiter, receiptId) {
  const { app, simulation } = waiter;
  const state = app.getState();
  const part = findUncollectedPart(waiter, receiptId);
  const payment = getEditablePayment(waiter, receiptId);
  const registerReceipt = simulation.register.operator.getReceipt(receiptId);
  const hasLock =
    selectLockStatus(state, receiptId) === 'own' &&
    registerReceipt?.state === 'paying' &&
    registerReceipt.lock.deviceId === state.pairing.connection.id;
  const isSaved = state.sessionNotices.every(
    ({ notice }) => notice.type !== 'storage_write_failed',
  );
  if (!part || !payment || !hasLock || !isSaved || !app.isActive()) return;
  simulation.incrementCount('guestPayments', part.method);
  simulation.guestOracle.recordPayment(state.epoch, payment.receipt, part);
}

async function addPart(waiter, receiptId) {
  editParts(waiter, 'addPaymentPart', receiptId, waiter.random.drawItem(DIRECT_METHODS));
  recordGuestPayment(waiter, receiptId);
}

/** A new guestCount would change the uncollected part, which the guest has paid. */
async function addShare(waiter, receiptId) {
  if (!findUncollectedPart(waiter, receiptId)) {
    const guestCount = waiter.random.drawInteger(2, 3);
    editParts(waiter, 'editPayment', receiptId, { type: 'set_guest_count', guestCount });
  }
  await addPart(waiter, receiptId);
}

async function addVoucher(waiter, receiptId) {
  const result = await waiter.callAction('checkVoucher', receiptId, waiter.simulation.voucherCode);
  await waiter.waitForNextTap();
  if (!result.value?.valid || getPaymentError(waiter, receiptId) !== 'underpaid') return;
  const { code, applicableCents: amountCents, balanceCents } = result.value;
  editParts(waiter, 'applyVoucher', receiptId, { code, amountCents, balanceCents });
}

function addTip(waiter, receiptId) {
  const part = findUncollectedPart(waiter, receiptId);
  if (!part) return;
  const partId = part.id;
  const tipCents = waiter.random.drawInteger(10, 500);
  const tenderedCents = part.amountCents + 1000;
  editParts(waiter, 'editPayment', receiptId, { type: 'set_tip', partId, tipCents });
  editParts(waiter, 'editPayment', receiptId, { type: 'set_tendered', partId, tenderedCents });
}

function refundFirstPart(waiter, receiptId) {
  const [part] = listParts(waiter, receiptId);
  waiter.simulation.guestOracle.recordRefund(part);
  editParts(waiter, 'editPayment', receiptId, { type: 'remove_part', partId: part.id });
}

const PART_ENTRIES = expandWeights([
  [6, addPart],
  [1, addShare],
  [2, addVoucher],
]);

/** Adds and removes parts until they cover the total, or Finish is disabled for another reason. */
async function enterParts(waiter, receiptId) {
  const error = getPaymentError(waiter, receiptId);
  if (error === 'underpaid') await waiter.random.drawItem(PART_ENTRIES)(waiter, receiptId);
  else if (error === 'overpaid') refundFirstPart(waiter, receiptId);
  else return;
  await waiter.waitForNextTap();
  await enterParts(waiter, receiptId);
}

/** Answers the question on leaving Pay: the guest has paid the uncollected part. */
function closePay(waiter, receiptId) {
  const part = findUncollectedPart(waiter, receiptId);
  if (part) waiter.callAction('editPayment', receiptId, { type: 'collect_part', partId: part.id });
  waiter.callAction('closePayment', receiptId);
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
    await waiter.waitForNextTap();
    if (!answerWarning(waiter, receiptId)) break;
    await enterParts(waiter, receiptId);
    if (random.drawBoolean(0.2)) addTip(waiter, receiptId);
    if (simulation.drawFault('slow_card_terminal', 0.02)) await waitForSlowTerminal(waiter);
    if (random.drawBoolean(0.1)) break;
    outcome = await waiter.pressButton(() => {
      waiter.paymentOracle.recordFinishTap(receiptId);
      return callAction('finishPayment', receiptId);
    });
  } while (outcome !== 'confirmed' && random.drawBoolean(0.6));
  await waiter.waitForNextTap();
  closePay(waiter, receiptId);
  void callAction('autoSendDraft', receiptId);
}
