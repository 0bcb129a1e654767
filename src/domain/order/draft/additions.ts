import { MAX_QTY } from '@/domain/primitives';
import type { Draft, DraftLine } from './draft';
import { copyLine, isSameItem, type Item, type Line } from '@/domain/order/line';
import { normalizeNote } from '@/domain/order/line-input';
import { countUnits } from '@/domain/order/receipt';

// The lines that a draft adds to its receipt.

/** `scope` is the number of units that get the changed fields other than `qty`. */
export type LineEdit = Partial<Omit<Line, 'id' | 'productId' | 'name'>> &
  Pick<Line, 'qty' | 'note'> & { scope: 'one' | 'all' };

export function exceedsMaxQty(draft: Draft): boolean {
  return draft.additions.some((line) => line.qty > MAX_QTY);
}

/** Returns the line into which further units of `item` merge. */
export function findEqualLine(
  lines: readonly DraftLine[],
  item: Item & Pick<DraftLine, 'sourceLineId'>,
): DraftLine | undefined {
  return lines.findLast(
    (line) => isSameItem(line, item) && line.sourceLineId === item.sourceLineId,
  );
}

/** Returns the unsent line that raises the qty of `sentLine`. */
export function findRaisingLine(draft: Draft | undefined, sentLine: Line): DraftLine | undefined {
  return draft?.additions.findLast(
    (line) =>
      line.sourceLineId === sentLine.id && isSameItem(line, copyLine(sentLine, sentLine.id)),
  );
}

export function createRaisingLine(sentLine: Line, id: string, qty: number): DraftLine {
  return { ...copyLine(sentLine, id, qty), sourceLineId: sentLine.id };
}

/** Merges `line` into its equal line. If `lines` has none, inserts it at `index`. */
function insertLine(lines: DraftLine[], line: DraftLine, index: number): DraftLine[] {
  if (line.qty === 0) return lines;
  const equalLine = findEqualLine(lines, line);
  if (!equalLine) return [...lines.slice(0, index), line, ...lines.slice(index)];
  return lines.map((other) =>
    other === equalLine ? { ...other, qty: other.qty + line.qty } : other,
  );
}

export function addLines(draft: Draft, lines: DraftLine[]): Draft {
  let { additions } = draft;
  for (const line of lines) additions = insertLine(additions, line, additions.length);
  return { ...draft, additions };
}

export function listProductLines(draft: Draft | undefined, productId: string): Line[] {
  return draft?.additions.filter((line) => line.productId === productId) ?? [];
}

/** With scope `one`, one unit moves to a line with `newLineId`; the rest stay as they are. */
export function applyLineEdit(line: Line, edit: LineEdit, newLineId: string): Line[] {
  const { scope, ...changes } = edit;
  const edited = { ...line, ...changes, note: normalizeNote(edit.note) };
  const separatesUnit = scope === 'one' && edit.qty > 1 && !isSameItem(line, edited);
  return separatesUnit
    ? [{ ...line, qty: edit.qty - 1 }, copyLine(edited, newLineId, 1)]
    : [edited];
}

export function editUnsentLine(
  draft: Draft,
  lineId: string,
  edit: LineEdit,
  newLineId: string,
): Draft {
  const index = draft.additions.findIndex(({ id }) => id === lineId);
  const line = draft.additions[index];
  if (!line) return draft;
  let additions = draft.additions.filter((other) => other !== line);
  for (const editedLine of applyLineEdit(line, edit, newLineId).toReversed()) {
    additions = insertLine(additions, editedLine, index);
  }
  return { ...draft, additions };
}

export function removeUnits(draft: Draft, units: Pick<Line, 'id' | 'qty'>[]): Draft {
  const additions = draft.additions
    .map((line) => ({
      ...line,
      qty: line.qty - countUnits(units.filter(({ id }) => id === line.id)),
    }))
    .filter((line) => line.qty > 0);
  return { ...draft, additions };
}
