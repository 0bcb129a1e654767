import type { RegisterClient } from '@/register/register-client';
import type { BaseContext } from '@/state/base-context';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import type { DeviceRepository } from '@/state/storage/device-repository';

const RETRY_DELAY_MS = 15_000;

/** Sends `connection.deviceLabel` to the register until `isLabelConfirmed`. */
export function createLabelSync(
  { store, services: { clock } }: BaseContext,
  deviceRepository: DeviceRepository,
  client: RegisterClient,
) {
  let status: 'idle' | 'sending' | 'stopped' = 'idle';
  let earliestAttemptTimeMs = 0;

  function isDue() {
    return status === 'idle' && clock.getTimeMs() >= earliestAttemptTimeMs;
  }

  return {
    async sendLabel(): Promise<void> {
      const state = store.getState();
      const { connection } = state.pairing;
      if (!connection || connection.isLabelConfirmed || !selectCanWrite(state) || !isDue()) return;
      const { deviceLabel } = connection;
      status = 'sending';
      const result = await client.renameDevice(deviceLabel);
      if (status !== 'sending') return;
      status = 'idle';
      if (result.ok) deviceRepository.updatePairing({ type: 'label_confirmed', deviceLabel });
      else earliestAttemptTimeMs = clock.getTimeMs() + RETRY_DELAY_MS;
    },

    stopSync() {
      status = 'stopped';
    },
  };
}
