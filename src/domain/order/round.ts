import type { ReceiptLine } from './receipt';

/** Returns the lines of the most recent Send. */
export function listLastRound(lines: readonly ReceiptLine[]): ReceiptLine[] {
  const latestTimeMs = Math.max(...lines.map((line) => Date.parse(line.orderedAt)));
  return lines.filter((line) => Date.parse(line.orderedAt) === latestTimeMs);
}
