import { randomUUID } from 'node:crypto';
import { systemClock } from '@/platform/clock';
import { createFakeRegister, type FakeRegister } from '@dev/fake-register/fake-register';
import { createInnCatalog } from '@dev/fake-register/inn-catalog';
import type { RegisterOptions } from '@dev/fake-register/register-state';

/** Defaults to the English inn catalog, the system clock and random ids. */
export function createInnRegister(overrides: Partial<RegisterOptions> = {}): FakeRegister {
  return createFakeRegister({
    clock: systemClock,
    createId: randomUUID,
    catalog: createInnCatalog('en'),
    ...overrides,
  });
}
