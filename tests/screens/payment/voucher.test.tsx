import { screen } from '@testing-library/react-native';
import { createFakePermission } from '@dev/fakes/fake-permission';
import { addLager } from '@tests/support/order-driver';
import { checkVoucher, enterAmount, renderPay, waitForPay } from '@tests/support/pay-driver';
import { renderApp } from '@tests/support/render-app';
import {
  longPressControl,
  openTable,
  pressControl,
  typeText,
  repeatInEachFrame,
} from '@tests/support/user';

const VOUCHERS = [
  { code: 'GS-10', kind: 'multi', balanceCents: 1000 },
  { code: 'GS-50', kind: 'multi', balanceCents: 5000 },
  { code: 'FOOD-20', kind: 'single', balanceCents: 2000 },
];

const renderVoucher = (total, options) =>
  renderPay(total, 'Voucher', { vouchers: VOUCHERS, ...options });

async function applyVoucher(code, amount) {
  await checkVoucher(code);
  await pressControl(`Apply ${amount}`);
  await waitForPay();
}

test('checks a code once although the camera reports it in every frame', async () => {
  const { scanCode, network } = await renderVoucher('€15.00');
  await screen.findByLabelText('Camera viewfinder');

  await repeatInEachFrame(() => scanCode('GS-10'));

  expect(await screen.findByText('Multi-purpose voucher')).toBeOnTheScreen();
  expect(network.requests.filter((request) => request.endsWith('voucher-check'))).toHaveLength(1);
});

