import { parseOptions } from './options';

test('parses a seed range and a worker count', () => {
  const args = ['--first-seed', '0', '--seed-count', '25', '--worker-count', '2'];

  expect(parseOptions(args)).toEqual({ firstSeed: 0, seedCount: 25, workerCount: 2 });
});

test.each([
  [['--seed-count', '0'], '--seed-count must be an integer from 1 to 4294967296, received "0"'],
  [['--first-seed', '1.5'], '--first-seed must be an integer from 0 to 4294967296, received "1.5"'],
  [['--first-seed', '4294967297'], 'received "4294967297"'],
  [['--worker-count', '0'], '--worker-count must be an integer from 1'],
  [['--first-seed'], 'argument missing'],
  [['--seeds', '3'], "Unknown option '--seeds'"],
])('rejects the arguments %j', (args, message) => {
  expect(() => parseOptions(args)).toThrow(message);
});
