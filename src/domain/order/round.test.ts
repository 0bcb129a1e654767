import { createDraftLine, createSentLine } from './order.fixtures';
import { allocateStock, buildRound } from './round';

const EARLY = '2027-01-10T19:00:00.000Z';
const LATE = '2027-01-10T19:20:00.000Z';

function listQtys(lines, isPreselectable = ({ productId }) => productId !== 'burger') {
  const { items } = buildRound(lines.map(createSentLine), isPreselectable);
  return items.map(({ productId, qty }) => `${qty} ${productId}`);
}

test('preselects the latest round, and lists the other items after it', () => {
  const lines = [
    { productId: 'cola', orderedAt: EARLY },
    { productId: 'lager', qty: 3, orderedAt: LATE },
  ];
  expect(listQtys(lines)).toEqual(['3 lager', '0 cola']);
});

test('skips a later round that has no preselectable line', () => {
  const lines = [
    { productId: 'lager', qty: 3, orderedAt: EARLY },
    { productId: 'burger', orderedAt: LATE },
  ];
  expect(listQtys(lines)).toEqual(['3 lager', '0 burger']);
});

test('preselects no negative line', () => {
  expect(listQtys([{ productId: 'deposit', unitCents: -200 }, {}])).toEqual([
    '1 lager',
    '0 deposit',
  ]);
});

test('lists equal lines once, with the units of the round', () => {
  const lines = [{ qty: 5, orderedAt: EARLY }, { orderedAt: LATE }, { qty: 2, orderedAt: LATE }];
  expect(listQtys(lines)).toEqual(['3 lager']);
});

test('lists lines with different notes separately', () => {
  expect(listQtys([{}, { note: 'warm' }])).toEqual(['1 lager', '1 lager']);
});

test.each([
  [
    3,
    [
      [2, 2],
      [1, 1],
    ],
  ],
  [
    5,
    [
      [2, 3],
      [2, 3],
    ],
  ],
])(
  'gives two lines of 2 units with a stock of %d the qty and maxQty %j',
  (stockCount, expected) => {
    const lines = [{ qty: 2 }, { qty: 2, note: 'warm' }].map(createDraftLine);
    const productsById = new Map([['lager', { active: true, priceCents: 450, optionGroups: [] }]]);

    const rows = allocateStock(lines, productsById, { lager: stockCount });

    expect(rows.map(({ line, maxQty }) => [line.qty, maxQty])).toEqual(expected);
  },
);
