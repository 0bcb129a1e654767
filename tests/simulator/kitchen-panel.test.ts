import { createSampleRegister } from '@dev/fakes/sample-register';
import { renderKitchen } from '@dev/simulator/operator-page/kitchen-panel';

function renderKitchenText(items, tableId = 't-3') {
  const { operator } = createSampleRegister();
  operator.createReceipt(tableId, items);
  return String(renderKitchen(operator.listReceipts(), operator.getCatalog()));
}

test('offers Ready for the lines of a fired course', () => {
  expect(renderKitchenText([{ id: 'line-1', productId: 'goulash', qty: 2 }])).toMatch(
    /Table 3 · Mains[^]*line-1[^]*2 × Beef goulash/,
  );
});

test('names the counter without the word Table', () => {
  expect(renderKitchenText([{ productId: 'goulash', qty: 1 }], 't-counter')).toContain(
    '<h3>Counter · Mains',
  );
});

test('lists neither drinks nor held lines', () => {
  const items = [
    { productId: 'lager', qty: 1 },
    { productId: 'goulash', qty: 1, isHeld: true },
  ];

  expect(renderKitchenText(items)).toContain('Nothing to cook.');
});
