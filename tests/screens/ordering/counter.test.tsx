import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { addLager } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { countPresses, pressControl } from '@tests/support/user';

const renderRooms = (options) => renderApp({ catalog: createSampleCatalog('en'), ...options });

test('sells one item for exact cash in 4 presses, from Rooms and back', async () => {
  const { operator } = await renderRooms();

  const pressCount = await countPresses(async () => {
    await pressControl('Counter sale');
    await addLager();
    await pressControl('Cash');
    await pressControl(/^Finish/);
    await screen.findByRole('heading', { name: 'Tables' });
  });

  expect(operator.listPayments()).toMatchObject([
    { parts: [{ method: 'cash', amountCents: 450 }] },
  ]);
  expect(pressCount).toBe(4);
});

test('sends a named take-away that is paid later', async () => {
  const { operator } = await renderRooms();
  await pressControl('Counter sale');
  await pressControl('To go', 'switch');
  await pressControl('Name');
  await fireEvent.changeText(screen.getAllByLabelText('Name').at(-1), 'Huber');
  await pressControl('Save');
  await addLager();

  await pressControl('Send, pay later');

  await screen.findByRole('heading', { name: 'Tables' });
  expect(operator.listReceipts()).toMatchObject([
    { tableId: 't-counter', name: 'Huber', isTakeaway: true },
  ]);
});

test("reports no conflict for another device's counter sale", async () => {
  const { operator } = await renderRooms();
  await pressControl('Counter sale');
  await addLager();
  operator.createReceipt('t-counter', [{ productId: 'espresso', qty: 1 }]);
  // The stock event follows the receipt event, so its label shows that both have arrived.
  operator.setStockCount('lager', 5);
  await screen.findAllByLabelText(/4 left/);

  await pressControl('Send, pay later');

  await waitFor(() => expect(operator.listReceipts()).toHaveLength(2));
});

test('offers no counter sale without a counter table', async () => {
  await renderApp();

  expect(screen.queryByLabelText('Counter sale')).not.toBeOnTheScreen();
});
