import { screen } from '@testing-library/react-native';
import { enterAmount, renderPay } from '@tests/support/pay-driver';
import { pressControl } from '@tests/support/user';

test('check 5: cash with change and a credit card settle a receipt, which prints and frees its table', async () => {
  const { operator } = await renderPay('€23.40', 'Cash');

  await enterAmount('Amount €23.40', '10');
  await enterAmount('Given €10.00', '20');
  await pressControl('Credit');
  expect(screen.getByLabelText('Change €10.00')).toBeOnTheScreen();
  await pressControl('Finish · €23.40');

  expect(await screen.findByRole('button', { name: 'Table 2, Free' })).toBeOnTheScreen();
  expect(operator.listPayments().map(({ parts }) => parts)).toEqual([
    [
      { method: 'cash', amountCents: 1000, tenderedCents: 2000 },
      { method: 'credit', amountCents: 1340 },
    ],
  ]);
  expect(operator.listPrintJobs().filter(({ kind }) => kind === 'receipt')).toHaveLength(1);
});
