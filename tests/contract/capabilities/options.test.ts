import { createItem, testService } from './service-session';

testService(['options'], 'includes the surcharges in unitCents', async (session) => {
  const receipt = await session.orderItems(createItem('steak', { qty: 2, optionIds: ['salad'] }));

  expect(receipt).toMatchObject({
    totalCents: 6080,
    lines: [{ unitCents: 3040, options: [{ id: 'salad', name: 'Salad', surchargeCents: 150 }] }],
  });
});

testService(['options'], 'prints the options on the ticket', async (session) => {
  const receipt = await session.orderItems(createItem('steak', { optionIds: ['salad'] }));

  expect(await session.listTexts(receipt)).toEqual([expect.stringContaining('Salad')]);
});

testService(['options'], 'refuses a price other than expectedUnitCents', async (session) => {
  const item = createItem('steak', { optionIds: ['salad'], expectedUnitCents: 2890 });

  expect(await session.sendItems(item)).toMatchObject({
    error: { code: 'price_changed', lineId: item.id },
  });
});

testService(['options'], 'books an open price', async (session) => {
  const receipt = await session.orderItems(createItem('special', { unitCents: 1750 }));

  expect(receipt.totalCents).toBe(1750);
});

testService(['options'], 'refuses an open-price product without unitCents', async (session) => {
  expect(await session.sendItems(createItem('special'))).toMatchObject({
    error: { code: 'price_changed' },
  });
});

testService(['options'], 'refuses unitCents that differ from a fixed price', async (session) => {
  expect(await session.sendItems(createItem('soup', { unitCents: 1 }))).toMatchObject({
    error: { code: 'price_changed' },
  });
});

for (const optionIds of [
  [],
  ['fries', 'salad'],
  ['rice'],
  ['fries', 'unknown'],
  ['fries', 'fries'],
]) {
  testService(['options'], `refuses the options [${optionIds}]`, async (session) => {
    const item = createItem('steak', { optionIds });

    expect(await session.sendItems(item)).toMatchObject({
      error: { code: 'options_invalid', lineId: item.id },
    });
  });
}
