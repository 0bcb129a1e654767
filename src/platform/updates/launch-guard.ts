import { attempt } from 'es-toolkit/util/attempt';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import type { Clock } from '@/platform/clock';
import type { KeyValueStorage } from '@/platform/storage';
import { getOverrideUrl, LAUNCH_COUNT_KEY, setOverrideUrl } from './update-override';
import { isRunningEmergencyBundle, type UpdatesModule } from './updates-module';

const STABLE_RUN_MS = 10_000;
const ROLLBACK_LAUNCH_COUNT = 3;

type LaunchGuardOptions = { updates: UpdatesModule; storage: KeyValueStorage; clock: Clock };

/** After `rollback` a reload is in progress, and the caller must not render the app. */
type LaunchDecision = 'start' | 'rollback';

/**
 * Returns to the embedded bundle if a release cannot launch or crashes repeatedly. expo-updates has
 * no fallback of its own while a URL override is set.
 */
export function runLaunchGuard(options: LaunchGuardOptions): LaunchDecision {
  try {
    return decideLaunch(options);
  } catch {
    // A storage failure, such as a full disk, must not prevent the launch.
    return 'start';
  }
}

function decideLaunch({ updates, storage, clock }: LaunchGuardOptions): LaunchDecision {
  if (!updates.isEnabled) return 'start';
  const hasOverride = getOverrideUrl(storage) !== null;
  if (isRunningEmergencyBundle(updates) || (updates.isEmbeddedLaunch && hasOverride)) {
    setOverrideUrl(updates, storage, null);
    return 'start';
  }
  if (!hasOverride) return 'start';

  const launchCount = Number(storage.getItem(LAUNCH_COUNT_KEY)) + 1;
  if (launchCount < ROLLBACK_LAUNCH_COUNT) {
    clock.startTimer(STABLE_RUN_MS, () => attempt(() => storage.removeItem(LAUNCH_COUNT_KEY)));
    storage.setItem(LAUNCH_COUNT_KEY, String(launchCount));
    return 'start';
  }

  // Android persists the override asynchronously. The stored URL and count therefore remain until
  // the embedded bundle has launched, so that an interrupted rollback is repeated.
  updates.setUpdateURLAndRequestHeadersOverride(null);
  // If the reload fails, the next cold start launches the embedded bundle.
  void attemptAsync(() => updates.reloadAsync());
  return 'rollback';
}
