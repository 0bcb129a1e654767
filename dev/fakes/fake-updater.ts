import { delay } from 'es-toolkit';
import { isRuntimeCompatible } from '@/domain/ui-release';
import type { UpdateFailure, Updater } from '@/platform/updater';

const RUNTIME_VERSION = '1.0.0';
const PROGRESS_FRACTIONS = [0.25, 0.5, 0.75, 1];

type FakeUpdaterOptions = {
  currentVersion: string;
  /** Replaces the app reload. The caller restarts the app with `version` as `currentVersion`. */
  onReload(version: string): void;
  /** Makes each load end with this failure. */
  failure?: UpdateFailure;
  stepDelayMs?: number;
};

export function createFakeUpdater(options: FakeUpdaterOptions): Updater {
  const { currentVersion, onReload, failure, stepDelayMs = 0 } = options;
  return {
    currentVersion,
    async loadRelease({ release, onProgress, confirmReload }) {
      if (!isRuntimeCompatible(release, RUNTIME_VERSION)) {
        return { status: 'failed', failure: 'runtime_mismatch' };
      }
      for (const fraction of PROGRESS_FRACTIONS) {
        await delay(stepDelayMs);
        onProgress(fraction);
      }
      if (failure) return { status: 'failed', failure };
      if (!(await confirmReload())) return { status: 'cancelled' };
      onReload(release.version);
      return { status: 'reloading' };
    },
  };
}
