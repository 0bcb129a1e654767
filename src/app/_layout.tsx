import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppState } from '@/components/providers/app-context';
import { NoticeToasts } from '@/components/toasts/notice-toasts';
import { Toasters } from '@/components/toasts/toast';
import { useColors } from '@/ui/theme';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/fallback-screens';

export default function RootLayout() {
  const { background } = useColors();
  const section = useAppState(({ loadError, pairing }) => {
    if (loadError) return 'storage';
    return pairing.status === 'paired' ? 'paired' : 'connect';
  });
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={section === 'paired'}>
            <Stack.Screen name="(paired)" />
          </Stack.Protected>
          <Stack.Protected guard={section === 'storage'}>
            <Stack.Screen name="storage" />
          </Stack.Protected>
          <Stack.Protected guard={section === 'connect'}>
            <Stack.Screen name="connect" />
          </Stack.Protected>
        </Stack>
        <Toasters />
        {/* PairedLayout renders its own, which can read the table selection. */}
        {section !== 'paired' && <NoticeToasts />}
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
