import { createBasicCatalog } from '@tests/support/basic-register';
import { getValue } from '@tests/contract/results';
import {
  CLOSED_RECEIPT,
  collectEvents,
  createStreamingClient,
  createStubbedClient,
  PAY_REQUEST,
  PAY_RESPONSE,
  TIMESTAMP,
} from './fixtures';

const LINE = {
  id: 'l-1',
  productId: 'lager',
  name: 'Lager',
  qty: 2,
  unitCents: 450,
  note: '',
  sent: true,
  orderedAt: TIMESTAMP,
};
const OPEN_RECEIPT = { ...CLOSED_RECEIPT, state: 'open', lines: [LINE] };
const MALFORMED_RECEIPT = { ...OPEN_RECEIPT, lines: [{ ...LINE, qty: 0.4 }] };
const READABLE_FIELDS = { id: 'r-1', tableId: 't-1', sequenceNumber: 2, isActive: true };

const SNAPSHOT = {
  epoch: 'epoch-1',
  sequenceNumber: 2,
  serverTime: TIMESTAMP,
  catalogVersion: 1,
  uiRelease: null,
  receipts: [],
};

describe('a snapshot', () => {
  async function readSnapshot(fields) {
    const result = await createStubbedClient(200, { ...SNAPSHOT, ...fields }).getSnapshot(null);
    return getValue(result).snapshot;
  }

  test('keeps the valid receipts beside a malformed one', async () => {
    const receipts = [MALFORMED_RECEIPT, { ...OPEN_RECEIPT, id: 'r-2' }];

    expect((await readSnapshot({ receipts })).receipts).toMatchObject([{ id: 'r-2' }]);
  });

  test.each([
    ['a qty of 0.4', MALFORMED_RECEIPT, {}],
    ['a total that is not the sum of its lines', { ...OPEN_RECEIPT, totalCents: 800 }, {}],
    ['an unknown state', { ...OPEN_RECEIPT, state: 'parked' }, {}],
    ['no tableId', { ...OPEN_RECEIPT, tableId: undefined }, { tableId: null }],
    ['a numeric id', { ...OPEN_RECEIPT, id: 7 }, { id: null }],
    ['no fields', null, { id: null, tableId: null, sequenceNumber: 0 }],
  ])('lists a receipt with %s as malformed', async (_, receipt, unreadableFields) => {
    const { malformedReceipts } = await readSnapshot({ receipts: [receipt] });

    expect(malformedReceipts).toEqual([{ ...READABLE_FIELDS, ...unreadableFields }]);
  });

  test('reads a malformed uiRelease as no offer', async () => {
    expect((await readSnapshot({ uiRelease: { version: 2 } })).uiRelease).toBeNull();
  });
});

describe('a stream', () => {
  const readEvent = (event) => collectEvents(createStreamingClient([event]));

  test('delivers a snapshot with a malformed receipt', async () => {
    const snapshot = { ...SNAPSHOT, receipts: [MALFORMED_RECEIPT] };

    const { events } = await readEvent({ type: 'snapshot', snapshot });

    expect(events).toMatchObject([{ snapshot: { malformedReceipts: [READABLE_FIELDS] } }]);
  });

  test('delivers the readable fields of a malformed receipt', async () => {
    const { events } = await readEvent({ type: 'receipt.updated', receipt: MALFORMED_RECEIPT });

    expect(events).toEqual([{ type: 'receipt.malformed', receipt: READABLE_FIELDS }]);
  });

  test('delivers the closing of a malformed receipt', async () => {
    const receipt = { ...MALFORMED_RECEIPT, state: 'closed' };

    const { events } = await readEvent({ type: 'receipt.updated', receipt });

    expect(events).toMatchObject([{ receipt: { id: 'r-1', isActive: false } }]);
  });

  test.each(['id', 'sequenceNumber'])('ends at a receipt without its %s', async (field) => {
    const receipt = { ...OPEN_RECEIPT, [field]: null };

    const result = await readEvent({ type: 'receipt.updated', receipt });

    expect(result).toMatchObject({ events: [], error: { type: 'invalid_response' } });
  });
});

describe('a write', () => {
  const response = { ...PAY_RESPONSE, receipts: [{ ...MALFORMED_RECEIPT, state: 'closed' }] };
  const confirmation = {
    ok: true,
    value: { payment: { registerReceiptNo: 'Süd-0001' }, malformedReceipts: [{ id: 'r-1' }] },
  };

  test('is confirmed by a response with a malformed receipt', async () => {
    const result = await createStubbedClient(200, response).sendWrite(PAY_REQUEST);

    expect(result).toMatchObject(confirmation);
  });

  test('is confirmed by a stored result with a malformed receipt', async () => {
    const resolution = { status: 'completed', httpStatus: 200, body: response };

    const result = await createStubbedClient(200, resolution).resolveWrite(PAY_REQUEST);

    expect(result).toMatchObject(confirmation);
  });

  test('is refused by a conflict with a malformed receipt', async () => {
    const body = { code: 'version_conflict', message: 'Changed', receipt: MALFORMED_RECEIPT };

    expect(await createStubbedClient(409, body).sendWrite(PAY_REQUEST)).toEqual({
      ok: false,
      error: { type: 'refused', code: 'version_conflict', message: 'Changed' },
    });
  });
});

describe('a catalog', () => {
  const catalog = createBasicCatalog('en');
  const readCatalog = (fields) => createStubbedClient(200, { ...catalog, ...fields }).getCatalog();

  test.each([
    ['products', { taxRatePct: null }],
    ['tables', { roomId: 7 }],
    ['rooms', { name: null }],
    ['categories', { sort: 'first' }],
  ])('omits and counts one of its %s with %j', async (key, fields) => {
    const [firstRecord, ...otherRecords] = catalog[key];

    const result = await readCatalog({ [key]: [{ ...firstRecord, ...fields }, ...otherRecords] });

    expect(getValue(result)).toEqual({
      ...catalog,
      [key]: otherRecords,
      malformedCounts: { rooms: 0, tables: 0, categories: 0, products: 0, [key]: 1 },
    });
  });

  test('omits and counts a second record with the same id', async () => {
    const table = { id: 't-1', roomId: 'bar', name: '1' };

    const result = await readCatalog({ tables: [table, { ...table, name: '2' }] });

    expect(getValue(result)).toMatchObject({ tables: [table], malformedCounts: { tables: 1 } });
  });

  test('is invalid without a currency', async () => {
    expect(await readCatalog({ currency: null })).toMatchObject({
      error: { type: 'invalid_response', cause: { issues: [{ path: ['currency'] }] } },
    });
  });
});
