import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useActions, useAppState, useServices } from '@/components/providers/app-context';
import type { PairingTarget } from '@/domain/pairing/pairing-input';

export type PairingControls = ReturnType<typeof usePairing>;

/** Connects a screen to `state.pairingAttempt`. On success the route guard shows Rooms. */
export function usePairing() {
  const { pairDevice, pairDeviceByQr, cancelPairing } = useActions();
  const { playHaptic, localNetworkPermission } = useServices();
  const attempt = useAppState((state) => state.pairingAttempt);
  const isFocused = useIsFocused();
  const failedAttempt = isFocused && attempt.status === 'failed' ? attempt : null;

  async function reportOutcome(pendingOutcome: ReturnType<typeof pairDevice>) {
    const outcome = await pendingOutcome;
    if (outcome !== 'ignored') playHaptic(outcome === null ? 'success' : 'error');
  }

  async function retryPairing(options?: { isSwitchConfirmed: boolean }) {
    if (failedAttempt?.target) await reportOutcome(pairDevice(failedAttempt.target, options));
  }

  /** The app becomes active after the local network prompt, and after the system settings. */
  const handleActivation = useEffectEvent(async () => {
    const failure = failedAttempt?.failure;
    if (failure === 'unreachable' || failure === 'timeout') return retryPairing();
    if (failure !== 'local_network_denied') return;
    if ((await localNetworkPermission.getStatus()) === 'granted') await retryPairing();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void handleActivation();
    });
    return () => subscription.remove();
  }, []);

  // An attempt belongs to the screen that started it.
  useEffect(() => (isFocused ? cancelPairing : undefined), [cancelPairing, isFocused]);

  return {
    isPairing: attempt.status === 'running',
    failure: failedAttempt?.failure ?? null,
    startPairing: (target: PairingTarget) => reportOutcome(pairDevice(target)),
    startPairingByQr: (text: string) => reportOutcome(pairDeviceByQr(text)),
    retryPairing,
    cancelPairing,
  };
}
