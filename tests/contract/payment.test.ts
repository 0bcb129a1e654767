import type { PaymentPart } from '@/domain/payment/payment';
import { getValue } from './results';
import { testContract } from './session';

testContract('closes, numbers and prints a paid receipt', async (session) => {
  const receipt = await session.createReceipt();

  const result = await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  expect(getValue(result)).toMatchObject({
    receipts: [{ state: 'closed', version: 2 }],
    payment: { status: 'confirmed', changeCents: 0, registerReceiptNo: expect.stringMatching(/./) },
    printStatus: 'printed',
  });
});

testContract('adds up the change of all cash parts', async (session) => {
  const receipt = await session.createReceipt();

  const result = await session.payReceipt(receipt, [
    { method: 'cash', amountCents: 200, tenderedCents: 500 },
    { method: 'credit', amountCents: 300 },
    { method: 'cash', amountCents: 400, tenderedCents: 1000 },
  ]);

  expect(getValue(result).payment?.changeCents).toBe(900);
});

testContract('closes a receipt of 0 cents without parts', async (session) => {
  await session.operator.updateProduct(session.drink.id, { priceCents: 0 });

  const result = await session.payReceipt(await session.createReceipt(), []);

  expect(getValue(result).receipts).toMatchObject([{ state: 'closed', totalCents: 0 }]);
});

testContract('refuses to settle a negative total', async (session) => {
  await session.operator.updateProduct(session.drink.id, { priceCents: -200 });

  const result = await session.payReceipt(await session.createReceipt(), []);

  expect(result).toMatchObject({ error: { code: 'payment_invalid' } });
});

testContract('refuses a second payment under another key', async (session) => {
  const receipt = await session.createReceipt();
  await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  const result = await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  expect(result).toMatchObject({ error: { code: 'receipt_closed' } });
});

testContract('refuses a part without an amount or a tip', async (session) => {
  const result = await session.payReceipt(await session.createReceipt(), [
    { method: 'debit', amountCents: 900 },
    { method: 'cash', amountCents: 0 },
  ]);

  expect(result).toMatchObject({ error: { code: 'payment_invalid' } });
});

const INVALID_PARTS: Record<string, PaymentPart> = {
  'below the total': { method: 'debit', amountCents: 899 },
  'above the total': { method: 'credit', amountCents: 901 },
  'with too little cash tendered': { method: 'cash', amountCents: 900, tenderedCents: 899 },
  'with change from a card': { method: 'debit', amountCents: 900, tenderedCents: 1000 },
  'by voucher without a code': { method: 'voucher', amountCents: 900 },
};

for (const [description, part] of Object.entries(INVALID_PARTS)) {
  testContract(`refuses a payment ${description}`, async (session) => {
    const result = await session.payReceipt(await session.createReceipt(), [part]);

    expect(result).toMatchObject({ error: { code: 'payment_invalid' } });
  });
}
