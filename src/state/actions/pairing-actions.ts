import { parsePairingQr, type PairingTarget } from '@/domain/pairing/pairing-input';
import type { PairingFailure } from '@/state/app-state';
import { hasUnsentData } from '@/state/selectors/unsent-data';
import { createPairingRequester } from '@/state/session/pairing';
import type { SessionManager } from '@/state/session/session-manager';
import type { DeviceRepository } from '@/state/storage/device-repository';
import type { StoreContext } from '@/state/store-context';

/** `ignored`: another attempt is running, or this one was cancelled. */
type PairingOutcome = PairingFailure | 'ignored' | null;

export function createPairingActions(
  context: StoreContext,
  sessionManager: SessionManager,
  deviceRepository: DeviceRepository,
) {
  const { store } = context;
  const requestPairing = createPairingRequester(context, deviceRepository);
  let attemptController: AbortController | undefined;

  const isRunning = () => store.getState().pairingAttempt.status === 'running';

  /** Resolves with null once the device is paired. */
  async function pairDevice(
    target: PairingTarget,
    { isSwitchConfirmed = false } = {},
  ): Promise<PairingOutcome> {
    if (isRunning()) return 'ignored';
    attemptController = new AbortController();
    const { signal } = attemptController;
    store.setState({ pairingAttempt: { status: 'running' } });

    const { pairing, localChanges } = store.getState();
    const result = await requestPairing(target, {
      previousConnection: pairing.connection,
      requiresSameRegister: hasUnsentData(localChanges) && !isSwitchConfirmed,
      signal,
    });
    if (signal.aborted) return 'ignored';
    if (!result.ok) {
      store.setState({ pairingAttempt: { status: 'failed', failure: result.failure, target } });
      return result.failure;
    }
    sessionManager.replaceSession(result.credentials);
    store.setState({ pairingAttempt: { status: 'idle' } });
    return null;
  }

  /** Also clears the failure of the previous attempt. */
  function cancelPairing() {
    attemptController?.abort();
    store.setState({ pairingAttempt: { status: 'idle' } });
  }

  return {
    pairDevice,
    cancelPairing,

    async pairDeviceByQr(text: string): Promise<PairingOutcome> {
      const target = parsePairingQr(text);
      if (target) return pairDevice(target);
      if (isRunning()) return 'ignored';
      store.setState({ pairingAttempt: { status: 'failed', failure: 'foreign_qr', target } });
      return 'foreign_qr';
    },

    startPairingAgain() {
      deviceRepository.updatePairing({ type: 'pairing_again_started' });
    },

    cancelPairingAgain() {
      cancelPairing();
      deviceRepository.updatePairing({ type: 'pairing_again_cancelled' });
    },
  };
}
