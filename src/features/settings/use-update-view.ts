import { useAppState, useServices } from '@/components/providers/app-context';
import type { AppState } from '@/state/app-state';

export type UpdateView =
  Exclude<AppState['update'], { status: 'idle' }> | { status: 'offered'; version: string };

/** Drops the result of an earlier load once `availableVersion` has changed. */
function getUpdateView(
  update: AppState['update'],
  availableVersion: string | null,
): UpdateView | null {
  if (update.status === 'downloading' || update.status === 'waiting_for_writes') return update;
  if (availableVersion === null) return update.status === 'withdrawn' ? update : null;
  if (update.status === 'failed' && update.version === availableVersion) return update;
  return { status: 'offered', version: availableVersion };
}

/** `view` is null if there is no update to show. `isDismissed` refers to `view.version`. */
export function useUpdateView(): { view: UpdateView | null; isDismissed: boolean } {
  const { currentVersion } = useServices().updater;
  const update = useAppState((state) => state.update);
  const releaseVersion = useAppState((state) => state.uiRelease?.version ?? null);
  const dismissedVersion = useAppState((state) => state.preferences.dismissedVersion);
  const view = getUpdateView(update, releaseVersion === currentVersion ? null : releaseVersion);
  return { view, isDismissed: view?.version === dismissedVersion };
}
