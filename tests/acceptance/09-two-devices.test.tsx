import { screen } from '@testing-library/react-native';
import { findUnsentHeading, renderReceipt } from '@tests/support/order-driver';
import { pressControl } from '@tests/support/user';

test('check 9: a receipt that another device pays during an edit shows the notice and its paid state', async () => {
  const { receiptId, connectOtherDevice } = await renderReceipt([{ productId: 'cola', qty: 1 }]);
  const { actions } = await connectOtherDevice();
  await pressControl('One more Cola');

  actions.addPaymentPart(receiptId, 'debit');
  await actions.finishPayment(receiptId);

  expect(await screen.findByText('Changed on another device')).toBeOnTheScreen();
  expect(screen.getByText('This receipt has already been paid.')).toBeOnTheScreen();
  expect(await findUnsentHeading()).toHaveTextContent(/€4.00/);
  expect(screen.queryByRole('button', { name: 'Pay' })).not.toBeOnTheScreen();
});
