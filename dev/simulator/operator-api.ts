import { Hono } from 'hono';
import { z } from 'zod';
import { catalogSchema, productSchema } from '@/domain/catalog/catalog';
import { counterSchema, idSchema, qtySchema } from '@/domain/primitives';
import { uiReleaseSchema } from '@/domain/ui-release';
import { voucherKindSchema } from '@/domain/payment/voucher';
import type { Operator } from '@dev/fake-register/operator';
import { parseRequest } from '@dev/fake-register/rejection';
import type { PairingDisplay } from './pairing-display';
import { parseBody } from './wire-format';

const itemSchema = z.object({ productId: idSchema, qty: qtySchema });
const newReceiptSchema = itemSchema.extend({ tableId: idSchema });
const productChangesSchema = productSchema.pick({ priceCents: true, active: true }).partial();

const readyLinesSchema = z.object({ lineIds: z.array(idSchema) });
const stockChangeSchema = z.object({ count: counterSchema.nullable() });

const newVoucherSchema = z.object({
  kind: voucherKindSchema,
  balanceCents: z.int().positive(),
  taxRatePct: z.number().optional(),
});

const switchChangesSchema = z
  .object({
    isPluginEnabled: z.boolean(),
    hasPaper: z.boolean(),
    allowsReductions: z.boolean(),
    canResume: z.boolean(),
  })
  .partial();

export function createOperatorApi(operator: Operator, pairingDisplay: PairingDisplay): Hono {
  const api = new Hono();

  api.post('/pairing-codes', (context) => context.json(pairingDisplay.createOffer()));
  api.delete('/devices/:id', (context) => {
    operator.revokeDevice(context.req.param('id'));
    return context.body(null, 204);
  });

  api.get('/receipts', (context) => context.json(operator.listReceipts()));
  api.post('/receipts', async (context) => {
    const { tableId, ...item } = await parseBody(context, newReceiptSchema);
    return context.json(operator.createReceipt(tableId, [item]));
  });
  api.post('/receipts/:id/items', async (context) => {
    const item = await parseBody(context, itemSchema);
    return context.json(operator.addItems(context.req.param('id'), [item]));
  });
  api.post('/receipts/:id/payment', (context) =>
    context.json(operator.payReceipt(context.req.param('id'))),
  );
  api.delete('/receipts/:id', (context) =>
    context.json(operator.cancelReceipt(context.req.param('id'))),
  );
  api.post('/receipts/:id/ready', async (context) => {
    const { lineIds } = await parseBody(context, readyLinesSchema);
    return context.json(operator.markLinesReady(context.req.param('id'), lineIds));
  });
  api.get('/print-jobs', (context) => context.json(operator.listPrintJobs()));

  api.post('/vouchers', async (context) => {
    const options = await parseBody(context, newVoucherSchema);
    return context.json({ code: operator.issueVoucher(options) });
  });
  api.put('/catalog', async (context) => {
    // Merged before validation, so that an omitted field keeps its value instead of its default.
    const changes = await parseBody(context, z.looseObject({}));
    const catalog = parseRequest(catalogSchema, { ...operator.getCatalog(), ...changes });
    return context.json(operator.replaceCatalog(catalog));
  });
  api.patch('/products/:id', async (context) => {
    const changes = await parseBody(context, productChangesSchema);
    return context.json(operator.updateProduct(context.req.param('id'), changes));
  });

  api.put('/stock/:productId', async (context) => {
    const { count } = await parseBody(context, stockChangeSchema);
    operator.setStockCount(context.req.param('productId'), count);
    return context.json(operator.getStockCounts());
  });

  api.patch('/switches', async (context) => {
    operator.setSwitches(await parseBody(context, switchChangesSchema));
    return context.json(operator.getSwitches());
  });
  api.post('/ui-release', async (context) => {
    operator.offerUiRelease(await parseBody(context, uiReleaseSchema.nullable()));
    return context.body(null, 204);
  });
  api.post('/reset', (context) => {
    operator.resetState();
    return context.body(null, 204);
  });
  return api;
}
