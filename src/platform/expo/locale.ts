import type { Locale as SystemLocale } from 'expo-localization';
import type { Locale } from '@/domain/language';

/** Combines the first supported language in `systemLocales` with the device's region. */
export function selectLocale(
  systemLocales: Pick<SystemLocale, 'languageCode' | 'regionCode'>[],
): Locale {
  const language =
    systemLocales
      .map(({ languageCode }) => languageCode)
      .find((languageCode) => languageCode === 'en' || languageCode === 'de') ?? 'en';
  const regionCode = systemLocales[0]?.regionCode ?? '';
  // Intl throws a RangeError if formatTag has a malformed regionCode.
  const isValidRegion = /^([A-Z]{2}|\d{3})$/.test(regionCode);
  return { language, formatTag: isValidRegion ? `${language}-${regionCode}` : language };
}
