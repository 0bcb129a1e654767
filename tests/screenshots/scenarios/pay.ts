import { seedOpenReceipts } from '../receipt-fixtures';
import { createPayDriver } from '../pay-driver';

const RUPIAH = {
  currency: 'IDR',
  cashIncrementCents: 10_000,
  banknoteDenominationsCents: [1_000_000, 2_000_000, 5_000_000, 10_000_000],
};

function seedTable(qtyByProductId) {
  const items = Object.entries(qtyByProductId).map(([productId, qty]) => ({ productId, qty }));
  return ({ operator }) => operator.createReceipt('t-12', items);
}

async function enterMixedParts({ openPay, typeAmount, selectMethod }) {
  await openPay('cash');
  await typeAmount('amount', '10');
  await typeAmount('tendered', '20');
  await selectMethod('credit');
}

async function openShareSheet({ t, openPay, clickControl }) {
  await openPay('debit');
  await clickControl(t('payment.shares.title'));
}

async function enterShares(driver) {
  await openShareSheet(driver);
  await driver.clickControlStartingWith(driver.t('payment.shares.guests', { count: 4 }));
  await driver.applyVoucher(5000);
  await driver.selectMethod('credit');
  await driver.clickKey(2200);
}

async function exitWithChargedCard({ t, openPay, clickControl }) {
  await openPay('debit');
  await clickControl(t('common.back'));
  await clickControl(t('payment.exit.collect'));
}

