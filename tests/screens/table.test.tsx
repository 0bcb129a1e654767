import { screen } from '@testing-library/react-native';
import { systemClock } from '@/platform/clock';
import { createBasicCatalog } from '@tests/support/basic-register';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressControl } from '@tests/support/user';

async function renderOccupiedTable(options) {
  const app = await renderApp(options);
  const receipt = app.operator.createReceipt('t-8', [{ productId: 'lager', qty: 1 }]);
  await openTable('8');
  await screen.findByText('Receipt 1');
  return { ...app, receipt };
}

test('moves a receipt to a free table', async () => {
  const { operator } = await renderOccupiedTable();

  await pressControl('Move');
  await openTable('2');
  await pressControl('Move here');

  expect(await screen.findByRole('heading', { name: 'Table 2' })).toBeOnTheScreen();
  await screen.findByText('Dining room · €4.50 open');
  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 450 }]);
});

test('keeps the source table in the title while the response to a move is pending', async () => {
  const { network } = await renderOccupiedTable();
  network.dropResponses(/transfer/);

  await pressControl('Move');
  await openTable('2');
  await pressControl('Move here');

  await screen.findByLabelText(/^Table 2, €4.50/);
  expect(screen.getByRole('heading', { name: 'Table 8' })).toBeOnTheScreen();
});

test('merges a receipt into the receipt of another table', async () => {
  const { operator } = await renderOccupiedTable();
  operator.createReceipt('t-2', [{ productId: 'tea', qty: 1 }]);

  await pressControl('Move');
  await openTable('2');
  await pressControl('Merge into receipt 1 · €3.00');

  await screen.findByText('Dining room · €7.50 open');
  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 750 }]);
});

test('hides Move when the register lacks the transfer capability', async () => {
  await renderOccupiedTable({ catalog: { ...createBasicCatalog('en'), capabilities: [] } });

  expect(screen.queryByRole('button', { name: 'Move' })).toBeNull();
});

test('disables the payment methods while another device holds the lock', async () => {
  const { connectOtherDevice, receipt } = await renderOccupiedTable();

  (await connectOtherDevice()).actions.openPayment(receipt.id);

  await screen.findByText('Bar phone is taking the payment');
  expect(screen.getByRole('button', { name: 'Cash' })).toBeDisabled();
});

test('offers New receipt on an occupied table', async () => {
  await renderOccupiedTable();

  await pressControl('New receipt');

  expect(await screen.findByLabelText('Show receipt, €0.00')).toBeOnTheScreen();
});

test('says to ask the device whose lock has expired', async () => {
  const registerClock = { ...systemClock };
  const { connectOtherDevice, receipt } = await renderOccupiedTable({ registerClock });
  (await connectOtherDevice()).actions.openPayment(receipt.id);
  await screen.findByText('Bar phone is taking the payment');

  registerClock.getTimeMs = () => Date.now() + 121_000;

  expect(await screen.findByText('Bar phone started a payment')).toBeOnTheScreen();
});
