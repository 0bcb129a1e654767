import { z } from 'zod';

export const UI_RELEASES_PATH = '/ui-releases';

// The schema accepts any version text, so that a malformed offer cannot invalidate its snapshot.
export const uiReleaseSchema = z.object({
  version: z.string(),
  runtimeVersion: z.string().optional(),
});

export type UiRelease = z.infer<typeof uiReleaseSchema>;

type UiBundle = {
  currentVersion: string;
  availableVersion: string | null;
  dismissedVersion: string | null;
};

export function isUpdateOffered(bundle: UiBundle): boolean {
  const { currentVersion, availableVersion, dismissedVersion } = bundle;
  return (
    availableVersion !== null &&
    availableVersion !== currentVersion &&
    availableVersion !== dismissedVersion
  );
}

/** True if `version` is usable, unescaped, as one URL path segment and as a directory name. */
export function isValidUiVersion(version: string): boolean {
  return /^[A-Za-z0-9][\w.+-]{0,63}$/.test(version);
}

/** An offer without `runtimeVersion` passes: the signed manifest decides after the download. */
export function isRuntimeCompatible(release: UiRelease, runtimeVersion: string | null): boolean {
  return release.runtimeVersion === undefined || release.runtimeVersion === runtimeVersion;
}
