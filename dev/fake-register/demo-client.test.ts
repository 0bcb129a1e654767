import { randomUUID } from 'node:crypto';
import { catalogSchema } from '@/domain/catalog/catalog';
import type { Language } from '@/domain/language';
import { systemClock } from '@/platform/clock';
import { getValue } from '@tests/contract/results';
import { createDemoClient, DEMO_VOUCHERS } from './demo-client';

function createClient(language: Language = 'en') {
  return createDemoClient({ clock: systemClock, createId: randomUUID, language });
}

async function orderBurger() {
  const client = createClient();
  const { epoch } = getValue(await client.getSnapshot(null))!.snapshot;
  const additions = [{ id: 'line-1', productId: 'burger', qty: 1, note: '' }];
  const payload = { tableId: 't-1', additions, reductions: [] };
  await client.sendWrite({
    id: 'order',
    epoch,
    receiptId: 'r-1',
    baseVersion: 0,
    kind: 'lines',
    payload,
  });
  return { client, epoch };
}

test('starts each instance without receipts', async () => {
  await orderBurger();

  expect(getValue(await createClient().getSnapshot(null))?.snapshot.receipts).toEqual([]);
});

test('locks under the deviceId that another instance returned from pairing', async () => {
  const request = { code: '', deviceLabel: 'Anna', idempotencyKey: 'pairing' };
  const { deviceId } = getValue(await createClient().pairDevice(request));
  const { client } = await orderBurger();

  const result = await client.lockReceipt({ receiptId: 'r-1', lockId: 'lock-1' }, 1);

  expect(getValue(result)).toMatchObject([{ lock: { deviceId } }]);
});

test('marks receipt numbers as demo', async () => {
  const { client, epoch } = await orderBurger();

  const result = await client.sendWrite({
    id: 'payment',
    epoch,
    receiptId: 'r-1',
    baseVersion: 1,
    kind: 'pay',
    payload: { parts: [{ method: 'cash', amountCents: 1200 }] },
  });

  expect(getValue(result).payment?.registerReceiptNo).toBe('DEMO-0001');
});

test.each(DEMO_VOUCHERS)('accepts the sample $kind voucher', async ({ code, kind }) => {
  const { client } = await orderBurger();

  const result = await client.checkVoucher({ receiptId: 'r-1', code, parts: [] });

  expect(getValue(result)).toMatchObject({ kind, valid: true, applicableCents: 1200 });
});

test('serves a valid German catalog', async () => {
  const catalog = catalogSchema.parse(getValue(await createClient('de').getCatalog()));

  expect(catalog.products[0]).toMatchObject({ id: 'lager', name: 'Helles' });
});
