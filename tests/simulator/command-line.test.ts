import { parseSimulatorArguments } from '@dev/simulator/command-line';

test.each([
  [[], 'Garden'],
  [['--language', 'de'], 'Biergarten'],
])('serves for the arguments %j a room named %s', (args, expectedName) => {
  const { rooms } = parseSimulatorArguments(args).register.operator.getCatalog();

  expect(rooms.find(({ id }) => id === 'garden').name).toBe(expectedName);
});

test('binds to loopback by default', () => {
  expect(parseSimulatorArguments([])).toMatchObject({ host: '127.0.0.1', port: 8470 });
});

test.each([
  [['--language', 'fr'], '--language must be en or de, received fr'],
  [['--host', 'register'], '--host must be 127.0.0.1 or 0.0.0.0, received register'],
])('rejects the arguments %j', (args, expectedMessage) => {
  expect(() => parseSimulatorArguments(args)).toThrow(expectedMessage);
});
