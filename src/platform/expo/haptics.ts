import * as Haptics from 'expo-haptics';
import { match } from 'ts-pattern';
import type { HapticKind } from '@/platform/device-services';

export function playHaptic(kind: HapticKind): Promise<void> {
  return match(kind)
    .with('light', () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light))
    .with('success', () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success))
    .with('error', () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error))
    .exhaustive();
}
