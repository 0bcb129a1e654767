import type { RegisterClient } from '@/register/register-client';
import type { BaseContext } from '@/state/base-context';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import type { DeviceRepository } from '@/state/storage/device-repository';
import { createBackoff } from '@/state/sync/backoff';

/** Sends `connection.deviceLabel` to the register until `isLabelConfirmed`. */
export function createLabelSync(
  { store, services: { clock } }: BaseContext,
  deviceRepository: DeviceRepository,
  client: RegisterClient,
) {
  let status: 'idle' | 'sending' | 'stopped' = 'idle';
  const backoff = createBackoff(clock);

  function isDue() {
    return status === 'idle' && backoff.canRetry();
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
      if (!result.ok) {
        backoff.recordFailure();
        return;
      }
      backoff.clearFailures();
      deviceRepository.updatePairing({ type: 'label_confirmed', deviceLabel });
    },

    stopSync() {
      status = 'stopped';
      backoff.clearFailures();
    },
  };
}
