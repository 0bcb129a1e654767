import type { Translations } from '@/i18n/en/translations';

export const table: Translations['table'] = {
  openTotal: '{{room}} · {{amount}} offen',
  free: { title: 'Der Tisch ist frei', message: 'Für die erste Bestellung einen Bon anlegen.' },
  newReceipt: 'Neuer Bon',
  receiptTitle: 'Bon {{number}}',
  createdBy: { register: 'Kasse', device: 'Handy' },
  localOnly: 'Nur auf diesem Gerät',
  closedElsewhere: 'Auf anderem Gerät abgeschlossen',
  moreLines: '+ {{count}} weitere',
  unsent_one: '{{count}} Artikel nicht gesendet',
  unsent_other: '{{count}} Artikel nicht gesendet',
  unknown: 'Antwort der Kasse steht aus',
  add: 'Dazu',
  repeat: 'Runde',
  split: 'Splitten',
  move: 'Umbuchen',
  payWith: 'Kassieren mit',
  transfer: {
    subtitle: '{{amount}} umbuchen auf …',
    sheetTitle: 'Auf {{table}} umbuchen',
    sameTableTitle: 'An {{table}} zusammenlegen',
    sheetSubtitle: '{{amount}} von {{table}}',
    confirm: 'Hierher umbuchen',
    keepSeparate: 'Als eigenen Bon umbuchen',
    mergeInto: 'Zu Bon {{number}} legen · {{amount}}',
    alreadyHere: 'Der Bon liegt schon auf diesem Tisch. Bitte einen anderen wählen.',
    targetBusy: 'Ein Bon, der gerade kassiert oder geändert wird, lässt sich nicht zusammenlegen.',
    conflictMessage: 'Nichts wurde umgebucht. Beträge prüfen und erneut versuchen.',
    unknownMessage:
      'Die Umbuchung ist vielleicht angekommen. Das Ergebnis folgt, sobald die Kasse antwortet.',
    closed: {
      title: 'Nichts umzubuchen',
      message: 'Dieser Bon wurde bezahlt, zusammengelegt oder storniert.',
    },
  },
};
