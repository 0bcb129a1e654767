import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { match } from 'ts-pattern';
import { useLineText } from '@/components/lines/use-line-text';
import { useActions, useAppState } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import type { NoticeEntry, TransientNotice } from '@/domain/notice';
import { countDraftUnits } from '@/domain/order/draft/draft';
import { MAX_QTY } from '@/domain/primitives';
import { useTranslate } from '@/i18n/translate-context';
import type { BannerContent } from '@/ui/banner';
import { formatConflictNotice } from '@/components/notices/change-message';

function createError(title: string, message?: string): BannerContent {
  return { tone: 'error', icon: CircleAlert, title, message };
}

function createWarning(title: string, message?: string, icon = TriangleAlert): BannerContent {
  return { tone: 'warning', icon, title, message };
}

export function useToastContent({ id, notice }: NoticeEntry<TransientNotice>): BannerContent {
  const t = useTranslate();
  const { undoDiscard } = useActions();
  const { formatLines } = useLineText();
  const table = useTableTitle('tableId' in notice ? notice.tableId : '');
  const conflictMessage = useAppState((state) =>
    notice.type === 'conflict' ? formatConflictNotice(t, state, notice) : undefined,
  );

  return match(notice)
    .returnType<BannerContent>()
    .with({ type: 'order_sent' }, ({ unitCount, hasCorrections }) => ({
      tone: 'inverse',
      icon: Check,
      title: hasCorrections
        ? t('notices.changesSent')
        : t('notices.orderSent', { count: unitCount }),
    }))
    .with({ type: 'request_confirmed' }, ({ request }) => ({
      tone: 'inverse',
      icon: Check,
      title: t(`notices.confirmed.${request}`),
    }))
    .with({ type: 'draft_discarded' }, ({ draft }) => ({
      tone: 'inverse',
      icon: Trash,
      title: t('notices.discarded', { count: countDraftUnits(draft) }),
      action: { label: t('notices.undo'), onPress: () => undoDiscard(id) },
    }))
    .with({ type: 'conflict' }, () =>
      createWarning(t('common.conflictTitle'), conflictMessage, RefreshCw),
    )
    .with({ type: 'receipt_locked' }, ({ deviceLabel: label }) =>
      createWarning(
        t('common.lock.foreignTitle', { label }),
        `${table}: ${t('common.lock.foreignMessage')}`,
        Lock,
      ),
    )
    .with({ type: 'lines_sold_out' }, ({ lines }) =>
      createError(
        t('notices.failed.lines', { table }),
        t('notices.soldOutLines', { lines: formatLines(lines) }),
      ),
    )
    .with({ type: 'products_unavailable' }, ({ names }) =>
      createWarning(t('notices.soldOut'), names.join(', ')),
    )
    .with({ type: 'qty_limit' }, () => createWarning(t('notices.qtyLimit', { max: MAX_QTY })))
    .with({ type: 'change_invalid' }, () =>
      createError(t('notices.changeInvalid'), t('notices.changeInvalidMessage')),
    )
    .exhaustive();
}
