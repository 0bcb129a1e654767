import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@tests/support/render-app';
import { openTab, longPressControl, pressControl, typeText } from '@tests/support/user';

async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

test('renames the device on the register', async () => {
  const { operator } = await renderSettings();

  await pressControl(/^Label/);
  await typeText('Label', '  Terrace  ');
  await pressControl('Save');

  await screen.findByText('Terrace');
  await waitFor(() => expect(operator.listDevices()).toMatchObject([{ deviceLabel: 'Terrace' }]));
});

test('keeps the screen on after a restart', async () => {
  const { services, restartApp } = await renderSettings();
  await fireEvent(await screen.findByLabelText('Keep screen on'), 'valueChange', true);
  services.setKeepScreenOn.mockClear();

  await restartApp();

  expect(services.setKeepScreenOn).toHaveBeenLastCalledWith(true);
});

test('shows Connect after a confirmed Disconnect', async () => {
  await renderSettings();

  await pressControl('Disconnect');
  await pressControl('Disconnect now');

  expect(await screen.findByText('Connect to your register')).toBeOnTheScreen();
});

test('names the unsent items that Disconnect would delete', async () => {
  const { restartApp } = await renderApp();
  await longPressControl('Table 2, Free');
  await pressControl(/^Lager 0.5 L/);
  await restartApp();

  await openTab('Settings');
  await pressControl('Disconnect');

  expect(await screen.findByText('This will be lost')).toBeOnTheScreen();
  expect(screen.getByText('Table 2: 1× Lager 0.5 L not sent')).toBeOnTheScreen();
});

test('returns to Rooms when pairing again is cancelled', async () => {
  await renderSettings();

  await pressControl('Pair again');
  await pressControl('Cancel');

  expect(await screen.findByRole('button', { name: 'Table 1, Free' })).toBeOnTheScreen();
});

test('shows the privacy page', async () => {
  await renderSettings();

  await pressControl(/^Privacy/);

  expect(await screen.findByText('Kept on this device')).toBeOnTheScreen();
});
