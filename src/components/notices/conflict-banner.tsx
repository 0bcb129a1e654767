import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps } from 'react';
import { useTranslate } from '@/i18n/translate-context';
import { ScreenBanner } from './screen-banner';

type ConflictBannerProps = Omit<ComponentProps<typeof ScreenBanner>, 'tone' | 'icon' | 'title'>;

/** Reports a change by another device. `message` names the change. */
export function ConflictBanner(props: ConflictBannerProps) {
  const t = useTranslate();
  return (
    <ScreenBanner tone="warning" icon={RefreshCw} title={t('common.conflictTitle')} {...props} />
  );
}
