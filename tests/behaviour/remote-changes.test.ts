import { selectRemoteChanges } from '@/state/selectors/conflict-selectors';
import { createPairedFixture } from './store-fixture';
import { formatLines } from './test-phone';

/** Two phones, and a receipt of `qtyByProductId` on table t-1. */
async function createTwoPhoneFixture(qtyByProductId) {
  const fixture = await createPairedFixture();
  const { phone, clock, operator, waitForResult } = fixture;
  const otherPhone = await fixture.pairPhone();
  const receiptId = qtyByProductId && (await fixture.createReceipt(qtyByProductId));

  /** Waits for `outcome`, and for its events to reach both phones. */
  async function waitForWrite(outcome) {
    await waitForResult(outcome);
    await clock.advanceTime(100);
  }

  return {
    ...fixture,
    otherPhone,
    receiptId,
    waitForWrite,
    listChanges: (id = receiptId) => selectRemoteChanges(phone.getState(), id),
    listRegisterLines: (id = receiptId) => formatLines(operator.getReceipt(id).lines),
    setFirstLineQty: (device, qty) =>
      device.actions.editSentLine(receiptId, device.getOrder(receiptId).sentLines[0], { qty }),

    /** Opens a receipt of one tea on `tableId`, and returns its id. */
    async createTarget(tableId) {
      const { id } = operator.createReceipt(tableId, [{ productId: 'tea', qty: 1 }]);
      await clock.advanceTime(100);
      return id;
    },

    mergeReceipts: (device, sourceId, targetId) =>
      waitForWrite(
        device.actions.mergeReceipts(operator.getReceipt(sourceId), operator.getReceipt(targetId)),
      ),
  };
}

describe('when two phones lower 2 burgers to 1', () => {
  async function createLoweredFixture() {
    const fixture = await createTwoPhoneFixture({ burger: 2 });
    fixture.setFirstLineQty(fixture.phone, 1);
    fixture.setFirstLineQty(fixture.otherPhone, 1);
    await fixture.waitForWrite(fixture.otherPhone.actions.sendDraft(fixture.receiptId));
    return fixture;
  }

  test('tells the second that one is taken back', async () => {
    const { listChanges } = await createLoweredFixture();

    expect(listChanges()).toMatchObject([{ type: 'lowered', lines: [{ name: 'Burger', qty: 1 }] }]);
  });

  test('leaves the second a conflict with nothing to send', async () => {
    const { phone, receiptId } = await createLoweredFixture();

    expect(phone.getOrder(receiptId)).toMatchObject({ hasConflict: true, unsentUnitCount: 0 });
  });

  test('voids one burger after Send on the second', async () => {
    const { phone, receiptId, waitForWrite, listRegisterLines } = await createLoweredFixture();
    await waitForWrite(phone.actions.sendDraft(receiptId));

    expect(listRegisterLines()).toEqual(['1 Burger']);
  });

  test('voids one burger if both send at once, and the second sends again', async () => {
    const { phone, otherPhone, receiptId, waitForWrite, setFirstLineQty, listRegisterLines } =
      await createTwoPhoneFixture({ burger: 2 });
    setFirstLineQty(phone, 1);
    setFirstLineQty(otherPhone, 1);
    void otherPhone.actions.sendDraft(receiptId);
    await waitForWrite(phone.actions.sendDraft(receiptId));
    await waitForWrite(phone.actions.sendDraft(receiptId));

    expect(listRegisterLines()).toEqual(['1 Burger']);
  });
});

test('totals 450 cents after another phone removes the line that this one has lowered', async () => {
  const { phone, otherPhone, receiptId, waitForWrite, setFirstLineQty } =
    await createTwoPhoneFixture({ burger: 2, lager: 1 });
  setFirstLineQty(phone, 1);
  setFirstLineQty(otherPhone, 0);
  await waitForWrite(otherPhone.actions.sendDraft(receiptId));

  expect(phone.getOrder(receiptId).totalCents).toBe(450);
});

test('ends the conflict when the waiter removes the last unsent line', async () => {
  const { phone, clock, operator, receiptId } = await createTwoPhoneFixture({ tea: 1 });
  phone.addUnits(receiptId, 'lager');
  operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
  await clock.advanceTime(100);
  phone.actions.removeChange(receiptId, phone.getOrder(receiptId).unsentLines[0].id);

  expect(phone.getOrder(receiptId).hasConflict).toBe(false);
});

