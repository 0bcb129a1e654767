import { match } from 'ts-pattern';
import { z } from 'zod';
import { connectionSchema, type Connection } from './connection';

/**
 * This is a stored format.
 *
 * - `pairing_again`: Connect is visible while the session with `connection` continues.
 * - `revoked`: the register answered with status 401.
 * - `credentials_missing`: the secure store has no credentials, as after a restore from a backup.
 */
export const pairingSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('unpaired'), connection: z.null() }),
  z.object({
    status: z.enum(['paired', 'pairing_again', 'revoked', 'credentials_missing']),
    connection: connectionSchema,
  }),
]);

export type Pairing = z.infer<typeof pairingSchema>;

export type PairingAction =
  | { type: 'paired'; connection: Connection }
  | { type: 'launched'; hasCredentials: boolean }
  | { type: 'pairing_again_started' }
  | { type: 'pairing_again_cancelled' }
  | { type: 'renamed'; deviceLabel: string }
  | { type: 'label_confirmed'; deviceLabel: string }
  | { type: 'revoked' }
  | { type: 'disconnected' };

export const UNPAIRED: Pairing = { status: 'unpaired', connection: null };

function hasSession({ status }: Pairing): boolean {
  return status === 'paired' || status === 'pairing_again';
}

export function reducePairing(pairing: Pairing, action: PairingAction): Pairing {
  if (action.type === 'paired') return { status: 'paired', connection: action.connection };
  if (action.type === 'disconnected') return UNPAIRED;
  if (!pairing.connection || !hasSession(pairing)) return pairing;

  const { status, connection } = pairing;
  return match(action)
    .returnType<Pairing>()
    .with({ type: 'launched' }, ({ hasCredentials }) => ({
      status: hasCredentials || connection.demo ? 'paired' : 'credentials_missing',
      connection,
    }))
    .with({ type: 'pairing_again_started' }, () => ({ status: 'pairing_again', connection }))
    .with({ type: 'pairing_again_cancelled' }, () => ({ status: 'paired', connection }))
    .with({ type: 'revoked' }, () => ({ status: 'revoked', connection }))
    .with({ type: 'renamed' }, ({ deviceLabel }) => ({
      status,
      connection: { ...connection, deviceLabel, isLabelConfirmed: false },
    }))
    .with({ type: 'label_confirmed' }, ({ deviceLabel }) => ({
      status,
      connection: { ...connection, isLabelConfirmed: deviceLabel === connection.deviceLabel },
    }))
    .exhaustive();
}
