import { createPairedFixture } from './store-fixture';

test('delays a body by its size divided by bytesPerSecond', async () => {
  const { phone, clock, operator, waitUntil } = await createPairedFixture();
  phone.bytesPerSecond = JSON.stringify(operator.getCatalog()).length;
  const startTimeMs = clock.getTimeMs();
  operator.updateProduct('lager', { priceCents: 500 });
  await waitUntil(() => phone.getState().catalog.catalogVersion === 2);

  // base64url adds a third to the size of the catalog.
  expect(clock.getTimeMs() - startTimeMs).toBeGreaterThan(1333);
  expect(clock.getTimeMs() - startTimeMs).toBeLessThan(1600);
});

test('applies jsonReplacer to an event', async () => {
  const { phone, createReceipt } = await createPairedFixture();
  phone.jsonReplacer = (key, value) => (key === 'note' ? 'replaced' : value);
  const receiptId = await createReceipt({ lager: 1 });

  expect(phone.getState().receipts[receiptId].lines).toMatchObject([{ note: 'replaced' }]);
});

test('sends no retry from a killed app', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.requestPlans.renameDevice = { fault: 'connection_refused' };
  void phone.actions.renameDevice('Terrace');
  await clock.advanceTime(100);
  phone.killApp();
  await clock.advanceTime(10_000);

  expect(phone.listRequests('renameDevice')).toHaveLength(1);
});

test('sends the retry of a suspended app only when it resumes', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.requestPlans.renameDevice = { fault: 'connection_refused' };
  void phone.actions.renameDevice('Terrace');
  await clock.advanceTime(100);
  phone.suspendApp();
  await clock.advanceTime(3000);
  expect(phone.listRequests('renameDevice')).toHaveLength(1);

  phone.resumeApp();
  await clock.advanceTime(0);
  expect(phone.listRequests('renameDevice')).toHaveLength(2);
});
