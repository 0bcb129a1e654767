import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';
import { formatAddress } from '@/domain/pairing/address';
import { isRuntimeCompatible, isValidUiVersion, UI_RELEASES_PATH } from '@/domain/ui-release';
import { appVersionsSchema } from '@/platform/app-versions';
import type { KeyValueStorage } from '@/platform/storage';
import type { LoadReleaseOptions, LoadResult, UpdateFailure, Updater } from '@/platform/updater';
import { getOverrideUrl, setOverrideUrl } from './update-override';
import { isRunningEmergencyBundle, type UpdatesModule } from './updates-module';

const manifestSchema = z.object({
  runtimeVersion: z.string(),
  extra: z.object({ expoClient: appVersionsSchema }),
});

type ExpoUpdaterOptions = {
  updates: UpdatesModule;
  storage: KeyValueStorage;
  /** `ios` or `android`. */
  platform: string;
  currentVersion: string;
};

function createFailure(failure: UpdateFailure, cause?: unknown): LoadResult {
  return { status: 'failed', failure, cause };
}

export function createExpoUpdater(options: ExpoUpdaterOptions): Updater {
  const { updates, storage, platform, currentVersion } = options;
  let activeLoad: Promise<LoadResult> | null = null;

  /** Rejects unless expo-updates has verified the manifest's signature and each asset's hash. */
  async function downloadRelease(onProgress: LoadReleaseOptions['onProgress']) {
    const subscription = updates.addUpdatesStateChangeListener(({ context }) => {
      if (context.isDownloading) onProgress(context.downloadProgress);
    });
    try {
      const { manifest } = await updates.fetchUpdateAsync();
      return manifestSchema.parse(manifest);
    } finally {
      subscription.remove();
    }
  }

  async function reloadApp(): Promise<LoadResult> {
    try {
      await updates.reloadAsync();
      return { status: 'reloading' };
    } catch (cause) {
      // reloadAsync rejects after an emergency launch on Android, or if the download is not launchable.
      const failure = isRunningEmergencyBundle(updates) ? 'reopen_required' : 'download_failed';
      return createFailure(failure, cause);
    }
  }

  async function installRelease(request: LoadReleaseOptions): Promise<LoadResult> {
    const { address, release, onProgress, confirmReload } = request;
    const releaseUrl = `http://${formatAddress(address)}${UI_RELEASES_PATH}/${release.version}`;
    setOverrideUrl(updates, storage, `${releaseUrl}/${platform}.json`);

    const manifest = await downloadRelease(onProgress);
    // `release` is unsigned and fetchUpdateAsync accepts any signed manifest, so compare the versions.
    if (manifest.runtimeVersion !== updates.runtimeVersion) {
      return createFailure('runtime_mismatch');
    }
    const { uiVersion } = manifest.extra.expoClient;
    if (uiVersion !== release.version) {
      throw new Error(`The manifest's uiVersion must be ${release.version}, received ${uiVersion}`);
    }
    onProgress(1);

    return (await confirmReload()) ? reloadApp() : { status: 'cancelled' };
  }

  async function installReleaseWithRollback(request: LoadReleaseOptions): Promise<LoadResult> {
    const [storageError, previousUrl] = attempt(() => getOverrideUrl(storage));
    if (storageError) return createFailure('download_failed', storageError);

    const result = await installRelease(request).catch((cause: unknown) =>
      createFailure('download_failed', cause),
    );
    const willLaunch =
      result.status === 'reloading' ||
      (result.status === 'failed' && result.failure === 'reopen_required');
    if (!willLaunch) {
      // expo-updates launches the running release only while the override equals previousUrl.
      attempt(() => setOverrideUrl(updates, storage, previousUrl));
    }
    return result;
  }

  return {
    currentVersion,
    async loadRelease(request) {
      if (!updates.isEnabled) return createFailure('updates_disabled');
      if (!isRuntimeCompatible(request.release, updates.runtimeVersion)) {
        return createFailure('runtime_mismatch');
      }
      if (!isValidUiVersion(request.release.version)) return createFailure('download_failed');

      // A concurrent load would read the first load's URL as its previousUrl.
      activeLoad ??= installReleaseWithRollback(request).finally(() => {
        activeLoad = null;
      });
      return activeLoad;
    },
  };
}
