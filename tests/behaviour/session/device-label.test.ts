import { createPairedFixture } from '../store-fixture';

function listLabels({ phone, operator }) {
  return [phone.getState().pairing.connection, ...operator.listDevices()].map(
    ({ deviceLabel }) => deviceLabel,
  );
}

test.each(['request_dropped', 'response_dropped'])(
  'has the same label as the register after the fault %s',
  async (fault) => {
    const fixture = await createPairedFixture();
    const { phone, clock } = fixture;
    phone.requestPlans.renameDevice = { fault };
    phone.actions.renameDevice('Dora');
    await clock.advanceTime(100);
    phone.requestPlans = {};
    await clock.advanceTime(30_000);

    expect(listLabels(fixture)).toEqual(['Dora', 'Dora']);
  },
);

test('sends a label that was entered offline after a restart', async () => {
  const fixture = await createPairedFixture();
  const { phone, clock, startOutage, endOutage } = fixture;
  await startOutage(phone);
  phone.actions.renameDevice('Dora');
  phone.restartApp();
  await endOutage(phone);
  await clock.advanceTime(100);

  expect(listLabels(fixture)).toEqual(['Dora', 'Dora']);
});

test('sends a label that was entered while the previous one was in flight', async () => {
  const fixture = await createPairedFixture();
  fixture.phone.actions.renameDevice('Dora');
  fixture.phone.actions.renameDevice('Emil');
  await fixture.clock.advanceTime(2000);

  expect(listLabels(fixture)).toEqual(['Emil', 'Emil']);
});

test('sends a confirmed label once', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.actions.renameDevice('Dora');
  await clock.advanceTime(60_000);

  expect(phone.listRequests('renameDevice')).toHaveLength(1);
});

test('keeps the label when it pairs again', async () => {
  const fixture = await createPairedFixture();
  const { phone, clock, pairPhone } = fixture;
  phone.actions.renameDevice('Dora');
  await clock.advanceTime(100);
  await pairPhone(phone);

  expect(listLabels(fixture)).toEqual(['Dora', 'Dora']);
});
