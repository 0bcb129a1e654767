import { randomUUID } from 'node:crypto';
import type { PaymentPart } from '@/domain/payment/payment';
import type { Receipt } from '@/domain/order/receipt';
import { getValue } from './results';
import { createAddition, testContract, type ContractSession } from './session';

function createVoucherPart(voucherCode: string, amountCents: number): PaymentPart {
  return { method: 'voucher', voucherCode, amountCents };
}

function issueFoodVoucher({ operator, food }: ContractSession) {
  return operator.issueVoucher({ kind: 'single', balanceCents: 2000, taxRatePct: food.taxRatePct });
}

async function checkVoucher(
  session: ContractSession,
  receipt: Receipt,
  code: string,
  parts: PaymentPart[] = [],
) {
  return getValue(await session.client.checkVoucher({ receiptId: receipt.id, code, parts }));
}

testContract('limits a voucher to its balance', async (session) => {
  const code = await session.operator.issueVoucher({ kind: 'multi', balanceCents: 500 });

  const check = await checkVoucher(session, await session.createReceipt(), code);

  expect(check).toMatchObject({
    code,
    kind: 'multi',
    valid: true,
    balanceCents: 500,
    applicableCents: 500,
  });
});

testContract('limits a voucher to the remaining amount', async (session) => {
  const code = await session.operator.issueVoucher({ kind: 'multi', balanceCents: 5000 });
  const receipt = await session.createReceipt();

  const check = await checkVoucher(session, receipt, code, [{ method: 'cash', amountCents: 200 }]);

  expect(check.applicableCents).toBe(700);
});

testContract('matches a code regardless of case, spaces and hyphens', async (session) => {
  const code = await session.operator.issueVoucher({ kind: 'multi', balanceCents: 500 });
  const typedCode = ` ${code.toLowerCase().replaceAll('-', ' ')} `;

  const check = await checkVoucher(session, await session.createReceipt(), typedCode);

  expect(check).toMatchObject({ code, valid: true });
});

testContract('reports an unknown code with a message', async (session) => {
  const check = await checkVoucher(session, await session.createReceipt(), randomUUID());

  expect(check).toMatchObject({ valid: false, applicableCents: 0, message: expect.any(String) });
});

testContract('reports a voucher that is already a part as invalid', async (session) => {
  const code = await session.operator.issueVoucher({ kind: 'multi', balanceCents: 500 });
  const receipt = await session.createReceipt();

  const check = await checkVoucher(session, receipt, code, [createVoucherPart(code, 300)]);

  expect(check.valid).toBe(false);
});

testContract('limits a single-purpose voucher to the items of its tax rate', async (session) => {
  const receipt = await session.createReceipt([
    createAddition(session.food),
    createAddition(session.drink, 4),
  ]);

  const check = await checkVoucher(session, receipt, await issueFoodVoucher(session));

  expect(check).toMatchObject({ kind: 'single', balanceCents: 2000, applicableCents: 1200 });
});

testContract('does not cover one item with two single-purpose vouchers', async (session) => {
  const receipt = await session.createReceipt([
    createAddition(session.food),
    createAddition(session.drink, 4),
  ]);
  const parts = [createVoucherPart(await issueFoodVoucher(session), 1000)];

  const check = await checkVoucher(session, receipt, await issueFoodVoucher(session), parts);

  expect(check.applicableCents).toBe(200);
});

testContract('refuses a single-purpose voucher as payment for other items', async (session) => {
  const code = await issueFoodVoucher(session);

  const result = await session.payReceipt(await session.createReceipt(), [
    createVoucherPart(code, 900),
  ]);

  expect(result).toMatchObject({ error: { code: 'voucher_refused', voucherCode: code } });
});

testContract('debits nothing for a check', async (session) => {
  const code = await session.operator.issueVoucher({ kind: 'multi', balanceCents: 500 });
  const receipt = await session.createReceipt();
  await checkVoucher(session, receipt, code);

  expect((await checkVoucher(session, receipt, code)).balanceCents).toBe(500);
});

testContract('keeps the leftover balance on the voucher', async (session) => {
  const code = await session.operator.issueVoucher({ kind: 'multi', balanceCents: 1000 });

  await session.payReceipt(await session.createReceipt(), [createVoucherPart(code, 900)]);

  const check = await checkVoucher(session, await session.createReceipt(), code);
  expect(check.balanceCents).toBe(100);
});

testContract('refuses a payment that would overdraw a voucher', async (session) => {
  const code = await session.operator.issueVoucher({ kind: 'multi', balanceCents: 1000 });
  const parts = [createVoucherPart(code, 900)];
  await session.payReceipt(await session.createReceipt(), parts);

  const result = await session.payReceipt(await session.createReceipt(), parts);

  expect(result).toMatchObject({ error: { code: 'voucher_refused', voucherCode: code } });
});

testContract('debits no voucher if one part is refused', async (session) => {
  const code = await session.operator.issueVoucher({ kind: 'multi', balanceCents: 500 });
  const receipt = await session.createReceipt();

  await session.payReceipt(receipt, [createVoucherPart(code, 500), createVoucherPart(code, 400)]);

  expect((await checkVoucher(session, receipt, code)).balanceCents).toBe(500);
});

testContract('refuses a check for a closed receipt', async (session) => {
  const code = await session.operator.issueVoucher({ kind: 'multi', balanceCents: 500 });
  const receipt = await session.createReceipt();
  await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  const result = await session.client.checkVoucher({ receiptId: receipt.id, code, parts: [] });

  expect(result).toMatchObject({ error: { code: 'receipt_closed' } });
});
