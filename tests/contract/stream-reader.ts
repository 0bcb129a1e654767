import { EventEmitter, on } from 'node:events';
import type { RegisterEvent } from '@/register/events';
import type { RegisterClient, SyncOptions } from '@/register/register-client';

const STREAM_TIMEOUT_MS = 20_000;

/** Resolves once the first event has arrived. The stream ends when its device is revoked. */
export async function openStream(client: RegisterClient, options?: SyncOptions) {
  const signal = AbortSignal.timeout(STREAM_TIMEOUT_MS);
  const emitter = new EventEmitter();
  const events = on(emitter, 'event', { signal });
  const end = client.streamEvents((event) => emitter.emit('event', event), signal, options);

  async function readEvent(isMatch: (event: RegisterEvent) => boolean): Promise<RegisterEvent> {
    const [event] = (await events.next()).value;
    return isMatch(event) ? event : readEvent(isMatch);
  }

  return {
    firstEvent: await readEvent(() => true),
    readEventOfType: (type: RegisterEvent['type']) => readEvent((event) => event.type === type),
    readReceiptEvent: (id: string) =>
      readEvent((event) => event.type === 'receipt.updated' && event.receipt.id === id),
    waitForEnd: () => end.then(() => (signal.aborted ? 'timeout' : 'closed')),
  };
}
