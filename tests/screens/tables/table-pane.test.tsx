import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { addLager } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { openTab, openTable, pressControl, pressMenuItem } from '@tests/support/user';

/** Table 8 has one receipt with a cola. */
function renderWideWindow(options = {}) {
  return renderApp({
    window: { width: 1180, height: 820 },
    prepareRegister: (operator) => operator.createReceipt('t-8', [{ productId: 'cola', qty: 1 }]),
    ...options,
  });
}

const listHeadings = () => screen.getAllByRole('heading').map(({ props }) => props.children);

test('shows the table beside Rooms', async () => {
  await renderWideWindow();

  await openTable('8');

  await screen.findByText('Cola');
  expect(listHeadings()).toEqual(['Tables', 'Table 8']);
});

test('sends the draft when another table is selected', async () => {
  const { operator } = await renderWideWindow();
  await openTable('2');
  await addLager();

  await openTable('8');

  await waitFor(() =>
    expect(operator.listReceipts().at(-1)).toMatchObject({ tableId: 't-2', totalCents: 450 }),
  );
});

test('sends the started items when another tab opens', async () => {
  const { operator } = await renderWideWindow();
  await openTable('2');
  await addLager();

  await openTab('Shift');

  await waitFor(() =>
    expect(operator.listReceipts().at(-1)).toMatchObject({ tableId: 't-2', totalCents: 450 }),
  );
});

test('keeps the started items unsent when a rotation removes the pane', async () => {
  await renderWideWindow();
  await openTable('2');
  await addLager();

  await act(() => Dimensions.set({ window: { scale: 2, fontScale: 1, width: 820, height: 1180 } }));

  expect(listHeadings()).toEqual(['Tables']);
  expect(await screen.findByLabelText(/^Table 2, €4.50, 1 not sent/)).toBeOnTheScreen();
});

test('keeps the started items unsent for More items', async () => {
  await renderWideWindow();
  await openTable('2');
  await addLager();

  await pressControl('More items');

  expect(await screen.findByText('Leaving sends them')).toBeOnTheScreen();
});

test('a refusal in the pane is a banner without a toast', async () => {
  const app = await renderWideWindow();
  app.operator.setSwitches({ allowsReductions: false });
  await openTable('8');
  await pressControl(/^Receipt 1/);
  await pressControl(/^1×/);
  await pressControl('Remove');
  await pressControl('Remove line');

  await pressControl('Back');

  await screen.findByRole('button', { name: 'Done' });
  expect(screen.getAllByText('Table 8 · 1× Cola not removed')).toHaveLength(1);
});

test('a failed Send stays beside Rooms', async () => {
  const { network } = await renderWideWindow();
  await openTable('2');
  await addLager();
  network.failRequests(/lines/);

  await pressControl('Send 1 item');

  await screen.findByText('Table 2 · not sent');
  expect(listHeadings()).toContain('Tables');
});

test('Back to tables clears the selection of a deleted table', async () => {
  const { operator } = await renderWideWindow();
  await openTable('2');
  operator.replaceCatalog({
    tables: operator.getCatalog().tables.filter(({ id }) => id !== 't-2'),
  });

  await pressControl('Back to tables');

  expect(screen.queryByText('This table is gone')).not.toBeOnTheScreen();
});

test('shows the table of a task beside Rooms', async () => {
  const { operator } = await renderWideWindow({ catalog: createSampleCatalog('en') });
  operator.createReceipt('t-3', [{ productId: 'schnitzel', qty: 1 }]);
  await openTab(/^To do/);

  await pressControl(/^Table 3 · Mains/);

  await waitFor(() => expect(listHeadings()).toEqual(['Tables', 'Table 3', 'Mains']));
});

test('shows the target of a move beside Rooms', async () => {
  await renderWideWindow();
  await openTable('8');
  await pressMenuItem('Move');
  await openTable('2');

  await pressControl('Move here');

  await waitFor(() => expect(listHeadings()).toEqual(['Tables', 'Table 2']));
});

test('shows a fired course beside an empty To do', async () => {
  const { operator } = await renderWideWindow({ catalog: createSampleCatalog('en') });
  operator.createReceipt('t-3', [{ productId: 'schnitzel', qty: 1 }]);

  await openTab(/^To do/);

  await screen.findByText('Table 3 · Mains');
  expect(listHeadings()).toEqual(['To do', 'Nothing to do', 'In the kitchen']);
});
