import { selectRemoteChanges } from '@/state/selectors/conflict-selectors';
import { selectRound } from '@/state/selectors/menu-selectors';
import { DRINK_TAX_RATE_PCT } from '@dev/fake-register/sample/menu';
import { createOrderingFixture, ON_THE_HOUSE, TEN_PERCENT } from './ordering-fixture';

const ONE_FREE = { discountEdit: { qty: 1, discount: ON_THE_HOUSE } };

/** The receipt has 3 × €7.20. */
async function createSpritzFixture() {
  const fixture = await createOrderingFixture();
  return {
    ...fixture,
    receiptId: await fixture.sendOrder('aperol-spritz', 'aperol-spritz', 'aperol-spritz'),
  };
}

/** One of the 3 units is booked as on the house. */
async function createDiscountedFixture() {
  const fixture = await createSpritzFixture();
  fixture.editFirstLine(fixture.receiptId, ONE_FREE);
  await fixture.sendDraft(fixture.receiptId);
  return fixture;
}

describe('a discount', () => {
  test('shows the total that the register then books', async () => {
    const { phone, receiptId, editFirstLine, sendDraft, listBookedPrices } =
      await createSpritzFixture();
    editFirstLine(receiptId, { discountEdit: { qty: 2, discount: TEN_PERCENT } });
    expect(phone.getOrder(receiptId).totalCents).toBe(2016);

    await sendDraft(receiptId);

    expect(listBookedPrices(receiptId)).toEqual([
      [1, 720],
      [2, 648],
    ]);
  });

  test('covers no more units than a reduction leaves', async () => {
    const { receiptId, editFirstLine, sendDraft, listBookedPrices } = await createSpritzFixture();
    editFirstLine(receiptId, {
      qty: 1,
      reasonId: 'complaint',
      discountEdit: { qty: 3, discount: TEN_PERCENT },
    });

    await sendDraft(receiptId);

    expect(listBookedPrices(receiptId)).toEqual([[1, 648]]);
  });

  test('on the receipt replaces the earlier one', async () => {
    const { phone, receiptId, sendDraft, listBookedPrices } = await createDiscountedFixture();
    phone.actions.discountReceipt(receiptId, TEN_PERCENT);
    expect(phone.getOrder(receiptId).totalCents).toBe(1944);

    await sendDraft(receiptId);

    expect(listBookedPrices(receiptId)).toEqual([
      [2, 648],
      [1, 648],
    ]);
  });

  test('can be removed', async () => {
    const { phone, receiptId, sendDraft, listBookedPrices } = await createDiscountedFixture();
    phone.actions.discountReceipt(receiptId, null);

    await sendDraft(receiptId);

    expect(listBookedPrices(receiptId)).toEqual([
      [2, 720],
      [1, 720],
    ]);
  });

  test('is counted once while its event precedes the response', async () => {
    const { phone, clock, receiptId, editFirstLine } = await createSpritzFixture();
    editFirstLine(receiptId, ONE_FREE);
    phone.requestPlans.sendWrite = { responseDelayMs: 3000 };
    void phone.actions.sendDraft(receiptId);

    await clock.advanceTime(2000);

    expect(phone.getOrder(receiptId)).toMatchObject({
      operation: { status: 'sending' },
      totalCents: 1440,
    });
  });

  test('is booked once after a lost response and a restart', async () => {
    const { phone, receiptId, editFirstLine, sendDraft, waitUntilSynced, listBookedPrices } =
      await createSpritzFixture();
    editFirstLine(receiptId, ONE_FREE);
    phone.requestPlans.sendWrite = { fault: 'response_dropped' };
    expect(await sendDraft(receiptId)).toBe('unknown');

    phone.restartApp();
    await waitUntilSynced(phone);

    expect(listBookedPrices(receiptId)).toEqual([
      [2, 720],
      [1, 0],
    ]);
    expect(phone.getOrder(receiptId).unsentUnitCount).toBe(0);
  });

  test('that the register refuses leaves the other changes in the draft', async () => {
    const { phone, receiptId, editFirstLine, sendDraft } = await createSpritzFixture();
    const discountEdit = { qty: 1, discount: { ...TEN_PERCENT, id: 'withdrawn' } };
    editFirstLine(receiptId, { qty: 2, reasonId: 'complaint', discountEdit });

    await sendDraft(receiptId);

    expect(phone.listNotices().at(-1)).toMatchObject({ type: 'line_refused', isDiscount: true });
    expect(phone.getOrder(receiptId)).toMatchObject({
      unsentDiscounts: [],
      unsentLines: [{ qty: -1, reasonId: 'complaint' }],
    });
  });

  test('is not copied by one more or Repeat', async () => {
    const { phone, receiptId } = await createDiscountedFixture();
    const order = phone.getOrder(receiptId);

    phone.actions.reorderOneUnit(receiptId, order.sentLines[1]);

    expect(phone.getOrder(receiptId).unsentLines).toMatchObject([{ qty: 1, unitCents: 720 }]);
    expect(selectRound(phone.getState(), order).items).toMatchObject([{ qty: 3, unitCents: 720 }]);
  });

  test.each(['multi', 'single'])('lowers what a voucher of kind %s can cover', async (kind) => {
    const { phone, operator, receiptId, waitForResult } = await createDiscountedFixture();
    const code = operator.issueVoucher({
      kind,
      balanceCents: 5000,
      taxRatePct: DRINK_TAX_RATE_PCT,
    });

    const result = await waitForResult(phone.actions.checkVoucher(receiptId, code));

    expect(result.value.applicableCents).toBe(1440);
  });

  test('keeps its price through a split and a merge', async () => {
    const { phone, receiptId, waitForResult, listBookedPrices } = await createDiscountedFixture();
    const getReceipt = (id) => phone.getOrder(id).receipt;
    const lines = [{ lineId: getReceipt(receiptId).lines[1].id, qty: 1 }];

    const { newReceiptId } = await waitForResult(
      phone.actions.splitReceipt(getReceipt(receiptId), lines),
    );
    expect(listBookedPrices(newReceiptId)).toEqual([[1, 0]]);
    await waitForResult(
      phone.actions.mergeReceipts(getReceipt(newReceiptId), getReceipt(receiptId)),
    );

    expect(listBookedPrices(receiptId)).toEqual([
      [2, 720],
      [1, 0],
    ]);
  });
});

