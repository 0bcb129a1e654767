import { getValue } from '../results';
import { testContract } from '../session';

testContract('deducts a tip from the change', async (session) => {
  const receipt = await session.createReceipt();

  const result = await session.payReceipt(receipt, [
    { method: 'cash', amountCents: 900, tipCents: 100, tenderedCents: 5000 },
  ]);

  expect(getValue(result).payment).toMatchObject({ changeCents: 4000, parts: [{ tipCents: 100 }] });
});

testContract('does not count a tip toward the total', async (session) => {
  const receipt = await session.createReceipt();

  const result = await session.payReceipt(receipt, [
    { method: 'credit', amountCents: 800, tipCents: 100 },
  ]);

  expect(result).toMatchObject({ error: { code: 'payment_invalid' } });
});

testContract('books a tip in a part with amountCents 0', async (session) => {
  const receipt = await session.createReceipt();

  const result = await session.payReceipt(receipt, [
    { method: 'debit', amountCents: 900 },
    { method: 'cash', amountCents: 0, tipCents: 200, tenderedCents: 500 },
  ]);

  expect(getValue(result).payment?.changeCents).toBe(300);
});
