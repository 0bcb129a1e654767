import { isPrivateHost } from './address';
import { parseManualInput, parsePairingQr, validateManualInput } from './pairing-input';

function createInput(overrides) {
  return { host: '192.168.1.20', port: '8470', code: '7KQ4M2XD9HTBW3RC', ...overrides };
}

function validateInput(overrides) {
  return validateManualInput(createInput(overrides), isPrivateHost);
}

test.each([
  { host: ' 192.168.1.20 ' },
  { host: '192,168,1,20' },
  { host: '192. 168. 1. 20' },
  { host: 'http://192.168.1.20:8470/', port: '1' },
  { host: 'Http://192.168.1.20' },
  { port: ' 8470 ' },
  { port: '' },
  { code: '7kq4-m2xd-9htb-w3rc' },
])('reads %j as its clean form', (overrides) => {
  expect(parseManualInput(createInput(overrides))).toEqual({
    host: '192.168.1.20',
    port: 8470,
    code: '7KQ4M2XD9HTBW3RC',
  });
});

test.each([' demo ', 'Demo', 'DEMO'])('reads the host "%s" as demo mode', (host) => {
  expect(parseManualInput(createInput({ host })).host).toBe('DEMO');
});

test('needs no port or code in demo mode', () => {
  expect(validateInput({ host: 'demo', port: 'x', code: '' })).toEqual({});
});

test.each([
  ['', 'host_missing'],
  ['8.8.8.8', 'host_not_allowed'],
  ['172.32.0.1', 'host_not_allowed'],
  ['010.0.0.1', 'host_malformed'],
  ['192.168.1.20.example.com', 'host_malformed'],
  ['192.168.1.20:8470@example.com', 'host_malformed'],
  ['192.168.1.20:99999', 'port_invalid'],
])('refuses the host "%s" with %s', (host, expectedError) => {
  expect(validateInput({ host })).toEqual({ host: expectedError });
});

test.each(['0', '65536', '84.70', '0x10', 'abc'])('refuses the port "%s"', (port) => {
  expect(validateInput({ port })).toEqual({ port: 'port_invalid' });
});

test('refuses a blank code', () => {
  expect(validateInput({ code: ' ' })).toEqual({ code: 'code_missing' });
});

test('reads the QR code of a register', () => {
  expect(parsePairingQr('{"host":"192.168.1.20","port":8470,"code":"7KQ4M2XD9HTBW3RC"}')).toEqual({
    host: '192.168.1.20',
    port: 8470,
    code: '7KQ4M2XD9HTBW3RC',
  });
});

test.each([
  'https://example.com/menu',
  'WIFI:S:Inn;T:WPA;P:secret;;',
  '{"host":"10.0.0.1"}',
  'null',
])('does not take %s for a register code', (text) => {
  expect(parsePairingQr(text)).toBeNull();
});
