import type { Translations } from '@/i18n/en/translations';

export const settings: Translations['settings'] = {};
