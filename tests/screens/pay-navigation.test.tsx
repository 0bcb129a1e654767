import { screen, waitFor } from '@testing-library/react-native';
import { performSystemBack } from '@tests/support/order-driver';
import { getFinishButton, renderPay, renderTable } from '@tests/support/pay-driver';
import { pressControl } from '@tests/support/user';

function waitForLockOwner({ operator, receipt }, deviceLabel) {
  return waitFor(() => expect(operator.getReceipt(receipt.id).lock?.deviceLabel).toBe(deviceLabel));
}

/** The other device's lock request overtakes this device's. */
async function renderLockedPay() {
  const app = await renderTable('€23.40');
  const otherDevice = await app.connectOtherDevice();
  const releaseRequests = app.network.deferRequests(/locks/);
  await pressControl('Debit');
  await screen.findByText('Amount due');
  otherDevice.actions.openPayment(app.receipt.id);
  releaseRequests();
  await screen.findByText('Bar phone is taking the payment');
  return { ...app, otherDevice };
}

test('holds the lock from entering Pay until leaving it', async () => {
  const app = await renderPay('€23.40', 'Cash');
  await waitForLockOwner(app, 'Garden phone');

  await pressControl('Back');

  await waitForLockOwner(app, undefined);
});

test('finishes while the lock request is still in flight', async () => {
  const { network } = await renderTable('€23.40');
  network.deferRequests(/locks/);

  await pressControl('Debit');
  await pressControl('Finish · €23.40');

  expect(await screen.findByText('Table 2 is paid')).toBeOnTheScreen();
});

test('disables Finish while another device holds the lock', async () => {
  await renderLockedPay();

  expect(getFinishButton()).toBeDisabled();
});

test('takes the lock once the other device releases it', async () => {
  const app = await renderLockedPay();

  app.otherDevice.actions.closePayment(app.receipt.id);

  await waitForLockOwner(app, 'Garden phone');
});

test('shows the guest the lines and the total, marked as no receipt', async () => {
  await renderPay('€23.40', 'Debit');

  await pressControl('Show guest');

  expect(await screen.findByText('This is not a receipt')).toBeOnTheScreen();
  expect(screen.getByText('Wiener Schnitzel')).toBeOnTheScreen();
  expect(screen.getByText('€23.40')).toBeOnTheScreen();
});

test('keeps the lock and the parts during Show guest', async () => {
  const { network } = await renderPay('€23.40', 'Cash');
  await pressControl('Show guest');
  await screen.findByText('This is not a receipt');

  await pressControl('Back');

  expect(await screen.findByLabelText('Remove Cash €23.40')).toBeOnTheScreen();
  expect(network.requests).not.toContainEqual(expect.stringMatching(/^DELETE/));
});

test('asks before leaving with a card part, and can stay', async () => {
  await renderPay('€23.40', 'Debit');

  await pressControl('Back');
  await screen.findByText('€23.40 by card is not booked on the register yet.');
  await pressControl('Stay and finish');

  expect(getFinishButton()).toBeEnabled();
});

test('asks on the Android back button and the iOS swipe too', async () => {
  await renderPay('€23.40', 'Debit');

  await performSystemBack();

  expect(await screen.findByText('Has the card been charged?')).toBeOnTheScreen();
});

test('forgets an untouched cash part on leaving', async () => {
  await renderPay('€23.40', 'Cash');
  await pressControl('Back');
  await screen.findByText('Pay with');

  await pressControl('Debit');

  expect(await screen.findByLabelText('Remove Debit €23.40')).toBeOnTheScreen();
});

test('keeps an untouched cash part on leaving without a connection', async () => {
  const { setForeground } = await renderPay('€23.40', 'Cash');
  await setForeground(false);
  await pressControl('Back');
  await screen.findByText('Pay with');
  await setForeground(true);

  await pressControl('Debit');

  expect(await screen.findByLabelText('Remove Cash €23.40')).toBeOnTheScreen();
});

test('restores a charged card part instead of prefilling another method', async () => {
  await renderPay('€23.40', 'Debit');
  await pressControl('Back');
  await pressControl('Charged, finish later');
  await screen.findByText('Pay with');

  await pressControl('Cash');

  expect(await screen.findByLabelText('Remove Debit €23.40')).toBeOnTheScreen();
});

test('removes a card part that was not charged', async () => {
  await renderPay('€23.40', 'Debit');
  await pressControl('Back');
  await pressControl('Not charged, remove it');
  await screen.findByText('Pay with');

  await pressControl('Cash');

  expect(await screen.findByLabelText('Remove Cash €23.40')).toBeOnTheScreen();
});

test('leaves without asking when the register revokes the device', async () => {
  const { operator } = await renderPay('€23.40', 'Debit');

  operator.revokeDevice(operator.listDevices()[0].deviceId);

  expect(await screen.findByRole('button', { name: 'Manual' })).toBeOnTheScreen();
});
