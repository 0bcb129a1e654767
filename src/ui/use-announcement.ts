import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` on mount and on each change, unless the screen is covered. */
export function useAnnouncement(text: string | null): void {
  const navigation = useNavigation();
  const isFocused = useEffectEvent(() => navigation.isFocused());

  useEffect(() => {
    if (text && isFocused()) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
