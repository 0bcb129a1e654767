import { createSentLine } from './order.fixtures';
import { listLastRound } from './round';

test('returns the lines with the latest orderedAt, at any index and UTC offset', () => {
  const lines = [
    createSentLine({ id: 's-1', orderedAt: '2027-01-10T19:30:00Z' }),
    createSentLine({ id: 's-2', orderedAt: '2027-01-10T20:30:00+01:00' }),
    createSentLine({ id: 's-3', orderedAt: '2027-01-10T20:00:00+01:00' }),
  ];
  expect(listLastRound(lines)).toMatchObject([{ id: 's-1' }, { id: 's-2' }]);
});

test('returns no line for an empty receipt', () => {
  expect(listLastRound([])).toEqual([]);
});
