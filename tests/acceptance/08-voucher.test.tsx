import { screen } from '@testing-library/react-native';
import { checkVoucher, renderPay } from '@tests/support/pay-driver';
import { pressControl } from '@tests/support/user';

test('check 8: a typed €10.00 voucher on a €15.00 receipt leaves €5.00', async () => {
  const vouchers = [{ code: 'GS-2041-7730', kind: 'multi', balanceCents: 1000 }];
  await renderPay('€15.00', 'Voucher', { vouchers });

  await checkVoucher(' gs-2041-7730 ');
  await pressControl('Apply €10.00');

  expect(await screen.findByLabelText('Remaining €5.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove Voucher €10.00' })).toBeOnTheScreen();
});
