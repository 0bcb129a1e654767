import { selectAdvertisedHost } from '@dev/simulator/advertised-host';
import { createPhoneServerCommand } from '../../scripts/expo-command';

const WIFI_INTERFACES = { wlan0: [{ address: '192.168.1.20' }] };

test.each([
  ['with --localhost', '127.0.0.1', WIFI_INTERFACES],
  ['without a network', '0.0.0.0', { lo: [{ address: '127.0.0.1' }] }],
])('runs the Expo CLI offline on loopback %s', (_condition, boundHost, interfaces) => {
  const host = selectAdvertisedHost(boundHost, interfaces);

  expect(createPhoneServerCommand(host, 8081)).toMatchObject({
    command: 'expo start --go --port 8081 --localhost',
    env: { EXPO_OFFLINE: '1' },
  });
});

test('advertises the Wi-Fi address to Expo Go', () => {
  expect(createPhoneServerCommand('192.168.1.20', 8081)).toMatchObject({
    command: 'expo start --go --port 8081 --lan',
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: '192.168.1.20' },
  });
});

test('runs the Expo CLI online on the Wi-Fi, so that it stays signed in', () => {
  expect(createPhoneServerCommand('192.168.1.20', 8081).env).not.toHaveProperty('EXPO_OFFLINE');
});
