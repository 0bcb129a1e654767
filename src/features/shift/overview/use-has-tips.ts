import { useAppState } from '@/components/providers/app-context';
import type { ShiftTotals } from '@/domain/shift/shift-totals';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';

/** False if the register takes no tips and `totals` has none from before. */
export function useHasTips(totals: ShiftTotals): boolean {
  return useAppState((state) => selectHasCapability(state, 'tips')) || totals.all.tipCents > 0;
}
