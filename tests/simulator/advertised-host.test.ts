import { selectAdvertisedHost } from '@dev/simulator/advertised-host';

test.each([
  ['127.0.0.1', ['192.168.1.20'], '127.0.0.1'],
  ['0.0.0.0', ['127.0.0.1', 'fe80::1', '10.0.0.5'], '10.0.0.5'],
  ['0.0.0.0', ['172.17.0.1', '10.8.0.2', '192.168.1.20'], '192.168.1.20'],
  ['0.0.0.0', ['203.0.113.7', '172.32.0.1'], '127.0.0.1'],
])('bound to %s with the addresses %j, advertises %s', (boundHost, addresses, expectedHost) => {
  const interfaces = { eth0: addresses.map((address) => ({ address })) };

  expect(selectAdvertisedHost(boundHost, interfaces)).toBe(expectedHost);
});
