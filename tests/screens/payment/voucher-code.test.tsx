import { screen } from '@testing-library/react-native';
import { createFakePermission } from '@dev/fakes/fake-permission';
import { addLager } from '@tests/support/order-driver';
import { applyVoucher, checkVoucher, renderVoucher } from '@tests/support/pay-driver';
import { renderApp } from '@tests/support/render-app';
import {
  longPressControl,
  openTable,
  pressControl,
  repeatInEachFrame,
  typeText,
} from '@tests/support/user';

test('checks a code once although the camera reports it in every frame', async () => {
  const { scanCode, network } = await renderVoucher('€15.00');
  await screen.findByLabelText('Camera viewfinder');

  await repeatInEachFrame(() => scanCode('GS-10'));

  expect(await screen.findByText('Multi-purpose voucher')).toBeOnTheScreen();
  expect(network.requests.filter((request) => request.endsWith('voucher-check'))).toHaveLength(1);
});

describe('when the camera permission is denied', () => {
  const renderWithoutCamera = () =>
    renderVoucher('€15.00', { services: { cameraPermission: createFakePermission('denied') } });

  test('offers the system settings', async () => {
    await renderWithoutCamera();

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('accepts a typed code', async () => {
    await renderWithoutCamera();

    await checkVoucher('GS-10');

    expect(await screen.findByLabelText('Balance €10.00')).toBeOnTheScreen();
  });
});

test("refuses a code that is applied twice with the register's message", async () => {
  await renderVoucher('€25.00');
  await applyVoucher('GS-10', '€10.00');
  await pressControl('Voucher');

  await checkVoucher('GS-10');

  expect(
    await screen.findByText('This voucher is already part of this payment.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Voucher · €15.00 remaining')).toBeOnTheScreen();
});

test('returns to an empty code for another voucher', async () => {
  await renderVoucher('€15.00');
  await checkVoucher('GS-10');

  await pressControl('Use another voucher');

  expect(await screen.findByLabelText('Voucher code')).toHaveDisplayValue('');
});

test('clears a refusal when the code is edited', async () => {
  await renderVoucher('€15.00');
  await checkVoucher('GS-1');
  await screen.findByText('Voucher not accepted');

  await typeText('Voucher code', 'GS-10');

  expect(screen.queryByText('Voucher not accepted')).not.toBeOnTheScreen();
});

test('offers a retry when the register does not respond', async () => {
  const { operator, network } = await renderVoucher('€15.00');
  const releaseRequests = network.deferRequests(/voucher-check$/);
  await checkVoucher('GS-10');
  await screen.findByText('Checking the voucher');

  operator.setSwitches({ isPluginEnabled: false });
  releaseRequests();

  expect(await screen.findByText(/Tap Check to try again/)).toBeOnTheScreen();
});

test('checks a sample code with one tap in demo mode', async () => {
  await renderApp({ isPaired: false });
  await pressControl('Try the demo');
  await longPressControl('Table 1, Free');
  await addLager();
  await pressControl('Send 1 item');
  await openTable('1');
  await pressControl('Voucher');

  await pressControl('GS-2041-7730 Multi-purpose voucher');

  expect(await screen.findByText('Apply €4.50')).toBeOnTheScreen();
});

test.each([
  ['Enter the code from the voucher.', ' '],
  ['A voucher code has at most 128 characters.', 'X'.repeat(129)],
])('validates the code: %s', async (expectedMessage, code) => {
  await renderVoucher('€15.00');

  await checkVoucher(code);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
