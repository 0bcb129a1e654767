import { getValue } from '../results';
import { createItem, testService } from './service-session';

async function applyDiscount(session, receipt, change) {
  const discounts = [{ lineId: 'soup-line', qty: 2, ...change }];
  return getValue(await session.changeLines(receipt, { discounts })).receipts[0];
}

testService(['discounts'], 'rounds a discounted price half up', async (session) => {
  const receipt = await session.orderTwoSoups();

  expect((await applyDiscount(session, receipt, { discountId: 'ten' })).lines).toMatchObject([
    {
      id: 'soup-line',
      unitCents: 536,
      discount: { id: 'ten', name: '10 %', originalUnitCents: 595 },
    },
  ]);
});

testService(['discounts'], 'moves fewer discounted units to newLineId', async (session) => {
  const receipt = await session.orderTwoSoups();
  const { lines } = await applyDiscount(session, receipt, {
    qty: 1,
    discountId: 'house',
    newLineId: 'free-line',
  });

  expect(lines).toMatchObject([
    { id: 'soup-line', qty: 1, unitCents: 595 },
    { id: 'free-line', qty: 1, unitCents: 0 },
  ]);
});

testService(['discounts'], 'copies orderedAt to newLineId', async (session) => {
  const receipt = await session.orderTwoSoups();
  const change = { qty: 1, discountId: 'house', newLineId: 'free-line' };

  const { lines } = await applyDiscount(session, receipt, change);

  expect(lines[1].orderedAt).toBe(receipt.lines[0].orderedAt);
});

testService(
  ['discounts', 'courses', 'seats'],
  'copies the status, course and seat to newLineId',
  async (session) => {
    const fields = { courseId: 'mains', seatNumber: 3 };
    const item = createItem('soup', { id: 'soup-line', qty: 2, isHeld: true, ...fields });
    const change = { qty: 1, discountId: 'house', newLineId: 'free-line' };

    const { lines } = await applyDiscount(session, await session.orderItems(item), change);

    expect(lines[1]).toMatchObject({ id: 'free-line', kitchenStatus: 'held', ...fields });
  },
);

testService(
  ['discounts', 'transfer'],
  'does not rejoin a discounted and an undiscounted part of a line',
  async (session) => {
    const receipt = await session.orderTwoSoups();
    const [target, part] = await session.applyWrite('split', receipt, {
      newReceiptId: `${receipt.id}.2`,
      lines: [{ lineId: 'soup-line', qty: 1 }],
    });
    const source = await applyDiscount(session, part, { qty: 1, discountId: 'house' });

    const [, merged] = await session.applyWrite('transfer', source, {
      tableId: target.tableId,
      mergeTarget: { receiptId: target.id, baseVersion: target.version },
    });

    expect(merged.lines.map(({ unitCents }) => unitCents)).toEqual([595, 0]);
  },
);

testService(['discounts'], 'replaces an earlier discount', async (session) => {
  const receipt = await session.orderTwoSoups();
  const discounted = await applyDiscount(session, receipt, { discountId: 'house' });

  expect((await applyDiscount(session, discounted, { discountId: 'ten' })).totalCents).toBe(1072);
});

testService(['discounts'], 'removes a discount if discountId is omitted', async (session) => {
  const receipt = await session.orderTwoSoups();
  const discounted = await applyDiscount(session, receipt, { discountId: 'house' });

  expect((await applyDiscount(session, discounted, {})).lines).toEqual(receipt.lines);
});

testService(['discounts'], 'prints nothing for a discount', async (session) => {
  const receipt = await session.orderTwoSoups();
  await applyDiscount(session, receipt, { discountId: 'ten' });

  expect(await session.listTexts(receipt)).toHaveLength(1);
});

testService(['discounts'], 'does not discount a negative line', async (session) => {
  const receipt = await session.orderItems(createItem('deposit', { id: 'soup-line', qty: 2 }));

  expect((await applyDiscount(session, receipt, { discountId: 'house' })).totalCents).toBe(-400);
});

testService(['discounts'], 'refuses an unknown discount', async (session) => {
  const receipt = await session.orderTwoSoups();
  const discounts = [{ lineId: 'soup-line', qty: 2, discountId: 'unknown' }];

  expect(await session.changeLines(receipt, { discounts })).toMatchObject({
    error: { code: 'discount_refused', lineId: 'soup-line' },
  });
});
