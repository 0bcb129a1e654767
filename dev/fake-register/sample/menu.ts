import type { Category, Product } from '@/domain/catalog/catalog';
import type { Translatable } from './translatable';

export const FOOD_TAX_RATE_PCT = 7;
export const DRINK_TAX_RATE_PCT = 19;

type SampleProduct = Translatable<Omit<Product, 'categoryId' | 'taxRatePct' | 'active'>>;

export type SampleCategory = Translatable<Omit<Category, 'sort'>> & { products: SampleProduct[] };
