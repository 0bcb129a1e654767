import type { Language } from '@/domain/language';
import type { SampleVoucher } from '@/domain/payment/voucher';
import type { RegisterClient } from '@/register/register-client';
import { createInProcessClient } from './in-process-client';
import { createSampleCatalog, SAMPLE_STOCK_COUNTS } from './sample-catalog';
import { createRegisterState, type RegisterOptions } from './register-state';
import { issueVoucher } from './vouchers';

export const DEMO_VOUCHERS: SampleVoucher[] = [
  { code: 'GS-2041-7730', kind: 'multi' },
  { code: 'GS-5518-0264', kind: 'single' },
];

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

/** Returns an authenticated client of a new in-memory register without receipts. */
export function createDemoClient({ clock, createId, language }: DemoOptions): RegisterClient {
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
  state.devicesByToken.set(deviceToken, { deviceId, deviceLabel: 'Demo' });
  for (const { code, kind } of DEMO_VOUCHERS) {
    issueVoucher(state, { code, kind, balanceCents: VOUCHER_BALANCES_CENTS[kind] });
  }
  return {
    ...createInProcessClient(state, { deviceToken, language }),
    pairDevice: async ({ deviceLabel }) => ({
      ok: true,
      value: { ...IDENTITY, deviceLabel, registerName },
    }),
  };
}
