import { seedOpenReceipts } from '../receipt-fixtures';
import { createPayDriver } from '../pay-driver';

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

export const PAY_SCENARIOS = [
  {
    state: 'no-part',
    isMain: true,
    async enterState({ t, openPay, clickControl }) {
      await openPay('cash');
      await clickControl(new RegExp(t('payment.removePart', { method: '.+', amount: '.+' })));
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
      await clickKey(2500);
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
      await driver.typeAmount('tendered', '');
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
    async enterState({ openPay, clickKey }) {
      await openPay('debit');
      await clickKey(148_000);
    },
  },
  { state: 'guest-count', enterState: openShareSheet },
  {
    state: 'even-shares',
    async enterState(driver) {
      await openShareSheet(driver);
      await driver.clickControlStartingWith(driver.t('payment.shares.guests', { count: 6 }));
      for (const method of ['credit', 'debit', 'cash']) await driver.selectMethod(method);
    },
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
      await waitForText(t('payment.status.terminal'));
      operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
    },
  },
  {
    state: 'too-much',
    async enterState({ t, operator, receiptId, openPay, waitForText }) {
      await openPay('debit');
      await waitForText(t('payment.status.terminal'));
      operator.reduceLine(receiptId, operator.getReceipt(receiptId).lines[1].id, 1);
    },
  },
  {
    state: 'locked',
    async enterState({ t, otherDevice, receiptId, deferRequests, openPay, waitForText }) {
      await deferRequests(/locks/);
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
      await waitForText(t('common.lock.expiredMessage'));
    },
  },
  {
    state: 'closed-elsewhere',
    async enterState({ t, operator, receiptId, openPay, waitForText }) {
      await openPay('debit');
      await waitForText(t('payment.status.terminal'));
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
    async enterState({ t, openPay, clickControl }) {
      await openPay('cash');
      await clickControl(t('payment.guest.title'));
    },
  },
].map(({ enterState, ...scenario }) => ({
  screen: 'pay',
  prepareRegister: seedOpenReceipts,
  enterState: (driver) => enterState(createPayDriver(driver)),
  ...scenario,
}));
