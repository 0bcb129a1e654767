import { testService } from './service-session';

testService([], 'refuses a reduction without a listed reason', async (session) => {
  await session.operator.replaceCatalog({ voidReasons: [{ id: 'complaint', name: 'Complaint' }] });
  const receipt = await session.orderTwoSoups();
  const reductions = [{ lineId: 'soup-line', removedQty: 1 }];

  expect(await session.changeLines(receipt, { reductions })).toMatchObject({
    error: { code: 'reduction_refused' },
  });
});

testService([], 'prints the reason of a void', async (session) => {
  await session.operator.replaceCatalog({ voidReasons: [{ id: 'complaint', name: 'Complaint' }] });
  const receipt = await session.orderTwoSoups();
  await session.changeLines(receipt, {
    reductions: [{ lineId: 'soup-line', removedQty: 1, reasonId: 'complaint' }],
  });

  expect((await session.listTexts(receipt))[1]).toContain('Complaint');
});
