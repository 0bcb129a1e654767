import { range } from 'es-toolkit';
import { createIdSequence } from '@dev/fakes/id-sequence';
import { createBasicRegister } from '@tests/support/basic-register';
import { createVirtualClock } from '@tests/support/virtual-clock';
import { injectFault, MAX_FAULT_DURATION_MS } from './faults';
import { createGuestOracle } from './guest-oracle';
import { createKitchenOracle } from './kitchen-oracle';
import { createPhone } from './phone';
import { createRandom } from './random';
import { createSimulationCatalog, issueVoucher, performRegisterAction } from './register-actions';
import { createRegisterOracle } from './register-oracle';

const PHONE_COUNT = 8;

/** Indexed by `seed % 3`. Only the longest phase outlasts a lock. */
const FAULT_PHASES_MS = [15_000, 60_000, 240_000];

/** Covers the longest fault, then a pairing, the request timeouts and the maximum backoff. */
const RECOVERY_PHASE_MS = MAX_FAULT_DURATION_MS + 40_000;

/** Each seed draws one value from each array. */
const NETWORK_FAULT_RATES = [0.01, 0.03, 0.1, 0.25];
const MEAN_FAULT_INTERVALS_MS = [1000, 3000, 10_000];
const MEAN_REGISTER_INTERVALS_MS = [500, 3000];

function createSimulation(seed) {
  const clock = createVirtualClock();
  const startTimeMs = clock.getTimeMs();
  const random = createRandom(seed);
  const networkFaultRate = random.drawItem(NETWORK_FAULT_RATES);
  const createId = createIdSequence();
  const register = createBasicRegister({ clock, createId, catalog: createSimulationCatalog() });
  const counts = { operations: {}, bookedWrites: {}, guestPayments: {}, faults: {}, notices: {} };
  const violations = [];

  function incrementCount(group, name) {
    counts[group][name] = (counts[group][name] ?? 0) + 1;
  }

  function reportViolation(invariant, message) {
    violations.push(`invariant ${invariant} at ${clock.getTimeMs() - startTimeMs} ms: ${message}`);
  }

  const simulation = {
    clock,
    random,
    createId,
    register,
    counts,
    violations,
    incrementCount,
    reportViolation,
    registerOracle: createRegisterOracle(register.operator, reportViolation),
    kitchenOracle: createKitchenOracle(register.operator, reportViolation),
    guestOracle: createGuestOracle(reportViolation),
    tableIds: ['t-1', 't-2', 't-3', 't-4'],
    sentKeys: new Set(),
    voucherCode: null,
    isStopped: false,

    /** Returns true, and counts the fault, with a probability of `factor` times networkFaultRate. */
    drawFault(name, factor) {
      const isInjected = !simulation.isStopped && random.drawBoolean(networkFaultRate * factor);
      if (isInjected) incrementCount('faults', name);
      return isInjected;
    },
  };
  return simulation;
}

function repeatUntilStopped(simulation, meanIntervalMs, runStep) {
  simulation.clock.startTimer(simulation.random.drawInteger(0, 2 * meanIntervalMs), () => {
    if (simulation.isStopped) return;
    runStep();
    repeatUntilStopped(simulation, meanIntervalMs, runStep);
  });
}

/** The result depends only on `seed`. `violation` is the first one, or null. */
export async function runSimulation(seed) {
  const simulation = createSimulation(seed);
  const { clock, random, register } = simulation;
  issueVoucher(simulation);
  const phones = range(PHONE_COUNT).map((index) => createPhone(simulation, `Phone ${index + 1}`));
  repeatUntilStopped(simulation, random.drawItem(MEAN_FAULT_INTERVALS_MS), () =>
    injectFault(simulation, phones),
  );
  repeatUntilStopped(simulation, random.drawItem(MEAN_REGISTER_INTERVALS_MS), () =>
    performRegisterAction(simulation),
  );
  await clock.advanceTime(FAULT_PHASES_MS[seed % FAULT_PHASES_MS.length]);

  simulation.isStopped = true;
  for (const phone of phones) phone.cancelKill();
  await clock.advanceTime(RECOVERY_PHASE_MS);
  // A read expires the due locks, and their events must arrive before the comparison.
  register.operator.listReceipts();
  await clock.advanceTime(0);

  for (const phone of phones) phone.checkFinalState();
  simulation.registerOracle.checkEpoch();
  const [violation = null] = simulation.violations;
  return { violation, keyedWriteCount: simulation.sentKeys.size, ...simulation.counts };
}
