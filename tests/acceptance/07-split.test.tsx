import { screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressControl } from '@tests/support/user';

test('check 7: moving two lines worth €12.00 off €30.00 leaves receipts of €18.00 and €12.00', async () => {
  const items = ['burger', 'soup', 'sausages', 'pretzel'].map((productId) => ({
    productId,
    qty: 1,
  }));
  const { operator } = await renderApp({
    prepareRegister: (register) => register.createReceipt('t-8', items),
  });

  await openTable('8');
  await pressControl('Split');
  await pressControl(/sausages/i);
  await pressControl(/pretzel/i);
  await pressControl('Confirm');

  expect(await screen.findByRole('button', { name: /^Receipt 2.*€12.00/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Receipt 1.*€18.00/ })).toBeOnTheScreen();
  expect(operator.listReceipts().map((receipt) => receipt.totalCents)).toEqual([1800, 1200]);
});
