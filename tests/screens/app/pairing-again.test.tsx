import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderSampleMenu } from '@tests/support/menu-driver';
import { renderReceipt } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { openTab, longPressControl, pressControl, typeText } from '@tests/support/user';

/** Opens Connect on a revoked phone that has two unsent Lagers. */
async function renderRevokedWithDraft() {
  const app = await renderApp();
  await longPressControl('Table 2, Free');
  await pressControl(/^Lager 0.5 L/);
  await pressControl(/^Lager 0.5 L/);
  app.operator.revokeDevice(app.operator.listDevices()[0].deviceId);
  await screen.findByText('This device was removed at the register');
  return app;
}

async function submitManualForm({ simulator, operator }) {
  await pressControl('Manual');
  await typeText('Host', `127.0.0.1:${simulator.port}`);
  await typeText('Pairing code', operator.createPairingCode());
  await pressControl('Connect');
}

test('lists the unsent items before the demo hides them', async () => {
  const { restartApp } = await renderRevokedWithDraft();
  await restartApp();

  await pressControl('Try the demo');

  expect(await screen.findByText('2× Lager 0.5 L not sent')).toBeOnTheScreen();
});

test('names the data of the previous register before Disconnect deletes it', async () => {
  await renderRevokedWithDraft();
  await pressControl('Try the demo');
  await pressControl('Switch anyway');

  await openTab('Settings');
  await pressControl('Disconnect');

  expect(
    await screen.findByText('Unsent items or payments for another register'),
  ).toBeOnTheScreen();
});

test('says to remove the device at the register on Disconnect while offline', async () => {
  const { network } = await renderApp();
  network.setLinkEnabled(false);
  await screen.findByText('No connection to the register');

  await openTab('Settings');
  await pressControl('Disconnect');

  expect(await screen.findByText(/Remove this device at the register too/)).toBeOnTheScreen();
});

test('lists an unprinted receipt on Disconnect', async () => {
  const { operator } = await renderReceipt([{ productId: 'cola', qty: 1 }]);
  operator.setSwitches({ hasPaper: false });
  await pressControl('Pay');
  await pressControl('Cash');
  await pressControl(/^Finish/);
  await screen.findByText('Table 2 is paid');

  await openTab('Settings');
  await pressControl('Disconnect');

  expect(await screen.findByText(/^Table 2: Receipt R-0001 not printed/)).toBeOnTheScreen();
});

test('lists an unsent item with its options on Disconnect', async () => {
  const { restartApp } = await renderSampleMenu('Beer');
  await pressControl(/^Lager 0.3 L,/);
  await restartApp();

  await openTab('Settings');
  await pressControl('Disconnect');

  expect(await screen.findByText('Table 2: 1× Lager · 0.3 L not sent')).toBeOnTheScreen();
});

test('opens the demo after Back has cancelled a slow pairing', async () => {
  const app = await renderApp({ isPaired: false });
  app.network.deferRequests(/status/);
  await submitManualForm(app);

  await pressControl('Back');
  await pressControl('Try the demo');

  expect(await screen.findByLabelText('Connection: Demo')).toBeOnTheScreen();
});

test('pairs when the app becomes active after the register was unreachable', async () => {
  const app = await renderApp({ isPaired: false });
  app.network.setLinkEnabled(false);
  await submitManualForm(app);
  await screen.findByText('The register is unreachable');

  app.network.setLinkEnabled(true);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.calls.at(-1);
  await act(() => handleChange('active'));

  expect(await screen.findByLabelText('Connection: Live')).toBeOnTheScreen();
});

test('shows the tables once unreadable storage can be read', async () => {
  const { services, restartApp } = await renderApp();
  const getItem = jest.spyOn(services.storage, 'getItem').mockImplementation((key) => {
    throw new Error(`Cannot read ${key}`);
  });
  await restartApp();
  await screen.findByText('Saved data cannot be read yet');

  getItem.mockRestore();

  expect(await screen.findByRole('button', { name: 'Table 1, Free' })).toBeOnTheScreen();
});
