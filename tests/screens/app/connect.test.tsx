import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePermission } from '@dev/fakes/fake-permission';
import { renderApp } from '@tests/support/render-app';
import { pressControl, typeText, repeatInEachFrame } from '@tests/support/user';

async function renderScanner(services) {
  const app = await renderApp({ isPaired: false, services });
  await screen.findByLabelText('Camera viewfinder');
  const target = {
    host: '127.0.0.1',
    port: app.simulator.port,
    code: app.operator.createPairingCode(),
  };
  return {
    ...app,
    scanTarget: (overrides) => app.scanCode(JSON.stringify({ ...target, ...overrides })),
  };
}

test('starts the camera only after the waiter asks for it', async () => {
  await renderApp({
    isPaired: false,
    services: { cameraPermission: createFakePermission('undetermined') },
  });
  expect(screen.queryByLabelText('Camera viewfinder')).not.toBeOnTheScreen();

  await pressControl('Scan with the camera');

  expect(await screen.findByLabelText('Camera viewfinder')).toBeOnTheScreen();
});

test('stops the camera while manual entry covers it', async () => {
  await renderScanner();

  await pressControl('Manual');

  await screen.findByLabelText('Host');
  expect(screen.queryByLabelText('Camera viewfinder', { includeHiddenElements: true })).toBeNull();
});

test('rechecks a denied camera permission on return from the system settings', async () => {
  const cameraPermission = { getStatus: jest.fn().mockResolvedValue('denied') };
  const { setForeground } = await renderApp({ isPaired: false, services: { cameraPermission } });
  await screen.findByLabelText('Host');
  await pressControl('Open settings');

  cameraPermission.getStatus.mockResolvedValue('granted');
  await setForeground(true);

  await waitFor(() => expect(screen.queryByText('Camera access is off')).toBeNull());
});

test('keeps scanning after a QR code that is not from a register', async () => {
  const { scanCode, scanTarget } = await renderScanner();

  await scanCode('WIFI:S:Inn;;');
  await screen.findByText('This is not a register code');
  await scanTarget();

  expect(await screen.findByRole('heading', { name: 'Tables' })).toBeOnTheScreen();
});

test('sends one pairing request when the camera reports a code 30 times', async () => {
  const { scanTarget, network } = await renderScanner();

  await repeatInEachFrame(async () => {
    await scanTarget({ code: '0' });
    await screen.findByText('This code is wrong or already used');
  });

  expect(network.requests).toEqual(['GET /api/v1/status', 'POST /api/v2/envelope']);
});

test('pairs on retry once the plugin is on', async () => {
  const { scanTarget, operator } = await renderScanner();
  operator.setSwitches({ isPluginEnabled: false });
  await scanTarget();
  await screen.findByText('The mobile plugin is off');

  operator.setSwitches({ isPluginEnabled: true });
  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Tables' })).toBeOnTheScreen();
});

test('names an unreachable register', async () => {
  const { scanTarget, network } = await renderScanner();
  network.setLinkEnabled(false);

  await scanTarget();

  expect(await screen.findByText('The register is unreachable')).toBeOnTheScreen();
});

test('links to the system settings when local network access is denied', async () => {
  const { scanTarget, services } = await renderScanner({
    localNetworkPermission: createFakePermission('denied'),
  });

  await scanTarget();
  await screen.findByText('Local network access is off');
  await pressControl('Open settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('refuses a typed public host without creating a client', async () => {
  const createHttpClient = jest.fn();
  await renderScanner({ createHttpClient });

  await pressControl('Manual');
  await typeText('Host', '8.8.8.8');
  await typeText('Pairing code', '7KQ4M2XD9HTBW3RC');
  await pressControl('Connect');

  expect(await screen.findByText(/^This is not a local address/)).toBeOnTheScreen();
  expect(createHttpClient).not.toHaveBeenCalled();
});

test('groups the pairing code while it is typed', async () => {
  await renderScanner();

  await pressControl('Manual');
  await typeText('Pairing code', '7kq4m2xd9');

  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('7KQ4-M2XD-9');
});

test('pairs with a pasted code in lower case with spaces', async () => {
  const { simulator, operator } = await renderScanner();
  const pastedText = ` ${operator.createPairingCode().toLowerCase().replace(/..../g, '$& ')}\n`;

  await pressControl('Manual');
  await typeText('Host', `127.0.0.1:${simulator.port}`);
  await userEvent.paste(screen.getByLabelText('Pairing code'), pastedText);
  await pressControl('Connect');

  expect(await screen.findByLabelText('Connection: Live')).toBeOnTheScreen();
});

test('refuses an incomplete code without a request', async () => {
  const { network } = await renderScanner();

  await pressControl('Manual');
  await typeText('Host', '127.0.0.1');
  await typeText('Pairing code', '7KQ4-M2XD');
  await pressControl('Connect');

  expect(await screen.findByText(/^The code must have 16 characters/)).toBeOnTheScreen();
  expect(network.requests).toEqual([]);
});

test('plays the error haptic for an invalid form', async () => {
  const { services } = await renderScanner();

  await pressControl('Manual');
  await pressControl('Connect');

  await screen.findByText('Enter the address that the register shows.');
  expect(services.playHaptic).toHaveBeenCalledWith('error');
});

test('opens Rooms after a restart without pairing again', async () => {
  const { scanTarget, restartApp } = await renderScanner();
  await scanTarget();
  await screen.findByRole('heading', { name: 'Tables' });

  await restartApp();

  expect(await screen.findByLabelText('Connection: Live')).toBeOnTheScreen();
});

test('returns to Connect when the register revokes the device', async () => {
  const { operator } = await renderApp();

  operator.revokeDevice(operator.listDevices()[0].deviceId);

  expect(await screen.findByText('This device was removed at the register')).toBeOnTheScreen();
});
