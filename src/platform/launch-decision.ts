import * as Updates from 'expo-updates';
import { systemClock } from './clock';
import { databaseStorage } from './expo/database-storage';
import { subscribeToForeground } from './expo/foreground';
import { runLaunchGuard } from './updates/launch-guard';

/** Computed on import, so that launchCount includes a launch that throws in a later import. */
export const launchDecision = runLaunchGuard({
  updates: Updates,
  storage: databaseStorage,
  clock: systemClock,
  subscribeToForeground,
});
