import { screen } from '@testing-library/react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { createBasicCatalog } from '@tests/support/basic-register';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressControl, pressMenuItem } from '@tests/support/user';

/** Table 8 has one receipt of €4.50. Ends on Table. */
async function renderOccupiedTable(options) {
  const app = await renderApp({
    prepareRegister: (operator) => operator.createReceipt('t-8', [{ productId: 'lager', qty: 1 }]),
    ...options,
  });
  await openTable('8');
  await screen.findByRole('button', { name: /^Receipt 1/ });
  return app;
}

async function chooseTargetTable(tableName) {
  await pressMenuItem('Move');
  await openTable(tableName);
}

test('moves a receipt to a free table', async () => {
  const { operator } = await renderOccupiedTable();

  await chooseTargetTable('2');
  await pressControl('Move here');

  expect(await screen.findByRole('heading', { name: 'Table 2' })).toBeOnTheScreen();
  await screen.findByRole('button', { name: /^Receipt 1.*€4.50$/ });
  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 450 }]);
});

test('keeps the source table in the title while the response to a move is pending', async () => {
  const { network } = await renderOccupiedTable();
  network.dropResponses(/transfer/);

  await chooseTargetTable('2');
  await pressControl('Move here');

  await screen.findByLabelText(/^Table 2, €4.50/);
  expect(screen.getByRole('heading', { name: 'Table 8' })).toBeOnTheScreen();
});

test('merges a receipt into the receipt of another table', async () => {
  const { operator } = await renderOccupiedTable();
  operator.createReceipt('t-2', [{ productId: 'tea', qty: 1 }]);

  await chooseTargetTable('2');
  await pressControl('Merge into receipt 1 · €3.00');

  await screen.findByRole('button', { name: /^Receipt 1.*€7.50$/ });
  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 750 }]);
});

test('offers a named receipt by its name', async () => {
  const { operator, connectOtherDevice } = await renderOccupiedTable({
    catalog: createSampleCatalog('en'),
  });
  const { id } = operator.createReceipt('t-2', [{ productId: 'schnitzel', qty: 1 }]);
  const { actions } = await connectOtherDevice();
  actions.setReceiptName(id, 'Huber');
  await actions.sendDraft(id);

  await chooseTargetTable('2');

  expect(await screen.findByRole('button', { name: 'Merge into Huber · €18.90' })).toBeEnabled();
});

test('hides Move when the register lacks the transfer capability', async () => {
  await renderOccupiedTable({ catalog: { ...createBasicCatalog('en'), capabilities: [] } });

  await pressControl('More actions');

  expect(screen.queryByRole('button', { name: 'Move' })).toBeNull();
});

test('says why Move here is disabled while offline', async () => {
  const { network } = await renderOccupiedTable();
  await chooseTargetTable('2');

  network.setLinkEnabled(false);

  expect(await screen.findByText('Moving needs a connection to the register.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move here' })).toBeDisabled();
});

test('says why Move here is disabled while another device holds the lock', async () => {
  const { operator, connectOtherDevice } = await renderOccupiedTable();
  await chooseTargetTable('2');

  (await connectOtherDevice()).actions.openPayment(operator.listReceipts()[0].id);

  expect(await screen.findByText(/^Another device is taking the payment/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move here' })).toBeDisabled();
});
