import { findReceiptId } from './receipt-fixtures';

/** Extends the driver of a scenario with the steps of Pay on table 12. */
export function createPayDriver(driver) {
  const { t, page, operator, clickControl, clickControlStartingWith, formatShortMoney } = driver;
  const selectMethod = (method) => clickControl(t(`common.methods.${method}`));

  async function typeDigits(digits) {
    for (const digit of digits) await clickControl(digit);
  }

  return {
    ...driver,
    receiptId: findReceiptId(operator, 't-12'),
    selectMethod,
    typeDigits,
    async openPay(method) {
      await driver.openTable('12');
      await selectMethod(method);
    },
    async typeAmount(field, digits) {
      await clickControlStartingWith(t(`payment.fields.${field}`));
      await typeDigits(digits);
    },
    async applyVoucher(balanceCents) {
      const code = operator.issueVoucher({ kind: 'multi', balanceCents });
      await selectMethod('voucher');
      await page.getByLabel(t('payment.voucher.code')).fill(code);
      await clickControl(t('payment.voucher.check'));
      await clickControl(new RegExp(t('payment.voucher.applyAmount', { amount: '.+' })));
    },
    clickKey: (cents) =>
      clickControl(new RegExp(`^${formatShortMoney(cents).replace(/\s/g, '\\s')}\\s`)),
    clickFinish: () => clickControlStartingWith(t('payment.finish')),
    async disconnectRegister() {
      await page.route('**/api/**', (route) => route.abort());
      // Ends the open event stream, which the route does not affect.
      operator.setSwitches({ isPluginEnabled: false });
    },
  };
}
