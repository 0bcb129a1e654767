import { createPayScenarios } from '../pay-driver';

async function exitWithChargedCard({ t, openPay, clickControl }) {
  await openPay('debit');
  await clickControl(t('common.back'));
  await clickControl(t('payment.exit.collect'));
}

/** The states in which Pay asks about money that may have changed hands. */
export const PAY_QUESTION_SCENARIOS = createPayScenarios('pay', [
  {
    state: 'refund-confirmation',
    async enterState(driver) {
      await driver.enterMixedParts();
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
    state: 'leave-confirmation',
    async enterState({ t, openPay, clickControl }) {
      await openPay('debit');
      await clickControl(t('common.back'));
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
    state: 'locked',
    async enterState({ t, otherDevice, receiptId, deferRequests, openPay, waitForText }) {
      await deferRequests(/locks|unbooked/);
      await openPay('debit');
      otherDevice.actions.openPayment(receiptId);
      await waitForText(t('common.lock.foreignMessage'));
    },
  },
]);
