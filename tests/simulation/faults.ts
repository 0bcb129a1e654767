import { addMalformedLine, removeTaxRate } from './malformed-records';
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

function revokeDevice({ simulation: { register, guestOracle }, phone }) {
  const deviceId = phone.getDeviceId();
  for (const { id, lock } of register.operator.listReceipts()) {
    if (lock?.deviceId === deviceId) guestOracle.recordRevokedLock(id);
  }
  register.operator.revokeDevice(deviceId);
}

function resetRegister({ simulation }) {
  simulation.registerOracle.checkEpoch();
  simulation.register.operator.resetState();
}

/** Restores the present state after `durationMs`. */
function restoreBackup({ simulation, durationMs }) {
  const { operator } = simulation.register;
  const backup = operator.createBackup();
  simulation.clock.startTimer(durationMs, () => {
    simulation.registerOracle.checkEpoch();
    operator.restoreBackup(backup);
  });
}

/** Half of the tables return after `durationMs`. */
function deleteTable({ simulation: { clock, random, register, tableIds }, durationMs }) {
  const { operator } = register;
  const tableId = random.drawItem(tableIds);
  const table = operator.getCatalog().tables.find(({ id }) => id === tableId);
  const listOtherTables = () => operator.getCatalog().tables.filter(({ id }) => id !== tableId);
  operator.replaceCatalog({ tables: listOtherTables() });
  if (!table || random.drawBoolean(0.5)) return;
  clock.startTimer(durationMs, () =>
    operator.replaceCatalog({ tables: [table, ...listOtherTables()] }),
  );
}

/** At these rates, a snapshot or the catalog takes from a fraction of a second to over 8 s. */
function limitBandwidth({ simulation: { random }, phone, durationMs }) {
  phone.limitBandwidth(random.drawItem([500, 2000, 10_000]), durationMs);
}

/** Each entry is `[weight, applyFault]`. */
const FAULTS = {
  outage: [10, ({ phone, durationMs }) => phone.startOutage(durationMs)],
  background: [10, ({ phone, durationMs }) => phone.suspendApp(durationMs)],
  kill: [6, ({ phone }) => phone.killApp()],
  kill_at_storage_write: [12, ({ phone }) => phone.killAtNextWrite()],
  storage_full: [5, ({ phone, durationMs }) => phone.fillStorage(durationMs)],
  revocation: [3, revokeDevice],
  sold_out: [3, sellOutProduct],
  paper_out: [2, ({ simulation, durationMs }) => disableSwitch(simulation, 'hasPaper', durationMs)],
  reductions_off: [
    2,
    ({ simulation, durationMs }) => disableSwitch(simulation, 'allowsReductions', durationMs),
  ],
  resume_off: [
    2,
    ({ simulation, durationMs }) => disableSwitch(simulation, 'canResume', durationMs),
  ],
  plugin_off: [1, ({ simulation }) => disableSwitch(simulation, 'isPluginEnabled', 1000)],
  register_reset: [1, resetRegister],
  backup_restored: [2, restoreBackup],
  malformed_receipt: [5, addMalformedLine],
  malformed_product: [2, removeTaxRate],
  table_deleted: [2, deleteTable],
  slow_link: [6, limitBandwidth],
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
