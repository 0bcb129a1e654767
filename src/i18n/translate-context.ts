import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

export const TranslateContext = createContext<TFunction | null>(null);

/** The result keeps its identity until the language changes, also across components. */
export function useTranslate(): TFunction {
  const t = use(TranslateContext);
  if (t === null) {
    throw new Error('TranslateContext value is null: AppProviders is not an ancestor');
  }
  return t;
}
