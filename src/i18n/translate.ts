// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { german } from './de/translations';
import { english, type Translations } from './en/translations';
import { memoizeFormat } from './memoize-format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

/** Only the texts that differ from `german`. */
const austrianGerman = { common: { methods: { debit: 'Bankomat' } } };

/** `languageTag` is a BCP 47 tag. A text that its region does not override comes from its language. */
export function createTranslate(languageTag: string): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    resources: {
      en: { translation: english },
      de: { translation: german },
      'de-AT': { translation: austrianGerman },
    },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return memoizeFormat(instance.t) as TFunction;
}
