import { screen, waitFor } from '@testing-library/react-native';
import { addLager, renderAddItems, renderReceipt } from '@tests/support/order-driver';
import { openTable, pressControl, pressMenuItem } from '@tests/support/user';

/** Receipt of table 2, with 2 sent burgers and a second device. */
async function renderBurgers() {
  const app = await renderReceipt([{ productId: 'burger', qty: 2 }]);
  const { actions } = await app.connectOtherDevice();
  const receipt = app.operator.getReceipt(app.receiptId);
  return {
    ...app,
    receipt,
    moveRemotely: () => actions.transferReceipt(receipt, 't-8'),
    mergeRemotely: () =>
      actions.mergeReceipts(
        receipt,
        app.operator.createReceipt('t-8', [{ productId: 'tea', qty: 1 }]),
      ),
  };
}

test('says that a burger is already taken back', async () => {
  const { operator, receipt } = await renderBurgers();
  await pressControl(/^2× Burger/);
  await pressControl('Decrease');
  await pressControl(/^Save/);

  operator.reduceLine(receipt.id, receipt.lines[0].id, 1);

  expect(await screen.findByText('Already taken back: 1× Burger')).toBeOnTheScreen();
});

test('says where another device has moved the receipt', async () => {
  const { moveRemotely } = await renderBurgers();
  await pressControl('One more Burger');

  void moveRemotely();

  expect(await screen.findByText('Moved to Table 8')).toBeOnTheScreen();
});

test('names three new lines, and counts the rest', async () => {
  const { operator, receipt } = await renderBurgers();
  await pressControl('One more Burger');

  const productIds = ['tea', 'cola', 'espresso', 'lager', 'pretzel'];
  operator.addItems(
    receipt.id,
    productIds.map((productId) => ({ productId, qty: 1 })),
  );

  expect(await screen.findByText('New: 1× Tea, 1× Cola, 1× Espresso and 2 more')).toBeOnTheScreen();
});

test('follows the draft to the target of a merge, and sends it there', async () => {
  const { operator, mergeRemotely } = await renderBurgers();
  await pressControl('One more Burger');

  void mergeRemotely();
  await screen.findByText(/^Merged into a receipt on Table 8\sNew: 1×\sTea$/);
  await pressControl('Send my 1 item');

  await waitFor(() =>
    expect(operator.listReceipts()).toMatchObject([{ tableId: 't-8', totalCents: 3900 }]),
  );
});

test('names the target of a merge on a receipt without a draft', async () => {
  const { mergeRemotely } = await renderBurgers();

  void mergeRemotely();

  expect(await screen.findByText('Merged into a receipt on Table 8')).toBeOnTheScreen();
});

test('adds the items to the order that another device has started on the free table', async () => {
  const { operator } = await renderAddItems();
  await addLager();

  operator.createReceipt('t-2', [{ productId: 'tea', qty: 1 }]);
  await screen.findByText('This table already has an order: 1× Tea');
  await pressControl('Add to it');
  await pressControl('Send 1 item');

  await waitFor(() => expect(operator.listReceipts()).toMatchObject([{ totalCents: 750 }]));
});

test('names a removed line on Split', async () => {
  const { operator, receiptId } = await renderReceipt([
    { productId: 'burger', qty: 2 },
    { productId: 'cola', qty: 1 },
  ]);
  await pressControl('Split');
  await screen.findByRole('button', { name: 'Confirm' });

  operator.reduceLine(receiptId, operator.getReceipt(receiptId).lines[1].id, 1);

  expect(await screen.findByText('Already removed: 1× Cola')).toBeOnTheScreen();
});

test('says on Move that another device has moved the receipt', async () => {
  const { moveRemotely } = await renderBurgers();
  await pressControl('Back');
  await pressMenuItem('Move');

  void moveRemotely();

  expect(await screen.findByText('Moved to Table 8')).toBeOnTheScreen();
});

describe('with unsent items after a restart', () => {
  async function restartApp(app) {
    await app.restartApp();
    await screen.findByText('Live');
  }

  async function moveToTable8() {
    await openTable('2');
    await pressMenuItem('Move');
    await openTable('8');
    await pressControl('Move here');
    await screen.findByRole('heading', { name: 'Table 8' });
  }

  test('Move takes them along, unsent', async () => {
    const app = await renderBurgers();
    await pressControl('One more Burger');
    await restartApp(app);

    await moveToTable8();

    expect(await screen.findByText('1 item not sent')).toBeOnTheScreen();
    expect(app.operator.listReceipts()).toMatchObject([{ tableId: 't-8', totalCents: 2400 }]);
  });

  test('Move takes along a receipt that was never sent', async () => {
    const app = await renderAddItems();
    await addLager();
    await restartApp(app);

    await moveToTable8();

    expect(await screen.findByText('1 item not sent')).toBeOnTheScreen();
    expect(app.operator.listReceipts()).toEqual([]);
  });

  test('the toast on Rooms names the change and the table of the draft', async () => {
    const app = await renderBurgers();
    await pressControl('One more Burger');
    await restartApp(app);

    void app.moveRemotely();

    expect(await screen.findByText('Table 2: Moved to Table 8')).toBeOnTheScreen();
  });
});
