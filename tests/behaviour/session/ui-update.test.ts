import { createPairedFixture } from '../store-fixture';

/** The register offers a release, whose download takes no time. */
async function createReleaseFixture() {
  const reloadApp = jest.fn();
  const updater = {
    currentVersion: '1.0.0',
    async loadRelease({ confirmReload }) {
      if (!(await confirmReload())) return { status: 'cancelled' };
      reloadApp();
      return { status: 'reloading' };
    },
  };
  const fixture = await createPairedFixture({ updater });
  fixture.operator.offerUiRelease({ version: '1.1.0' });
  await fixture.clock.advanceTime(100);
  return { ...fixture, reloadApp };
}

test('reloads only after the write in flight and the one that waits for it', async () => {
  const { phone, clock, reloadApp } = await createReleaseFixture();
  phone.requestPlans.sendWrite = { responseDelayMs: 1000 };
  const receiptId = phone.startDraft('t-1', 'lager');
  void phone.actions.sendDraft(receiptId);
  phone.addUnits(receiptId, 'cola');
  void phone.actions.autoSendDraft(receiptId);
  void phone.actions.loadUpdate();
  await clock.advanceTime(2000);
  expect(phone.getState().update.status).toBe('waiting_for_writes');
  expect(reloadApp).not.toHaveBeenCalled();

  await clock.advanceTime(200);
  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test('does not wait for an operation whose outcome is unknown', async () => {
  const { phone, waitForResult, reloadApp } = await createReleaseFixture();
  phone.requestPlans.sendWrite = { fault: 'server_error' };
  await waitForResult(phone.actions.sendDraft(phone.startDraft('t-1', 'lager')));
  await phone.actions.loadUpdate();

  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload while a draft exists in memory only', async () => {
  const { phone, clock, reloadApp } = await createReleaseFixture();
  phone.services.storage.isFull = true;
  phone.startDraft('t-1', 'lager');
  void phone.actions.loadUpdate();
  await clock.advanceTime(5000);
  expect(reloadApp).not.toHaveBeenCalled();

  phone.services.storage.isFull = false;
  await clock.advanceTime(200);
  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test.each([
  ['withdraws', null],
  ['replaces', { version: '1.2.0' }],
])(
  'does not reload if the register %s the offer while a reload waits',
  async (_verb, uiRelease) => {
    const { phone, operator, clock, reloadApp } = await createReleaseFixture();
    phone.services.storage.isFull = true;
    phone.startDraft('t-1', 'lager');
    void phone.actions.loadUpdate();

    operator.offerUiRelease(uiRelease);
    await clock.advanceTime(100);
    phone.services.storage.isFull = false;
    await clock.advanceTime(200);

    expect(reloadApp).not.toHaveBeenCalled();
  },
);

test('loads once when the offer is dismissed and tapped again during the load', async () => {
  const { phone, clock, reloadApp } = await createReleaseFixture();
  void phone.actions.loadUpdate();
  phone.actions.dismissUpdate('1.1.0');
  void phone.actions.loadUpdate();
  await clock.advanceTime(100);

  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test('keeps a dismissed version across a restart', async () => {
  const { phone } = await createReleaseFixture();
  phone.actions.dismissUpdate('1.1.0');
  phone.restartApp();

  expect(phone.getState().preferences.dismissedVersion).toBe('1.1.0');
});
