import { range } from 'es-toolkit';
import { MAX_CACHE_SIZE, memoizeFormat } from './memoize-format';

function createFormat() {
  const format = jest.fn((unit, { count }) => `${count} ${unit}`);
  return { format, formatMemoized: memoizeFormat(format) };
}

test('formats equal arguments once', () => {
  const { format, formatMemoized } = createFormat();

  formatMemoized('items', { count: 2 });
  formatMemoized('items', { count: 2 });

  expect(format).toHaveBeenCalledTimes(1);
});

test('returns the result of each distinct argument list', () => {
  const { formatMemoized } = createFormat();

  const results = [
    formatMemoized('items', { count: 2 }),
    formatMemoized('items', { count: 3 }),
    formatMemoized('seats', { count: 2 }),
  ];

  expect(results).toEqual(['2 items', '3 items', '2 seats']);
});

test('keeps at most MAX_CACHE_SIZE results', () => {
  const { format, formatMemoized } = createFormat();
  for (const count of range(MAX_CACHE_SIZE + 1)) formatMemoized('items', { count });
  format.mockClear();

  formatMemoized('items', { count: 0 });

  expect(format).toHaveBeenCalledTimes(1);
});
