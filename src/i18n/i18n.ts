// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/domain/language';
import { german } from './de/translations';
import { english, type Translations } from './en/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: english }, de: { translation: german } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
