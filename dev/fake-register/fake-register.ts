import {
  createInProcessClient,
  type ClientOptions,
  type InProcessClient,
} from './in-process-client';
import { createKeyStore, type KeyStore } from './pairing/key-store';
import { createOperator, type Operator } from './operator';
import { createRegisterState, type RegisterOptions } from './register-state';

export type FakeRegister = {
  createClient(options: ClientOptions): InProcessClient;
  operator: Operator;
  keyStore: KeyStore;
};

/**
 * Creates an in-memory register. Except for pairing codes and device keys, it is deterministic given
 * options.clock and options.createId.
 */
export function createFakeRegister(options: RegisterOptions): FakeRegister {
  const state = createRegisterState(options);
  return {
    createClient: (clientOptions) => createInProcessClient(state, clientOptions),
    operator: createOperator(state),
    keyStore: createKeyStore(state),
  };
}
