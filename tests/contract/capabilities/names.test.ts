import { getValue } from '../results';
import { createItem, testService } from './service-session';

testService(['names'], 'names a receipt without a change of lines', async (session) => {
  const receipt = await session.orderTwoSoups();

  expect(
    getValue(await session.changeLines(receipt, { name: 'Huber', isTakeaway: true })).receipts,
  ).toMatchObject([{ name: 'Huber', isTakeaway: true }]);
});

testService(['names'], 'removes a name that is set to an empty text', async (session) => {
  const receipt = await session.orderTwoSoups();
  const [named] = getValue(await session.changeLines(receipt, { name: 'Huber' })).receipts;

  expect(getValue(await session.changeLines(named, { name: '' })).receipts[0].name).toBeUndefined();
});

testService(['names'], 'prints the name on the ticket', async (session) => {
  const receipt = await session.orderTwoSoups();
  await session.changeLines(receipt, { name: 'Huber', additions: [createItem('soup')] });

  expect((await session.listTexts(receipt))[1]).toContain('Huber');
});
