import { createPairedFixture } from '../store-fixture';

const TEA = [{ productId: 'tea', qty: 1 }];

/** A phone that knows a receipt of one lager on t-1. `snapshots` lists those sent to it later. */
async function createResumeFixture() {
  const fixture = await createPairedFixture();
  const { phone, clock } = fixture;
  const receiptId = await fixture.createReceipt({ lager: 1 });
  const snapshots = [];
  let replaceValue = (value) => value;
  phone.jsonReplacer = (key, value) => {
    if (key === 'snapshot') snapshots.push(value);
    return replaceValue(value);
  };

  /** Runs `changeRegister` while the phone is in the background, then waits 100 ms. */
  async function runInBackground(changeRegister) {
    phone.suspendApp();
    changeRegister();
    phone.resumeApp();
    await clock.advanceTime(100);
  }

  /** The register sends the receipt `receiptId` with `fields` from now on. */
  function replaceReceiptFields(fields) {
    replaceValue = (value) =>
      value?.id === receiptId && value.lines ? { ...value, ...fields } : value;
  }

  return { ...fixture, receiptId, snapshots, runInBackground, replaceReceiptFields };
}

describe('on foreground', () => {
  test('receives only the receipts that changed after the last event', async () => {
    const { operator, snapshots, runInBackground } = await createResumeFixture();

    await runInBackground(() => operator.createReceipt('t-2', TEA));

    expect(snapshots).toMatchObject([{ baseSequenceNumber: 1, receipts: [{ tableId: 't-2' }] }]);
  });

  test('keeps the object of an unchanged receipt', async () => {
    const { phone, operator, receiptId, runInBackground } = await createResumeFixture();
    const receipt = phone.getState().receipts[receiptId];

    await runInBackground(() => operator.createReceipt('t-2', TEA));

    expect(phone.getState().receipts[receiptId]).toBe(receipt);
  });

  test.each(['payReceipt', 'cancelReceipt'])('frees a table after %s', async (method) => {
    const { phone, operator, receiptId, runInBackground } = await createResumeFixture();

    await runInBackground(() => operator[method](receiptId));

    expect(phone.getTable('t-1').status).toBe('free');
  });

  test('marks a draft whose receipt has changed', async () => {
    const { phone, operator, receiptId, runInBackground } = await createResumeFixture();
    phone.addUnits(receiptId, 'cola');

    await runInBackground(() => operator.addItems(receiptId, TEA));

    expect(phone.listNoticeTypes()).toEqual(['conflict']);
  });

  test('receives the stock counts', async () => {
    const { phone, operator, runInBackground } = await createResumeFixture();

    await runInBackground(() => operator.setStockCount('tea', 3));

    expect(phone.getState().stockCounts).toEqual({ tea: 3 });
  });

  test('receives the UI release', async () => {
    const { phone, operator, runInBackground } = await createResumeFixture();

    await runInBackground(() => operator.offerUiRelease({ version: '1.1.0' }));

    expect(phone.getState().uiRelease).toEqual({ version: '1.1.0' });
  });

  test('loads a changed catalog', async () => {
    const { phone, operator, runInBackground } = await createResumeFixture();

    await runInBackground(() => operator.replaceCatalog({ currency: 'CHF' }));

    expect(phone.getState().catalog.currency).toBe('CHF');
  });

  test('frees a paid table when the register ignores the resume point', async () => {
    const { phone, operator, receiptId, runInBackground } = await createResumeFixture();
    operator.setSwitches({ canResume: false });

    await runInBackground(() => operator.payReceipt(receiptId));

    expect(phone.getTable('t-1').status).toBe('free');
  });

  test('receives a whole snapshot instead of a delta of 21 closed receipts', async () => {
    const { operator, receiptId, snapshots, runInBackground } = await createResumeFixture();

    await runInBackground(() => {
      for (let count = 0; count < 21; count += 1) {
        operator.payReceipt(operator.createReceipt('t-2', TEA).id);
      }
    });

    expect(snapshots).toMatchObject([{ receipts: [{ id: receiptId }] }]);
  });
});

