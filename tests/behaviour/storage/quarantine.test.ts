import { range } from 'es-toolkit';
import { createPairedFixture } from '../store-fixture';

const CHANGES_KEY = 'local-changes.register-1';

function listQuarantinedTexts({ services: { storage } }) {
  return storage
    .listKeys()
    .filter((key) => key.includes('.quarantine.'))
    .map((key) => storage.getItem(key));
}

/** Restarts a phone with two drafts, after `corruptDraft` has altered the first one in storage. */
async function restartWithCorruptDraft(corruptDraft) {
  const { phone } = await createPairedFixture();
  const corruptId = phone.startDraft('t-1', 'lager', 'cola');
  const intactId = phone.startDraft('t-2', 'tea');
  const document = JSON.parse(phone.services.storage.getItem(CHANGES_KEY));
  corruptDraft(document.data.drafts[corruptId]);
  phone.services.storage.setItem(CHANGES_KEY, JSON.stringify(document));
  phone.restartApp();
  return { phone, corruptId, intactId };
}

test('keeps the other drafts when one is invalid', async () => {
  const { phone, intactId } = await restartWithCorruptDraft((draft) => delete draft.tableId);

  expect(Object.keys(phone.getState().localChanges.drafts)).toEqual([intactId]);
});

test('keeps the other lines of a draft when one is invalid', async () => {
  const { phone, corruptId } = await restartWithCorruptDraft(
    (draft) => (draft.additions[0].qty = 0.4),
  );

  expect(phone.listUnsentLines(corruptId)).toEqual(['1 Cola']);
});

test('quarantines only the invalid record', async () => {
  const { phone } = await restartWithCorruptDraft((draft) => (draft.additions[0] = 'corrupt'));

  expect(listQuarantinedTexts(phone)).toEqual(['["corrupt"]']);
});

test('reports a quarantined record at the first start only', async () => {
  const { phone } = await restartWithCorruptDraft((draft) => delete draft.tableId);
  expect(phone.listNoticeTypes()).toEqual(['records_quarantined']);

  phone.restartApp();
  expect(phone.listNoticeTypes()).toEqual([]);
});

test.each(['{"formatVersion":2,"data":{"dra', 'null', '{"formatVersion":2,"data":7}'])(
  'quarantines the whole text %s',
  async (text) => {
    const { phone } = await createPairedFixture();
    phone.services.storage.setItem(CHANGES_KEY, text);
    phone.restartApp();

    expect(listQuarantinedTexts(phone).map((entry) => JSON.parse(entry).text)).toEqual([text]);
  },
);

test('does not overwrite a corrupt document before it is quarantined', async () => {
  const { phone } = await createPairedFixture();
  const { storage } = phone.services;
  storage.setItem(CHANGES_KEY, 'corrupt');
  storage.isFull = true;
  phone.restartApp();
  storage.isFull = false;
  phone.startDraft('t-1', 'lager');

  expect(listQuarantinedTexts(phone).map((entry) => JSON.parse(entry).text)).toEqual(['corrupt']);
});

test('keeps the 10 newest quarantine entries', async () => {
  const { phone, clock } = await createPairedFixture();
  for (const index of range(12)) {
    phone.services.storage.setItem(CHANGES_KEY, `corrupt ${index}`);
    phone.restartApp();
    await clock.advanceTime(10);
  }

  const texts = listQuarantinedTexts(phone).map((entry) => JSON.parse(entry).text);
  expect([texts.length, texts[0]]).toEqual([10, 'corrupt 2']);
});

test('recovers the local changes by pairing again after the stored pairing is corrupted', async () => {
  const { phone, pairPhone } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.services.storage.setItem('device', 'corrupt');
  phone.restartApp();
  await pairPhone(phone);

  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});
