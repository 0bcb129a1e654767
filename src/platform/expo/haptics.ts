import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';
import { match } from 'ts-pattern';
import type { HapticKind } from '@/platform/device-services';

const ALERT_PATTERN_MS = [0, 400, 200, 400];

export function playHaptic(kind: HapticKind): Promise<void> {
  return match(kind)
    .with('light', () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light))
    .with('success', () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success))
    .with('error', () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error))
    .with('alert', () => Promise.resolve(Vibration.vibrate(ALERT_PATTERN_MS)))
    .exhaustive();
}
