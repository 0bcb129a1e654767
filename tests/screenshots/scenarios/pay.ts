import { createPayScenarios } from '../pay-driver';

const RUPIAH = {
  currency: 'IDR',
  cashIncrementCents: 10_000,
  banknoteDenominationsCents: [1_000_000, 2_000_000, 5_000_000, 10_000_000],
};

function seedTable(qtyByProductId) {
  const items = Object.entries(qtyByProductId).map(([productId, qty]) => ({ productId, qty }));
  return ({ operator }) => operator.createReceipt('t-12', items);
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

export const PAY_SCENARIOS = createPayScenarios('pay', [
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
      await driver.enterMixedParts();
      await driver.clickControl(new RegExp(`^${driver.t('payment.fields.amount')} \\D*13`));
    },
  },
  {
    state: 'rejected-part',
    async enterState(driver) {
      await driver.enterMixedParts();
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
    state: 'tip-only',
    async enterState(driver) {
      await driver.openPay('debit');
      await driver.applyVoucher(5000);
      await driver.selectMethod('cash');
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
  {
    state: 'no-capabilities',
    editCatalog: (catalog) => ({ ...catalog, capabilities: [] }),
    enterState: ({ openPay }) => openPay('cash'),
  },
]);
