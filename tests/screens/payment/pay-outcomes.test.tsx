import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { getFinishButton, renderPay } from '@tests/support/pay-driver';
import { openTable, pressControl } from '@tests/support/user';

async function renderUnknownOutcome() {
  const app = await renderPay('€23.40', 'Debit');
  app.network.disableLinkAfter(/\/payment$/);
  await pressControl('Finish · €23.40');
  await screen.findByText('Checking the payment');
  return app;
}

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

test('replaces Finish with a disabled button until the register responds', async () => {
  const { network } = await renderPay('€23.40', 'Debit');
  network.deferRequests(/\/payment$/);

  await pressControl('Finish · €23.40');

  expect(screen.getByRole('button', { name: 'Waiting for the register' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^Finish/ })).not.toBeOnTheScreen();
});

test('returns to Rooms with the success haptic', async () => {
  const { services } = await renderPay('€23.40', 'Debit');

  await pressControl('Finish · €23.40');

  await screen.findByText('Table 2 is paid');
  expect(services.playHaptic.mock.calls).toEqual([['success']]);
});

test('never reports its own payment as made on another device', async () => {
  await renderPay('€23.40', 'Debit');

  await pressControl('Finish · €23.40');

  await screen.findByText('Table 2 is paid');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalledWith(
    'This receipt has already been paid.',
    { queue: true },
  );
});

test('lists the parts while the outcome is unknown', async () => {
  await renderUnknownOutcome();

  expect(screen.getByLabelText('Debit €23.40')).toBeOnTheScreen();
});

test('returns to Rooms when an unknown outcome resolves to paid', async () => {
  const { network } = await renderUnknownOutcome();

  network.setLinkEnabled(true);

  expect(await screen.findByText('Table 2 is paid')).toBeOnTheScreen();
});

test('disables Finish and keeps the parts while offline', async () => {
  const { network } = await renderPay('€23.40', 'Debit');

  network.setLinkEnabled(false);

  await screen.findByText('No connection to the register');
  expect(getFinishButton()).toBeDisabled();
  expect(screen.getByLabelText('Amount €23.40')).toBeOnTheScreen();
});

test('keeps the parts and shows the remaining amount when the total increases', async () => {
  const { operator, receipt } = await renderPay('€20.00', 'Debit');

  operator.addItems(receipt.id, [{ productId: 'lager', qty: 1 }]);

  expect(await screen.findByText('Changed on another device')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount €20.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remaining €4.50')).toBeOnTheScreen();
  expect(getFinishButton()).toBeDisabled();
});

test('keeps a card part and shows the excess when the total decreases', async () => {
  const { operator, receipt } = await renderPay('€20.00', 'Debit');

  operator.reduceLine(receipt.id, receipt.lines[0].id, 1);

  expect(await screen.findByLabelText('Too much €5.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount €20.00')).toBeOnTheScreen();
  expect(getFinishButton()).toBeDisabled();
});

test('names the refund when the receipt is paid remotely', async () => {
  const { operator, receipt } = await renderPay('€23.40', 'Debit');

  operator.payReceipt(receipt.id);

  expect(await screen.findByText('This receipt has already been paid.')).toBeOnTheScreen();
  expect(await screen.findByText(/^Refund €23.40 if the guest has paid/)).toBeOnTheScreen();
});

test('shows no earlier result after a later one has been cleared', async () => {
  const { operator } = await renderPay('€23.40', 'Cash');
  operator.createReceipt('t-3', [{ productId: 'lager', qty: 1 }]);
  await pressControl('€50 €26.60 back');
  await pressControl('Finish · €23.40');
  await screen.findByText('Table 2 is paid');
  await act(() => router.navigate('/table/t-3'));
  await pressControl('Debit');
  await pressControl('Finish · €4.50');
  await screen.findByText('Table 3 is paid');

  await openTable('4');
  await pressControl('Back');

  await screen.findByRole('button', { name: 'Table 2, Free' });
  expect(screen.queryByText(/is paid$/)).not.toBeOnTheScreen();
});
