import { createPairedFixture } from '../store-fixture';

/** Creates a draft of one lager with autoSendBlocker 'outage', on a phone that is live again. */
async function createBlockedDraftFixture() {
  const fixture = await createPairedFixture();
  const { phone, startOutage, endOutage } = fixture;
  await startOutage(phone);
  const receiptId = phone.startDraft('t-1', 'lager');
  await endOutage(phone);
  return { ...fixture, receiptId };
}

test('does not send a draft offline', async () => {
  const { phone, waitForResult, startOutage } = await createPairedFixture();
  await startOutage(phone);
  const receiptId = phone.startDraft('t-1', 'lager');

  expect(await waitForResult(phone.actions.sendDraft(receiptId))).toBe('not_sent');
  expect(phone.listRequests('sendWrite')).toEqual([]);
});

test('marks the table of a draft that could not be sent', async () => {
  const { phone, waitForResult, startOutage } = await createPairedFixture();
  await startOutage(phone);
  await waitForResult(phone.actions.sendDraft(phone.startDraft('t-1', 'lager')));

  expect(phone.getTable('t-1')).toMatchObject({ status: 'unsent', unsentUnitCount: 1 });
});

test('does not send a draft that was entered offline on reconnecting or leaving', async () => {
  const { phone, waitForResult, receiptId } = await createBlockedDraftFixture();
  await waitForResult(phone.actions.autoSendDraft(receiptId));

  expect(phone.listRequests('sendWrite')).toEqual([]);
  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test('does not send a blocked draft for Pay or Split', async () => {
  const { phone, waitForResult, receiptId } = await createBlockedDraftFixture();

  expect(await waitForResult(phone.actions.flushDraft(receiptId))).toBe('not_sent');
});

test('sends a blocked draft on Send', async () => {
  const { phone, operator, waitForResult, receiptId } = await createBlockedDraftFixture();
  await waitForResult(phone.actions.sendDraft(receiptId));

  expect(operator.getReceipt(receiptId).totalCents).toBe(450);
});

test('disables auto-send for a draft that was entered before an outage', async () => {
  const { phone, waitForResult, startOutage, endOutage } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  await startOutage(phone);
  await endOutage(phone);

  expect(await waitForResult(phone.actions.flushDraft(receiptId))).toBe('not_sent');
});

describe('when the register refuses one of five lines as sold out', () => {
  async function createSoldOutFixture() {
    const fixture = await createPairedFixture();
    const receiptId = fixture.phone.startDraft('t-1', 'lager', 'cola', 'schnitzel', 'soup', 'tea');
    fixture.operator.updateProduct('schnitzel', { active: false });
    await fixture.waitForResult(fixture.phone.actions.sendDraft(receiptId));
    return { ...fixture, receiptId };
  }

  test('names that line', async () => {
    const { phone } = await createSoldOutFixture();

    expect(phone.listNotices()).toMatchObject([
      {
        type: 'line_refused',
        name: 'Wiener Schnitzel',
        qty: 1,
        message: 'Wiener Schnitzel is sold out.',
      },
    ]);
  });

  test('keeps the other four unsent on leaving', async () => {
    const { phone, waitForResult, receiptId } = await createSoldOutFixture();
    await waitForResult(phone.actions.autoSendDraft(receiptId));

    expect(phone.getOrder(receiptId).unsentUnitCount).toBe(4);
  });
});

describe('when the register refuses a reduction', () => {
  async function createRefusedReductionFixture() {
    const { phone, operator, createReceipt, waitForResult } = await createPairedFixture();
    const receiptId = await createReceipt({ lager: 3 });
    operator.setSwitches({ allowsReductions: false });
    phone.actions.editSentLine(receiptId, phone.getOrder(receiptId).sentLines[0], { qty: 1 });
    phone.addUnits(receiptId, 'schnitzel');
    await waitForResult(phone.actions.sendDraft(receiptId));
    return { phone, receiptId };
  }

  test('names the reduction', async () => {
    const { phone } = await createRefusedReductionFixture();

    expect(phone.listNotices()).toMatchObject([
      { type: 'line_refused', name: 'Lager 0.5 L', qty: -2 },
    ]);
  });

  test('keeps only the additions in the draft', async () => {
    const { phone, receiptId } = await createRefusedReductionFixture();

    expect(phone.listUnsentLines(receiptId)).toEqual(['1 Wiener Schnitzel']);
  });
});

describe('when a refusal has no lineId', () => {
  async function createRefusalFixture() {
    const { phone, waitForResult } = await createPairedFixture();
    const receiptId = phone.startDraft('t-1', 'lager');
    const error = { type: 'refused', code: 'register_unavailable', message: 'Closing the day' };
    phone.fixedResults.sendWrite = { ok: false, error };
    await waitForResult(phone.actions.sendDraft(receiptId));
    return { phone, receiptId };
  }

  test('shows its message', async () => {
    const { phone } = await createRefusalFixture();

    expect(phone.listNotices()).toMatchObject([
      { type: 'write_refused', message: 'Closing the day' },
    ]);
  });

  test('keeps every line', async () => {
    const { phone, receiptId } = await createRefusalFixture();

    expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
  });
});

test('restores a discarded draft once when Undo is tapped twice', async () => {
  const { phone } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.actions.discardDraft(receiptId);
  const [{ id }] = phone.getState().sessionNotices;
  phone.actions.undoDiscard(id);
  phone.actions.undoDiscard(id);

  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test('does not send an aborted order again on leaving', async () => {
  const { phone, waitForResult, waitUntilSynced } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.requestPlans.sendWrite = { fault: 'request_dropped' };
  void phone.actions.sendDraft(receiptId);
  await waitUntilSynced(phone);
  await waitForResult(phone.actions.autoSendDraft(receiptId));

  expect(phone.listRequests('sendWrite')).toHaveLength(1);
});
