import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useServices } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { Banner } from '@/ui/banner';

/** `reportSave` plays a haptic. `failureBanner` is visible while the latest save has failed. */
export function useSaveFeedback() {
  const t = useTranslate();
  const { playHaptic } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  return {
    reportSave(isSaved: boolean) {
      playHaptic(isSaved ? 'success' : 'error');
      setHasFailed(!isSaved);
    },
    failureBanner: hasFailed && (
      <Banner
        isCompact
        tone="error"
        icon={CircleAlert}
        title={t('shift.notSaved.title')}
        message={t('shift.notSaved.message')}
      />
    ),
  };
}
