import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useAppState } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenContent, ScreenFooter } from '@/ui/screen';
import { DisconnectSheet } from './disconnect-sheet';
import { UpdateBanner } from './update-banner';
import { useUpdateView } from './use-update-view';

/** Replaces the tables while `loadError` is set: they would omit unsent items and payments. */
export function StorageErrorScreen() {
  const t = useTranslate();
  const errorType = useAppState((state) => state.loadError?.type ?? 'read_failed');
  const { view: updateView } = useUpdateView();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          tone="warning"
          icon={errorType === 'read_failed' ? HardDrive : CircleArrowDown}
          title={t(`settings.storage.${errorType}.title`)}
          message={t(`settings.storage.${errorType}.message`)}
        />
        {updateView && <UpdateBanner view={updateView} isDismissible={false} />}
      </ScreenContent>
      <ScreenFooter>
        <Button
          tone="neutral"
          label={t('settings.storage.startOver')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScreenFooter>
      {isSheetOpen && <DisconnectSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
