import {
  calculateChargeCents,
  calculatePartChangeCents,
  type PaymentPart,
} from '@/domain/payment/payment';
import type { JournalEntry } from './journal-entry';

const CAUSES = ['paid_by_card', 'paid_in_cash', 'change_given_twice', 'change_not_given'] as const;

type DifferenceCause = (typeof CAUSES)[number];

/** `cause` in any one of `entries` would produce the difference exactly. */
export type DifferenceExplanation = { cause: DifferenceCause; entries: JournalEntry[] };

/** Returns the counted minus the expected cash that each possible mistake with `part` produces. */
function calculateDifferences(part: PaymentPart): Partial<Record<DifferenceCause, number>> {
  if (part.method === 'voucher') return {};
  const chargeCents = calculateChargeCents(part);
  if (part.method !== 'cash') return { paid_in_cash: chargeCents };
  const changeCents = calculatePartChangeCents(part);
  return {
    paid_by_card: -chargeCents,
    change_given_twice: -changeCents,
    change_not_given: changeCents,
  };
}

/** `differenceCents` is the counted minus the expected cash. The newest entry comes first. */
export function explainCashDifference(
  entries: readonly JournalEntry[],
  differenceCents: number,
): DifferenceExplanation[] {
  if (differenceCents === 0) return [];
  return CAUSES.map((cause) => ({
    cause,
    entries: entries
      .filter(({ parts }) =>
        parts.some((part) => calculateDifferences(part)[cause] === differenceCents),
      )
      .reverse(),
  })).filter((explanation) => explanation.entries.length > 0);
}
