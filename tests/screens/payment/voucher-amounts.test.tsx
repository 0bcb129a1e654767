import { screen } from '@testing-library/react-native';
import {
  applyVoucher,
  checkVoucher,
  enterAmount,
  renderPay,
  renderVoucher,
} from '@tests/support/pay-driver';
import { pressControl } from '@tests/support/user';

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

test('types the amount on the permanent keypad of a tablet in portrait', async () => {
  await renderVoucher('€15.00', { window: { width: 820, height: 1180 } });
  await checkVoucher('GS-10');

  await pressControl('4');

  expect(screen.getByRole('button', { name: 'Apply €4.00' })).toBeEnabled();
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
    vouchers: [
      { code: 'GS-10', kind: 'multi', balanceCents: 1000 },
      { code: 'GS-5', kind: 'multi', balanceCents: 550 },
    ],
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
