import type { Translations } from '@/i18n/en/translations';

export const payment: Translations['payment'] = {};
