import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/components/providers/app-context';
import { Banner } from '@/ui/banner';

export function CameraDeniedNotice() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Banner
      tone="neutral"
      icon={CameraOff}
      title={t('scanner.cameraDenied')}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  );
}
