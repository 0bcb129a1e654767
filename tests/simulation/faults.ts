import { expandWeights } from './random';
import { PRODUCT_IDS } from './register-actions';

export const MAX_FAULT_DURATION_MS = 30_000;

function disableSwitch({ clock, register: { operator } }, switchName, durationMs) {
  operator.setSwitches({ [switchName]: false });
  clock.startTimer(durationMs, () => operator.setSwitches({ [switchName]: true }));
}

function sellOutProduct({ simulation: { clock, random, register }, durationMs }) {
  const productId = random.drawItem(PRODUCT_IDS);
  register.operator.updateProduct(productId, { active: false });
  clock.startTimer(durationMs, () => register.operator.updateProduct(productId, { active: true }));
}

function resetRegister({ simulation }) {
  simulation.registerOracle.checkEpoch();
  simulation.register.operator.resetState();
}

/** Each entry is `[weight, applyFault]`. */
const FAULTS = {
  outage: [10, ({ phone, durationMs }) => phone.startOutage(durationMs)],
  background: [10, ({ phone, durationMs }) => phone.suspendApp(durationMs)],
  kill: [6, ({ phone }) => phone.killApp()],
  kill_at_storage_write: [12, ({ phone }) => phone.killAtNextWrite()],
  storage_full: [5, ({ phone, durationMs }) => phone.fillStorage(durationMs)],
  revocation: [
    3,
    ({ simulation, phone }) => simulation.register.operator.revokeDevice(phone.getDeviceId()),
  ],
  sold_out: [3, sellOutProduct],
  paper_out: [2, ({ simulation, durationMs }) => disableSwitch(simulation, 'hasPaper', durationMs)],
  reductions_off: [
    2,
    ({ simulation, durationMs }) => disableSwitch(simulation, 'allowsReductions', durationMs),
  ],
  plugin_off: [1, ({ simulation }) => disableSwitch(simulation, 'isPluginEnabled', 1000)],
  register_reset: [1, resetRegister],
};

const FAULT_NAMES = expandWeights(Object.entries(FAULTS).map(([name, [weight]]) => [weight, name]));

/** Injects one random fault into the register, or into a phone that is paired and in use. */
export function injectFault(simulation, phones) {
  const { random } = simulation;
  const phone = random.drawItem(phones);
  if (!phone.isActive() || !phone.getDeviceId()) return;
  const name = random.drawItem(FAULT_NAMES);
  const durationMs = random.drawInteger(100, random.drawItem([2000, 8000, MAX_FAULT_DURATION_MS]));
  const [, applyFault] = FAULTS[name];
  simulation.incrementCount('faults', name);
  applyFault({ simulation, phone, durationMs });
}
