import { partition } from 'es-toolkit/array/partition';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { qualifyName } from '@/domain/catalog/menu';
import { listVariants } from '@/domain/catalog/options';
import { summarizeLine, type LineSummary } from '@/domain/notice';
import type { ChangeLine } from '@/domain/order/order';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';

/** Returns the functions that name a line. Every screen that shows a line uses them. */
export function useLineText() {
  const { formatMoney } = useFormatters();
  const { productsById } = useAppState(selectCatalogIndex);

  function partitionOptions({ productId = '', options = [] }: ChangeLine) {
    const product = productsById.get(productId);
    const variantIds = product ? listVariants(product).map(({ id }) => id) : [];
    const [variants, otherOptions] = partition(options, ({ id }) => variantIds.includes(id));
    return { product, variants, otherOptions };
  }

  /** "+€1.50", or an empty text for 0. */
  function formatSurcharge(cents: number): string {
    return cents === 0 ? '' : `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
  }

  /** "Lager 0.5 L": the name with its variants. */
  function formatTitle(line: ChangeLine): string {
    const { product, variants } = partitionOptions(line);
    return qualifyName([line, ...variants].map(({ name }) => name).join(' '), product);
  }

  /** "Salad +€1.50 · Medium rare": the options that the title lacks. */
  function formatOptions(line: ChangeLine): string {
    return partitionOptions(line)
      .otherOptions.map(({ name, surchargeCents }) =>
        `${name} ${formatSurcharge(surchargeCents)}`.trim(),
      )
      .join(' · ');
  }

  /** "Funghi (Pasta)": `name` with the category of a product whose name is not unique. */
  function formatName({ productId = '', name }: Pick<LineSummary, 'productId' | 'name'>): string {
    return qualifyName(name, productsById.get(productId));
  }

  /** "2× Burger (no onion), −1× Cola" */
  function formatLines(lines: readonly LineSummary[]): string {
    return lines
      .map(summarizeLine)
      .map((line) => {
        const count = line.qty < 0 ? `−${-line.qty}` : line.qty;
        return `${count}×\u00A0${formatName(line)}${line.note && ` (${line.note})`}`;
      })
      .join(', ');
  }

  return { formatTitle, formatOptions, formatSurcharge, formatName, formatLines };
}
