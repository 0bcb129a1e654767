import { groupLinesBySeat, moveUnits, summarizeSplit, toggleLines } from './split';

const LAGERS = { id: 'lagers', qty: 4, unitCents: 450 };

test('splits one line of four units after one unit has moved', () => {
  expect(summarizeSplit([LAGERS], moveUnits({}, LAGERS, 1))).toEqual({
    movedLines: [{ lineId: 'lagers', qty: 1 }],
    movedCents: 450,
    keptCents: 1350,
    error: null,
  });
});

test.each([
  [0, 'nothing_moved'],
  [4, 'all_moved'],
])('with %i of four units moved has the error %s', (movedQty, expectedError) => {
  expect(summarizeSplit([LAGERS], { lagers: movedQty }).error).toBe(expectedError);
});

test.each([{ lagers: 2 }, { deposit: 1 }])(
  'has the error negative_total if %j leaves a line of -200 cents alone',
  (selection) => {
    const lines = [
      { ...LAGERS, qty: 2 },
      { id: 'deposit', qty: 1, unitCents: -200 },
    ];

    expect(summarizeSplit(lines, selection).error).toBe('negative_total');
  },
);

test('moves a unit back', () => {
  expect(moveUnits({ lagers: 2 }, LAGERS, -1)).toEqual({ lagers: 1 });
});

test('moves no more units than the line has', () => {
  expect(moveUnits({ lagers: 4 }, LAGERS, 1)).toEqual({ lagers: 4 });
});

test('caps the selection of a line that another device has reduced', () => {
  expect(summarizeSplit([{ ...LAGERS, qty: 2 }], { lagers: 3 }).movedCents).toBe(900);
});

test('groups lines by ascending seat number, with the lines without a seat last', () => {
  const lines = [undefined, 10, 2, 10].map((seatNumber) => ({ ...LAGERS, seatNumber }));

  expect(groupLinesBySeat(lines)).toEqual([
    { seatNumber: 2, seatLines: [lines[2]] },
    { seatNumber: 10, seatLines: [lines[1], lines[3]] },
    { seatNumber: undefined, seatLines: [lines[0]] },
  ]);
});

test('returns no seat group if no line has a seat', () => {
  expect(groupLinesBySeat([LAGERS])).toEqual([]);
});

test.each([
  [0, 4],
  [1, 4],
  [4, 0],
])(
  'toggles a line with %i of four units moved to %i, and keeps other lines',
  (movedQty, expectedQty) => {
    expect(toggleLines({ lagers: movedQty, soup: 1 }, [LAGERS])).toEqual({
      lagers: expectedQty,
      soup: 1,
    });
  },
);
