import { screen, waitFor } from '@testing-library/react-native';
import { renderReceipt } from '@tests/support/order-driver';
import { getFinishButton, renderPay, renderTable, waitForPay } from '@tests/support/pay-driver';
import { pressControl } from '@tests/support/user';

function waitForLockOwner({ operator, receipt }, deviceLabel) {
  return waitFor(() => expect(operator.getReceipt(receipt.id).lock?.deviceLabel).toBe(deviceLabel));
}

/** Defers this device's lock request until the other device has acquired the lock. */
async function renderLockedPay() {
  const app = await renderTable('€23.40');
  const otherDevice = await app.connectOtherDevice();
  const releaseRequests = app.network.deferRequests(/locks|unbooked/);
  await pressControl('Debit');
  await waitForPay();
  otherDevice.actions.openPayment(app.receipt.id);
  releaseRequests();
  await screen.findByText('Bar phone is taking the payment');
  return { ...app, otherDevice };
}

test('holds the lock from entering Pay until exiting it', async () => {
  const app = await renderPay('€23.40', 'Cash');
  await waitForLockOwner(app, 'Garden phone');

  await pressControl('Back');
  await pressControl('No, remove it');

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

test('shows no amount to charge while another device holds the lock', async () => {
  await renderLockedPay();

  expect(screen.queryByText('Card terminal')).not.toBeOnTheScreen();
});

test('offers no tip keys while another device holds the lock', async () => {
  await renderLockedPay();

  expect(screen.queryByText('Guest pays')).not.toBeOnTheScreen();
});

test('disables Show guest while another device holds the lock', async () => {
  await renderLockedPay();

  expect(screen.getByRole('button', { name: 'Show guest' })).toBeDisabled();
});

test('acquires the lock once the other device releases it', async () => {
  const app = await renderLockedPay();

  app.otherDevice.actions.closePayment(app.receipt.id);

  await waitForLockOwner(app, 'Garden phone');
});

test('shows the guest the lines and the total, marked as no receipt', async () => {
  await renderPay('€23.40', 'Debit');

  await pressControl('Show guest');

  expect(await screen.findByText('This is not a receipt')).toBeOnTheScreen();
  expect(screen.getByText('1× Wiener Schnitzel')).toBeOnTheScreen();
  expect(screen.getByLabelText('To pay €23.40')).toBeOnTheScreen();
});

test('keeps the lock and the parts during Show guest', async () => {
  const { network } = await renderPay('€23.40', 'Cash');
  await pressControl('Show guest');
  await screen.findByText('This is not a receipt');

  await pressControl('Close');

  expect(await screen.findByLabelText('Remove Cash €23.40')).toBeOnTheScreen();
  expect(network.requests).not.toContainEqual(expect.stringMatching(/^DELETE/));
});

test('exits without a confirmation when the register revokes the device', async () => {
  const { operator } = await renderPay('€23.40', 'Debit');

  operator.revokeDevice(operator.listDevices()[0].deviceId);

  expect(await screen.findByRole('button', { name: 'Manual' })).toBeOnTheScreen();
});

test('opens only the last of Pay and Split that are pressed during a slow Send', async () => {
  const { network } = await renderReceipt([{ productId: 'cola', qty: 1 }]);
  await pressControl('One more Cola');
  const releaseRequests = network.deferRequests(/lines$/);
  await pressControl('Pay');
  await pressControl('Split');

  releaseRequests();

  await screen.findByText('This receipt');
  expect(network.requests).not.toContainEqual(expect.stringContaining('/locks/'));
});
