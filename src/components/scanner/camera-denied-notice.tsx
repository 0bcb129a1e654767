import CameraOff from 'lucide-react-native/icons/camera-off';
import { useServices } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { Banner } from '@/ui/banner';

export function CameraDeniedNotice() {
  const t = useTranslate();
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
