import type { TFunction } from 'i18next';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { match } from 'ts-pattern';
import { useLineText } from '@/components/lines/use-line-text';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { getCourseName } from '@/components/service/course-name';
import { useServiceTitle } from '@/components/service/use-service-title';
import { useAge } from '@/components/tables/use-age';
import { isOwnReceipt } from '@/domain/order/receipt';
import { countDishes, type DishCount } from '@/domain/service/dish-count';
import type { CourseGroup } from '@/domain/service/line-groups';
import type { ServiceTask } from '@/domain/service/service-task';
import { useTranslate } from '@/i18n/translate-context';
import { tones } from '@/ui/tokens';
import type { RowMessage } from './row-layout';

const ROW_ICONS = {
  ready: { icon: BellRing, iconColors: tones.primary },
  bill: { icon: ReceiptText, iconColors: tones.success },
  held: { icon: Flame, iconColors: { background: 'categoryClay', foreground: 'onCategoryClay' } },
  quiet: { icon: Clock, iconColors: tones.neutral },
  in_kitchen: { icon: ChefHat, iconColors: tones.neutral },
} as const;

function describePreviousCourse(t: TFunction, group: CourseGroup | undefined, age = ''): string {
  if (!group) return t('tasks.service.ordered', { age });
  return `${getCourseName(t, group)} ${t(`service.statuses.${group.status}`, { age })}`;
}

/** "Seat 1, 2", or an empty text for a dish without a seat. */
function formatSeats(t: TFunction, { seatNumbers }: DishCount): string {
  if (seatNumbers.length === 0) return '';
  return t('service.seat', { number: seatNumbers.join(', ') }).replace(' ', '\u00A0');
}

/** The props of RowLayout that every service row has. A colleague's row names the colleague. */
export function useServiceRowProps(task: ServiceTask) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { formatLines } = useLineText();
  const { openTable } = useAppNavigation();
  const { receipt } = task;
  const isOwn = useAppState((state) => isOwnReceipt(receipt, state.pairing.connection?.id));
  const age = useAge(task.startTimeMs);
  const messages = match(task)
    .returnType<RowMessage[]>()
    .with({ type: 'ready' }, ({ group }) =>
      countDishes(group.lines).map((dish) => ({
        text: formatLines([{ ...dish, note: formatSeats(t, dish) }]),
        note: dish.note,
      })),
    )
    .with({ type: 'in_kitchen' }, ({ group }) => [{ text: formatLines(countDishes(group.lines)) }])
    .with({ type: 'held' }, ({ previousGroup }) => [
      { text: describePreviousCourse(t, previousGroup, age?.long) },
    ])
    .with({ type: 'bill' }, () => [
      {
        text: t('tasks.service.bill', { amount: formatMoney(receipt.totalCents), age: age?.long }),
      },
    ])
    .with({ type: 'quiet' }, () => [{ text: t('tasks.service.quiet', { duration: age?.short }) }])
    .exhaustive();
  const prefix = isOwn ? '' : `${receipt.assignedDevice?.deviceLabel} · `;
  return {
    ...ROW_ICONS[task.type],
    title: useServiceTitle(task),
    messages: messages.map((message, index) =>
      index === 0 ? { ...message, text: prefix + message.text } : message,
    ),
    onPress: () => openTable(receipt.tableId),
  };
}
