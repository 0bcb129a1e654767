import { isUpdateOffered } from '@/domain/ui-release';
import { useAppState, useServices } from '@/components/providers/app-context';

/** Returns the UI version to announce, or null if it is running already or was dismissed. */
export function useOfferedVersion(): string | null {
  const { currentVersion } = useServices().updater;
  const availableVersion = useAppState((state) => state.uiRelease?.version ?? null);
  const dismissedVersion = useAppState((state) => state.preferences.dismissedVersion);
  return isUpdateOffered({ currentVersion, availableVersion, dismissedVersion })
    ? availableVersion
    : null;
}
