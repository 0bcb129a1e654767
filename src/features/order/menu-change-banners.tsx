import { uniq } from 'es-toolkit/array/uniq';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Tag from 'lucide-react-native/icons/tag';
import { useLineText } from '@/components/lines/use-line-text';
import { ScreenBanner } from '@/components/notices/screen-banner';
import { useFormatters } from '@/components/providers/app-context';
import { joinLines } from '@/components/tasks/task-text';
import type { ChangeLine, Order } from '@/domain/order/order';
import { countUnits } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';

/** If `areLinesVisible`, the unsent lines say what the message would. */
type SoldOutBannerProps = { order: Order; areLinesVisible: boolean };

export function SoldOutBanner({ order, areLinesVisible }: SoldOutBannerProps) {
  const { soldOutLines, unsentUnitCount } = order;
  const t = useTranslate();
  const { formatLines } = useLineText();
  const optionProblems = soldOutLines.flatMap(({ problem }) =>
    problem?.type === 'options' ? [problem] : [],
  );
  const names = uniq(optionProblems.flatMap(({ optionNames }) => optionNames)).join(', ');
  const titleKey = optionProblems.length > 0 ? 'order.unavailable' : 'notices.soldOutLines';
  const message = joinLines(
    names !== '' && t('order.line.optionsUnavailable', { names }),
    countUnits(soldOutLines) < unsentUnitCount && t('notices.soldOutMessage'),
  );
  return (
    <ScreenBanner
      tone="error"
      icon={CircleAlert}
      title={t(titleKey, { lines: formatLines(soldOutLines) })}
      message={areLinesVisible || message === '' ? undefined : message}
    />
  );
}

export function RepricedBanner({ lines }: { lines: ChangeLine[] }) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { formatTitle } = useLineText();
  const changes = lines.map(
    (line) =>
      line.problem?.type === 'price' &&
      t('order.repriced.line', {
        name: formatTitle(line),
        previous: formatMoney(line.problem.previousUnitCents),
        amount: formatMoney(line.unitCents),
      }),
  );
  return (
    <ScreenBanner
      tone="warning"
      icon={Tag}
      title={t('order.repriced.title')}
      message={joinLines(...uniq(changes))}
    />
  );
}
