import type { Translations } from '@/i18n/en/translations';

export const scanner: Translations['scanner'] = {
  viewfinder: 'Kamerasucher',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  allowCamera: 'Mit der Kamera scannen',
  cameraDenied: 'Kein Zugriff auf die Kamera',
};
