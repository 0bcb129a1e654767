import { fireEvent, screen } from '@testing-library/react-native';
import { systemClock } from '@/platform/clock';
import { createBasicCatalog } from '@tests/support/basic-register';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressControl, pressMenuItem } from '@tests/support/user';

async function renderOccupiedTable(options) {
  const app = await renderApp(options);
  const receipt = app.operator.createReceipt('t-8', [{ productId: 'lager', qty: 1 }]);
  await openTable('8');
  await screen.findByRole('button', { name: /^Receipt 1/ });
  return { ...app, receipt };
}

test('moves a receipt to a free table', async () => {
  const { operator } = await renderOccupiedTable();

  await pressMenuItem('Move');
  await openTable('2');
  await pressControl('Move here');

  expect(await screen.findByRole('heading', { name: 'Table 2' })).toBeOnTheScreen();
  await screen.findByRole('button', { name: /^Receipt 1.*€4.50$/ });
  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 450 }]);
});

test('keeps the source table in the title while the response to a move is pending', async () => {
  const { network } = await renderOccupiedTable();
  network.dropResponses(/transfer/);

  await pressMenuItem('Move');
  await openTable('2');
  await pressControl('Move here');

  await screen.findByLabelText(/^Table 2, €4.50/);
  expect(screen.getByRole('heading', { name: 'Table 8' })).toBeOnTheScreen();
});

test('merges a receipt into the receipt of another table', async () => {
  const { operator } = await renderOccupiedTable();
  operator.createReceipt('t-2', [{ productId: 'tea', qty: 1 }]);

  await pressMenuItem('Move');
  await openTable('2');
  await pressControl('Merge into receipt 1 · €3.00');

  await screen.findByRole('button', { name: /^Receipt 1.*€7.50$/ });
  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 750 }]);
});

test('hides Move when the register lacks the transfer capability', async () => {
  await renderOccupiedTable({ catalog: { ...createBasicCatalog('en'), capabilities: [] } });

  await pressControl('More actions');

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

  await pressMenuItem('New receipt');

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

describe('with several receipts', () => {
  /** Receipt n has n colas at €4.00. */
  async function renderReceipts(receiptCount) {
    await renderApp({
      prepareRegister(operator) {
        for (let qty = 1; qty <= receiptCount; qty++) {
          operator.createReceipt('t-2', [{ productId: 'cola', qty }]);
        }
      },
    });
    await openTable('2');
    return screen.findAllByRole('button', { name: 'Pay' });
  }

  test('opens Pay for the receipt of the card', async () => {
    const [, secondPayButton] = await renderReceipts(2);

    await fireEvent.press(secondPayButton, { nativeEvent: { pageX: 0, pageY: 0 } });

    expect(await screen.findByLabelText('Remaining €8.00')).toBeOnTheScreen();
  });

  test('mounts only the visible cards of 60', async () => {
    expect((await renderReceipts(60)).length).toBeLessThan(15);
  });
});
