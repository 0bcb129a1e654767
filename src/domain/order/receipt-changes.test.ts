import { createSentLine } from './order.fixtures';
import { listReceiptChanges } from './receipt-changes';

const BURGERS = createSentLine({ id: 's-1', name: 'Burger', qty: 3 });
const COLA = createSentLine({ id: 's-2', name: 'Cola' });
const BASE = {
  id: 'r-1',
  tableId: 't-1',
  state: 'open',
  updatedAt: '2027-01-10T19:00:00.000Z',
  lines: [BURGERS, COLA],
};
const LOWERED_LINES = [{ ...BURGERS, qty: 1 }, COLA];

function listChanges(fields, otherReceipts = []) {
  return listReceiptChanges(BASE, { ...BASE, ...fields }, otherReceipts);
}

test.each([
  ['no change', {}, []],
  [
    'an added line',
    { lines: [BURGERS, COLA, createSentLine({ id: 's-3', name: 'Tea', qty: 2 })] },
    [{ type: 'added', lines: [{ name: 'Tea', qty: 2 }] }],
  ],
  [
    'a lowered line',
    { lines: LOWERED_LINES },
    [{ type: 'lowered', lines: [{ name: 'Burger', qty: 2 }] }],
  ],
  [
    'a removed line',
    { lines: [BURGERS] },
    [{ type: 'removed', lines: [{ name: 'Cola', qty: 1 }] }],
  ],
  ['a move', { tableId: 't-8' }, [{ type: 'moved', tableId: 't-8' }]],
  ['a merge', { id: 'r-2', tableId: 't-2' }, [{ type: 'merged', tableId: 't-2' }]],
  ['a payment', { state: 'closed' }, [{ type: 'closed' }]],
  ['a cancellation without its lines', { state: 'cancelled', lines: [] }, [{ type: 'cancelled' }]],
  [
    'a move before a removal',
    { tableId: 't-8', lines: [COLA] },
    [{ type: 'moved' }, { type: 'removed' }],
  ],
])('lists %s', (_, fields, expectedChanges) => {
  expect(listChanges(fields)).toMatchObject(expectedChanges);
});

test('lists a receipt that has left the register as missing', () => {
  expect(listReceiptChanges(BASE, undefined, [])).toEqual([{ type: 'missing' }]);
});

test.each([
  ['split', 'after', '2027-01-10T19:05:00.000Z'],
  ['lowered', 'before', '2027-01-10T18:55:00.000Z'],
])('lists a line as %s if a receipt with its id was created %s the base', (type, _, createdAt) => {
  const otherReceipt = { createdAt, lines: [{ ...BURGERS, qty: 2 }] };

  expect(listChanges({ lines: LOWERED_LINES }, [otherReceipt])).toMatchObject([{ type }]);
});

describe('with a base of format version 1', () => {
  const base = { id: 'r-1', tableId: 't-1', lines: [{ id: 's-1' }] };

  test('lists no change of a line whose qty is unknown', () => {
    expect(listReceiptChanges(base, { ...BASE, lines: [BURGERS] }, [])).toEqual([]);
  });

  test('lists an added line', () => {
    expect(listReceiptChanges(base, BASE, [])).toMatchObject([
      { type: 'added', lines: [{ name: 'Cola', qty: 1 }] },
    ]);
  });
});
