import { createSentLine } from '@/domain/order/order.fixtures';
import { countDishes } from './dish-count';

const FRIES = { id: 'fries', name: 'Fries', surchargeCents: 0 };

test('sums equal dishes and lists their seats in ascending order', () => {
  const lines = [10, 2, undefined, 2].map((seatNumber) => createSentLine({ qty: 1, seatNumber }));

  expect(countDishes(lines)).toMatchObject([{ qty: 4, seatNumbers: [2, 10] }]);
});

test.each([
  ['product', { productId: 'other' }],
  ['note', { note: 'no salt' }],
  ['option', { options: [FRIES] }],
])('keeps a dish with another %s apart', (_field, overrides) => {
  const lines = [createSentLine({ qty: 1 }), createSentLine({ qty: 2, ...overrides })];

  expect(countDishes(lines)).toMatchObject([{ qty: 1 }, { qty: 2 }]);
});
