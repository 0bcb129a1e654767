import { createSampleRegister } from '@dev/fakes/sample-register';
import { renderKitchen } from '@dev/simulator/operator-page/kitchen-panel';

function renderKitchenText(items) {
  const { operator } = createSampleRegister();
  operator.createReceipt('t-3', items);
  return String(renderKitchen(operator.listReceipts(), operator.getCatalog()));
}

test('offers Ready for the lines of a fired course', () => {
  expect(renderKitchenText([{ id: 'line-1', productId: 'goulash', qty: 2 }])).toMatch(
    /Table 3 · Mains[^]*line-1[^]*2 × Beef goulash/,
  );
});

test('lists neither drinks nor held lines', () => {
  const items = [
    { productId: 'lager', qty: 1 },
    { productId: 'goulash', qty: 1, isHeld: true },
  ];

  expect(renderKitchenText(items)).toContain('Nothing to cook.');
});
