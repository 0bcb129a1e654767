import { isOperatorRequest } from '@dev/simulator/operator-guard';

const LOOPBACK_REQUEST = { remoteAddress: '127.0.0.1', host: 'localhost:8470' };

test.each([
  {},
  { remoteAddress: '::ffff:127.0.0.1' },
  { remoteAddress: '::1', host: '[::1]:8470' },
  { origin: 'http://localhost:8470' },
])('accepts a loopback request with %j', (fields) => {
  expect(isOperatorRequest({ ...LOOPBACK_REQUEST, ...fields })).toBe(true);
});

test.each([
  { remoteAddress: '192.168.1.30' },
  { remoteAddress: undefined },
  { host: 'localhost.example.com:8470' },
  { origin: 'https://example.com' },
  { origin: 'http://localhost:8081' },
  { origin: 'null' },
])('refuses a request with %j', (fields) => {
  expect(isOperatorRequest({ ...LOOPBACK_REQUEST, ...fields })).toBe(false);
});
