import { Stack } from 'expo-router';
import { TableSelectionProvider } from '@/components/navigation/table-selection';
import { SessionEffects } from '@/components/providers/session-effects';
import { renderScreenLayout } from '@/components/providers/subscriptions';
import { ReadyAlerts } from '@/components/service/ready-alerts';
import { NoticeToasts } from '@/components/toasts/notice-toasts';

export const unstable_settings = { anchor: '(tabs)' };

export default function PairedLayout() {
  return (
    <TableSelectionProvider>
      {/* Leaving a receipt sends its draft, so only the edge swipe may go back on iOS. */}
      <Stack
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      />
      <SessionEffects />
      <NoticeToasts />
      <ReadyAlerts />
    </TableSelectionProvider>
  );
}
