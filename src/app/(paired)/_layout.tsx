import { Stack } from 'expo-router';
import { SessionEffects } from '@/components/session-effects';

export const unstable_settings = { anchor: 'index' };

export default function PairedLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <SessionEffects />
    </>
  );
}
