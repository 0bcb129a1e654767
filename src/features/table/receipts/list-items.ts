import type { LineGroup } from '@/domain/service/line-groups';
import type { ChangeLine, Order, SentLine } from '@/domain/order/order';

type ItemContent =
  | { type: 'header'; order: Order; receiptNumber: number }
  | { type: 'group'; receiptId: string; tableId: string; group: LineGroup }
  | { type: 'changes'; section: 'pending' | 'unsent' }
  | { type: 'line'; line: ChangeLine; isSent: boolean }
  | { type: 'actions'; order: Order };

/** One row of a receipt's card. `isLast` ends the card. */
export type TableListItem = ItemContent & { key: string; isLast: boolean };

type GroupLines = (lines: SentLine[]) => LineGroup<SentLine>[];
type KeyedContent = ItemContent & { key: string };

function listLineItems(lines: ChangeLine[], section: 'sent' | 'pending' | 'unsent') {
  return lines.map((line): KeyedContent => {
    return { key: `${section} ${line.id}`, type: 'line', line, isSent: section === 'sent' };
  });
}

/** Among several receipts, headings appear only while a course still needs the waiter. */
function listSentItems(order: Order, groupLines: GroupLines, isSingle: boolean): KeyedContent[] {
  const { receiptId, tableId } = order;
  const groups = order.isActive ? groupLines(order.sentLines) : [];
  const hasHeadings = groups.some((group) =>
    isSingle ? group.type !== 'other' : group.type === 'course' && group.status !== 'served',
  );
  return groups.flatMap((group) => [
    ...(hasHeadings ? [{ key: group.id, type: 'group', receiptId, tableId, group } as const] : []),
    ...listLineItems(group.lines, 'sent'),
  ]);
}

function listChangeItems(lines: ChangeLine[], section: 'pending' | 'unsent'): KeyedContent[] {
  if (lines.length === 0) return [];
  return [{ key: section, type: 'changes', section }, ...listLineItems(lines, section)];
}

/** Flattens the cards of `orders` for one virtualized list. A single card has no actions row. */
export function listTableItems(orders: Order[], groupLines: GroupLines): TableListItem[] {
  const isSingle = orders.length === 1;
  return orders.flatMap((order, index) => {
    const contents: KeyedContent[] = [
      { key: 'header', type: 'header', order, receiptNumber: index + 1 },
      ...listSentItems(order, groupLines, isSingle),
      ...listChangeItems(order.pendingLines, 'pending'),
      ...listChangeItems(order.unsentLines, 'unsent'),
      ...(isSingle ? [] : [{ key: 'actions', type: 'actions', order } as const]),
    ];
    return contents.map((content, rowIndex) => ({
      ...content,
      key: `${order.receiptId} ${content.key}`,
      isLast: rowIndex === contents.length - 1,
    }));
  });
}
