import { randomUUID } from 'node:crypto';
import { systemClock } from '@/platform/clock';
import { createFakeRegister, type FakeRegister } from '@dev/fake-register/fake-register';
import { createSampleCatalog, SAMPLE_STOCK_COUNTS } from '@dev/fake-register/sample-catalog';
import type { RegisterOptions } from '@dev/fake-register/register-state';

/** Defaults to the English sample catalog, the system clock and random ids. */
export function createSampleRegister(overrides: Partial<RegisterOptions> = {}): FakeRegister {
  return createFakeRegister({
    clock: systemClock,
    createId: randomUUID,
    catalog: createSampleCatalog('en'),
    stockCounts: SAMPLE_STOCK_COUNTS,
    ...overrides,
  });
}
