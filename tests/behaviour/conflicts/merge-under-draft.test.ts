import { createTwoPhoneFixture } from './two-phone-fixture';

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

  test('frees the source table', async () => {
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

  test('moves them through a chain of merges during an outage', async () => {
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

  test('moves them after a Send that is rejected before the events of the merge arrive', async () => {
    const { phone, otherPhone, clock, receiptId, targetId, mergeOn, waitForWrite } =
      await createMergeFixture();
    phone.eventPlan = { delayMs: 900 };
    await mergeOn(otherPhone);
    await waitForWrite(phone.actions.sendDraft(receiptId));
    await clock.advanceTime(1000);

    expect(phone.listUnsentLines(targetId)).toEqual(['2 Espresso']);
  });

  test('adds them to the draft of table 2', async () => {
    const { phone, otherPhone, targetId, mergeOn } = await createMergeFixture();
    phone.addUnits(targetId, 'cola');
    await mergeOn(otherPhone);

    expect(phone.listUnsentLines(targetId)).toEqual(['2 Espresso', '1 Cola']);
  });
});
