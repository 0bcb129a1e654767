import { calculateDiscountedCents } from '@/domain/service/discount';
import type { ReceiptLine } from '@/domain/order/receipt';
import type { LinesPayload } from '@/domain/write';
import { MESSAGES } from '@dev/fake-register/messages';
import type { RegisterState } from '@dev/fake-register/register-state';
import { createRefusal } from '@dev/fake-register/rejection';
import { hasCapability } from './capabilities';
import { SERVICE_MESSAGES } from './messages';

type DiscountChange = NonNullable<LinesPayload['discounts']>[number];

/** Replaces the discount of `line`. An undefined `discountId` removes it. */
function repriceLine(
  state: RegisterState,
  line: ReceiptLine,
  discountId: string | undefined,
): ReceiptLine {
  const { discount: previousDiscount, ...fields } = line;
  const originalUnitCents = previousDiscount?.originalUnitCents ?? line.unitCents;
  if (discountId === undefined) return { ...fields, unitCents: originalUnitCents };
  const discount = state.catalog.discounts.find(({ id }) => id === discountId);
  if (!discount || !hasCapability(state, 'discounts')) {
    throw createRefusal('discount_refused', SERVICE_MESSAGES.discountRefused, { lineId: line.id });
  }
  return {
    ...fields,
    unitCents: calculateDiscountedCents(originalUnitCents, discount.ratePct),
    discount: { id: discountId, name: discount.name, originalUnitCents },
  };
}

function applyDiscount(
  state: RegisterState,
  lines: ReceiptLine[],
  change: DiscountChange,
): ReceiptLine[] {
  const { lineId, qty, discountId, newLineId } = change;
  const line = lines.find(({ id }) => id === lineId);
  if (!line || qty > line.qty) {
    throw createRefusal('discount_refused', MESSAGES.unitsMissing, { lineId });
  }
  if (line.unitCents < 0) return lines;
  const repricedLine = repriceLine(state, line, discountId);
  if (qty === line.qty) return lines.map((other) => (other === line ? repricedLine : other));
  if (newLineId === undefined) throw createRefusal('invalid_request', MESSAGES.invalidRequest);
  const parts = [
    { ...line, qty: line.qty - qty },
    { ...repricedLine, id: newLineId, qty },
  ];
  return lines.flatMap((other) => (other === line ? parts : other));
}

export function applyDiscounts(
  state: RegisterState,
  lines: ReceiptLine[],
  changes: DiscountChange[],
): ReceiptLine[] {
  return changes.reduce((current, change) => applyDiscount(state, current, change), lines);
}
