import { lruMemoize, weakMapMemoize } from 'reselect';
import { createStore, type StoreApi } from 'zustand';
import { createMenuSearch, type Menu, type MenuProduct } from '@/domain/catalog/menu';

type SearchState = { text: string };

/** Not React state, so that a keystroke renders only the field and the tiles that it changes. */
export type SearchStore = StoreApi<SearchState>;

/** The search keeps its last result, because several selectors read it for each keystroke. */
export const getMenuSearch = weakMapMemoize((menu: Menu) => lruMemoize(createMenuSearch(menu)));

export function createSearchStore(): SearchStore {
  return createStore(() => ({ text: '' }));
}

export function selectQuery({ text }: SearchState): string {
  return text.trim();
}

/** Returns the best match first, and none without a query. */
export function selectMatches(state: SearchState, menu: Menu): MenuProduct[] {
  const query = selectQuery(state);
  return query === '' ? [] : getMenuSearch(menu)(query);
}
