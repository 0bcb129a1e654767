import type { Address } from '@/domain/pairing/address';
import type { UiRelease } from '@/domain/ui-release';

/** After each failure the running version stays loaded. */
export type UpdateFailure =
  /** This is a development build, or a build without a code-signing certificate. */
  | 'updates_disabled'
  /** The release needs another version of the native app. */
  | 'runtime_mismatch'
  /** The download failed, or the release failed verification. */
  | 'download_failed'
  /** The release is installed, and starts once the user closes and reopens the app. */
  | 'reopen_required';

export type LoadReleaseOptions = {
  address: Address;
  release: UiRelease;
  /** Reports the downloaded share, from 0 to 1. */
  onProgress(fraction: number): void;
  /** Resolves once a reload interrupts no write. */
  waitUntilIdle(): Promise<void>;
};

export type Updater = {
  /** The version of the running UI bundle. */
  currentVersion: string;
  /**
   * Downloads the release, awaits `waitUntilIdle`, then reloads the app. Resolves with `null` once
   * the reload has started. Never rejects.
   */
  loadRelease(options: LoadReleaseOptions): Promise<UpdateFailure | null>;
};
