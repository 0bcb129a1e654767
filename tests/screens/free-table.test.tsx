import { screen } from '@testing-library/react-native';
import { addLager, findTotal, performSystemBack } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressControl } from '@tests/support/user';

async function renderStartedTable() {
  const app = await renderApp();
  await openTable('2');
  await addLager();
  return app;
}

test('removing the only unit frees the table again', async () => {
  await renderStartedTable();

  await pressControl('Remove one Lager 0.5 L');

  expect(await screen.findByText('This table is free')).toBeOnTheScreen();
});

test('More items continues the same draft', async () => {
  const { operator } = await renderStartedTable();

  await pressControl('More items');
  await pressControl('Lager 0.5 L, €4.50, 1 not sent');
  await pressControl('Send 2 items');

  await screen.findByLabelText(/^Table 2, €9.00/);
  expect(operator.listReceipts()).toMatchObject([{ totalCents: 900 }]);
});

test('Back shows the unsent items on Receipt before it sends them', async () => {
  const { operator } = await renderStartedTable();

  await performSystemBack();

  expect(await findTotal()).toHaveTextContent('Total€4.50');
  expect(operator.listReceipts()).toEqual([]);
});