describe('when the camera permission is denied', () => {
  const renderWithoutCamera = () =>
    renderVoucher('€15.00', { services: { cameraPermission: createFakePermission('denied') } });

  test('offers the system settings', async () => {
    await renderWithoutCamera();

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('accepts a typed code', async () => {
    await renderWithoutCamera();

    await checkVoucher('GS-10');

    expect(await screen.findByLabelText('Balance €10.00')).toBeOnTheScreen();
  });
});

test('applies a single-purpose voucher only to its items', async () => {
  await renderVoucher('€30.00');

  await applyVoucher('FOOD-20', '€12.00');

  expect(screen.getByLabelText('Remaining €18.00')).toBeOnTheScreen();
});

test('shows a leftover balance, and never as change', async () => {
  await renderVoucher('€15.00');

  await applyVoucher('GS-50', '€15.00');

  expect(screen.getByText('€35.00 stays on it')).toBeOnTheScreen();
  expect(screen.queryByText('Change')).not.toBeOnTheScreen();
});

test('applies a typed amount', async () => {
  await renderVoucher('€15.00');
  await checkVoucher('GS-10');

  await enterAmount('Amount to apply €10.00', '4');
  await pressControl('Apply €4.00');

  expect(await screen.findByLabelText('Remaining €11.00')).toBeOnTheScreen();
});

test('keeps a typed amount when its field is opened again', async () => {
  await renderVoucher('€15.00');
  await checkVoucher('GS-10');
  await enterAmount('Amount to apply €10.00', '4');
  await pressControl('Done');

  await pressControl('Amount to apply €4.00');

  expect(screen.getByRole('button', { name: 'Apply €4.00' })).toBeEnabled();
});

test('rejects a typed amount above the balance', async () => {
  await renderVoucher('€15.00');
  await checkVoucher('GS-10');

  await enterAmount('Amount to apply €10.00', '12');

  expect(await screen.findByText('Too much: this voucher covers €10.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('checks an applied voucher again when its amount is increased', async () => {
  await renderPay('€18.00', 'Cash', {
    vouchers: [{ code: 'GS-44', kind: 'multi', balanceCents: 4450 }],
  });
  await enterAmount('Amount €18.00', '10');
  await pressControl('Voucher');
  await applyVoucher('GS-44', '€8.00');
  await pressControl('Remove Cash €10.00');
  await pressControl('Refund €10.00');

  await enterAmount('Amount €8.00', '18');

  expect(await screen.findByText('At most €18.00')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Finish · €18.00' })).toBeEnabled();
});

test('rejects an amount above the items that a single-purpose voucher covers', async () => {
  await renderVoucher('€30.00');
  await applyVoucher('FOOD-20', '€12.00');

  await enterAmount('Amount €12.00', '13');

  expect(await screen.findByText('Too much: this voucher covers €12.00')).toBeOnTheScreen();
});

test('books a cash tip beside a voucher that covers the total', async () => {
  const { operator } = await renderVoucher('€20.00');
  await applyVoucher('GS-50', '€20.00');

  await pressControl('Cash');
  await pressControl('€2 €2 tip');
  await pressControl('Finish · €22.00');

  await screen.findByText('Table 2 is paid');
  expect(operator.listPayments()[0].parts[1]).toEqual({
    method: 'cash',
    amountCents: 0,
    tipCents: 200,
  });
});

test('shows the guest what the vouchers leave to pay', async () => {
  await renderVoucher('€27.90', {
    vouchers: [...VOUCHERS, { code: 'GS-5', kind: 'multi', balanceCents: 550 }],
  });
  await applyVoucher('GS-10', '€10.00');
  await pressControl('Voucher');
  await applyVoucher('GS-5', '€5.50');

  await pressControl('Show guest');

  expect(await screen.findByLabelText('To pay €12.40')).toBeOnTheScreen();
});

test('debits several vouchers with one payment', async () => {
  const { operator } = await renderVoucher('€25.00');
  await applyVoucher('GS-10', '€10.00');
  await pressControl('Voucher');
  await applyVoucher('GS-50', '€15.00');

  await pressControl('Finish · €25.00');

  await screen.findByText('Table 2 is paid');
  expect(operator.listVouchers().map(({ balanceCents }) => balanceCents)).toEqual([0, 3500, 2000]);
});

test("refuses a code that is applied twice with the register's message", async () => {
  await renderVoucher('€25.00');
  await applyVoucher('GS-10', '€10.00');
  await pressControl('Voucher');

  await checkVoucher('GS-10');

  expect(
    await screen.findByText('This voucher is already part of this payment.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Voucher · €15.00 remaining')).toBeOnTheScreen();
});

test('removes only the voucher part when another device has redeemed the voucher', async () => {
  const { operator, connectOtherDevice } = await renderVoucher('€25.00');
  await applyVoucher('GS-10', '€10.00');
  await pressControl('Debit');
  const { id } = operator.createReceipt('t-3', [{ productId: 'sausages', qty: 1 }]);
  const { actions } = await connectOtherDevice();
  actions.applyVoucher(id, { code: 'GS-10', amountCents: 1000, balanceCents: 1000 });
  await actions.finishPayment(id);

  await pressControl('Finish · €25.00');

  expect(await screen.findByText('This voucher has been used up.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove Debit €15.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remaining €10.00')).toBeOnTheScreen();
});

test('checks the voucher again when the receipt changes', async () => {
  const { operator, receipt } = await renderVoucher('€30.00');
  await checkVoucher('FOOD-20');
  await screen.findByText('Apply €12.00');

  operator.addItems(receipt.id, [{ productId: 'pretzel', qty: 1 }]);

  expect(await screen.findByText('Apply €14.00')).toBeOnTheScreen();
});

test('keeps a typed amount when the receipt changes', async () => {
  const { operator, receipt } = await renderVoucher('€30.00');
  await checkVoucher('FOOD-20');
  await enterAmount('Amount to apply €12.00', '4');

  operator.addItems(receipt.id, [{ productId: 'pretzel', qty: 1 }]);

  await screen.findByText('At most €14.00');
  expect(screen.getByRole('button', { name: 'Apply €4.00' })).toBeEnabled();
});

test('returns to an empty code for another voucher', async () => {
  await renderVoucher('€15.00');
  await checkVoucher('GS-10');

  await pressControl('Use another voucher');

  expect(await screen.findByLabelText('Voucher code')).toHaveDisplayValue('');
});

test('clears a refusal when the code is edited', async () => {
  await renderVoucher('€15.00');
  await checkVoucher('GS-1');
  await screen.findByText('Voucher not accepted');

  await typeText('Voucher code', 'GS-10');

  expect(screen.queryByText('Voucher not accepted')).not.toBeOnTheScreen();
});

test('offers a retry when the register does not respond', async () => {
  const { operator, network } = await renderVoucher('€15.00');
  const releaseRequests = network.deferRequests(/voucher-check$/);
  await checkVoucher('GS-10');
  await screen.findByText('Checking the voucher');

  operator.setSwitches({ isPluginEnabled: false });
  releaseRequests();

  expect(await screen.findByText(/Tap Check to try again/)).toBeOnTheScreen();
});

test('checks a sample code with one tap in demo mode', async () => {
  await renderApp({ isPaired: false });
  await pressControl('Try the demo');
  await longPressControl('Table 1, Free');
  await addLager();
  await pressControl('Send 1 item');
  await openTable('1');
  await pressControl('Voucher');

  await pressControl('GS-2041-7730 Multi-purpose voucher');

  expect(await screen.findByText('Apply €4.50')).toBeOnTheScreen();
});

test.each([
  ['Enter the code from the voucher.', ' '],
  ['A voucher code has at most 128 characters.', 'X'.repeat(129)],
])('validates the code: %s', async (expectedMessage, code) => {
  await renderVoucher('€15.00');

  await checkVoucher(code);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
