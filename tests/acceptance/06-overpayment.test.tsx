import { screen } from '@testing-library/react-native';
import { enterAmount, getFinishButton, renderPay } from '@tests/support/pay-driver';

test('check 6: a card part above the amount due is rejected, and the remaining amount stays', async () => {
  await renderPay('€10.00', 'Credit');

  await enterAmount('Amount €10.00', '12');

  expect(await screen.findByText('Too much: only €10.00 is left to pay')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remaining €10.00')).toBeOnTheScreen();
  expect(getFinishButton()).toBeDisabled();
});