describe('a name', () => {
  test('is sent without a line, trimmed', async () => {
    const { phone, operator, receiptId, sendDraft } = await createSpritzFixture();
    phone.actions.setReceiptName(receiptId, ' Mrs  Huber ');

    await sendDraft(receiptId);

    expect(operator.getReceipt(receiptId).name).toBe('Mrs Huber');
  });

  test('is no change once it is set back', async () => {
    const { phone, receiptId } = await createSpritzFixture();
    phone.actions.setReceiptName(receiptId, 'Huber');

    phone.actions.setReceiptName(receiptId, '');

    expect(phone.getOrder(receiptId).unsentUnitCount).toBe(0);
  });

  test('of a new receipt waits for the first line', async () => {
    const { phone, operator, sendDraft } = await createOrderingFixture();
    const receiptId = phone.actions.startReceipt('t-counter');
    phone.actions.setReceiptName(receiptId, 'Huber');
    phone.actions.setTakeaway(receiptId, true);
    expect(phone.getOrder(receiptId).unsentUnitCount).toBe(0);
    phone.addUnits(receiptId, 'aperol-spritz');

    await sendDraft(receiptId);

    expect(operator.getReceipt(receiptId)).toMatchObject({ name: 'Huber', isTakeaway: true });
  });
});

describe('a draft with every kind of change', () => {
  const EXPECTED_ORDER = {
    name: 'Huber',
    unsentDiscounts: [{ qty: 1, differenceCents: -720 }],
    unsentLines: [
      { productId: 'goulash', seatNumber: 2, willBeHeld: true },
      { qty: -1, reasonId: 'complaint' },
    ],
  };

  async function createDraftFixture() {
    const fixture = await createSpritzFixture();
    const { phone, receiptId, editFirstLine } = fixture;
    phone.addUnits(receiptId, 'goulash');
    const [{ id }] = phone.getOrder(receiptId).unsentLines;
    phone.actions.editUnsentLine(receiptId, id, { qty: 1, note: '', scope: 'all', seatNumber: 2 });
    phone.actions.setCourseHeld(receiptId, 'mains', true);
    phone.actions.setReceiptName(receiptId, 'Huber');
    editFirstLine(receiptId, { qty: 2, reasonId: 'complaint', ...ONE_FREE });
    return fixture;
  }

  test('survives a restart', async () => {
    const { phone, receiptId, waitUntilSynced } = await createDraftFixture();

    phone.restartApp();
    await waitUntilSynced(phone);

    expect(phone.getOrder(receiptId)).toMatchObject(EXPECTED_ORDER);
  });

  test('is emptied by Discard, and restored by Undo', async () => {
    const { phone, receiptId } = await createDraftFixture();
    phone.actions.discardDraft(receiptId);
    expect(phone.getOrder(receiptId)).toMatchObject({
      name: '',
      unsentUnitCount: 0,
      totalCents: 2160,
    });

    phone.actions.undoDiscard(phone.getState().sessionNotices.at(-1).id);

    expect(phone.getOrder(receiptId)).toMatchObject(EXPECTED_ORDER);
  });

  test('returns from a request that never arrived', async () => {
    const { phone, receiptId, sendDraft, waitUntilSynced } = await createDraftFixture();
    phone.requestPlans.sendWrite = { fault: 'request_dropped' };

    await sendDraft(receiptId);
    await waitUntilSynced(phone);

    expect(phone.getOrder(receiptId)).toMatchObject(EXPECTED_ORDER);
  });

  test('follows a merge', async () => {
    const { phone, receiptId, pairPhone, createReceipt, waitForResult, waitUntil } =
      await createDraftFixture();
    const colleague = await pairPhone();
    const targetId = await createReceipt({ 'beef-broth': 1 });
    await waitUntil(() => colleague.getOrder(targetId));
    const [source, target] = [receiptId, targetId].map((id) => colleague.getOrder(id).receipt);

    await waitForResult(colleague.actions.mergeReceipts(source, target));
    await waitUntil(() => phone.getOrder(targetId).hasConflict);

    expect(phone.getOrder(targetId)).toMatchObject(EXPECTED_ORDER);
  });
});

