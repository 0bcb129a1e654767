import { getValue } from '../results';
import { testContract } from '../session';

testContract('returns no snapshot for a current ETag', async (session) => {
  const { etag } = getValue(await session.client.getSnapshot(null))!;

  expect(await session.client.getSnapshot(etag)).toEqual({ ok: true, value: null });
});

testContract('changes the ETag with a receipt', async (session) => {
  const { etag } = getValue(await session.client.getSnapshot(null))!;

  const { sequenceNumber } = await session.createReceipt();

  expect(getValue(await session.client.getSnapshot(etag))).toMatchObject({
    snapshot: { sequenceNumber },
  });
});

testContract('changes the ETag with the catalog', async (session) => {
  const { etag } = getValue(await session.client.getSnapshot(null))!;

  await session.operator.updateProduct(session.drink.id, { active: false });

  expect(getValue(await session.client.getSnapshot(etag))).not.toBeNull();
});
