import { copyLine, getCurrentUnitCents, isSameItem } from './line';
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

test.each([{ productId: 'pils' }, { note: 'cold' }])('treats %j as another item', (overrides) => {
  expect(isSameItem(createDraftLine(overrides), createDraftLine())).toBe(false);
});

test('prices a line from the catalog', () => {
  const productsById = new Map([['lager', { priceCents: 600 }]]);
  expect(getCurrentUnitCents(createDraftLine(), productsById)).toBe(600);
});

test('keeps the price of a line whose product has left the catalog', () => {
  expect(getCurrentUnitCents(createDraftLine(), new Map())).toBe(450);
});
