import { screen } from '@testing-library/react-native';
import { renderPay } from '@tests/support/pay-driver';
import { openTable, pressControl } from '@tests/support/user';

async function exitWithChargedCard() {
  const app = await renderPay('€23.40', 'Debit');
  await pressControl('Back');
  await pressControl('Charged, finish later');
  await screen.findByText('Pay with');
  return app;
}

test('continues an unfinished payment from Table', async () => {
  await exitWithChargedCard();

  await pressControl('Continue the payment');

  expect(await screen.findByLabelText('Remove Debit €23.40')).toBeOnTheScreen();
});

test('does not replace a charged card part with another method', async () => {
  await exitWithChargedCard();
  await pressControl('Continue the payment');
  await screen.findByText('Amount due');

  await pressControl('Cash');

  expect(screen.getByLabelText('Remove Debit €23.40')).toBeOnTheScreen();
});

test('says why the method tapped on Table was not added', async () => {
  await exitWithChargedCard();

  await pressControl('Cash');

  expect(await screen.findByText(/^Nothing is left to pay/)).toBeOnTheScreen();
});

test('does not merge a receipt that has a charged card part', async () => {
  const { operator } = await exitWithChargedCard();
  operator.createReceipt('t-3', [{ productId: 'tea', qty: 1 }]);

  await pressControl('Move');
  await openTable('3');

  expect(await screen.findByRole('button', { name: /^Merge into/ })).toBeDisabled();
});
