import Repeat from 'lucide-react-native/icons/repeat-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { match } from 'ts-pattern';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppState } from '@/components/providers/app-context';
import { useCourseAction } from '@/components/service/use-course-action';
import { useIsRecentlyFired } from '@/components/service/use-is-recently-fired';
import { useAge } from '@/components/tables/use-age';
import type { CourseTask, ServiceTask } from '@/domain/service/service-task';
import { useTranslate } from '@/i18n/translate-context';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import type { SegmentPosition } from '@/ui/card-segment';
import { Text } from '@/ui/text';
import { RowLayout } from './row-layout';
import { useServiceRowProps } from './use-service-row-props';

type RowProps<RowTask = ServiceTask> = SegmentPosition & { task: RowTask };

function CourseRow({ task, ...position }: RowProps<CourseTask>) {
  const t = useTranslate();
  const rowProps = useServiceRowProps(task);
  const { button, sheet } = useCourseAction(task.receipt, task.group);
  const isPreviousRecentlyFired = useIsRecentlyFired(
    task.type === 'held' ? task.previousGroup : undefined,
  );
  const isDisabled = button?.isDisabled || isPreviousRecentlyFired;
  // The title names the course, so the German label can be short enough to fit beside it.
  const label = t(task.type === 'held' ? 'tasks.actions.fire' : 'service.serve');
  return (
    <RowLayout
      {...position}
      {...rowProps}
      button={button && { ...button, label, tone: 'success', isDisabled }}
    >
      {sheet}
    </RowLayout>
  );
}

export function KitchenRow({ task, ...position }: RowProps) {
  const rowProps = useServiceRowProps(task);
  const age = useAge(task.startTimeMs);
  return (
    <RowLayout {...position} {...rowProps}>
      <Text variant="label" color="textSecondary">
        {age?.short}
      </Text>
    </RowLayout>
  );
}

function BillRow({ task, ...position }: RowProps) {
  const t = useTranslate();
  const { openAfterSending } = useAppNavigation();
  const rowProps = useServiceRowProps(task);
  const receiptId = task.receipt.id;
  const canCheckOut = useAppState((state) => selectCanCheckOut(state, receiptId));
  return (
    <RowLayout
      {...position}
      {...rowProps}
      button={{
        label: t('tasks.actions.pay'),
        tone: 'success',
        icon: Wallet,
        isDisabled: !canCheckOut,
        onPress: () => void openAfterSending({ receiptId }, 'pay'),
      }}
    />
  );
}

type ServiceRowProps = RowProps & { onRepeat(receiptId: string): void };

function QuietRow({ task, onRepeat, ...position }: ServiceRowProps) {
  const t = useTranslate();
  const rowProps = useServiceRowProps(task);
  return (
    <RowLayout
      {...position}
      {...rowProps}
      button={{
        label: t('tasks.actions.repeat'),
        tone: 'neutral',
        icon: Repeat,
        onPress: () => onRepeat(task.receipt.id),
      }}
    />
  );
}

export function ServiceRow({ task, onRepeat, ...position }: ServiceRowProps) {
  return match(task)
    .with({ type: 'ready' }, { type: 'held' }, (courseTask) => (
      <CourseRow {...position} task={courseTask} />
    ))
    .with({ type: 'bill' }, () => <BillRow {...position} task={task} />)
    .with({ type: 'quiet' }, () => <QuietRow {...position} task={task} onRepeat={onRepeat} />)
    .with({ type: 'in_kitchen' }, () => <KitchenRow {...position} task={task} />)
    .exhaustive();
}
