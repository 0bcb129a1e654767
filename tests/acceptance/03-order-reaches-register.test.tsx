import { screen } from '@testing-library/react-native';
import { addLager, findTotal } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressControl } from '@tests/support/user';

test('check 3: 2 × €4.50 sent from an empty table shows €9.00 on the phone and the register', async () => {
  const { operator } = await renderApp();
  await openTable('2');
  await pressControl('New receipt');

  await addLager();
  await addLager();
  await pressControl('Send 2 items');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await findTotal()).toHaveTextContent('Total€9.00');
  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 900 }]);
});
