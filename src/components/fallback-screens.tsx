import { router, type ErrorBoundaryProps } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenContent, ScreenFooter } from '@/ui/screen';

type FallbackScreenProps = ComponentProps<typeof EmptyState> & {
  header?: ReactNode;
  onLeave(): void;
};

export function FallbackScreen({ header, onLeave, ...content }: FallbackScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      {header}
      <ScreenContent>
        <EmptyState {...content} />
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('common.backToTables')} onPress={onLeave} />
      </ScreenFooter>
    </Screen>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <FallbackScreen
      icon={MapPinOff}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      onLeave={() => router.dismissTo('/')}
    />
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  function handleLeave() {
    router.dismissTo('/');
    void retry();
  }

  return (
    <FallbackScreen
      tone="error"
      icon={TriangleAlert}
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      onLeave={handleLeave}
    />
  );
}
