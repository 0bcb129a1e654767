import { isPrivateHost } from './address';

test.each(['10.0.0.1', '172.16.0.1', '172.31.255.254', '192.168.1.20'])(
  'accepts the private host %s',
  (host) => {
    expect(isPrivateHost(host)).toBe(true);
  },
);

test.each([
  '8.8.8.8',
  '172.32.0.1',
  '010.0.0.1',
  '10.1',
  '0x0a.0.0.1',
  '127.0.0.1',
  '192.168.1.20.example.com',
])('refuses the host %s', (host) => {
  expect(isPrivateHost(host)).toBe(false);
});
