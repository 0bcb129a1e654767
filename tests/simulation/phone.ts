import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createStoreServices } from '@tests/support/store-services';
import { launchApp } from '@tests/support/virtual-app';
import { createJournalOracle } from './journal-oracle';
import { watchConflicts } from './kitchen-oracle';
import { alterMalformedReceipts } from './malformed-records';
import { createPaymentOracle } from './payment-oracle';
import { createRandomNetwork } from './random-network';
import { checkReplica, checkResumePoint, watchReplica } from './register-oracle';
import { createUnitOracle } from './unit-oracle';
import { runWaiter } from './waiter';

/** One phone with its storage, its network link, its waiter and the oracles that observe them. */
export function createPhone(simulation, deviceLabel) {
  const { clock, random, register, createId } = simulation;
  const { operator } = register;
  const reportViolation = (invariant, message) =>
    simulation.reportViolation(invariant, `${deviceLabel}: ${message}`);
  const unitOracle = createUnitOracle(reportViolation);
  const paymentOracle = createPaymentOracle(clock, reportViolation);
  const randomNetwork = createRandomNetwork(simulation);
  const memoryStorage = createMemoryStorage();
  const journalOracle = createJournalOracle(memoryStorage, reportViolation);
  // The oracles need the app's own fields of a write, which the request omits.
  const sentWritesByKey = new Map();
  let storageFullUntilMs = 0;
  let killPoint = null;
  let app;

  const storage = {
    ...memoryStorage,
    setItem(key, value) {
      if (clock.getTimeMs() < storageFullUntilMs) throw new Error(`No space left to write ${key}`);
      if (killPoint !== 'before_write') {
        memoryStorage.setItem(key, value);
        if (key.startsWith('local-changes.')) unitOracle.recordSave();
      }
      if (killPoint) killApp();
    },
  };

  /** Detects a booking from the register's state, whatever the response says. */
  async function handleWrite(client, receivedWrite) {
    const write = sentWritesByKey.get(receivedWrite.id);
    const before = operator.getReceipt(write.receiptId);
    const response = simulation.kitchenOracle.observeWrite(receivedWrite, () =>
      client.sendWrite(receivedWrite),
    );
    const after = operator.getReceipt(write.receiptId);
    if (before?.version !== after?.version) {
      simulation.incrementCount('bookedWrites', write.kind);
      unitOracle.recordBooking(write, before, after);
      if (write.kind === 'pay') {
        const payment = operator.listPayments().at(-1);
        paymentOracle.recordBooking(write, payment);
        journalOracle.recordBooking(write, payment);
      }
    }
    const result = await response;
    if (!result.ok) unitOracle.recordRefusal(write, result.error);
    return result;
  }

  const network = {
    planEvent: randomNetwork.planEvent,
    planRequest(request) {
      const [write, , syncOptions] = request.parameters;
      if (syncOptions?.resumePoint) {
        checkResumePoint(app.getState(), syncOptions.resumePoint, operator, reportViolation);
      }
      if (request.method === 'sendWrite') {
        simulation.sentKeys.add(write.id);
        sentWritesByKey.set(write.id, write);
        if (write.kind === 'pay') paymentOracle.checkTransmission(write);
      }
      return randomNetwork.planRequest(request);
    },
    getBytesPerSecond: randomNetwork.getBytesPerSecond,
    findRegister: () => register,
    async handleCall(client, method, parameters) {
      if (method === 'streamEvents') {
        const [onEvent, ...otherParameters] = parameters;
        return client.streamEvents(
          (event) => onEvent(alterMalformedReceipts(event)),
          ...otherParameters,
        );
      }
      const result =
        method === 'sendWrite' ? handleWrite(client, ...parameters) : client[method](...parameters);
      return alterMalformedReceipts(await result);
    },
  };

  const overrides = { clock, createId, storage, defaultDeviceLabel: deviceLabel };
  const services = createStoreServices(register, overrides);

  function startApp() {
    app = launchApp(services, network);
    watchReplica(app, operator, reportViolation);
    watchConflicts(app, reportViolation);
    app.subscribe(unitOracle.recordTransition);
    app.subscribe(journalOracle.recordNotices);
    app.subscribe(({ syncStatus }) => {
      if (['offline', 'connecting'].includes(syncStatus)) paymentOracle.recordInterruption();
    });
    void runWaiter({ simulation, app, unitOracle, paymentOracle });
  }

  function killApp() {
    killPoint = null;
    app.killApp();
    unitOracle.recordKill();
    paymentOracle.recordInterruption();
    clock.startTimer(random.drawInteger(100, 5000), startApp);
  }

  startApp();
  return {
    isActive: () => app.isActive(),
    getDeviceId() {
      const { status, connection } = app.getState().pairing;
      return status === 'paired' ? connection.id : undefined;
    },
    startOutage: randomNetwork.startOutage,
    limitBandwidth: randomNetwork.limitBandwidth,
    killApp,
    killAtNextWrite: () => (killPoint = random.drawItem(['before_write', 'after_write'])),
    fillStorage: (durationMs) => (storageFullUntilMs = clock.getTimeMs() + durationMs),
    cancelKill: () => (killPoint = null),

    suspendApp(durationMs) {
      app.suspendApp();
      clock.startTimer(durationMs, app.resumeApp);
    },

    checkFinalState() {
      const state = app.getState();
      unitOracle.checkState(state);
      paymentOracle.checkState(state);
      paymentOracle.checkFinalState(state);
      journalOracle.checkFinalState();
      checkReplica(state, operator, reportViolation);
    },
  };
}
