import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

const MAX_VALUE = 2 ** 32;

function parseInteger(values, optionName, min) {
  const text = values[optionName];
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= MAX_VALUE) return Number(text);
  throw new Error(
    `--${optionName} must be an integer from ${min} to ${MAX_VALUE}, received "${text}"`,
  );
}

/** Throws if `args` has an unknown option or an invalid value. */
export function parseOptions(args) {
  const { values } = parseArgs({
    args,
    options: {
      'first-seed': { type: 'string', default: '1' },
      'seed-count': { type: 'string', default: '100' },
      'worker-count': { type: 'string', default: String(availableParallelism()) },
    },
  });
  return {
    firstSeed: parseInteger(values, 'first-seed', 0),
    seedCount: parseInteger(values, 'seed-count', 1),
    workerCount: parseInteger(values, 'worker-count', 1),
  };
}
