import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { createBasicCatalog } from '@tests/support/basic-register';
import { updateOption } from '@tests/support/sample-menus';
import { expandWeights } from './random';

/** Few products, so that the orders of different phones and the sold-out product overlap. */
export const PRODUCT_IDS = ['lager', 'cola', 'burger', 'schnitzel', 'tap-water', 'deposit-return'];

/** The basic menu with every capability, and with optional extras on two of PRODUCT_IDS. */
export function createSimulationCatalog() {
  const catalog = createBasicCatalog();
  const { optionGroups, courses, discounts, voidReasons } = createSampleCatalog('en');
  return {
    ...catalog,
    courses,
    discounts,
    voidReasons,
    capabilities: [
      ...catalog.capabilities,
      'options',
      'courses',
      'seats',
      'discounts',
      'prints',
      'names',
    ],
    optionGroups: optionGroups.filter(({ id }) => id === 'extras'),
    products: catalog.products.map((product) =>
      ['burger', 'schnitzel'].includes(product.id)
        ? { ...product, optionGroupIds: ['extras'] }
        : product,
    ),
  };
}

function drawItems({ random, register }) {
  const { products } = register.operator.getCatalog();
  const available = products.filter(
    ({ id, active }) =>
      active && PRODUCT_IDS.includes(id) && !(id in register.operator.getStockCounts()),
  );
  const productId = random.drawItem(available)?.id ?? 'pretzel';
  return [{ productId, qty: random.drawInteger(1, 3) }];
}

function createReceipt(simulation) {
  simulation.register.operator.createReceipt(
    simulation.random.drawItem(simulation.tableIds),
    drawItems(simulation),
  );
}

function addItems(simulation, receipt) {
  simulation.register.operator.addItems(receipt.id, drawItems(simulation));
}

function reduceLine({ random, register }, receipt) {
  const { operator } = register;
  if (!operator.getSwitches().allowsReductions) return;
  operator.reduceLine(receipt.id, random.drawItem(receipt.lines).id, 1);
}

function markReady({ register, kitchenOracle }, { id, lines }) {
  const lineIds = lines.map((line) => line.id);
  kitchenOracle.observeWrite({ kind: 'kitchen_status', receiptId: id }, () =>
    register.operator.markLinesReady(id, lineIds),
  );
}

function closeReceipt({ random, register: { operator }, kitchenOracle }, receipt) {
  if (receipt.totalCents < 0 || random.drawBoolean(0.5)) operator.cancelReceipt(receipt.id);
  else {
    kitchenOracle.observeWrite({ kind: 'pay', receiptId: receipt.id }, () =>
      operator.payReceipt(receipt.id),
    );
  }
}

function changePrice({ random, register }) {
  register.operator.updateProduct('lager', { priceCents: random.drawInteger(400, 600) });
}

function changeOption({ random, register }) {
  const changes = { active: random.drawBoolean(0.8), surchargeCents: random.drawInteger(100, 300) };
  updateOption(register.operator, 'fried-egg', changes);
}

function changeStock({ random, register }) {
  register.operator.setStockCount('schnitzel', random.drawItem([null, null, 3, 20]));
}

/** Every phone redeems the latest voucher, so they compete for its balance. */
export function issueVoucher(simulation) {
  const { random, register, registerOracle } = simulation;
  const kind = random.drawItem(['multi', 'single']);
  const balanceCents = random.drawInteger(500, 5000);
  simulation.voucherCode = register.operator.issueVoucher({ kind, balanceCents });
  registerOracle.recordVoucher(simulation.voucherCode, balanceCents);
}

const ACTIONS = expandWeights([
  [2, createReceipt],
  [3, addItems],
  [1, reduceLine],
  [2, markReady],
  [4, closeReceipt],
  [1, changePrice],
  [1, changeOption],
  [1, changeStock],
  [3, issueVoucher],
]);

/** Performs one random action of the person at the register. */
export function performRegisterAction(simulation) {
  const receipt = simulation.random.drawItem(simulation.register.operator.listReceipts());
  const performAction = receipt ? simulation.random.drawItem(ACTIONS) : createReceipt;
  simulation.incrementCount('operations', `register.${performAction.name}`);
  performAction(simulation, receipt);
}
