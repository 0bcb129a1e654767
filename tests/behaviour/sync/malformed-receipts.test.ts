import { selectOtherTables } from '@/state/selectors/table-selectors';
import { createPairedFixture } from '../store-fixture';

/** Returns a jsonReplacer that overrides `fields` of the receipt `receiptId`. */
function createReceiptReplacer(receiptId, fields) {
  return (_, value) => (value?.id === receiptId && value.lines ? { ...value, ...fields } : value);
}

/** The register sends the qty of each tea as 0.4. */
function replaceTeaQty(_, value) {
  return value?.productId === 'tea' && value.orderedAt ? { ...value, qty: 0.4 } : value;
}

/** A receipt of one lager on t-1, which `addMalformedLine` makes malformed. */
async function createMalformedFixture() {
  const fixture = await createPairedFixture();
  const { phone, clock, operator, createReceipt } = fixture;
  phone.jsonReplacer = replaceTeaQty;
  const receiptId = await createReceipt({ lager: 1 });

  async function addMalformedLine() {
    const { lines } = operator.addItems(receiptId, [{ productId: 'tea', qty: 1 }]);
    await clock.advanceTime(100);
    return lines.at(-1);
  }

  async function loadWholeSnapshot() {
    operator.setSwitches({ canResume: false });
    phone.actions.resetBackoff();
    await clock.advanceTime(100);
    operator.setSwitches({ canResume: true });
  }

  return { ...fixture, receiptId, addMalformedLine, loadWholeSnapshot };
}

test('marks only the table of one malformed line among 300 receipts', async () => {
  const { phone, operator, addMalformedLine, loadWholeSnapshot } = await createMalformedFixture();
  for (let index = 0; index < 299; index += 1) {
    operator.createReceipt('t-2', [{ productId: 'lager', qty: 1 }]);
  }
  await addMalformedLine();
  await loadWholeSnapshot();

  expect([phone.getState().syncStatus, phone.getTable('t-1'), phone.getTable('t-2')]).toMatchObject(
    ['live', { status: 'malformed' }, { status: 'occupied', openTotalCents: 134_550 }],
  );
});

test('marks the table from an event, without another request', async () => {
  const { phone, clock, addMalformedLine } = await createMalformedFixture();
  phone.requests.length = 0;
  await addMalformedLine();
  await clock.advanceTime(10_000);

  expect([phone.getTable('t-1').status, phone.requests]).toEqual(['malformed', []]);
});

test('shows the receipt again once the register has repaired it', async () => {
  const { phone, clock, operator, receiptId, addMalformedLine } = await createMalformedFixture();
  operator.reduceLine(receiptId, (await addMalformedLine()).id, 1);
  await clock.advanceTime(100);

  expect(phone.getTable('t-1')).toMatchObject({ status: 'occupied', openTotalCents: 450 });
});

test('frees the table when the malformed receipt is paid at the register', async () => {
  const { phone, clock, operator, receiptId, addMalformedLine } = await createMalformedFixture();
  await addMalformedLine();
  operator.payReceipt(receiptId);
  await clock.advanceTime(100);

  expect(phone.getTable('t-1').status).toBe('free');
});

test('keeps the mark across a restart without a connection', async () => {
  const { phone, addMalformedLine, startOutage } = await createMalformedFixture();
  await addMalformedLine();
  await startOutage(phone);
  phone.restartApp();

  expect(phone.getTable('t-1').status).toBe('malformed');
});

test('does not restore the last valid version from a late response', async () => {
  const { phone, clock, receiptId, addMalformedLine } = await createMalformedFixture();
  phone.requestPlans.lockReceipt = { responseDelayMs: 1000 };
  phone.actions.openPayment(receiptId);
  await clock.advanceTime(100);
  await addMalformedLine();
  await clock.advanceTime(1000);

  expect([phone.getTable('t-1').status, phone.getState().receipts]).toEqual(['malformed', {}]);
});

test('takes an order for a new receipt on the same table', async () => {
  const { phone, addMalformedLine, waitForResult } = await createMalformedFixture();
  await addMalformedLine();

  const outcome = await waitForResult(phone.actions.sendDraft(phone.startDraft('t-1', 'cola')));

  expect(outcome).toBe('confirmed');
});

test('confirms an order whose response is malformed, and marks its table', async () => {
  const { phone, waitForResult } = await createMalformedFixture();
  phone.eventPlan = { delayMs: 1000 };

  const outcome = await waitForResult(phone.actions.sendDraft(phone.startDraft('t-2', 'tea')));

  expect([outcome, phone.getTable('t-2').status]).toEqual(['confirmed', 'malformed']);
});

