import { screen, waitForElementToBeRemoved, within } from '@testing-library/react-native';
import { createBasicCatalog } from '@tests/support/basic-register';
import { performSystemBack } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { countPresses, openTable, pressControl } from '@tests/support/user';

/** Seat 1 has €12.00, seat 2 has €15.00, and €2.00 have no seat. */
const SEATED_ITEMS = [
  { productId: 'burger', qty: 1, seatNumber: 1 },
  { productId: 'lager', qty: 2, seatNumber: 2 },
  { productId: 'soup', qty: 1, seatNumber: 2 },
  { productId: 'pretzel', qty: 1 },
];

function renderSeatedTable(items = SEATED_ITEMS) {
  return renderApp({
    catalog: { ...createBasicCatalog(), capabilities: ['transfer', 'seats'] },
    prepareRegister: (operator) => operator.createReceipt('t-2', items),
  });
}

async function openSplit() {
  await openTable('2');
  await pressControl('Split');
  await screen.findByText('This receipt');
}

async function renderSplit(items) {
  const app = await renderSeatedTable(items);
  await openSplit();
  return app;
}

async function chooseTable(name) {
  await pressControl('To another table');
  await openTable(name);
}

function getTargetColumn() {
  return within(screen.getByLabelText('Items on the new receipt'));
}

function listTotals(operator) {
  return operator.listReceipts().map(({ tableId, totalCents }) => [tableId, totalCents]);
}

describe('tap counts', () => {
  test('one seat pays by card in 6 presses', async () => {
    const { operator } = await renderSeatedTable();

    const pressCount = await countPresses(async () => {
      await openSplit();
      await pressControl('Seat 2, €15.00', 'checkbox');
      await pressControl('Confirm and pay');
      await screen.findByText('Amount due');
      await pressControl('Debit');
      await pressControl(/^Finish/);
      await screen.findByText('Receipt R-0001 printed');
    });

    expect(operator.listPayments()).toMatchObject([
      { parts: [{ method: 'debit', amountCents: 1500 }] },
    ]);
    expect(pressCount).toBe(6);
  });

  test('two items move to another table in 7 presses', async () => {
    const { operator } = await renderSeatedTable();

    const pressCount = await countPresses(async () => {
      await openSplit();
      await pressControl(/^Burger/);
      await pressControl(/^Pretzel/);
      await chooseTable('5');
      await pressControl('Move to Table 5');
      await screen.findByRole('heading', { name: 'Table 5' });
    });

    expect(listTotals(operator)).toEqual([
      ['t-2', 1500],
      ['t-5', 1400],
    ]);
    expect(pressCount).toBe(7);
  });
});

describe('seat keys', () => {
  test('a second tap moves the seat back', async () => {
    await renderSplit();
    await pressControl(/^Seat 2/, 'checkbox');

    await pressControl(/^Seat 2/, 'checkbox');

    expect(getTargetColumn().queryByRole('button')).not.toBeOnTheScreen();
  });

  test('the key Table moves the lines without a seat', async () => {
    await renderSplit();

    await pressControl('Table, €2.00', 'checkbox');

    expect(await getTargetColumn().findByRole('button')).toHaveTextContent(/^Pretzel/);
  });

  test('are absent for a receipt without seats', async () => {
    await renderSplit([{ productId: 'lager', qty: 2 }]);

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });
});

test('shows no seat key and no other table without the capability `seats`', async () => {
  const { operator } = await renderSplit();

  operator.replaceCatalog({ capabilities: [] });

  await waitForElementToBeRemoved(() => screen.getByText('To another table'));
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

describe('another table', () => {
  test('Back from the table picker keeps the selection', async () => {
    await renderSplit();
    await pressControl(/^Burger/);
    await pressControl('To another table');

    await pressControl('Back');

    expect(await getTargetColumn().findByRole('button')).toHaveTextContent(/^Burger/);
  });

  test('the Android back button and the iOS swipe keep the selection too', async () => {
    await renderSplit();
    await pressControl(/^Burger/);
    await pressControl('To another table');

    await performSystemBack();

    expect(await getTargetColumn().findByRole('button')).toHaveTextContent(/^Burger/);
  });

  test('Keep at this table undoes the choice', async () => {
    const { operator } = await renderSplit();
    await pressControl(/^Burger/);
    await chooseTable('5');

    await pressControl('Keep at this table');
    await pressControl('Confirm');

    await screen.findByRole('button', { name: /^Receipt 2/ });
    expect(listTotals(operator)).toEqual([
      ['t-2', 1700],
      ['t-2', 1200],
    ]);
  });

  test('reports a change that arrives while the table picker is open', async () => {
    const { operator } = await renderSplit();
    await pressControl('To another table');
    operator.addItems(operator.listReceipts()[0].id, [{ productId: 'tea', qty: 1 }]);
    await screen.findByText('Changed on another device');

    await openTable('5');

    expect(screen.getByText('Changed on another device')).toBeOnTheScreen();
  });

  test('opens Move once every unit has moved', async () => {
    await renderSplit([{ productId: 'burger', qty: 1 }]);
    await pressControl(/^Burger/);
    await chooseTable('5');

    await pressControl('Move the whole receipt');

    expect(await screen.findByText('Move €12.00 · choose a table')).toBeOnTheScreen();
  });
});
