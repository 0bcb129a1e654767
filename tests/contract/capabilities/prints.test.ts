import { getValue } from '../results';
import { createItem, testService } from './service-session';

testService(['prints'], 'marks a printed bill without changing the version', async (session) => {
  const receipt = await session.orderTwoSoups();

  expect(
    await session.applyWrite('print', { id: receipt.id }, { kind: 'interim_bill' }),
  ).toMatchObject([{ version: 1, billPrintedAt: expect.any(String) }]);
});

testService(['prints'], 'clears billPrintedAt when the lines change', async (session) => {
  const receipt = await session.orderTwoSoups();
  await session.applyWrite('print', { id: receipt.id }, { kind: 'interim_bill' });

  const result = await session.changeLines(receipt, { additions: [createItem('soup')] });

  expect(getValue(result).receipts[0].billPrintedAt).toBeUndefined();
});

testService(['prints'], 'prints once for a retry with the same key', async (session) => {
  const receipt = await session.orderTwoSoups();
  const write = session.createWrite(
    'print',
    { id: receipt.id },
    { kind: 'kitchen_message', text: 'Hurry' },
  );
  await session.client.sendWrite(write);
  await session.client.sendWrite(write);

  expect(await session.listTexts(receipt, 'kitchen_message')).toEqual([
    expect.stringContaining('Hurry'),
  ]);
});

testService(['prints'], 'refuses a copy of an unpaid receipt', async (session) => {
  const receipt = await session.orderTwoSoups();

  expect(
    await session.sendWrite('print', { id: receipt.id }, { kind: 'receipt_copy' }),
  ).toMatchObject({ error: { code: 'print_invalid' } });
});

for (const payload of [{ kind: 'interim_bill' }, { kind: 'kitchen_message', text: 'Hurry' }]) {
  testService(
    ['prints'],
    `refuses the kind ${payload.kind} for a paid receipt`,
    async (session) => {
      const receipt = await session.orderItems(createItem('soup'));
      getValue(await session.payReceipt(receipt, [{ method: 'cash', amountCents: 595 }]));

      const result = await session.sendWrite('print', { id: receipt.id }, payload);

      expect(result).toMatchObject({ error: { code: 'receipt_closed' } });
    },
  );
}

for (const kind of ['receipt_copy', 'business_receipt']) {
  testService(['prints'], `prints a ${kind} with the receipt number`, async (session) => {
    const receipt = await session.orderTwoSoups();
    const { payment } = getValue(
      await session.payReceipt(receipt, [{ method: 'cash', amountCents: 1190 }]),
    );
    await session.applyWrite('print', { id: receipt.id }, { kind });

    expect(await session.listTexts(receipt, kind)).toEqual([
      expect.stringContaining(payment.registerReceiptNo),
    ]);
  });
}