describe('a conflict', () => {
  async function createConflict(editAsColleague) {
    const fixture = await createSpritzFixture();
    const { phone, receiptId } = fixture;
    const colleague = await fixture.pairPhone();
    fixture.editFirstLine(receiptId, ONE_FREE);
    editAsColleague(colleague, fixture);
    await fixture.sendDraft(receiptId, colleague);
    await fixture.waitUntil(() => phone.getOrder(receiptId).hasConflict);
    return {
      order: phone.getOrder(receiptId),
      changes: selectRemoteChanges(phone.getState(), receiptId),
    };
  }

  test('names the units that a colleague has discounted', async () => {
    const { changes } = await createConflict((colleague, { receiptId, editFirstLine }) =>
      editFirstLine(receiptId, ONE_FREE, colleague),
    );

    expect(changes).toMatchObject([
      { type: 'discounted', lines: [{ productId: 'aperol-spritz', qty: 1 }] },
    ]);
  });

  test('names the name that a colleague has set, and keeps the draft', async () => {
    const { changes, order } = await createConflict((colleague, { receiptId }) =>
      colleague.actions.setReceiptName(receiptId, 'Huber'),
    );

    expect(changes).toEqual([{ type: 'named', name: 'Huber' }]);
    expect(order.totalCents).toBe(1440);
  });

  test('drops a discount that a colleague has given to the whole line', async () => {
    const { order } = await createConflict((colleague, { receiptId }) =>
      colleague.actions.discountReceipt(receiptId, ON_THE_HOUSE),
    );

    expect(order).toMatchObject({ unsentUnitCount: 0, totalCents: 0 });
  });
});
