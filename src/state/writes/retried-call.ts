import type { Receipt } from '@/domain/order/receipt';
import type { RegisterResult } from '@/register/errors';
import type { RegisterClient } from '@/register/register-client';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import type { GetSession } from '@/state/session/session';
import type { StoreContext } from '@/state/store-context';
import { waitForState } from '@/state/store-subscriptions';
import { applyReceipts } from '@/state/sync/register-data';
import { waitForDelay } from '@/state/time';

const RETRY_DELAY_MS = 2000;

/** Returns null instead of a request once the call is obsolete. */
type ReceiptCall = (
  client: RegisterClient,
  epoch?: string,
) => Promise<RegisterResult<Receipt[]>> | null;

/**
 * Repeats an idempotent call, across outages, until the register answers or the call is obsolete.
 * It is for locks and unbooked sums. A write that books something is never repeated this way.
 */
export async function callUntilAnswered(
  context: StoreContext,
  getSession: GetSession,
  callRegister: ReceiptCall,
): Promise<void> {
  const { store, services } = context;
  for (;;) {
    while (!selectCanWrite(store.getState())) await waitForState(store, selectCanWrite);
    const { epoch } = store.getState();
    const session = getSession();
    // With `epoch`, a restored register refuses the call instead of returning receipts of a later epoch.
    const result = session && (await callRegister(session.client, epoch ?? undefined));
    if (!result || store.getState().epoch !== epoch) return;
    if (result.ok) return applyReceipts(context, result.value);
    if (result.error.type === 'conflict') return applyReceipts(context, [result.error.receipt]);
    if (result.error.type === 'refused' && result.error.code !== 'epoch_changed') return;
    await waitForDelay(services.clock, RETRY_DELAY_MS);
  }
}
