import { getValue } from '../results';
import { createAddition, createLock, testContract, testOverHttp } from '../session';
import { openStream } from '../stream-reader';

async function getResumePoint(session) {
  const { epoch, sequenceNumber } = await session.getSnapshot();
  return { epoch, sequenceNumber };
}

async function resumePoll(session, resumePoint) {
  return getValue(await session.client.getSnapshot(null, undefined, { resumePoint })).snapshot;
}

testContract('resumes a poll with only the changed receipts', async (session) => {
  await session.createReceipt();
  const resumePoint = await getResumePoint(session);
  const receipt = await session.createReceipt();

  expect(await resumePoll(session, resumePoint)).toMatchObject({
    baseSequenceNumber: resumePoint.sequenceNumber,
    sequenceNumber: receipt.sequenceNumber,
    receipts: [receipt],
  });
});

testContract('resumes a stream with only the changed receipts', async (session) => {
  await session.createReceipt();
  const resumePoint = await getResumePoint(session);
  const receipt = await session.createReceipt();

  const { firstEvent } = await openStream(session.client, { resumePoint });

  expect(firstEvent).toMatchObject({
    type: 'snapshot',
    snapshot: { baseSequenceNumber: resumePoint.sequenceNumber, receipts: [receipt] },
  });
});

testContract('streams the changes that follow a delta', async (session) => {
  const stream = await openStream(session.client, { resumePoint: await getResumePoint(session) });

  const receipt = await session.createReceipt();

  expect(await stream.readReceiptEvent(receipt.id)).toEqual({ type: 'receipt.updated', receipt });
});

testContract('sends an empty delta for the current sequenceNumber', async (session) => {
  await session.createReceipt();

  expect((await resumePoll(session, await getResumePoint(session))).receipts).toEqual([]);
});

testContract('includes a closed receipt in a delta', async (session) => {
  const receipt = await session.createReceipt();
  const resumePoint = await getResumePoint(session);

  await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  const { receipts } = await resumePoll(session, resumePoint);
  expect(receipts).toMatchObject([{ id: receipt.id, state: 'closed' }]);
});

testContract('includes a cancelled receipt in a delta', async (session) => {
  const receipt = await session.createReceipt();
  const resumePoint = await getResumePoint(session);

  const reductions = [{ lineId: receipt.lines[0].id, removedQty: 2 }];
  await session.client.sendWrite(session.createLinesWrite(receipt, { reductions }));

  const { receipts } = await resumePoll(session, resumePoint);
  expect(receipts).toMatchObject([{ id: receipt.id, state: 'cancelled' }]);
});

testContract('includes a lock in a delta', async (session) => {
  const receipt = await session.createReceipt();
  const resumePoint = await getResumePoint(session);

  await session.client.lockReceipt(createLock(receipt), 1);

  const { receipts } = await resumePoll(session, resumePoint);
  expect(receipts).toMatchObject([{ state: 'paying', lock: { deviceLabel: 'Anna' } }]);
});

testContract('includes an unbooked payment in a delta', async (session) => {
  const receipt = await session.createReceipt();
  const resumePoint = await getResumePoint(session);

  await session.client.reportUnbookedPayment(receipt.id, { amountCents: 400, revision: 1 });

  const { receipts } = await resumePoll(session, resumePoint);
  expect(receipts).toMatchObject([{ unbookedPayments: [{ amountCents: 400 }] }]);
});

testContract('includes only the latest version of a receipt in a delta', async (session) => {
  const resumePoint = await getResumePoint(session);

  await session.client.sendWrite(session.createLinesWrite(await session.createReceipt()));

  expect((await resumePoll(session, resumePoint)).receipts).toMatchObject([{ version: 2 }]);
});

testContract('gives a delta the other fields of the whole snapshot', async (session) => {
  const resumePoint = await getResumePoint(session);
  await session.operator.updateProduct(session.drink.id, { priceCents: 500 });

  const delta = await resumePoll(session, resumePoint);

  expect(delta).toEqual({
    ...(await session.getSnapshot()),
    baseSequenceNumber: resumePoint.sequenceNumber,
    serverTime: expect.any(String),
    receipts: [],
  });
});

testContract('sends a whole snapshot for another epoch', async (session) => {
  const resumePoint = { ...(await getResumePoint(session)), epoch: 'another-epoch' };

  expect(await resumePoll(session, resumePoint)).not.toHaveProperty('baseSequenceNumber');
});

testContract('sends a whole snapshot for a future sequenceNumber', async (session) => {
  const { epoch, sequenceNumber } = await getResumePoint(session);

  const snapshot = await resumePoll(session, { epoch, sequenceNumber: sequenceNumber + 1 });

  expect(snapshot).not.toHaveProperty('baseSequenceNumber');
});

testOverHttp('sends a whole snapshot for a malformed sequenceNumber', async (session) => {
  const resumePoint = { ...(await getResumePoint(session)), sequenceNumber: -1 };

  expect(await resumePoll(session, resumePoint)).not.toHaveProperty('baseSequenceNumber');
});

testContract('numbers each receipt of one write separately', async (session) => {
  const receipt = await session.createReceipt([createAddition(session.drink, 2)]);
  const payload = {
    newReceiptId: `${receipt.id}-2`,
    lines: [{ lineId: receipt.lines[0].id, qty: 1 }],
  };

  const result = await session.client.sendWrite(session.createWrite('split', receipt, payload));

  const [source, target] = getValue(result).receipts;
  expect(source.sequenceNumber).not.toBe(target.sequenceNumber);
});
