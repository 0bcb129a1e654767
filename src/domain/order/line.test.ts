import { copyLine, isSameItem, priceLine } from './line';
import { createDraftLine, createSentLine } from './order.fixtures';

test('copies a sent line without the fields of the register', () => {
  expect(copyLine(createSentLine({ qty: 3, note: 'cold' }), 'a-2')).toEqual({
    id: 'a-2',
    productId: 'lager',
    name: 'Lager',
    unitCents: 450,
    qty: 3,
    note: 'cold',
  });
});

test('treats lines that differ only in id, qty, name and price as the same item', () => {
  const line = createDraftLine({ id: 'a-2', qty: 2, name: 'Helles', unitCents: 600 });
  expect(isSameItem(line, createDraftLine())).toBe(true);
});

test.each([
  { productId: 'pils' },
  { note: 'cold' },
  { seatNumber: 2 },
  { courseId: 'mains' },
  { options: [{ id: 'large' }] },
  { hasOpenPrice: true, unitCents: 500 },
])('treats %j as another item', (overrides) => {
  expect(isSameItem(createDraftLine(overrides), createDraftLine())).toBe(false);
});

test('prices a line from the catalog', () => {
  const productsById = new Map([['lager', { priceCents: 600, optionGroups: [] }]]);
  expect(priceLine(createDraftLine(), productsById).unitCents).toBe(600);
});

test('keeps the price of a line whose product has left the catalog', () => {
  expect(priceLine(createDraftLine(), new Map()).unitCents).toBe(450);
});

test('copies a discounted line at its original price', () => {
  const discount = { id: 'house', name: 'On the house', originalUnitCents: 450 };
  expect(copyLine(createSentLine({ unitCents: 0, discount }), 'a-1')).toEqual(createDraftLine());
});

test('ignores the order of options when it compares lines', () => {
  const options = [{ id: 'rare' }, { id: 'fries' }];
  expect(
    isSameItem(createDraftLine({ options }), createDraftLine({ options: options.toReversed() })),
  ).toBe(true);
});
