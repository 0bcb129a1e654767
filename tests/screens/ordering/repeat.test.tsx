import { screen } from '@testing-library/react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { listRegisterLines } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { updateOption } from '@tests/support/sample-menus';
import { openTable, pressControl } from '@tests/support/user';

const DRINKS = [
  { productId: 'cola', qty: 2, note: 'No ice' },
  { productId: 'lager', qty: 1 },
];

async function renderRepeat(items = DRINKS, options = {}) {
  const app = await renderApp(options);
  const { id: receiptId } = app.operator.createReceipt('t-2', items);
  await openTable('2');
  await pressControl('Repeat');
  return { ...app, receiptId };
}

test('closing the sheet changes nothing', async () => {
  const { operator } = await renderRepeat();

  await pressControl('Close');
  await pressControl('Back');

  expect(await screen.findByLabelText(/^Table 2, €12.50/)).not.toHaveTextContent(/not sent/);
  expect(listRegisterLines(operator)).toHaveLength(2);
});

test('sends the chosen quantities with their notes', async () => {
  const { operator } = await renderRepeat();

  await pressControl('One more Cola');
  await pressControl('Remove one Lager 0.5 L');
  await pressControl('Send 3 items · €12.00');

  await screen.findByLabelText(/^Table 2, €24.50/);
  expect(listRegisterLines(operator).slice(2)).toMatchObject([{ qty: 3, note: 'No ice' }]);
});

test('excludes a sold-out item from the round', async () => {
  const { operator } = await renderRepeat();

  operator.updateProduct('lager', { active: false });

  expect((await screen.findByText('Sold out')).parent).toHaveTextContent(
    'Lager 0.5 L€4.50Sold out',
  );
  expect(screen.getByRole('button', { name: 'Send 2 items · €8.00' })).toBeEnabled();
});

test('two rows of one product share its stock', async () => {
  const { operator } = await renderRepeat([...DRINKS, { productId: 'cola', qty: 2 }]);

  operator.setStockCount('cola', 3);

  expect(await screen.findByRole('button', { name: 'Send 4 items · €16.50' })).toBeEnabled();
});

test('names an option that is no longer available', async () => {
  const items = [{ productId: 'lager', qty: 1, optionIds: ['beer-large'] }];
  const { operator } = await renderRepeat(items, { catalog: createSampleCatalog('en') });

  updateOption(operator, 'beer-large', { active: false });

  expect(await screen.findByText('No longer available: 0.5 L')).toBeOnTheScreen();
});

test('a round that another device sends meanwhile is a conflict', async () => {
  const { operator, receiptId } = await renderRepeat();
  operator.addItems(receiptId, [{ productId: 'cola', qty: 2 }]);
  await screen.findAllByText(/€20.50/, { includeHiddenElements: true });

  await pressControl('Send 3 items · €12.50');

  expect(await screen.findByRole('button', { name: 'Send my 3 items' })).toBeEnabled();
  expect(listRegisterLines(operator)).toHaveLength(3);
});

test('keeps the round unsent while offline', async () => {
  const { network } = await renderRepeat();
  network.setLinkEnabled(false);

  await pressControl('Add 3 items, send later');

  expect(await screen.findByRole('button', { name: 'Send 3 items' })).toBeDisabled();
});
