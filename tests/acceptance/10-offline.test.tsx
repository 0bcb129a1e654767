import { screen } from '@testing-library/react-native';
import { renderReceipt } from '@tests/support/order-driver';
import { pressControl } from '@tests/support/user';

test('check 10: without Wi-Fi, Receipt shows the banner and disables Send and Pay until it returns', async () => {
  const { network } = await renderReceipt([{ productId: 'cola', qty: 1 }]);
  await pressControl('One more Cola');

  network.setLinkEnabled(false);

  expect(await screen.findByText('No connection to the register')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send 1 item' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();

  network.setLinkEnabled(true);

  expect(await screen.findByText('Live')).toBeOnTheScreen();
  expect(screen.queryByText('No connection to the register')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send 1 item' })).toBeEnabled();
});
