import { screen, waitFor } from '@testing-library/react-native';
import {
  addLager,
  listRegisterLines,
  renderAddItems,
  renderReceipt,
} from '@tests/support/order-driver';
import { longPressControl, pressControl, typeText } from '@tests/support/user';

function openLagerEdit() {
  return longPressControl(/^Lager 0.5 L,/);
}

test.each([
  [
    '1 of 3',
    [
      { qty: 2, note: '' },
      { qty: 1, note: 'No foam' },
    ],
  ],
  ['All 3', [{ qty: 3, note: 'No foam' }]],
])('applies a note to "%s"', async (scopeLabel, expectedLines) => {
  const { operator } = await renderAddItems();
  await addLager();
  await addLager();
  await openLagerEdit();
  await pressControl('Increase');
  await typeText('Special request', 'No foam');

  await pressControl(scopeLabel, 'radio');
  await pressControl('Save · €13.50');
  await pressControl('Send 3 items');

  await waitFor(() => expect(listRegisterLines(operator)).toMatchObject(expectedLines));
});

test('a typed quantity adds that many units', async () => {
  await renderAddItems();
  await openLagerEdit();

  await typeText('Quantity', ' 24');
  await pressControl('Add · €108.00');

  expect(await screen.findByRole('button', { name: 'Send 24 items' })).toBeEnabled();
});

test('a product tap beyond 999 units names the limit', async () => {
  await renderAddItems();
  await openLagerEdit();
  await typeText('Quantity', '999');
  await pressControl(/^Add ·/);

  await pressControl('Lager 0.5 L, €4.50, 999 not sent');

  expect(await screen.findByText('At most 999 of one item')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send 999 items' })).toBeEnabled();
});

test.each([
  ['Quantity', 'Enter a whole number from 1 to 999', '1000'],
  ['Special request', 'Shorten this to 100 characters', 'x'.repeat(101)],
])('%s above its limit shows "%s"', async (label, expectedError, text) => {
  await renderAddItems();
  await openLagerEdit();

  await typeText(label, text);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add/ })).toBeDisabled();
});

test('quantity 0 removes the line after a confirmation', async () => {
  await renderAddItems();
  await addLager();
  await openLagerEdit();

  await pressControl('Decrease');
  await screen.findByText('Remove this line?');
  await pressControl('Remove line');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
});

test('closing with a typed note asks first and can keep it', async () => {
  await renderAddItems();
  await openLagerEdit();
  await typeText('Special request', 'Gluten allergy');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Special request')).toHaveDisplayValue('Gluten allergy');
});

test('a Send that is confirmed during an edit keeps the typed note', async () => {
  const { network, services } = await renderAddItems();
  const releaseRequests = network.deferRequests(/lines$/);
  await addLager();
  await pressControl('Send 1 item');
  await openLagerEdit();
  await typeText('Special request', 'Gluten allergy');

  releaseRequests();

  await waitFor(() => expect(services.playHaptic).toHaveBeenCalledWith('success'));
  await pressControl('Increase');
  expect(screen.getByLabelText('Special request')).toHaveDisplayValue('Gluten allergy');
});

test('the chip of a recent note appends it to the typed note', async () => {
  await renderAddItems();
  await openLagerEdit();
  await typeText('Special request', 'No foam');
  await pressControl('Add · €4.50');
  await pressControl('Send 1 item');
  await longPressControl(/^Table 2,/);
  await openLagerEdit();
  await typeText('Special request', 'Warm');

  await pressControl('No foam');

  expect(screen.getByLabelText('Special request')).toHaveDisplayValue('Warm, No foam');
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
