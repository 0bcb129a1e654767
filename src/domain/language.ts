export type Language = 'en' | 'de';

export type Locale = {
  language: Language;
  /** The BCP 47 tag of `language` in the device's region, such as `de-AT`. */
  formatTag: string;
};

export const LANGUAGE_PREFERENCES = ['system', 'en', 'de'] as const;

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

/** Replaces the language of `systemLocale` with `preference`, and keeps its region. */
export function resolveLocale(systemLocale: Locale, preference: LanguagePreference): Locale {
  if (preference === 'system') return systemLocale;
  const formatTag = systemLocale.formatTag.replace(systemLocale.language, preference);
  return { language: preference, formatTag };
}
