import { router, type ErrorBoundaryProps } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenContent, ScreenFooter } from '@/ui/screen';

type FallbackContentProps = PropsWithChildren<{ bannerSlot?: ReactNode; onExit?(): void }>;

/** Content whose only action is the return to Rooms. */
export function FallbackContent({ bannerSlot, onExit, children }: FallbackContentProps) {
  const t = useTranslate();

  function handleExit() {
    router.dismissTo('/');
    onExit?.();
  }

  return (
    <>
      <ScreenContent>{children}</ScreenContent>
      {bannerSlot}
      <ScreenFooter>
        <Button label={t('common.backToTables')} onPress={handleExit} />
      </ScreenFooter>
    </>
  );
}

export function NotFoundScreen() {
  const t = useTranslate();
  return (
    <Screen>
      <FallbackContent>
        <EmptyState
          icon={MapPinOff}
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        />
      </FallbackContent>
    </Screen>
  );
}

/** Replaces the root layout, and with it that layout's SafeAreaProvider. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useTranslate();
  return (
    <SafeAreaProvider>
      <Screen>
        <FallbackContent onExit={() => void retry()}>
          <EmptyState
            tone="error"
            icon={TriangleAlert}
            title={t('common.crash.title')}
            message={t('common.crash.message')}
          />
        </FallbackContent>
      </Screen>
    </SafeAreaProvider>
  );
}
