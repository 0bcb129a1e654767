import { randomUUID } from 'node:crypto';
import { noop } from 'es-toolkit';
import { systemClock } from '@/platform/clock';
import { createAppStore } from '@/state/app-store';
import { createDemoClient } from '@dev/fake-register/demo-client';
import { isDevelopmentHost } from '@dev/fakes/development-hosts';
import { createFakePermission } from '@dev/fakes/fake-permission';
import { createFakeUpdater } from '@dev/fakes/fake-updater';
import { createMemoryStorage } from '@dev/fakes/memory-storage';

/** The services of an unpaired device whose client calls `register` in process. */
export function createStoreServices(register, overrides = {}) {
  const { clock = systemClock, createId = randomUUID } = overrides;
  return {
    storage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    clock,
    createId,
    locale: { language: 'en', formatTag: 'en-US' },
    defaultDeviceLabel: 'Garden phone',
    localNetworkPermission: createFakePermission('granted'),
    updater: createFakeUpdater({ currentVersion: '1.0.0', onReload: noop }),
    createHttpClient: (_address, credentials) =>
      register.createClient({ deviceToken: credentials?.deviceToken ?? null, language: 'en' }),
    createDemoClient: (language) => createDemoClient({ clock, createId, language }),
    isHostAllowed: isDevelopmentHost,
    ...overrides,
  };
}

/** Pairs a new store with `register`, which leaves the pairing in the storage of `services`. */
export async function pairStore(register, services, port = 8470) {
  const store = createAppStore(services);
  const code = register.operator.createPairingCode();
  const failure = await store.actions.pairDevice({ host: '127.0.0.1', port, code });
  if (failure) throw new Error(`pairDevice failed with ${failure}`);
  return store;
}

export function waitForState(store, isExpected) {
  return new Promise((resolve) => {
    const checkState = () => {
      if (!isExpected(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** A colleague's device without a UI. Stop it with `actions.setForeground(false)`. */
export async function connectStore(
  register,
  overrides = { defaultDeviceLabel: 'Bar phone' },
  port,
) {
  const store = await pairStore(register, createStoreServices(register, overrides), port);
  store.actions.setForeground(true);
  await waitForState(store, (state) => state.catalog !== null);
  return store;
}
