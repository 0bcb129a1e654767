import { createPayScenarios } from '../pay-driver';

const CODE = 'GS-2041-7730';

async function checkVoucher({ t, page, operator, openPay, clickControl }, voucher) {
  operator.issueVoucher({ code: CODE, kind: 'multi', ...voucher });
  await openPay('voucher');
  await page.getByLabel(t('payment.voucher.code')).fill(CODE);
  await clickControl(t('payment.voucher.check'));
}

export const VOUCHER_SCENARIOS = createPayScenarios('voucher', [
  { state: 'scanning', isMain: true, enterState: ({ openPay }) => openPay('voucher') },
  {
    state: 'camera-denied',
    storage: { 'preview.cameraPermission': 'denied' },
    enterState: ({ openPay }) => openPay('voucher'),
  },
  {
    state: 'demo-samples',
    isPaired: false,
    async enterState({ t, clickControl, waitForText, openTable, selectMethod }) {
      await clickControl(t('connect.tryDemo'));
      await clickControl(t('rooms.fillDemo'));
      await waitForText(t('rooms.tile.markers.held'));
      await openTable('9');
      await selectMethod('voucher');
      await waitForText(t('payment.voucher.samples'));
    },
  },
  {
    state: 'checking',
    async enterState(driver) {
      await driver.deferRequests(/voucher-check$/);
      await checkVoucher(driver, { balanceCents: 1000 });
    },
  },
  {
    state: 'multi-purpose',
    isMain: true,
    enterState: (driver) => checkVoucher(driver, { balanceCents: 1000 }),
  },
  {
    state: 'single-purpose',
    enterState: (driver) => checkVoucher(driver, { kind: 'single', balanceCents: 2000 }),
  },
  {
    state: 'leftover-balance',
    async enterState(driver) {
      await checkVoucher(driver, { balanceCents: 5000 });
      await driver.clickControlStartingWith(`${driver.t('payment.voucher.amount')} `);
      await driver.typeDigits('20');
    },
  },
  { state: 'refused', enterState: (driver) => checkVoucher(driver, { balanceCents: 0 }) },
  {
    state: 'applied',
    async enterState(driver) {
      const { t, formatMoney, clickControl } = driver;
      await checkVoucher(driver, { kind: 'single', balanceCents: 2000 });
      await clickControl(t('payment.voucher.applyAmount', { amount: formatMoney(1350) }));
    },
  },
  {
    state: 'offline',
    async enterState({ t, openPay, disconnectRegister, waitForText }) {
      await openPay('voucher');
      await disconnectRegister();
      await waitForText(t('connection.causes.unreachable'));
    },
  },
  {
    state: 'unanswered',
    async enterState(driver) {
      await driver.abortRequests(/voucher-check$/);
      await checkVoucher(driver, { balanceCents: 1000 });
      await driver.waitForText(driver.t('payment.voucher.noAnswer'));
    },
  },
  {
    state: 'code-missing',
    storage: {},
    async enterState({ t, openPay, clickControl }) {
      await openPay('voucher');
      await clickControl(t('payment.voucher.check'));
    },
  },
]);
