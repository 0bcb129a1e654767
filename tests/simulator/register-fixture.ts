import type { WriteRequest } from '@/domain/write';
import type { RegisterEvent } from '@/register/events';
import { createIdSequence } from '@dev/fakes/id-sequence';
import { createBasicRegister } from '@tests/support/basic-register';
import { getValue } from '@tests/contract/results';
import { createVirtualClock } from '@tests/support/virtual-clock';

/** A register on a virtual clock, with one streaming client and one receipt of 2 x 450 cents. */
export async function createRegisterFixture(registerOverrides = {}) {
  const clock = createVirtualClock();
  const createId = createIdSequence();
  const { createClient, operator } = createBasicRegister({
    clock,
    createId,
    ...registerOverrides,
  });
  const anonymousClient = createClient({ deviceToken: null, language: 'en' });
  const sendCode = (code: string, idempotencyKey = createId()) =>
    anonymousClient.pairDevice({
      code,
      installationId: idempotencyKey,
      deviceLabel: 'Anna',
      idempotencyKey,
    });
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
  return {
    clock,
    operator,
    client,
    receipt,
    lock,
    events,
    streamEnd,
    sendCode,
    sendWrite,
    pairClient,
  };
}
