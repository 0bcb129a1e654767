import { range } from 'es-toolkit';
import { MAX_CACHE_SIZE, memoizeFormat } from './memoize-format';

function createFormat() {
  const format = jest.fn((unit, { count }) => `${count} ${unit}`);
  return { format, memoized: memoizeFormat(format) };
}

test('formats equal arguments once', () => {
  const { format, memoized } = createFormat();

  memoized('items', { count: 2 });
  memoized('items', { count: 2 });

  expect(format).toHaveBeenCalledTimes(1);
});

test('returns the result of each distinct argument list', () => {
  const { memoized } = createFormat();

  const results = [
    memoized('items', { count: 2 }),
    memoized('items', { count: 3 }),
    memoized('seats', { count: 2 }),
  ];

  expect(results).toEqual(['2 items', '3 items', '2 seats']);
});

test('keeps at most MAX_CACHE_SIZE results', () => {
  const { format, memoized } = createFormat();
  for (const count of range(MAX_CACHE_SIZE + 1)) memoized('items', { count });
  format.mockClear();

  memoized('items', { count: 0 });

  expect(format).toHaveBeenCalledTimes(1);
});
