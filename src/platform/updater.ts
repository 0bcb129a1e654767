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

/** `cancelled`: `confirmReload` resolved with false, and the download will not launch. */
export type LoadResult = 'reloading' | 'cancelled' | UpdateFailure;

export type LoadReleaseOptions = {
  address: Address;
  release: UiRelease;
  /** `fraction` is the download progress, from 0 to 1. */
  onProgress(fraction: number): void;
  /** Called after the download. Resolves with true to reload now, or with false to cancel. */
  confirmReload(): Promise<boolean>;
};

export type Updater = {
  /** The version of the running UI bundle. */
  currentVersion: string;
  /** Downloads `release`, awaits `confirmReload`, then reloads the app. Never rejects. */
  loadRelease(options: LoadReleaseOptions): Promise<LoadResult>;
};