describe('under a draft', () => {
  async function createDraftFixture() {
    const fixture = await createMalformedFixture();
    fixture.phone.addUnits(fixture.receiptId, 'lager');
    await fixture.addMalformedLine();
    return fixture;
  }

  test('keeps the draft, and does not report the receipt as closed', async () => {
    const { phone, receiptId } = await createDraftFixture();

    expect(phone.getOrder(receiptId)).toMatchObject({ status: 'malformed', unsentUnitCount: 1 });
    expect(phone.listNoticeTypes()).toEqual([]);
  });

  test('does not auto-send the draft', async () => {
    const { phone, receiptId, waitForResult } = await createDraftFixture();

    expect(await waitForResult(phone.actions.flushDraft(receiptId))).toBe('not_sent');
  });

  test('does not send the draft on Send', async () => {
    const { phone, receiptId, waitForResult } = await createDraftFixture();

    expect(await waitForResult(phone.actions.sendDraft(receiptId))).toBe('not_sent');
  });

  test('lets the draft move to a new receipt', async () => {
    const { phone, receiptId } = await createDraftFixture();

    const newReceiptId = phone.actions.moveDraftToNewReceipt(receiptId);

    expect(phone.listUnsentLines(newReceiptId)).toEqual(['1 Lager 0.5 L']);
  });
});

describe('under a payment', () => {
  async function createPaymentFixture() {
    const fixture = await createMalformedFixture();
    fixture.phone.actions.addPaymentPart(fixture.receiptId, 'credit');
    await fixture.addMalformedLine();
    return fixture;
  }

  test('keeps the parts, and does not report the receipt as closed', async () => {
    const { phone, receiptId } = await createPaymentFixture();

    expect(phone.listParts(receiptId)).toMatchObject([{ method: 'credit', amountCents: 450 }]);
    expect(phone.listNoticeTypes()).toEqual([]);
  });

  test('sends no payment', async () => {
    const { phone, receiptId, waitForResult } = await createPaymentFixture();

    await waitForResult(phone.actions.finishPayment(receiptId));

    expect(phone.listRequests('sendWrite')).toEqual([]);
  });
});

describe('with an unreadable reference', () => {
  test('a receipt without its id is not mistaken for closed', async () => {
    const { phone, receiptId, loadWholeSnapshot } = await createMalformedFixture();
    phone.addUnits(receiptId, 'lager');
    phone.jsonReplacer = createReceiptReplacer(receiptId, { id: null });
    await loadWholeSnapshot();

    expect([phone.getOrder(receiptId).status, phone.listNoticeTypes()]).toEqual(['malformed', []]);
  });

  test('a receipt without its id frees its table when it is paid', async () => {
    const { phone, clock, operator, receiptId, loadWholeSnapshot } = await createMalformedFixture();
    phone.jsonReplacer = createReceiptReplacer(receiptId, { id: null });
    await loadWholeSnapshot();
    operator.payReceipt(receiptId);
    await clock.advanceTime(3000);

    expect(phone.getTable('t-1').status).toBe('free');
  });

  test('a receipt without its id is shown again once the register has repaired it', async () => {
    const { phone, clock, operator, receiptId, loadWholeSnapshot } = await createMalformedFixture();
    phone.jsonReplacer = createReceiptReplacer(receiptId, { id: null });
    await loadWholeSnapshot();
    phone.jsonReplacer = undefined;
    operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
    await clock.advanceTime(3000);

    expect(phone.getTable('t-1')).toMatchObject({ status: 'occupied', openTotalCents: 900 });
  });

  test('a record without any field does not mark a table that is paid later', async () => {
    const { phone, clock, operator, receiptId, loadWholeSnapshot } = await createMalformedFixture();
    phone.jsonReplacer = (key, value) => (key === 'receipts' ? [...value, null] : value);
    await loadWholeSnapshot();
    operator.payReceipt(receiptId);
    await clock.advanceTime(3000);

    expect(phone.getTable('t-1').status).toBe('free');
  });

  test('a response without the receipt id confirms its order', async () => {
    const { phone, waitForResult } = await createPairedFixture();
    const receiptId = phone.startDraft('t-1', 'lager');
    phone.jsonReplacer = createReceiptReplacer(receiptId, { id: null });

    expect(await waitForResult(phone.actions.sendDraft(receiptId))).toBe('confirmed');
  });

  test('a conflict without the receipt id returns the order to the waiter', async () => {
    const { phone, operator, receiptId, waitForResult } = await createMalformedFixture();
    phone.addUnits(receiptId, 'lager');
    phone.jsonReplacer = createReceiptReplacer(receiptId, { id: null });
    operator.addItems(receiptId, [{ productId: 'cola', qty: 1 }]);

    await waitForResult(phone.actions.sendDraft(receiptId));

    expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
  });

  test('a receipt without its tableId stays on its last known table', async () => {
    const { phone, receiptId, loadWholeSnapshot } = await createMalformedFixture();
    phone.jsonReplacer = createReceiptReplacer(receiptId, { tableId: null });
    await loadWholeSnapshot();

    expect(phone.getTable('t-1').status).toBe('malformed');
  });

  test('a new receipt without its tableId is listed under Other', async () => {
    const { phone, createReceipt } = await createPairedFixture();
    phone.jsonReplacer = (key, value) => (key === 'tableId' ? null : value);
    await createReceipt({ lager: 1 });

    const tables = selectOtherTables(phone.getState());

    expect(tables.map(({ id }) => phone.getTable(id).status)).toEqual(['malformed']);
  });
});