test('names the units that another phone has split off', async () => {
  const { phone, otherPhone, operator, receiptId, waitForWrite, listChanges } =
    await createTwoPhoneFixture({ burger: 2 });
  const receipt = operator.getReceipt(receiptId);
  phone.addUnits(receiptId, 'cola');
  await waitForWrite(
    otherPhone.actions.splitReceipt(receipt, [{ lineId: receipt.lines[0].id, qty: 1 }]),
  );

  expect(listChanges()).toMatchObject([{ type: 'split', lines: [{ name: 'Burger', qty: 1 }] }]);
});

test('names the table to which another phone has moved the receipt', async () => {
  const { phone, otherPhone, operator, receiptId, waitForWrite, listChanges } =
    await createTwoPhoneFixture({ tea: 1 });
  phone.addUnits(receiptId, 'cola');
  await waitForWrite(otherPhone.actions.transferReceipt(operator.getReceipt(receiptId), 't-8'));

  expect(listChanges()).toEqual([{ type: 'moved', tableId: 't-8' }]);
});

describe('with 2 unsent espressos on a receipt that is merged into table 2', () => {
  async function createMergeFixture() {
    const fixture = await createTwoPhoneFixture({ lager: 1 });
    const targetId = await fixture.createTarget('t-2');
    fixture.phone.addUnits(fixture.receiptId, 'espresso', 'espresso');
    const mergeOn = (device) => fixture.mergeReceipts(device, fixture.receiptId, targetId);
    return { ...fixture, targetId, mergeOn };
  }

  test.each(['phone', 'otherPhone'])(
    'keeps them unsent on table 2 after a merge on %s',
    async (name) => {
      const fixture = await createMergeFixture();
      const { phone, targetId, waitForWrite } = fixture;
      await fixture.mergeOn(fixture[name]);
      await waitForWrite(phone.actions.autoSendDraft(targetId));

      expect(phone.listUnsentLines(targetId)).toEqual(['2 Espresso']);
    },
  );

  test('frees the vacated table', async () => {
    const { phone, otherPhone, mergeOn } = await createMergeFixture();
    await mergeOn(otherPhone);

    expect(phone.getTable('t-1').status).toBe('free');
  });

  test('books them on table 2 with one Send', async () => {
    const { phone, otherPhone, targetId, mergeOn, waitForWrite, listRegisterLines } =
      await createMergeFixture();
    await mergeOn(otherPhone);
    await waitForWrite(phone.actions.sendDraft(targetId));

    expect(listRegisterLines(targetId)).toEqual(['1 Tea', '1 Lager 0.5 L', '2 Espresso']);
  });

  test('names the merge, and the lines of table 2', async () => {
    const { otherPhone, targetId, mergeOn, listChanges } = await createMergeFixture();
    await mergeOn(otherPhone);

    expect(listChanges(targetId)).toMatchObject([
      { type: 'merged', tableId: 't-2' },
      { type: 'added', lines: [{ name: 'Tea', qty: 1 }] },
    ]);
  });

  test('reports no conflict for the own merge', async () => {
    const { phone, mergeOn } = await createMergeFixture();
    await mergeOn(phone);

    expect(phone.listNoticeTypes()).toEqual([]);
  });

  test('follows a chain of merges that happened while the phone slept', async () => {
    const fixture = await createMergeFixture();
    const { phone, otherPhone, targetId } = fixture;
    await fixture.startOutage(phone);
    await fixture.mergeOn(otherPhone);
    const lastTargetId = await fixture.createTarget('t-3');
    await fixture.mergeReceipts(otherPhone, targetId, lastTargetId);
    phone.restartApp();
    await fixture.endOutage(phone);

    expect(phone.listUnsentLines(lastTargetId)).toEqual(['2 Espresso']);
  });

  test('follows after its Send is rejected before the events of the merge arrive', async () => {
    const { phone, otherPhone, clock, receiptId, targetId, mergeOn, waitForWrite } =
      await createMergeFixture();
    phone.eventPlan = { delayMs: 900 };
    await mergeOn(otherPhone);
    await waitForWrite(phone.actions.sendDraft(receiptId));
    await clock.advanceTime(1000);

    expect(phone.listUnsentLines(targetId)).toEqual(['2 Espresso']);
  });

  test('joins the draft of table 2', async () => {
    const { phone, otherPhone, targetId, mergeOn } = await createMergeFixture();
    phone.addUnits(targetId, 'cola');
    await mergeOn(otherPhone);

    expect(phone.listUnsentLines(targetId)).toEqual(['2 Espresso', '1 Cola']);
  });
});

