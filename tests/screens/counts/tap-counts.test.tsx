import { screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/render-app';
import { countPresses, openTable, pressControl } from '@tests/support/user';

/** Table 2 has one round of four drinks for €18.00. */
function renderRound() {
  const items = ['lager', 'wheat-beer', 'veltliner', 'espresso'].map((productId) => ({
    productId,
    qty: 1,
  }));
  return renderApp({ prepareRegister: (operator) => operator.createReceipt('t-2', items) });
}

async function finishPayment() {
  await pressControl(/^Finish/);
  await screen.findByText('Receipt R-0001 printed');
}

test('orders two of one item on a free table in 4 presses', async () => {
  const { operator } = await renderApp();

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await pressControl(/^Lager 0.5 L/);
    await pressControl(/^Lager 0.5 L/);
    await pressControl('Send 2 items');
    await screen.findByRole('heading', { name: 'Tables' });
  });

  expect(operator.listReceipts()).toMatchObject([{ totalCents: 900 }]);
  expect(pressCount).toBe(4);
});

test('repeats a round of four drinks in 3 presses', async () => {
  const { operator } = await renderRound();

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await pressControl('Repeat');
    await pressControl('Send 4 items · €18.00');
    await screen.findByRole('heading', { name: 'Tables' });
  });

  expect(operator.listReceipts()).toMatchObject([{ totalCents: 3600 }]);
  expect(pressCount).toBe(3);
});

test('pays by card in 3 presses', async () => {
  await renderRound();

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await pressControl('Debit');
    await finishPayment();
  });

  expect(pressCount).toBe(3);
});

test('pays cash from a note in 4 presses, with the change shown before Finish', async () => {
  await renderRound();

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await pressControl('Cash');
    await pressControl(/^€50/);
    await screen.findByText('€32.00');
    await finishPayment();
  });

  expect(pressCount).toBe(4);
});

test('splits off two items and pays them by card in 7 presses', async () => {
  const { operator } = await renderRound();

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await pressControl('Split');
    await pressControl(/^Lager/);
    await pressControl(/^Espresso/);
    await pressControl('Confirm and pay');
    await screen.findByText('Amount due');
    await pressControl('Debit');
    await finishPayment();
  });

  expect(operator.listPayments()).toMatchObject([
    { parts: [{ method: 'debit', amountCents: 770 }] },
  ]);
  expect(pressCount).toBe(7);
});

test('pays €10 in cash and the rest by card in 7 presses', async () => {
  const { operator } = await renderRound();

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await pressControl('Cash');
    await pressControl(/Given/);
    await pressControl('1');
    await pressControl('0');
    await pressControl('Credit');
    await finishPayment();
  });

  expect(operator.listPayments()[0].parts).toMatchObject([
    { method: 'cash', amountCents: 1000 },
    { method: 'credit', amountCents: 800 },
  ]);
  expect(pressCount).toBe(7);
});
