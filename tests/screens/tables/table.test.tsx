import { fireEvent, screen } from '@testing-library/react-native';
import { systemClock } from '@/platform/clock';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressMenuItem } from '@tests/support/user';

async function renderOccupiedTable(options) {
  const app = await renderApp(options);
  const receipt = app.operator.createReceipt('t-8', [{ productId: 'lager', qty: 1 }]);
  await openTable('8');
  await screen.findByRole('button', { name: /^Receipt 1/ });
  return { ...app, receipt };
}

test('disables the payment methods while another device holds the lock', async () => {
  const { connectOtherDevice, receipt } = await renderOccupiedTable();

  (await connectOtherDevice()).actions.openPayment(receipt.id);

  await screen.findByText('Bar phone is taking the payment');
  expect(screen.getByRole('button', { name: 'Cash' })).toBeDisabled();
});

test('offers New receipt on an occupied table', async () => {
  await renderOccupiedTable();

  await pressMenuItem('New receipt');

  expect(await screen.findByRole('button', { name: 'Show receipt €0.00' })).toBeOnTheScreen();
});

test('warns about a device whose lock has expired', async () => {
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
