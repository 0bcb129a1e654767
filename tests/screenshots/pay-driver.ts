import { findReceiptId, seedOpenReceipts } from './receipt-fixtures';

/** Extends the driver of a scenario with the steps of Pay on table 12. */
export function createPayDriver(driver) {
  const { t, page, operator, clickControl, clickControlStartingWith, formatShortMoney } = driver;
  const selectMethod = (method) => clickControl(t(`common.methods.${method}`));

  async function typeDigits(digits) {
    for (const digit of digits) await clickControl(digit);
  }

  async function openPay(method) {
    await driver.openTable('12');
    await selectMethod(method);
  }

  async function typeAmount(field, digits) {
    await clickControlStartingWith(t(`payment.fields.${field}`));
    await typeDigits(digits);
  }

  return {
    ...driver,
    receiptId: findReceiptId(operator, 't-12'),
    selectMethod,
    typeDigits,
    openPay,
    typeAmount,
    /** Collects €10.00 in cash from €20.00, and starts a credit part for the rest. */
    async enterMixedParts() {
      await openPay('cash');
      await typeAmount('amount', '10');
      await typeAmount('tendered', '20');
      await selectMethod('credit');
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

/** Completes `scenarios` of `screen`, whose `enterState` receives the pay driver. */
export function createPayScenarios(screen, scenarios) {
  return scenarios.map(({ enterState, ...scenario }) => ({
    screen,
    storage: { 'preview.cameraPermission': 'granted' },
    prepareRegister: seedOpenReceipts,
    enterState: (driver) => enterState(createPayDriver(driver)),
    ...scenario,
  }));
}
