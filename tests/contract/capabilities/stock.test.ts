import { openStream } from '../stream-reader';
import { createItem, testService } from './service-session';

testService(['courses'], 'deducts an order from the stock', async (session) => {
  await session.operator.setStockCount('soup', 3);
  await session.orderItems(createItem('soup', { qty: 2 }));

  expect((await session.getSnapshot()).stockCounts.soup).toBe(1);
});

testService(['courses'], 'streams the stock counts with a new sequenceNumber', async (session) => {
  const { sequenceNumber } = await session.getSnapshot();
  const stream = await openStream(session.client);

  await session.operator.setStockCount('soup', 3);

  const event = await stream.readEventOfType('stock.updated');
  expect(event.stockCounts).toMatchObject({ soup: 3 });
  expect(event.sequenceNumber).toBeGreaterThan(sequenceNumber);
});

testService(['courses'], 'refuses the line that exceeds the stock', async (session) => {
  await session.operator.setStockCount('soup', 3);
  const items = [createItem('soup', { qty: 2 }), createItem('soup', { qty: 2 })];

  expect(await session.sendItems(...items)).toMatchObject({
    error: { code: 'product_unavailable', lineId: items[1].id },
  });
});

for (const [isHeld, expectedCount] of [
  [true, 2],
  [false, 1],
]) {
  testService(
    ['courses'],
    `has a stock of ${expectedCount} after a void with isHeld ${isHeld}`,
    async (session) => {
      await session.operator.setStockCount('soup', 3);
      const item = createItem('soup', { qty: 2, courseId: 'mains', isHeld });
      const receipt = await session.orderItems(item);

      await session.changeLines(receipt, { reductions: [{ lineId: item.id, removedQty: 1 }] });

      expect((await session.getSnapshot()).stockCounts.soup).toBe(expectedCount);
    },
  );
}
