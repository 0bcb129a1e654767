import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to screen readers on mount and on each change, if the route has focus. */
export function useAnnouncement(text: string | null): void {
  const navigation = useNavigation();
  const isFocused = useEffectEvent(() => navigation.isFocused());

  useEffect(() => {
    if (text && isFocused()) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
