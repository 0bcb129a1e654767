import { useAppState } from '@/components/providers/app-context';
import { qualifyName } from '@/domain/catalog/menu';
import type { ChangeLine } from '@/domain/order/order';
import { selectMenu } from '@/state/selectors/menu-selectors';

/** Returns the functions that name a line. Every screen that shows a line uses them. */
export function useLineText() {
  const { productsById } = useAppState(selectMenu);

  function formatTitle({ productId = '', name }: ChangeLine): string {
    return qualifyName(name, productsById.get(productId));
  }

  return { formatTitle };
}
