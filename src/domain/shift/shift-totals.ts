import {
  sumAmountCents,
  sumTipCents,
  type PaymentMethod,
  type PaymentPart,
} from '@/domain/payment/payment';
import type { ShiftData } from './shift';

/** `amountCents` excludes `tipCents`. */
type PartTotals = { amountCents: number; tipCents: number; partCount: number };

export type ShiftTotals = Record<PaymentMethod | 'cards' | 'all', PartTotals> & {
  /** The opening float plus the amounts and tips of the cash parts. */
  expectedCashCents: number;
};

function sumParts(parts: readonly PaymentPart[]): PartTotals {
  return {
    amountCents: sumAmountCents(parts),
    tipCents: sumTipCents(parts),
    partCount: parts.length,
  };
}

export function calculateShiftTotals({ openingFloatCents, entries }: ShiftData): ShiftTotals {
  const parts = entries.flatMap((entry) => entry.parts);
  const sumMethods = (...methods: PaymentMethod[]) =>
    sumParts(parts.filter(({ method }) => methods.includes(method)));
  const cash = sumMethods('cash');
  return {
    cash,
    debit: sumMethods('debit'),
    credit: sumMethods('credit'),
    voucher: sumMethods('voucher'),
    cards: sumMethods('debit', 'credit'),
    all: sumParts(parts),
    expectedCashCents: openingFloatCents + cash.amountCents + cash.tipCents,
  };
}
