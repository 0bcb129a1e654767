import type { WriteRequest } from '@/domain/write';
import { systemClock } from '@/platform/clock';
import type { RegisterEvent } from '@/register/events';
import { getValue } from '@tests/contract/results';
import { createFakeRegister } from '@dev/fake-register/fake-register';
import { createInnCatalog } from '@dev/fake-register/inn-catalog';

/** A register on fake timers with one streaming client and one receipt of two lagers, 900 cents. */
export async function createRegisterFixture(catalog = createInnCatalog('en')) {
  jest.useFakeTimers({ now: new Date('2027-01-10T19:00:00Z') });
  let idCount = 0;
  const createId = () => `id-${++idCount}`;
  const { createClient, operator } = createFakeRegister({ clock: systemClock, createId, catalog });
  const anonymousClient = createClient({ deviceToken: null, language: 'en' });
  const sendCode = (code: string, idempotencyKey = createId()) =>
    anonymousClient.pairDevice({ code, deviceLabel: 'Anna', idempotencyKey });
  async function pairClient() {
    const { deviceToken } = getValue(await sendCode(operator.createPairingCode()));
    return createClient({ deviceToken, language: 'en' });
  }
  const client = await pairClient();
  const receipt = operator.createReceipt('t-12', [{ productId: 'lager', qty: 2 }]);
  const { epoch } = getValue(await client.getSnapshot(null))!.snapshot;
  const sendWrite = (kind: WriteRequest['kind'], payload: object) =>
    client.sendWrite({
      id: createId(),
      epoch,
      receiptId: receipt.id,
      baseVersion: 1,
      kind,
      payload,
    } as WriteRequest);
  const events: RegisterEvent[] = [];
  const streamEnd = client.streamEvents(
    (event) => events.push(event),
    new AbortController().signal,
  );
  const lock = { receiptId: receipt.id, lockId: 'lock-1' };
  return { operator, client, receipt, lock, events, streamEnd, sendCode, sendWrite, pairClient };
}
