import { createPairedFixture } from '../store-fixture';

test('receives a stock count as an event', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  operator.setStockCount('trout', 3);
  await clock.advanceTime(20);

  expect(phone.getState().stockCounts).toEqual({ trout: 3 });
});

test('receives the stock counts that changed during an outage', async () => {
  const { phone, operator, startOutage, endOutage } = await createPairedFixture();
  await startOutage(phone);
  operator.setStockCount('trout', 3);
  await endOutage(phone);

  expect(phone.getState().stockCounts).toEqual({ trout: 3 });
});

test('accepts the stock counts of a new epoch, whose sequence numbers are lower', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  for (const count of [5, 4, 3]) operator.setStockCount('trout', count);
  await clock.advanceTime(20);
  operator.resetState();
  operator.setStockCount('trout', 9);
  await clock.advanceTime(3000);

  expect(phone.getState().stockCounts).toEqual({ trout: 9 });
});
