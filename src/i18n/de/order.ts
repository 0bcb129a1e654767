import type { Translations } from '@/i18n/en/translations';

export const order: Translations['order'] = {};
