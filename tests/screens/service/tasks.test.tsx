import { screen, waitFor } from '@testing-library/react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import formatVersion1 from '@tests/behaviour/stored-format-1.json';
import { CATALOG_CACHE } from '@/state/storage/documents/cache';
import { TAB_ROLE } from '@/ui/chip';
import {
  findUnsentHeading,
  addLager,
  renderAddItems,
  renderReceipt,
} from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { longPressControl, openTab, pressControl } from '@tests/support/user';

/** Tables 2 and 3 each have an unsent Lager. Ends on To do. */
async function renderTwoDrafts() {
  const app = await renderApp();
  for (const tileName of [/^Table 2,/, /^Table 3,/]) {
    await longPressControl(tileName);
    await addLager();
    await app.restartApp();
    await screen.findByText('Live');
  }
  await openTab('To do, 2 open');
  return app;
}

/** Sends one Lager to each of `tableNames` while the printer has no paper. Ends on Rooms. */
async function renderPrintFailures(tableNames) {
  await renderApp({ prepareRegister: (operator) => operator.setSwitches({ hasPaper: false }) });
  for (const tableName of tableNames) {
    await longPressControl(new RegExp(`^Table ${tableName},`));
    await addLager();
    await pressControl('Send 1 item');
    await screen.findByRole('heading', { name: 'Tables' });
  }
}

test('shows the empty state', async () => {
  await renderApp();

  await openTab('To do');

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
});

test('calls no table unknown before the catalog has loaded', async () => {
  const { services, network, restartApp } = await renderAddItems();
  await addLager();
  network.setLinkEnabled(false);
  services.cacheStorage.removeItem(CATALOG_CACHE.key);
  await restartApp();

  await openTab('To do, 1 open');

  expect(await screen.findByText('Table · not sent')).toBeOnTheScreen();
});

test('sends one draft from its row', async () => {
  const { operator } = await renderTwoDrafts();

  await pressControl('Send: Table 3 · not sent');

  await screen.findByText('1 item sent');
  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-3', totalCents: 450 }]);
});

test('sends every draft with Send all', async () => {
  const { operator } = await renderTwoDrafts();

  await pressControl('Send 2 orders');

  await waitFor(() => expect(operator.listReceipts()).toHaveLength(2));
  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
});

test('disables Send while offline', async () => {
  const { network } = await renderTwoDrafts();

  network.setLinkEnabled(false);

  await screen.findByText('No connection to the register');
  expect(screen.getByRole('button', { name: 'Send 2 orders' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send: Table 2 · not sent' })).toBeDisabled();
});

test('lists the items of an order that was not printed', async () => {
  await renderPrintFailures(['2']);

  await pressControl(/^Table 2 · not printed/);

  await screen.findByRole('heading', { name: 'To do' });
  expect(screen.getByText('Tell the kitchen: 1× Lager 0.5 L')).toBeOnTheScreen();
});

test('dismisses a print failure with Done', async () => {
  await renderPrintFailures(['2']);
  await openTab('To do, 1 open');

  await pressControl('Done: Table 2 · not printed');

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
});

describe('a group of four print failures', () => {
  async function showGroup() {
    await renderPrintFailures(['1', '2', '3', '4']);
    await openTab('To do, 1 open');
    await pressControl('Show: Not printed: 4 tickets');
  }

  test('lists each ticket', async () => {
    await showGroup();

    expect(screen.getAllByText('Tell the kitchen: 1× Lager 0.5 L')).toHaveLength(4);
  });

  test('is dismissed with one Done', async () => {
    await showGroup();

    await pressControl('Done');

    expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
  });
});

test('opens To do from the bar on the screen of another table', async () => {
  await renderPrintFailures(['2']);
  await longPressControl(/^Table 3,/);
  await screen.findByText('Add items');

  await pressControl(/^Table 2 · not printed/);

  expect(await screen.findByRole(TAB_ROLE, { name: 'To do, 1 open' })).toBeSelected();
});

test('restores an order that the register may have lost, after asking about the kitchen', async () => {
  const { operator, network } = await renderAddItems();
  await addLager();
  // A Send from Add items navigates to Receipt, which would race with the press on "Back to tables".
  await pressControl(/^Show receipt/);
  await screen.findByText('Leaving sends them');
  const releaseRequests = network.deferRequests(/lines/);
  await pressControl('Send 1 item');
  operator.resetState();
  releaseRequests();
  await pressControl('Back to tables');
  await openTab('To do, 2 open');
  await screen.findByText(/^1× Lager 0.5 L/);

  await pressControl('Enter again: Table 2 · order may be lost');
  await screen.findByText('Does the kitchen have these?');
  await pressControl('No, enter again');

  expect(await findUnsentHeading()).toHaveTextContent(/€4.50/);
  expect(screen.queryByText('Leaving sends them')).toBeNull();
});

test.each([
  ['has a new line', 1, /Changed on another device New: 1× Lager 0.5 L$/],
  ['is malformed', 0.4, /It is still open/],
])('names the cause of an unsent item whose receipt %s', async (_, qty, expectedText) => {
  const { operator, receiptId, restartApp } = await renderReceipt([{ productId: 'cola', qty: 1 }]);
  await pressControl('One more Cola');
  await restartApp();
  await openTab(/^To do/);

  operator.addItems(receiptId, [{ productId: 'lager', qty }]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('counts the products that are excluded from the catalog', async () => {
  const catalog = createSampleCatalog('en');
  const product = { ...catalog.products[0], id: 'broken', taxRatePct: null };
  await renderApp({ catalog: { ...catalog, products: [...catalog.products, product] } });

  await openTab('To do, 1 open');

  expect(await screen.findByText('Not shown: 1 product')).toBeOnTheScreen();
});

test('shows the notices of format version 1', async () => {
  const { services, network, restartApp } = await renderApp();
  network.setLinkEnabled(false);
  const document = formatVersion1.storage['work.register-1'];
  const data = { notices: document.data.notices };
  services.storage.setItem('work.simulated-register', JSON.stringify({ ...document, data }));
  await restartApp();

  await openTab('To do, 6 open');

  for (const title of [
    'Table 8 · 1× Trout not ordered',
    'Table 8 · not printed',
    'Table 8 · not split',
    'Table 8 · payment not booked',
    'Table 8 · check the move at the register',
    'Table 8 is no longer open',
  ]) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});
