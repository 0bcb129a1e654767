import { createPayScenarios } from '../pay-driver';
import { createUnsentDraft } from '../receipt-fixtures';

/** The states that the register or the connection causes. */
export const PAY_OUTCOME_SCENARIOS = createPayScenarios('pay', [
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
    async enterState({ t, refuseWrites, openPay, clickFinish, waitForText }) {
      refuseWrites();
      await openPay('debit');
      await clickFinish();
      await waitForText(t('notices.failed.pay', { table: '' }));
    },
  },
  {
    state: 'unknown',
    async enterState(driver) {
      await driver.enterMixedParts();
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
    state: 'unsent-items',
    async enterState(driver) {
      await createUnsentDraft(driver);
      await driver.page.goto(`/receipt/${driver.receiptId}/pay`);
      await driver.waitForText(driver.t('payment.unsentExcluded'));
    },
  },
  {
    state: 'reopened-by-restore',
    async enterState({ t, operator, openPay, clickFinish, clickControl, waitForText }) {
      const backup = operator.createBackup();
      await openPay('debit');
      await clickFinish();
      await waitForText('R-0001');
      operator.restoreBackup(backup);
      await clickControl(new RegExp(t('notices.reset.title')));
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
    state: 'closed-remotely',
    async enterState({ t, operator, receiptId, openPay, waitForText }) {
      await openPay('debit');
      await waitForText(t('payment.figures.terminal'));
      operator.payReceipt(receiptId);
    },
  },
]);
