import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useActions, useAppState, useServices } from '@/components/providers/app-context';
import type { CourseGroup } from '@/domain/service/line-groups';
import type { Receipt } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import {
  selectHasRestoredLine,
  selectKitchenWriteStatus,
} from '@/state/selectors/kitchen-selectors';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import type { Tone } from '@/ui/tokens';
import { getCourseName } from './course-name';
import { RestoredCourseSheet } from './restored-course-sheet';
import { useIsRecentlyFired } from './use-is-recently-fired';

const COURSE_ACTIONS = {
  held: { name: 'fire', nextStatus: 'fired', icon: Flame, tone: 'primary' },
  fired: { name: 'serve', nextStatus: 'served', icon: Check, tone: 'neutral' },
  ready: { name: 'serve', nextStatus: 'served', icon: Check, tone: 'primary' },
  served: undefined,
} as const;

type CourseButtonProps = {
  label: string;
  accessibleLabel: string;
  icon: LucideIcon;
  tone: Tone;
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
};

/**
 * Returns the props of the Button that advances `group`, Fire or Served, and the sheet that it has
 * opened. `button` is undefined for a served group.
 */
export function useCourseAction(receipt: Pick<Receipt, 'id' | 'tableId'>, group: CourseGroup) {
  const t = useTranslate();
  const { playHaptic } = useServices();
  const { setKitchenStatus } = useActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lineIds = group.lines.map(({ id }) => id);
  const canWrite = useAppState(selectCanWrite);
  const writeStatus = useAppState((state) => selectKitchenWriteStatus(state, receipt.id, lineIds));
  const needsConfirmation = useAppState(
    (state) => group.status === 'held' && selectHasRestoredLine(state, lineIds),
  );
  const isRecentlyFired = useIsRecentlyFired(group);
  const action = COURSE_ACTIONS[group.status];

  function submitStatus() {
    if (!action) return;
    setIsSheetOpen(false);
    playHaptic('light');
    void setKitchenStatus(receipt, lineIds, action.nextStatus);
  }

  const course = getCourseName(t, group);
  const isUnknown = writeStatus === 'unknown';
  const button: CourseButtonProps | undefined = action && {
    label: t(`service.${action.name}`),
    accessibleLabel: t(`service.${action.name}Course`, { course }),
    icon: isUnknown ? Hourglass : action.icon,
    tone: action.tone,
    isBusy: writeStatus === 'sending',
    isDisabled: !canWrite || isUnknown || isRecentlyFired,
    onPress: needsConfirmation ? () => setIsSheetOpen(true) : submitStatus,
  };
  const sheet = isSheetOpen && needsConfirmation && (
    <RestoredCourseSheet
      lines={group.lines}
      canFire={canWrite}
      onFire={submitStatus}
      onClose={() => setIsSheetOpen(false)}
    />
  );
  return { button, sheet };
}
