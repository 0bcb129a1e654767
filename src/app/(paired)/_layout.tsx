import { Stack } from 'expo-router';
import { SessionEffects } from '@/components/providers/session-effects';

export const unstable_settings = { anchor: '(tabs)' };

export default function PairedLayout() {
  return (
    <>
      {/* Leaving a receipt sends its draft, so only the edge swipe may go back on iOS. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
      <SessionEffects />
    </>
  );
}
