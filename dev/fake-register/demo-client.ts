import type { Language } from '@/domain/language';
import type { SampleVoucher } from '@/domain/payment/voucher';
import type { DemoClient } from '@/register/demo-client';
import { createInProcessClient } from './in-process-client';
import { createSampleCatalog, SAMPLE_STOCK_COUNTS } from './sample-catalog';
import { createRegisterState, type RegisterOptions, type RegisterState } from './register-state';
import { addSampleEvening } from './sample/evening';
import { setKitchenStatus } from './service/kitchen';
import { issueVoucher } from './payment/vouchers';

export const DEMO_VOUCHERS: SampleVoucher[] = [
  { code: 'GS-2041-7730', kind: 'multi' },
  { code: 'GS-5518-0264', kind: 'single' },
];

const COOKING_TIME_MS = 20_000;
const VOUCHER_BALANCES_CENTS = { multi: 2500, single: 2000 };
const REGISTER_NAME = { en: 'Demo register', de: 'Demo-Kasse' };

/** Constant, so that a stored demo Connection matches the instance created after an app restart. */
const IDENTITY = {
  registerId: 'demo-register',
  deviceId: 'demo-device',
  deviceToken: 'demo-token',
  deviceKey: 'demo-key',
};

type DemoOptions = Pick<RegisterOptions, 'clock' | 'createId'> & { language: Language };

/** Reports each line as ready that was fired at least COOKING_TIME_MS ago. */
function advanceKitchen(state: RegisterState): void {
  const latestFireTimeMs = state.clock.getTimeMs() - COOKING_TIME_MS;
  for (const receipt of [...state.activeReceiptsById.values()]) {
    const lineIds = receipt.lines
      .filter((line) => Date.parse(line.kitchenStatusUpdatedAt ?? '') <= latestFireTimeMs)
      .map(({ id }) => id);
    setKitchenStatus(state, receipt, lineIds, 'ready');
  }
}

/** Returns an authenticated client of a new in-memory register without receipts. */
export function createDemoClient({ clock, createId, language }: DemoOptions): DemoClient {
  const { registerId, deviceId, deviceToken } = IDENTITY;
  const registerName = REGISTER_NAME[language];
  const state = createRegisterState({
    clock,
    createId,
    catalog: createSampleCatalog(language),
    stockCounts: SAMPLE_STOCK_COUNTS,
    registerId,
    registerName,
    receiptNumberPrefix: 'DEMO-',
  });
  const device = { deviceId, deviceLabel: 'Demo' };
  state.devicesByToken.set(deviceToken, device);
  for (const { code, kind } of DEMO_VOUCHERS) {
    issueVoucher(state, { code, kind, balanceCents: VOUCHER_BALANCES_CENTS[kind] });
  }
  const client = createInProcessClient(state, { deviceToken, language });
  return {
    ...client,
    addSampleEvening: () => addSampleEvening(state, device),
    // The heartbeat drives the kitchen, so that the demo holds no timer in the background.
    streamEvents: (onEvent, signal, options) =>
      client.streamEvents(
        (event) => {
          onEvent(event);
          if (event.type === 'heartbeat') advanceKitchen(state);
        },
        signal,
        options,
      ),
    pairDevice: async ({ deviceLabel }) => ({
      ok: true,
      value: { ...IDENTITY, deviceLabel, registerName },
    }),
  };
}