export const PAY_SCENARIOS = [
  {
    state: 'no-part',
    isMain: true,
    async enterState({ t, openPay, clickControl }) {
      await openPay('cash');
      await clickControl(new RegExp(t('payment.part.remove', { method: '.+', amount: '.+' })));
    },
  },
  {
    state: 'card-with-tip',
    async enterState({ openPay, clickKey }) {
      await openPay('debit');
      await clickKey(2500);
    },
  },
  {
    state: 'cash-with-change',
    async enterState({ openPay, clickKey }) {
      await openPay('cash');
      await clickKey(5000);
    },
  },
  {
    state: 'cash-with-tip',
    isMain: true,
    async enterState({ openPay, clickKey }) {
      await openPay('cash');
      await clickKey(2600);
      await clickKey(5000);
    },
  },
  {
    state: 'short-tender',
    async enterState({ openPay, typeAmount }) {
      await openPay('cash');
      await typeAmount('tendered', '10');
    },
  },
  {
    state: 'mixed',
    isMain: true,
    async enterState(driver) {
      await enterMixedParts(driver);
      await driver.clickControl(new RegExp(`^${driver.t('payment.fields.amount')} \\D*13`));
    },
  },
  {
    state: 'rejected-part',
    async enterState(driver) {
      await enterMixedParts(driver);
      await driver.clickControl(new RegExp(`^${driver.t('payment.fields.amount')} \\D*13`));
      await driver.typeDigits('15');
    },
  },
  {
    state: 'large-amounts',
    prepareRegister: seedTable({ schnitzel: 40, 'pinot-noir': 15, lager: 31 }),
    async enterState({ openPay, typeAmount }) {
      await openPay('cash');
      await typeAmount('tendered', '1500');
    },
  },
  { state: 'guest-count', enterState: openShareSheet },
  {
    state: 'even-shares',
    isMain: true,
    prepareRegister: seedTable({ strudel: 16 }),
    enterState: enterShares,
  },
  {
    state: 'change-method',
    prepareRegister: seedTable({ strudel: 16 }),
    async enterState(driver) {
      await enterShares(driver);
      await driver.clickControl(driver.t('payment.part.changeMethod'));
    },
  },
  {
    state: 'refund-confirmation',
    async enterState(driver) {
      await enterMixedParts(driver);
      const values = { method: driver.t('common.methods.cash'), amount: '.+' };
      await driver.clickControl(new RegExp(driver.t('payment.part.remove', values)));
    },
  },
  {
    state: 'large-tip-confirmation',
    async enterState({ t, openPay, clickControlStartingWith, typeDigits, clickFinish }) {
      await openPay('debit');
      await clickControlStartingWith(t('payment.keys.other'));
      await typeDigits('2500');
      await clickFinish();
    },
  },
  {
    state: 'tip-only',
    async enterState(driver) {
      await driver.openPay('debit');
      await driver.applyVoucher(5000);
      await driver.selectMethod('cash');
    },
  },
  {
    state: 'already-collected',
    async enterState(driver) {
      await exitWithChargedCard(driver);
      await driver.clickControl(driver.t('table.continuePayment'));
    },
  },
  {
    state: 'split-before-finish',
    async enterState(driver) {
      await exitWithChargedCard(driver);
      await driver.clickControl(driver.t('table.split'));
    },
  },
  {
    state: 'unbooked-warning',
    async enterState({ otherDevice, receiptId, openTable }) {
      otherDevice.actions.addPaymentPart(receiptId, 'debit');
      await openTable('12');
    },
  },
  {
    state: 'unbooked-question',
    async enterState({ otherDevice, receiptId, openPay }) {
      otherDevice.actions.addPaymentPart(receiptId, 'debit');
      await openPay('debit');
    },
  },
  {
    state: 'rupiah',
    editCatalog: (catalog) => ({ ...catalog, ...RUPIAH }),
    prepareRegister(driver) {
      driver.operator.updateProduct('lager', { priceCents: 115_000_000 });
      seedTable({ lager: 1 })(driver);
    },
    enterState: ({ openPay }) => openPay('cash'),
  },
  {
    state: 'leave-confirmation',
    async enterState({ t, openPay, clickControl }) {
      await openPay('debit');
      await clickControl(t('common.back'));
    },
  },
  {
    state: 'waiting',
    async enterState({ openPay, deferRequests, clickFinish }) {
      await deferRequests(/\/payment$/);
      await openPay('debit');
      await clickFinish();
    },
  },
  {
    state: 'refused',
    async enterState({ t, setFixedResult, openPay, clickFinish, waitForText }) {
      const error = {
        type: 'refused',
        code: 'register_unavailable',
        message: 'The end-of-day closing is running.',
      };
      setFixedResult('sendWrite', { ok: false, error });
      await openPay('debit');
      await clickFinish();
      await waitForText(t('notices.failed.pay', { table: '' }));
    },
  },
  {
    state: 'unknown',
    async enterState(driver) {
      await enterMixedParts(driver);
      await driver.deferRequests(/\/payment$/);
      await driver.clickFinish();
      await driver.disconnectRegister();
      await driver.waitForText(driver.t('payment.unknown.title'));
    },
  },
  {
    state: 'offline',
    async enterState({ t, openPay, disconnectRegister, waitForText }) {
      await openPay('cash');
      await disconnectRegister();
      await waitForText(t('connection.causes.unreachable'));
    },
  },
  {
    state: 'changed-total',
    async enterState({ t, operator, receiptId, openPay, waitForText }) {
      await openPay('debit');
      await waitForText(t('payment.figures.terminal'));
      operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
    },
  },
  {
    state: 'too-much',
    async enterState({ t, operator, receiptId, openPay, waitForText }) {
      await openPay('debit');
      await waitForText(t('payment.figures.terminal'));
      operator.reduceLine(receiptId, operator.getReceipt(receiptId).lines[1].id, 1);
    },
  },
  {
    state: 'locked',
    async enterState({ t, otherDevice, receiptId, deferRequests, openPay, waitForText }) {
      await deferRequests(/locks|unbooked/);
      await openPay('debit');
      otherDevice.actions.openPayment(receiptId);
      await waitForText(t('common.lock.foreignMessage'));
    },
  },
  {
    state: 'expired-lock',
    async enterState(driver) {
      const { t, otherDevice, receiptId, advanceMinutes, waitForText } = driver;
      otherDevice.actions.openPayment(receiptId);
      advanceMinutes(3);
      await driver.openPay('debit');
      await waitForText(t('payment.warning.question'));
    },
  },
  {
    state: 'closed-remotely',
    async enterState({ t, operator, receiptId, openPay, waitForText }) {
      await openPay('debit');
      await waitForText(t('payment.figures.terminal'));
      operator.payReceipt(receiptId);
    },
  },
  { state: 'card', enterState: ({ openPay }) => openPay('debit') },
  {
    state: 'zero-total',
    prepareRegister: seedTable({ 'tap-water': 1 }),
    enterState: ({ openPay }) => openPay('cash'),
  },
  {
    state: 'negative-total',
    prepareRegister: seedTable({ lager: 1, 'deposit-return': 3 }),
    enterState: ({ openPay }) => openPay('cash'),
  },
  {
    state: 'guest-view',
    isMain: true,
    async enterState({ t, openPay, applyVoucher, clickControl }) {
      await openPay('cash');
      await applyVoucher(1000);
      await clickControl(t('payment.guest.title'));
    },
  },
].map(({ enterState, ...scenario }) => ({
  screen: 'pay',
  storage: { 'preview.cameraPermission': 'granted' },
  prepareRegister: seedOpenReceipts,
  enterState: (driver) => enterState(createPayDriver(driver)),
  ...scenario,
}));
