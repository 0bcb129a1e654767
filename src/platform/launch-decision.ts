import * as Updates from 'expo-updates';
import { systemClock } from './clock';
import { databaseStorage } from './expo/database-storage';
import { runLaunchGuard } from './updates/launch-guard';

/** Computed on import, so that the guard also counts a launch that crashes in a later import. */
export const launchDecision = runLaunchGuard({
  updates: Updates,
  storage: databaseStorage,
  clock: systemClock,
});
