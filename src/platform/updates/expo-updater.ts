import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';
import { formatAddress } from '@/domain/pairing/address';
import { isRuntimeCompatible, isValidUiVersion, UI_RELEASES_PATH } from '@/domain/ui-release';
import { appVersionsSchema } from '@/platform/app-versions';
import type { KeyValueStorage } from '@/platform/storage';
import type { LoadReleaseOptions, UpdateFailure, Updater } from '@/platform/updater';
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

type LoadResult = Promise<UpdateFailure | null>;

export function createExpoUpdater(options: ExpoUpdaterOptions): Updater {
  const { updates, storage, platform, currentVersion } = options;
  let activeLoad: LoadResult | null = null;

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

  async function reloadApp(): LoadResult {
    try {
      await updates.reloadAsync();
      return null;
    } catch {
      // Android cannot reload after an emergency launch. Otherwise the download is not launchable.
      return isRunningEmergencyBundle(updates) ? 'reopen_required' : 'download_failed';
    }
  }

  async function installRelease(request: LoadReleaseOptions): LoadResult {
    const { address, release, onProgress, waitUntilIdle } = request;
    const releaseUrl = `http://${formatAddress(address)}${UI_RELEASES_PATH}/${release.version}`;
    setOverrideUrl(updates, storage, `${releaseUrl}/${platform}.json`);

    const manifest = await downloadRelease(onProgress);
    // The offer is unsigned, and expo-updates downloads any signed manifest.
    if (manifest.runtimeVersion !== updates.runtimeVersion) return 'runtime_mismatch';
    if (manifest.extra.expoClient.uiVersion !== release.version) return 'download_failed';
    onProgress(1);

    await waitUntilIdle();
    return reloadApp();
  }

  async function installReleaseWithRollback(request: LoadReleaseOptions): LoadResult {
    const [storageError, previousUrl] = attempt(() => getOverrideUrl(storage));
    if (storageError) return 'download_failed';

    const failure = await installRelease(request).catch(() => 'download_failed' as const);
    if (failure === 'download_failed' || failure === 'runtime_mismatch') {
      // The running release launches again only under its own URL.
      attempt(() => setOverrideUrl(updates, storage, previousUrl));
    }
    return failure;
  }

  return {
    currentVersion,
    async loadRelease(request) {
      if (!updates.isEnabled) return 'updates_disabled';
      if (!isRuntimeCompatible(request.release, updates.runtimeVersion)) return 'runtime_mismatch';
      if (!isValidUiVersion(request.release.version)) return 'download_failed';

      // A concurrent load would read the first load's URL as its previousUrl.
      activeLoad ??= installReleaseWithRollback(request).finally(() => {
        activeLoad = null;
      });
      return activeLoad;
    },
  };
}
