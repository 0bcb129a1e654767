import { range } from 'es-toolkit';
import { createBasicCatalog } from '@tests/support/basic-register';
import { createPayDriver } from '../pay-driver';
import { seedOpenReceipts } from '../receipt-fixtures';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const PAYMENTS = [
  ['t-9', [{ method: 'cash', amountCents: 38_050, tipCents: 3080, tenderedCents: 45_000 }]],
  ['t-5', [{ method: 'debit', amountCents: 38_250, tipCents: 3020 }]],
  [
    't-3',
    [
      { method: 'voucher', amountCents: 2500 },
      { method: 'cash', amountCents: 500 },
    ],
  ],
  ['t-14', [{ method: 'credit', amountCents: 14_270, tipCents: 1230 }]],
  ['t-1', [{ method: 'cash', amountCents: 2000 }], 'Maier'],
  ['t-7', [{ method: 'debit', amountCents: 8620, tipCents: 880 }]],
  ['t-2', [{ method: 'cash', amountCents: 2340, tipCents: 260, tenderedCents: 5000 }]],
];

/** The stored document of a shift with 56,230 cents in the wallet. */
function createShiftText(ageInDays) {
  const formatTime = (ageInMinutes) =>
    new Date(Date.now() - ageInDays * DAY_MS - ageInMinutes * MINUTE_MS).toISOString();
  const entries = PAYMENTS.map(([tableId, parts, receiptName], index) => ({
    id: `payment-${index}`,
    receiptId: `receipt-${index}`,
    registerReceiptNo: `R-0${470 + 2 * index}`,
    paidAt: formatTime(14 * (PAYMENTS.length - index)),
    tableId,
    receiptName,
    parts,
  }));
  const deviceLabel = ageInDays % 2 ? 'Ben' : 'Anna';
  const closure = ageInDays > 0 ? { endedAt: formatTime(0), deviceLabel } : null;
  const data = { startedAt: formatTime(215), openingFloatCents: 10_000, entries, closure };
  return JSON.stringify({ formatVersion: 1, data });
}

const storage = Object.fromEntries(
  range(4).map((index) => [`shift-${index + 1}.simulated-register`, createShiftText(3 - index)]),
);

function createCatalog(language) {
  const catalog = createBasicCatalog(language);
  return { ...catalog, capabilities: [...catalog.capabilities, 'prints'] };
}

/** Returns an `enterState` that opens Shift, and then runs `continueFlow`. */
function openShift(continueFlow) {
  return async (driver) => {
    await driver.waitForText(driver.t('connection.status.live'));
    await driver.clickControl(driver.t('shift.title'), 'tab');
    await continueFlow?.(driver);
  };
}

function countCash(keys) {
  return openShift(async ({ t, clickControl, decimalSeparator }) => {
    await clickControl(t('shift.count.title'));
    for (const key of keys.replace('.', decimalSeparator)) await clickControl(key);
  });
}

const openPayment = ({ clickControl }) => clickControl(/R-0482/);
const openPastShifts = ({ t, clickControl }) => clickControl(t('shift.past.title'));

export const SHIFT_SCENARIOS = [
  { state: 'empty', storage: {}, enterState: openShift() },
  {
    state: 'no-capabilities',
    storage: {},
    editCatalog: (catalog) => ({ ...catalog, capabilities: [] }),
    enterState: openShift(),
  },
  { state: 'payments', isMain: true, enterState: openShift() },
  { state: 'payment', enterState: openShift(openPayment) },
  {
    state: 'offline',
    enterState: openShift(async (driver) => {
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
      await openPayment(driver);
    }),
  },
  {
    state: 'totals',
    enterState: openShift((driver) =>
      driver.clickControlStartingWith(driver.t('shift.totals.cards')),
    ),
  },
  {
    state: 'opening-float',
    enterState: openShift((driver) =>
      driver.clickControlStartingWith(driver.t('shift.float.edit')),
    ),
  },
  { state: 'count-empty', enterState: countCash('') },
  { state: 'count-short', isMain: true, enterState: countCash('542.30') },
  {
    state: 'end',
    isMain: true,
    async enterState(driver) {
      await createPayDriver(driver).openPay('debit');
      await driver.page.goto('/');
      await openShift(({ t, clickControl }) => clickControl(t('shift.end.title')))(driver);
    },
  },
  { state: 'past-shifts', enterState: openShift(openPastShifts) },
  {
    state: 'past-shift',
    enterState: openShift(async (driver) => {
      await openPastShifts(driver);
      await driver.clickControl(/Anna/);
    }),
  },
  {
    state: 'result-card',
    isMain: true,
    async enterState(driver) {
      const { t, openPay, typeAmount, clickFinish, waitForText } = createPayDriver(driver);
      await openPay('cash');
      await typeAmount('tendered', '200');
      await clickFinish();
      await waitForText(t('shift.prints.business_receipt'));
    },
  },
  {
    state: 'result-card-with-open-receipt',
    async enterState(driver) {
      const { t, operator, openTable, clickControlStartingWith, clickFinish, waitForText } =
        createPayDriver(driver);
      await openTable('12');
      await clickControlStartingWith(t('common.methods.cash'));
      operator.createReceipt('t-12', [{ productId: 'lager', qty: 2 }]);
      await clickFinish();
      await waitForText(t('rooms.result.splitNext'));
    },
  },
].map((scenario) => ({
  screen: 'shift',
  storage,
  createCatalog,
  prepareRegister: seedOpenReceipts,
  ...scenario,
}));
