import type { TFunction } from 'i18next';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { useLineText } from '@/components/lines/use-line-text';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { useCourseAction } from '@/components/service/use-course-action';
import { useIsJustFired } from '@/components/service/use-is-just-fired';
import { useServiceTitle } from '@/components/service/use-service-title';
import { useAge } from '@/components/tables/use-age';
import { countDishes, type DishCount } from '@/domain/service/dish-count';
import type { CourseGroup } from '@/domain/service/line-groups';
import { isOwnReceipt } from '@/domain/order/receipt';
import type { CourseTask, ServiceTask } from '@/domain/service/service-task';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import type { SegmentPosition } from '@/ui/card-segment';
import { Text } from '@/ui/text';
import { tones } from '@/ui/tokens';
import { RowLayout } from './row-layout';

const ROW_ICONS = {
  ready: { icon: BellRing, iconColors: tones.primary },
  bill: { icon: ReceiptText, iconColors: tones.success },
  held: { icon: Flame, iconColors: { background: 'categoryClay', foreground: 'onCategoryClay' } },
  quiet: { icon: Clock, iconColors: tones.neutral },
  in_kitchen: { icon: ChefHat, iconColors: tones.neutral },
} as const;

function describePreviousCourse(t: TFunction, group: CourseGroup | undefined, age = ''): string {
  if (!group) return t('tasks.service.ordered', { age });
  const course = group.course?.name ?? t('service.unknownCourse');
  return `${course} ${t(`service.statuses.${group.status}`, { age })}`;
}

/** The note becomes "Nut allergy, Seat 1, 2". */
function addSeatsToNote(t: TFunction, dish: DishCount): DishCount {
  if (dish.seatNumbers.length === 0) return dish;
  const seats = t('service.seat', { number: dish.seatNumbers.join(', ') });
  return { ...dish, note: [dish.note, seats].filter(Boolean).join(', ') };
}

/** The props of RowLayout that every service row has. A colleague's row names the colleague. */
function useRowProps(task: ServiceTask) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatLines } = useLineText();
  const { openTable } = useAppNavigation();
  const { receipt } = task;
  const isOwn = useAppState((state) => isOwnReceipt(receipt, state.pairing.connection?.id));
  const age = useAge(task.startTimeMs);
  const description = match(task)
    .with({ type: 'ready' }, { type: 'in_kitchen' }, ({ group }) =>
      formatLines(countDishes(group.lines).map((dish) => addSeatsToNote(t, dish))),
    )
    .with({ type: 'held' }, ({ previousGroup }) =>
      describePreviousCourse(t, previousGroup, age?.long),
    )
    .with({ type: 'bill' }, () =>
      t('tasks.service.bill', { amount: formatMoney(receipt.totalCents), age: age?.long }),
    )
    .with({ type: 'quiet' }, () => t('tasks.service.quiet', { duration: age?.short }))
    .exhaustive();
  return {
    ...ROW_ICONS[task.type],
    title: useServiceTitle(task),
    message: isOwn ? description : `${receipt.assignedDevice?.deviceLabel} · ${description}`,
    onPress: () => openTable(receipt.tableId),
  };
}

type RowProps<RowTask = ServiceTask> = SegmentPosition & { task: RowTask };

function CourseRow({ task, ...position }: RowProps<CourseTask>) {
  const rowProps = useRowProps(task);
  const { button, sheet } = useCourseAction(task.receipt, task.group);
  const isPreviousJustFired = useIsJustFired(task.type === 'held' ? task.previousGroup : undefined);
  const isDisabled = button?.isDisabled || isPreviousJustFired;
  return (
    <RowLayout
      {...position}
      {...rowProps}
      button={button && { ...button, tone: 'success', isDisabled }}
    >
      {sheet}
    </RowLayout>
  );
}

function KitchenRow({ task, ...position }: RowProps) {
  const rowProps = useRowProps(task);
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
  const { t } = useTranslation();
  const { openAfterSending } = useAppNavigation();
  const rowProps = useRowProps(task);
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
  const { t } = useTranslation();
  const rowProps = useRowProps(task);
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
