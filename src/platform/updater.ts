import type { Address } from '@/domain/pairing/address';
import type { UiRelease } from '@/domain/ui-release';

/** After each failure, `currentVersion` keeps running. */
export type UpdateFailure =
  /** `Updates.isEnabled` is false: a development build, or one without a signing certificate. */
  | 'updates_disabled'
  /** The release's `runtimeVersion` differs from the native app's. */
  | 'runtime_mismatch'
  /** The download failed, or its signature, an asset hash or its `uiVersion` is wrong. */
  | 'download_failed'
  /** `reloadAsync` rejected. The release is installed and launches at the next cold start. */
  | 'reopen_required';

export type LoadResult =
  | { status: 'reloading' }
  /** `confirmReload` resolved with false, and the download will not launch. */
  | { status: 'cancelled' }
  /** `cause` is the exception, if one was thrown. */
  | { status: 'failed'; failure: UpdateFailure; cause?: unknown };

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
