import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TableSelectionProvider } from '@/components/navigation/table-selection';
import { useAppState } from '@/components/providers/app-context';
import { SessionEffects } from '@/components/providers/session-effects';
import { renderScreenLayout } from '@/components/providers/subscriptions';
import { ReadyAlerts } from '@/components/service/ready-alerts';
import { NoticeToasts } from '@/components/toasts/notice-toasts';
import { Toasters } from '@/components/toasts/toast';
import { useColors } from '@/ui/theme';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/fallback-screens';

/** These share the root's stack: React traverses each nested navigator on every render of a screen. */
const PAIRED_ROUTE_NAMES = [
  'table/[tableId]',
  'receipt/[receiptId]/index',
  'receipt/[receiptId]/add',
  'receipt/[receiptId]/split',
  'receipt/[receiptId]/transfer',
  'receipt/[receiptId]/pay',
  'receipt/[receiptId]/voucher',
  'receipt/[receiptId]/guest',
  'shifts/index',
  'shifts/end',
  'shifts/[shiftNumber]',
  'privacy',
];

const FADE_OPTIONS = { animation: 'fade' } as const;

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
        <TableSelectionProvider>
          {/* Leaving a receipt sends its draft, so only the edge swipe may go back on iOS. */}
          <Stack
            screenLayout={renderScreenLayout}
            screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
          >
            <Stack.Protected guard={section === 'paired'}>
              <Stack.Screen name="(tabs)" options={FADE_OPTIONS} />
              {PAIRED_ROUTE_NAMES.map((name) => (
                <Stack.Screen key={name} name={name} />
              ))}
            </Stack.Protected>
            <Stack.Protected guard={section === 'storage'}>
              <Stack.Screen name="storage" options={FADE_OPTIONS} />
            </Stack.Protected>
            <Stack.Protected guard={section === 'connect'}>
              <Stack.Screen name="connect" options={FADE_OPTIONS} />
            </Stack.Protected>
          </Stack>
          <Toasters />
          <NoticeToasts />
          {section === 'paired' && <SessionEffects />}
          {section === 'paired' && <ReadyAlerts />}
        </TableSelectionProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