describe('an own move', () => {
  test('keeps the unsent items unsent on the new table', async () => {
    const { phone, operator, receiptId, waitForWrite } = await createTwoPhoneFixture({ tea: 1 });
    phone.addUnits(receiptId, 'cola');
    await waitForWrite(phone.actions.transferReceipt(operator.getReceipt(receiptId), 't-8'));
    await waitForWrite(phone.actions.autoSendDraft(receiptId));

    expect(phone.getTable('t-8').unsentUnitCount).toBe(1);
  });

  test('is not listed among the remote changes of a draft with a conflict', async () => {
    const { phone, clock, operator, receiptId, waitForWrite, listChanges } =
      await createTwoPhoneFixture({ tea: 1 });
    phone.addUnits(receiptId, 'cola');
    const receipt = operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
    await clock.advanceTime(100);
    await waitForWrite(phone.actions.transferReceipt(receipt, 't-8'));

    expect(listChanges()).toMatchObject([{ type: 'added' }]);
  });

  test('of a receipt that was never sent books it on the new table', async () => {
    const { phone, operator, waitForWrite } = await createTwoPhoneFixture();
    const receiptId = phone.startDraft('t-1', 'lager');
    phone.actions.transferNewReceipt(receiptId, 't-8');
    await waitForWrite(phone.actions.sendDraft(receiptId));

    expect(operator.listReceipts()).toMatchObject([{ tableId: 't-8', totalCents: 450 }]);
  });
});

describe('when two phones start a receipt on a free table', () => {
  async function createCompetingFixture(...productIds) {
    const fixture = await createTwoPhoneFixture();
    const { phone, otherPhone, waitForWrite } = fixture;
    const receiptId = phone.startDraft('t-1', ...productIds);
    const otherReceiptId = otherPhone.startDraft('t-1', 'tea');
    await waitForWrite(otherPhone.actions.sendDraft(otherReceiptId));
    return { ...fixture, receiptId, otherReceiptId };
  }

  test('shows the second the order of the first', async () => {
    const { receiptId, listChanges } = await createCompetingFixture('lager');

    expect(listChanges(receiptId)).toMatchObject([
      { type: 'started', lines: [{ name: 'Tea', qty: 1 }] },
    ]);
  });

  test('reports the conflict at the first item if the draft was still empty', async () => {
    const { phone, receiptId } = await createCompetingFixture();
    phone.addUnits(receiptId, 'lager');

    expect(phone.getOrder(receiptId).hasConflict).toBe(true);
  });

  test('does not send the second draft on leaving', async () => {
    const { phone, receiptId, waitForWrite } = await createCompetingFixture('lager');
    await waitForWrite(phone.actions.autoSendDraft(receiptId));

    expect(phone.listRequests('sendWrite')).toEqual([]);
  });

  test('adds the second draft to the first receipt on request', async () => {
    const { phone, operator, receiptId, otherReceiptId, waitForWrite } =
      await createCompetingFixture('lager');
    phone.actions.mergeNewReceipt(receiptId, otherReceiptId);
    await waitForWrite(phone.actions.sendDraft(otherReceiptId));

    expect(operator.listReceipts()).toMatchObject([{ totalCents: 750 }]);
  });

  test('books a second receipt on Send', async () => {
    const { phone, operator, receiptId, waitForWrite } = await createCompetingFixture('lager');
    await waitForWrite(phone.actions.sendDraft(receiptId));

    expect(operator.listReceipts()).toMatchObject([{ totalCents: 300 }, { totalCents: 450 }]);
  });
});

test('reports no conflict for a second receipt on an occupied table', async () => {
  const { phone } = await createTwoPhoneFixture({ tea: 1 });

  expect(phone.getOrder(phone.startDraft('t-1', 'lager')).hasConflict).toBe(false);
});

test('reports no conflict for another own receipt on the table of a draft', async () => {
  const { phone, waitForWrite } = await createTwoPhoneFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  await waitForWrite(phone.actions.sendDraft(phone.startDraft('t-1', 'tea')));

  expect(phone.getOrder(receiptId).hasConflict).toBe(false);
});
