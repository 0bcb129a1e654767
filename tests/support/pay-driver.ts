import { screen } from '@testing-library/react-native';
import { renderApp } from './render-app';
import { openTable, pressControl, typeText } from './user';

/** Units by product id, for each total that the tests use. */
const ITEMS_BY_TOTAL = {
  '−€1.50': { lager: 1, 'deposit-return': 3 },
  '€0.00': { 'tap-water': 1 },
  // €9.00 of beer and a deposit return of €2.00.
  '€7.00': { lager: 2, 'deposit-return': 1 },
  '€10.00': { sausages: 1 },
  '€15.00': { kielbasa: 1 },
  '€18.00': { lager: 4 },
  '€18.20': { kielbasa: 1, espresso: 1 },
  '€20.00': { strudel: 4 },
  '€23.40': { schnitzel: 1, lager: 1 },
  '€25.00': { strudel: 5 },
  '€27.90': { schnitzel: 1, lager: 2 },
  // €12.00 of food and €18.00 of drinks.
  '€30.00': { burger: 1, lager: 4 },
  '€39.90': { schnitzel: 1, burger: 1, lager: 2 },
  '€60.00': { burger: 5 },
};

const VOUCHERS = [
  { code: 'GS-10', kind: 'multi', balanceCents: 1000 },
  { code: 'GS-50', kind: 'multi', balanceCents: 5000 },
  { code: 'FOOD-20', kind: 'single', balanceCents: 2000 },
];

/** Renders the app on table 2, which has one receipt of `total`. `vouchers` are issued first. */
export async function renderTable(total, { vouchers = [], ...appOptions } = {}) {
  const items = Object.entries(ITEMS_BY_TOTAL[total]).map(([productId, qty]) => ({
    productId,
    qty,
  }));
  const app = await renderApp({
    ...appOptions,
    prepareRegister(operator) {
      operator.createReceipt('t-2', items);
      for (const voucher of vouchers) operator.issueVoucher(voucher);
    },
  });
  await openTable('2');
  return { ...app, receipt: app.operator.listReceipts()[0] };
}

export function waitForPay() {
  return screen.findByLabelText(/^Remaining/);
}

/** Opens Pay through the method button on Table. */
export async function renderPay(total, method, options) {
  const app = await renderTable(total, options);
  await pressControl(method);
  await (method === 'Voucher' ? screen.findByText('Voucher code') : waitForPay());
  return app;
}

/** Opens Voucher. The register has issued VOUCHERS, unless `options.vouchers` replaces them. */
export function renderVoucher(total, options) {
  return renderPay(total, 'Voucher', { vouchers: VOUCHERS, ...options });
}

export async function enterAmount(fieldName, keys) {
  await pressControl(fieldName);
  for (const key of keys) await pressControl(key);
}

export async function checkVoucher(code) {
  await typeText('Voucher code', code);
  await pressControl('Check');
}

export async function applyVoucher(code, amount) {
  await checkVoucher(code);
  await pressControl(`Apply ${amount}`);
  await waitForPay();
}

export function getFinishButton() {
  return screen.getByRole('button', { name: /^Finish/ });
}
