import { createDraftLine } from '@/domain/order/order.fixtures';
import { listFrequentProducts, listStartProducts, recordOrderedLines } from './order-history';

function createHistory(lines) {
  return recordOrderedLines({}, lines.map(createDraftLine));
}

function listFrequentIds(productIds, history) {
  return listFrequentProducts(
    productIds.map((id) => ({ id })),
    history,
    12,
  ).map(({ id }) => id);
}

test('sums the units of a product', () => {
  expect(createHistory([{ qty: 2 }, { qty: 3 }])).toEqual({
    lager: { unitCount: 5, recentNotes: [] },
  });
});

test('keeps the four latest distinct notes, newest first', () => {
  const history = createHistory(['a', 'b', 'c', 'd', 'e', 'c', ''].map((note) => ({ note })));
  expect(history.lager?.recentNotes).toEqual(['c', 'e', 'd', 'b']);
});

test('lists the ordered products in menu order', () => {
  const history = createHistory([{ productId: 'tea', qty: 9 }, { productId: 'lager' }]);
  expect(listFrequentIds(['lager', 'cola', 'tea'], history)).toEqual(['lager', 'tea']);
});

test('omits the least ordered of 13 products', () => {
  const productIds = [...'abcdefghijklm'];
  const history = createHistory(
    productIds.map((productId) => ({ productId, qty: productId === 'c' ? 1 : 2 })),
  );
  expect(listFrequentIds(productIds, history).join('')).toBe('abdefghijklm');
});

test('fills the start products up with the first product of each category', () => {
  const products = [
    ['lager', 'beer'],
    ['pils', 'beer'],
    ['cola', 'soft'],
    ['tea', 'soft'],
  ].map(([id, categoryId]) => ({ id, categoryId, priceCents: 100 }));
  expect(listStartProducts(products, createHistory([{ productId: 'tea' }]), 3)).toMatchObject([
    { id: 'lager' },
    { id: 'cola' },
    { id: 'tea' },
  ]);
});