describe('the resume point', () => {
  test('advances with a stock event', async () => {
    const { clock, operator, snapshots, runInBackground } = await createResumeFixture();
    operator.setStockCount('tea', 3);
    await clock.advanceTime(100);

    await runInBackground(() => {});

    expect(snapshots).toMatchObject([{ baseSequenceNumber: 2 }]);
  });

  test('does not pass an event that a response has overtaken', async () => {
    const { phone, operator, waitForResult, runInBackground } = await createResumeFixture();
    phone.eventPlan = { delayMs: 1000 };
    operator.createReceipt('t-2', TEA);
    await waitForResult(phone.actions.sendDraft(phone.startDraft('t-3', 'cola')));

    await runInBackground(() => (phone.eventPlan = {}));

    expect(phone.getTable('t-2').openTotalCents).toBe(300);
  });

  test('does not pass a sequenceNumber that the stream has omitted', async () => {
    const { phone, clock, operator, runInBackground } = await createResumeFixture();
    phone.jsonReplacer = (_, value) =>
      value?.receipt?.tableId === 't-2' ? { type: 'unknown.event' } : value;
    operator.createReceipt('t-2', TEA);
    operator.createReceipt('t-3', TEA);
    await clock.advanceTime(100);

    await runInBackground(() => {});

    expect(phone.getTable('t-2').openTotalCents).toBe(300);
  });

  test('is not used after a restart', async () => {
    const { phone, clock, snapshots } = await createResumeFixture();
    phone.suspendApp();

    phone.restartApp();
    await clock.advanceTime(100);

    expect(snapshots.map(({ baseSequenceNumber }) => baseSequenceNumber)).toEqual([undefined]);
  });
});

test('keeps a response that is newer than a late delta', async () => {
  const { phone, clock, operator, receiptId } = await createResumeFixture();
  phone.requestPlans.getSnapshot = { responseDelayMs: 1000 };
  phone.requestPlans.streamEvents = { fault: 'request_dropped' };
  phone.eventPlan = { fault: 'stream_stalled' };
  operator.createReceipt('t-2', TEA);
  phone.actions.openPayment(receiptId);
  await clock.advanceTime(2100);

  phone.actions.addPaymentPart(receiptId, 'cash');
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(1100);

  expect([phone.getTable('t-1').status, phone.getTable('t-2').status]).toEqual([
    'free',
    'occupied',
  ]);
});

describe('with a malformed receipt', () => {
  test.each([{ totalCents: 0.5 }, { id: null }, { sequenceNumber: null }])(
    'marks the table of a receipt that changed in the background and has %j',
    async (fields) => {
      const fixture = await createResumeFixture();
      const { phone, operator, receiptId } = fixture;
      fixture.replaceReceiptFields(fields);

      await fixture.runInBackground(() => operator.addItems(receiptId, TEA));

      expect([phone.getState().syncStatus, phone.getTable('t-1').status]).toEqual([
        'live',
        'malformed',
      ]);
    },
  );

  test('shows a receipt that the register has repaired without a change', async () => {
    const fixture = await createResumeFixture();
    const { phone, operator, receiptId } = fixture;
    fixture.replaceReceiptFields({ totalCents: 0.5 });
    await fixture.runInBackground(() => operator.addItems(receiptId, TEA));

    await fixture.runInBackground(() => fixture.replaceReceiptFields({}));

    expect(phone.getTable('t-1')).toMatchObject({ status: 'occupied', openTotalCents: 750 });
  });
});

describe.each([
  ['a new epoch', false],
  ['the same epoch', true],
])('after a restore from a backup with %s', (_, keepsEpoch) => {
  async function createRestoredPhone() {
    const { phone, clock, operator, receiptId, runInBackground } = await createResumeFixture();
    const backup = operator.createBackup();
    const epoch = operator.getEpoch();
    operator.addItems(receiptId, TEA);
    await clock.advanceTime(100);
    if (keepsEpoch) phone.jsonReplacer = (key, value) => (key === 'epoch' ? epoch : value);
    await runInBackground(() => operator.restoreBackup(backup));
    return phone;
  }

  test('shows the older version of a receipt', async () => {
    expect((await createRestoredPhone()).getTable('t-1').openTotalCents).toBe(450);
  });

  test('reports the lost lines', async () => {
    expect((await createRestoredPhone()).listNotices()).toMatchObject([
      { type: 'register_reset', lostReceipts: [{ lines: [{ qty: 1 }] }] },
    ]);
  });
});
