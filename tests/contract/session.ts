import { randomUUID } from 'node:crypto';
import type { Language } from '@/domain/language';
import type { PaymentPart } from '@/domain/payment/payment';
import type { Receipt } from '@/domain/order/receipt';
import type { LinesPayload, WriteRequest } from '@/domain/write';
import { getValue } from './results';
import { ALL_TARGETS, HTTP_TARGETS, type ContractTarget } from './targets';

type ReceiptReference = Pick<Receipt, 'id' | 'version'>;

export function createAddition(product: { id: string }, qty = 1, note = '') {
  return { id: randomUUID(), productId: product.id, qty, note };
}

export function createLock(receipt: Receipt) {
  return { receiptId: receipt.id, lockId: randomUUID() };
}

/** Pairs a device, and prices one product (`drink`) at 450 cents and one (`food`) at 1200. */
async function createSession({ createClient, operator, origin }: ContractTarget) {
  const anonymousClient = createClient(null);
  const deviceIds: string[] = [];

  async function pairDevice(deviceLabel: string, language: Language = 'en') {
    const code = await operator.createPairingCode();
    const pairingRequest = {
      code,
      installationId: randomUUID(),
      deviceLabel,
      idempotencyKey: randomUUID(),
    };
    const pairing = getValue(await anonymousClient.pairDevice(pairingRequest));
    deviceIds.push(pairing.deviceId);
    const client = createClient(pairing, language);
    return { client, pairing, pairingRequest };
  }

  const device = await pairDevice('Anna');
  const { client } = device;
  const getSnapshot = async () => getValue(await client.getSnapshot(null))!.snapshot;
  const { epoch } = await getSnapshot();
  const catalog = getValue(await client.getCatalog());
  const { tables } = catalog;
  const products = catalog.products.filter(
    (product) => !product.optionGroupIds?.length && !product.hasOpenPrice,
  );
  const [drink] = products;
  const food = products.find((product) => product.taxRatePct !== drink?.taxRatePct);
  const [table, otherTable] = tables;
  if (!drink || !food || !table || !otherTable) {
    throw new Error(
      'The catalog must have two tables and two products without options and with different taxRatePct',
    );
  }

  await operator.updateProduct(drink.id, { priceCents: 450, active: true });
  await operator.updateProduct(food.id, { priceCents: 1200, active: true });

  const createWrite = (kind: WriteRequest['kind'], receipt: ReceiptReference, payload: object) =>
    ({
      id: randomUUID(),
      epoch,
      receiptId: receipt.id,
      baseVersion: receipt.version,
      kind,
      payload,
    }) as WriteRequest;

  const createLinesWrite = (
    receipt: ReceiptReference,
    payload: Partial<LinesPayload> = { additions: [createAddition(drink)] },
  ) =>
    createWrite('lines', receipt, {
      tableId: table.id,
      additions: [],
      ...payload,
      reductions: (payload.reductions ?? []).map((reduction) => ({
        reasonId: catalog.voidReasons[0]?.id,
        ...reduction,
      })),
    });

  const createNewReceiptWrite = (additions = [createAddition(drink, 2)]) =>
    createLinesWrite({ id: randomUUID(), version: 0 }, { additions });

  return {
    ...device,
    anonymousClient,
    createClient,
    operator,
    origin,
    catalog,
    drink,
    food,
    table,
    otherTable,
    pairDevice,
    getSnapshot,
    createWrite,
    createLinesWrite,
    createNewReceiptWrite,
    /** Defaults to two drinks, 900 cents. */
    createReceipt: async (additions?: LinesPayload['additions']) =>
      getValue(await client.sendWrite(createNewReceiptWrite(additions))).receipts[0]!,
    payReceipt: (receipt: Receipt, parts: PaymentPart[]) =>
      client.sendWrite(createWrite('pay', receipt, { parts })),
    findActiveReceipt: async (id: string) =>
      (await getSnapshot()).receipts.find((receipt) => receipt.id === id),
    listPrintJobs: async (receiptId: string, kind: string) =>
      (await operator.listPrintJobs()).filter(
        (job) => job.receiptId === receiptId && job.kind === kind,
      ),
    async restoreRegister() {
      for (const { id, priceCents, active } of [drink, food]) {
        await operator.updateProduct(id, { priceCents, active });
      }
      for (const deviceId of deviceIds) await operator.revokeDevice(deviceId);
    },
  };
}

export type ContractSession = Awaited<ReturnType<typeof createSession>>;

/** Defines one test for each target. */
export function testContract(
  title: string,
  runTest: (session: ContractSession) => Promise<void>,
  targets = ALL_TARGETS,
): void {
  test.each(Object.entries(targets))(`${title} (%s)`, async (_, createTarget) => {
    const target = await createTarget();
    try {
      const session = await createSession(target);
      await runTest(session).finally(session.restoreRegister);
    } finally {
      await target.close?.();
    }
  });
}

export function testOverHttp(title: string, runTest: (session: ContractSession) => Promise<void>) {
  testContract(title, runTest, HTTP_TARGETS);
}
