import type { Language } from '@/domain/language';
import type { LocalizedText } from '@dev/fake-register/messages';

/** A `name` of type string is the same in every language. */
export type Translatable<Item> = Omit<Item, 'name'> & { name: string | LocalizedText };

export function translateName<Item extends { name: string | LocalizedText }>(
  item: Item,
  language: Language,
): Omit<Item, 'name'> & { name: string } {
  return { ...item, name: typeof item.name === 'string' ? item.name : item.name[language] };
}
