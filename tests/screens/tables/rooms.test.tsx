import { screen, waitFor } from '@testing-library/react-native';
import { systemClock } from '@/platform/clock';
import { createBasicCatalog } from '@tests/support/basic-register';
import { renderApp } from '@tests/support/render-app';
import { longPressControl, openTable, pressControl, typeText } from '@tests/support/user';

function orderLager(operator) {
  operator.createReceipt('t-2', [{ productId: 'lager', qty: 1 }]);
}

async function payByCard() {
  await openTable('2');
  await pressControl('Debit');
  await pressControl(/^Finish/);
  await screen.findByText('Table 2 is paid');
}

async function payAndOpenAnotherTable() {
  await payByCard();
  await openTable('1');
  await pressControl('Back');
  await screen.findByRole('heading', { name: 'Tables' });
}

test('sums the receipts of a table on its tile', async () => {
  const { operator } = await renderApp({ prepareRegister: orderLager });

  operator.createReceipt('t-2', [{ productId: 'tea', qty: 1 }]);

  expect(
    await screen.findByLabelText('Table 2, 2 receipts, €7.50, 2 lines, now'),
  ).toBeOnTheScreen();
});

test('calculates the age of a receipt with the register’s clock', async () => {
  const clock = { ...systemClock, getTimeMs: () => Date.now() + 3_600_000 };

  await renderApp({ prepareRegister: orderLager, services: { clock } });

  expect(screen.getByLabelText('Table 2, €4.50, 1 line, now')).toBeOnTheScreen();
});

test('follows the device’s language and region, in the register’s currency', async () => {
  await renderApp({
    catalog: { ...createBasicCatalog('de'), currency: 'CHF' },
    prepareRegister: orderLager,
    services: { locale: { language: 'de', formatTag: 'de-DE' } },
  });

  expect(screen.getByLabelText('Tisch 2, 4,50 CHF, 1 Pos., jetzt')).toBeOnTheScreen();
});

test('finds a table of another room', async () => {
  await renderApp();

  await pressControl('Search tables');
  await typeText('Search tables', 'TERRASSE 2');

  expect(await screen.findByLabelText('Stehtisch Terrasse 2, Garden, Free')).toBeOnTheScreen();
});

test('opens Table on a long press when the table has several receipts', async () => {
  const { operator } = await renderApp({ prepareRegister: orderLager });
  orderLager(operator);

  await longPressControl(/^Table 2, 2 receipts/);

  expect(await screen.findByText('Receipt 2')).toBeOnTheScreen();
});

test('clears the payment result when another table is opened', async () => {
  await renderApp({ prepareRegister: orderLager });

  await payAndOpenAnotherTable();

  expect(screen.queryByText('Table 2 is paid')).toBeNull();
});

test('keeps a notice of a receipt that was not printed when another table is opened', async () => {
  const { operator } = await renderApp({ prepareRegister: orderLager });
  operator.setSwitches({ hasPaper: false });

  await payAndOpenAnotherTable();

  expect(await screen.findByText('Reprint receipt R-0001 at the register.')).toBeOnTheScreen();
});

test('dismisses the payment result', async () => {
  await renderApp({ prepareRegister: orderLager });
  await payByCard();

  await pressControl('Dismiss');

  expect(screen.queryByText('Table 2 is paid')).toBeNull();
});

test('shows the Demo badge in demo mode', async () => {
  await renderApp({ isPaired: false });

  await pressControl('Try the demo');

  expect(await screen.findByText('Demo')).toBeOnTheScreen();
});

describe('a payment that the register has booked without a response', () => {
  async function renderUnknownPayment() {
    const { operator, network, restartApp } = await renderApp({ prepareRegister: orderLager });
    network.dropResponses(/payment|resolve/);
    await openTable('2');
    await pressControl('Debit');
    await pressControl(/^Finish/);
    await waitFor(() => expect(operator.listPayments()).toHaveLength(1));
    await restartApp();
  }

  test('has no amount on its tile', async () => {
    await renderUnknownPayment();

    expect(await screen.findByLabelText(/^Table 2, Checking/)).toBeOnTheScreen();
  });

  test('is unconfirmed and has no amount on Table', async () => {
    await renderUnknownPayment();

    await pressControl(/^Table 2, Checking/);

    expect(await screen.findByLabelText('Receipt 1, Not confirmed yet')).toBeOnTheScreen();
  });
});

test('shows the results of two unknown payments one after the other', async () => {
  const { operator, network, restartApp } = await renderApp({ prepareRegister: orderLager });
  operator.createReceipt('t-3', [{ productId: 'tea', qty: 1 }]);
  network.dropResponses(/payment|resolve/);
  for (const [index, tableName] of ['2', '3'].entries()) {
    await pressControl(new RegExp(`^Table ${tableName}, €`));
    await pressControl('Debit');
    await pressControl(/^Finish/);
    await waitFor(() => expect(operator.listPayments()).toHaveLength(index + 1));
    await restartApp();
  }
  const releaseRequests = network.deferRequests(/resolve/);
  await restartApp();
  releaseRequests();
  await screen.findByLabelText('Table 2, Free');
  await screen.findByLabelText('Table 3, Free');

  const firstTitle = screen.getByText(/is paid$/).props.children;
  await pressControl('Dismiss');
  const secondTitle = screen.getByText(/is paid$/).props.children;

  expect([firstTitle, secondTitle].sort()).toEqual(['Table 2 is paid', 'Table 3 is paid']);
});
