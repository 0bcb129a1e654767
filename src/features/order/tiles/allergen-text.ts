import type { TFunction } from 'i18next';
import type { Allergen } from '@/domain/catalog/allergens';

/** "Milk, Nuts" */
export function formatAllergens(t: TFunction, allergens: readonly Allergen[]): string {
  return allergens.map((code) => t(`order.allergens.names.${code}`)).join(', ');
}
