import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let isKeepAwakeRequested = false;

export async function setKeepScreenOn(isEnabled: boolean): Promise<void> {
  isKeepAwakeRequested = isEnabled;
  // Android sets FLAG_KEEP_SCREEN_ON only if no tag is active, and a tag outlives a recreated activity.
  await deactivateKeepAwake();
  // A later call can have changed isKeepAwakeRequested during the await.
  if (isKeepAwakeRequested) await activateKeepAwakeAsync();
}
