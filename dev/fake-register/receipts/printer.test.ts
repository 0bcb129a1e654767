import { createSampleRegister } from '@dev/fakes/sample-register';

test.each([
  ['t-3', 'Table 3'],
  ['t-counter', 'Counter'],
  ['t-regulars', 'Stammtisch'],
])('heads an order for %s with %s', (tableId, expected) => {
  const { operator } = createSampleRegister();
  operator.createReceipt(tableId, [{ productId: 'goulash', qty: 1 }]);

  expect(operator.listPrintJobs()[0].text.split('\n')[1]).toBe(expected);
});
