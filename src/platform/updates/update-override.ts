import type { KeyValueStorage } from '@/platform/storage';
import type { UpdatesModule } from './updates-module';

// The embedded bundle and every release share these keys, so they must never change.
const OVERRIDE_URL_KEY = 'updates.overrideUrl';
export const LAUNCH_COUNT_KEY = 'updates.launchCount';

/** Reads the stored copy of the override URL, for which expo-updates has no getter. */
export function getOverrideUrl(storage: KeyValueStorage): string | null {
  return storage.getItem(OVERRIDE_URL_KEY);
}

/**
 * Selects the release that expo-updates downloads and launches, and removes LAUNCH_COUNT_KEY.
 * A `manifestUrl` of `null` selects the embedded bundle.
 */
export function setOverrideUrl(
  updates: UpdatesModule,
  storage: KeyValueStorage,
  manifestUrl: string | null,
): void {
  if (manifestUrl === null) {
    updates.setUpdateURLAndRequestHeadersOverride(null);
    storage.removeItem(OVERRIDE_URL_KEY);
  } else {
    updates.setUpdateURLAndRequestHeadersOverride({ updateUrl: manifestUrl, requestHeaders: {} });
    storage.setItem(OVERRIDE_URL_KEY, manifestUrl);
  }
  storage.removeItem(LAUNCH_COUNT_KEY);
}
