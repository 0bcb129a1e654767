import { startApp } from './start-app';
import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { databaseStorage } from '@/platform/expo/database-storage';
import { startSimulator } from '@dev/simulator/simulator';
import { longPressControl, openTab, pressControl, typeText } from '@tests/support/user';

// The production app accepts only private hosts. Every request goes to loopback instead.
jest.mock('expo/fetch', () => ({
  fetch(urlText, options) {
    const url = new URL(urlText);
    url.hostname = '127.0.0.1';
    return globalThis.nodeFetch(url.href, options);
  },
}));

let simulator;

beforeEach(async () => {
  databaseStorage.listKeys().forEach(databaseStorage.removeItem);
  simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
  await startApp();
});

afterEach(() => simulator.close());

async function restartApp() {
  await screen.unmount();
  await startApp();
}

async function enterPairingCode(host) {
  await pressControl('Manual');
  await typeText('Host', host);
  await typeText('Port', String(simulator.port));
  await typeText('Pairing code', simulator.register.operator.createPairingCode());
  await pressControl('Connect');
}

async function addDarkBeer() {
  await longPressControl('Table 1, Free');
  await pressControl(/^Dark beer 0.3 L,/);
}

test('takes an order in the demo', async () => {
  await pressControl('Try the demo');
  await addDarkBeer();
  await pressControl('Send 1 item');

  expect(await screen.findByRole('button', { name: /^Table 1, €3.80/ })).toBeOnTheScreen();
});

test('overrides the native color scheme only after an appearance is chosen', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await restartApp();
  await pressControl('Try the demo');
  await openTab('Settings');

  await pressControl('Dark', 'radio');

  expect(setColorScheme.mock.calls).toEqual([['auto'], ['dark']]);
});

test('refuses a loopback host, which only the preview accepts', async () => {
  await enterPairingCode('127.0.0.1');

  expect(await screen.findByRole('alert')).toHaveTextContent(/192\.168/);
});

test('sends an order to the register with the pairing from before a restart', async () => {
  await enterPairingCode('192.168.1.20');
  await screen.findByLabelText('Connection: Live');
  await restartApp();

  await addDarkBeer();
  await pressControl('Send 1 item');

  await screen.findByRole('button', { name: /^Table 1, €3.80/ });
  expect(simulator.register.operator.listReceipts()).toMatchObject([{ totalCents: 380 }]);
});

test('keeps an unsent item across a restart', async () => {
  await enterPairingCode('192.168.1.20');
  await addDarkBeer();

  await restartApp();

  expect(await screen.findByRole('button', { name: /^Table 1,.*not sent/i })).toBeOnTheScreen();
});
