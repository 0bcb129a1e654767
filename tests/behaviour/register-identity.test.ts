import { createPairedFixture, REGISTER_HOST } from './store-fixture';

const NEW_HOST = '192.168.1.21';

function listRequestsWithToken(phone) {
  return phone.requests.filter(({ deviceToken }) => deviceToken !== null);
}

async function revokePhone({ phone, operator, waitUntil }) {
  operator.revokeDevice(phone.getState().pairing.connection.id);
  await waitUntil(() => phone.getState().pairing.status === 'revoked');
}

test('deletes the token and the cached receipts when the device is revoked', async () => {
  const fixture = await createPairedFixture();
  const { phone } = fixture;
  await revokePhone(fixture);

  expect([...phone.services.secureStorage.values.keys()]).toEqual(['installation-id']);
  expect(phone.services.cacheStorage.values.size).toBe(0);
});

test('unpairs on a 401 to a write, and keeps its outcome unknown', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.fixedResults.sendWrite = { ok: false, error: { type: 'unauthorized' } };
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  await clock.advanceTime(100);

  expect(phone.getState()).toMatchObject({
    pairing: { status: 'revoked' },
    localChanges: { operations: [{ status: 'unknown' }] },
  });
});

test('holds a draft across a revocation and a new pairing', async () => {
  const fixture = await createPairedFixture();
  const { phone, pairPhone, waitForResult } = fixture;
  const receiptId = phone.startDraft('t-1', 'lager');
  await revokePhone(fixture);
  await pairPhone(phone);

  expect(await waitForResult(phone.actions.flushDraft(receiptId))).toBe('not_sent');
  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test('resolves an unknown payment after a revocation, a restart and a new pairing', async () => {
  const fixture = await createPairedFixture();
  const { phone, clock, pairPhone, createReceipt } = fixture;
  const receiptId = await createReceipt({ lager: 1 });
  phone.actions.addPaymentPart(receiptId, 'credit');
  phone.requestPlans.sendWrite = { fault: 'response_dropped' };
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(100);
  await revokePhone(fixture);
  phone.restartApp();
  await pairPhone(phone);

  expect(phone.getState().localChanges.paymentResults).toMatchObject([
    { payment: { registerReceiptNo: 'R-0001' } },
  ]);
});

test('resolves an unknown order after pairing with the same register at a new address', async () => {
  const { phone, clock, registersByHost, pairPhone, startOutage } = await createPairedFixture();
  phone.requestPlans.sendWrite = { fault: 'response_dropped' };
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  await clock.advanceTime(1);
  await startOutage(phone);
  registersByHost.set(NEW_HOST, registersByHost.get(REGISTER_HOST));
  registersByHost.delete(REGISTER_HOST);
  phone.isLinkUp = true;
  await pairPhone(phone, NEW_HOST);

  expect(phone.getTable('t-1')).toMatchObject({ status: 'occupied', openTotalCents: 450 });
  expect(phone.listNoticeTypes()).toEqual(['order_sent']);
});

test('sends no token to another register at the old address', async () => {
  const { phone, clock, registersByHost, createRegister } = await createPairedFixture();
  registersByHost.set(REGISTER_HOST, createRegister('register-2'));
  phone.requests.length = 0;
  phone.restartApp();
  await clock.advanceTime(30_000);
  expect(phone.getState()).toMatchObject({ syncStatus: 'offline', syncError: 'wrong_register' });

  phone.actions.disconnectDevice();
  expect(listRequestsWithToken(phone)).toEqual([]);
});

test.each(['invalid_response', 'server_error', 'unauthorized'])(
  'sends no token once the address answers the status call with %s',
  async (type) => {
    const { phone, clock, createReceipt, waitUntil } = await createPairedFixture();
    const receiptId = await createReceipt({ lager: 1 });
    phone.fixedResults.getStatus = { ok: false, error: { type } };
    phone.eventPlan = { fault: 'stream_stalled' };
    phone.requests.length = 0;
    await waitUntil(() => phone.getState().syncError !== null);
    phone.addUnits(receiptId, 'cola');
    void phone.actions.sendDraft(receiptId);
    void phone.actions.checkVoucher(receiptId, 'GS-1');
    void phone.actions.renameDevice('Terrace');
    phone.actions.openPayment(receiptId);
    await clock.advanceTime(30_000);

    expect(listRequestsWithToken(phone)).toEqual([]);
    expect(phone.getState().pairing.status).toBe('paired');
  },
);

test('stays paired when the 401 to a write comes from another register', async () => {
  const { phone, clock, registersByHost, createRegister } = await createPairedFixture();
  registersByHost.set(REGISTER_HOST, createRegister('register-2'));
  phone.eventPlan = { fault: 'stream_stalled' };
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  await clock.advanceTime(3000);

  expect(phone.getState()).toMatchObject({
    pairing: { status: 'paired' },
    syncError: 'wrong_register',
  });
});

test('reports a newer protocol, even if its status has no registerId, and keeps the draft', async () => {
  const { phone, clock } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  const value = { registerId: '', registerName: '', protocolVersion: 2 };
  phone.fixedResults.getStatus = { ok: true, value };
  phone.actions.resetBackoff();
  await clock.advanceTime(100);

  expect(phone.getState()).toMatchObject({
    syncStatus: 'offline',
    syncError: 'protocol_unsupported',
  });
  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});
