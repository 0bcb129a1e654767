import { screen } from '@testing-library/react-native';
import { listRegisterLines, renderReceipt } from '@tests/support/order-driver';
import { renderTable } from '@tests/support/pay-driver';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressControl, pressMenuItem } from '@tests/support/user';

const COLA = { productId: 'cola', qty: 1 };

async function renderDraft() {
  const app = await renderReceipt([COLA]);
  await pressControl('One more Cola');
  return app;
}

/** The draft has a Cola, a Lager and a Tea. The last two then sell out. */
async function renderSoldOutDraft() {
  const items = ['cola', 'lager', 'tea'].map((productId) => ({ productId, qty: 1 }));
  const app = await renderReceipt(items);
  for (const name of ['Cola', 'Lager 0.5 L', 'Tea']) await pressControl(`One more ${name}`);
  app.operator.updateProduct('lager', { active: false });
  app.operator.updateProduct('tea', { active: false });
  return app;
}

test('says that leaving sends the unsent items', async () => {
  await renderDraft();

  expect(await screen.findByText('Leaving sends them')).toBeOnTheScreen();
});

test('does not say that leaving sends the items of a locked receipt', async () => {
  const { receiptId, connectOtherDevice } = await renderDraft();

  (await connectOtherDevice()).actions.openPayment(receiptId);

  await screen.findByText('Bar phone is taking the payment');
  expect(screen.queryByText('Leaving sends them')).toBeNull();
});

test('shows an order that was not printed as a banner on its receipt', async () => {
  const { operator } = await renderDraft();
  operator.setSwitches({ hasPaper: false });

  await pressControl('Send 1 item');

  expect(await screen.findByText('Tell the kitchen: 1× Cola')).toBeOnTheScreen();
});

test('names two sold-out lines, and sends the rest with one tap', async () => {
  const { operator } = await renderSoldOutDraft();
  await screen.findByText('Sold out: 1× Lager 0.5 L, 1× Tea');

  await pressControl('Send the rest');

  await screen.findByText('1 item sent');
  expect(listRegisterLines(operator).map(({ name }) => name)).toEqual([
    'Cola',
    'Lager 0.5 L',
    'Tea',
    'Cola',
  ]);
});

test('says that the register reports a fault if a write gets status 500', async () => {
  const { network } = await renderDraft();
  network.failRequests(/lines/);

  await pressControl('Send 1 item');

  expect(
    await screen.findByText('The register reports a fault. Nothing was booked.'),
  ).toBeOnTheScreen();
});

test('says on the source table where a receipt went if the response to its move is lost', async () => {
  const { network } = await renderApp({
    prepareRegister: (operator) => operator.createReceipt('t-2', [COLA]),
  });
  await openTable('2');
  await pressMenuItem('Move');
  await openTable('8');
  network.disableLinkAfter(/transfer/);
  await pressControl('Move here');
  await screen.findByText('No connection to the register');

  network.setLinkEnabled(true);

  expect(await screen.findByText('The receipt is now on Table 8.')).toBeOnTheScreen();
});

test('lists no lost items after a restore that only undoes a split', async () => {
  const { operator, receiptId, connectOtherDevice } = await renderReceipt([{ ...COLA, qty: 2 }]);
  const backup = operator.createBackup();
  const receipt = operator.getReceipt(receiptId);
  const { actions } = await connectOtherDevice();
  await actions.splitReceipt(receipt, [{ lineId: receipt.lines[0].id, qty: 1 }]);
  await screen.findAllByText('€4.00');

  operator.restoreBackup(backup);
  await pressControl(/The register lost its data/);

  expect(await screen.findByText(/^Compare your tables with the register/)).toBeOnTheScreen();
});

test('names the payment of a table that a restore has reopened', async () => {
  const { operator } = await renderTable('€23.40');
  const backup = operator.createBackup();
  await pressControl('Debit');
  await pressControl(/^Finish/);
  await screen.findByText('Receipt R-0001 printed');

  operator.restoreBackup(backup);
  await pressControl(/The register lost its data/);

  expect(await screen.findByText(/already paid to you: €23.40, receipt R-0001/)).toBeOnTheScreen();
});
