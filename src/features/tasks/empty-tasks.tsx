import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAppState } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import type { AppState } from '@/state/app-state';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent } from '@/ui/screen';

const VARIANTS = {
  live: { tone: 'success', icon: CircleCheck },
  loading: { tone: 'muted', icon: Hourglass },
  offline: { tone: 'muted', icon: WifiOff },
} as const;

/** Without a catalog, no service task can be derived. */
function selectVariant(state: AppState): keyof typeof VARIANTS {
  if (selectIsOffline(state)) return 'offline';
  return state.catalog ? 'live' : 'loading';
}

export function EmptyTasks() {
  const t = useTranslate();
  const variant = useAppState(selectVariant);
  return (
    <ScreenContent>
      <EmptyState
        {...VARIANTS[variant]}
        title={t(`tasks.empty.${variant}.title`)}
        message={t(`tasks.empty.${variant}.message`)}
      />
    </ScreenContent>
  );
}
