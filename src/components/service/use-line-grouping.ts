import { useAppState } from '@/components/providers/app-context';
import { groupLines } from '@/domain/service/line-groups';
import type { SentLine } from '@/domain/order/order';
import { selectCatalogIndex, selectHasCapability } from '@/state/selectors/catalog-selectors';

/** Returns the function that groups sent lines. Without the capability `courses`, they form one group. */
export function useLineGrouping() {
  const { productsById, categories } = useAppState(selectCatalogIndex);
  const courses = useAppState((state) => state.catalog?.courses);
  const hasCourses = useAppState((state) => selectHasCapability(state, 'courses'));
  const drinkCategoryIds = new Set<string | undefined>(
    categories.filter(({ kind }) => hasCourses && kind === 'drink').map(({ id }) => id),
  );
  return (lines: SentLine[]) =>
    groupLines(lines, courses ?? [], ({ productId }) =>
      drinkCategoryIds.has(productsById.get(productId)?.categoryId),
    );
}
