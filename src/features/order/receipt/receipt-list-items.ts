import type { ChangeLine, Order, SentLine } from '@/domain/order/order';
import { calculateTotalCents } from '@/domain/order/receipt';
import type { SegmentPosition } from '@/ui/card-segment';

export type Section = 'sent' | 'sending' | 'unknown' | 'unsent';

export type ReceiptListItem = { key: string } & (
  | { type: 'heading'; section: Section; totalCents: number }
  | { type: 'hint'; hint: 'unknownHint' | 'manualSendHint' }
  | { type: 'sent'; line: SentLine; position: SegmentPosition }
  | { type: Exclude<Section, 'sent'>; line: ChangeLine; position: SegmentPosition }
);

function listSectionItems<Type extends Section, Line extends ChangeLine>(
  type: Type,
  lines: Line[],
) {
  if (lines.length === 0) return [];
  return [
    { key: type, type: 'heading' as const, section: type, totalCents: calculateTotalCents(lines) },
    ...lines.map((line, index) => ({
      key: `${type} ${line.id}`,
      type,
      line,
      position: { isFirst: index === 0, isLast: index === lines.length - 1 },
    })),
  ];
}

/** The unsent lines come last, so that adding one moves no other row. */
export function listReceiptItems(order: Order): ReceiptListItem[] {
  const { operation, pendingLines } = order;
  const items: ReceiptListItem[] = listSectionItems('sent', order.sentLines);
  if (operation?.kind === 'lines') {
    items.push(...listSectionItems(operation.status, pendingLines));
    if (operation.status === 'unknown') {
      items.push({ key: 'unknownHint', type: 'hint', hint: 'unknownHint' });
    }
  }
  items.push(...listSectionItems('unsent', order.unsentLines));
  if (order.isAutoSendDisabled && order.isActive) {
    items.push({ key: 'manualSendHint', type: 'hint', hint: 'manualSendHint' });
  }
  return items;
}
