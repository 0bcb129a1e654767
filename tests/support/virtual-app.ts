import { createAppStore } from '@/state/app-store';
import { createNodeClient } from './node-client';
import { createVirtualClient } from './virtual-client';
import { createVirtualFetch } from './virtual-fetch';

const NO_TRANSMISSION = { fault: 'request_dropped', requestDelayMs: 0, responseDelayMs: 0 };

/**
 * Starts the production store as one process of a phone, in the foreground. `services.clock` is a
 * virtual clock, and `network` is described in virtual-fetch.ts.
 */
export function launchApp(services, network) {
  const { clock } = services;
  const suspendedTimers = new Set();
  let isKilled = false;
  let isSuspended = false;

  /** Its timers stop in the background, and never fire after a kill. */
  const appClock = {
    getTimeMs: clock.getTimeMs,
    startTimer(delayMs, onExpire) {
      const timer = { onExpire };
      const cancelTimer = clock.startTimer(delayMs, () => {
        if (isKilled) return;
        if (isSuspended) suspendedTimers.add(timer);
        else onExpire();
      });
      return () => {
        cancelTimer();
        suspendedTimers.delete(timer);
      };
    },
  };

  // The code that is running at a kill continues, so its writes and requests are discarded.
  const guardStorage = (storage) => ({
    ...storage,
    setItem: (key, value) => isKilled || storage.setItem(key, value),
    removeItem: (key) => isKilled || storage.removeItem(key),
  });
  const appNetwork = {
    ...network,
    planRequest: (request) => (isKilled ? NO_TRANSMISSION : network.planRequest(request)),
  };
  const fetch = createVirtualFetch({ clock, appClock, network: appNetwork });

  const store = createAppStore({
    ...services,
    clock: appClock,
    storage: guardStorage(services.storage),
    cacheStorage: guardStorage(services.cacheStorage),
    secureStorage: guardStorage(services.secureStorage),
    createHttpClient: (address, credentials, { getLanguage }) =>
      createVirtualClient(appClock, createNodeClient(address, credentials, { getLanguage, fetch })),
  });
  store.actions.setForeground(true);

  return {
    ...store,
    clock: appClock,
    isActive: () => !isKilled && !isSuspended,

    killApp() {
      isKilled = true;
      // Closes the event stream, as the operating system closes the sockets of a process.
      clock.startTimer(0, () => store.actions.setForeground(false));
    },

    suspendApp() {
      store.actions.setForeground(false);
      isSuspended = true;
    },

    /** The expired timers fire before the foreground event, which is the less favourable order. */
    resumeApp() {
      if (isKilled) return;
      isSuspended = false;
      for (const timer of suspendedTimers) timer.onExpire();
      suspendedTimers.clear();
      store.actions.setForeground(true);
    },
  };
}
