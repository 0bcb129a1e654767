import type { Translations } from '@/i18n/en/translations';

export const split: Translations['split'] = {
  subtitle: 'Splitten · Artikel antippen',
  source: 'Dieser Bon',
  target: 'Neuer Bon',
  moveOne: 'Legt ein Stück auf den neuen Bon',
  moveOneBack: 'Legt ein Stück zurück',
  moveAll: 'Alle verschieben',
  confirm: 'Splitten',
  confirmAndPay: 'Splitten und kassieren',
  busy: 'Wird gesplittet …',
  payAll: 'Alles zahlen · {{amount}}',
  moveAllHint: 'Gedrückt halten verschiebt die ganze Position.',
  errors: {
    nothing_moved: 'Antippen, was dieser Gast zahlt.',
    all_moved: 'Zum Splitten muss ein Artikel links bleiben.',
    negative_total: 'Kein Bon darf negativ sein. Rückgaben bei ihren Artikeln lassen.',
  },
};
