import { MAX_PAST_SHIFT_COUNT } from '@/domain/shift/shift';
import { selectOrder } from '@/state/selectors/order-selectors';
import { waitForDelay } from '@tests/support/virtual-clock';
import { mergeReceipts, payReceipt, splitReceipt, transferReceipt } from './checkout-tasks';
import { editOpenReceipt, mergeUnderDraft, orderOnNewReceipt, resumeDraft } from './order-tasks';
import { expandWeights } from './random';
import { fireLines, requestPrint, serveLines, takeOverReceipt } from './service-tasks';

function retryConnection({ app, random, callAction }) {
  const isOffline = app.getState().syncStatus === 'offline';
  if (isOffline && random.drawBoolean(0.3)) callAction('resetBackoff');
}

/** Stops before the first shift would be deleted, because the journal oracle reads them all. */
function endShift({ app, random, callAction }) {
  const { shiftNumber } = app.getState().shift;
  if (shiftNumber <= MAX_PAST_SHIFT_COUNT && random.drawBoolean(0.3)) {
    callAction('endShift', shiftNumber);
  }
}

const TASKS = expandWeights([
  [4, orderOnNewReceipt],
  [6, editOpenReceipt],
  [5, resumeDraft],
  [2, splitReceipt],
  [1, transferReceipt],
  [1, mergeReceipts],
  [1, mergeUnderDraft],
  [7, payReceipt],
  [3, fireLines],
  [1, serveLines],
  [1, takeOverReceipt],
  [1, requestPrint],
  [1, retryConnection],
  [1, endShift],
]);

const DOUBLE_TAP_PROBABILITY = 0.15;

/** Uses `app` through its public actions. It runs on `app.clock`, so it ends with the process. */
export async function runWaiter({ simulation, app, unitOracle, paymentOracle }) {
  const { random, register } = simulation;

  function callAction(name, ...parameters) {
    simulation.incrementCount('operations', name);
    return app.actions[name](...parameters);
  }

  async function pairDevice() {
    const target = { host: '127.0.0.1', port: 8470, code: register.operator.createPairingCode() };
    let failure;
    do {
      await waitForDelay(app.clock, 500);
      failure = await callAction('pairDevice', target);
    } while (failure && failure !== 'pairing_code_expired');
  }

  /** The oracles see each notice and result before the waiter dismisses it. */
  function processNotices() {
    const state = app.getState();
    unitOracle.checkState(state);
    paymentOracle.checkState(state);
    simulation.guestOracle.recordRefundNotices(state);
    const result = state.localChanges.paymentResults.at(-1);
    const [entry] = [...state.localChanges.notices, ...state.sessionNotices];
    if (random.drawBoolean(0.5)) return;
    if (result) {
      app.actions.dismissPaymentResult(result.payment.receiptId);
    } else if (entry) {
      simulation.incrementCount('notices', entry.notice.type);
      app.actions.dismissNotice(entry.id);
    }
  }

  /** Precedes every tap. After the faults have stopped, the waiter only pairs and processes notices. */
  async function waitForNextTap() {
    do {
      await waitForDelay(app.clock, simulation.isStopped ? 5000 : random.drawInteger(0, 200));
      if (app.getState().pairing.status === 'paired') processNotices();
      else await pairDevice();
    } while (simulation.isStopped || !app.isActive() || !app.getState().catalog);
  }

  const waiter = {
    simulation,
    random,
    app,
    unitOracle,
    paymentOracle,
    callAction,
    waitForNextTap,
    getOrder: (receiptId) => selectOrder(app.getState(), receiptId),
    drawReceipt: () => random.drawItem(Object.values(app.getState().receipts)),

    /** Calls `onPress` once or twice, and resolves with the result of the first call. */
    async pressButton(onPress, { awaitsResult = true } = {}) {
      const result = onPress();
      if (random.drawBoolean(DOUBLE_TAP_PROBABILITY)) {
        await waitForDelay(app.clock, random.drawInteger(0, 100));
        void onPress();
      }
      return awaitsResult ? result : undefined;
    },
  };

  for (;;) {
    await waitForNextTap();
    await random.drawItem(TASKS)(waiter);
  }
}
