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
  nothingMoved: 'Antippen, was dieser Gast zahlt.',
  allMoved: 'Zum Splitten muss ein Artikel links bleiben.',
  conflictMessage: 'Vor dem Splitten die Artikel prüfen.',
};
