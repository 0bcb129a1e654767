import { act, screen } from '@testing-library/react-native';
import { addLager, findTotal, performSystemBack } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { longPressControl, openTable, pressControl, typeText } from '@tests/support/user';

async function renderTableWithDraft(options = {}) {
  const app = await renderApp(options);
  await openTable('2');
  await addLager();
  return app;
}

test('removing the only unit frees the table again', async () => {
  await renderTableWithDraft();

  await pressControl('Remove one Lager 0.5 L');

  expect(await screen.findByText('This table is free')).toBeOnTheScreen();
});

test('an order from another device is a banner without a toast', async () => {
  const { operator } = await renderTableWithDraft();

  operator.createReceipt('t-2', [{ productId: 'cola', qty: 1 }]);

  await screen.findByRole('button', { name: 'Add to it' });
  expect(screen.getAllByText('Changed on another device')).toHaveLength(1);
});

test('an order from another device keeps an open Line edit and its note', async () => {
  const { operator } = await renderApp({ window: { width: 1180, height: 820 } });
  await openTable('2');
  await longPressControl(/^Lager 0.5 L,/);
  await typeText('Special request', 'No foam');

  operator.createReceipt('t-2', [{ productId: 'cola', qty: 1 }]);
  await screen.findByLabelText(/^Table 2, €/, { includeHiddenElements: true });
  await pressControl('Add · €4.50');

  await screen.findByRole('button', { name: 'Add to it' });
  expect(screen.getByText(/^No foam/)).toBeOnTheScreen();
});

test('More items continues the same draft', async () => {
  const { operator } = await renderTableWithDraft();

  await pressControl('More items');
  await pressControl('Lager 0.5 L, €4.50, 1 not sent');
  await pressControl('Send 2 items');

  await screen.findByLabelText(/^Table 2, €9.00/);
  expect(operator.listReceipts()).toMatchObject([{ totalCents: 900 }]);
});

test('Back shows the unsent items on Receipt before it sends them', async () => {
  const { operator } = await renderTableWithDraft();

  await performSystemBack();

  expect(await findTotal()).toHaveTextContent('Total€4.50');
  expect(operator.listReceipts()).toEqual([]);
});

describe('beside Rooms on a tablet', () => {
  async function renderSentTable() {
    const app = await renderTableWithDraft({ window: { width: 1180, height: 820 } });
    await pressControl('Send 1 item');
    await screen.findByRole('button', { name: 'Cash' });
    return { ...app, receipt: app.operator.listReceipts()[0] };
  }

  async function sendNextOrder() {
    await screen.findByText('This table is free');
    await addLager();
    await pressControl('Send 1 item');
    await screen.findByRole('button', { name: 'Cash' });
  }

  test('the order after a payment starts a new receipt', async () => {
    const { operator, receipt } = await renderSentTable();
    await act(() => operator.payReceipt(receipt.id));

    await sendNextOrder();

    expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 450 }]);
  });

  test('the order after a move is not added to the moved receipt', async () => {
    const { operator, receipt, connectOtherDevice } = await renderSentTable();
    const { actions } = await connectOtherDevice();
    await act(() => actions.transferReceipt(receipt, 't-8'));

    await sendNextOrder();

    expect(operator.listReceipts()).toMatchObject([
      { tableId: 't-8', totalCents: 450 },
      { tableId: 't-2', totalCents: 450 },
    ]);
  });
});
