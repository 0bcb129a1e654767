import { createPairedFixture, REGISTER_HOST } from '../store-fixture';

const NEW_HOST = '192.168.1.21';

test('deletes the token, the key and the cached receipts when the device is revoked', async () => {
  const fixture = await createPairedFixture();
  const { phone } = fixture;
  await fixture.revokePhone(phone);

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

test('keeps a draft unsent across a revocation and a new pairing', async () => {
  const fixture = await createPairedFixture();
  const { phone, pairPhone, waitForResult } = fixture;
  const receiptId = phone.startDraft('t-1', 'lager');
  await fixture.revokePhone(phone);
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
  await fixture.revokePhone(phone);
  phone.restartApp();
  await pairPhone(phone);

  expect(phone.getState().localChanges.paymentResults).toMatchObject([
    {
      payment: { registerReceiptNo: 'R-0001' },
    },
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

test('reports unknown_device when another register has the old address', async () => {
  const { phone, clock, registersByHost, createRegister } = await createPairedFixture();
  registersByHost.set(REGISTER_HOST, createRegister('register-2'));
  phone.restartApp();
  await clock.advanceTime(30_000);

  expect(phone.getState()).toMatchObject({ syncStatus: 'offline', syncError: 'unknown_device' });
});

test('reconnects without a status request', async () => {
  const { phone, startOutage, endOutage } = await createPairedFixture();
  phone.requests.length = 0;
  await startOutage(phone);
  await endOutage(phone);

  expect(phone.listRequests('getStatus')).toEqual([]);
});

test('stays paired when a write reaches another register at the old address', async () => {
  const { phone, clock, registersByHost, createRegister } = await createPairedFixture();
  registersByHost.set(REGISTER_HOST, createRegister('register-2'));
  phone.eventPlan = { fault: 'stream_stalled' };
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  await clock.advanceTime(3000);

  expect(phone.getState()).toMatchObject({
    pairing: { status: 'paired' },
    syncError: 'unknown_device',
  });
});

test.each([
  ['protocol_unsupported', { protocolVersion: 3 }],
  ['register_outdated', { registerId: 'register-1', registerName: 'Linde', protocolVersion: 1 }],
])('reports %s when the register has no envelope route', async (syncError, status) => {
  const { phone, clock } = await createPairedFixture();
  const createNotFoundResponse = () => new Response('Not Found', { status: 404 });
  phone.proxies = { streamEvents: createNotFoundResponse, getSnapshot: createNotFoundResponse };
  phone.fixedResults.getStatus = { ok: true, value: status };
  phone.actions.resetBackoff();
  await clock.advanceTime(5000);

  expect(phone.getState()).toMatchObject({ syncStatus: 'offline', syncError });
});
