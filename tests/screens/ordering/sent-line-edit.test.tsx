import { screen, waitFor } from '@testing-library/react-native';
import { listRegisterLines, renderReceipt } from '@tests/support/order-driver';
import { pressControl } from '@tests/support/user';

test('the confirmation of a removal names the number of units', async () => {
  await renderReceipt([{ productId: 'cola', qty: 3 }]);
  await pressControl(/^3×/);

  await pressControl('Remove');

  expect(await screen.findByText('3× Cola')).toBeOnTheScreen();
});

test('the note of a sent line is read-only', async () => {
  await renderReceipt([{ productId: 'burger', qty: 1, note: 'No onion' }]);

  await pressControl(/^1×/);

  expect((await screen.findByText(/^Already sent/)).parent).toHaveTextContent(/^No onion/);
  expect(screen.queryByLabelText('Special request')).not.toBeOnTheScreen();
});

test('refuses the edit of a sent line whose qty another device has changed', async () => {
  const { operator, receiptId } = await renderReceipt([{ productId: 'cola', qty: 3 }]);
  await pressControl(/^3×/);
  await pressControl('Decrease');
  operator.reduceLine(receiptId, listRegisterLines(operator)[0].id, 1);
  await screen.findAllByText('2×', { includeHiddenElements: true });

  await pressControl('Save · €8.00');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});

async function raiseSentLager() {
  await pressControl(/^2×/);
  await pressControl('Increase');
}

async function reopenRaisedLine() {
  const app = await renderReceipt([{ productId: 'lager', qty: 2 }]);
  await raiseSentLager();
  await pressControl('Save · €13.50');
  await pressControl(/^2×/);
  return app;
}

test('a sent line that was raised from 2 to 3 reopens with quantity 3', async () => {
  await reopenRaisedLine();

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('3');
});

test('saving a raised line again adds no further unit', async () => {
  const { operator } = await reopenRaisedLine();

  await pressControl('Save · €13.50');
  await pressControl('Send 1 item');

  await waitFor(() => expect(listRegisterLines(operator)).toMatchObject([{ qty: 2 }, { qty: 1 }]));
});

test('prices only the raised unit at the new price', async () => {
  const { operator } = await renderReceipt([{ productId: 'lager', qty: 2 }]);
  operator.updateProduct('lager', { priceCents: 600 });

  await raiseSentLager();

  expect(await screen.findByRole('button', { name: 'Save · €15.00' })).toBeEnabled();
});

test('a line that is to be removed shows its note', async () => {
  await renderReceipt([
    { productId: 'schnitzel', qty: 1 },
    { productId: 'schnitzel', qty: 1, note: 'No lemon' },
  ]);

  await pressControl(/No lemon/);
  await pressControl('Remove');
  await pressControl('Remove line');

  expect((await screen.findByText('To be removed')).parent).toHaveTextContent(/No lemon/);
});
