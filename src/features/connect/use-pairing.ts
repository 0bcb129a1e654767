import { useEffect, useRef, useState } from 'react';
import { useActions, useServices } from '@/components/providers/app-context';
import type { PairingTarget } from '@/domain/pairing/pairing-input';
import type { PairingFailure } from '@/state/session/pairing';

export type ConnectFailure = PairingFailure | 'foreign_qr';

/** Runs one pairing attempt at a time. On success the route guard replaces Connect with Rooms. */
export function usePairing() {
  const { pairDevice } = useActions();
  const { playHaptic, localNetworkPermission, subscribeToForeground } = useServices();
  const [isPairing, setIsPairing] = useState(false);
  const [failure, setFailure] = useState<ConnectFailure | null>(null);
  const [lastTarget, setLastTarget] = useState<PairingTarget | null>(null);
  // The camera can report a second code before `isPairing` has rendered.
  const isRunning = useRef(false);

  async function startPairing(target: PairingTarget | null) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPairing(true);
    setLastTarget(target);
    setFailure(null);
    const result = target ? await pairDevice(target) : 'foreign_qr';
    playHaptic(result ? 'error' : 'success');
    setFailure(result);
    setIsPairing(false);
    isRunning.current = false;
  }

  // On return from the system settings, a granted permission ends its failure.
  useEffect(() => {
    if (failure !== 'local_network_denied') return;
    return subscribeToForeground(async () => {
      if ((await localNetworkPermission.getStatus()) === 'granted') setFailure(null);
    });
  }, [failure, localNetworkPermission, subscribeToForeground]);

  return { isPairing, failure, startPairing, retryPairing: () => startPairing(lastTarget) };
}
