import type * as Updates from 'expo-updates';

/** The part of expo-updates that the updater and the launch guard use. */
export type UpdatesModule = Pick<
  typeof Updates,
  | 'isEnabled'
  | 'isEmbeddedLaunch'
  | 'isEmergencyLaunch'
  | 'runtimeVersion'
  | 'updateId'
  | 'addUpdatesStateChangeListener'
  | 'fetchUpdateAsync'
  | 'reloadAsync'
  | 'setUpdateURLAndRequestHeadersOverride'
>;

/** True if the embedded bundle runs because expo-updates found no launchable update. */
export function isRunningEmergencyBundle(updates: UpdatesModule): boolean {
  // iOS keeps isEmergencyLaunch set for the whole process, also after a reload into a release.
  return updates.isEmergencyLaunch && updates.updateId === null;
}
