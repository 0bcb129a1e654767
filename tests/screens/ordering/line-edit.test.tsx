import { screen, waitFor } from '@testing-library/react-native';
import {
  addLager,
  listRegisterLines,
  renderAddItems,
  renderReceipt,
} from '@tests/support/order-driver';
import { doublePressControl, longPressControl, pressControl, typeText } from '@tests/support/user';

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

test('a double tap on Add adds the line once', async () => {
  await renderAddItems();
  await openLagerEdit();

  await doublePressControl('Add · €4.50');

  expect(await screen.findByRole('button', { name: /^Send \d/ })).toHaveTextContent('Send 1 item');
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
  ['Quantity', 'A whole number, 1 to 999', '1000'],
  ['Special request', 'Shorten this to 100 characters', 'x'.repeat(101)],
])('%s above its limit shows "%s"', async (label, expectedError, text) => {
  await renderAddItems();
  await openLagerEdit();

  await typeText(label, text);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add/ })).toBeDisabled();
});

test('Decrease lowers a typed quantity of 2000 to the limit', async () => {
  await renderAddItems();
  await openLagerEdit();
  await typeText('Quantity', '2000');

  await pressControl('Decrease');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('999');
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

test('a product that sells out while the sheet is open cannot be added', async () => {
  const { operator } = await renderAddItems();
  await openLagerEdit();

  operator.updateProduct('lager', { active: false });

  await waitFor(() => expect(screen.getByRole('button', { name: 'Add · €4.50' })).toBeDisabled());
  expect(screen.getByRole('alert')).toHaveTextContent('Sold out');
});

test.each([
  ['long-pressed', 0],
  ['tapped', 1],
])('a note applies to all 3 units of a %s product by default', async (_gesture, tapCount) => {
  const { operator } = await renderAddItems();
  if (tapCount > 0) await addLager();
  await openLagerEdit();
  await typeText('Quantity', '3');
  await typeText('Special request', 'No foam');

  expect(screen.getByRole('radio', { name: 'All 3' })).toBeChecked();
  await pressControl(/· €13.50$/);
  await pressControl('Send 3 items');

  await waitFor(() =>
    expect(listRegisterLines(operator)).toMatchObject([{ qty: 3, note: 'No foam' }]),
  );
});

test('an edit is kept for a new receipt if its receipt is paid meanwhile', async () => {
  const { operator, receiptId } = await renderReceipt([{ productId: 'cola', qty: 1 }]);
  await pressControl('Add items');
  await longPressControl(/^Pils/);
  await pressControl('Increase');
  await typeText('Special request', 'No foam');
  operator.payReceipt(receiptId);
  await screen.findByText('What you add is kept for a new receipt.');

  await pressControl(/^Add ·/);
  await pressControl('Move 2 items to a new receipt');
  await pressControl('Send 2 items');

  await waitFor(() =>
    expect(listRegisterLines(operator)).toMatchObject([
      { productId: 'pils', qty: 2, note: 'No foam' },
    ]),
  );
});
