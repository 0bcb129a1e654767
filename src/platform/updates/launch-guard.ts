import { attempt } from 'es-toolkit/util/attempt';
import type { DeviceServices } from '@/platform/device-services';
import type { KeyValueStorage } from '@/platform/storage';
import { getOverrideUrl, LAUNCH_COUNT_KEY, setOverrideUrl } from './update-override';
import { isRunningEmergencyBundle, type UpdatesModule } from './updates-module';

const STABLE_RUN_MS = 10_000;
const ROLLBACK_LAUNCH_COUNT = 3;

type LaunchGuardOptions = Pick<DeviceServices, 'clock' | 'subscribeToForeground'> & {
  updates: UpdatesModule;
  storage: KeyValueStorage;
};

export type LaunchDecision =
  /** `cause` is the exception that interrupted the guard, if there was one. */
  | { action: 'start'; cause?: unknown }
  /** The caller renders the app only if `reloadResult.ok` is false. */
  | { action: 'rollback'; reloadResult: Promise<{ ok: true } | { ok: false; cause: unknown }> };

const START: LaunchDecision = { action: 'start' };

/**
 * Selects the embedded bundle after an emergency launch, or once launchCount reaches
 * ROLLBACK_LAUNCH_COUNT. expo-updates has no fallback of its own while a URL override is set.
 */
export function runLaunchGuard(options: LaunchGuardOptions): LaunchDecision {
  try {
    return decideLaunch(options);
  } catch (cause) {
    // A storage error, such as SQLITE_FULL, must not prevent the launch.
    return { action: 'start', cause };
  }
}

/** Resets launchCount after STABLE_RUN_MS or on a move to the background, whichever is first. */
function scheduleLaunchCountReset({ storage, clock, subscribeToForeground }: LaunchGuardOptions) {
  const cancelTimer = clock.startTimer(STABLE_RUN_MS, resetLaunchCount);
  const unsubscribe = subscribeToForeground((isForeground) => {
    if (!isForeground) resetLaunchCount();
  });

  function resetLaunchCount() {
    cancelTimer();
    unsubscribe();
    attempt(() => storage.removeItem(LAUNCH_COUNT_KEY));
  }
}

function decideLaunch(options: LaunchGuardOptions): LaunchDecision {
  const { updates, storage } = options;
  if (!updates.isEnabled) return START;
  const hasOverride = getOverrideUrl(storage) !== null;
  if (isRunningEmergencyBundle(updates) || (updates.isEmbeddedLaunch && hasOverride)) {
    setOverrideUrl(updates, storage, null);
    return START;
  }
  if (!hasOverride) return START;

  const launchCount = Number(storage.getItem(LAUNCH_COUNT_KEY)) + 1;
  if (launchCount < ROLLBACK_LAUNCH_COUNT) {
    scheduleLaunchCountReset(options);
    storage.setItem(LAUNCH_COUNT_KEY, String(launchCount));
    return START;
  }

  // Android persists the override asynchronously. The stored URL and launchCount therefore remain
  // until isEmbeddedLaunch is true, so that an interrupted rollback is repeated.
  updates.setUpdateURLAndRequestHeadersOverride(null);
  // If reloadAsync rejects, the next cold start launches the embedded bundle.
  const reloadResult = updates.reloadAsync().then(
    () => ({ ok: true }) as const,
    (cause: unknown) => ({ ok: false, cause }) as const,
  );
  return { action: 'rollback', reloadResult };
}
