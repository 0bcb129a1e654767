import type { Capability } from '@/domain/catalog/catalog';
import { MESSAGES } from '@dev/fake-register/messages';
import type { RegisterState } from '@dev/fake-register/register-state';
import { createRefusal } from '@dev/fake-register/rejection';

export function hasCapability(state: RegisterState, capability: Capability): boolean {
  return state.catalog.capabilities.includes(capability);
}

export function assertCapability(state: RegisterState, capability: Capability): void {
  if (!hasCapability(state, capability)) throw createRefusal('not_found', MESSAGES.unsupported);
}
